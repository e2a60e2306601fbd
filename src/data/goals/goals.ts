import {
  applyTarget,
  getLatestTarget,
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
import {loadLifeStage} from '../cycle/lifeStage';
import type {Collection} from '../storage/collection';

export const GOALS: Collection<Goal> = {
  name: 'goals',
  version: 1,
  schema: goalSchema,
  keyOf: ({id}) => id,
  marksDeletions: true,
};

async function loadWeightGoals(core: Core): Promise<Goal[]> {
  const goals = await core.records.list(GOALS);
  return goals.filter(goal => goal.metric === 'weight' && isActive(goal));
}

export function retireGoals(core: Core, goals: readonly Goal[]): Promise<void> {
  return core.records.put(
    GOALS,
    ...goals.map(goal => markRetired(goal, core.today())),
  );
}

/** Retires every goal to lose weight. Resolves to whether there was one. */
export async function retireWeightLossGoal(core: Core): Promise<boolean> {
  const goals = (await loadWeightGoals(core)).filter(
    goal => getLatestTarget(goal).weightStage?.direction === 'lose',
  );
  await retireGoals(core, goals);
  return goals.length > 0;
}

/** Another app can record a pregnancy or lactation at any time, so each read checks for one. */
async function retireUnsafeWeightGoals(core: Core): Promise<void> {
  const goals = await loadWeightGoals(core);
  const lifeStage = goals.length > 0 ? await loadLifeStage(core) : undefined;
  if (lifeStage?.pregnancy) {
    await retireGoals(core, goals);
  } else if (lifeStage?.lactation) {
    await retireWeightLossGoal(core);
  }
}

/** The goals that are not retired. */
export async function loadGoals(core: Core): Promise<Goal[]> {
  await retireUnsafeWeightGoals(core);
  return (await core.records.list(GOALS)).filter(isActive);
}

export async function loadRetiredGoals(core: Core): Promise<Goal[]> {
  return (await core.records.list(GOALS)).filter(goal => !isActive(goal));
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
  const stored = await core.records.get(GOALS, getGoalId(key));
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
