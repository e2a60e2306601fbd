import type {GoalFormData} from '../../lib/goals/goalDraft';
import {getGoalId, type GoalKey} from '../../models/goal';
import type {Core} from '../core';
import {loadFocusPlan} from '../focus/focusPlan';
import {loadFitContext, loadGoalFit} from './goalFit';
import {loadGoal} from './goals';

export async function loadGoalForm(
  core: Core,
  key: GoalKey,
): Promise<GoalFormData> {
  const plan = await loadFocusPlan(core);
  const context = await loadFitContext(core, plan.focus);
  return {
    fit: await loadGoalFit(core, key, context),
    effort: context.maternityStage ? 'gentle' : plan.effort,
    stored: await loadGoal(core, getGoalId(key)),
  };
}
