import type {Workout} from '../../models/workout';
import {sum} from '../stats';

export function sumActiveMinutes(
  workouts: readonly Pick<Workout, 'activeS'>[],
): number {
  return sum(workouts.map(({activeS}) => activeS)) / 60;
}
