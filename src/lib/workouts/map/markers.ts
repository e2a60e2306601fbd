import type {Point, Scene, Shape} from '../../../models/chart';
import type {ColorName} from '../../../models/tone';
import type {
  Coordinate,
  Track,
  WorkoutMedia,
} from '../../../models/workoutRecording';
import {circlePath} from '../../charts/paths';
import {nearest} from '../../collections';
import {clamp} from '../../stats';
import {getTrackTotals} from '../track';
import type {TrimmedRoute} from '../trimRoute';
import type {Projector} from './projection';

const MAX_DISTANCE_MARKS = 10;
const MARK_INTERVALS = [1, 2, 5, 10, 20, 50, 100, 200, 500];
const MARK_RADIUS_PX = 8.5;

/** A small drawing anchored to a coordinate, the same on Mapbox, on our own map and in exports. */
export interface RouteMarker {
  key: string;
  position: Coordinate;
  scene: Scene;
  /** The fraction of the scene's height that lies above `position`. */
  anchorY: number;
  /** Set on photo pins. */
  media?: WorkoutMedia[];
}

export function getMarkerOrigin(
  {position, scene, anchorY}: RouteMarker,
  project: Projector,
): Point {
  const {x, y} = project(position);
  return {x: x - scene.width / 2, y: y - scene.height * anchorY};
}

function createDotMarker(
  key: string,
  position: Coordinate,
  dot: {radius: number; ringWidth: number; ring: ColorName; fill: ColorName},
  labelShapes: Shape[] = [],
): RouteMarker {
  const {radius, ringWidth, ring, fill} = dot;
  const shapes: Shape[] = [
    {kind: 'path', color: ring, d: circlePath(radius, radius, radius)},
    {
      kind: 'path',
      color: fill,
      d: circlePath(radius, radius, radius - ringWidth),
    },
    ...labelShapes,
  ];
  return {
    key,
    position,
    anchorY: 0.5,
    scene: {width: 2 * radius, height: 2 * radius, shapes},
  };
}

export function createCursorMarker(position: Coordinate): RouteMarker {
  return createDotMarker('cursor', position, {
    radius: 8,
    ringWidth: 2.5,
    ring: 'card',
    fill: 'heart',
  });
}

/** A hollow dot on the first visible point and a solid dot on the last. */
export function createEndMarkers({segments}: TrimmedRoute): RouteMarker[] {
  const lastSegment = segments[segments.length - 1];
  return [
    createDotMarker('end', lastSegment[lastSegment.length - 1], {
      radius: 7.5,
      ringWidth: 1.5,
      ring: 'card',
      fill: 'ink',
    }),
    createDotMarker('start', segments[0][0], {
      radius: 6,
      ringWidth: 2,
      ring: 'ink',
      fill: 'card',
    }),
  ];
}

function isNearMarker(
  {x, y}: Point,
  marker: RouteMarker,
  project: Projector,
): boolean {
  const origin = getMarkerOrigin(marker, project);
  const nearestX = clamp(x, origin.x, origin.x + marker.scene.width);
  const nearestY = clamp(y, origin.y, origin.y + marker.scene.height);
  return Math.hypot(nearestX - x, nearestY - y) < MARK_RADIUS_PX;
}

/** Numbered dots at round distances. One that would overlap an earlier marker is left out. */
export function createDistanceMarkers(
  track: Track,
  unitM: number,
  project: Projector,
  existingMarkers: readonly RouteMarker[],
): RouteMarker[] {
  const total = getTrackTotals(track).distanceM / unitM;
  const interval =
    MARK_INTERVALS.find(size => total / size <= MAX_DISTANCE_MARKS) ?? total;
  const markers: RouteMarker[] = [];
  for (let value = interval; value < total; value += interval) {
    const position = nearest(
      track,
      value * unitM,
      point => point.distanceM,
    )?.position;
    if (
      position &&
      ![...existingMarkers, ...markers].some(marker =>
        isNearMarker(project(position), marker, project),
      )
    ) {
      markers.push(
        createDotMarker(
          `distance-${value}`,
          position,
          {
            radius: MARK_RADIUS_PX,
            ringWidth: 1.5,
            ring: 'workout',
            fill: 'card',
          },
          [
            {
              kind: 'text',
              text: String(value),
              color: 'ink',
              size: value < 100 ? 9 : 7,
              anchor: 'middle',
              x: MARK_RADIUS_PX,
              y: MARK_RADIUS_PX + 3.1,
            },
          ],
        ),
      );
    }
  }
  return markers;
}
