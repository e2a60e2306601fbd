import {expect, test} from 'vitest';
import {createEntry} from '../../../test/support/entries';
import {at, phoneWith, sample} from '../../../test/support/phone';
import {SLEEP_STATE} from '../../models/categories';
import {journalEntries, readJournal, withJournal} from './journal';

const TODAY = {start: at('2027-01-07T00:00'), end: at('2027-01-08T00:00')};

async function openJournal(entries) {
  const {core} = await phoneWith({conditions: {writesDenied: true}});
  for (const entry of entries) {
    await core.health.save(entry);
  }
  return core;
}

async function readEntryIds({records}, metric) {
  return (await readJournal(records, metric, TODAY)).samples.map(
    ({entryId}) => entryId,
  );
}

test('a read returns the rows of its half-open span in order of start', async () => {
  const core = await openJournal([
    createEntry('evening', {water: 250}, '2027-01-07T17:00'),
    createEntry('before', {water: 250}, '2027-01-06T23:59'),
    createEntry('after', {water: 250}, '2027-01-08T00:00'),
    createEntry('midnight', {water: 250}, '2027-01-07T00:00'),
  ]);
  expect(await readEntryIds(core, 'water')).toEqual(['midnight', 'evening']);
});

test('a deleted row is not read', async () => {
  const entry = createEntry('a', {water: 250});
  const core = await openJournal([entry]);
  await core.health.remove(entry);
  expect(await readEntryIds(core, 'water')).toEqual([]);
});

test('time in bed reads the rows of sleep', async () => {
  const core = await openJournal([
    createEntry('a', {sleep: SLEEP_STATE.inBed}),
  ]);
  expect(await readEntryIds(core, 'timeInBed')).toEqual(['a']);
});

test('the rows of one entry are regrouped across metrics', async () => {
  const entry = createEntry('a', {systolic: 120, diastolic: 80});
  const core = await openJournal([entry]);
  expect(await journalEntries(core.records)).toEqual([entry]);
});

test('a pending change hides the stored samples of its entry only', () => {
  const outdated = {...sample('water', 250, '2027-01-07T09:00'), entryId: 'a'};
  const external = sample('water', 500, '2027-01-07T10:00');
  const journal = {samples: [], unsettledIds: new Set(['a']), unsettled: []};
  expect(withJournal([outdated, external], journal)).toEqual([external]);
});
