import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  createEntriesOfEveryKind,
  createEntry,
} from '../../../test/support/entries';
import {phoneWith} from '../../../test/support/phone';
import {oneDay} from '../../lib/calendar/ranges';
import {parseJournal, serializeJournal} from '../../lib/journal/journalFile';
import {STAGE_INTERVALS} from '../cycle/lifeStage';
import {loadOwnEntries} from '../log/ownEntries';
import {
  buildJournalFile,
  countJournalItems,
  restoreJournal,
  restorePickedJournal,
} from './backup';

const WATER = createEntry('water', {water: 250});
const createFile = (entries, records = {}) =>
  serializeJournal({entries, records});
const loadEntries = async core =>
  (await loadOwnEntries(core, oneDay('2027-01-07'))).entries;
const sortById = entries =>
  [...entries].sort((a, b) => a.id.localeCompare(b.id));

async function exportJournal(core) {
  const {content} = await buildJournalFile(core);
  return 'data' in content ? String(content.data) : '';
}

test.each(['ios', 'android'] as const)(
  'every kind of entry moves to a new %s phone',
  async platform => {
    const oldPhone = await phoneWith({conditions: {writesDenied: true}});
    const entries = createEntriesOfEveryKind();
    for (const entry of entries) {
      await oldPhone.core.health.save(entry);
    }
    const newPhone = await phoneWith({conditions: {platform}});
    await restoreJournal(newPhone.core, await exportJournal(oldPhone.core));
    expect(sortById(await loadEntries(await newPhone.restart()))).toEqual(
      sortById(entries),
    );
  },
);

test('life stages move with the journal', async () => {
  const [oldPhone, newPhone] = [await phoneWith(), await phoneWith()];
  const pregnancy = {id: 'a', kind: 'pregnancy', start: '2026-10-01'} as const;
  await oldPhone.core.records.put(STAGE_INTERVALS, pregnancy);
  await restoreJournal(newPhone.core, await exportJournal(oldPhone.core));
  expect(await newPhone.core.records.list(STAGE_INTERVALS)).toEqual([
    pregnancy,
  ]);
});

test('a second restore adds nothing', async () => {
  const {core} = await phoneWith();
  await restoreJournal(core, createFile([WATER]));
  expect(await restoreJournal(core, createFile([WATER]))).toEqual({
    ok: true,
    value: {addedCount: 0, skippedCount: 1},
  });
});

test('an entry that was edited into the health store is neither doubled nor reverted', async () => {
  const {core} = await phoneWith();
  await restoreJournal(core, createFile([WATER]));
  await core.health.save(createEntry('water', {water: 300}), WATER);
  await restoreJournal(core, createFile([WATER]));
  const {days} = await core.health.days('water', oneDay('2027-01-07'));
  expect(days.get('2027-01-07').value).toBe(300);
});

test('an entry that was backdated into the health store is not doubled', async () => {
  const {core} = await phoneWith();
  await core.health.save(
    createEntry('water', {water: 250}, '2026-12-20T12:00'),
  );
  expect(await restoreJournal(core, createFile([WATER]))).toEqual({
    ok: true,
    value: {addedCount: 0, skippedCount: 1},
  });
});

test('a trace amount below the range of its form is accepted', () => {
  const meal = createEntry('meal', {dietaryEnergy: 120, caffeine: 0.4});
  expect(parseJournal(createFile([meal])).ok).toBe(true);
});

test('a byte order mark, indentation and CRLF are accepted', () => {
  const indented = JSON.stringify(JSON.parse(createFile([WATER])), null, 2);
  expect(
    parseJournal(`\uFEFF${indented.replaceAll('\n', '\r\n')}\r\n`),
  ).toEqual({ok: true, value: {entries: [WATER], meals: [], records: {}}});
});

test.each([
  ['an empty file', '', 'not a Daykeel journal'],
  [
    'a report export',
    '{"format":"daykeel-reports","version":1}',
    'not a Daykeel journal',
  ],
  ['a truncated file', createFile([WATER]).slice(0, -20), 'incomplete'],
  [
    'a newer version',
    '{"format":"daykeel-journal","version":2}',
    'newer Daykeel',
  ],
  [
    'a value out of range',
    createFile([WATER, createEntry('b', {weight: 4000})]),
    'Entry 2 ',
  ],
  [
    'an unknown code',
    createFile([WATER, createEntry('b', {headache: 9})]),
    'Entry 2 ',
  ],
  [
    'a metric that cannot be logged',
    createFile([WATER, createEntry('b', {steps: 100})]),
    'Entry 2 ',
  ],
  [
    'an end before the start',
    createFile([createEntry('b', {sleep: 1}, undefined, {end: 0})]),
    'Entry 1 ',
  ],
  [
    'an amount spread over centuries',
    createFile([createEntry('b', {water: 250}, undefined, {end: 8e15})]),
    'Entry 1 ',
  ],
  [
    'an invalid record',
    createFile([WATER], {stageIntervals: [{id: 'a'}]}),
    'has been changed',
  ],
  [
    'a collection outside the journal',
    createFile([WATER], {focusPlan: []}),
    'has been changed',
  ],
])('%s is rejected and changes nothing', async (_name, text, expectedError) => {
  const {core} = await phoneWith();
  expect(await restoreJournal(core, text)).toEqual({
    ok: false,
    error: expect.stringContaining(expectedError),
  });
  expect(await countJournalItems(core)).toBe(0);
});

test('a file over the size limit is rejected', async () => {
  const {core, services} = await phoneWith();
  services.documentState.fileToPick = new Blob([new Uint8Array(20_000_001)]);
  expect(await restorePickedJournal(core)).toEqual({
    ok: false,
    error: expect.stringContaining('over 20 MB'),
  });
});

test('arbitrary JSON in place of an entry is rejected by position', () => {
  fc.assert(
    fc.property(fc.jsonValue(), value => {
      expect(parseJournal(createFile([WATER, value]))).toEqual({
        ok: false,
        error: expect.stringContaining('Entry 2 '),
      });
    }),
  );
});
