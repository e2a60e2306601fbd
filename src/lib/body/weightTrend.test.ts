import fc from 'fast-check';
import {expect, test} from 'vitest';
import {addDays} from '../calendar/dates';
import {computeBmi, computeWeeklyRate, computeWeightTrend} from './weightTrend';

const JANUARY = {from: '2027-01-01', to: '2027-01-31'};
const createDays = entries =>
  new Map(entries.map(([day, value]) => [addDays(JANUARY.from, day), {value}]));
const computeValues = entries =>
  [...computeWeightTrend(createDays(entries)).values()].map(({value}) => value);

test('80, 81 and 79 kg on days 0, 1 and 8 give 80, 80.10 and 79.53', () => {
  expect(
    computeValues([
      [0, 80],
      [1, 81],
      [8, 79],
    ]).map(value => value.toFixed(2)),
  ).toEqual(['80.00', '80.10', '79.53']);
});

test('the trend restarts after a gap of over 30 days', () => {
  expect(
    computeValues([
      [0, 80],
      [31, 70],
    ]),
  ).toEqual([80, 70]);
});

test('the trend stays between the lowest and highest weight', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({min: 40, max: 150}), {minLength: 1}),
      fc.integer({min: 1, max: 40}),
      (weights, gap) => {
        const trend = computeValues(
          weights.map((value, index) => [index * gap, value]),
        );
        expect(Math.min(...trend)).toBeGreaterThanOrEqual(Math.min(...weights));
        expect(Math.max(...trend)).toBeLessThanOrEqual(Math.max(...weights));
      },
    ),
  );
});

test('a fall of 1 kg in 14 days is 0.5 kg a week', () => {
  expect(
    computeWeeklyRate(
      createDays([
        [0, 80],
        [5, 79.9],
        [14, 79],
      ]),
      JANUARY,
    ),
  ).toBe(-0.5);
});

test('three days give no weekly rate', () => {
  expect(
    computeWeeklyRate(
      createDays([
        [0, 80],
        [1, 79.9],
        [2, 79],
      ]),
      JANUARY,
    ),
  ).toBeUndefined();
});

test('80 kg at 1.80 m is a BMI of 24.7', () => {
  expect(computeBmi(80, 180)).toBeCloseTo(24.7, 1);
});
