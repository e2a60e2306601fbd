import {z} from 'zod';
import {textOf} from '../../i18n';
import {mealSchema} from '../../models/meal';
import {entrySchema, type Entry} from '../../models/sample';
import {groupBy} from '../collections';
import type {Parsed} from '../input/parseAmount';
import {isValidEntry} from './validateEntry';

const t = textOf('log');
const FILE_FORMAT = 'daykeel-journal';
const FILE_VERSION = 1;

export const MAX_JOURNAL_FILE_MB = 20;

const headerSchema = z.object({
  format: z.literal(FILE_FORMAT),
  version: z.int().positive(),
});

const contentSchema = z.object({
  entries: z.array(entrySchema.refine(isValidEntry)),
  meals: z.array(mealSchema).default([]),
  /** Unvalidated values by collection name. */
  records: z.record(z.string(), z.array(z.unknown())),
});
export type JournalContent = z.infer<typeof contentSchema>;

export function serializeJournal(content: JournalContent): string {
  return JSON.stringify({
    format: FILE_FORMAT,
    version: FILE_VERSION,
    ...content,
  });
}

function parseJson(text: string): unknown {
  try {
    // `trim` also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    return undefined;
  }
}

function removeRepeatedIds(entries: Entry[]): Entry[] {
  return [...groupBy(entries, ({id}) => id).values()].map(([first]) => first);
}

export function parseJournal(text: string): Parsed<JournalContent> {
  const json = parseJson(text);
  const header = headerSchema.safeParse(json);
  if (!header.success) {
    return {
      ok: false,
      error: t(
        text.includes(FILE_FORMAT)
          ? 'journal.error.damaged'
          : 'journal.error.notJournal',
      ),
    };
  }
  if (header.data.version > FILE_VERSION) {
    return {ok: false, error: t('journal.error.newer')};
  }
  const content = contentSchema.safeParse(json);
  if (!content.success) {
    const [field, index] = content.error.issues[0].path;
    const error =
      field === 'entries' && typeof index === 'number'
        ? t('journal.error.invalidEntry', {position: index + 1})
        : t('journal.error.damaged');
    return {ok: false, error};
  }
  return {
    ok: true,
    value: {...content.data, entries: removeRepeatedIds(content.data.entries)},
  };
}
