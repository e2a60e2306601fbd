import {textOf} from '../../i18n';
import type {IntervalKind, StageInterval} from '../../models/lifeStage';
import type {LocalDate} from '../../models/time';
import {addDays} from '../calendar/dates';
import type {Formatter} from '../format/formatter';
import {findReplacedContraception} from './contraception';
import {formatIntervalDates} from './cycleText';
import type {FormResult} from './formResult';
import {isHormonalContraception, overlapsRange} from './lifeStage';

const t = textOf('cycle');

export interface IntervalFormContext {
  intervals: readonly StageInterval[];
  today: LocalDate;
  format: Formatter;
}

/** The two menopause stages exclude each other, as two intervals of one kind do. */
function getExclusionGroup({kind}: StageInterval): IntervalKind {
  return kind === 'perimenopause' ? 'menopause' : kind;
}

export function validateInterval<Interval extends StageInterval>(
  interval: Interval,
  {intervals, today, format}: IntervalFormContext,
): FormResult<Interval, 'start' | 'end' | 'isHormonal'> {
  const {id, start, end} = interval;
  if (start > today) {
    return {errors: {start: t('interval.error.future')}};
  }
  if (end !== undefined && end > today) {
    return {errors: {end: t('interval.error.future')}};
  }
  if (end !== undefined && end < start) {
    return {
      errors: {
        end: t('interval.error.endBeforeStart', {
          date: format.date(start, 'withYear'),
        }),
      },
    };
  }
  if (
    interval.kind === 'contraception' &&
    isHormonalContraception(interval) === undefined
  ) {
    return {errors: {isHormonal: t('interval.error.noHormoneAnswer')}};
  }
  const range = {from: start, to: end === undefined ? today : addDays(end, -1)};
  const replaced = findReplacedContraception(interval, intervals);
  const conflict = intervals.find(
    other =>
      other.id !== id &&
      other !== replaced &&
      getExclusionGroup(other) === getExclusionGroup(interval) &&
      overlapsRange(other, range),
  );
  return conflict
    ? {
        errors: {
          start: t('interval.error.overlap', {
            dates: formatIntervalDates(conflict, format),
          }),
        },
      }
    : {value: interval};
}
