import {addDays} from '../../lib/calendar/dates';
import {daysEnding, oneDay} from '../../lib/calendar/ranges';
import {sortIntoDays} from '../../lib/calendar/sortIntoDays';
import {touchesSpan} from '../../lib/calendar/spans';
import type {DayReducer} from '../../lib/health/dayReducer';
import {getEntryTime, groupIntoEntries} from '../../lib/log/entries';
import {LIFE_STAGE_METRICS} from '../../lib/log/entryKinds';
import {isSymptom, SYMPTOM_DURATION_MIN} from '../../lib/symptoms/symptoms';
import type {MetricId} from '../../models/catalogue';
import type {ReadState} from '../../models/days';
import type {Entry, Sample} from '../../models/sample';
import type {DateRange, Instant} from '../../models/time';
import type {Core} from '../core';
import {LOGGED_METRICS, readJournal, withJournal} from '../health/journal';

const LISTED_METRICS = LOGGED_METRICS.filter(
  metric => !LIFE_STAGE_METRICS.includes(metric),
);
const RECENT_DAY_COUNT = 30;
const MAX_SYMPTOM_DAYS = SYMPTOM_DURATION_MIN.max / (24 * 60);

export interface EntryReference {
  entryId: string;
  /** The start of any of the entry's readings. */
  start: Instant;
}

export interface OwnEntries {
  /** Newest first. */
  entries: Entry[];
  /** Set if the store could not be read, so that `entries` may be incomplete. */
  failedRead?: ReadState;
}

function createOwnSampleReducer(metric: MetricId): DayReducer<Sample[]> {
  return {
    name: 'ownSamples',
    metric,
    reachDays: 0,
    reduce: (samples, calendar) =>
      sortIntoDays(
        samples.filter(({entryId}) => entryId !== undefined),
        calendar,
      ),
  };
}

/** Samples entered in this app that start in `range`, through the day cache. */
export async function loadOwnSamples(
  core: Core,
  metric: MetricId,
  range: DateRange,
): Promise<ReadState & {samples: Sample[]}> {
  const {days, access, fault} = await core.health.reduce(
    createOwnSampleReducer(metric),
    range,
  );
  const samples = [...days.values()].flat();
  if (!fault) {
    return {access, samples};
  }
  // During a fault a cached day is returned as it was, without later journal changes.
  const journal = await readJournal(
    core.records,
    metric,
    core.calendar.spanOf(range),
  );
  const journalIds = new Set(journal.samples.map(({entryId}) => entryId));
  const stored = samples.filter(({entryId}) => !journalIds.has(entryId));
  return {access, fault, samples: withJournal(stored, journal)};
}

/** The most days by which an entry of `metric` can start before it ends. */
function getLookbackDays(metric: MetricId): number {
  if (isSymptom(metric)) {
    return MAX_SYMPTOM_DAYS;
  }
  return metric === 'sleep' || metric === 'exercise' ? 1 : 0;
}

/** A superset of the entries that overlap `range`. */
async function loadEntriesAround(
  core: Core,
  {from, to}: DateRange,
  metrics: readonly MetricId[] = LISTED_METRICS,
): Promise<OwnEntries> {
  const reads = await Promise.all(
    metrics.map(metric =>
      loadOwnSamples(core, metric, {
        from: addDays(from, -getLookbackDays(metric)),
        to,
      }),
    ),
  );
  const failed = reads.find(({fault}) => fault);
  return {
    entries: groupIntoEntries(reads.flatMap(({samples}) => samples)).sort(
      (a, b) => getEntryTime(b) - getEntryTime(a),
    ),
    failedRead: failed && {access: failed.access, fault: failed.fault},
  };
}

/** The user's own entries that are dated in `range`, or last into it. Only readings of `metrics` are read. */
export async function loadOwnEntries(
  core: Core,
  range: DateRange,
  metrics?: readonly MetricId[],
): Promise<OwnEntries> {
  const {entries, failedRead} = await loadEntriesAround(core, range, metrics);
  const span = core.calendar.spanOf(range);
  return {
    entries: entries.filter(entry =>
      touchesSpan(
        {start: getEntryTime(entry), end: entry.readings[0].end},
        span,
      ),
    ),
    failedRead,
  };
}

export async function loadEntry(
  core: Core,
  {entryId, start}: EntryReference,
): Promise<Entry | undefined> {
  const {entries} = await loadEntriesAround(
    core,
    oneDay(core.calendar.dateOf(start)),
  );
  return entries.find(({id}) => id === entryId);
}

export async function loadRecentOwnSamples(
  core: Core,
  metric: MetricId,
): Promise<Sample[]> {
  return (
    await loadOwnSamples(
      core,
      metric,
      daysEnding(core.today(), RECENT_DAY_COUNT),
    )
  ).samples;
}

/** Includes doses that other apps recorded. */
export async function loadRecentDoses(core: Core): Promise<Sample[]> {
  const span = core.calendar.spanOf(daysEnding(core.today(), RECENT_DAY_COUNT));
  return (await core.health.samples('medicationDose', span)).samples;
}
