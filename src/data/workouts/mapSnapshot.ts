import {fitCamera, MAX_TILE_LATITUDE} from '../../lib/workouts/map/projection';
import type {TrimmedRoute} from '../../lib/workouts/trimRoute';
import type {Size} from '../../models/chart';
import type {Scheme} from '../../models/preferences';
import {SECOND_MS} from '../../models/time';
import type {Core} from '../core';

const TIMEOUT_MS = 8 * SECOND_MS;

/** The base map under `route`, or `undefined` if there is no token, no network or no answer in time. */
export async function loadMapSnapshot(
  {services: {mapSnapshots, network}}: Core,
  route: TrimmedRoute,
  size: Size,
  scheme: Scheme,
): Promise<string | undefined> {
  if (
    !mapSnapshots ||
    route.segments.length === 0 ||
    !(await network.isOnline())
  ) {
    return undefined;
  }
  const {center, zoom} = fitCamera(route, size);
  if (Math.abs(center.lat) > MAX_TILE_LATITUDE) {
    return undefined;
  }
  // One zoom level more at twice the size covers the same area at twice the resolution.
  const snapshot = mapSnapshots.takeSnapshot(
    {center, zoom: zoom + 1},
    {width: 2 * size.width, height: 2 * size.height},
    scheme,
  );
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve(undefined), TIMEOUT_MS);
    void snapshot
      .then(resolve, () => resolve(undefined))
      .finally(() => clearTimeout(timer));
  });
}
