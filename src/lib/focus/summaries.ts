import type {DayMap} from '../../models/days';
import type {DateRange} from '../../models/time';
import {datesIn, dayCount} from '../calendar/ranges';
import {isDefined} from '../collections';
import {mean, sum} from '../stats';
import type {Indicator} from './indicator';

type Summary = Pick<Indicator, 'summarise' | 'readings'>;

export function selectDays<Day>(days: DayMap<Day>, range: DateRange): Day[] {
  return datesIn(range)
    .map(date => days.get(date))
    .filter(isDefined);
}

function selectValues(days: DayMap, range: DateRange): number[] {
  return selectDays(days, range).map(({value}) => value);
}

export function summariseByMean(readings: DayMap): Summary {
  return {readings, summarise: range => mean(selectValues(readings, range))};
}

/** For a series that is already smoothed. */
export function summariseByLatest(days: DayMap): Summary {
  return {summarise: range => selectValues(days, range).at(-1)};
}

/** For what is logged only when it happens: unless `days` is empty, a day without an entry counts as 0. */
export function summariseByWeeklyTotal(days: DayMap): Summary {
  return {
    summarise: range =>
      days.size === 0
        ? undefined
        : (7 * sum(selectValues(days, range))) / dayCount(range),
  };
}
