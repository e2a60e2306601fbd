import type {Sample} from '../../models/sample';
import {sortIntoDays} from '../calendar/sortIntoDays';
import {groupBy, mapValues} from '../collections';
import type {DayReducer} from '../health/dayReducer';

type SpotReading = Pick<Sample, 'start' | 'value' | 'source' | 'sourceKind'>;

/** A source whose readings of one day are this many or more, and this close on average, is a sensor. */
const MIN_SENSOR_READINGS = 8;
const MAX_SENSOR_INTERVAL_MS = 45 * 60_000;

function isSensorTrace(samples: readonly Sample[]): boolean {
  const spanMs = samples[samples.length - 1].start - samples[0].start;
  return (
    samples.length >= MIN_SENSOR_READINGS &&
    spanMs / samples.length <= MAX_SENSOR_INTERVAL_MS
  );
}

function selectSpotReadings(day: readonly Sample[]): SpotReading[] | undefined {
  const sensors = mapValues(
    groupBy(day, ({source}) => source),
    isSensorTrace,
  );
  const readings = day
    .filter(
      ({source, sourceKind}) => sourceKind === 'user' || !sensors.get(source),
    )
    .map(({start, value, source, sourceKind}) => ({
      start,
      value,
      source,
      sourceKind,
    }));
  return readings.length > 0 ? readings : undefined;
}

/** Typed and meter readings, without the traces of continuous sensors. */
export const SPOT_GLUCOSE_DAYS: DayReducer<SpotReading[]> = {
  name: 'spotReadings',
  metric: 'glucose',
  reachDays: 0,
  reduce: (samples, calendar) =>
    mapValues(sortIntoDays(samples, calendar), selectSpotReadings),
};
