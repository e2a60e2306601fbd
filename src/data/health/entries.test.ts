import {describe, expect, test} from 'vitest';
import {at, phoneWith, sample} from '../../../test/support/phone';
import {daysEnding} from '../../lib/calendar/ranges';
import {INTENSITY} from '../../models/categories';
import {journalEntries} from './journal';

const WEEK = daysEnding('2027-01-07', 7);
const reading = (
  metric,
  value,
  time = '2027-01-07T12:00',
  detail = undefined,
) => ({metric, value, start: at(time), end: at(time), detail});
const water = (id, mL, time?) => ({id, readings: [reading('water', mL, time)]});
const figures = async (core, metric) =>
  Object.fromEntries(
    [...(await core.health.days(metric, WEEK)).days].map(([date, {value}]) => [
      date,
      value,
    ]),
  );

describe.each(['ios', 'android'] as const)('on %s', platform => {
  const open = (conditions = {}, samples = []) =>
    phoneWith({samples, conditions: {platform, ...conditions}});

  test('a double tap saves once, and a new entry adds up', async () => {
    const {core} = await open();
    await Promise.all([
      core.health.save(water('a', 250)),
      core.health.save(water('a', 250)),
    ]);
    expect(await figures(core, 'water')).toEqual({'2027-01-07': 250});
    await core.health.save(water('b', 250));
    expect(await figures(core, 'water')).toEqual({'2027-01-07': 500});
    expect(await journalEntries(core.records)).toEqual([]);
  });

  test('a write that timed out but arrived counts once, before and after its retry', async () => {
    const {core, store} = await open();
    const {writeEntry} = store.bridge;
    store.bridge.writeEntry = (...call) =>
      writeEntry(...call).then(() => Promise.reject(new Error('Timed out')));
    await core.health.save(water('a', 250));
    expect(await figures(core, 'water')).toEqual({'2027-01-07': 250});
    store.bridge.writeEntry = writeEntry;
    await core.refresh();
    expect(await figures(core, 'water')).toEqual({'2027-01-07': 250});
    expect(await journalEntries(core.records)).toEqual([]);
  });

  test('a write that timed out but arrived adds to a cached day', async () => {
    const {core, store} = await open({}, [
      sample('water', 500, '2027-01-07T08:00'),
    ]);
    await figures(core, 'water');
    store.set({nextWriteTimesOut: true});
    await core.health.save(water('a', 250));
    expect(await figures(core, 'water')).toEqual({'2027-01-07': 750});
  });

  test('an entry edited twice while the store fails counts once in the cached total', async () => {
    const {core, store} = await open({}, [
      sample('water', 500, '2027-01-07T08:00'),
    ]);
    await core.health.save(water('a', 250));
    await figures(core, 'water');
    store.set({failing: true});
    await core.health.save(water('a', 300), water('a', 250));
    await core.health.save(water('a', 330), water('a', 300));
    expect(await figures(core, 'water')).toEqual({'2027-01-07': 830});
  });

  test('an entry can move to another day, and be deleted', async () => {
    const {core} = await open();
    const [first, moved] = [
      water('a', 250),
      water('a', 300, '2027-01-05T08:00'),
    ];
    await core.health.save(first);
    await figures(core, 'water');
    await core.health.save(moved, first);
    expect(await figures(core, 'water')).toEqual({'2027-01-05': 300});
    await core.health.remove(moved);
    expect(await figures(core, 'water')).toEqual({});
  });

  test('what a failing store could not take shows at once and reaches it later', async () => {
    const phone = await open();
    phone.store.set({failing: true});
    await phone.core.health.save(water('a', 250));
    expect(await figures(phone.core, 'water')).toEqual({'2027-01-07': 250});
    phone.store.set({failing: false});
    const core = await phone.restart();
    await core.refresh();
    expect(await figures(core, 'water')).toEqual({'2027-01-07': 250});
    expect(await journalEntries(core.records)).toEqual([]);
  });

  test('a weight that may not be written joins the store’s in the day’s mean', async () => {
    const phone = await open({writesDenied: true}, [
      sample('weight', 80, '2027-01-07T07:00'),
      sample('weight', 81, '2027-01-07T08:00'),
    ]);
    await phone.core.health.save({id: 'w', readings: [reading('weight', 85)]});
    const {days} = await (await phone.restart()).health.days('weight', WEEK);
    expect(days.get('2027-01-07')).toMatchObject({value: 82, min: 80, max: 85});
  });

  test('a pressure above Health Connect’s limit and a coarse symptom read back as entered', async () => {
    const phone = await open();
    await phone.core.health.save({
      id: 'p',
      readings: [reading('systolic', 240), reading('diastolic', 110)],
    });
    await phone.core.health.save({
      id: 's',
      readings: [
        reading('moodChanges', INTENSITY.severe, undefined, {
          note: 'After lunch',
        }),
      ],
    });
    const core = await phone.restart();
    expect([
      await figures(core, 'systolic'),
      await figures(core, 'diastolic'),
    ]).toEqual([{'2027-01-07': 240}, {'2027-01-07': 110}]);
    const {samples} = await core.health.samples(
      'moodChanges',
      core.calendar.spanOf(WEEK),
    );
    expect(samples).toMatchObject([
      {value: INTENSITY.severe, entryId: 's', detail: {note: 'After lunch'}},
    ]);
  });
});

test('with storage full, saving fails openly and nothing is half saved', async () => {
  const phone = await phoneWith();
  phone.storage('records').full = true;
  await expect(phone.core.health.save(water('a', 250))).rejects.toThrow();
  expect(await figures(phone.core, 'water')).toEqual({});
});

test('storage holds no metric name, date or note in the clear', async () => {
  const phone = await phoneWith({
    persona: 'everyday',
    conditions: {platform: 'android'},
  });
  await phone.core.health.save({
    id: 's',
    readings: [
      reading('headache', INTENSITY.mild, undefined, {note: 'After lunch'}),
    ],
  });
  await phone.core.health.days('restingHeartRate', WEEK);
  const stored = JSON.stringify([
    ...phone.storage('records').values,
    ...phone.storage('cache').values,
  ]);
  expect(stored.length).toBeGreaterThan(500);
  expect(stored).not.toMatch(/headache|After lunch|restingHeartRate|2027-01/i);
});
