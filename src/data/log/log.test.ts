import {describe, expect, test} from 'vitest';
import {
  createEntriesOfEveryKind,
  createEntry,
} from '../../../test/support/entries';
import {at, phoneWith, sample} from '../../../test/support/phone';
import {daysEnding, oneDay} from '../../lib/calendar/ranges';
import {describeEntry} from '../../lib/log/describeEntry';
import {getEntryKind} from '../../lib/log/entryKinds';
import {INTENSITY} from '../../models/categories';
import {saveInterval} from '../cycle/intervals';
import {loadEntry, loadOwnEntries} from './ownEntries';
import {saveEntry} from './saveEntry';
import {loadTileStatus} from './tiles';

const TODAY = oneDay('2027-01-07');

async function loadTitles(core, range = TODAY) {
  const {entries} = await loadOwnEntries(core, range);
  return entries.map(entry => describeEntry(entry, core.format).title);
}

describe.each(['ios', 'android'] as const)('on %s', platform => {
  const openPhone = (conditions = {}, samples = []) =>
    phoneWith({samples, conditions: {platform, ...conditions}});

  test.each([false, true])(
    'every kind of entry reads back after a restart (writesDenied: %s)',
    async writesDenied => {
      const phone = await openPhone({writesDenied});
      const saved = createEntriesOfEveryKind();
      for (const entry of saved) {
        await phone.core.health.save(entry);
      }
      const {entries} = await loadOwnEntries(await phone.restart(), TODAY);
      expect(entries).toHaveLength(saved.length);
      for (const {id, readings} of saved) {
        // Health Connect lengthens an instant amount by one millisecond.
        const expected = readings.map(reading => ({
          ...reading,
          value: expect.closeTo(reading.value, 9),
          end: expect.closeTo(reading.end, -1),
        }));
        expect(entries.find(entry => entry.id === id).readings).toMatchObject(
          expected,
        );
      }
    },
  );

  test('the list holds own entries only, newest first', async () => {
    const {core} = await openPhone({}, [
      sample('water', 500, '2027-01-07T10:00'),
    ]);
    await saveEntry(core, createEntry('a', {weight: 72.4}, '2027-01-07T07:00'));
    await saveEntry(core, createEntry('b', {water: 250}, '2027-01-07T16:00'));
    expect(await loadTitles(core)).toEqual(['250 mL water', 'Weight 72.4 kg']);
  });

  test('a symptom is listed on a later day that it lasts into', async () => {
    const {core} = await openPhone();
    const start = at('2027-01-04T12:00');
    await saveEntry(
      core,
      createEntry('a', {headache: INTENSITY.mild}, '2027-01-07T12:00', {start}),
    );
    expect(await loadTitles(core)).toEqual(['Headache']);
  });

  test('a backdated entry moves to its new day', async () => {
    const {core} = await openPhone();
    await saveEntry(core, createEntry('a', {water: 250}));
    const [original] = (await loadOwnEntries(core, daysEnding('2027-01-07', 7)))
      .entries;
    await saveEntry(
      core,
      createEntry('a', {water: 300}, '2027-01-04T08:00'),
      original,
    );
    expect([
      await loadTitles(core),
      await loadTitles(core, oneDay('2027-01-04')),
    ]).toEqual([[], ['300 mL water']]);
  });

  test('saving a deleted entry again restores it', async () => {
    const {core} = await openPhone();
    const entry = createEntry('a', {systolic: 120, diastolic: 80});
    await saveEntry(core, entry);
    await core.health.remove(entry);
    expect(await loadTitles(core)).toEqual([]);
    await saveEntry(core, entry);
    expect(await loadTitles(core)).toEqual(['Blood pressure 120/80']);
  });

  test('changes show in the list while the store is failing', async () => {
    const {core, store} = await openPhone();
    const deleted = createEntry('a', {water: 150});
    await saveEntry(core, deleted);
    await saveEntry(core, createEntry('b', {water: 250}));
    await loadTitles(core);
    store.set({failing: true});
    await core.refresh();
    await core.health.remove(deleted);
    await saveEntry(core, createEntry('c', {water: 500}, '2027-01-07T15:00'));
    expect(await loadTitles(core)).toEqual(['500 mL water', '250 mL water']);
  });

  test('an entry found by one sample has all of its readings', async () => {
    const {core} = await openPhone();
    await saveEntry(core, createEntry('a', {dietaryEnergy: 120, caffeine: 63}));
    const entry = await loadEntry(core, {
      entryId: 'a',
      start: at('2027-01-07T12:00'),
    });
    expect([entry.readings.length, getEntryKind(entry)]).toEqual([
      2,
      undefined,
    ]);
  });

  test('after a save the list reads only the changed day from the store', async () => {
    const {core, store} = await phoneWith({
      persona: 'everyday',
      conditions: {platform},
    });
    const range = daysEnding('2027-01-07', 14);
    await loadOwnEntries(core, range);
    await saveEntry(core, createEntry('a', {water: 250}, '2027-01-03T09:00'));
    const spans = [];
    const {readSamples} = store.bridge;
    store.bridge.readSamples = (type, unit, start, end, page) => {
      spans.push([start, end]);
      return readSamples(type, unit, start, end, page);
    };
    await loadOwnEntries(core, range);
    expect(spans).toEqual([[at('2027-01-03T00:00'), at('2027-01-04T00:00')]]);
  });
});

test.each([
  ['everyday', undefined],
  ['pregnant', 'highPressure'],
] as const)(
  '145/85 for the %s persona gives the help topic %s',
  async (persona, expected) => {
    const {core} = await phoneWith({persona});
    expect(
      await saveEntry(core, createEntry('a', {systolic: 145, diastolic: 85})),
    ).toBe(expected);
  },
);

test.each([
  ['2027-01-07', 'highPressure'],
  ['2026-10-16', 'highPressure'],
  ['2026-10-15', undefined],
])(
  '145/85 after a pregnancy that ended on %s gives the help topic %s',
  async (end, expected) => {
    const {core} = await phoneWith();
    await saveInterval(core, {
      id: 'p',
      kind: 'pregnancy',
      start: '2026-04-01',
      end,
    });
    expect(
      await saveEntry(core, createEntry('a', {systolic: 145, diastolic: 85})),
    ).toBe(expected);
  },
);

test.each([
  ['water', '1.25 L today'],
  ['alcohol', 'None today'],
  ['weight', '78.4 kg · Tue'],
  ['pressure', '118/76'],
  ['glucose', 'Tap to add'],
] as const)('the %s tile reads %j', async (id, expected) => {
  const {core} = await phoneWith({
    samples: [
      sample('water', 750, '2027-01-07T09:00'),
      sample('water', 500, '2027-01-07T13:00'),
      sample('alcohol', 2, '2027-01-06T20:00'),
      sample('weight', 79, '2027-01-05T07:00'),
      sample('weight', 78.4, '2027-01-05T21:00'),
      sample('systolic', 118, '2027-01-07T08:00'),
      sample('diastolic', 76, '2027-01-07T08:00'),
    ],
  });
  expect(await loadTileStatus(core, id)).toBe(expected);
});
