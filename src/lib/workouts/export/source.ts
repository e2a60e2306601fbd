import type {
  Sensors,
  Track,
  WorkoutMedia,
  WorkoutRecording,
} from '../../../models/workoutRecording';
import type {WorkoutAnalysis} from '../analysis';
import type {Movement} from '../movement';
import {buildRouteTrack} from '../routeTrack';
import {scaleTrack} from '../track';
import {EMPTY_ROUTE, isPointVisible, type TrimmedRoute} from '../trimRoute';

export interface WorkoutDetail {
  recording: WorkoutRecording;
  movement: Movement;
  analysis: WorkoutAnalysis;
  media: WorkoutMedia[];
}

/** The input of every exporter. All of its coordinates belong to `route`. */
export interface ExportSource {
  analysis: WorkoutAnalysis;
  sensors: Sensors;
  /** Empty when the export has no map. */
  route: TrimmedRoute;
  /** With a route, it starts at the first visible point and skips hidden stretches. */
  track: Track;
  /** Without what was captured inside a privacy zone, whether or not there is a map. */
  media: WorkoutMedia[];
}

export function filterVisibleMedia(
  media: readonly WorkoutMedia[],
  route: TrimmedRoute,
): WorkoutMedia[] {
  return media.filter(
    ({position}) => position === undefined || isPointVisible(route, position),
  );
}

export function createExportSource(
  {recording: {workout, sensors}, movement, analysis, media}: WorkoutDetail,
  route: TrimmedRoute,
  includesMap: boolean,
): ExportSource {
  const visibleMedia = filterVisibleMedia(media, route);
  if (includesMap && route.segments.length > 0) {
    const track = buildRouteTrack(route.segments, workout);
    return {
      analysis,
      sensors,
      route,
      track: scaleTrack(track, movement.routeScale),
      media: visibleMedia,
    };
  }
  return {
    analysis,
    sensors,
    route: EMPTY_ROUTE,
    track: movement.track.map(point => ({...point, position: undefined})),
    media: visibleMedia.map(item => ({...item, position: undefined})),
  };
}
