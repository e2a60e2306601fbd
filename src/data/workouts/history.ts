import {earlierOf} from '../../lib/calendar/dates';
import type {Core} from '../core';
import type {WorkoutRead} from '../health/readWorkouts';
import type {TaskOptions} from '../tasks';

/** Every workout, oldest first. Reads no route and no sensor. */
export async function loadWorkoutHistory(
  core: Core,
  options?: TaskOptions,
): Promise<WorkoutRead> {
  const today = core.today();
  const firstDate = (await core.health.firstDate(['workouts'])) ?? today;
  const [history, {readableFrom}] = await Promise.all([
    core.health.workouts(
      {from: earlierOf(firstDate, today), to: today},
      options,
    ),
    core.health.stateOf('workouts'),
  ]);
  return {...history, readableFrom};
}
