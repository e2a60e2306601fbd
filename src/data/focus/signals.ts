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

/** What shows a signal in full: a report, or the readiness sheet. */
type SignalDestination = ReportId | 'readiness';

export interface Signal extends SignalSummary {
  destination: SignalDestination;
}

interface SignalDefinition {
  load: IndicatorLoader;
  destination: SignalDestination;
  isHiddenInPregnancy?: boolean;
}

const RESTING_HEART_RATE: SignalDefinition = {
  load: createMetricLoader('restingHeartRate'),
  destination: 'heart',
};
const CARDIO_FITNESS: SignalDefinition = {
  load: createMetricLoader('cardioFitness'),
  destination: 'heart',
};
const MOOD: SignalDefinition = {load: loadMood, destination: 'vitals'};

const FOCUS_SIGNALS: Record<FocusId, readonly SignalDefinition[]> = {
  loseWeight: [
    {load: createMetricLoader('dietaryEnergy'), destination: 'nutrition'},
    {load: loadVegetableServings, destination: 'nutrition'},
    {load: createFallbackLoader('sleep', 'timeInBed'), destination: 'sleep'},
  ],
  sleep: [
    {load: loadBedtimeSpread, destination: 'sleep'},
    RESTING_HEART_RATE,
    {
      load: loadBedtimeCaffeine,
      destination: 'nutrition',
      isHiddenInPregnancy: true,
    },
  ],
  sport: [
    CARDIO_FITNESS,
    {load: createMetricLoader('heartRateRecovery'), destination: 'heart'},
    {load: loadReadinessScore, destination: 'readiness'},
  ],
  heart: [
    {load: loadPressure, destination: 'vitals'},
    {load: createMetricLoader('hrv'), destination: 'heart'},
    CARDIO_FITNESS,
  ],
  glucose: [
    {load: loadMorningGlucose, destination: 'vitals'},
    {load: createMetricLoader('carbohydrates'), destination: 'nutrition'},
    {load: loadWeightTrend, destination: 'body'},
  ],
  stress: [
    MOOD,
    RESTING_HEART_RATE,
    {load: loadMindfulMinutes, destination: 'vitals'},
  ],
  womensHealth: [
    {load: createSymptomDayLoader('symptomDays'), destination: 'cycle'},
    {
      load: createFallbackLoader(
        'basalTemperature',
        'wristTemperature',
        'temperature',
      ),
      destination: 'vitals',
    },
    MOOD,
  ],
  fitness: [
    CARDIO_FITNESS,
    {load: createMetricLoader('walkingSpeed'), destination: 'mobility'},
    RESTING_HEART_RATE,
  ],
};

export async function loadSignals(core: Core): Promise<Signal[]> {
  const today = core.today();
  const range = daysEnding(today, SIGNAL_DAYS + WINDOW_DAYS);
  const [focus, {pregnancy, tracksMenopause}] = await Promise.all([
    loadFocus(core),
    loadLifeStage(core),
  ]);
  const definitions = FOCUS_SIGNALS[focus].filter(
    ({isHiddenInPregnancy}) => !(pregnancy && isHiddenInPregnancy),
  );
  return Promise.all(
    definitions.map(async ({load, destination}) => ({
      ...summariseSignal(await load(core, range), today, core.format),
      destination:
        destination === 'cycle' && tracksMenopause ? 'menopause' : destination,
    })),
  );
}
