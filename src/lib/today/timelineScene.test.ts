import fc from 'fast-check';
import {expect, test} from 'vitest';
import {formatterFor} from '../../../test/support/phone';
import {BAND_IDS} from '../../models/timeline';
import {oneDay} from '../calendar/ranges';
import {createAxisScene} from './timelineAxis';
import {findNearestItemIndex} from './timelineItems';
import {createBandScene} from './timelineScene';

const format = formatterFor('GB');
const createTimeline = date => ({
  date,
  ...format.calendar.spanOf(oneDay(date)),
  now: 0,
  bands: [],
});

// Each width is 10 px per hour, and the clock changes before 06:00.
test.each([
  ['2026-03-28', 240, [0, 60, 120, 180, 240]],
  ['2026-03-29', 230, [0, 50, 110, 170, 230]],
  ['2026-10-25', 250, [0, 70, 130, 190, 250]],
])('the hour labels of %s follow the clock', (date, width, expected) => {
  const {shapes} = createAxisScene(
    createTimeline(date),
    {width, height: 14},
    format,
  );
  expect(shapes.map(({x}) => Math.round(x))).toEqual(expected);
});

test('a narrow 12-hour axis leaves out the midnights', () => {
  const {shapes} = createAxisScene(
    createTimeline('2026-06-01'),
    {width: 160, height: 14},
    formatterFor('US'),
  );
  expect(shapes.map(({text}) => text)).toEqual(['6 AM', '12 PM', '6 PM']);
});

test.each([
  [95, 0],
  [104, 0],
  [106, 1],
  [900, 1],
])('a touch at %i selects item %i', (instant, expected) => {
  const items = [
    {start: 0, end: 100},
    {start: 110, end: 110},
  ];
  expect(findNearestItemIndex(items, instant)).toBe(expected);
});

test('every path has finite coordinates, whatever the items', () => {
  const timeline = createTimeline('2026-10-25');
  const item = fc
    .record({
      start: fc.integer({min: timeline.start - 3_600_000, max: timeline.end}),
      durationMs: fc.nat(7_200_000),
      value: fc.nat(200),
    })
    .map(({start, durationMs, value}) => ({
      type: 'steps',
      start,
      end: start + durationMs,
      value,
    }));
  fc.assert(
    fc.property(fc.constantFrom(...BAND_IDS), fc.array(item), (id, items) => {
      const {shapes} = createBandScene(
        timeline,
        {id, items},
        {width: 220, height: 44},
      );
      expect(shapes.map(({d}) => d).join('')).not.toMatch(/NaN|Infinity/);
    }),
  );
});
