import {daysEnding} from '../../lib/calendar/ranges';
import {
  SIGNAL_DAYS,
  summariseSignal,
  WINDOW_DAYS,
  type SignalSummary,
} from '../../lib/focus/indicator';
import {getEmptyReason, type EmptyReason} from '../../lib/reports/kindStates';
import type {DataKind, MetricId} from '../../models/catalogue';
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
  /** The kind whose read state explains an empty signal. Absent if it has several sources. */
  kind?: DataKind;
  destination: SignalDestination;
  isHiddenInPregnancy?: boolean;
}

function defineMetricSignal(
  metric: MetricId,
  destination: ReportId,
): SignalDefinition {
  return {load: createMetricLoader(metric), kind: metric, destination};
}

const RESTING_HEART_RATE = defineMetricSignal('restingHeartRate', 'heart');
const CARDIO_FITNESS = defineMetricSignal('cardioFitness', 'heart');
const MOOD: SignalDefinition = {
  load: loadMood,
  kind: 'mood',
  destination: 'vitals',
};

const FOCUS_SIGNALS: Record<FocusId, readonly SignalDefinition[]> = {
  loseWeight: [
    defineMetricSignal('dietaryEnergy', 'nutrition'),
    {load: loadVegetableServings, destination: 'nutrition'},
    {
      load: createFallbackLoader('sleep', 'timeInBed'),
      kind: 'sleep',
      destination: 'sleep',
    },
  ],
  sleep: [
    {load: loadBedtimeSpread, kind: 'sleep', destination: 'sleep'},
    RESTING_HEART_RATE,
    {
      load: loadBedtimeCaffeine,
      kind: 'caffeine',
      destination: 'nutrition',
      isHiddenInPregnancy: true,
    },
  ],
  sport: [
    CARDIO_FITNESS,
    defineMetricSignal('heartRateRecovery', 'heart'),
    {load: loadReadinessScore, destination: 'readiness'},
  ],
  heart: [
    {load: loadPressure, kind: 'systolic', destination: 'vitals'},
    defineMetricSignal('hrv', 'heart'),
    CARDIO_FITNESS,
  ],
  glucose: [
    {load: loadMorningGlucose, kind: 'glucose', destination: 'vitals'},
    defineMetricSignal('carbohydrates', 'nutrition'),
    {load: loadWeightTrend, kind: 'weight', destination: 'body'},
  ],
  stress: [
    MOOD,
    RESTING_HEART_RATE,
    {load: loadMindfulMinutes, kind: 'mindfulMinutes', destination: 'vitals'},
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
    defineMetricSignal('walkingSpeed', 'mobility'),
    RESTING_HEART_RATE,
  ],
};

async function loadEmptyReason(
  {health}: Core,
  kind: DataKind,
): Promise<EmptyReason> {
  const state = await health.stateOf(kind);
  return getEmptyReason([{kind, state, isEmpty: true}], false);
}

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
    definitions.map(async ({load, kind, destination}) => ({
      ...summariseSignal(
        await load(core, range),
        today,
        core.format,
        kind && (await loadEmptyReason(core, kind)),
      ),
      destination:
        destination === 'cycle' && tracksMenopause ? 'menopause' : destination,
    })),
  );
}
