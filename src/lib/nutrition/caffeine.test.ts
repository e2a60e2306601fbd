import {expect, test} from 'vitest';
import {at} from '../../../test/support/phone';
import {computeRemainingCaffeine} from './caffeine';

const computeAtEleven = (...times) =>
  computeRemainingCaffeine(
    times.map(time => ({start: at(time), value: 100})),
    at('2027-01-06T23:00'),
  );

test('100 mg at 08:00 and at 15:00 leave 45 mg at 23:00', () => {
  expect(
    Math.round(computeAtEleven('2027-01-06T08:00', '2027-01-06T15:00')),
  ).toBe(45);
});

test('doses after bedtime or over 24 hours before it do not count', () => {
  expect(computeAtEleven('2027-01-05T22:00', '2027-01-06T23:30')).toBe(0);
});
