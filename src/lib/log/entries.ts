import {textOf} from '../../i18n';
import {DOSE} from '../../models/categories';
import {readingSchema, type Entry, type Reading} from '../../models/sample';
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

export function getDoseStatusName(status: number): string {
  return t(status === DOSE.taken ? 'dose.taken' : 'dose.skipped');
}

/** The medicine of a `medicationDose` reading. */
export function getMedicineName({detail}: Reading): string {
  return detail?.name ?? t('dose.unnamed');
}
