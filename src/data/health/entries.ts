import {isDefined, unique} from '../../lib/collections';
import {typeNames} from '../../lib/health/accessRequest';
import {toNewRow} from '../../lib/health/storeRows';
import {METRICS} from '../../models/catalogue';
import type {Reading} from '../../models/sample';
import {deleting, saving, type RecordChange} from '../storage/records';
import {isReadable} from './access';
import {callStore, faultOf, StoreError} from './faults';
import {ERRANDS, journalOf, type Errand} from './journal';
import type {HealthParts} from './parts';

/** What the app could write but never read back is safer in the journal. */
async function canKeep(
  {access}: HealthParts,
  {metric}: Reading,
): Promise<boolean> {
  const {read, write} = await access.of(metric);
  return write && isReadable(read);
}

/** Deletes what the store holds of the entry, marking its days, as the store will not name them. */
async function clearFromStore(
  parts: HealthParts,
  {entryId, outdated, wanted}: Errand,
): Promise<void> {
  const {platform, access, reader, tracker, bridge} = parts;
  const held: string[] = [];
  for (const {metric, start} of [...outdated, ...wanted]) {
    const type = METRICS[metric][platform];
    const {read} = await access.of(metric);
    if (type && !type.readOnly && isReadable(read)) {
      const own = (
        await reader.samples(metric, {start, end: start + 1})
      ).filter(sample => sample.entryId === entryId);
      if (own.length > 0) {
        await tracker.expect(
          type.name,
          own.map(sample => ({start: sample.start, end: sample.end})),
          own.map(({id}) => id),
        );
        held.push(type.name);
      }
    } else if (read === 'denied' && outdated.length > 0) {
      throw new StoreError('denied');
    }
  }
  if (held.length > 0) {
    await callStore(() => bridge.deleteEntry(entryId, unique(held)));
  }
}

/** Whether the store took the entry. */
async function writeToStore(
  parts: HealthParts,
  {entryId, wanted}: Errand,
): Promise<boolean> {
  const rows = wanted
    .map(reading => toNewRow(reading, parts.platform))
    .filter(isDefined);
  if (
    rows.length === 0 ||
    rows.length < wanted.length ||
    (
      await Promise.all(wanted.map(reading => canKeep(parts, reading)))
    ).includes(false)
  ) {
    return false;
  }
  try {
    await callStore(() =>
      parts.bridge.writeEntry(entryId, parts.clock.now(), rows),
    );
    return true;
  } catch (error) {
    if (['refused', 'denied'].includes(faultOf(error))) {
      return false;
    }
    throw error;
  }
}

/** Returns whether the store accepted the new readings. */
async function replaceInStore(
  parts: HealthParts,
  pendingWrite: Errand,
): Promise<boolean> {
  const readings = [...pendingWrite.outdated, ...pendingWrite.wanted];
  try {
    await clearFromStore(parts, pendingWrite);
    return await writeToStore(parts, pendingWrite);
  } finally {
    // A call that timed out may still have changed the store.
    parts.tracker.doubt(
      typeNames(
        readings.map(({metric}) => metric),
        parts.platform,
      ),
    );
  }
}

/** Brings the store in line with the journal. If it cannot be done now, the errand waits. */
export async function runErrand(
  parts: HealthParts,
  errand: Errand,
): Promise<void> {
  const {entryId, wanted} = errand;
  try {
    const accepted = (await replaceInStore(parts, errand)) ? wanted : [];
    await parts.records.apply([
      deleting(ERRANDS, entryId),
      ...accepted.map(({metric}) => deleting(journalOf(metric), entryId)),
    ]);
  } catch {
    // The entry is safe in the journal, and the next refresh tries again.
  }
}

/** An entry is in the journal or in the store as a whole, so its first reading decides. */
async function selectStoredReadings(
  {records}: HealthParts,
  entryId: string,
  readings: readonly Reading[],
): Promise<Reading[]> {
  const first = readings.at(0);
  const journalRow =
    first && (await records.get(journalOf(first.metric), entryId));
  return journalRow ? [] : [...readings];
}

/**
 * Replaces an entry's readings, or deletes it if there are none. The journal is
 * written first, so the change holds whatever then happens to the store or the app.
 */
export async function changeEntry(
  parts: HealthParts,
  entryId: string,
  before: readonly Reading[],
  wanted: Reading[],
  relatedChanges: readonly RecordChange[] = [],
): Promise<void> {
  const waiting = await parts.records.get(ERRANDS, entryId);
  const outdated = [
    ...before,
    ...(waiting ? [...waiting.outdated, ...waiting.wanted] : []),
  ];
  const dropped = unique(outdated.map(({metric}) => metric)).filter(
    metric => !wanted.some(reading => reading.metric === metric),
  );
  const lastConfirmed = waiting
    ? waiting.lastConfirmed
    : await selectStoredReadings(parts, entryId, before);
  const errand = {entryId, outdated, wanted, lastConfirmed};
  await parts.records.apply([
    ...dropped.map(metric => deleting(journalOf(metric), entryId)),
    ...wanted.map(reading =>
      saving(journalOf(reading.metric), {...reading, entryId}),
    ),
    saving(ERRANDS, errand),
    ...relatedChanges,
  ]);
  await runErrand(parts, errand);
}
