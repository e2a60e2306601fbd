import type {Instant, TimeSpan} from '../../models/time';
import {firstIndexFrom} from '../collections';

const getEnd = (span: TimeSpan): Instant => span.end;

/** The milliseconds of `[start, end)` inside `pauses`, which must be sorted and disjoint. */
export function getPausedMs(
  pauses: readonly TimeSpan[],
  start: Instant,
  end: Instant,
): number {
  if (pauses.length === 0) {
    return 0;
  }
  let pausedMs = 0;
  for (
    let index = firstIndexFrom(pauses, start, getEnd);
    index < pauses.length && pauses[index].start < end;
    index++
  ) {
    const pause = pauses[index];
    pausedMs += Math.min(pause.end, end) - Math.max(pause.start, start);
  }
  return pausedMs;
}

/** Whether `time` lies strictly inside one of `pauses`. */
export function isPausedAt(
  pauses: readonly TimeSpan[],
  time: Instant,
): boolean {
  return getPausedMs(pauses, time - 1, time + 1) === 2;
}
