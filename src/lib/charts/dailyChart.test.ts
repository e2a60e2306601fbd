import fc from 'fast-check';
import {expect, test} from 'vitest';
import {formatterFor} from '../../../test/support/phone';
import {addDays, dayNumber} from '../calendar/dates';
import {valueAxis} from './axes';
import {dailyChart} from './dailyChart';
import {createMultiSeriesChart} from './multiSeriesChart';

const format = formatterFor('GB');
const MONDAY = '2027-01-04';
const BASE_OPTIONS = {
  name: 'Steps',
  range: {from: MONDAY, to: '2027-01-10'},
  measure: 'steps',
};

const createDays = values =>
  new Map(
    values.flatMap((value, index) =>
      value === undefined ? [] : [[addDays(MONDAY, index), {value}]],
    ),
  );
const createChart = (values, options = {}) =>
  dailyChart(
    {
      ...BASE_OPTIONS,
      days: createDays(values),
      color: 'activity',
      style: 'bars',
      ...options,
    },
    format,
  );
const readDay = (chart, index) => chart.readoutAt(dayNumber(MONDAY) + index);
const listBars = chart => chart.layers.flatMap(({bars = []}) => bars);

test('a day without a record has no bar, and a recorded zero has one', () => {
  expect(
    listBars(createChart([10, undefined, 0])).map(({high}) => high),
  ).toEqual([10, 0]);
});

test('touching a day without a record says so', () => {
  expect(readDay(createChart([10]), 1)).toMatchObject({
    title: 'Tue 5 Jan',
    text: 'Nothing recorded',
  });
});

test('a readout names the day’s tags and break', () => {
  const chart = createChart([10], {
    tags: new Map([[MONDAY, 'Travel']]),
    breaks: [{from: MONDAY, to: MONDAY}],
  });
  expect(readDay(chart, 0).title).toBe('Mon 4 Jan · Travel · Break');
});

test('a week’s mean leaves out the running day', () => {
  const chart = createChart([100, 200, 3], {
    unit: 'week',
    runningDay: '2027-01-06',
  });
  expect(readDay(chart, 0).text).toBe('150 steps on average');
});

test('a week’s total includes the running day', () => {
  const chart = createChart([100, 200, 3], {
    unit: 'week',
    runningDay: '2027-01-06',
    aggregation: 'total',
  });
  expect(readDay(chart, 0).text).toBe('303 steps');
});

test('the goal line steps on the day that the target changes', () => {
  const chart = createChart([10], {
    goalOn: date => (date < '2027-01-06' ? 6000 : 9000),
  });
  const {steps} = chart.layers.find(({kind}) => kind === 'rule');
  expect(steps.map(({from, to, y}) => [to - from, y])).toEqual([
    [2, 6000],
    [5, 9000],
  ]);
});

test('a stacked bar starts where the one below ends', () => {
  const series = [[3], [4]].map(values => ({
    label: 'Part',
    color: 'sleep',
    days: createDays(values),
  }));
  const chart = createMultiSeriesChart(
    {...BASE_OPTIONS, series, style: 'stacked'},
    format,
  );
  expect(listBars(chart).map(({low, high}) => [low, high])).toEqual([
    [0, 3],
    [3, 7],
  ]);
});

test('the value axis contains every value and has distinct labels', () => {
  fc.assert(
    fc.property(
      fc.array(
        fc.nat(300_000).map(value => value / 10),
        {minLength: 1, maxLength: 7},
      ),
      fc.constantFrom(
        'steps',
        'mass',
        'duration',
        'temperature',
        'volume',
        'distance',
      ),
      fc.constantFrom('bars', 'line'),
      (values, measure, style) => {
        const {min, max, ticks} = createChart(values, {measure, style}).y;
        expect(min).toBeLessThanOrEqual(Math.min(...values) + 1e-6);
        expect(max).toBeGreaterThanOrEqual(Math.max(...values) - 1e-6);
        expect(new Set(ticks.map(({label}) => label)).size).toBe(ticks.length);
      },
    ),
  );
});

test('the labels of a value axis have the same decimals', () => {
  const {ticks} = valueAxis([36.45, 36.95], 'temperature', format);
  expect(ticks.map(({label}) => label)).toEqual([
    '36.4',
    '36.6',
    '36.8',
    '37.0',
  ]);
});
