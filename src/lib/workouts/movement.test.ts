import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {formatterFor} from '../../../test/support/phone';
import {
  createNumberedRoute,
  createRoute,
  createRun,
  createSamples,
  createSensors,
  createSequence,
  createSpan,
} from '../../../test/support/workouts';
import {findBestEfforts} from './bestEfforts';
import {measureMovement} from './movement';
import {computeSplits} from './splits';
import {formatSpeed} from './units';

const measure = (points, workout, sensors = {}) =>
  measureMovement({workout, points, sensors: createSensors(sensors)});
const formatPace = ({distanceM, movingS}) =>
  formatSpeed(distanceM / movingS, {sport: 'run'}, formatterFor('DE')).value;

describe('distance and moving time', () => {
  it('drops a GPS jump and leaves out standing', () => {
    const points = [50, 50.0003, 50.005, 50.0009, 50.0009].map(
      (lat, index) => ({lat, lon: 10, t: createSpan(index * 10, 0).start}),
    );
    expect(measure(points, createRun(40))).toMatchObject({
      distanceM: expect.closeTo(100.1, 1),
      movingS: 30,
    });
  });

  it('does not let a GPS jump set the pace', () => {
    const movement = measure(
      createNumberedRoute([0, 1, 50, 3, 4]),
      createRun(120),
    );
    expect(Math.round(movement.distanceM)).toBe(445);
    expect(formatPace(movement)).toBe('4:30');
  });

  it('restarts after five consecutive jumps without adding the jump', () => {
    const points = createNumberedRoute([
      0, 1, 500, 501, 502, 503, 504, 505, 506,
    ]);
    expect(measure(points, createRun(240)).distanceM).toBeCloseTo(222.4, 1);
  });

  it('drops a point with an accuracy over 50 m', () => {
    const points = createNumberedRoute([0, 3, 2]);
    points[1].accuracyM = 51;
    expect(measure(points, createRun(60)).distanceM).toBeCloseTo(222.4, 1);
  });

  it('does not count travel during a pause', () => {
    const points = createRoute([
      [0, 0],
      [1500, 450],
      [1900, 750],
      [2300, 1050],
      [2800, 1230],
    ]);
    const movement = measure(
      points,
      createRun(1230, {activeS: 630, pauses: [createSpan(450, 1050)]}),
    );
    expect(movement).toMatchObject({
      distanceM: expect.closeTo(2000),
      movingS: 630,
    });
    expect(formatPace(movement)).toBe('5:15');
    expect(computeSplits(movement.track, 1000)).toMatchObject([
      {movingS: expect.closeTo(300), isWhole: true},
      {movingS: expect.closeTo(330), isWhole: true},
    ]);
  });

  it('scales the steps to a recorded total', () => {
    const {track} = measure(
      createRoute([
        [0, 0],
        [500, 150],
        [1000, 300],
      ]),
      createRun(300, {distanceM: 1100}),
    );
    expect(track.map(point => Math.round(point.distanceM))).toEqual([
      0, 550, 1100,
    ]);
  });

  it('keeps the true pace when the route covers half of the workout', () => {
    const movement = measure(
      createRoute([
        [0, 0],
        [1000, 300],
      ]),
      createRun(600, {distanceM: 2000}),
    );
    expect(formatPace(movement)).toBe('5:00');
    expect(findBestEfforts(movement.track)[0].elapsedS).toBeCloseTo(300);
  });

  it('keeps the true pace when a noisy route covers half of the workout', () => {
    const movement = measure(
      createRoute([
        [0, 0],
        [3000, 300],
      ]),
      createRun(600, {distanceM: 2000}),
    );
    expect(formatPace(movement)).toBe('5:00');
    expect(movement.track.at(-1).distanceM).toBeCloseTo(1000);
  });

  it('adds distance but no pace for untimed points', () => {
    const points = createRoute([
      [0, 0],
      [400, 0],
      [1400, 300],
    ]);
    delete points[0].t;
    expect(measure(points, createRun(300))).toMatchObject({
      distanceM: expect.closeTo(1400),
      untimedM: expect.closeTo(400),
      movingS: 300,
    });
  });

  it('does not join an untimed track to a distant timed one', () => {
    const untimed = createRoute([[12_000], [12_100]]).map(({lat, lon}) => ({
      lat,
      lon,
    }));
    const points = [
      ...untimed,
      ...createRoute([
        [0, 0],
        [1000, 300],
      ]),
    ];
    expect(measure(points, createRun(300)).distanceM).toBeCloseTo(1100);
  });

  it('uses the totals alone for a single point', () => {
    expect(
      measure(createRoute([[0, 0]]), createRun(1798, {distanceM: 5000})),
    ).toMatchObject({track: [], distanceM: 5000, movingS: 1798});
  });

  it('never shows 60 seconds in a pace', () => {
    expect(formatPace({distanceM: 5000, movingS: 1798})).toBe('6:00');
  });

  it('derives treadmill splits from the distance samples', () => {
    const distance = createSequence(11).map(minute => ({
      ...createSpan(minute * 60, minute * 60 + 60),
      value: minute < 5 ? 200 : 1000 / 6,
    }));
    const {track} = measure([], createRun(660, {distanceM: 2000}), {distance});
    expect(
      computeSplits(track, 1000).map(split => Math.round(split.movingS)),
    ).toEqual([300, 360]);
  });
});

describe('splits and best efforts', () => {
  const {track} = measure(
    createRoute([
      [0, 0],
      [900, 270],
      [1100, 340],
      [2000, 592],
      [2300, 700],
    ]),
    createRun(700),
  );

  it('interpolates each split and keeps the remainder', () => {
    const splits = computeSplits(track, 1000).map(split => [
      Math.round(split.distanceM),
      Math.round(split.movingS),
    ]);
    expect(splits).toEqual([
      [1000, 305],
      [1000, 287],
      [300, 108],
    ]);
  });

  it('drops a remainder under 50 m', () => {
    expect(computeSplits(track, 2260)).toHaveLength(1);
  });

  it('gives a split with no heart rate samples no heart rate', () => {
    const splits = computeSplits(
      track,
      1000,
      createSamples([
        [0, 120],
        [10, 160],
      ]),
    );
    expect(splits.map(split => split.meanHeartRate)).toEqual([
      150,
      undefined,
      undefined,
    ]);
  });

  it('finds the fastest kilometre, which ends on a point', () => {
    expect(findBestEfforts(track)).toMatchObject([
      {id: 'km1', elapsedS: expect.closeTo(287)},
      {id: 'mile'},
    ]);
  });

  it('never finds a best kilometre slower than a whole split', () => {
    const steps = fc.array(
      fc.tuple(fc.integer({min: 1, max: 8}), fc.integer({min: 60, max: 120})),
      {minLength: 20, maxLength: 60},
    );
    fc.assert(
      fc.property(steps, speedsAndDurations => {
        const pairs = [[0, 0]];
        for (const [speedMps, seconds] of speedsAndDurations) {
          pairs.push([
            pairs.at(-1)[0] + speedMps * seconds,
            pairs.at(-1)[1] + seconds,
          ]);
        }
        const movement = measure(
          createRoute(pairs),
          createRun(pairs.at(-1)[1]),
        );
        const splitTimes = computeSplits(movement.track, 1000)
          .filter(split => split.isWhole)
          .map(split => split.movingS);
        expect(findBestEfforts(movement.track)[0].elapsedS).toBeLessThanOrEqual(
          Math.min(...splitTimes) + 1e-3,
        );
      }),
    );
  });
});
