import {z} from 'zod';
import {textOf} from '../../i18n';
import {byStart, touchesSpan} from '../../lib/calendar/spans';
import {compareText, isDefined} from '../../lib/collections';
import {groupIntoEntries} from '../../lib/log/entries';
import {memoize} from '../../lib/memoize';
import {METRIC_IDS, METRICS, type MetricId} from '../../models/catalogue';
import {
  readingSchema,
  type Entry,
  type Reading,
  type Sample,
} from '../../models/sample';
import type {TimeSpan} from '../../models/time';
import type {Collection} from '../storage/collection';
import type {Records} from '../storage/records';

const t = textOf('common');

export const LOGGED_METRICS = METRIC_IDS.filter(
  metric => METRICS[metric].logged,
);

const journalRowSchema = readingSchema.extend({entryId: z.string()});
type JournalRow = z.infer<typeof journalRowSchema>;

/** What the user logged of one metric and the store does not hold. */
export const journalOf = memoize(
  (metric: MetricId): Collection<JournalRow> => ({
    name: `journal/${metric}`,
    version: 1,
    schema: journalRowSchema,
    keyOf: ({entryId}) => entryId,
  }),
);

const errandSchema = z.object({
  entryId: z.string(),
  /** Earlier forms of the entry, which the store may still hold. */
  outdated: z.array(readingSchema),
  /** What the store should hold instead. None, for a deleted entry. */
  wanted: z.array(readingSchema),
  /** The readings of the entry that the store last confirmed. */
  lastConfirmed: z.array(readingSchema).optional(),
});
export type Errand = z.infer<typeof errandSchema>;

/** Changes that the store has not yet confirmed. Until it does, the journal speaks for the entry. */
export const ERRANDS: Collection<Errand> = {
  name: 'storeErrands',
  version: 1,
  schema: errandSchema,
  keyOf: ({entryId}) => entryId,
};

/** Time in bed is read from the sleep samples. */
const loggedAs = (metric: MetricId): MetricId =>
  metric === 'timeInBed' ? 'sleep' : metric;

export interface JournalPart {
  samples: Sample[];
  /** Entries whose samples in the store, if any, must be passed over. */
  unsettledIds: Set<string>;
  /** Where those samples would lie. */
  unsettled: Reading[];
  /** The readings of those entries that the store last confirmed. */
  lastConfirmed: Reading[];
}

/** Skips the key sort of `records.list`, which would dominate each read of a large journal. */
async function listUnsorted<Value>(
  records: Records,
  collection: Collection<Value>,
): Promise<Value[]> {
  const stored = await records.listStored(collection);
  return stored.map(({value}) => value).filter(isDefined);
}

export async function readJournal(
  records: Records,
  metric: MetricId,
  span: TimeSpan,
): Promise<JournalPart> {
  const logged = loggedAs(metric);
  const [rows, errands] = METRICS[logged].logged
    ? await Promise.all([
        listUnsorted(records, journalOf(logged)),
        listUnsorted(records, ERRANDS),
      ])
    : [[], []];
  const isRequested = (reading: Reading): boolean =>
    reading.metric === logged && touchesSpan(reading, span);
  return {
    samples: rows
      .filter(row => touchesSpan(row, span))
      .map((row): Sample => ({
        ...row,
        metric,
        id: `${row.entryId}/${logged}`,
        source: t('appName'),
        sourceKind: 'user',
      }))
      .sort((a, b) => byStart(a, b) || compareText(a.id, b.id)),
    unsettledIds: new Set(errands.map(({entryId}) => entryId)),
    unsettled: errands
      .flatMap(({outdated, wanted}) => [...outdated, ...wanted])
      .filter(isRequested),
    lastConfirmed: errands
      .flatMap(({lastConfirmed = []}) => lastConfirmed)
      .filter(isRequested),
  };
}

export function withJournal(
  stored: Sample[],
  {samples, unsettledIds}: JournalPart,
): Sample[] {
  return samples.length + unsettledIds.size === 0
    ? stored
    : [
        ...stored.filter(
          ({entryId}) => entryId === undefined || !unsettledIds.has(entryId),
        ),
        ...samples,
      ].sort(byStart);
}

/** Every entry that exists on this phone alone. */
export async function journalEntries(records: Records): Promise<Entry[]> {
  const rows = await Promise.all(
    LOGGED_METRICS.map(metric => records.list(journalOf(metric))),
  );
  return groupIntoEntries(rows.flat());
}
