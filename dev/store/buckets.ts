import {joinSpans, overlapMs} from '../../src/lib/calendar/spans';
import {compareText, firstIndexFrom, groupBy} from '../../src/lib/collections';
import {SOURCE_KINDS} from '../../src/models/sample';
import {DAY_MS, type TimeSpan} from '../../src/models/time';
import type {
  Bucket,
  BucketRun,
  SampleRow,
} from '../../src/services/healthStore';

const LONGEST_RUN_MS = 32 * DAY_MS;

/** Cuts a run into runs whose samples fit in memory. */
export function shortRuns({start, bucketMs, count}: BucketRun): BucketRun[] {
  const size = Math.max(1, Math.floor(LONGEST_RUN_MS / bucketMs));
  return Array.from({length: Math.ceil(count / size)}, (_, index) => ({
    start: start + index * size * bucketMs,
    bucketMs,
    count: Math.min(size, count - index * size),
  }));
}

export function spanOfRun({start, bucketMs, count}: BucketRun): TimeSpan {
  return {start, end: start + bucketMs * count};
}

function withoutRepeats(rows: SampleRow[]): SampleRow[] {
  const seen = new Set<string>();
  return rows.filter(({start, end, value, entryId}, at) => {
    if (rows[at - 1]?.start !== start && rows[at + 1]?.start !== start) {
      return true;
    }
    const key = [start, end, value, entryId].join();
    return !seen.has(key) && seen.add(key);
  });
}

/** Each source's rows without repeats, from the most trusted source down. */
function rankedSources(rows: SampleRow[]): SampleRow[][] {
  const kinds = groupBy(rows, row => row.sourceKind);
  return SOURCE_KINDS.flatMap(kind =>
    [...groupBy(kinds.get(kind) ?? [], row => row.source)]
      .sort(([a], [b]) => compareText(a, b))
      .map(([, own]) => withoutRepeats(own)),
  );
}

/** `cover` is in order and has no overlaps. */
function uncoveredMs(span: TimeSpan, cover: TimeSpan[]): number {
  let left = span.end - span.start;
  let index = firstIndexFrom(cover, span.start, piece => piece.end);
  for (; index < cover.length && cover[index].start < span.end; index++) {
    left -= overlapMs(span, cover[index]);
  }
  return left;
}

/** A layer counts only for the time that the layers before it leave uncovered. */
function sumLayers(layers: SampleRow[][], run: BucketRun): Bucket[] {
  const buckets: Bucket[] = [];
  const runEnd = spanOfRun(run).end;
  let cover: TimeSpan[] = [];
  for (const layer of layers) {
    for (const row of layer) {
      const lengthMs = Math.max(1, row.end - row.start);
      const end = Math.min(row.start + lengthMs, runEnd);
      for (let from = Math.max(row.start, run.start); from < end;) {
        const index = Math.floor((from - run.start) / run.bucketMs);
        const start = run.start + index * run.bucketMs;
        const piece = {start: from, end: Math.min(end, start + run.bucketMs)};
        buckets[index] ??= {start, value: 0};
        buckets[index].value +=
          row.value * (uncoveredMs(piece, cover) / lengthMs);
        from = piece.end;
      }
    }
    if (layer !== layers[layers.length - 1]) {
      cover = joinSpans([...cover, ...layer]);
    }
  }
  return buckets.filter(Boolean);
}

/* Each of these takes rows in order of start. */

export function mergedTotals(rows: SampleRow[], run: BucketRun): Bucket[] {
  return sumLayers(rankedSources(rows), run);
}

export function plainTotals(rows: SampleRow[], run: BucketRun): Bucket[] {
  return sumLayers([rows], run);
}

/** A reading belongs to the bucket that it starts in. */
export function spreads(rows: SampleRow[], run: BucketRun): Bucket[] {
  const tallies: {sum: number; count: number; min: number; max: number}[] = [];
  for (const source of rankedSources(rows)) {
    for (const {start, value} of source) {
      const index = Math.floor((start - run.start) / run.bucketMs);
      if (index >= 0 && index < run.count) {
        tallies[index] ??= {sum: 0, count: 0, min: value, max: value};
        const tally = tallies[index];
        tally.sum += value;
        tally.count++;
        tally.min = Math.min(tally.min, value);
        tally.max = Math.max(tally.max, value);
      }
    }
  }
  return tallies.flatMap(({sum, count, min, max}, index) => ({
    start: run.start + index * run.bucketMs,
    value: sum / count,
    min,
    max,
  }));
}
