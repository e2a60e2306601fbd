import {FOCUS_GOALS} from '../../lib/focus/focusGoals';
import {
  draftPlan,
  getChangedGoals,
  type PlanDraft,
  type PlanProposal,
} from '../../lib/focus/planDraft';
import {
  focusPlanSchema,
  type FocusId,
  type FocusPlan,
} from '../../models/focus';
import type {GoalKey} from '../../models/goal';
import type {Core} from '../core';
import {loadFitContext, loadGoalFit} from '../goals/goalFit';
import {GOALS, loadAllGoals} from '../goals/goals';
import {singleRecord} from '../storage/collection';
import {saving} from '../storage/records';

/** Onboarding is done once this exists. */
export const FOCUS_PLAN = singleRecord('focusPlan', 1, focusPlanSchema);

/** Without a stored plan, as on the command line, it is a Fitness plan that starts today. */
export async function loadFocusPlan(core: Core): Promise<FocusPlan> {
  const stored = await core.records.get(FOCUS_PLAN);
  return (
    stored ?? {focus: 'fitness', effort: 'steady', startedOn: core.today()}
  );
}

export async function loadFocus(core: Core): Promise<FocusId> {
  return (await loadFocusPlan(core)).focus;
}

export async function loadPlanProposal(
  core: Core,
  focus: FocusId,
  addedKeys: readonly GoalKey[] = [],
): Promise<PlanProposal> {
  const context = await loadFitContext(core, focus);
  const keys = [...FOCUS_GOALS[focus], ...addedKeys];
  const [fits, storedGoals] = await Promise.all([
    Promise.all(keys.map(key => loadGoalFit(core, key, context))),
    loadAllGoals(core),
  ]);
  const {today, units, maternityStage} = context;
  return {focus, today, units, maternityStage, fits, storedGoals};
}

/** Saves the plan and its goals atomically. Refitting the current focus keeps its start date. */
export async function startPlan(core: Core, draft: PlanDraft): Promise<void> {
  const {focus, effort} = draft;
  const today = core.today();
  const [current, storedGoals] = await Promise.all([
    core.records.get(FOCUS_PLAN),
    loadAllGoals(core),
  ]);
  const startedOn = current?.focus === focus ? current.startedOn : today;
  const goals = getChangedGoals(draft, storedGoals, today, core.now());
  await core.records.apply([
    ...goals.map(goal => saving(GOALS, goal)),
    saving(FOCUS_PLAN, {focus, effort, startedOn}),
  ]);
}

/** Starts a focus just as it is proposed, with nothing adjusted. */
export async function startProposedPlan(
  core: Core,
  focus: FocusId,
): Promise<void> {
  await startPlan(core, draftPlan(await loadPlanProposal(core, focus)));
}
