import {METRICS, type DataKind, type MetricId} from '../../models/catalogue';
import type {Measure} from '../../models/measure';
import type {DerivedSubjectId, Subject, SubjectId} from '../../models/query';
import type {Tone} from '../../models/tone';
import {growsThroughDay} from '../health/series';

/** How a subject's records combine over a period. */
export type Aggregation =
  /** An amount on every day or night: it has a sum and a mean, and a missing day is unknown. */
  | 'daily'
  /** An amount on some days only: the sum leads. */
  | 'occasional'
  /** Occurrences, which are counted. */
  | 'event'
  /** A reading, which has a mean and no sum. */
  | 'level';

export interface SubjectTraits {
  aggregation: Aggregation;
  measure: Measure | 'clock';
  recordUnit: 'day' | 'night' | 'workout' | 'reading';
  /** The data behind the subject. Absent for the app's own records. */
  kind?: DataKind;
}

function createTraitsFactory(
  recordUnit: SubjectTraits['recordUnit'],
  kind?: DataKind,
) {
  return (
    aggregation: Aggregation,
    measure: SubjectTraits['measure'],
  ): SubjectTraits => ({aggregation, measure, recordUnit, kind});
}

const createNightTraits = createTraitsFactory('night', 'sleep');
const createWorkoutTraits = createTraitsFactory('workout', 'workouts');
const createDayTraits = createTraitsFactory('day');

const DERIVED_TRAITS: Record<DerivedSubjectId, SubjectTraits> = {
  deepSleep: createNightTraits('daily', 'duration'),
  remSleep: createNightTraits('daily', 'duration'),
  coreSleep: createNightTraits('daily', 'duration'),
  awakeInSleep: createNightTraits('daily', 'duration'),
  sleepEfficiency: createNightTraits('level', 'percent'),
  bedtime: createNightTraits('level', 'clock'),
  wakeTime: createNightTraits('level', 'clock'),
  naps: {...createDayTraits('event', 'count'), kind: 'sleep'},
  bloodPressure: {
    aggregation: 'level',
    measure: 'pressure',
    recordUnit: 'reading',
    kind: 'systolic',
  },
  bmi: {...createDayTraits('level', 'index'), kind: 'weight'},
  timeInRange: {...createDayTraits('level', 'percent'), kind: 'glucose'},
  readiness: {...createDayTraits('level', 'score'), kind: 'restingHeartRate'},
  soundDose: {
    ...createDayTraits('occasional', 'percent'),
    kind: 'headphoneSound',
  },
  workouts: createWorkoutTraits('event', 'count'),
  workoutTime: createWorkoutTraits('occasional', 'duration'),
  workoutDistance: createWorkoutTraits('occasional', 'distance'),
  workoutEnergy: createWorkoutTraits('occasional', 'energy'),
  workoutClimb: createWorkoutTraits('occasional', 'elevation'),
  workoutLoad: createWorkoutTraits('occasional', 'score'),
  workoutSpeed: createWorkoutTraits('level', 'speed'),
  workoutHeartRate: createWorkoutTraits('level', 'heartRate'),
  workoutPeakHeartRate: createWorkoutTraits('level', 'heartRate'),
  symptoms: {...createDayTraits('event', 'count'), kind: 'headache'},
  tags: createDayTraits('event', 'count'),
  goals: createDayTraits('event', 'count'),
  cycle: {...createDayTraits('event', 'count'), kind: 'menstrualFlow'},
};

const OCCASIONAL_METRICS: readonly MetricId[] = [
  'exercise',
  'alcohol',
  'mindfulMinutes',
  'inhalerUse',
  'medicationDose',
  'cyclingDistance',
  'swimStrokes',
];

/** The reports give the highest and lowest single reading of these, and the highest and lowest day of others. */
const READING_METRICS: readonly SubjectId[] = [
  'heartRate',
  'glucose',
  'temperature',
  'oxygenSaturation',
  'peakFlow',
];

export function isMetricId(id: SubjectId): id is MetricId {
  return id in METRICS;
}

function getMetricTraits(metric: MetricId): SubjectTraits {
  const {measure, summary} = METRICS[metric];
  if (summary === 'asleep' || summary === 'inBed') {
    return createNightTraits('daily', measure);
  }
  if (measure === 'pressure') {
    return DERIVED_TRAITS.bloodPressure;
  }
  if (measure === 'code' || summary === 'count') {
    return {...createDayTraits('event', 'count'), kind: metric};
  }
  if (OCCASIONAL_METRICS.includes(metric)) {
    return {...createDayTraits('occasional', measure), kind: metric};
  }
  return {
    ...createDayTraits(growsThroughDay(metric) ? 'daily' : 'level', measure),
    kind: metric,
  };
}

export function getTraits({id}: Subject): SubjectTraits {
  return isMetricId(id) ? getMetricTraits(id) : DERIVED_TRAITS[id];
}

/** Whether a day with no record means that nothing happened. */
export function isIntermittent(subject: Subject): boolean {
  const {aggregation} = getTraits(subject);
  return aggregation === 'event' || aggregation === 'occasional';
}

export function isNightly(subject: Subject): boolean {
  return getTraits(subject).recordUnit === 'night';
}

/** Whether today's value is incomplete until midnight. */
export function isGrowing({id}: Subject): boolean {
  return isMetricId(id) && growsThroughDay(id);
}

export function usesSingleReadings({id}: Subject): boolean {
  return READING_METRICS.includes(id);
}

export function getTone(subject: Subject): Tone | 'accent' {
  const {kind} = getTraits(subject);
  if (!kind) {
    return 'accent';
  }
  return kind === 'workouts' ? 'workout' : METRICS[kind].tone;
}
