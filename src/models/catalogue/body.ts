import type {Metric} from '../metric';
import {aggregatedRecord, quantity, record} from './storeTypes';

export const MG_DL_PER_MMOL_L = 18.0156;

const body = {summary: 'spread', tone: 'body'} as const;
const breath = {summary: 'spread', tone: 'water'} as const;
const pressure = {
  summary: 'spread',
  tone: 'heart',
  measure: 'pressure',
  logged: true,
} as const;
const warmth = {
  summary: 'spread',
  tone: 'activity',
  measure: 'temperature',
} as const;

export const bodyMetrics = {
  weight: {
    ...body,
    measure: 'mass',
    ios: quantity('BodyMass', 'kg'),
    android: aggregatedRecord('Weight', 'WEIGHT'),
    logged: true,
    range: {min: 20, max: 400},
  },
  height: {
    ...body,
    measure: 'height',
    ios: quantity('Height', 'cm'),
    android: aggregatedRecord('Height', 'HEIGHT', {scale: 100}),
    range: {min: 90, max: 250},
  },
  bodyFat: {
    ...body,
    measure: 'finePercent',
    ios: quantity('BodyFatPercentage', '%'),
    android: record('BodyFat', 'BODY_FAT'),
  },
  leanMass: {
    ...body,
    measure: 'mass',
    ios: quantity('LeanBodyMass', 'kg'),
    android: record('LeanBodyMass', 'LEAN_BODY_MASS'),
  },
  waist: {
    ...body,
    measure: 'length',
    ios: quantity('WaistCircumference', 'cm'),
  },
  systolic: {
    ...pressure,
    ios: quantity('BloodPressureSystolic', 'mmHg'),
    android: record('BloodPressure.systolic', 'BLOOD_PRESSURE'),
    range: {min: 60, max: 260},
  },
  diastolic: {
    ...pressure,
    ios: quantity('BloodPressureDiastolic', 'mmHg'),
    android: record('BloodPressure.diastolic', 'BLOOD_PRESSURE'),
    range: {min: 30, max: 200},
  },
  glucose: {
    summary: 'spread',
    tone: 'water',
    measure: 'glucose',
    ios: quantity('BloodGlucose', 'mg/dL', {scale: 1 / MG_DL_PER_MMOL_L}),
    android: record('BloodGlucose', 'BLOOD_GLUCOSE'),
    logged: true,
    range: {min: 1, max: 40},
  },
  temperature: {
    ...warmth,
    ios: quantity('BodyTemperature', 'degC'),
    android: record('BodyTemperature', 'BODY_TEMPERATURE'),
    logged: true,
    range: {min: 30, max: 45},
  },
  basalTemperature: {
    ...warmth,
    ios: quantity('BasalBodyTemperature', 'degC'),
    android: record('BasalBodyTemperature', 'BASAL_BODY_TEMPERATURE'),
  },
  wristTemperature: {
    ...warmth,
    ios: quantity('AppleSleepingWristTemperature', 'degC'),
  },
  respiratoryRate: {
    ...breath,
    measure: 'breathRate',
    ios: quantity('RespiratoryRate', 'count/min'),
    android: record('RespiratoryRate', 'RESPIRATORY_RATE'),
  },
  oxygenSaturation: {
    ...breath,
    measure: 'percent',
    ios: quantity('OxygenSaturation', '%'),
    android: record('OxygenSaturation', 'OXYGEN_SATURATION'),
  },
  breathingDisturbances: {
    ...breath,
    measure: 'index',
    ios: quantity('AppleSleepingBreathingDisturbances', 'count'),
  },
  peakFlow: {
    ...breath,
    measure: 'airflow',
    ios: quantity('PeakExpiratoryFlowRate', 'L/min'),
  },
  inhalerUse: {
    ...breath,
    summary: 'total',
    measure: 'count',
    ios: quantity('InhalerUsage', 'count'),
  },
} satisfies Record<string, Metric>;
