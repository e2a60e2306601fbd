import type {Workout} from '../../models/workout';
import {byStart, clusterSpans, overlapMs} from '../calendar/spans';
import {compareText} from '../collections';

const lengthMs = ({start, end}: Workout): number => end - start;

function isSameOuting(a: Workout, b: Workout): boolean {
  const isRepeat = a.start === b.start && a.end === b.end;
  return (
    (a.source !== b.source || isRepeat) &&
    (a.sport === b.sport || a.sport === 'other' || b.sport === 'other') &&
    overlapMs(a, b) * 2 >= Math.min(lengthMs(a), lengthMs(b))
  );
}

function bestFirst(a: Workout, b: Workout): number {
  return (
    Number(b.route !== 'absent') - Number(a.route !== 'absent') ||
    Number(b.meanHeartRate !== undefined) -
      Number(a.meanHeartRate !== undefined) ||
    lengthMs(b) - lengthMs(a) ||
    compareText(a.id, b.id)
  );
}

/** Keeps the best recording of each outing, in order of start. */
export function withoutDuplicates(workouts: readonly Workout[]): Workout[] {
  return clusterSpans(workouts).flatMap(({items}) => {
    const kept: Workout[] = [];
    for (const workout of items.sort(bestFirst)) {
      if (!kept.some(other => isSameOuting(other, workout))) {
        kept.push(workout);
      }
    }
    return kept.sort(byStart);
  });
}
