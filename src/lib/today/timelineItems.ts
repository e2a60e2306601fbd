import type {MetricId} from '../../models/catalogue';
import type {Sample} from '../../models/sample';
import {MINUTE_MS, type Instant, type TimeSpan} from '../../models/time';
import type {TimelineBand, TimelineItem} from '../../models/timeline';
import {datesIn} from '../calendar/ranges';
import {byStart, overlapMs, totalMinutes} from '../calendar/spans';
import {groupBy, mapValues, maxBy, sortedByKey} from '../collections';
import type {DayReducer} from '../health/dayReducer';
import {sleepEpisodes, staysInBed} from '../sleep/episodes';

export type ItemReducer = DayReducer<TimelineItem[]>;

export const BUCKET_DURATIONS_MS = {
  steps: 30 * MINUTE_MS,
  heartRate: 15 * MINUTE_MS,
};
export type BucketMetric = keyof typeof BUCKET_DURATIONS_MS;

/** The start of each bucket in `span`, followed by the end of `span`. */
export function getBucketBoundaries(
  {start, end}: TimeSpan,
  durationMs: number,
): Instant[] {
  const bucketCount = Math.ceil((end - start) / durationMs);
  return Array.from({length: bucketCount + 1}, (_, index) =>
    Math.min(end, start + index * durationMs),
  );
}

/** Creates a reducer that lists each item under every day that it touches. */
function createItemReducer(
  metric: MetricId,
  reachDays: number,
  createItems: (samples: readonly Sample[]) => TimelineItem[],
): ItemReducer {
  return {
    name: 'timeline',
    metric,
    reachDays,
    reduce(samples, calendar) {
      const occurrences = createItems(samples).flatMap(item =>
        datesIn({
          from: calendar.dateOf(item.start),
          to: calendar.dateOf(Math.max(item.start, item.end - 1)),
        }).map(date => ({date, item})),
      );
      return mapValues(
        sortedByKey(groupBy(occurrences, ({date}) => date)),
        day => day.map(({item}) => item),
      );
    },
  };
}

/**
 * A stay in bed is an item of its own only if it contains no sleep. An episode
 * that begins with one of the user's own entries carries that entry's id.
 */
function createSleepItems(samples: readonly Sample[]): TimelineItem[] {
  const ownSamples = samples.filter(({entryId}) => entryId !== undefined);
  const episodes = sleepEpisodes(samples).map((episode): TimelineItem => ({
    type: 'sleep',
    ...episode,
    entryId: ownSamples.find(({start}) => start === episode.start)?.entryId,
  }));
  const stays = staysInBed(samples)
    .filter(stay => episodes.every(episode => overlapMs(stay, episode) === 0))
    .map(({start, end, items}): TimelineItem => ({
      type: 'inBed',
      start,
      end,
      durationMin: totalMinutes(items),
    }));
  return [...episodes, ...stays].sort(byStart);
}

export const SLEEP_ITEMS = createItemReducer('sleep', 1, createSleepItems);

/** For sparse metrics only: every sample is cached. */
export function createSampleReducer(metric: MetricId): ItemReducer {
  return createItemReducer(metric, 0, samples =>
    samples.map(sample => ({type: 'sample', ...sample})),
  );
}

/** The index of the item nearest to `instant`, or `undefined` if `items` is empty. */
export function findNearestItemIndex(
  items: readonly TimeSpan[],
  instant: Instant,
): number | undefined {
  return maxBy(items.keys(), index =>
    Math.min(0, instant - items[index].start, items[index].end - instant),
  );
}

/** The item that a band opens on: the longest sleep within `day`, or the latest item of any other band. */
export function findDefaultItemIndex(
  {id, items}: TimelineBand,
  day: TimeSpan,
): number {
  const getScore = (index: number): number =>
    id === 'sleep' ? overlapMs(items[index], day) : index;
  return maxBy(items.keys(), getScore) ?? 0;
}
