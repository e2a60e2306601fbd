import type {Calendar} from '../../lib/calendar/calendar';
import {isDefined} from '../../lib/collections';
import {typeNames} from '../../lib/health/accessRequest';
import type {DayReducer} from '../../lib/health/dayReducer';
import {extent} from '../../lib/stats';
import type {DataKind, MetricId} from '../../models/catalogue';
import type {DaySeries, ReadState} from '../../models/days';
import type {Platform} from '../../models/metric';
import type {Entry} from '../../models/sample';
import type {DateRange, Instant, LocalDate, TimeSpan} from '../../models/time';
import type {RoutePoint, SensorValue, Workout} from '../../models/workout';
import type {Services} from '../../services';
import type {Characteristics} from '../../services/healthStore';
import type {RecordChange, Records} from '../storage/records';
import type {Vault} from '../storage/vault';
import {createQueue, type TaskOptions} from '../tasks';
import {createStoreAccess, isReadable} from './access';
import {createChangeTracker} from './changeTracker';
import {createDayCache} from './dayCache';
import {changeEntry, runErrand} from './entries';
import {callStore, faultOf} from './faults';
import {ERRANDS, readJournal} from './journal';
import type {HealthParts} from './parts';
import {readDays, reduceDays} from './readDays';
import {
  readBuckets,
  readSamples,
  type BucketRead,
  type SampleRead,
} from './readSamples';
import {readWorkouts, type WorkoutRead} from './readWorkouts';
import {standingOf} from './storedDays';
import {createStoreReader} from './storeReader';

/** The kinds whose arrival is worth waking the app for. */
const OBSERVED: DataKind[] = [
  'steps',
  'activeEnergy',
  'exercise',
  'sleep',
  'water',
  'weight',
  'restingHeartRate',
  'menstrualFlow',
  'workouts',
];

/**
 * The health store and the journal as one. A read that returns a `ReadState`
 * never rejects because of the store: it says what could not be read.
 */
export interface Health {
  platform: Platform;
  /** One cached figure a day, summed up as the catalogue says. */
  days(
    metric: MetricId,
    range: DateRange,
    options?: TaskOptions,
  ): Promise<DaySeries>;
  /** One cached value a day, by a reducer of the caller's own. */
  reduce<T>(
    reducer: DayReducer<T>,
    range: DateRange,
    options?: TaskOptions,
  ): Promise<DaySeries<T>>;
  /** Single samples in order of start, never cached. Keep the span short for a dense metric. */
  samples(metric: MetricId, span: TimeSpan): Promise<SampleRead>;
  /** Totals or means between the boundaries, such as a day's hours. Never cached. */
  buckets(
    metric: MetricId,
    boundaries: readonly Instant[],
  ): Promise<BucketRead>;
  /** Cached, oldest first, with duplicates merged and no routes. */
  workouts(range: DateRange, options?: TaskOptions): Promise<WorkoutRead>;
  /** Empty if the metric may not be read. Rejects with a `StoreError`. */
  workoutSeries(
    workout: Workout,
    metric: MetricId,
    span?: TimeSpan,
  ): Promise<SensorValue[]>;
  /** Rejects with a `StoreError`. */
  route(workout: Workout, askConsent?: boolean): Promise<RoutePoint[]>;
  /** The first day with a record of any of the kinds. */
  firstDate(kinds: readonly DataKind[]): Promise<LocalDate | undefined>;
  characteristics(): Promise<Characteristics>;
  /**
   * Saving an id again replaces that entry. To edit, also give the entry as it was.
   * `relatedChanges` are committed atomically with the entry.
   */
  save(
    entry: Entry,
    before?: Entry,
    relatedChanges?: readonly RecordChange[],
  ): Promise<void>;
  remove(entry: Entry, relatedChanges?: readonly RecordChange[]): Promise<void>;
  stateOf(kind: DataKind): Promise<ReadState>;
  /** Shows the system's main sheet, or the kind's own if it has one. */
  requestAccess(kind?: DataKind): Promise<void>;
  /** Makes the next reads ask the store what changed, and retries waiting writes. */
  refresh(): Promise<void>;
}

interface Surroundings {
  services: Services;
  records: Records;
  cache: Vault;
  calendar(): Calendar;
  newId(): string;
  onChange(): void;
}

export async function openHealth({
  services,
  records,
  cache,
  calendar,
  newId,
  onChange,
}: Surroundings): Promise<Health> {
  const {healthStore: bridge, clock} = services;
  const platform = (await bridge.getStatus()).platform as Platform;
  const access = createStoreAccess(bridge, platform);
  const tracker = createChangeTracker({bridge, cache, clock, newId});
  const reader = createStoreReader(bridge, platform);
  const parts: HealthParts = {
    platform,
    bridge,
    reader,
    access,
    tracker,
    records,
    clock,
    calendar,
    dayCache: createDayCache(cache),
  };
  const inTurn = createQueue();

  bridge.onChange(({types}) => {
    tracker.doubt(types);
    onChange();
  });

  async function refresh(): Promise<void> {
    access.forget();
    tracker.doubt();
    await callStore(() => bridge.observe(typeNames(OBSERVED, platform))).catch(
      faultOf,
    );
    await inTurn(async () => {
      for (const errand of await records.list(ERRANDS)) {
        await runErrand(parts, errand);
      }
    });
    onChange();
  }

  async function firstStarts(kind: DataKind): Promise<(Instant | undefined)[]> {
    const {log} = await standingOf(parts, kind);
    const journal =
      kind === 'workouts'
        ? undefined
        : await readJournal(records, kind, {start: -Infinity, end: Infinity});
    return [log?.firstStart, journal?.samples[0]?.start];
  }

  return {
    platform,
    days: (metric, range, options) => readDays(parts, metric, range, options),
    reduce: (reducer, range, options) =>
      reduceDays(parts, reducer, range, options),
    samples: (metric, span) => readSamples(parts, metric, span),
    buckets: (metric, boundaries) => readBuckets(parts, metric, boundaries),
    workouts: (range, options) => readWorkouts(parts, range, options),
    async workoutSeries(workout, metric, span = workout) {
      return isReadable((await access.of(metric)).read)
        ? reader.workoutSeries(workout, metric, span)
        : [];
    },
    route: async (workout, askConsent = false) =>
      workout.route === 'absent'
        ? []
        : callStore(() => bridge.readRoute(workout.id, askConsent)),
    async firstDate(kinds) {
      const starts = extent(
        (await Promise.all(kinds.map(firstStarts))).flat().filter(isDefined),
      );
      return starts && calendar().dateOf(starts.min);
    },
    characteristics: () => bridge.readCharacteristics().catch(() => ({})),
    save: (entry, before, relatedChanges) =>
      inTurn(() =>
        changeEntry(
          parts,
          entry.id,
          before?.readings ?? [],
          entry.readings,
          relatedChanges,
        ),
      ),
    remove: (entry, relatedChanges) =>
      inTurn(() =>
        changeEntry(parts, entry.id, entry.readings, [], relatedChanges),
      ),
    async stateOf(kind) {
      const {log: _log, ...state} = await standingOf(parts, kind);
      return state;
    },
    async requestAccess(kind) {
      await access.request(kind).catch(faultOf);
      await refresh();
    },
    refresh,
  };
}
