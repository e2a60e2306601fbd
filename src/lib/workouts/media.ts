import type {
  MediaAsset,
  Track,
  WorkoutMedia,
  WorkoutRecording,
} from '../../models/workoutRecording';
import {nearest} from '../collections';
import {filterTimed, interpolateField} from './track';

/** The assets captured from the workout's start to its end, in time order, each at its nearest route point. */
export function matchMedia(
  assets: readonly MediaAsset[],
  {workout, points}: Omit<WorkoutRecording, 'sensors'>,
  track: Track,
): WorkoutMedia[] {
  const matched = assets
    .filter(({takenAt}) => takenAt >= workout.start && takenAt <= workout.end)
    .sort((a, b) => a.takenAt - b.takenAt);
  if (matched.length === 0) {
    return [];
  }
  const routePoints = filterTimed(points).sort((a, b) => a.t - b.t);
  const trackPoints = filterTimed(track);
  return matched.map(asset => ({
    ...asset,
    position: nearest(routePoints, asset.takenAt, point => point.t),
    distanceM:
      trackPoints.length > 0
        ? interpolateField(trackPoints, 't', asset.takenAt, 'distanceM')
        : undefined,
  }));
}
