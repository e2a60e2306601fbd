import {byStart, touchesSpan} from '../../src/lib/calendar/spans';
import {firstIndexFrom, groupBy, mapValues} from '../../src/lib/collections';
import type {Sample} from '../../src/models/sample';
import type {TimeSpan} from '../../src/models/time';
import type {RoutePoint, Workout} from '../../src/models/workout';
import type {Characteristics} from '../../src/services/healthStore';
import type {HealthSource} from './source';

export interface SourceData {
  person?: Characteristics;
  samples?: Sample[];
  workouts?: Workout[];
  routes?: Record<string, RoutePoint[]>;
}

function startingIn<Item extends TimeSpan>(
  sorted: Item[],
  {start, end}: TimeSpan,
): Item[] {
  return sorted.slice(
    firstIndexFrom(sorted, start, item => item.start),
    firstIndexFrom(sorted, end, item => item.start),
  );
}

export function memorySource(data: SourceData = {}): HealthSource {
  const workouts = [...(data.workouts ?? [])].sort(byStart);
  const workoutsById = new Map(workouts.map(workout => [workout.id, workout]));
  const metrics = mapValues(
    groupBy(data.samples ?? [], sample => sample.metric),
    samples => ({
      sorted: samples.sort(byStart),
      longestMs: samples.reduce(
        (longest, {start, end}) => Math.max(longest, end - start),
        0,
      ),
    }),
  );
  return {
    person: data.person ?? {},
    samples(metric, span) {
      const {sorted = [], longestMs = 0} = metrics.get(metric) ?? {};
      return startingIn(sorted, {
        start: span.start - longestMs,
        end: span.end,
      }).filter(sample => touchesSpan(sample, span));
    },
    workouts: span => startingIn(workouts, span),
    workout: id => workoutsById.get(id),
    route: id => data.routes?.[id] ?? [],
    firstStart: kind =>
      (kind === 'workouts' ? workouts : metrics.get(kind)?.sorted)?.[0]?.start,
  };
}
