import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {parse} from 'csv-parse/sync';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';
import {loadWorkoutHistory} from '../../src/data/workouts/history';
import {measureEndClearanceM, parseGpxPoints} from '../support/routes';
import {exportWorkout, listTexts} from '../support/workouts';
import {realFiles, realPath, realPhone} from './data';

const directory = mkdtempSync(join(tmpdir(), 'daykeel-gpx-'));
const schemaPath = join(directory, 'combined.xsd');
writeFileSync(
  schemaPath,
  `<schema xmlns="http://www.w3.org/2001/XMLSchema">
<import namespace="http://www.topografix.com/GPX/1/1" schemaLocation="${pathToFileURL(realPath('schemas/gpx-1.1.xsd'))}"/>
<import namespace="http://www.garmin.com/xmlschemas/TrackPointExtension/v1" schemaLocation="${pathToFileURL(realPath('schemas/garmin-trackpoint-extension-v1.xsd'))}"/>
</schema>`,
);
afterAll(() => rmSync(directory, {recursive: true}));

/** Throws with xmllint's message if `gpx` is invalid. */
function validateGpx(gpx: string) {
  execFileSync('xmllint', ['--nonet', '--noout', '--schema', schemaPath, '-'], {
    input: gpx,
    stdio: 'pipe',
  });
}

let snapshotRequest;
const mapSnapshots = {
  async takeSnapshot(camera, size) {
    snapshotRequest = {...camera, ...size};
    return 'data:image/png;base64,';
  },
};

/** Reads the drawn route's coordinates off its base map, which has twice the drawing's resolution. */
function readDrawnPoints(svg: string) {
  const {center, zoom, width, height} = snapshotRequest;
  const radiansPerPixel = (2 * Math.PI) / (512 * 2 ** zoom);
  const centerY = Math.log(
    Math.tan(Math.PI / 4 + (center.lat * Math.PI) / 360),
  );
  const [, path] = /<path d="([^"]+)"[^>]*stroke-width="3.5"/.exec(svg);
  return [...path.matchAll(/([\d.]+),([\d.]+)/g)].map(([, x, y]) => ({
    lon: center.lon + ((2 * x - width / 2) * radiansPerPixel * 180) / Math.PI,
    lat:
      (Math.atan(Math.exp(centerY - (2 * y - height / 2) * radiansPerPixel)) *
        360) /
        Math.PI -
      90,
  }));
}

const POINT_READERS = {
  gpx({data}) {
    validateGpx(data);
    return parseGpxPoints(data);
  },
  csv: ({data}) =>
    parse(data, {columns: true}).map(row => ({
      lat: Number(row.latitude),
      lon: Number(row.longitude),
    })),
  pdf: ({pages}) => readDrawnPoints(pages[0]),
  memory: ({svg}) => readDrawnPoints(svg),
};

describe.each([
  ...realFiles('gpx', /\.gpx$/),
  ...realFiles('apple-health', /route/),
])('%s', path => {
  let core;
  let workouts;
  let routes;
  beforeAll(async () => {
    ({core} = await realPhone(path, {premium: true, services: {mapSnapshots}}));
    ({workouts} = await loadWorkoutHistory(core));
    routes = await Promise.all(
      workouts
        .filter(({route}) => route === 'present')
        .map(async workout => ({
          workout,
          route: await core.health.route(workout),
        })),
    );
  }, 60_000);

  it.each([0, 200, 500, 1000])(
    'shows nothing within %d m of an end in any format, or says that no point is left',
    async trimM => {
      expect(routes).not.toEqual([]);
      for (const {workout, route} of routes) {
        const minVisibleCount = route.filter(
          point =>
            trimM === 0 || measureEndClearanceM(point, route) > trimM + 300,
        ).length;
        for (const [format, readPoints] of Object.entries(POINT_READERS)) {
          const points = await exportWorkout(core, workout, {
            format,
            trimM,
          }).then(readPoints, error => {
            expect(error.message).toContain('No route point is left');
            return [];
          });
          expect(
            points.filter(
              point => !(measureEndClearanceM(point, route) >= trimM),
            ),
            format,
          ).toEqual([]);
          // A drawing is simplified, so only the data formats must hold every visible point.
          const isDrawing = format === 'pdf' || format === 'memory';
          expect(points.length, format).toBeGreaterThanOrEqual(
            isDrawing ? Math.min(1, minVisibleCount) : minVisibleCount,
          );
        }
      }
    },
  );

  it('lays out every workout without a broken figure', async () => {
    for (const workout of workouts) {
      for (const format of ['pdf', 'doctor', 'memory']) {
        const content = await exportWorkout(core, workout, {format, trimM: 0});
        expect(listTexts(content)).toContain('Time');
        expect(JSON.stringify(content)).not.toMatch(/NaN|Infinity|undefined/);
      }
    }
  });
});
