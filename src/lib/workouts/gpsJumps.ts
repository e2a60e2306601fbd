import type {Sport} from '../../models/sport';
import {SECOND_MS} from '../../models/time';
import type {RoutePoint} from '../../models/workout';
import {maxBy} from '../collections';
import {getDistanceM} from './geo';
import {getSportProfile} from './sportProfiles';
import type {TrimmedRoute} from './trimRoute';

/** A shorter step is jitter, which does not distort a map. */
const MIN_JUMP_M = 100;
/** Fewer points between two jumps count as a false position. */
const MIN_PART_POINT_COUNT = 6;

function isJump(
  from: RoutePoint,
  to: RoutePoint,
  maxSpeedMps: number,
): boolean {
  if (from.t === undefined || to.t === undefined) {
    return false;
  }
  const reachableM = (maxSpeedMps * (to.t - from.t)) / SECOND_MS;
  return getDistanceM(from, to) > Math.max(MIN_JUMP_M, reachableM);
}

function splitAtJumps(
  segment: readonly RoutePoint[],
  maxSpeedMps: number,
): RoutePoint[][] {
  const parts = [[segment[0]]];
  for (let index = 1; index < segment.length; index++) {
    if (isJump(segment[index - 1], segment[index], maxSpeedMps)) {
      parts.push([]);
    }
    parts[parts.length - 1].push(segment[index]);
  }
  return parts;
}

/** The route for a map, where one false position would draw a spike and widen the bounds. It never joins points. */
export function removeGpsJumps(
  route: TrimmedRoute,
  sport: Sport,
): TrimmedRoute {
  const {maxSpeedMps} = getSportProfile(sport);
  const segments = route.segments.flatMap(segment => {
    const parts = splitAtJumps(segment, maxSpeedMps);
    const longestPart = maxBy(parts, ({length}) => length) ?? segment;
    const minLength = Math.min(MIN_PART_POINT_COUNT, longestPart.length);
    return parts.filter(({length}) => length >= minLength);
  });
  return {...route, segments};
}
