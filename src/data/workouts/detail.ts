import {addDays} from '../../lib/calendar/dates';
import {daysEnding, oneDay} from '../../lib/calendar/ranges';
import {USUAL_DAYS} from '../../lib/health/series';
import {getFreeRange} from '../../lib/premium/freeRange';
import {analyseWorkout} from '../../lib/workouts/analysis';
import {compareWithUsual} from '../../lib/workouts/comparison';
import type {WorkoutDetail} from '../../lib/workouts/export/source';
import {removeGpsJumps} from '../../lib/workouts/gpsJumps';
import {matchMedia} from '../../lib/workouts/media';
import {measureMovement} from '../../lib/workouts/movement';
import {estimateRecoveryHours} from '../../lib/workouts/recovery';
import {trimRoute, type TrimmedRoute} from '../../lib/workouts/trimRoute';
import {getSplitLengthM} from '../../lib/workouts/units';
import type {ReadState} from '../../models/days';
import {localDateSchema, type LocalDate} from '../../models/time';
import type {MaxHeartRate, WorkoutSummary} from '../../models/workoutSummary';
import type {Core} from '../core';
import {StoreError} from '../health/faults';
import {isPremium} from '../premium/premium';
import {breathe, type TaskOptions} from '../tasks';
import {loadFitness} from './fitness';
import {loadMediaAssets, type PhotoAccess} from './media';
import {loadWorkoutTrimM, loadZoneCenters} from './privacy';
import {loadRecordedRecoveryBpm, loadRecording} from './recording';
import {loadWorkoutSummaries} from './summaries';

/** The store is queried by day, so a workout is addressed by its id and the day of its start. */
export type WorkoutKey = {id: string; date: LocalDate};

export interface LoadedWorkout extends WorkoutDetail {
  /** Whole until the user has given this workout a trim. */
  mapRoute: TrimmedRoute;
  photoAccess: PhotoAccess;
  comparison?: string;
}

export type WorkoutResult<Value = LoadedWorkout> =
  | {status: 'ready'; value: Value}
  | {status: 'locked'}
  | {status: 'missing'; readState: ReadState};

async function loadAndAnalyse(
  core: Core,
  workout: WorkoutSummary,
  maxHeartRate: MaxHeartRate | undefined,
  signal?: AbortSignal,
): Promise<LoadedWorkout> {
  const [
    recording,
    recordedRecoveryBpm,
    {photoAccess, assets},
    recent,
    trimM = 0,
  ] = await Promise.all([
    loadRecording(core, workout),
    loadRecordedRecoveryBpm(core, workout),
    loadMediaAssets(core, workout),
    core.health.workouts(daysEnding(workout.date, USUAL_DAYS), {signal}),
    loadWorkoutTrimM(core, workout.id),
  ]);
  const zoneCenters =
    trimM > 0 ? await loadZoneCenters(core, recording.points) : [];
  await breathe(signal);
  const movement = measureMovement(recording);
  await breathe(signal);
  const splitM = getSplitLengthM(workout, core.format.units);
  return {
    recording,
    movement,
    analysis: analyseWorkout(recording, movement, {
      splitM,
      maxHeartRate,
      recordedRecoveryBpm,
    }),
    media: matchMedia(assets, recording, movement.track),
    mapRoute: removeGpsJumps(
      trimRoute(recording.points, workout.pauses, {trimM, zoneCenters}),
      workout.sport,
    ),
    photoAccess,
    comparison: compareWithUsual(workout, recent.workouts, core.format),
  };
}

/** Rejects with a `StoreError` rather than return figures from a partial read. */
export async function loadWorkout(
  core: Core,
  {id, date}: WorkoutKey,
  {signal}: TaskOptions = {},
): Promise<WorkoutResult> {
  // `date` can come from a link.
  if (!localDateSchema.safeParse(date).success) {
    return {
      status: 'missing',
      readState: await core.health.stateOf('workouts'),
    };
  }
  if (date < getFreeRange(core.today()).from && !(await isPremium(core))) {
    return {status: 'locked'};
  }
  const summaries = await loadWorkoutSummaries(core, oneDay(date), {signal});
  if (summaries.fault && summaries.unreadable.has(date)) {
    throw new StoreError(summaries.fault);
  }
  const workout = summaries.workouts.find(candidate => candidate.id === id);
  return workout
    ? {
        status: 'ready',
        value: await loadAndAnalyse(
          core,
          workout,
          summaries.maxHeartRate,
          signal,
        ),
      }
    : {status: 'missing', readState: summaries};
}

/** `undefined` if the training history that it depends on could not be read. */
export async function loadRecoveryHours(
  core: Core,
  {date, load}: Pick<WorkoutSummary, 'date' | 'load'>,
  options?: TaskOptions,
): Promise<number | undefined> {
  const {days, fault} = await loadFitness(
    core,
    oneDay(addDays(date, -1)),
    options,
  );
  return fault
    ? undefined
    : estimateRecoveryHours(load.value, days[0]?.fitness ?? 0);
}
