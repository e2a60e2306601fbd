import type {
  ContraceptionInterval,
  ContraceptiveMethod,
  IntervalKind,
  IntervalOf,
  LifeStage,
  StageInterval,
} from '../../models/lifeStage';
import type {DateRange, LocalDate} from '../../models/time';
import {dayCount, daysBefore, oneDay} from '../calendar/ranges';
import {computePregnancyProgress, TERM_DAYS} from '../pregnancy/progress';

const AFTER_PREGNANCY_DAYS = 12 * 7;

/** Whether the interval applies on at least one date of `range`. */
export function overlapsRange(
  {start, end}: StageInterval,
  range: DateRange,
): boolean {
  return (
    start <= range.to &&
    (end === undefined || (end > range.from && end > start))
  );
}

export function filterByKind<Kind extends IntervalKind>(
  intervals: readonly StageInterval[],
  kind: Kind,
): IntervalOf<Kind>[] {
  return intervals.filter(
    (interval): interval is IntervalOf<Kind> => interval.kind === kind,
  );
}

/** Whether the method exists both with and without hormones. */
export function hasHormoneChoice(method: ContraceptiveMethod): boolean {
  return method === 'intrauterineDevice' || method === 'unspecified';
}

/** `undefined` until the user has answered for a method that can be either. */
export function isHormonalContraception({
  method,
  isHormonal,
}: ContraceptionInterval): boolean | undefined {
  return hasHormoneChoice(method) ? isHormonal : true;
}

/** `intervals` must be sorted by start; of two of one kind, the later applies. */
export function getLifeStageOn(
  intervals: readonly StageInterval[],
  date: LocalDate,
): LifeStage {
  const active = intervals.filter(interval =>
    overlapsRange(interval, oneDay(date)),
  );
  const pregnancy = filterByKind(active, 'pregnancy').pop();
  const lactation = filterByKind(active, 'lactation').pop();
  const menopause =
    filterByKind(active, 'menopause').pop() ??
    filterByKind(active, 'perimenopause').pop();
  return {
    stage: (pregnancy ?? lactation ?? menopause)?.kind ?? 'cycling',
    pregnancy: pregnancy && computePregnancyProgress(pregnancy, date),
    lactation,
    menopause,
    contraception: filterByKind(active, 'contraception').pop(),
    isAfterPregnancy:
      !pregnancy &&
      filterByKind(intervals, 'pregnancy').some(interval =>
        overlapsRange(interval, daysBefore(date, AFTER_PREGNANCY_DAYS)),
      ),
  };
}

/**
 * Whether a new pregnancy could span `range`. False if one is already recorded in
 * it, so that a backdated test or period never prompts about a pregnancy that has ended.
 */
export function canStartPregnancy(
  intervals: readonly StageInterval[],
  range: DateRange,
): boolean {
  return (
    dayCount(range) <= TERM_DAYS &&
    !filterByKind(intervals, 'pregnancy').some(interval =>
      overlapsRange(interval, range),
    )
  );
}
