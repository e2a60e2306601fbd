import type {Instant, TimeSpan} from '../../models/time';
import type {Track, TrackPoint} from '../../models/workoutRecording';
import {firstIndexFrom} from '../collections';

/** Absorbs floating-point error where a total lands exactly on a split or effort distance. */
export const DISTANCE_EPSILON_M = 1e-6;

export type TimedTrackPoint = TrackPoint & {t: Instant};

type TrackTotals = Pick<TrackPoint, 'distanceM' | 'movingS' | 'timerS'>;

export function getTrackTotals(track: Track): TrackTotals {
  return track[track.length - 1] ?? {distanceM: 0, movingS: 0, timerS: 0};
}

export function filterTimed<Point extends {t?: Instant}>(
  points: readonly Point[],
): (Point & {t: Instant})[] {
  return points.filter(
    (point): point is Point & {t: Instant} => point.t !== undefined,
  );
}

/**
 * Interpolates `outputKey` linearly where `inputKey` first reaches `input`,
 * clamped to the ends. `points` must be non-empty and sorted by `inputKey`.
 */
export function interpolateField<Input extends string, Output extends string>(
  points: readonly Record<NoInfer<Input | Output>, number>[],
  inputKey: Input,
  input: number,
  outputKey: Output,
): number {
  const index = firstIndexFrom(points, input, point => point[inputKey]);
  if (index === 0 || index === points.length) {
    return points[Math.max(0, index - 1)][outputKey];
  }
  const before = points[index - 1];
  const after = points[index];
  const fraction =
    (input - before[inputKey]) / (after[inputKey] - before[inputKey]);
  return before[outputKey] + (after[outputKey] - before[outputKey]) * fraction;
}

/** The time span over which the cumulative field `key` goes from `from` to `to`. */
export function getTimeSpan(
  timedPoints: readonly TimedTrackPoint[],
  key: 'distanceM' | 'movingS',
  from: number,
  to: number,
): TimeSpan {
  return {
    start: interpolateField(timedPoints, key, from, 't'),
    end: interpolateField(timedPoints, key, to, 't'),
  };
}

export function scaleTrack(track: Track, factor: number): Track {
  return factor === 1
    ? track
    : track.map(point => ({...point, distanceM: point.distanceM * factor}));
}
