import type {Coordinate} from '../../models/workoutRecording';

export const EARTH_RADIUS_M = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Earth-centred coordinates in metres, which have no seam at the date line or the poles. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

/** The haversine distance. */
export function getDistanceM(from: Coordinate, to: Coordinate): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosines =
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
    Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosines * lonSine * lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function toVector({lat, lon}: Coordinate): Vector {
  const axisDistanceM = EARTH_RADIUS_M * Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: axisDistanceM * Math.cos(lon * RADIANS_PER_DEGREE),
    y: axisDistanceM * Math.sin(lon * RADIANS_PER_DEGREE),
    z: EARTH_RADIUS_M * Math.sin(lat * RADIANS_PER_DEGREE),
  };
}

/** Moves along the tangent plane, which is exact to a millimetre within a kilometre. */
export function moveCoordinate(
  origin: Coordinate,
  bearingRad: number,
  distanceM: number,
): Coordinate {
  const lat = origin.lat * RADIANS_PER_DEGREE;
  const lon = origin.lon * RADIANS_PER_DEGREE;
  const eastM = distanceM * Math.sin(bearingRad);
  const northM = distanceM * Math.cos(bearingRad);
  const outwardM = EARTH_RADIUS_M * Math.cos(lat) - northM * Math.sin(lat);
  const x = outwardM * Math.cos(lon) - eastM * Math.sin(lon);
  const y = outwardM * Math.sin(lon) + eastM * Math.cos(lon);
  const z = EARTH_RADIUS_M * Math.sin(lat) + northM * Math.cos(lat);
  return {
    lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS_PER_DEGREE,
    lon: Math.atan2(y, x) / RADIANS_PER_DEGREE,
  };
}

/** The squared distance from `target` to the straight line between `from` and `to`. */
export function getSquaredDistanceToChord(
  target: Vector,
  from: Vector,
  to: Vector,
): number {
  const chordX = to.x - from.x;
  const chordY = to.y - from.y;
  const chordZ = to.z - from.z;
  let x = target.x - from.x;
  let y = target.y - from.y;
  let z = target.z - from.z;
  const projection = x * chordX + y * chordY + z * chordZ;
  if (projection > 0) {
    const squaredLength = chordX * chordX + chordY * chordY + chordZ * chordZ;
    const fraction =
      projection < squaredLength ? projection / squaredLength : 1;
    x -= chordX * fraction;
    y -= chordY * fraction;
    z -= chordZ * fraction;
  }
  return x * x + y * y + z * z;
}
