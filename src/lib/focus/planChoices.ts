import type {Effort, FocusId} from '../../models/focus';
import type {GoalKey, GoalMetric} from '../../models/goal';
import {FOCUS_GOALS} from './focusGoals';

/** The user's adjustments to a proposed plan, which has at most one goal per metric. */
export interface PlanChoices {
  effort?: Effort;
  settings: Partial<Record<GoalMetric, number>>;
  droppedMetrics: readonly GoalMetric[];
  /** Goals that the focus does not set. */
  addedKeys: readonly GoalKey[];
}

export const NO_CHOICES: PlanChoices = {
  settings: {},
  droppedMetrics: [],
  addedKeys: [],
};

/** Refits every target. The final weight stays, as effort sets only the pace towards it. */
export function setEffort(choices: PlanChoices, effort: Effort): PlanChoices {
  return {...choices, effort, settings: {weight: choices.settings.weight}};
}

export function setSetting(
  choices: PlanChoices,
  metric: GoalMetric,
  setting: number,
): PlanChoices {
  return {...choices, settings: {...choices.settings, [metric]: setting}};
}

export function dropGoal(
  choices: PlanChoices,
  metric: GoalMetric,
): PlanChoices {
  return {
    ...choices,
    droppedMetrics: [...choices.droppedMetrics, metric],
    addedKeys: choices.addedKeys.filter(key => key.metric !== metric),
  };
}

export function addGoal(
  choices: PlanChoices,
  focus: FocusId,
  key: GoalKey,
): PlanChoices {
  const isProposed = [...FOCUS_GOALS[focus], ...choices.addedKeys].some(
    ({metric}) => metric === key.metric,
  );
  return {
    ...choices,
    droppedMetrics: choices.droppedMetrics.filter(
      metric => metric !== key.metric,
    ),
    addedKeys: isProposed ? choices.addedKeys : [...choices.addedKeys, key],
  };
}
