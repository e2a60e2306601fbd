import {
  applyBodyRetirement,
  applyMaternityRetirement,
  isActiveWeightGoal,
  isWeightLossGoal,
} from '../../lib/goals/weightRetirement';
import {
  applyTarget,
  isActive,
  markRestored,
  markRetired,
} from '../../lib/goals/targets';
import {
  getGoalId,
  goalSchema,
  type DatedTarget,
  type Goal,
  type GoalKey,
} from '../../models/goal';
import type {Core} from '../core';
import {loadStageIntervals} from '../cycle/lifeStage';
import {
  loadAboutYou,
  saveBodyDetails,
  type BodyDetails,
} from '../focus/aboutYou';
import type {Collection} from '../storage/collection';

export const GOALS: Collection<Goal> = {
  name: 'goals',
  version: 1,
  schema: goalSchema,
  keyOf: ({id}) => id,
  marksDeletions: true,
};

export function retireGoals(core: Core, goals: readonly Goal[]): Promise<void> {
  return core.records.put(
    GOALS,
    ...goals.map(goal => markRetired(goal, core.today())),
  );
}

/** Retires every goal to lose weight. Resolves to whether there was one. */
export async function retireWeightLossGoal(core: Core): Promise<boolean> {
  const goals = (await core.records.list(GOALS))
    .filter(isActive)
    .filter(isWeightLossGoal);
  await retireGoals(core, goals);
  return goals.length > 0;
}

/**
 * Every goal, retired ones included. Another app can change the life stage, birth date
 * or height at any time, so their effect on weight goals is derived on each read.
 */
export async function loadAllGoals(core: Core): Promise<Goal[]> {
  const goals = await core.records.list(GOALS);
  if (!goals.some(isActiveWeightGoal)) {
    return goals;
  }
  const [intervals, aboutYou] = await Promise.all([
    loadStageIntervals(core),
    loadAboutYou(core),
  ]);
  return goals
    .map(goal => applyBodyRetirement(goal, aboutYou))
    .map(goal => applyMaternityRetirement(goal, intervals, core.today()));
}

export async function loadGoal(
  core: Core,
  id: string,
): Promise<Goal | undefined> {
  return (await loadAllGoals(core)).find(goal => goal.id === id);
}

/** The goals that are not retired. */
export async function loadGoals(core: Core): Promise<Goal[]> {
  return (await loadAllGoals(core)).filter(isActive);
}

export async function loadRetiredGoals(core: Core): Promise<Goal[]> {
  return (await loadAllGoals(core)).filter(goal => !isActive(goal));
}

/** Saves `details`, and reports whether they retired a weight goal. */
export async function correctBodyDetails(
  core: Core,
  details: BodyDetails,
): Promise<{hasRetiredGoal: boolean}> {
  const activeCount = (await loadGoals(core)).length;
  await saveBodyDetails(core, details);
  return {hasRetiredGoal: (await loadGoals(core)).length < activeCount};
}

export interface GoalInput extends GoalKey {
  /** Absent to keep the stored goal's target. */
  target?: DatedTarget;
  liveActivityFromHour: number;
}

/** Creates the goal, or changes and restores the stored one with the same metric and period. */
export async function saveGoal(
  core: Core,
  {target, liveActivityFromHour, ...key}: GoalInput,
): Promise<void> {
  const stored = await loadGoal(core, getGoalId(key));
  const goal = target ? applyTarget(stored, key, target, core.now()) : stored;
  if (!goal) {
    throw new Error(`target is required to create goal "${getGoalId(key)}"`);
  }
  await core.records.put(GOALS, {
    ...goal,
    liveActivityFromHour,
    origin: 'user',
  });
}

/** Stores `goal` under `id`, or deletes that record if `goal` is absent. Undoes any change to a goal. */
export function replaceGoal(
  core: Core,
  id: string,
  goal?: Goal,
): Promise<void> {
  return goal ? core.records.put(GOALS, goal) : core.records.remove(GOALS, id);
}

export function restoreGoal(core: Core, goal: Goal): Promise<void> {
  return core.records.put(GOALS, markRestored(goal, core.today()));
}
