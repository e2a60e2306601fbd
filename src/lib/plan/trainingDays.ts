import type {SessionRole, TrainingDays} from '../../models/plan';
import type {Weekday} from '../../models/time';
import {weekdaysFrom} from '../calendar/dates';
import {maxBy} from '../collections';
import {mean} from '../stats';

/** The duration of each past workout, in minutes, by its weekday. */
export type WeekdayDurations = ReadonlyMap<Weekday, readonly number[]>;

/** The shorter distance around the week, from 0 to 3 days. */
function getWeekdayDistance(a: Weekday, b: Weekday): number {
  const distance = Math.abs(a - b);
  return Math.min(distance, 7 - distance);
}

export function sortWeekdays(
  weekdays: readonly Weekday[],
  firstWeekday: Weekday,
): Weekday[] {
  return weekdaysFrom(firstWeekday).filter(day => weekdays.includes(day));
}

/** The `count` most frequent weekdays. A tie goes to the day farthest from those chosen, then to the earliest. */
export function chooseWeekdays(
  durations: WeekdayDurations,
  count: number,
  firstWeekday: Weekday,
): Weekday[] {
  const chosen: Weekday[] = [];
  const getFrequency = (day: Weekday): number =>
    durations.get(day)?.length ?? 0;
  const getGap = (day: Weekday): number =>
    Math.min(7, ...chosen.map(other => getWeekdayDistance(day, other)));
  while (chosen.length < count) {
    const remaining = weekdaysFrom(firstWeekday).filter(
      day => !chosen.includes(day),
    );
    const maxFrequency = Math.max(...remaining.map(getFrequency));
    const tied = remaining.filter(day => getFrequency(day) === maxFrequency);
    chosen.push(maxBy(tied, getGap) ?? tied[0]);
  }
  return sortWeekdays(chosen, firstWeekday);
}

/** The weekday with the highest mean duration. A tie goes to the last of `weekdays`. */
export function chooseLongWeekday(
  durations: WeekdayDurations,
  weekdays: readonly Weekday[],
): Weekday {
  const lastFirst = [...weekdays].reverse();
  return (
    maxBy(lastFirst, day => mean(durations.get(day) ?? []) ?? 0) ?? lastFirst[0]
  );
}

/** With three or more days, the one farthest from the long day has the quality role. */
export function getWeekdayRole(
  {weekdays, longWeekday}: TrainingDays,
  weekday: Weekday,
): SessionRole {
  if (weekday === longWeekday) {
    return 'long';
  }
  const farthest = maxBy(weekdays, day => getWeekdayDistance(day, longWeekday));
  return weekdays.length >= 3 && weekday === farthest ? 'quality' : 'easy';
}

/** Adds or removes `weekday`. If it was the long day, the last remaining day takes that role. */
export function toggleWeekday(
  days: TrainingDays,
  weekday: Weekday,
  firstWeekday: Weekday,
): TrainingDays {
  const weekdays = days.weekdays.includes(weekday)
    ? days.weekdays.filter(day => day !== weekday)
    : sortWeekdays([...days.weekdays, weekday], firstWeekday);
  return {
    weekdays,
    longWeekday: weekdays.includes(days.longWeekday)
      ? days.longWeekday
      : (weekdays.at(-1) ?? weekday),
  };
}
