import {describe, expect, test} from 'vitest';
import {formatterFor} from '../../../test/support/phone';

describe('numbers', () => {
  test.each([
    ['GB', 'steps', 7120, '7,120 steps'],
    ['DE', 'steps', 7120, '7.120 steps'],
    ['GB', 'steps', 1, '1 step'],
    ['DE', 'mass', 72.44, '72,4 kg'],
    ['US', 'mass', 74.84274105, '165.0 lb'],
    ['US', 'temperature', 37, '98.6 °F'],
    ['US', 'height', 182.5, '6 ft 0 in'],
    ['GB', 'duration', 391, '6 h 31 min'],
    ['GB', 'duration', 419.7, '7 h'],
    ['GB', 'volume', 1250, '1.25 L'],
  ])('in %s, %s %d is formatted as %s', (region, measure, value, expected) => {
    expect(formatterFor(region).amount(measure, value)).toBe(expected);
  });

  test.each([undefined, NaN, Infinity])('%s is formatted as a dash', value => {
    expect(formatterFor().amount('steps', value)).toBe('—');
  });

  test('a temperature difference is scaled without the Fahrenheit offset', () => {
    expect(formatterFor('US').signed('temperature', 1)).toBe('+1.8 °F');
  });

  test('a difference that rounds to zero has no sign', () => {
    expect(formatterFor().signed('mass', -0.01)).toBe('0.0 kg');
  });

  test('pace carries 60 seconds into the minutes', () => {
    expect(formatterFor().pace(1798 / 5)).toEqual({value: '6:00', unit: '/km'});
  });
});

describe('dates', () => {
  test.each([
    ['GB', '2027-01-09', '2027-01-11', '9 to 11 Jan'],
    ['US', '2027-01-09', '2027-01-11', 'Jan 9 to 11'],
    ['GB', '2026-12-28', '2027-01-03', '28 Dec 2026 to 3 Jan 2027'],
  ])('in %s, %s to %s is formatted as %s', (region, from, to, expected) => {
    expect(formatterFor(region).range({from, to})).toBe(expected);
  });

  test.each([
    ['GB', 'withYear', '1 to 7 Jan 2027'],
    ['US', 'withYear', 'Jan 1 to 7, 2027'],
    ['US', 'long', 'January 1 to 7, 2027'],
  ])('in %s, a %s range within a month is %s', (region, style, expected) => {
    const range = {from: '2027-01-01', to: '2027-01-07'};
    expect(formatterFor(region).range(range, style)).toBe(expected);
  });

  test.each([
    ['GB', -10, '23:50'],
    ['US', 20, '12:20 AM'],
    ['US', 720, '12:00 PM'],
  ])('in %s, minute %d is formatted as %s', (region, minute, expected) => {
    expect(formatterFor(region).clock(minute)).toBe(expected);
  });
});
