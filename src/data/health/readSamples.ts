import {firstIndexFrom, groupBy} from '../../lib/collections';
import {extent, sum} from '../../lib/stats';
import {METRICS, type MetricId} from '../../models/catalogue';
import type {ReadState} from '../../models/days';
import type {Sample} from '../../models/sample';
import type {Instant, TimeSpan} from '../../models/time';
import type {Bucket} from '../../services/healthStore';
import {faultOf} from './faults';
import {readJournal, withJournal} from './journal';
import type {HealthParts} from './parts';
import {standingOf} from './storedDays';

export interface SampleRead extends ReadState {
  samples: Sample[];
}

export interface BucketRead extends ReadState {
  buckets: Bucket[];
}

/** Reads past the cache, unless the store is known to hold nothing that early. */
async function readLive<Row>(
  parts: HealthParts,
  metric: MetricId,
  end: Instant,
  read: () => Promise<Row[]>,
): Promise<ReadState & {rows: Row[]}> {
  const {log, access, fault} = await standingOf(parts, metric);
  try {
    const hasAny =
      !fault && log?.firstStart !== undefined && log.firstStart < end;
    return {access, fault, rows: hasAny ? await read() : []};
  } catch (error) {
    return {access, fault: faultOf(error), rows: []};
  }
}

export async function readSamples(
  parts: HealthParts,
  metric: MetricId,
  span: TimeSpan,
): Promise<SampleRead> {
  const journal = await readJournal(parts.records, metric, span);
  const {rows, ...state} = await readLive(parts, metric, span.end, () =>
    parts.reader.samples(metric, span),
  );
  return {...state, samples: withJournal(rows, journal)};
}

export async function readBuckets(
  parts: HealthParts,
  metric: MetricId,
  boundaries: readonly Instant[],
): Promise<BucketRead> {
  const span = {start: boundaries[0], end: boundaries[boundaries.length - 1]};
  if (parts.reader.aggregates(metric) && !METRICS[metric].logged) {
    const {rows, ...state} = await readLive(parts, metric, span.end, () =>
      parts.reader.aggregate(metric, boundaries),
    );
    return {...state, buckets: rows};
  }
  const {samples, ...state} = await readSamples(parts, metric, span);
  const groups = groupBy(
    samples,
    ({start}) =>
      boundaries[
        Math.max(
          0,
          firstIndexFrom(boundaries, start + 1, boundary => boundary) - 1,
        )
      ],
  );
  const buckets = [...groups].map(([start, group]) => {
    const values = group.map(({value}) => value);
    return METRICS[metric].summary === 'total'
      ? {start, value: sum(values)}
      : {start, value: sum(values) / values.length, ...extent(values)};
  });
  return {...state, buckets};
}
