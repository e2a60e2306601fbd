import fc from 'fast-check';
import {expect, test} from 'vitest';
import {at, sample, ZONE} from '../../../test/support/phone';
import {MG_DL_PER_MMOL_L} from '../../models/catalogue/body';
import {DAY_MS, MINUTE_MS} from '../../models/time';
import {calendarIn} from '../calendar/calendar';
import {sum} from '../stats';
import {computeGmi, computeVariation, summariseGlucose} from './glucose';
import {GLUCOSE_DAYS, tallyGlucose} from './glucoseDays';
import {SPOT_GLUCOSE_DAYS} from './spotGlucose';

const calendar = calendarIn(ZONE);
const FIVE_READINGS = [65, 100, 120, 150, 190].map(
  mgDl => mgDl / MG_DL_PER_MMOL_L,
);

function createTrace(values, intervalMin) {
  return values.map((value, index) => ({
    ...sample('glucose', value, '2027-01-01T00:00'),
    start: at('2027-01-01T00:00') + index * intervalMin * MINUTE_MS,
  }));
}

function summarise(
  values,
  {intervalMin = 5, dayCount = 1, isPregnant = false} = {},
) {
  const days = GLUCOSE_DAYS.reduce(createTrace(values, intervalMin), calendar);
  return summariseGlucose([...days.values()], dayCount * DAY_MS, isPregnant);
}

test('65, 100, 120, 150 and 190 mg/dL are 3 of 5 readings in range, with no time in range', () => {
  expect(summarise(FIVE_READINGS)).toMatchObject({
    readingsInRange: 3,
    readingCount: 5,
    bands: {inRange: 60},
    timeInRange: undefined,
  });
});

test('those readings give a GMI of 6.3', () => {
  expect(computeGmi(tallyGlucose(FIVE_READINGS))).toBeCloseTo(6.3, 1);
});

test('those readings vary by 38.2%', () => {
  expect(computeVariation(tallyGlucose(FIVE_READINGS))).toBeCloseTo(38.2, 1);
});

test.each([
  [2.9, 'veryLow'],
  [3.0, 'low'],
  [3.8, 'low'],
  [3.9, 'inRange'],
  [10.0, 'inRange'],
  [10.1, 'high'],
  [13.9, 'high'],
  [14.0, 'veryHigh'],
])('%d mmol/L is in the band %s', (value, band) => {
  expect(summarise([value]).bands[band]).toBe(100);
});

test.each([
  [3.4, 'low'],
  [3.5, 'inRange'],
  [7.7, 'inRange'],
  [7.9, 'high'],
])('in pregnancy %d mmol/L is in the band %s', (value, band) => {
  expect(summarise([value], {isPregnant: true}).bands[band]).toBe(100);
});

test('a reading every 15 minutes covers the whole day', () => {
  expect(
    summarise([...Array(72).fill(6), ...Array(24).fill(12)], {intervalMin: 15}),
  ).toMatchObject({coverage: 1, timeInRange: 75});
});

test('a reading holds for at most 15 minutes', () => {
  expect(summarise(Array(48).fill(6), {intervalMin: 30})).toMatchObject({
    coverage: 0.5,
    timeInRange: undefined,
  });
});

test('readings within one slot are averaged before banding', () => {
  const values = Array.from({length: 576}, (_, index) => (index % 2 ? 11 : 7));
  expect(summarise(values, {intervalMin: 2.5}).timeInRange).toBe(100);
});

test.each([
  [13, false],
  [14, true],
])('with %d days of a sensor, GMI is present: %s', (dayCount, isPresent) => {
  const {gmi} = summarise(Array(96 * dayCount).fill(6), {
    intervalMin: 15,
    dayCount,
  });
  expect(gmi !== undefined).toBe(isPresent);
});

test('the bands always add up to 100%', () => {
  fc.assert(
    fc.property(
      fc.array(fc.double({min: 1, max: 40, noNaN: true}), {minLength: 1}),
      fc.boolean(),
      (values, isPregnant) => {
        expect(
          sum(Object.values(summarise(values, {isPregnant}).bands)),
        ).toBeCloseTo(100);
      },
    ),
  );
});

test('spot readings leave out a sensor’s trace of the same day', () => {
  const meter = sample('glucose', 7.1, '2027-01-01T20:00', undefined, {
    source: 'Meter',
    sourceKind: 'app',
  });
  const days = SPOT_GLUCOSE_DAYS.reduce(
    [...createTrace(Array(100).fill(6), 5), meter],
    calendar,
  );
  expect(days.get('2027-01-01').map(({value}) => value)).toEqual([7.1]);
});
