import {daysEnding} from '../../lib/calendar/ranges';
import {
  SIGNAL_DAYS,
  summariseSignal,
  WINDOW_DAYS,
  type SignalSummary,
} from '../../lib/focus/indicator';
import type {FocusId} from '../../models/focus';
import type {ReportId} from '../../models/report';
import type {Core} from '../core';
import {loadLifeStage} from '../cycle/lifeStage';
import {loadVegetableServings} from '../meals/foodGoals';
import {
  createSymptomDayLoader,
  loadBedtimeCaffeine,
  loadBedtimeSpread,
  loadMorningGlucose,
  loadReadinessScore,
} from './derivedIndicators';
import {loadFocus} from './focusPlan';
import {
  createFallbackLoader,
  createMetricLoader,
  loadMindfulMinutes,
  loadMood,
  loadPressure,
  loadWeightTrend,
  type IndicatorLoader,
} from './metricIndicators';

export interface Signal extends SignalSummary {
  /** The report that shows the signal in full. */
  report: ReportId;
}

interface SignalDefinition {
  load: IndicatorLoader;
  report: ReportId;
  isHiddenInPregnancy?: boolean;
}

const RESTING_HEART_RATE: SignalDefinition = {
  load: createMetricLoader('restingHeartRate'),
  report: 'heart',
};
const CARDIO_FITNESS: SignalDefinition = {
  load: createMetricLoader('cardioFitness'),
  report: 'heart',
};
const MOOD: SignalDefinition = {load: loadMood, report: 'vitals'};

const FOCUS_SIGNALS: Record<FocusId, readonly SignalDefinition[]> = {
  loseWeight: [
    {load: createMetricLoader('dietaryEnergy'), report: 'nutrition'},
    {load: loadVegetableServings, report: 'nutrition'},
    {load: createFallbackLoader('sleep', 'timeInBed'), report: 'sleep'},
  ],
  sleep: [
    {load: loadBedtimeSpread, report: 'sleep'},
    RESTING_HEART_RATE,
    {load: loadBedtimeCaffeine, report: 'nutrition', isHiddenInPregnancy: true},
  ],
  sport: [
    CARDIO_FITNESS,
    {load: createMetricLoader('heartRateRecovery'), report: 'heart'},
    {load: loadReadinessScore, report: 'heart'},
  ],
  heart: [
    {load: loadPressure, report: 'vitals'},
    {load: createMetricLoader('hrv'), report: 'heart'},
    CARDIO_FITNESS,
  ],
  glucose: [
    {load: loadMorningGlucose, report: 'vitals'},
    {load: createMetricLoader('carbohydrates'), report: 'nutrition'},
    {load: loadWeightTrend, report: 'body'},
  ],
  stress: [
    MOOD,
    RESTING_HEART_RATE,
    {load: loadMindfulMinutes, report: 'vitals'},
  ],
  womensHealth: [
    {load: createSymptomDayLoader('symptomDays'), report: 'cycle'},
    {
      load: createFallbackLoader(
        'basalTemperature',
        'wristTemperature',
        'temperature',
      ),
      report: 'vitals',
    },
    MOOD,
  ],
  fitness: [
    CARDIO_FITNESS,
    {load: createMetricLoader('walkingSpeed'), report: 'mobility'},
    RESTING_HEART_RATE,
  ],
};

export async function loadSignals(core: Core): Promise<Signal[]> {
  const today = core.today();
  const range = daysEnding(today, SIGNAL_DAYS + WINDOW_DAYS);
  const [focus, {pregnancy}] = await Promise.all([
    loadFocus(core),
    loadLifeStage(core),
  ]);
  const definitions = FOCUS_SIGNALS[focus].filter(
    ({isHiddenInPregnancy}) => !(pregnancy && isHiddenInPregnancy),
  );
  return Promise.all(
    definitions.map(async ({load, report}) => ({
      ...summariseSignal(await load(core, range), today, core.format),
      report,
    })),
  );
}
