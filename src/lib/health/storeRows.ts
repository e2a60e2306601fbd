import {METRICS, type MetricId} from '../../models/catalogue';
import type {Platform, StoreType} from '../../models/metric';
import type {Reading, Sample, SourceKind} from '../../models/sample';
import type {Instant} from '../../models/time';
import type {BucketRun, NewRow, SampleRow} from '../../services/healthStore';

/** A row in our units and codes, or `undefined` for a code that means nothing to us. */
export function toSample(
  row: SampleRow,
  metric: MetricId,
  {codes, scale = 1}: StoreType,
): Sample | undefined {
  const {id, start, end, source, entryId, detail} = row;
  const value: number | undefined =
    detail?.chosenValue ?? (codes ? codes[row.value] : row.value * scale);
  return value === undefined
    ? undefined
    : {
        id,
        metric,
        start,
        end,
        value,
        source,
        sourceKind: row.sourceKind as SourceKind,
        entryId,
        detail,
      };
}

/** Health Connect has no room for metadata of ours: only a meal keeps its name. */
function keepsDetail(
  {detail = {}}: Reading,
  type: StoreType,
  platform: Platform,
): boolean {
  return (
    platform === 'ios' ||
    Object.entries(detail).every(
      ([field, value]) =>
        value === undefined ||
        (field === 'name' && type.name.startsWith('Nutrition.')),
    )
  );
}

/** A reading as the store takes it, or `undefined` if the store cannot hold all of it. */
export function toNewRow(
  reading: Reading,
  platform: Platform,
): NewRow | undefined {
  const {start, end, value, detail} = reading;
  const type = METRICS[reading.metric][platform];
  if (!type || type.readOnly || !keepsDetail(reading, type, platform)) {
    return undefined;
  }
  // Health Connect keeps amounts as intervals, which must have a length.
  const leastMs =
    platform === 'android' && METRICS[reading.metric].summary === 'total'
      ? 1
      : 0;
  const row = {
    type: type.name,
    unit: type.unit ?? '',
    start,
    end: Math.max(end, start + leastMs),
    detail,
  };
  if (!type.codes) {
    return {...row, value: value / (type.scale ?? 1)};
  }
  const code = Object.entries(type.codes).find(
    ([, ours]) => ours === value,
  )?.[0];
  if (code !== undefined) {
    return {...row, value: Number(code)};
  }
  return type.otherCode === undefined
    ? undefined
    : {...row, value: type.otherCode, detail: {...detail, chosenValue: value}};
}

/** Joins neighbouring buckets of equal length, as the stores aggregate by fixed durations. */
export function toBucketRuns(boundaries: readonly Instant[]): BucketRun[] {
  const runs: BucketRun[] = [];
  for (let index = 1; index < boundaries.length; index++) {
    const start = boundaries[index - 1];
    const bucketMs = boundaries[index] - start;
    const last: BucketRun | undefined = runs[runs.length - 1];
    if (last?.bucketMs === bucketMs) {
      last.count++;
    } else if (bucketMs > 0) {
      runs.push({start, bucketMs, count: 1});
    }
  }
  return runs;
}
