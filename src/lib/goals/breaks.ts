import {textOf} from '../../i18n';
import {MAX_BREAK_DAYS, type Break, type BreakState} from '../../models/break';
import type {DateRange, LocalDate} from '../../models/time';
import {addDays} from '../calendar/dates';
import {datesIn, dayCount, sharedDays} from '../calendar/ranges';
import {compareText} from '../collections';

const t = textOf('goals');

type BreakDates = Pick<Break, 'start' | 'end'>;

export function getBreakRange({start, end}: BreakDates): DateRange {
  return {from: start, to: end};
}

export function getBreakState(
  {start, end}: BreakDates,
  today: LocalDate,
): BreakState {
  if (today < start) {
    return 'scheduled';
  }
  return today <= end ? 'active' : 'ended';
}

/** The dates in `range` that any of `breaks` covers. */
export function getBreakDates(
  breaks: readonly BreakDates[],
  range: DateRange,
): Set<LocalDate> {
  return new Set(
    breaks.flatMap(item => {
      const overlap = sharedDays(getBreakRange(item), range);
      return overlap ? datesIn(overlap) : [];
    }),
  );
}

/** Active and scheduled breaks, earliest first, then ended ones, latest first. */
export function sortBreaks(
  breaks: readonly Break[],
  today: LocalDate,
): Break[] {
  const sorted = [...breaks].sort((a, b) => compareText(a.start, b.start));
  return [
    ...sorted.filter(({end}) => end >= today),
    ...sorted.filter(({end}) => end < today).reverse(),
  ];
}

/** The break cut short so that `today` counts again, or `undefined` if no day of it is left. */
export function endBreakEarly(
  item: Break,
  today: LocalDate,
): Break | undefined {
  return item.start < today ? {...item, end: addDays(today, -1)} : undefined;
}

/** The message to show beside the end date, if the dates are invalid. */
export function validateBreakDates(dates: BreakDates): string | undefined {
  if (dates.end < dates.start) {
    return t('break.endsBeforeStart');
  }
  return dayCount(getBreakRange(dates)) > MAX_BREAK_DAYS
    ? t('break.tooLong')
    : undefined;
}
