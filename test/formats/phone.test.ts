import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {describe, expect, test} from 'vitest';
import {version as currentVersion} from '../../package.json';
import {ERRANDS} from '../../src/data/health/journal';
import {buildJournalFile, restoreJournal} from '../../src/data/journal/backup';
import {oneDay} from '../../src/lib/calendar/ranges';
import {phoneWith} from '../support/phone';
import {ALL_COLLECTIONS, listAllValues} from './collections';
import {
  FIXTURE_VERSIONS,
  openStoredPhone,
  readFixture,
  readJsonFixture,
} from './fixtures';

const SOURCE_DIRECTORY = join(__dirname, '../../src');
/** Captures a collection's name, up to and including the `$` of any placeholder. */
const DECLARATION =
  /(?:singleRecord(?:<.*>)?\(\s*|\bCollection<.*[{=]\n(?:.*\n){0,2}? *name: )['`]([^'`{]+)/g;

function listDeclaredNames() {
  return readdirSync(SOURCE_DIRECTORY, {recursive: true, encoding: 'utf8'})
    .filter(path => /(?<!\.test)\.ts$/.test(path))
    .map(path => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
    .flatMap(source => [...source.matchAll(DECLARATION)])
    .map(([, name]) => name);
}

test('ALL_COLLECTIONS lists every collection that src/ declares', () => {
  const listedNames = ALL_COLLECTIONS.map(({name}) =>
    name.replace(/(?<=[/-]).+/, '$'),
  );
  expect(new Set(listedNames)).toEqual(new Set(listDeclaredNames()));
});

test('the current fixture has a record of every collection', () => {
  const stored = readJsonFixture(currentVersion, 'storage.expected.json');
  const missing = ALL_COLLECTIONS.filter(({name}) => !stored[name]?.length);
  expect(
    missing.map(({name}) => name),
    'Add a record in fillPhone.ts, then run `npm run fixtures`',
  ).toEqual([]);
});

describe.each(FIXTURE_VERSIONS)('written by version %s', version => {
  test('the encrypted storage opens with every value', async () => {
    const {core} = await openStoredPhone(version);
    expect(await listAllValues(core.records)).toMatchObject(
      readJsonFixture(version, 'storage.expected.json'),
    );
  });

  test('every stored value passes its schema without losing a field', async () => {
    const {core} = await openStoredPhone(version);
    for (const collection of ALL_COLLECTIONS) {
      const values = await core.records.list(collection);
      expect(
        collection.schema.array().parse(values),
        collection.name,
      ).toMatchObject(values);
    }
  });

  test('every stored value is found under its natural key', async () => {
    const {core} = await openStoredPhone(version);
    for (const collection of ALL_COLLECTIONS) {
      for (const value of await core.records.list(collection)) {
        expect(
          await core.records.get(collection, collection.keyOf(value)),
        ).toBe(value);
      }
    }
  });

  test('a pending write reaches the health store and counts once', async () => {
    const {core} = await openStoredPhone(version);
    await core.refresh();
    const {days} = await core.health.days('water', oneDay('2027-01-07'));
    expect(await core.records.list(ERRANDS)).toEqual([]);
    expect(days.get('2027-01-07').value).toBe(250 + 330);
  });

  test('the journal file restores with every entry, meal and record', async () => {
    const {core} = await phoneWith();
    await restoreJournal(core, readFixture(version, 'journal.json'));
    const {entries, meals, records} = readJsonFixture(version, 'journal.json');
    const {content} = await buildJournalFile(core);
    expect(JSON.parse(content.data)).toMatchObject({entries, meals, records});
  });
});
