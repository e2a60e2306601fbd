import {MINUTE_MS, type TimeSpan} from '../../models/time';

/** Whether something, which may be an instant, lies at least partly in the span. */
export function touchesSpan(item: TimeSpan, span: TimeSpan): boolean {
  return (
    item.start < span.end && (item.end > span.start || item.start >= span.start)
  );
}

export function overlapMs(a: TimeSpan, b: TimeSpan): number {
  return Math.max(0, Math.min(a.end, b.end) - Math.max(a.start, b.start));
}

export function byStart(a: TimeSpan, b: TimeSpan): number {
  return a.start - b.start;
}

export interface Cluster<Item> extends TimeSpan {
  items: Item[];
}

/** Gathers items that overlap or lie at most `gapMs` apart, in time order. */
export function clusterSpans<Item extends TimeSpan>(
  items: readonly Item[],
  gapMs = 0,
): Cluster<Item>[] {
  const clusters: Cluster<Item>[] = [];
  let open: Cluster<Item> | undefined;
  for (const item of [...items].sort(byStart)) {
    if (open && item.start <= open.end + gapMs) {
      open.end = Math.max(open.end, item.end);
      open.items.push(item);
    } else {
      open = {start: item.start, end: item.end, items: [item]};
      clusters.push(open);
    }
  }
  return clusters;
}

export function joinSpans(spans: readonly TimeSpan[], gapMs = 0): TimeSpan[] {
  return clusterSpans(spans, gapMs).map(({start, end}) => ({start, end}));
}

/** The plain sum. Join spans first where they may overlap. */
export function totalMinutes(spans: readonly TimeSpan[]): number {
  return (
    spans.reduce((total, span) => total + span.end - span.start, 0) / MINUTE_MS
  );
}

/**
 * Gives each moment to the first item that covers it. Returns the pieces that
 * are left of the items, in time order and without overlaps.
 */
export function layerSpans<Item extends TimeSpan>(
  ranked: readonly Item[],
): Item[] {
  const pieces: Item[] = [];
  for (const item of ranked) {
    let index = pieces.length;
    while (index > 0 && pieces[index - 1].end > item.start) {
      index--;
    }
    for (let start = item.start; start < item.end; index++) {
      const next: Item | undefined = pieces[index];
      const end = Math.min(item.end, next?.start ?? Infinity);
      if (end > start) {
        pieces.splice(index++, 0, {...item, start, end});
      }
      start = next?.end ?? Infinity;
    }
  }
  return pieces;
}
