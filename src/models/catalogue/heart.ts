import type {Metric} from '../metric';
import {aggregatedRecord, category, quantity, record} from './storeTypes';

const rate = {summary: 'spread', tone: 'heart', measure: 'heartRate'} as const;
const event = {summary: 'count', tone: 'heart', measure: 'count'} as const;

export const heartMetrics = {
  heartRate: {
    ...rate,
    ios: quantity('HeartRate', 'count/min'),
    android: aggregatedRecord('HeartRate', 'HEART_RATE'),
  },
  restingHeartRate: {
    ...rate,
    ios: quantity('RestingHeartRate', 'count/min'),
    android: aggregatedRecord('RestingHeartRate', 'RESTING_HEART_RATE'),
  },
  walkingHeartRate: {
    ...rate,
    ios: quantity('WalkingHeartRateAverage', 'count/min'),
  },
  heartRateRecovery: {
    ...rate,
    ios: quantity('HeartRateRecoveryOneMinute', 'count/min'),
  },
  // SDNN on iOS and RMSSD on Android. A phone has one store, so they never mix.
  hrv: {
    ...rate,
    measure: 'milliseconds',
    ios: quantity('HeartRateVariabilitySDNN', 'ms'),
    android: record('HeartRateVariabilityRmssd', 'HEART_RATE_VARIABILITY'),
  },
  cardioFitness: {
    ...rate,
    tone: 'workout',
    measure: 'oxygenUptake',
    ios: quantity('VO2Max', 'ml/kg*min'),
    android: record('Vo2Max', 'VO2_MAX'),
  },
  highHeartRateEvent: {...event, ios: category('HighHeartRateEvent')},
  lowHeartRateEvent: {...event, ios: category('LowHeartRateEvent')},
  irregularRhythmEvent: {...event, ios: category('IrregularHeartRhythmEvent')},
} satisfies Record<string, Metric>;
