import {describe, expect, it} from 'vitest';
import {
  createRoute,
  createRun,
  createSamples,
  createSensors,
  createSequence,
  createSpan,
  toInstant,
} from '../../../test/support/workouts';
import {computeDecouplingPercent} from './decoupling';
import {computeFitness} from './fitness';
import {buildHeartRateHistogram} from './heartRate';
import {computeHeartRateRecovery, estimateRecoveryHours} from './recovery';
import {buildRouteTrack} from './routeTrack';
import {computeSplits} from './splits';
import {summariseWorkout} from './summary';
import {computeTrainingLoad} from './trainingLoad';
import {getMaxHeartRate, getZoneStarts} from './zones';

describe('zones', () => {
  const summarise = (workout, pairs) =>
    summariseWorkout(workout, '2027-01-06', {
      histogram: buildHeartRateHistogram(createSamples(pairs), workout),
      maxBpm: 180,
    });

  it('estimates the maximum from age', () => {
    expect(getMaxHeartRate(undefined, 40)).toEqual({
      bpm: 180,
      isEstimated: true,
    });
  });

  it('prefers an entered maximum', () => {
    expect(getMaxHeartRate(191, 40)).toEqual({bpm: 191, isEstimated: false});
  });

  it('starts zones at whole beats', () => {
    expect(getZoneStarts(180)).toEqual([108, 126, 144, 162]);
  });

  it('holds a sample for at most 30 s', () => {
    expect(
      summarise(createRun(80), [
        [0, 120],
        [10, 130],
        [70, 150],
      ]).zones,
    ).toEqual({zoneS: [0, 10, 30, 10, 0], noReadingS: 30});
  });

  it('leaves out a sample recorded during a pause', () => {
    const workout = createRun(60, {activeS: 30, pauses: [createSpan(10, 40)]});
    expect(
      summarise(workout, [
        [0, 150],
        [20, 170],
        [40, 120],
      ]),
    ).toMatchObject({
      peakHeartRate: 150,
      meanHeartRate: 130,
      zones: {zoneS: [0, 20, 0, 10, 0], noReadingS: 0},
    });
  });

  it('hides zones under 50% coverage', () => {
    expect(summarise(createRun(61), [[0, 150]]).zones).toBeUndefined();
  });
});

describe('load', () => {
  const input = {
    sport: 'run',
    activeS: 2700,
    histogram: [[150, 2700]],
    maxBpm: 180,
    restingBpm: 60,
    sex: 'male',
  };

  it.each([
    ['male', 91.2],
    ['female', 101.6],
    [undefined, 96.4],
  ])('for sex %s is %d', (sex, expected) => {
    expect(computeTrainingLoad({...input, sex})).toEqual({
      value: expect.closeTo(expected, 1),
      isEstimated: false,
    });
  });

  it('is scaled up for time with no reading', () => {
    expect(
      computeTrainingLoad({...input, histogram: [[150, 1800]]}).value,
    ).toBeCloseTo(91.2, 1);
  });

  it('is estimated from the sport without heart rate', () => {
    expect(
      computeTrainingLoad({...input, activeS: 2400, histogram: []}),
    ).toEqual({value: expect.closeTo(58, 1), isEstimated: true});
  });

  it('is estimated from a rated effort without a maximum', () => {
    expect(
      computeTrainingLoad({...input, maxBpm: undefined, effort: 7.5}),
    ).toEqual({value: expect.closeTo(91.2, 1), isEstimated: true});
  });

  it('builds fitness and fatigue over seven days', () => {
    const workouts = createSequence(7).map(day => ({
      date: `2027-01-0${day + 1}`,
      load: {value: 100},
    }));
    expect(
      computeFitness(workouts, {from: '2027-01-01', to: '2027-01-07'}).at(-1),
    ).toMatchObject({
      fitness: expect.closeTo(15.4, 1),
      fatigue: expect.closeTo(63.2, 1),
      form: expect.closeTo(-47.9, 1),
    });
  });
});

describe('recovery', () => {
  const computeRecovery = pairs =>
    computeHeartRateRecovery(createSamples(pairs), toInstant(0), 180);

  it('interpolates the heart rate one minute after the end', () => {
    expect(
      computeRecovery([
        [-20, 170],
        [-5, 165],
        [55, 146],
        [65, 142],
      ]),
    ).toBe(26);
  });

  it('needs a finish in zone 3', () => {
    expect(
      computeRecovery([
        [-5, 125],
        [60, 100],
      ]),
    ).toBeUndefined();
  });

  it('needs a sample 45 to 75 s after the end', () => {
    expect(
      computeRecovery([
        [-5, 170],
        [80, 120],
      ]),
    ).toBeUndefined();
  });

  it.each([
    [91.2, 40, 30],
    [5, 40, 6],
    [60, 0, 24],
    [900, 40, 72],
  ])('for load %d and fitness %d takes %d h', (load, fitness, expected) => {
    expect(estimateRecoveryHours(load, fitness)).toBe(expected);
  });
});

describe('decoupling', () => {
  /** 50 minutes: 3 m/s at 145 bpm, then `laterSpeedMps` at 152 bpm from minute 30. */
  function computeDecoupling(laterSpeedMps) {
    const times = createSequence(301).map(index => index * 10);
    const workout = createRun(3000);
    const points = createRoute(
      times.map(time => [
        time <= 1800 ? 3 * time : 5400 + laterSpeedMps * (time - 1800),
        time,
      ]),
    );
    const sensors = createSensors({
      heartRate: createSamples(
        times.map(time => [time, time < 1800 ? 145 : 152]),
      ),
    });
    const track = buildRouteTrack([points], workout);
    return computeDecouplingPercent(
      {workout, sensors},
      track,
      computeSplits(track, 1000),
    );
  }

  it('compares the two halves after the warm-up', () => {
    expect(computeDecoupling(2.95)).toBeCloseTo(6.2, 1);
  });

  it('needs a steady pace', () => {
    expect(computeDecoupling(2)).toBeUndefined();
  });
});
