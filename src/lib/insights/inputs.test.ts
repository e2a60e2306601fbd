import {expect, test} from 'vitest';
import {at, ZONE} from '../../../test/support/phone';
import {calendarIn} from '../calendar/calendar';
import {getFollowingSleeps, getIntakeValues, getTagIndicators} from './inputs';

const calendar = calendarIn(ZONE);
const createDays = entries => ({days: new Map(entries), unreadable: new Set()});

test.each([
  ['before midnight', '2026-06-01T23:00'],
  ['after midnight', '2026-06-02T01:00'],
  ['after a night shift', '2026-06-02T08:30'],
])('a sleep that starts %s follows the day before', (_, start) => {
  const nights = createDays([['2026-06-02', {main: {start: at(start)}}]]);
  expect([...getFollowingSleeps(nights, calendar).keys()]).toEqual([
    '2026-06-01',
  ]);
});

test('unlogged intake is 0 in a logged week and missing in any other', () => {
  const values = getIntakeValues(
    createDays([['2026-06-03', {value: 2}]]),
    calendar,
  );
  const dates = [
    '2026-05-31',
    '2026-06-01',
    '2026-06-03',
    '2026-06-07',
    '2026-06-08',
  ];
  expect(dates.map(date => values.get(date))).toEqual([
    undefined,
    0,
    2,
    0,
    undefined,
  ]);
});

test('a tag series starts on the first day that has any tag', () => {
  const tags = new Map([
    ['2026-06-02', ['travel']],
    ['2026-06-03', ['fasting']],
  ]);
  const indicators = getTagIndicators(tags, {
    from: '2026-01-01',
    to: '2026-06-04',
  });
  expect([...indicators.get('fasting')]).toEqual([
    ['2026-06-02', 0],
    ['2026-06-03', 1],
    ['2026-06-04', 0],
  ]);
});
