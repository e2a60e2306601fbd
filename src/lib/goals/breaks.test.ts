import {expect, it} from 'vitest';
import {endBreakEarly, getBreakState, validateBreakDates} from './breaks';

const BREAK = {
  id: 'trip',
  reason: 'away',
  start: '2026-06-04',
  end: '2026-06-06',
} as const;

it.each([
  ['2026-06-03', 'scheduled'],
  ['2026-06-04', 'active'],
  ['2026-06-06', 'active'],
  ['2026-06-07', 'ended'],
])('on %s a break of 4 to 6 June is %s', (today, expected) => {
  expect(getBreakState(BREAK, today)).toBe(expected);
});

it('ends early on the day before today', () => {
  expect(endBreakEarly(BREAK, '2026-06-06').end).toBe('2026-06-05');
});

it('leaves nothing of a break that is ended on its first day', () => {
  expect(endBreakEarly(BREAK, '2026-06-04')).toBeUndefined();
});

it.each([
  ['2026-06-04', undefined],
  ['2026-06-03', 'A break cannot end before it starts.'],
  ['2036-06-04', 'A break can last a year at most.'],
])('validates an end on %s', (end, expected) => {
  expect(validateBreakDates({start: BREAK.start, end})).toBe(expected);
});
