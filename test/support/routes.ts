import type {Coordinate} from '../../src/models/workoutRecording';

/** The great-circle distance by Vincenty's spherical formula, independent of the app's own. */
export function measureDistanceM(from: Coordinate, to: Coordinate) {
  const [lat1, lat2, lonDelta] = [from.lat, to.lat, to.lon - from.lon].map(
    degrees => (degrees * Math.PI) / 180,
  );
  const {sin, cos} = Math;
  const cross = Math.hypot(
    cos(lat2) * sin(lonDelta),
    cos(lat1) * sin(lat2) - sin(lat1) * cos(lat2) * cos(lonDelta),
  );
  const dot = sin(lat1) * sin(lat2) + cos(lat1) * cos(lat2) * cos(lonDelta);
  return 6_371_000 * Math.atan2(cross, dot);
}

export function measureEndClearanceM(
  point: Coordinate,
  route: readonly Coordinate[],
) {
  return Math.min(
    measureDistanceM(point, route[0]),
    measureDistanceM(point, route.at(-1)),
  );
}

export function parseGpxPoints(gpx: string): Coordinate[] {
  return [...gpx.matchAll(/<trkpt lat="(.*?)" lon="(.*?)"/g)].map(
    ([, lat, lon]) => ({lat: Number(lat), lon: Number(lon)}),
  );
}
