import {textOf} from '../../i18n';
import {earlierOf} from '../../lib/calendar/dates';
import {chunk, isDefined, unique} from '../../lib/collections';
import type {Parsed} from '../../lib/input/parseAmount';
import {
  MAX_JOURNAL_FILE_MB,
  parseJournal,
  serializeJournal,
  type JournalContent,
} from '../../lib/journal/journalFile';
import type {MetricId} from '../../models/catalogue';
import type {ExportFile} from '../../models/export';
import type {Entry} from '../../models/sample';
import type {Core} from '../core';
import {WOMENS_HEALTH_COLLECTIONS} from '../cycle/collections';
import {StoreError} from '../health/faults';
import {journalEntries, journalOf} from '../health/journal';
import {loadOwnSamples} from '../log/ownEntries';
import {listMealRecords, listMissingMeals} from '../meals/mealRecords';
import type {Collection} from '../storage/collection';
import {saving, type RecordChange} from '../storage/records';
import {breathe} from '../tasks';

const t = textOf('log');

/** Health records that are neither readings nor synced, so that the file is their only copy. */
const BACKED_UP_COLLECTIONS: readonly Collection<unknown>[] =
  WOMENS_HEALTH_COLLECTIONS;
const WRITE_BATCH_SIZE = 200;

export interface RestoreCounts {
  addedCount: number;
  /** Items of the file that this phone already has. */
  skippedCount: number;
}

/** The changes that restore one entry or record. They are always written together. */
type RestoreItem = RecordChange[];

async function loadJournal(core: Core): Promise<JournalContent> {
  const {records} = core;
  const collections = await Promise.all(
    BACKED_UP_COLLECTIONS.map(
      async collection =>
        [collection.name, await records.list(collection)] as const,
    ),
  );
  return {
    entries: await journalEntries(records),
    meals: await listMealRecords(core),
    records: Object.fromEntries(collections),
  };
}

function countItems({entries, meals, records}: JournalContent): number {
  return entries.length + meals.length + Object.values(records).flat().length;
}

export async function countJournalItems(core: Core): Promise<number> {
  return countItems(await loadJournal(core));
}

export async function buildJournalFile(core: Core): Promise<ExportFile> {
  return {
    name: t('journal.fileName', {date: core.today()}),
    content: {format: 'json', data: serializeJournal(await loadJournal(core))},
  };
}

/** Reads the whole history, because an edit can move a journal entry into the store on any date. */
async function loadOwnEntryIds(
  core: Core,
  metric: MetricId,
): Promise<string[]> {
  const today = core.today();
  const from = earlierOf(
    (await core.health.firstDate([metric])) ?? today,
    today,
  );
  const {samples, fault} = await loadOwnSamples(core, metric, {
    from,
    to: today,
  });
  if (fault && fault !== 'unavailable') {
    throw new StoreError(fault);
  }
  return samples.map(({entryId}) => entryId).filter(isDefined);
}

async function loadExistingIds(
  core: Core,
  entries: Entry[],
): Promise<Set<string>> {
  const metrics = unique(
    entries.flatMap(({readings}) => readings.map(({metric}) => metric)),
  );
  const ownIds = await Promise.all(
    metrics.map(metric => loadOwnEntryIds(core, metric)),
  );
  const journalIds = (await journalEntries(core.records)).map(({id}) => id);
  return new Set([...ownIds.flat(), ...journalIds]);
}

async function listMissingEntries(
  core: Core,
  entries: Entry[],
): Promise<RestoreItem[]> {
  const existingIds = await loadExistingIds(core, entries);
  return entries
    .filter(({id}) => !existingIds.has(id))
    .map(({id, readings}) =>
      readings.map(reading =>
        saving(journalOf(reading.metric), {...reading, entryId: id}),
      ),
    );
}

/** Returns `undefined` if a collection is unknown or a value fails its schema. */
function toRecordChanges(
  records: JournalContent['records'],
): RecordChange[] | undefined {
  const changes: RecordChange[] = [];
  for (const [name, values] of Object.entries(records)) {
    const collection = BACKED_UP_COLLECTIONS.find(known => known.name === name);
    if (!collection?.schema.array().safeParse(values).success) {
      return undefined;
    }
    values.forEach(value => changes.push(saving(collection, value)));
  }
  return changes;
}

async function listMissingRecords(
  {records}: Core,
  changes: RecordChange[],
): Promise<RestoreItem[]> {
  const existing = await Promise.all(
    changes.map(({collection, key}) => records.get(collection, key)),
  );
  return changes
    .filter((_, index) => existing[index] === undefined)
    .map(change => [change]);
}

/** Adds what `text` has and the phone lacks. An invalid file changes nothing, and repeating a restore is safe. */
export async function restoreJournal(
  core: Core,
  text: string,
): Promise<Parsed<RestoreCounts>> {
  const content = parseJournal(text);
  if (!content.ok) {
    return content;
  }
  const recordChanges = toRecordChanges(content.value.records);
  if (!recordChanges) {
    return {ok: false, error: t('journal.error.damaged')};
  }
  const items = [
    ...(await listMissingEntries(core, content.value.entries)),
    ...(await listMissingMeals(core, content.value.meals)),
    ...(await listMissingRecords(core, recordChanges)),
  ];
  for (const batch of chunk(items, WRITE_BATCH_SIZE)) {
    await breathe();
    await core.records.apply(batch.flat());
  }
  return {
    ok: true,
    value: {
      addedCount: items.length,
      skippedCount: countItems(content.value) - items.length,
    },
  };
}

/** Returns `undefined` if the user closes the file picker. */
export async function restorePickedJournal(
  core: Core,
): Promise<Parsed<RestoreCounts> | undefined> {
  const picked = await core.services.filePicker.pickTextFile(
    MAX_JOURNAL_FILE_MB * 1_000_000,
  );
  switch (picked.status) {
    case 'cancelled':
      return undefined;
    case 'tooLarge':
      return {
        ok: false,
        error: t('journal.error.tooLarge', {megabytes: MAX_JOURNAL_FILE_MB}),
      };
    case 'picked':
      return restoreJournal(core, picked.text);
  }
}
