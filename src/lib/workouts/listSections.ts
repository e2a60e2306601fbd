import {textOf} from '../../i18n';
import type {Sport} from '../../models/sport';
import type {LocalDate} from '../../models/time';
import type {Workout} from '../../models/workout';
import type {Calendar} from '../calendar/calendar';
import {startOfMonth} from '../calendar/dates';
import {groupBy, isDefined} from '../collections';
import type {Formatter} from '../format/formatter';
import {sum} from '../stats';

const t = textOf('workouts');

export interface MonthSection {
  /** The month's first day. */
  key: LocalDate;
  data: Workout[];
}

/** Takes workouts oldest first, and returns months and their workouts newest first. */
export function groupByMonth(
  workouts: readonly Workout[],
  calendar: Calendar,
): MonthSection[] {
  const groups = groupBy([...workouts].reverse(), ({start}) =>
    startOfMonth(calendar.dateOf(start)),
  );
  return [...groups].map(([key, data]) => ({key, data}));
}

/** Most recently done first, so that the order stays the same as older workouts load. */
export function listSports(workouts: readonly Workout[]): Sport[] {
  return [...new Set(workouts.map(({sport}) => sport).reverse())];
}

/** Distance is included only for a single sport, since a sum across sports means nothing. */
export function describeTotals(
  workouts: readonly Workout[],
  format: Formatter,
): string {
  const distanceM = sum(workouts.map(workout => workout.distanceM ?? 0));
  return [
    t('list.count', {count: workouts.length}),
    distanceM > 0 && listSports(workouts).length === 1
      ? format.amount('distance', distanceM)
      : undefined,
    format.amount('duration', sum(workouts.map(({activeS}) => activeS / 60))),
  ]
    .filter(isDefined)
    .join(' · ');
}
