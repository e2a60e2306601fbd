import type {Cycle, Prediction} from '../../models/cycle';
import type {DateRange, LocalDate} from '../../models/time';
import type {Calendar} from '../calendar/calendar';
import {includesDate} from '../calendar/ranges';
import {getPeriodRange, type CycleInput} from './cycles';
import {getLifeStageOn} from './lifeStage';

export const DAY_MARKS = [
  'period',
  'bleeding',
  'spotting',
  'fertile',
  'predicted',
] as const;
export type DayMark = (typeof DAY_MARKS)[number];

/** What one calendar month holds besides menstrual flow. */
export interface MonthEntries {
  pregnancyBleedingDates: ReadonlySet<LocalDate>;
  spottingDates: ReadonlySet<LocalDate>;
  /** Dates with a symptom, mucus or a test. */
  otherEntryDates: ReadonlySet<LocalDate>;
}

interface MarkInput extends CycleInput {
  cycles: readonly Cycle[];
  prediction: Prediction;
}

/** The whole weeks that a calendar page shows for the month of `date`. */
export function getMonthPageRange(
  date: LocalDate,
  calendar: Calendar,
): DateRange {
  const {from, to} = calendar.periodOf(date, 'month');
  return {
    from: calendar.periodOf(from, 'week').from,
    to: calendar.periodOf(to, 'week').to,
  };
}

/** Logged data ranks above estimates. Flow outside a period is marked as bleeding. */
export function getDayMark(
  {flowDays, cycles, intervals, prediction}: MarkInput,
  entries: MonthEntries | undefined,
  date: LocalDate,
): DayMark | undefined {
  if (flowDays.has(date)) {
    const isPeriod =
      cycles.some(cycle => includesDate(getPeriodRange(cycle), date)) &&
      getLifeStageOn(intervals, date).stage !== 'menopause';
    return isPeriod ? 'period' : 'bleeding';
  }
  if (entries?.pregnancyBleedingDates.has(date)) {
    return 'bleeding';
  }
  if (entries?.spottingDates.has(date)) {
    return 'spotting';
  }
  if (prediction.status !== 'estimated') {
    return undefined;
  }
  if (includesDate(prediction.window, date)) {
    return 'predicted';
  }
  return prediction.fertileWindow &&
    includesDate(prediction.fertileWindow, date)
    ? 'fertile'
    : undefined;
}
