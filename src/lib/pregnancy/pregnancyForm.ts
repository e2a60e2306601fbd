import {textOf} from '../../i18n';
import type {Cycle} from '../../models/cycle';
import type {PregnancyInterval, StageInterval} from '../../models/lifeStage';
import type {DateRange, LocalDate} from '../../models/time';
import {addDays} from '../calendar/dates';
import {daysEnding, includesDate} from '../calendar/ranges';
import type {FormResult} from '../cycle/formResult';
import {
  validateInterval,
  type IntervalFormContext,
} from '../cycle/intervalForm';
import {canStartPregnancy} from '../cycle/lifeStage';
import {MAX_GESTATION_DAYS, TERM_DAYS} from './progress';

const t = textOf('cycle');

export const DATING_BASES = ['lastPeriod', 'dueDate'] as const;
export type DatingBasis = (typeof DATING_BASES)[number];

export interface PregnancyForm {
  /** The fields that dating does not change. */
  details: Omit<PregnancyInterval, 'kind' | 'start'>;
  basis: DatingBasis;
  date?: LocalDate;
}

export function createPregnancyForm(
  interval: PregnancyInterval,
): PregnancyForm {
  return interval.dueDate
    ? {details: interval, basis: 'dueDate', date: interval.dueDate}
    : {details: interval, basis: 'lastPeriod', date: interval.start};
}

/** The last logged period, unless it is too old or belongs to an earlier pregnancy. */
export function suggestLastPeriod(
  cycles: readonly Cycle[],
  intervals: readonly StageInterval[],
  today: LocalDate,
): LocalDate | undefined {
  const start = cycles.at(-1)?.start;
  return start && canStartPregnancy(intervals, {from: start, to: today})
    ? start
    : undefined;
}

/** Converts `form.date`, so that the gestational age stays the same. */
export function changeDatingBasis(
  form: PregnancyForm,
  basis: DatingBasis,
): PregnancyForm {
  if (basis === form.basis || form.date === undefined) {
    return {...form, basis};
  }
  return {
    ...form,
    basis,
    date: addDays(form.date, basis === 'dueDate' ? TERM_DAYS : -TERM_DAYS),
  };
}

/** The dates that give a gestational age from 0+0 to 43+6 on `today`. */
export function getDatingRange(
  basis: DatingBasis,
  today: LocalDate,
): DateRange {
  return daysEnding(
    basis === 'dueDate' ? addDays(today, TERM_DAYS) : today,
    MAX_GESTATION_DAYS,
  );
}

export function validatePregnancy(
  {details, basis, date}: PregnancyForm,
  context: IntervalFormContext,
): FormResult<PregnancyInterval, 'start'> {
  if (date === undefined) {
    return {errors: {start: t('interval.error.noDate')}};
  }
  const range = getDatingRange(basis, context.today);
  if (!includesDate(range, date)) {
    return {
      errors: {
        start: t('pregnancy.form.outOfRange', {
          range: context.format.range(range, 'withYear'),
        }),
      },
    };
  }
  const dates =
    basis === 'dueDate'
      ? {start: addDays(date, -TERM_DAYS), dueDate: date}
      : {start: date, dueDate: undefined};
  return validateInterval<PregnancyInterval>(
    {...details, ...dates, kind: 'pregnancy'},
    context,
  );
}
