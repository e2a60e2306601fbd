import type {LocalDate} from '../../models/time';
import type {Workout} from '../../models/workout';
import type {WorkoutSummary} from '../../models/workoutSummary';
import {
  getCoverage,
  getMeanHeartRate,
  getPeakHeartRate,
  MIN_COVERAGE,
} from './heartRate';
import {computeTrainingLoad, type LoadInput} from './trainingLoad';
import {computeZoneTimes} from './zones';

export function summariseWorkout(
  workout: Workout,
  date: LocalDate,
  input: Omit<LoadInput, 'sport' | 'activeS'>,
): WorkoutSummary {
  const {sport, activeS} = workout;
  const {histogram, maxBpm} = input;
  return {
    ...workout,
    date,
    load: computeTrainingLoad({...input, sport, activeS}),
    meanHeartRate: workout.meanHeartRate ?? getMeanHeartRate(histogram),
    peakHeartRate: getPeakHeartRate(histogram),
    zones:
      maxBpm !== undefined && getCoverage(histogram, activeS) >= MIN_COVERAGE
        ? computeZoneTimes(histogram, activeS, maxBpm)
        : undefined,
  };
}
