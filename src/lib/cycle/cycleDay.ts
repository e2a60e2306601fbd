import type {MetricId} from '../../models/catalogue';
import {SYMPTOM_IDS, type SymptomId} from '../../models/catalogue/symptoms';
import {FLOW} from '../../models/categories';
import type {LifeStageId, StageInterval} from '../../models/lifeStage';
import type {LocalDate} from '../../models/time';
import {daysBetween} from '../calendar/dates';
import {sortedByKey} from '../collections';
import {MENOPAUSE_SYMPTOMS} from '../menopause/menopause';
import {findPeriodStarts, MIN_CYCLE_DAYS, type CycleInput} from './cycles';
import {getLifeStageOn} from './lifeStage';

export const FERTILITY_METRICS = [
  'cervicalMucus',
  'ovulationTest',
  'pregnancyTest',
] as const;

/** Every metric that the day form edits. */
export const DAY_FORM_METRICS: readonly MetricId[] = [
  'menstrualFlow',
  'pregnancyBleeding',
  'spotting',
  ...FERTILITY_METRICS,
  ...SYMPTOM_IDS,
];

/** Spotting has no scale; HealthKit accepts only `notApplicable` (0) for it. */
export const SPOTTING_VALUE = 0;

/** The symptoms that the day form lists first. */
export const COMMON_SYMPTOMS: Record<LifeStageId, readonly SymptomId[]> = {
  cycling: [
    'abdominalCramps',
    'headache',
    'bloating',
    'breastPain',
    'lowerBackPain',
    'fatigue',
    'moodChanges',
    'acne',
    'nausea',
  ],
  pregnancy: [
    'nausea',
    'vomiting',
    'fatigue',
    'heartburn',
    'lowerBackPain',
    'pelvicPain',
    'headache',
    'constipation',
    'dizziness',
  ],
  lactation: [
    'breastPain',
    'fatigue',
    'sleepChanges',
    'moodChanges',
    'headache',
    'fever',
    'abdominalCramps',
  ],
  perimenopause: MENOPAUSE_SYMPTOMS,
  menopause: MENOPAUSE_SYMPTOMS,
};

export type BleedingMetric = 'menstrualFlow' | 'pregnancyBleeding';

/** A category code for each metric that has a value on the day. */
export type DayValues = Partial<Record<MetricId, number>>;

/** A pregnancy is dated from a period, so flow in its first two weeks is still menstrual. */
export function getBleedingMetric(
  intervals: readonly StageInterval[],
  date: LocalDate,
): BleedingMetric {
  const {pregnancy} = getLifeStageOn(intervals, date);
  return pregnancy &&
    daysBetween(pregnancy.interval.start, date) >= MIN_CYCLE_DAYS
    ? 'pregnancyBleeding'
    : 'menstrualFlow';
}

/**
 * Whether bleeding on `date` warrants the pregnancy get-help message. Backdating
 * the period that dates a pregnancy does not, nor does a pregnancy that has ended.
 */
export function needsPregnancyHelp(
  intervals: readonly StageInterval[],
  date: LocalDate,
  today: LocalDate,
): boolean {
  const {pregnancy} = getLifeStageOn(intervals, today);
  return (
    pregnancy !== undefined &&
    (date === today ||
      getBleedingMetric([pregnancy.interval], date) === 'pregnancyBleeding')
  );
}

/** Whether mucus, tests and contraception apply in `stage`. */
export function tracksFertility(stage: LifeStageId): boolean {
  return stage !== 'pregnancy' && stage !== 'menopause';
}

export function listChangedMetrics(
  before: DayValues,
  after: DayValues,
): MetricId[] {
  return DAY_FORM_METRICS.filter(metric => before[metric] !== after[metric]);
}

/** Whether `date` starts a period, assuming that it has flow. */
export function wouldStartPeriod(input: CycleInput, date: LocalDate): boolean {
  const flowDays = sortedByKey(
    new Map([[date, {flow: FLOW.unspecified}], ...input.flowDays]),
  );
  return findPeriodStarts({...input, flowDays}).includes(date);
}
