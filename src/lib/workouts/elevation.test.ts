import {expect, it} from 'vitest';
import {formatterFor} from '../../../test/support/phone';
import {createSequence} from '../../../test/support/workouts';
import {
  computeElevationGain,
  computeFlatDistanceM,
  smoothAltitudes,
} from './elevation';

it.each([
  [3, 16],
  [10, 12],
])('sums climbs with a threshold of %d m to %d m', (thresholdM, expectedM) => {
  expect(
    computeElevationGain([100, 102, 101, 106, 104, 112, 107, 111], thresholdM),
  ).toBe(expectedM);
});

it('does not sum altitude noise', () => {
  expect(
    computeElevationGain(smoothAltitudes([50, 52, 50, 52, 50, 52, 50])),
  ).toBe(0);
});

it('removes a single altitude spike', () => {
  expect(computeElevationGain(smoothAltitudes([50, 50, 50, 140, 50, 50]))).toBe(
    0,
  );
});

it('keeps a steady hill', () => {
  expect(
    computeElevationGain(
      smoothAltitudes(createSequence(31).map(step => 100 + step)),
    ),
  ).toBe(30);
});

it.each([
  [50, '4:37'],
  [-50, '7:52'],
])('adjusts 6:00/km over a rise of %d m to %s', (riseM, expectedPace) => {
  const profile = [
    {distanceM: 0, altitudeM: 0},
    {distanceM: 1000, altitudeM: riseM},
  ];
  const secondsPerKm = 360_000 / computeFlatDistanceM(profile, 0, 1000);
  expect(formatterFor('DE').pace(secondsPerKm).value).toBe(expectedPace);
});
