import {SECOND_MS, type Instant} from '../../models/time';
import type {RoutePoint} from '../../models/workout';
import type {PrivacyOffset} from '../../models/workoutExport';
import type {Coordinate} from '../../models/workoutRecording';
import {maxBy, unique} from '../collections';
import {getDistanceM, moveCoordinate} from './geo';
import {filterTimed} from './track';

/** A zone's radius is the trim plus this margin, which exceeds any offset. */
export const ZONE_MARGIN_M = 150;
/** 6 m under the margin, so that the trim also holds on the ellipsoid and after rounding. */
const MAX_OFFSET_M = 144;
const SAME_LOCATION_M = 200;

const FIX_WINDOW_MS = 60 * SECOND_MS;
const MIN_JUMP_SPEED_MPS = 50;

/**
 * The first point, and the target of each jump in the first minute: a receiver
 * often reports a stale position before its first true fix.
 */
function findStartCandidates(
  points: readonly (RoutePoint & {t: Instant})[],
): RoutePoint[] {
  const candidates = points.slice(0, 1);

  for (let index = 1; index < points.length; index++) {
    const {t} = points[index];
    if (Math.abs(t - points[0].t) > FIX_WINDOW_MS) {
      break;
    }
    const stepM = getDistanceM(points[index - 1], points[index]);
    const stepS = Math.abs(t - points[index - 1].t) / SECOND_MS;
    if (stepM > ZONE_MARGIN_M && stepM > MIN_JUMP_SPEED_MPS * stepS) {
      candidates.push(points[index]);
    }
  }
  return candidates;
}

/** The positions that privacy zones must cover. */
export function findRouteEnds(points: readonly RoutePoint[]): RoutePoint[] {
  const timedPoints = filterTimed(points);
  return unique([
    ...points.slice(0, 1),
    ...points.slice(-1),
    ...findStartCandidates(timedPoints),
    ...findStartCandidates(timedPoints.slice().reverse()),
  ]);
}

/**
 * Shifts each of `ends` by the offset stored for its location, and draws an
 * offset for each new location. `getRandom` returns a secure value in [0, 1).
 */
export function assignZoneCenters(
  ends: readonly Coordinate[],
  storedOffsets: readonly PrivacyOffset[],
  getRandom: () => number,
): {centers: Coordinate[]; newOffsets: PrivacyOffset[]} {
  const offsets = [...storedOffsets];
  for (const end of ends) {
    if (offsets.every(offset => getDistanceM(offset, end) > SAME_LOCATION_M)) {
      offsets.push({
        lat: end.lat,
        lon: end.lon,
        bearingRad: 2 * Math.PI * getRandom(),
        // The square root makes the distribution uniform over the disc.
        distanceM: MAX_OFFSET_M * Math.sqrt(getRandom()),
      });
    }
  }
  return {
    centers: ends.map(end => {
      const {bearingRad, distanceM} =
        maxBy(offsets, offset => -getDistanceM(offset, end)) ?? offsets[0];
      return moveCoordinate(end, bearingRad, distanceM);
    }),
    newOffsets: offsets.slice(storedOffsets.length),
  };
}
