import {byStart, touchesSpan} from '../../lib/calendar/spans';
import {toBucketRuns, toSample} from '../../lib/health/storeRows';
import {toWorkout} from '../../lib/health/workoutRows';
import {METRICS, type MetricId} from '../../models/catalogue';
import type {Platform, StoreType} from '../../models/metric';
import type {Sample} from '../../models/sample';
import type {Instant, TimeSpan} from '../../models/time';
import type {SensorValue, Workout} from '../../models/workout';
import type {Bucket, HealthStoreBridge} from '../../services/healthStore';
import {breathe} from '../tasks';
import {callStore, StoreError} from './faults';

/** The bridge's reads, whole and in the catalogue's terms. Nothing here is cached. */
export interface StoreReader {
  aggregates(metric: MetricId): boolean;
  aggregate(
    metric: MetricId,
    boundaries: readonly Instant[],
  ): Promise<Bucket[]>;
  samples(metric: MetricId, span: TimeSpan): Promise<Sample[]>;
  workouts(span: TimeSpan): Promise<Workout[]>;
  workoutSeries(
    workout: Workout,
    metric: MetricId,
    span: TimeSpan,
  ): Promise<SensorValue[]>;
}

async function eachPage<Row>(
  readPage: (page: string) => Promise<{rows: Row[]; nextPage?: string}>,
  take: (row: Row) => void,
): Promise<void> {
  let page = '';
  do {
    const wanted = page;
    const {rows, nextPage} = await callStore(() => readPage(wanted));
    rows.forEach(take);
    page = nextPage ?? '';
    await breathe();
  } while (page !== '');
}

export function createStoreReader(
  bridge: HealthStoreBridge,
  platform: Platform,
): StoreReader {
  function typeOf(metric: MetricId): StoreType {
    const type = METRICS[metric][platform];
    if (!type) {
      throw new StoreError('unavailable');
    }
    return type;
  }

  return {
    aggregates(metric) {
      const {summary, [platform]: type} = METRICS[metric];
      return (
        type?.aggregates === true &&
        (summary === 'total' || summary === 'spread')
      );
    },
    async aggregate(metric, boundaries) {
      const {name, unit = '', scale = 1} = typeOf(metric);
      const buckets = await callStore(() =>
        bridge.aggregate(
          name,
          unit,
          METRICS[metric].summary,
          toBucketRuns(boundaries),
        ),
      );
      return scale === 1
        ? buckets
        : buckets.map(({start, value, min, max}) => ({
            start,
            value: value * scale,
            min: min && min * scale,
            max: max && max * scale,
          }));
    },
    async samples(metric, span) {
      const type = typeOf(metric);
      const samples: Sample[] = [];
      await eachPage(
        page =>
          bridge.readSamples(
            type.name,
            type.unit ?? '',
            span.start,
            span.end,
            page,
          ),
        row => {
          const sample = toSample(row, metric, type);
          if (sample && touchesSpan(sample, span)) {
            samples.push(sample);
          }
        },
      );
      return samples.sort(byStart);
    },
    async workouts({start, end}) {
      const workouts: Workout[] = [];
      await eachPage(
        page => bridge.readWorkouts(start, end, page),
        row => workouts.push(toWorkout(row, platform)),
      );
      return workouts.sort(byStart);
    },
    async workoutSeries(workout, metric, {start, end}) {
      const {name, unit = '', scale = 1} = typeOf(metric);
      const rows = await callStore(() =>
        bridge.readWorkoutSeries(workout.id, name, unit, start, end),
      );
      return (
        scale === 1
          ? rows
          : rows.map(row => ({...row, value: row.value * scale}))
      ).sort(byStart);
    },
  };
}
