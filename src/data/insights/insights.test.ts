import {expect, test} from 'vitest';
import {phoneWith, sample} from '../../../test/support/phone';
import {addDays} from '../../lib/calendar/dates';
import {SLEEP_STATE} from '../../models/categories';
import {saveTag} from '../tags/tagList';
import {loadInsights} from './insights';

/** `dayCount` days up to 31 December, where the sleep after each night shift is 74 minutes shorter. */
async function openShiftWorkerPhone(dayCount, options = {}) {
  const dates = Array.from({length: dayCount}, (_, day) =>
    addDays('2027-01-01', day - dayCount),
  );
  const isShift = day => day % 10 < 2;
  const samples = dates.map((date, day) => {
    const asleepMin =
      420 -
      74 * isShift(day) +
      10 * (((day * day) % 13) - 6) +
      (day % 7 >= 5 ? 40 : 0);
    const night = sample(
      'sleep',
      SLEEP_STATE.core,
      `${addDays(date, 1)}T${isShift(day) ? '08:00' : '00:10'}`,
    );
    return {...night, end: night.start + asleepMin * 60_000};
  });
  const phone = await phoneWith({samples, premium: true, ...options});
  await saveTag(phone.core, {
    tag: 'nightShift',
    dates: dates.filter((_, day) => isShift(day)),
  });
  return phone;
}

test('finds the reference effect in sleep samples and day tags', async () => {
  const {insights} = await loadInsights((await openShiftWorkerPhone(84)).core);
  expect(insights).toMatchObject([
    {
      driver: {tag: 'nightShift'},
      outcome: 'sleep',
      effect: expect.closeTo(-69.8, 1),
      dayCount: 18,
    },
  ]);
});

test.each([
  [70, true],
  [150, false],
])(
  'with %i days of data, the finding is an early sign: %s',
  async (dayCount, isEarlySign) => {
    const {insights} = await loadInsights(
      (await openShiftWorkerPhone(dayCount)).core,
    );
    expect(insights).toMatchObject([{isEarlySign}]);
  },
);

test('tests no pair with fewer than 42 days', async () => {
  const result = await loadInsights((await openShiftWorkerPhone(41)).core);
  expect(result).toMatchObject({
    insights: [],
    testedPairCount: 0,
    nextRunDate: '2027-02-01',
  });
});

test('is locked without premium', async () => {
  const {core} = await openShiftWorkerPhone(84, {premium: false});
  expect(await loadInsights(core)).toEqual({status: 'locked'});
});
