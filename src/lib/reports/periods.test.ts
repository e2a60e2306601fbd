import fc from 'fast-check';
import {expect, test} from 'vitest';
import {addDays} from '../calendar/dates';
import {formatRangeLength} from './comparison';
import {getPeriodRange, getPreviousRange} from './periods';

test.each([
  ['7d', '2027-01-01', '7 days'],
  ['30d', '2026-12-09', '30 days'],
  ['3m', '2026-10-08', '3 months'],
  ['6m', '2026-07-08', '6 months'],
  ['1y', '2026-01-08', '12 months'],
])('%s up to 7 January starts on %s and is called %s', (period, from, name) => {
  const range = getPeriodRange(period, '2027-01-07');
  expect(range).toEqual({from, to: '2027-01-07'});
  expect(formatRangeLength(range)).toBe(name);
});

test('all time starts on the first recorded day', () => {
  expect(getPeriodRange('all', '2027-01-07', '2020-02-29').from).toBe(
    '2020-02-29',
  );
});

test('all time covers at least 7 days', () => {
  expect(getPeriodRange('all', '2027-01-07', '2027-01-06').from).toBe(
    '2027-01-01',
  );
});

test('the previous range has the same length', () => {
  expect(getPreviousRange({from: '2027-01-01', to: '2027-01-07'})).toEqual({
    from: '2026-12-25',
    to: '2026-12-31',
  });
});

test('paging back neither skips nor repeats a day', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('7d', '30d', '3m', '6m', '1y'),
      fc.nat(1500),
      fc.nat(20),
      (period, day, offset) => {
        const today = addDays('2024-01-01', day);
        const earlier = getPeriodRange(period, today, today, offset + 1);
        expect(addDays(earlier.to, 1)).toBe(
          getPeriodRange(period, today, today, offset).from,
        );
      },
    ),
  );
});
