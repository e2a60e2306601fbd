import {textOf} from '../../i18n';
import type {DateRange, LocalDate} from '../../models/time';
import {addDays, earlierOf} from '../calendar/dates';
import {datesIn} from '../calendar/ranges';
import {getBleedingMetric} from './cycleDay';
import type {CycleInput} from './cycles';
import type {FormResult} from './formResult';

const t = textOf('cycle');

export const DEFAULT_PERIOD_DAYS = 5;
export const MAX_PERIOD_DAYS = 14;
export const DEFAULT_CYCLE_DAYS = 28;

/** The dates to log. A period that is still running is cut off at `today`. */
export function validatePastPeriod(
  {start, periodDays}: {start?: LocalDate; periodDays: number},
  {flowDays, intervals}: CycleInput,
  today: LocalDate,
): FormResult<DateRange, 'start'> {
  if (start === undefined) {
    return {errors: {start: t('interval.error.noDate')}};
  }
  if (start > today) {
    return {errors: {start: t('interval.error.future')}};
  }
  if (getBleedingMetric(intervals, start) === 'pregnancyBleeding') {
    return {errors: {start: t('pastPeriod.error.inPregnancy')}};
  }
  const range = {
    from: start,
    to: earlierOf(addDays(start, periodDays - 1), today),
  };
  return datesIn(range).every(date => flowDays.has(date))
    ? {errors: {start: t('pastPeriod.error.alreadyLogged')}}
    : {value: range};
}
