import type {MetricId} from '../../models/catalogue';
import {DOSE, INTENSITY} from '../../models/categories';
import type {DaySummary} from '../../models/days';
import type {Sample} from '../../models/sample';
import type {Instant} from '../../models/time';
import {sortIntoDays} from '../calendar/sortIntoDays';
import {groupBy, mapValues} from '../collections';
import type {DayReducer} from '../health/dayReducer';
import {getMedicineName} from '../log/entries';

export interface TimedValue {
  start: Instant;
  value: number;
}

export interface DoseTally {
  takenCount: number;
  skippedCount: number;
}

export interface MedicineTally extends DoseTally {
  name: string;
}

function createDayReducer<T>(
  name: string,
  metric: MetricId,
  reduceDay: (samples: Sample[]) => T,
): DayReducer<T> {
  return {
    name,
    metric,
    reachDays: 0,
    reduce: (samples, calendar) =>
      mapValues(sortIntoDays(samples, calendar), reduceDay),
  };
}

/** Caches each reading's time and value. Only for metrics with a few readings a day. */
export function createReadingsReducer(
  metric: MetricId,
): DayReducer<TimedValue[]> {
  return createDayReducer('readings', metric, samples =>
    samples.map(({start, value}) => ({start, value})),
  );
}

/** Counts a day's entries in which the symptom was present. */
export function createEpisodeReducer(
  symptom: MetricId,
): DayReducer<DaySummary> {
  return createDayReducer('episodes', symptom, samples => ({
    value: samples.filter(({value}) => value > INTENSITY.notPresent).length,
  }));
}

export const DOSE_DAYS = createDayReducer(
  'medicines',
  'medicationDose',
  (samples): MedicineTally[] =>
    [...groupBy(samples, getMedicineName)].map(([name, doses]) => {
      const takenCount = doses.filter(({value}) => value === DOSE.taken).length;
      return {name, takenCount, skippedCount: doses.length - takenCount};
    }),
);
