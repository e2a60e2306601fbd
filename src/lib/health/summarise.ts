import {METRICS, type MetricId} from '../../models/catalogue';
import type {DayMap, DaySummary} from '../../models/days';
import type {Summary} from '../../models/metric';
import type {Sample} from '../../models/sample';
import type {SleepDay} from '../../models/sleep';
import {MINUTE_MS, type LocalDate, type TimeSpan} from '../../models/time';
import type {Calendar} from '../calendar/calendar';
import {addDays} from '../calendar/dates';
import {sortIntoDays} from '../calendar/sortIntoDays';
import {joinSpans, layerSpans} from '../calendar/spans';
import {mapValues, sortedByKey} from '../collections';
import {SLEEP_DAYS} from '../sleep/sleepDays';
import {extent, sum} from '../stats';
import type {DayReducer} from './dayReducer';

type Reduce = DayReducer<DaySummary>['reduce'];

/** Adds amounts up by day. One that crosses midnight is split pro rata. */
export function totalByDay(
  amounts: readonly (TimeSpan & {value: number})[],
  calendar: Calendar,
): DayMap {
  const totals = new Map<LocalDate, DaySummary>();
  for (const {start, end, value} of amounts) {
    let from = start;
    do {
      const date = calendar.dateOf(from);
      const until = Math.min(end, calendar.startOf(addDays(date, 1)));
      const share = end > start ? (until - from) / (end - start) : 1;
      totals.set(date, {value: (totals.get(date)?.value ?? 0) + value * share});
      from = until;
    } while (from < end);
  }
  return sortedByKey(totals);
}

export function addTotals(a: DayMap, b: DayMap): DayMap {
  return b.size === 0
    ? a
    : sortedByKey(
        new Map([
          ...a,
          ...mapValues(b, ({value}, date) => ({
            value: value + (a.get(date)?.value ?? 0),
          })),
        ]),
      );
}

function minutesByDay(spans: readonly TimeSpan[], calendar: Calendar): DayMap {
  return totalByDay(
    joinSpans(spans).map(span => ({
      ...span,
      value: (span.end - span.start) / MINUTE_MS,
    })),
    calendar,
  );
}

/** Where samples overlap, the louder counts. `count` is the minutes recorded. */
const levelByDay: Reduce = (samples, calendar) => {
  const heard = layerSpans([...samples].sort((a, b) => b.value - a.value));
  const minutes = minutesByDay(heard, calendar);
  const energies = heard.map(({start, end, value}) => ({
    start,
    end,
    value: ((end - start) / MINUTE_MS) * 10 ** (value / 10),
  }));
  return mapValues(totalByDay(energies, calendar), (energy, date) => {
    const count = minutes.get(date)?.value;
    return count
      ? {value: 10 * Math.log10(energy.value / count), count}
      : undefined;
  });
};

function eachDay(summarise: (values: number[]) => DaySummary): Reduce {
  return (samples, calendar) =>
    mapValues(sortIntoDays(samples, calendar), day => ({
      ...summarise(day.map(({value}: Sample) => value)),
      count: day.length,
    }));
}

export function sleepMinutes(
  days: DayMap<SleepDay>,
  summary: 'asleep' | 'inBed',
): DayMap {
  return mapValues(days, day => {
    const value = summary === 'asleep' ? day.asleepMin : day.inBedMin;
    return value === undefined ? undefined : {value};
  });
}

const REDUCERS: Record<Summary, Reduce> = {
  total: totalByDay,
  covered: minutesByDay,
  level: levelByDay,
  spread: eachDay(values => ({
    value: sum(values) / values.length,
    ...extent(values),
  })),
  count: eachDay(values => ({value: values.length})),
  highest: eachDay(values => ({value: Math.max(...values)})),
  latest: eachDay(values => ({value: values[values.length - 1]})),
  asleep: (samples, calendar) =>
    sleepMinutes(SLEEP_DAYS.reduce(samples, calendar), 'asleep'),
  inBed: (samples, calendar) =>
    sleepMinutes(SLEEP_DAYS.reduce(samples, calendar), 'inBed'),
};

/** Sums a metric's days up as its catalogue entry says. */
export function summaryReducer(metric: MetricId): DayReducer<DaySummary> {
  return {
    name: 'summary',
    metric,
    reachDays: 0,
    reduce: REDUCERS[METRICS[metric].summary],
  };
}
