import {getLatestTarget, isActive, markRetired} from '../../lib/goals/targets';
import {goalSchema, type Goal} from '../../models/goal';
import type {Core} from '../core';
import type {Collection} from '../storage/collection';

export const GOALS: Collection<Goal> = {
  name: 'goals',
  version: 1,
  schema: goalSchema,
  keyOf: ({id}) => id,
  marksDeletions: true,
};

/** The goals that are not retired. */
export async function loadGoals(core: Core): Promise<Goal[]> {
  return (await core.records.list(GOALS)).filter(isActive);
}

/** Retires every goal to lose or hold weight. Resolves to whether there was one. */
export async function retireWeightLossGoal(core: Core): Promise<boolean> {
  const goals = (await loadGoals(core)).filter(
    goal =>
      goal.metric === 'weight' &&
      getLatestTarget(goal).weightStage?.direction !== 'gain',
  );
  await core.records.put(
    GOALS,
    ...goals.map(goal => markRetired(goal, core.today())),
  );
  return goals.length > 0;
}
