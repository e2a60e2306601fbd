import type {MetricId} from '../../models/catalogue';
import type {DayMap} from '../../models/days';
import type {SleepDay} from '../../models/sleep';
import type {Instant, LocalDate} from '../../models/time';
import {addDays} from '../calendar/dates';
import {datesIn, daysBefore} from '../calendar/ranges';
import {sortIntoDays} from '../calendar/sortIntoDays';
import {groupBy, isDefined, mapValues, maxBy} from '../collections';
import type {DayReducer} from '../health/dayReducer';
import {mean, sum} from '../stats';
import {READINESS_BASELINE_DAYS, type Observation} from './readiness';

/** One day's readings from one source. */
export interface SourceReadings {
  source: string;
  readings: [time: Instant, value: number][];
}

/** Each day's value from each source. */
export type SourceValues = DayMap<ReadonlyMap<string, number>>;

/** Keeps sources apart, because two devices measure HRV and resting heart rate differently. */
export function createSourceReducer(
  metric: MetricId,
): DayReducer<SourceReadings[]> {
  return {
    name: 'bySource',
    metric,
    reachDays: 0,
    reduce: (samples, calendar) =>
      mapValues(sortIntoDays(samples, calendar), day =>
        [...groupBy(day, ({source}) => source)].map(([source, group]) => ({
          source,
          readings: group.map(({start, value}) => [start, value]),
        })),
      ),
  };
}

function averageBySource(
  groups: readonly SourceReadings[],
  selectValues: (readings: SourceReadings['readings']) => number[],
): Map<string, number> {
  return mapValues(
    groupBy(groups, ({source}) => source),
    group => mean(group.flatMap(({readings}) => selectValues(readings))),
  );
}

export function getDailyMeans(days: DayMap<SourceReadings[]>): SourceValues {
  return mapValues(days, groups =>
    averageBySource(groups, readings => readings.map(([, value]) => value)),
  );
}

/** The mean of ln HRV during each day's main sleep. */
export function getSleepingLnHrv(
  hrv: DayMap<SourceReadings[]>,
  nights: DayMap<SleepDay>,
): SourceValues {
  return mapValues(
    nights,
    ({main}, date) =>
      main &&
      averageBySource(
        [addDays(date, -1), date].flatMap(day => hrv.get(day) ?? []),
        readings =>
          readings
            .filter(([time]) => time >= main.start && time <= main.end)
            .map(([, value]) => Math.log(value))
            .filter(Number.isFinite),
      ),
  );
}

/** Minutes asleep until the end of the main sleep, so that a later nap leaves the score unchanged. */
export function getSleepMinutes(nights: DayMap<SleepDay>): SourceValues {
  return mapValues(nights, ({main, naps}) => {
    if (!main) {
      return undefined;
    }
    const episodes = [main, ...naps.filter(nap => nap.end < main.end)];
    // Sleep is already merged across sources.
    return new Map([['merged', sum(episodes.map(({asleepMin}) => asleepMin))]]);
  });
}

/** The value on `date` from the source with the longest baseline. */
export function getObservation(
  values: SourceValues,
  date: LocalDate,
): Observation | undefined {
  const earlierDates = datesIn(daysBefore(date, READINESS_BASELINE_DAYS));
  const candidates = [...(values.get(date) ?? [])].map(([source, value]) => ({
    value,
    baseline: earlierDates
      .map(earlier => values.get(earlier)?.get(source))
      .filter(isDefined),
  }));
  return maxBy(candidates, ({baseline}) => baseline.length);
}
