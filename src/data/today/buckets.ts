import {oneDay} from '../../lib/calendar/ranges';
import {
  BUCKET_DURATIONS_MS,
  getBucketBoundaries,
  type BucketMetric,
} from '../../lib/today/timelineItems';
import type {DaySeries, StoreFault} from '../../models/days';
import type {Instant, LocalDate} from '../../models/time';
import type {TimelineItem} from '../../models/timeline';
import type {Core} from '../core';

interface CachedBuckets {
  /** The day's span and summary at the time that `items` was read. */
  fingerprint: string;
  readAt: Instant;
  items: TimelineItem[];
}

interface BucketItems {
  items: TimelineItem[];
  fault?: StoreFault;
  cachedAt?: Instant;
}

/**
 * Reads one day of a dense metric as buckets. The cached buckets are reused
 * while the day's summary in `series` is unchanged, and whenever the store fails.
 */
export async function loadBucketItems(
  core: Core,
  metric: BucketMetric,
  date: LocalDate,
  series: DaySeries,
): Promise<BucketItems> {
  const summary = series.days.get(date);
  if (!summary) {
    return {items: []};
  }
  const span = core.calendar.spanOf(oneDay(date));
  const fingerprint = JSON.stringify([span, summary]);
  const namespace = `timeline/${metric}`;
  const [cached] = await core.cache.read<CachedBuckets>(namespace, [date]);
  if (cached?.fingerprint === fingerprint) {
    return {items: cached.items};
  }

  const durationMs = BUCKET_DURATIONS_MS[metric];
  const {buckets, fault} = await core.health.buckets(
    metric,
    getBucketBoundaries(span, durationMs),
  );
  if (fault) {
    return {items: cached?.items ?? [], fault, cachedAt: cached?.readAt};
  }
  const items = buckets.map(bucket => ({
    ...bucket,
    type: metric,
    end: Math.min(span.end, bucket.start + durationMs),
  }));
  const value: CachedBuckets = {fingerprint, readAt: core.now(), items};
  await core.cache.write([{folder: namespace, name: date, value}]);
  return {items};
}
