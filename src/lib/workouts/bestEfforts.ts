import {SECOND_MS} from '../../models/time';
import type {Track} from '../../models/workoutRecording';
import {METRES_PER_MILE} from '../format/units';
import {DISTANCE_EPSILON_M, filterTimed} from './track';

const EFFORT_DISTANCES = [
  {id: 'km1', distanceM: 1000},
  {id: 'mile', distanceM: METRES_PER_MILE},
  {id: 'km5', distanceM: 5000},
  {id: 'km10', distanceM: 10_000},
  {id: 'halfMarathon', distanceM: 21_097.5},
  {id: 'marathon', distanceM: 42_195},
] as const;

export interface BestEffort {
  id: (typeof EFFORT_DISTANCES)[number]['id'];
  distanceM: number;
  elapsedS: number;
}

/** The least duration of the windows of `windowM` that start on a point, or Infinity. */
function findMinDurationMs(
  distances: readonly number[],
  times: readonly number[],
  windowM: number,
): number {
  let minDurationMs = Infinity;
  let end = 0;
  for (let start = 0; start < distances.length; start++) {
    const targetM = distances[start] + windowM - DISTANCE_EPSILON_M;
    while (end < distances.length && distances[end] < targetM) {
      end++;
    }
    if (end === distances.length) {
      break;
    }
    const overshoot =
      (distances[end] - targetM) / (distances[end] - distances[end - 1]);
    const endTime = times[end] - (times[end] - times[end - 1]) * overshoot;
    minDurationMs = Math.min(minDurationMs, endTime - times[start]);
  }
  return minDurationMs;
}

/** The least elapsed time for each standard distance that `track` covers. */
export function findBestEfforts(track: Track): BestEffort[] {
  const points = filterTimed(track);
  const distances = points.map(point => point.distanceM);
  const times = points.map(point => point.t);
  // A window that ends on a point starts on one in the mirrored track.
  const mirroredDistances = distances.map(value => -value).reverse();
  const mirroredTimes = times.map(value => -value).reverse();
  return EFFORT_DISTANCES.map(({id, distanceM}) => ({
    id,
    distanceM,
    elapsedS:
      Math.min(
        findMinDurationMs(distances, times, distanceM),
        findMinDurationMs(mirroredDistances, mirroredTimes, distanceM),
      ) / SECOND_MS,
  })).filter(({elapsedS}) => Number.isFinite(elapsedS));
}
