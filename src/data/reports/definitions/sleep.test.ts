import {expect, test} from 'vitest';
import {phoneWith, sample} from '../../../../test/support/phone';
import {readReport} from '../../../../test/support/reports';
import {addDays} from '../../../lib/calendar/dates';
import {SLEEP_STATE} from '../../../models/categories';

const {inBed, unspecified, awake, core, deep} = SLEEP_STATE;

/** A night of `minutes` that ends `daysAgo` days before 7 January. A bedtime before noon is on the waking day. */
function createNight(daysAgo, minutes, bedtime = '23:00', state = unspecified) {
  const date = addDays('2027-01-07', -daysAgo - (bedtime < '12:00' ? 0 : 1));
  const night = sample('sleep', state, `${date}T${bedtime}`);
  return {...night, end: night.start + minutes * 60_000};
}

async function readSleep(samples, period = '7d') {
  return (await readReport((await phoneWith({samples})).core, 'sleep', period))
    .byId;
}

test('a night belongs whole to the day of waking', async () => {
  const {sleep} = await readSleep([createNight(1, 450, '22:40')]);
  expect(sleep).toMatchObject({figure: '7 h 30 min', caption: 'on Wed 6 Jan'});
});

test('two sources of one night count once', async () => {
  const {sleep} = await readSleep([
    createNight(0, 450),
    {...createNight(0, 420, '23:20'), source: 'Ring'},
  ]);
  expect(sleep.figure).toBe('7 h 30 min');
});

test('a nap adds to the total but not to the night', async () => {
  const {sleep, lastNight, naps} = await readSleep([
    createNight(0, 390, '00:30'),
    sample('sleep', unspecified, '2027-01-07T15:00', '2027-01-07T15:40'),
  ]);
  expect([sleep.figure, lastNight.aside, naps.stats['Average length']]).toEqual(
    ['7 h 10 min', '6 h 30 min asleep, waking on Thu 7 Jan', '40 min'],
  );
});

test('last night’s card gives the day’s total with naps', async () => {
  const {lastNight} = await readSleep([
    createNight(0, 390, '00:30'),
    sample('sleep', unspecified, '2027-01-07T15:00', '2027-01-07T15:40'),
  ]);
  expect(lastNight.text).toContain('naps, it comes to 7 h 10 min');
});

test('430 minutes asleep in 8 hours in bed is an efficiency of 89.6%', async () => {
  const {core: app} = await phoneWith({
    samples: [
      {...createNight(0, 480, '23:00', inBed), source: 'Phone'},
      sample('sleep', core, '2027-01-06T23:20', '2027-01-07T03:00'),
      sample('sleep', awake, '2027-01-07T03:00', '2027-01-07T03:20'),
      sample('sleep', core, '2027-01-07T03:20', '2027-01-07T06:50'),
    ],
  });
  const {series} = await readReport(app, 'sleep');
  expect(
    series.find(({id}) => id === 'sleepEfficiency').days.get('2027-01-07')
      .value,
  ).toBeCloseTo(89.6, 1);
});

test('efficiency is missing without time in bed or time awake', async () => {
  expect(
    (await readSleep([createNight(0, 450)])).quality.stats.Efficiency,
  ).toBe('—');
});

test('8 nights alternating by an hour have a regularity of 83', async () => {
  const nights = Array.from({length: 8}, (_, daysAgo) =>
    createNight(daysAgo, 480, daysAgo % 2 ? '23:00' : '00:00'),
  );
  expect((await readSleep(nights, '30d')).quality.stats.Regularity).toBe(
    '83 /100',
  );
});

test('a week of 420, 390, 480, 450, 360, 540 and 510 minutes is 210 short of 8 hours', async () => {
  const nights = [420, 390, 480, 450, 360, 540, 510].map((minutes, daysAgo) =>
    createNight(daysAgo, minutes),
  );
  expect((await readSleep(nights)).quality.stats['Short of 8 h a night']).toBe(
    '3 h 30 min',
  );
});

test('with two nights each figure says how many more it needs', async () => {
  const {quality, timing} = await readSleep([
    createNight(0, 450),
    createNight(1, 450),
  ]);
  expect({...quality.statNotes, ...timing.statNotes}).toMatchObject({
    'Short of 8 h a night': 'Needs 3 more nights',
    Regularity: 'Needs 4 more nights in a row',
    Bedtime: 'Needs 1 more night',
  });
});

test('the mean bedtime is taken round midnight', async () => {
  const nights = ['23:00', '23:30', '01:00'].map((bedtime, daysAgo) =>
    createNight(daysAgo, 400, bedtime),
  );
  expect((await readSleep(nights)).timing.stats.Bedtime).toBe('23:50');
});

test('time in bed alone is shown under its own name', async () => {
  const sections = await readSleep([createNight(0, 480, '23:00', inBed)]);
  expect(Object.keys(sections)).toEqual(['timeInBed', 'timing']);
});

test('one night of sleep does not hide the other nights’ time in bed', async () => {
  const stays = [1, 2, 3].map(daysAgo =>
    createNight(daysAgo, 480, '23:00', inBed),
  );
  const {sleep, timeInBed} = await readSleep([createNight(0, 400), ...stays]);
  expect([sleep.figure, timeInBed.figure]).toEqual(['6 h 40 min', '8 h']);
});

test('stages are averaged over the nights that have them', async () => {
  const {stages} = await readSleep([
    createNight(1, 500),
    createNight(0, 300, '23:00', core),
    createNight(0, 100, '04:00', deep),
  ]);
  expect(stages.breakdown).toEqual({
    Core: '5 h · 75%',
    Deep: '1 h 40 min · 25%',
  });
});

test('longer nights with the same wake time are put down to the bedtime', async () => {
  const nights = Array.from({length: 14}, (_, daysAgo) =>
    daysAgo < 7
      ? createNight(daysAgo, 480, '22:30')
      : createNight(daysAgo, 450),
  );
  expect((await readSleep(nights)).sleep.text).toMatch(
    /^That is 30 min more than in the 7 days before\. Most of the gain is an earlier bedtime\./,
  );
});

test('the mean bedtime counts each night’s seconds', async () => {
  const nights = [0, 1, 2]
    .map(daysAgo => createNight(daysAgo, 450))
    .map((night, index) => ({
      ...night,
      start: night.start + [50, 50, 80][index] * 1000,
    }));
  expect((await readSleep(nights)).timing.stats.Bedtime).toBe('23:01');
});

test('last night’s stages show from the cache while the store fails', async () => {
  const phone = await phoneWith({
    samples: [createNight(0, 450, '23:00', core)],
  });
  await readReport(phone.core, 'sleep');
  phone.store.conditions.failing = true;
  await phone.restart();
  expect((await readReport(phone.core, 'sleep')).byId).toHaveProperty(
    'lastNight',
  );
});

test('a waking that syncs late reaches last night’s card', async () => {
  const phone = await phoneWith({samples: [createNight(0, 450)]});
  await readReport(phone.core, 'sleep');
  phone.store.add({samples: [createNight(0, 30, '03:00', awake)]});
  await phone.core.refresh();
  expect(
    (await readReport(phone.core, 'sleep')).byId.lastNight.aside,
  ).toContain('7 h asleep');
});
