import {isDefined} from '../../lib/collections';
import {toPlanWeek} from '../../lib/plan/schedule';
import type {PlanWeek} from '../../models/plan';
import type {Core} from '../core';
import {saving, type RecordChange} from '../storage/records';
import {createQueue} from '../tasks';
import {
  loadSavedWeeks,
  loadTrainingPlan,
  LOCAL_WORKOUT_IDS,
  type ActivePlan,
} from './loadPlan';
import {PLAN_WEEKS, TRAINING_PLAN} from './collections';
import {trackPlanSuspension} from './suspension';
import {updateWatch} from './watch';

const DEBOUNCE_MS = 500;

function isSameJson(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

/** Targets follow each phone's own maximum heart rate, so comparing them would make two phones rewrite a week in turn. */
function serializeWithoutTargets(week: PlanWeek | undefined): string {
  return JSON.stringify(week ?? null, (key, value: unknown) =>
    key === 'targetBasis' || key === 'targetValue' ? undefined : value,
  );
}

function listRecordChanges({input, weeks}: ActivePlan): RecordChange[] {
  const {plan, today, savedWeeks, localWorkoutIds} = input;
  const changes = weeks
    .filter(({range}) => range.from <= today)
    .map(week => toPlanWeek(plan.id, week))
    .filter(
      week =>
        serializeWithoutTargets(week) !==
        serializeWithoutTargets(savedWeeks.get(week.weekStart)),
    )
    .map(week => saving(PLAN_WEEKS, week));
  const workoutIds = weeks
    .flatMap(({sessions}) => sessions)
    .map(({matchedWorkoutId: id, matchedWorkout}) =>
      id && (id === matchedWorkout?.id || localWorkoutIds.has(id)) ? id : null,
    )
    .filter(isDefined);
  return isSameJson(workoutIds, [...localWorkoutIds])
    ? changes
    : [...changes, saving(LOCAL_WORKOUT_IDS, workoutIds)];
}

/** Skips the save if a sync or sign-out changed the records meanwhile; that change triggers another update. */
function saveProgress(core: Core, overview: ActivePlan): Promise<void> {
  const {plan, savedWeeks} = overview.input;
  return core.records.runTransaction(async () => {
    const currentWeeks = await loadSavedWeeks(core, plan);
    const isCurrent =
      (await core.records.get(TRAINING_PLAN)) === plan &&
      [...currentWeeks].every(([key, week]) => savedWeeks.get(key) === week);
    return isCurrent ? listRecordChanges(overview) : [];
  });
}

/** Saves the started weeks for sync, and updates the watch. It writes nothing if nothing has changed. */
export async function updateTrainingPlan(core: Core): Promise<void> {
  if (await core.records.get(TRAINING_PLAN)) {
    await trackPlanSuspension(core);
    const overview = await loadTrainingPlan(core);
    if (overview.status === 'active' && !overview.readState.fault) {
      await saveProgress(core, overview);
    }
  }
  await updateWatch(core);
}

/** Runs `updateTrainingPlan` at start and after every change. Returns the function that stops it. */
export function startPlanUpdates(core: Core): () => void {
  const enqueue = createQueue();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function runUpdate(): void {
    // A failed update is retried on the next change or foreground refresh.
    enqueue(() => updateTrainingPlan(core)).catch(() => undefined);
  }
  function scheduleUpdate(): void {
    clearTimeout(timer);
    timer = setTimeout(runUpdate, DEBOUNCE_MS);
  }
  const unsubscribe = core.subscribe(scheduleUpdate);
  scheduleUpdate();
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
