import type {TimeSpan} from '../../models/time';
import type {RoutePoint} from '../../models/workout';
import type {Coordinate} from '../../models/workoutRecording';
import {getSquaredDistanceToChord, toVector, type Vector} from './geo';
import {ZONE_MARGIN_M} from './privacyZones';
import {splitRoute, type RouteSegments} from './routeTrack';

declare const trimmedBrand: unique symbol;

/** Only `trimRoute` creates this type, so no map or exporter can be given raw points. */
export interface TrimmedRoute {
  readonly [trimmedBrand]: true;
  readonly trimM: number;
  /** A new segment starts after each pause and each hidden stretch. None is empty. */
  readonly segments: RouteSegments;
}

export interface RoutePrivacy {
  trimM: number;
  /** The shifted centres from `assignZoneCenters`. Unused when `trimM` is 0. */
  zoneCenters: readonly Coordinate[];
}

export const EMPTY_ROUTE = {
  trimM: 0,
  segments: [] as RouteSegments,
} as TrimmedRoute;

function removeZones(
  segment: readonly RoutePoint[],
  centers: readonly Vector[],
  radiusM: number,
): RoutePoint[][] {
  const squaredRadius = radiusM * radiusM;
  function touchesZone(from: Vector, to: Vector): boolean {
    for (let index = 0; index < centers.length; index++) {
      if (getSquaredDistanceToChord(centers[index], from, to) < squaredRadius) {
        return true;
      }
    }
    return false;
  }

  const visibleSegments: RoutePoint[][] = [];
  let previous: Vector | undefined;
  for (let index = 0; index < segment.length; index++) {
    const point = segment[index];
    const vector = toVector(point);
    // The line between two visible points can still cross a zone.
    if (previous && !touchesZone(previous, vector)) {
      visibleSegments[visibleSegments.length - 1].push(point);
      previous = vector;
    } else if (touchesZone(vector, vector)) {
      previous = undefined;
    } else {
      visibleSegments.push([point]);
      previous = vector;
    }
  }
  return visibleSegments;
}

/** Removes every point inside a privacy zone, including where the route passes through mid-way. */
export function trimRoute(
  points: readonly RoutePoint[],
  pauses: readonly TimeSpan[],
  {trimM, zoneCenters}: RoutePrivacy,
): TrimmedRoute {
  const centers = zoneCenters.map(toVector);
  const recorded = splitRoute(points, pauses);
  const segments =
    trimM === 0
      ? recorded
      : recorded.flatMap(segment =>
          removeZones(segment, centers, trimM + ZONE_MARGIN_M),
        );
  return {trimM, segments} as TrimmedRoute;
}

export function isPointVisible(
  route: TrimmedRoute,
  point: RoutePoint | undefined,
): point is RoutePoint {
  return (
    point !== undefined &&
    route.segments.some(segment => segment.includes(point))
  );
}

export function countPoints({segments}: TrimmedRoute): number {
  return segments.reduce((count, segment) => count + segment.length, 0);
}
