import {addDays} from '../../lib/calendar/dates';
import {daysEnding} from '../../lib/calendar/ranges';
import {valuesIn} from '../../lib/health/series';
import {median} from '../../lib/stats';
import {summariseWorkout} from '../../lib/workouts/summary';
import {getMaxHeartRate} from '../../lib/workouts/zones';
import type {DateRange} from '../../models/time';
import type {MaxHeartRate, WorkoutSummary} from '../../models/workoutSummary';
import type {Core} from '../core';
import {loadAboutYou} from '../focus/aboutYou';
import type {WorkoutRead} from '../health/readWorkouts';
import {breathe, type TaskOptions} from '../tasks';
import {loadExertions} from './exertionCache';

const RESTING_WINDOW_DAYS = 28;

export interface WorkoutSummaryRead extends WorkoutRead {
  workouts: WorkoutSummary[];
  /** The maximum that zones and load are based on. */
  maxHeartRate?: MaxHeartRate;
}

/**
 * Oldest first, with duplicates merged. Reads no route, and each workout's heart
 * rate only once. A day whose heart rate could not be read is `unreadable`.
 */
export async function loadWorkoutSummaries(
  core: Core,
  range: DateRange,
  options: TaskOptions = {},
): Promise<WorkoutSummaryRead> {
  const {health, calendar} = core;
  const {signal} = options;
  const [{workouts, ...state}, aboutYou] = await Promise.all([
    health.workouts(range, {signal}),
    loadAboutYou(core),
  ]);
  const maxHeartRate = getMaxHeartRate(
    aboutYou.maxHeartRate,
    aboutYou.ageYears,
  );
  if (workouts.length === 0) {
    options.onProgress?.(1);
    return {...state, workouts: [], maxHeartRate};
  }
  const from = calendar.dateOf(workouts[0].start);
  const to = calendar.dateOf(workouts[workouts.length - 1].end);
  const [{exertionById, fault}, restingDays] = await Promise.all([
    loadExertions(core, workouts, {from, to}, options),
    health.days(
      'restingHeartRate',
      {from: addDays(from, -RESTING_WINDOW_DAYS), to},
      {signal},
    ),
  ]);
  const summaries: WorkoutSummary[] = [];
  const unreadable = new Set(state.unreadable);
  for (const workout of workouts) {
    await breathe(signal);
    const date = calendar.dateOf(workout.start);
    const exertion = exertionById.get(workout.id);
    if (!exertion || (restingDays.fault && restingDays.unreadable.has(date))) {
      unreadable.add(date);
    }
    summaries.push(
      summariseWorkout(workout, date, {
        histogram: exertion?.histogram ?? [],
        effort: exertion?.effort,
        sex: aboutYou.sex,
        maxBpm: maxHeartRate?.bpm,
        restingBpm: median(
          valuesIn(restingDays, daysEnding(date, RESTING_WINDOW_DAYS)),
        ),
      }),
    );
  }
  return {
    ...state,
    fault: state.fault ?? fault ?? restingDays.fault,
    unreadable,
    maxHeartRate,
    workouts: summaries,
  };
}
