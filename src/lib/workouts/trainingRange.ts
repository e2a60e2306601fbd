import type {DateRange, LocalDate} from '../../models/time';
import {earlierOf, laterOf} from '../calendar/dates';
import {daysEnding} from '../calendar/ranges';

/** Each workout's heart rate is a separate store read, and Health Connect allows 2,000 in 15 minutes. */
const MAX_WORKOUT_COUNT = 400;
const MIN_DAY_COUNT = 366;

/**
 * The part of `range` that load, zones and fitness cover: its last year or its
 * last 400 workouts, whichever is longer. `workoutDates` has one sorted entry per workout.
 */
export function getTrainingRange(
  range: DateRange,
  workoutDates: readonly LocalDate[],
): DateRange {
  if (workoutDates.length <= MAX_WORKOUT_COUNT) {
    return range;
  }
  const from = earlierOf(
    workoutDates[workoutDates.length - MAX_WORKOUT_COUNT],
    daysEnding(range.to, MIN_DAY_COUNT).from,
  );
  return {from: laterOf(range.from, from), to: range.to};
}
