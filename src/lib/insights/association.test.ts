import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {adjustSeries} from './adjustment';
import {measureAssociation} from './association';
import {computePValue, selectSignificant} from './significance';

const createSeries = (length, getValue) =>
  adjustSeries(Array.from({length}, (_, day) => getValue(day)));

const getTag = day => Number(day % 10 < 2);
const getBaseSleep = day =>
  420 + 10 * (((day * day) % 13) - 6) + (day % 7 >= 5 ? 40 : 0);
const getAffectedSleep = day => getBaseSleep(day) - 74 * getTag(day);

describe('measureAssociation', () => {
  test('matches the reference values for a planted effect', () => {
    const sleep = createSeries(84, getAffectedSleep);
    const association = measureAssociation(createSeries(84, getTag), sleep);
    expect(sleep.autocorrelation).toBeCloseTo(0.307, 3);
    expect(association.slope).toBeCloseTo(-69.8, 1);
    expect(association.correlation).toBeCloseTo(-0.556, 3);
    expect(association.zScore).toBeCloseTo(-5.12, 2);
  });

  test('matches the reference score without the effect', () => {
    const {zScore} = measureAssociation(
      createSeries(84, getTag),
      createSeries(84, getBaseSleep),
    );
    expect(zScore).toBeCloseTo(0.29, 2);
  });

  test.each([
    [41, false],
    [42, true],
  ])('with %i paired days, has a result: %s', (length, expected) => {
    const association = measureAssociation(
      createSeries(length, getTag),
      createSeries(length, getAffectedSleep),
    );
    expect(association !== undefined).toBe(expected);
  });

  test('ignores a driver that only follows the weekday', () => {
    const weekends = createSeries(84, day => (day % 7 >= 5 ? 0.3 : 0.1));
    expect(
      measureAssociation(weekends, createSeries(84, getBaseSleep)),
    ).toBeUndefined();
  });

  test('never yields NaN, whatever the values and gaps', () => {
    const values = fc.array(
      fc.option(fc.integer({min: 0, max: 3}), {nil: undefined, freq: 12}),
      {minLength: 70, maxLength: 70},
    );
    fc.assert(
      fc.property(values, values, (xs, ys) => {
        const result = measureAssociation(adjustSeries(xs), adjustSeries(ys));
        fc.pre(result !== undefined);
        expect([result.slope, result.zScore]).not.toContain(NaN);
        expect(Math.abs(result.correlation)).toBeLessThanOrEqual(1);
      }),
    );
  });
});

test.each([
  [0, 1],
  [1.959964, 0.05],
  [-3.290527, 0.001],
])('the p-value of z = %f is %f', (zScore, expected) => {
  expect(computePValue(zScore)).toBeCloseTo(expected, 6);
});

test('the Holm correction stops at the first rejected test', () => {
  // The limits for four tests are 0.0125, 0.0167, 0.025 and 0.05.
  const tests = [0.04, 0.012, 0.03, 0.016].map(pValue => ({pValue}));
  expect(selectSignificant(tests)).toEqual([{pValue: 0.012}, {pValue: 0.016}]);
});
