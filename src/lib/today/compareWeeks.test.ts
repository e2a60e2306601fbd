import {describe, expect, test} from 'vitest';
import {addDays} from '../calendar/dates';
import {compareWeeks, getComparedWeeks} from './compareWeeks';

const MONDAY = 1;
const SUNDAY = 0;

describe('getComparedWeeks', () => {
  test('on a Thursday, covers Monday to Wednesday of both weeks', () => {
    expect(getComparedWeeks('2027-01-07', MONDAY)).toEqual({
      current: {from: '2027-01-04', to: '2027-01-06'},
      previous: {from: '2026-12-28', to: '2026-12-30'},
      isThisWeek: true,
    });
  });

  test('on the first day of a week, covers the two full weeks before', () => {
    expect(getComparedWeeks('2027-01-04', MONDAY)).toEqual({
      current: {from: '2026-12-28', to: '2027-01-03'},
      previous: {from: '2026-12-21', to: '2026-12-27'},
      isThisWeek: false,
    });
  });

  test('follows the week start', () => {
    expect(getComparedWeeks('2027-01-04', SUNDAY).current).toEqual({
      from: '2027-01-03',
      to: '2027-01-03',
    });
  });
});

describe('compareWeeks', () => {
  const weeks = getComparedWeeks('2027-01-07', MONDAY);

  function computeChange(previous, current, unreadable = []) {
    const toEntries = (values, {from}) =>
      values.map((value, index) => [addDays(from, index), {value}]);
    const days = new Map([
      ...toEntries(previous, weeks.previous),
      ...toEntries(current, weeks.current),
    ]);
    return compareWeeks({days, unreadable: new Set(unreadable)}, weeks)
      .changePercent;
  }

  test('gives the change of the totals', () => {
    expect(computeChange([5000, 7000, 8000], [9000, 6000, 8000])).toBeCloseTo(
      15,
    );
  });

  test('leaves out today and the same weekday of last week', () => {
    expect(computeChange([100, 100, 100, 900], [90, 90, 90, 5])).toBeCloseTo(
      -10,
    );
  });

  test('has no result when last week is 0', () => {
    expect(computeChange([0, 0, 0], [30, 0, 0])).toBeUndefined();
  });

  test('has no result when this week has no record', () => {
    expect(computeChange([30, 30, 30], [])).toBeUndefined();
  });

  test('does not count an unrecorded day as 0', () => {
    expect(computeChange([8000, 8000, 8000], [8000, 8000])).toBe(0);
  });

  test('leaves out a day that was read only in part', () => {
    expect(
      computeChange([8000, 8000, 8000], [8000, 8000, 200], ['2027-01-06']),
    ).toBe(0);
  });
});
