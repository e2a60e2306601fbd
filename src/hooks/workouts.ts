import type {WorkoutRead} from '../data/health/readWorkouts';
import {
  loadRecoveryHours,
  loadWorkout,
  type WorkoutKey,
  type WorkoutResult,
} from '../data/workouts/detail';
import {loadWorkoutHistory} from '../data/workouts/history';
import {extendPhotoAccess, type PhotoAccess} from '../data/workouts/media';
import {requestRouteConsent} from '../data/workouts/recording';
import {addMonths, startOfMonth} from '../lib/calendar/dates';
import type {Workout} from '../models/workout';
import type {MediaAsset} from '../models/workoutRecording';
import type {WorkoutSummary} from '../models/workoutSummary';
import {
  useCoreAction,
  useCoreQuery,
  type Action,
  type Load,
} from './useCoreQuery';

/** This month and the last are shown first, and the whole history replaces them once it has loaded. */
export function useWorkoutHistory(): Load<WorkoutRead> {
  const recent = useCoreQuery(['workouts', 'recent'], (core, task) =>
    core.health.workouts(
      {from: addMonths(startOfMonth(core.today()), -1), to: core.today()},
      task,
    ),
  );
  const history = useCoreQuery(['workouts', 'history'], loadWorkoutHistory);
  return history.state === 'loading' && recent.data?.workouts.length
    ? recent
    : history;
}

export function useWorkout(key: WorkoutKey): Load<WorkoutResult> {
  return useCoreQuery(['workouts', 'detail', key.id, key.date], (core, task) =>
    loadWorkout(core, key, task),
  );
}

/** Loaded apart from the workout, since it reads months of training the first time. */
export function useRecoveryHours(
  workout: WorkoutSummary,
): Load<number | undefined> {
  return useCoreQuery(
    ['workouts', 'recoveryHours', workout.date, workout.load.value],
    (core, {signal}) => loadRecoveryHours(core, workout, {signal}),
  );
}

/** A `data:` URI, held in memory only. */
export function useMediaImage(
  asset: MediaAsset,
  maxSizePx: number,
): Load<string> {
  return useCoreQuery(
    ['workouts', 'image', asset.uri, maxSizePx],
    ({services}) => services.photoLibrary.readImage(asset, maxSizePx),
  );
}

export function useExtendPhotoAccess(): Action<PhotoAccess> {
  return useCoreAction(extendPhotoAccess);
}

export function useRequestRouteConsent(): Action<Workout> {
  return useCoreAction(requestRouteConsent);
}
