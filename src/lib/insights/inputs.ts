import type {DayMap} from '../../models/days';
import type {SleepDay, SleepEpisode} from '../../models/sleep';
import type {DateRange, LocalDate} from '../../models/time';
import type {Calendar} from '../calendar/calendar';
import {addDays} from '../calendar/dates';
import {datesIn} from '../calendar/ranges';
import {groupBy, mapValues, maxBy, unique} from '../collections';
import type {Days} from '../health/series';
import type {SourceValues} from '../readiness/observations';

const NOON_MINUTE = 12 * 60;

export interface FollowingSleep {
  episode: SleepEpisode;
  wakeDate: LocalDate;
}

/** The values of the days that were read in full. */
export function getRecordedValues({days, unreadable}: Days): DayMap<number> {
  return mapValues(days, ({value}, date) =>
    unreadable.has(date) ? undefined : value,
  );
}

/** An unlogged day is 0 in a week that has at least one logged day, and missing otherwise. */
export function getIntakeValues(
  series: Days,
  calendar: Calendar,
): DayMap<number> {
  const weekStarts = unique(
    [...series.days.keys()].map(date => calendar.periodOf(date, 'week').from),
  );
  const dates = weekStarts
    .flatMap(weekStart => datesIn(calendar.periodOf(weekStart, 'week')))
    .filter(date => !series.unreadable.has(date));
  return new Map(dates.map(date => [date, series.days.get(date)?.value ?? 0]));
}

/** A 0/1 series for each tag. Days before the first tagged day are missing, as tags were not in use. */
export function getTagIndicators(
  tags: DayMap<string[]>,
  range: DateRange,
): Map<string, DayMap<number>> {
  const [firstTaggedDate = range.to] = tags.keys();
  const dates = datesIn({from: firstTaggedDate, to: range.to});
  return new Map(
    unique([...tags.values()].flat()).map(tag => [
      tag,
      new Map(dates.map(date => [date, tags.get(date)?.includes(tag) ? 1 : 0])),
    ]),
  );
}

/** For each day, the first main sleep that starts between its noon and the next. */
export function getFollowingSleeps(
  nights: Days<SleepDay>,
  calendar: Calendar,
): DayMap<FollowingSleep> {
  const sleeps = new Map<LocalDate, FollowingSleep>();
  nights.days.forEach(({main}, wakeDate) => {
    if (!main || nights.unreadable.has(wakeDate)) {
      return;
    }
    const startDate = calendar.dateOf(main.start);
    const startsBeforeNoon = calendar.clockMinuteOf(main.start) < NOON_MINUTE;
    const date = startsBeforeNoon ? addDays(startDate, -1) : startDate;
    if (!sleeps.has(date)) {
      sleeps.set(date, {episode: main, wakeDate});
    }
  });
  return sleeps;
}

/** The values of the source with the most days. Mixing devices would add level shifts to the series. */
export function selectMainSource(values: SourceValues): DayMap<number> {
  const sources = [...values.values()].flatMap(day => [...day.keys()]);
  const [mainSource] =
    maxBy(groupBy(sources, source => source).values(), ({length}) => length) ??
    [];
  return mapValues(values, day => day.get(mainSource));
}
