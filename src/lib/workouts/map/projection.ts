import type {Point, Size} from '../../../models/chart';
import type {Coordinate, MapCamera} from '../../../models/workoutRecording';
import {clamp} from '../../stats';
import {EARTH_RADIUS_M, RADIANS_PER_DEGREE} from '../geo';
import type {TrimmedRoute} from '../trimRoute';

const TILE_SIZE_PX = 512;
const MAX_ZOOM = 17;
/** Mercator is undefined at the poles. */
const MAX_LATITUDE = 89.9999;
/** Map tiles end here. */
export const MAX_TILE_LATITUDE = 85;
/** Leaves room for pins above the route and for the scale bar below it. */
const PADDING = {horizontal: 34, top: 44, bottom: 34};

export type Projector = (coordinate: Coordinate) => Point;

/** Mercator y, in degrees of longitude at the equator. */
function toMercatorY(lat: number): number {
  const latRad = clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return Math.asinh(Math.tan(latRad)) / RADIANS_PER_DEGREE;
}

function fromMercatorY(y: number): number {
  return Math.atan(Math.sinh(y * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function getPixelsPerDegree(zoom: number): number {
  return (TILE_SIZE_PX * 2 ** zoom) / 360;
}

/** The equivalent of `lon` within 180 degrees of `referenceLon`. */
export function unwrapLongitude(lon: number, referenceLon: number): number {
  return lon + 360 * Math.round((referenceLon - lon) / 360);
}

/** Fits the visible points alone, so that the view reveals nothing about hidden ones. `route` must not be empty. */
export function fitCamera(
  {segments}: TrimmedRoute,
  {width, height}: Size,
): MapCamera {
  const first = segments[0][0];
  let [west, east, south, north] = [first.lon, first.lon, first.lat, first.lat];
  for (const segment of segments) {
    for (const point of segment) {
      const lon = unwrapLongitude(point.lon, first.lon);
      west = Math.min(west, lon);
      east = Math.max(east, lon);
      south = Math.min(south, point.lat);
      north = Math.max(north, point.lat);
    }
  }
  const [bottom, top] = [toMercatorY(south), toMercatorY(north)];
  const fittingPixelsPerDegree = Math.min(
    Math.max(1, width - 2 * PADDING.horizontal) / (east - west),
    Math.max(1, height - PADDING.top - PADDING.bottom) / (top - bottom),
  );
  const zoom = Math.min(
    MAX_ZOOM,
    Math.log2(fittingPixelsPerDegree / getPixelsPerDegree(0)),
  );
  const shiftY = (PADDING.top - PADDING.bottom) / 2 / getPixelsPerDegree(zoom);
  return {
    zoom,
    center: {
      lat: fromMercatorY((top + bottom) / 2 + shiftY),
      lon: unwrapLongitude((west + east) / 2, 0),
    },
  };
}

export function createProjector(
  {center, zoom}: MapCamera,
  {width, height}: Size,
): Projector {
  const scale = getPixelsPerDegree(zoom);
  const centerY = toMercatorY(center.lat);
  return ({lat, lon}) => ({
    x: width / 2 + (unwrapLongitude(lon, center.lon) - center.lon) * scale,
    y: height / 2 - (toMercatorY(lat) - centerY) * scale,
  });
}

export function getMetresPerPixel({center, zoom}: MapCamera): number {
  const metresPerDegree =
    EARTH_RADIUS_M *
    RADIANS_PER_DEGREE *
    Math.cos(center.lat * RADIANS_PER_DEGREE);
  return metresPerDegree / getPixelsPerDegree(zoom);
}
