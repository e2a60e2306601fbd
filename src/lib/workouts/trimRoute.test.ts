import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {formatterFor} from '../../../test/support/phone';
import {
  measureDistanceM,
  measureEndClearanceM,
} from '../../../test/support/routes';
import {
  createNumberedRoute,
  createRoute,
  createRun,
  createSequence,
  createSpan,
  toInstant,
} from '../../../test/support/workouts';
import {moveCoordinate} from './geo';
import {layoutRouteMap} from './map/routeMap';
import {assignZoneCenters, findRouteEnds} from './privacyZones';
import {trimRoute} from './trimRoute';

function trim(points, trimM, {pauses = [], randomValues = [0]} = {}) {
  let callCount = 0;
  const getRandom = () => randomValues[callCount++ % randomValues.length];
  const {centers} = assignZoneCenters(findRouteEnds(points), [], getRandom);
  return trimRoute(points, pauses, {trimM, zoneCenters: centers});
}

const listNumbers = ({segments}) =>
  segments.map(segment => segment.map(({lat}) => Math.round(lat * 1000)));

describe('trimming', () => {
  it('hides nothing at 0', () => {
    expect(listNumbers(trim(createNumberedRoute([0, 1, 2]), 0))).toEqual([
      [0, 1, 2],
    ]);
  });

  it('hides the trim plus 150 m around an unshifted end', () => {
    expect(
      listNumbers(trim(createNumberedRoute(createSequence(15)), 500)),
    ).toEqual([[6, 7, 8]]);
  });

  it('breaks the line where the route passes through a zone mid-way', () => {
    const points = createNumberedRoute([
      0, 2, 4, 5, 4, 2, 0, -2, -4, -5, -4, -2, 0,
    ]);
    expect(listNumbers(trim(points, 200))).toEqual([
      [4, 5, 4],
      [-4, -5, -4],
    ]);
  });

  it('breaks a line that crosses a zone between two visible points', () => {
    expect(
      listNumbers(trim(createNumberedRoute([0, 2, 4, 5, -5, -4, -2, 0]), 200)),
    ).toEqual([
      [4, 5],
      [-5, -4],
    ]);
  });

  it('starts a segment after a pause and keeps every point', () => {
    const route = trim(createNumberedRoute([0, 1, 2, 3, 4]), 0, {
      pauses: [createSpan(40, 90)],
    });
    expect(listNumbers(route)).toEqual([
      [0, 1, 2],
      [3, 4],
    ]);
  });

  it('leaves no segment of a route inside the zones', () => {
    expect(trim(createNumberedRoute([0, 1, 2]), 200).segments).toEqual([]);
  });

  it('hides the real start behind a stale first fix', () => {
    const points = createRoute([
      [-9000, 0],
      [0, 1],
      [300, 100],
      [600, 200],
      [3000, 1000],
    ]);
    expect(trim(points, 200).segments).toEqual([[points[3]]]);
  });
});

describe('zone offsets', () => {
  const stored = {lat: 0, lon: 10, bearingRad: 0, distanceM: 100};

  it('applies a stored offset to an end within 200 m', () => {
    const [end, expectedCenter] = createRoute([[190], [290]]);
    const {centers, newOffsets} = assignZoneCenters([end], [stored], () => 0.5);
    expect(newOffsets).toEqual([]);
    expect(measureDistanceM(centers[0], expectedCenter)).toBeLessThan(0.01);
  });

  it('draws a new offset for an end further away', () => {
    expect(
      assignZoneCenters(createRoute([[210]]), [stored], () => 0.5).newOffsets,
    ).toHaveLength(1);
  });

  it('draws one offset for both ends of a loop', () => {
    expect(
      assignZoneCenters(createRoute([[0], [20]]), [], () => 0.5).newOffsets,
    ).toHaveLength(1);
  });
});

describe.each([
  ['at mid latitude', {lat: 52.5, lon: 13.4}],
  ['across the date line', {lat: -16.8, lon: 179.9995}],
  ['at the north pole', {lat: 90, lon: 0}],
  ['near the south pole', {lat: -89.996, lon: -179.9}],
])('a random route %s', (_, origin) => {
  const unitInterval = fc
    .integer({min: 0, max: 9999})
    .map(value => value / 10_000);
  const routes = fc
    .array(fc.tuple(unitInterval, fc.integer({min: 0, max: 600})), {
      minLength: 30,
      maxLength: 80,
    })
    .map(steps => {
      const points = [{...origin, t: toInstant(0)}];
      for (const [turn, stepM] of steps) {
        points.push({
          ...moveCoordinate(points.at(-1), turn * 2 * Math.PI, stepM),
          t: toInstant(points.length * 120),
        });
      }
      return points;
    });
  const cases = fc
    .tuple(
      routes,
      fc.integer({min: 1, max: 1000}),
      fc.array(unitInterval, {minLength: 4, maxLength: 4}),
    )
    .map(([points, trimM, randomValues]) => ({
      points,
      trimM,
      visible: trim(points, trimM, {randomValues}).segments.flat(),
    }));

  it('shows nothing nearer than the trim to either end', () => {
    fc.assert(
      fc.property(cases, ({points, trimM, visible}) => {
        expect(
          visible.filter(point => measureEndClearanceM(point, points) < trimM),
        ).toEqual([]);
      }),
    );
  });

  it('hides nothing beyond the trim plus 300 m', () => {
    fc.assert(
      fc.property(cases, ({points, trimM, visible}) => {
        const hidden = points.filter(point => !visible.includes(point));
        expect(
          hidden.filter(
            point => measureEndClearanceM(point, points) > trimM + 300,
          ),
        ).toEqual([]);
      }),
    );
  });

  it('fits on its map', () => {
    const format = formatterFor();
    fc.assert(
      fc.property(routes, points => {
        const content = {
          workout: createRun(60),
          route: trim(points, 0),
          track: [],
          media: [],
        };
        const {project} = layoutRouteMap(
          content,
          {width: 300, height: 200},
          format,
        );
        const outside = points
          .map(project)
          .filter(({x, y}) => !(x > 0 && x < 300 && y > 0 && y < 200));
        expect(outside).toEqual([]);
      }),
      {numRuns: 25},
    );
  });
});
