import {startOfMonth} from '../../lib/calendar/dates';
import {chunk, groupBy} from '../../lib/collections';
import {buildHeartRateHistogram} from '../../lib/workouts/heartRate';
import type {DaySeries, StoreFault} from '../../models/days';
import type {DateRange, LocalDate} from '../../models/time';
import type {Workout} from '../../models/workout';
import type {HeartRateHistogram} from '../../models/workoutSummary';
import type {Core} from '../core';
import {faultOf} from '../health/faults';
import {
  breathe,
  createQueue,
  loadOnce,
  type Queue,
  type TaskOptions,
} from '../tasks';

const CACHE_NAMESPACE = 'workouts/exertion1';
const READ_BATCH_SIZE = 8;

/** The sensor data behind load and zones. It does not depend on the user's settings. */
export interface Exertion {
  histogram: HeartRateHistogram;
  effort?: number;
}

interface CacheEntry extends Exertion {
  /** Changes when the workout does, or when samples arrive on its days. */
  fingerprint: string;
}

type MonthEntries = Partial<Record<string, CacheEntry>>;

interface CachedMonth {
  entries: MonthEntries;
  /** True while `entries` holds changes that are not stored yet. */
  isDirty: boolean;
  /** Serialises refreshes, so that concurrent callers do not read the same series twice. */
  enqueue: Queue;
}

/** Decrypting is slow, so each month is read from storage once per core. */
const monthsByCore = new WeakMap<Core, Map<LocalDate, Promise<CachedMonth>>>();

export interface ExertionRead {
  exertionById: Map<string, Exertion | undefined>;
  fault?: StoreFault;
}

/** Returns `cached` if it is current, else reads the sensors that have data on the workout's days. */
async function refreshEntry(
  {health, calendar}: Core,
  workout: Workout,
  dailySensors: readonly DaySeries[],
  cached: CacheEntry | undefined,
): Promise<CacheEntry> {
  const dates = [calendar.dateOf(workout.start), calendar.dateOf(workout.end)];
  const [heartRateStamp, effortStamp] = dailySensors.map(({days}) =>
    dates.map(date => days.get(date)?.value ?? '').join(''),
  );
  const fingerprint = `${workout.end}/${workout.activeS}/${heartRateStamp}/${effortStamp}`;
  if (cached?.fingerprint === fingerprint) {
    return cached;
  }
  // The span is half-open, and a sample at the workout's last instant belongs to it.
  const span = {start: workout.start, end: workout.end + 1};
  const [heartRates, efforts] = await Promise.all([
    heartRateStamp ? health.workoutSeries(workout, 'heartRate', span) : [],
    effortStamp ? health.workoutSeries(workout, 'workoutEffort') : [],
  ]);
  return {
    fingerprint,
    histogram: buildHeartRateHistogram(heartRates, workout),
    effort: efforts.pop()?.value,
  };
}

function loadCachedMonth(core: Core, month: LocalDate): Promise<CachedMonth> {
  const months =
    monthsByCore.get(core) ?? new Map<LocalDate, Promise<CachedMonth>>();
  monthsByCore.set(core, months);
  return loadOnce(months, month, async () => {
    const [entries = {}] = await core.cache.read<MonthEntries>(
      CACHE_NAMESPACE,
      [month],
    );
    return {entries, isDirty: false, enqueue: createQueue()};
  });
}

async function refreshMonth(
  core: Core,
  cached: CachedMonth,
  workouts: readonly Workout[],
  dailySensors: readonly DaySeries[],
  signal?: AbortSignal,
): Promise<void> {
  const {entries} = cached;
  for (const batch of chunk(workouts, READ_BATCH_SIZE)) {
    await breathe(signal);
    const refreshed = await Promise.all(
      batch.map(workout =>
        refreshEntry(core, workout, dailySensors, entries[workout.id]),
      ),
    );
    batch.forEach(({id}, index) => {
      cached.isDirty ||= entries[id] !== refreshed[index];
      entries[id] = refreshed[index];
    });
  }
}

/** Reads through a cache with one value per month. After a store fault, only cached entries are returned. */
export async function loadExertions(
  core: Core,
  workouts: readonly Workout[],
  range: DateRange,
  {signal, onProgress}: TaskOptions = {},
): Promise<ExertionRead> {
  const dailySensors = await Promise.all([
    core.health.days('heartRate', range, {signal}),
    core.health.days('workoutEffort', range, {signal}),
  ]);
  const months = [
    ...groupBy(workouts, ({start}) =>
      startOfMonth(core.calendar.dateOf(start)),
    ),
  ];
  const exertionById = new Map<string, Exertion | undefined>();
  let fault = dailySensors[0].fault;

  for (const [monthIndex, [month, monthWorkouts]] of months.entries()) {
    const cached = await loadCachedMonth(core, month);
    if (!fault) {
      try {
        await cached.enqueue(() =>
          refreshMonth(core, cached, monthWorkouts, dailySensors, signal),
        );
      } catch (error) {
        fault = faultOf(error);
      }
    }
    monthWorkouts.forEach(({id}) => exertionById.set(id, cached.entries[id]));
    if (cached.isDirty) {
      cached.isDirty = false;
      await core.cache.write([
        {folder: CACHE_NAMESPACE, name: month, value: cached.entries},
      ]);
    }
    onProgress?.((monthIndex + 1) / months.length);
  }
  return {exertionById, fault};
}
