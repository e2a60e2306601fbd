import {textOf} from '../../i18n';
import type {MetricId} from '../../models/catalogue';
import {DOSE} from '../../models/categories';
import {readingSchema, type Entry, type Reading} from '../../models/sample';
import type {Instant} from '../../models/time';
import {groupBy} from '../collections';

const t = textOf('log');

/** Rebuilds the user's own entries from their rows. Rows without an `entryId` are skipped. */
export function groupIntoEntries(
  rows: readonly (Reading & {entryId?: string})[],
): Entry[] {
  return [...groupBy(rows, ({entryId}) => entryId)].flatMap(([id, group]) =>
    id === undefined
      ? []
      : [{id, readings: group.map(row => readingSchema.parse(row))}],
  );
}

export function findValue(
  {readings}: Entry,
  metric: MetricId,
): number | undefined {
  return readings.find(reading => reading.metric === metric)?.value;
}

/** Sleep and exercise are dated by their end, all other entries by their start. */
export function getEntryTime({
  readings: [{metric, start, end}],
}: Entry): Instant {
  return metric === 'sleep' || metric === 'exercise' ? end : start;
}

export function getDoseStatusName(status: number): string {
  return t(status === DOSE.taken ? 'dose.taken' : 'dose.skipped');
}

/** The medicine of a `medicationDose` reading. */
export function getMedicineName({detail}: Reading): string {
  return detail?.name ?? t('dose.unnamed');
}
