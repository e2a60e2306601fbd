import {textOf} from '../../i18n';
import type {Goal, GoalKey} from '../../models/goal';
import type {Formatter} from '../format/formatter';
import {getFitName} from '../goals/goalFit';
import {
  describeFrequency,
  formatShortAmount,
  getGoalName,
} from '../goals/goalText';
import type {PlanDraft, PlannedGoal} from './planDraft';

const t = textOf('focus');

export interface PlanChange {
  kind: 'kept' | 'added' | 'retired' | 'own';
  /** One line per goal. */
  lines: string[];
}

function describeGoal(name: string, key: GoalKey): string {
  return t('changes.goal', {name, every: describeFrequency(key)});
}

function describePlannedGoal(
  {fit, target, predecessor}: PlannedGoal,
  format: Formatter,
): string {
  const name = getFitName(fit);
  return predecessor && predecessor.target !== target?.value
    ? t('changes.refitted', {
        name,
        before: formatShortAmount(fit.metric, predecessor.target, format),
        after: formatShortAmount(fit.metric, target?.value, format),
      })
    : describeGoal(name, fit);
}

/** What starting `draft` does to the running goals. Kinds with no goal are left out. */
export function listPlanChanges(
  draft: PlanDraft,
  format: Formatter,
): PlanChange[] {
  const describeStored = (goal: Goal): string =>
    describeGoal(getGoalName(goal), goal);
  const describePlanned = (isKept: boolean): string[] =>
    draft.goals
      .filter(goal => goal.target && Boolean(goal.predecessor) === isKept)
      .map(goal => describePlannedGoal(goal, format));
  const changes: PlanChange[] = [
    {kind: 'kept', lines: describePlanned(true)},
    {kind: 'added', lines: describePlanned(false)},
    {kind: 'retired', lines: draft.retiredGoals.map(describeStored)},
    {kind: 'own', lines: draft.ownGoals.map(describeStored)},
  ];
  return changes.filter(({lines}) => lines.length > 0);
}
