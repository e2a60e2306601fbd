import {byStart} from '../../src/lib/calendar/spans';
import type {DataKind, MetricId} from '../../src/models/catalogue';
import type {Sample} from '../../src/models/sample';
import {DAY_MS, type Instant, type TimeSpan} from '../../src/models/time';
import type {RoutePoint, Workout} from '../../src/models/workout';
import type {Access} from './access';
import type {StoreConditions} from './conditions';
import {workoutTypeName, type KnownType} from './knownTypes';
import {memorySource, type SourceData} from './memorySource';
import type {HealthSource} from './source';

export const EVER: TimeSpan = {start: -Infinity, end: Infinity};

const LONGEST_STEP_MS = 32 * DAY_MS;
export const ONGOING = new Set<MetricId>([
  'pregnancy',
  'lactation',
  'contraceptive',
]);

/** What other apps have put in the store by now, as far as the app may see it. */
export interface Contents {
  /** In order of start. */
  samples(type: KnownType, span: TimeSpan): Sample[];
  /** The same, a few weeks at a time, for a span of any length. */
  batches(type: KnownType, span: TimeSpan): Iterable<Sample[]>;
  workouts(span: TimeSpan): Workout[];
  workout(id: string): Workout | undefined;
  firstWorkout(): Workout | undefined;
  route(workoutId: string): RoutePoint[];
  add(data: SourceData): void;
  remove(ids: string[]): void;
  /** The store as it is at another time. */
  at(moment: Instant): Contents;
}

export function appearsAt(item: TimeSpan & {metric?: MetricId}): Instant {
  return item.metric && ONGOING.has(item.metric) ? item.start : item.end;
}

// The first steps are short, since many callers want only the first sample.
function* steps({start, end}: TimeSpan): Generator<TimeSpan> {
  let stepMs = DAY_MS;
  for (let from = start; from < end;) {
    yield {start: from, end: Math.min(end, from + stepMs)};
    from += stepMs;
    stepMs = Math.min(2 * stepMs, LONGEST_STEP_MS);
  }
}

export function createContents(
  source: HealthSource,
  conditions: StoreConditions,
  access: Access,
  clock: () => Instant,
): Contents {
  const sources = [source];
  const removed = new Set<string>();

  function view(now: () => Instant): Contents {
    function narrow(span: TimeSpan, name: string, kinds: DataKind[]): TimeSpan {
      const first = Math.min(
        ...sources.flatMap(each =>
          kinds.map(kind => each.firstStart(kind) ?? Infinity),
        ),
      );
      return {
        start: Math.max(span.start, first, access.shownFrom(name)),
        end: Math.min(span.end, now() + 1),
      };
    }

    function present<Item extends Sample | Workout>(lists: Item[][]): Item[] {
      const moment = now();
      const items = lists.length === 1 ? lists[0] : lists.flat().sort(byStart);
      return items.filter(
        item =>
          (item.end <= moment || appearsAt(item) <= moment) &&
          (removed.size === 0 || !removed.has(item.id)),
      );
    }

    function samples({name, metrics}: KnownType, asked: TimeSpan): Sample[] {
      const span = narrow(asked, name, metrics);
      return span.start < span.end
        ? present(
            sources.flatMap(each => metrics.map(id => each.samples(id, span))),
          )
        : [];
    }

    const workoutSpan = (span: TimeSpan): TimeSpan =>
      narrow(span, workoutTypeName(conditions.platform), ['workouts']);

    function workouts(asked: TimeSpan): Workout[] {
      const span = workoutSpan(asked);
      return span.start < span.end
        ? present(sources.map(each => each.workouts(span)))
        : [];
    }

    const holderOf = (id: string): HealthSource | undefined =>
      sources.find(each => each.workout(id));

    return {
      samples,
      workouts,
      *batches(type, asked) {
        const span = narrow(asked, type.name, type.metrics);
        for (const step of steps(span)) {
          const batch = samples(type, step);
          yield step.start === span.start
            ? batch
            : batch.filter(sample => sample.start >= step.start);
        }
      },
      workout(id) {
        const workout = holderOf(id)?.workout(id);
        return workout && workoutSpan(workout).start === workout.start
          ? present([[workout]])[0]
          : undefined;
      },
      firstWorkout() {
        for (const step of steps(workoutSpan(EVER))) {
          const found = workouts(step);
          if (found.length > 0) {
            return found[0];
          }
        }
        return undefined;
      },
      route: id => holderOf(id)?.route(id) ?? [],
      add(data) {
        sources.push(memorySource(data));
      },
      remove: ids => ids.forEach(id => removed.add(id)),
      at: moment => view(() => moment),
    };
  }

  return view(clock);
}
