import {
  datesIn,
  dayCount,
  includesDate,
  sharedDays,
  widen,
} from '../../lib/calendar/ranges';
import {sortIntoDays} from '../../lib/calendar/sortIntoDays';
import {clusterSpans} from '../../lib/calendar/spans';
import {isDefined, mapValues, sortedByKey} from '../../lib/collections';
import type {DayReducer} from '../../lib/health/dayReducer';
import {
  addTotals,
  sleepMinutes,
  summaryReducer,
  totalByDay,
} from '../../lib/health/summarise';
import {SLEEP_DAYS} from '../../lib/sleep/sleepDays';
import {clamp, extent, sum} from '../../lib/stats';
import {METRICS, type MetricId} from '../../models/catalogue';
import type {DayMap, DaySeries, DaySummary} from '../../models/days';
import {DAY_MS, type DateRange} from '../../models/time';
import type {TaskOptions} from '../tasks';
import type {DayView} from './dayCache';
import {faultOf} from './faults';
import {readJournal, type JournalPart} from './journal';
import type {HealthParts} from './parts';
import {readSamples} from './readSamples';
import {readWorkouts} from './readWorkouts';
import {standingOf, storedDays} from './storedDays';

/** Journal entries further apart than this are recomputed in separate store reads. */
const MAX_JOURNAL_GAP_MS = 14 * DAY_MS;
const DAYS_PER_MONTH = 31;
const MAX_BATCH_MONTH_COUNT = 6;
const TARGET_BATCH_SAMPLE_COUNT = 2000;

function reducerView<T>(
  {reader}: HealthParts,
  {metric, name, reachDays, reduce}: DayReducer<T>,
): DayView<T> {
  const isDense = ['spread', 'level', 'asleep'].includes(
    METRICS[metric].summary,
  );
  // Each read counts towards Health Connect's quota, so batches grow while samples are sparse.
  let batchMonthCount = isDense ? 1 : MAX_BATCH_MONTH_COUNT;
  return {
    kind: metric,
    name,
    reachDays,
    getBatchMonthCount: () => batchMonthCount,
    async load(range, calendar) {
      const samples = await reader.samples(
        metric,
        calendar.spanOf(widen(range, reachDays)),
      );
      const monthlySampleCount =
        (samples.length * DAYS_PER_MONTH) / dayCount(range);
      batchMonthCount = clamp(
        Math.floor(TARGET_BATCH_SAMPLE_COUNT / monthlySampleCount),
        1,
        MAX_BATCH_MONTH_COUNT,
      );
      return reduce(samples, calendar);
    },
  };
}

function summaryView(
  parts: HealthParts,
  metric: MetricId,
): DayView<DaySummary> {
  const sampled = reducerView(parts, summaryReducer(metric));
  if (!parts.reader.aggregates(metric)) {
    return sampled;
  }
  return {
    ...sampled,
    getBatchMonthCount: () => MAX_BATCH_MONTH_COUNT,
    async load(range, calendar) {
      const buckets = await parts.reader.aggregate(
        metric,
        calendar.boundariesOf(range),
      );
      return new Map(
        buckets.map(({start, ...summary}) => [calendar.dateOf(start), summary]),
      );
    },
  };
}

/** Where the store may not be read at all, a day that the user logged is known from the journal. */
function overlaid<T>(
  stored: DaySeries<T>,
  days: DayMap<T>,
  range: DateRange,
): DaySeries<T> {
  const journalAlone = !stored.fault || stored.fault === 'unavailable';
  return {
    ...stored,
    days: mapValues(days, (day, date) =>
      includesDate(range, date) ? day : undefined,
    ),
    unreadable: journalAlone
      ? new Set([...stored.unreadable].filter(date => !days.has(date)))
      : stored.unreadable,
  };
}

/** The parts of `range` whose values depend on journal entries. */
async function findJournalRanges<T>(
  parts: HealthParts,
  {metric, reachDays}: DayReducer<T>,
  range: DateRange,
): Promise<DateRange[]> {
  const calendar = parts.calendar();
  const span = calendar.spanOf(widen(range, reachDays));
  const {samples, unsettled} = await readJournal(parts.records, metric, span);
  return clusterSpans([...samples, ...unsettled], MAX_JOURNAL_GAP_MS)
    .map(({start, end}) => ({
      from: calendar.dateOf(start),
      to: calendar.dateOf(Math.min(end, span.end)),
    }))
    .map(entryRange => sharedDays(range, widen(entryRange, reachDays)))
    .filter(isDefined);
}

/** The cache holds only store data, so days with journal entries are recomputed from both sources. */
async function mergeJournalDays<T>(
  parts: HealthParts,
  reducer: DayReducer<T>,
  stored: DaySeries<T>,
  range: DateRange,
): Promise<DaySeries<T>> {
  const journalRanges = await findJournalRanges(parts, reducer, range);
  if (journalRanges.length === 0) {
    return stored;
  }
  const calendar = parts.calendar();
  const days = new Map(stored.days);
  let {fault} = stored;
  for (const journalRange of journalRanges) {
    const read = await readSamples(
      parts,
      reducer.metric,
      calendar.spanOf(widen(journalRange, reducer.reachDays)),
    );
    fault ??= read.fault;
    // After a store fault `read` lacks the store's samples, so cached days take precedence.
    if (read.fault === undefined) {
      datesIn(journalRange).forEach(date => days.delete(date));
    }
    for (const [date, day] of reducer.reduce(read.samples, calendar)) {
      if (includesDate(journalRange, date) && !days.has(date)) {
        days.set(date, day);
      }
    }
  }
  return overlaid({...stored, fault}, sortedByKey(days), range);
}

/** The amounts that the store's totals still include of entries with a pending write. */
async function readUnsettledTotals(
  parts: HealthParts,
  metric: MetricId,
  {unsettled, unsettledIds, lastConfirmed}: JournalPart,
): Promise<DayMap> {
  const times = extent(unsettled.map(({start}) => start));
  const samples = times
    ? await parts.reader
        .samples(metric, {start: times.min, end: times.max + 1})
        .catch((error: unknown) => void faultOf(error))
    : [];
  // During a store fault the totals are cached, and include what the store last confirmed.
  return totalByDay(
    samples?.filter(
      ({entryId}) => entryId !== undefined && unsettledIds.has(entryId),
    ) ?? lastConfirmed,
    parts.calendar(),
  );
}

/** A store that counts no exercise minutes of its own has its workouts counted instead. */
async function storedTotals(
  parts: HealthParts,
  metric: MetricId,
  range: DateRange,
  options?: TaskOptions,
): Promise<DaySeries> {
  if (
    metric !== 'exercise' ||
    (await standingOf(parts, metric)).log?.firstStart !== undefined
  ) {
    return storedDays(parts, summaryView(parts, metric), range, options);
  }
  const {workouts, ...state} = await readWorkouts(parts, range, options);
  return {
    ...state,
    days: mapValues(sortIntoDays(workouts, parts.calendar()), day => ({
      value: sum(day.map(({activeS}) => activeS / 60)),
    })),
  };
}

async function readTotals(
  parts: HealthParts,
  metric: MetricId,
  range: DateRange,
  options?: TaskOptions,
): Promise<DaySeries> {
  const calendar = parts.calendar();
  const journal = await readJournal(
    parts.records,
    metric,
    calendar.spanOf(range),
  );
  const stored = await storedTotals(parts, metric, range, options);
  if (journal.samples.length + journal.unsettled.length === 0) {
    return stored;
  }
  const doubled = await readUnsettledTotals(parts, metric, journal);
  const others = mapValues(stored.days, (day, date) => {
    const own = doubled.get(date)?.value;
    const value = day.value - (own ?? 0);
    return own !== undefined && value < 1e-6 ? undefined : {value};
  });
  return overlaid(
    stored,
    addTotals(others, totalByDay(journal.samples, calendar)),
    range,
  );
}

export async function reduceDays<T>(
  parts: HealthParts,
  reducer: DayReducer<T>,
  range: DateRange,
  options?: TaskOptions,
): Promise<DaySeries<T>> {
  return mergeJournalDays(
    parts,
    reducer,
    await storedDays(parts, reducerView(parts, reducer), range, options),
    range,
  );
}

export async function readDays(
  parts: HealthParts,
  metric: MetricId,
  range: DateRange,
  options?: TaskOptions,
): Promise<DaySeries> {
  const {summary} = METRICS[metric];
  if (summary === 'asleep' || summary === 'inBed') {
    const nights = await reduceDays(parts, SLEEP_DAYS, range, options);
    return {...nights, days: sleepMinutes(nights.days, summary)};
  }
  if (summary === 'total') {
    return readTotals(parts, metric, range, options);
  }
  return mergeJournalDays(
    parts,
    summaryReducer(metric),
    await storedDays(parts, summaryView(parts, metric), range, options),
    range,
  );
}
