import type {SymptomId} from '../../models/catalogue/symptoms';
import type {StageInterval} from '../../models/lifeStage';
import type {LocalDate} from '../../models/time';
import {addMonths, fullMonthsBetween} from '../calendar/dates';
import {
  getLifeStageOn,
  isHormonalContraception,
  overlapsRange,
} from '../cycle/lifeStage';

export const MENOPAUSE_MONTHS = 12;
const MIN_AGE_YEARS = 45;

export const MENOPAUSE_SYMPTOMS: readonly SymptomId[] = [
  'hotFlashes',
  'nightSweats',
  'sleepChanges',
  'moodChanges',
  'fatigue',
  'memoryLapse',
  'headache',
  'vaginalDryness',
  'bladderIncontinence',
  'generalizedBodyAche',
];

export interface MenopauseInput {
  /** Dates with flow, in order. */
  flowDates: readonly LocalDate[];
  intervals: readonly StageInterval[];
  ageYears?: number;
}

export interface PeriodGap {
  lastFlowDate: LocalDate;
  /** Full months since `lastFlowDate`. */
  monthCount: number;
  /** Whether to say "12 months without a logged period". It never sets the stage. */
  meetsDefinition: boolean;
}

function canSuppressPeriods(interval: StageInterval): boolean {
  switch (interval.kind) {
    case 'pregnancy':
    case 'lactation':
      return true;
    case 'contraception':
      return isHormonalContraception(interval) !== false;
    case 'perimenopause':
    case 'menopause':
      return interval.hasHormoneTherapy === true;
  }
}

function measureGap(
  {intervals, ageYears = 0}: MenopauseInput,
  lastFlowDate: LocalDate,
  date: LocalDate,
): PeriodGap {
  const monthCount = fullMonthsBetween(lastFlowDate, date);
  const lastYear = {from: addMonths(date, -MENOPAUSE_MONTHS), to: date};
  const meetsDefinition =
    monthCount >= MENOPAUSE_MONTHS &&
    (ageYears >= MIN_AGE_YEARS ||
      getLifeStageOn(intervals, date).menopause !== undefined) &&
    !intervals.some(
      interval =>
        canSuppressPeriods(interval) && overlapsRange(interval, lastYear),
    );
  return {lastFlowDate, monthCount, meetsDefinition};
}

/** The time from the last flow to `date`. `undefined` if no flow was logged by then. */
export function computePeriodGap(
  input: MenopauseInput,
  date: LocalDate,
): PeriodGap | undefined {
  const lastFlowDate = input.flowDates
    .filter(flowDate => flowDate <= date)
    .pop();
  return lastFlowDate === undefined
    ? undefined
    : measureGap(input, lastFlowDate, date);
}

/**
 * Whether bleeding or spotting on `date` falls in the menopause stage, or within a
 * year after a gap that met the definition. So a bleed's second day counts as its first does.
 */
export function isAfterMenopause(
  input: MenopauseInput,
  date: LocalDate,
): boolean {
  if (getLifeStageOn(input.intervals, date).stage === 'menopause') {
    return true;
  }
  const yearAgo = addMonths(date, -MENOPAUSE_MONTHS);
  const dates = [...input.flowDates.filter(flowDate => flowDate < date), date];
  return dates.some(
    (gapEnd, index) =>
      index > 0 &&
      gapEnd > yearAgo &&
      measureGap(input, dates[index - 1], gapEnd).meetsDefinition,
  );
}
