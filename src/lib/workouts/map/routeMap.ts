import type {Shape, Size} from '../../../models/chart';
import type {Workout} from '../../../models/workout';
import type {
  MapCamera,
  Track,
  WorkoutMedia,
} from '../../../models/workoutRecording';
import type {Formatter} from '../../format/formatter';
import {shownUnit} from '../../format/units';
import {filterVisibleMedia} from '../export/source';
import {formatWorkoutTime} from '../names';
import type {TrimmedRoute} from '../trimRoute';
import {
  createDistanceMarkers,
  createEndMarkers,
  type RouteMarker,
} from './markers';
import {createPinMarkers} from './pins';
import {createProjector, fitCamera, type Projector} from './projection';
import {buildBackdropShapes, buildRouteShapes} from './routeShapes';

export interface RouteMapContent {
  workout: Workout;
  /** Must not be empty. */
  route: TrimmedRoute;
  track: Track;
  media: readonly WorkoutMedia[];
}

export interface RouteMapLayout {
  size: Size;
  camera: MapCamera;
  project: Projector;
  backdropShapes: Shape[];
  routeShapes: Shape[];
  /** In drawing order. */
  markers: RouteMarker[];
}

export function layoutRouteMap(
  {workout, route, track, media}: RouteMapContent,
  size: Size,
  format: Formatter,
): RouteMapLayout {
  const camera = fitCamera(route, size);
  const project = createProjector(camera, size);
  const endMarkers = createEndMarkers(route);
  const pinMarkers = createPinMarkers(
    filterVisibleMedia(media, route),
    project,
    item => formatWorkoutTime(workout, item.takenAt, format),
  );
  // On a trimmed route, distance marks would reveal the length of the hidden stretch.
  const distanceMarkers =
    route.trimM > 0
      ? []
      : createDistanceMarkers(
          track,
          shownUnit('distance', format.units).size,
          project,
          [...endMarkers, ...pinMarkers],
        );
  return {
    size,
    camera,
    project,
    backdropShapes: buildBackdropShapes(camera, size, format),
    routeShapes: buildRouteShapes(route, project),
    markers: [...distanceMarkers, ...endMarkers, ...pinMarkers],
  };
}
