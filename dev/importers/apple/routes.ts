import {unique} from '../../../src/lib/collections';
import type {RoutePoint} from '../../../src/models/workout';
import {createTrackReader, readPoint} from '../gpx/track';
import {addTo, FileFault, unlessFaulty, type Tally} from '../imported';
import {childrenNamed, readXml, type ByteFeed, type XmlElement} from '../xml';

const FIELDS = ['lat', 'lon', 't', 'altitudeM', 'accuracyM'] as const;

/** Points as numbers in a row, as an export can hold millions. */
export type PackedRoute = Float64Array;

export interface RouteParts {
  inline: PackedRoute;
  fileNames: string[];
}

function pack(points: RoutePoint[]): PackedRoute {
  const packed = new Float64Array(points.length * FIELDS.length);
  points.forEach((point, index) =>
    packed.set(
      FIELDS.map(field => point[field] ?? NaN),
      index * FIELDS.length,
    ),
  );
  return packed;
}

export function unpack(packed: PackedRoute = pack([])): RoutePoint[] {
  return Array.from({length: packed.length / FIELDS.length}, (_, index) => {
    const point: RoutePoint = {lat: 0, lon: 0};
    FIELDS.forEach((field, column) => {
      const value = packed[index * FIELDS.length + column];
      if (!Number.isNaN(value)) {
        point[field] = value;
      }
    });
    return point;
  });
}

export function fileNameOf(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function routeParts(workout: XmlElement, skipped: Tally): RouteParts {
  const named = (name: string): XmlElement['attributes'][] =>
    childrenNamed(workout, 'WorkoutRoute')
      .flatMap(route => childrenNamed(route, name))
      .map(child => child.attributes);
  const points = named('Location').flatMap(
    ({latitude, longitude, date, altitude, horizontalAccuracy}) =>
      unlessFaulty(skipped, () =>
        readPoint({
          lat: latitude,
          lon: longitude,
          time: date,
          ele: altitude,
          hAcc: horizontalAccuracy,
        }),
      ) ?? [],
  );
  const names = named('FileReference').map(({path = ''}) => fileNameOf(path));
  return {inline: pack(points), fileNames: structuredClone(unique(names))};
}

async function readRouteFile(
  feed: ByteFeed | undefined,
  skipped: Tally,
): Promise<RoutePoint[]> {
  if (!feed) {
    addTo(skipped, 'a route file that is missing');
    return [];
  }
  try {
    const {track} = await readXml(feed, root =>
      root === 'gpx' ? createTrackReader(skipped) : undefined,
    );
    return track.segments.flat().map(({point}) => point);
  } catch (error) {
    if (!(error instanceof FileFault)) {
      throw error;
    }
    addTo(skipped, 'a route file that is damaged');
    return [];
  }
}

/** An interval run has a route for each interval, listed in any order. */
export async function joinRoute(
  {inline, fileNames}: RouteParts,
  files: ReadonlyMap<string, ByteFeed>,
  skipped: Tally,
): Promise<PackedRoute> {
  const pieces = [unpack(inline)];
  for (const name of fileNames) {
    pieces.push(await readRouteFile(files.get(name), skipped));
  }
  return pack(pieces.sort((a, b) => (a[0]?.t ?? 0) - (b[0]?.t ?? 0)).flat());
}
