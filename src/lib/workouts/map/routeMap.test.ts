import {expect, it} from 'vitest';
import {at, formatterFor} from '../../../../test/support/phone';
import {
  createNumberedRoute,
  createRun,
  createSequence,
  toInstant,
} from '../../../../test/support/workouts';
import {matchMedia} from '../media';
import {buildRouteTrack} from '../routeTrack';
import {trimRoute} from '../trimRoute';
import {createProjector} from './projection';
import {layoutRouteMap} from './routeMap';

const ROUTE = createNumberedRoute(createSequence(31));

function layoutMap({
  points = ROUTE,
  workout = createRun(900),
  photoTimes = [],
  trimM = 0,
}) {
  const track = buildRouteTrack([points], workout);
  const assets = photoTimes.map((takenAt, index) => ({
    uri: `photo-${index}`,
    kind: 'photo',
    takenAt,
  }));
  const route = trimRoute(points, [], {
    trimM,
    zoneCenters: [points[0], points.at(-1)],
  });
  const media = matchMedia(assets, {workout, points}, track);
  return layoutRouteMap(
    {workout, route, track, media},
    {width: 340, height: 240},
    formatterFor('DE'),
  );
}

const listPins = ({markers}) => markers.filter(marker => marker.media);
const listLabels = markers =>
  markers.flatMap(({scene}) => scene.shapes.flatMap(shape => shape.text ?? []));

it('marks each kilometre of a whole route', () => {
  expect(listLabels(layoutMap({}).markers)).toEqual(
    expect.arrayContaining(['1', '2']),
  );
});

it('has no distance marks on a trimmed route', () => {
  expect(listLabels(layoutMap({trimM: 200}).markers)).toEqual([]);
});

it('pins a photo to the route point nearest in time', () => {
  expect(listPins(layoutMap({photoTimes: [toInstant(316)]}))[0].position).toBe(
    ROUTE[11],
  );
});

it('matches photos from the start to the end inclusive', () => {
  const pins = listPins(
    layoutMap({photoTimes: [-1, 0, 900, 901].map(toInstant)}),
  );
  expect(listLabels(pins)).toEqual(['08:00', '08:15']);
});

it('keeps two pins at one point apart, and merges further ones', () => {
  const pins = listPins(
    layoutMap({photoTimes: [300, 301, 302, 303].map(toInstant)}),
  );
  expect(listLabels(pins)).toEqual(['08:05 +2', '08:05']);
});

it('shows a photo from Tokyo at its Tokyo time on a phone in Berlin', () => {
  const start = at('2026-06-02T07:00', 'Asia/Tokyo');
  const workout = createRun(2400, {
    start,
    end: start + 2_400_000,
    utcOffsetMin: 540,
  });
  const points = createSequence(41).map(minute => ({
    lat: 35 + minute / 1000,
    lon: 139,
    t: start + minute * 60_000,
  }));
  const pins = listPins(
    layoutMap({
      points,
      workout,
      photoTimes: [at('2026-06-02T07:20', 'Asia/Tokyo')],
    }),
  );
  expect(pins).toMatchObject([
    {position: {t: Date.parse('2026-06-01T22:20:00Z')}},
  ]);
  expect(listLabels(pins)).toEqual(['07:20']);
});

it('does not span the globe for a route across the date line', () => {
  const {camera} = layoutMap({
    points: [
      {lat: 0, lon: 179.99},
      {lat: 0, lon: -179.99},
    ],
  });
  expect(Math.abs(camera.center.lon)).toBeCloseTo(180);
  expect(camera.zoom).toBeGreaterThan(13);
});

it('projects like a Web Mercator map with 512-pixel tiles', () => {
  const project = createProjector(
    {center: {lat: 0, lon: 0}, zoom: 0},
    {width: 512, height: 512},
  );
  expect(project({lat: 85.051129, lon: 90})).toEqual({
    x: 384,
    y: expect.closeTo(0),
  });
});
