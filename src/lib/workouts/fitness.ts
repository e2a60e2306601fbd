import type {DateRange, LocalDate} from '../../models/time';
import type {FitnessDay, WorkoutSummary} from '../../models/workoutSummary';
import {datesIn} from '../calendar/ranges';

export const FITNESS_TIME_CONSTANT_DAYS = 42;
const FATIGUE_TIME_CONSTANT_DAYS = 7;
const FITNESS_GAIN = 1 - Math.exp(-1 / FITNESS_TIME_CONSTANT_DAYS);
const FATIGUE_GAIN = 1 - Math.exp(-1 / FATIGUE_TIME_CONSTANT_DAYS);

/** Exponential moving averages of daily load, from 0 before `range.from`. Rest days count as 0. */
export function computeFitness(
  workouts: readonly Pick<WorkoutSummary, 'date' | 'load'>[],
  range: DateRange,
): FitnessDay[] {
  const loadByDate = new Map<LocalDate, number>();
  for (const {date, load} of workouts) {
    loadByDate.set(date, (loadByDate.get(date) ?? 0) + load.value);
  }
  let fitness = 0;
  let fatigue = 0;
  return datesIn(range).map(date => {
    const load = loadByDate.get(date) ?? 0;
    fitness += (load - fitness) * FITNESS_GAIN;
    fatigue += (load - fatigue) * FATIGUE_GAIN;
    return {date, load, fitness, fatigue, form: fitness - fatigue};
  });
}
