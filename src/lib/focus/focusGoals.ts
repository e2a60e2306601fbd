import type {FocusId} from '../../models/focus';
import {GOAL_METRICS, type GoalKey} from '../../models/goal';
import {CALENDAR_UNITS} from '../../models/time';
import {unique} from '../collections';

const STEPS: GoalKey = {metric: 'steps', period: 'day'};
const SLEEP: GoalKey = {metric: 'sleep', period: 'day'};
const WATER: GoalKey = {metric: 'water', period: 'day'};
const EXERCISE: GoalKey = {metric: 'exercise', period: 'week'};

/** The goals that each focus sets. The first one leads. */
export const FOCUS_GOALS: Record<FocusId, readonly GoalKey[]> = {
  loseWeight: [{metric: 'weight', period: 'month'}, STEPS, EXERCISE],
  sleep: [SLEEP, STEPS, EXERCISE],
  sport: [EXERCISE, {metric: 'activeEnergy', period: 'week'}, SLEEP],
  heart: [EXERCISE, STEPS, SLEEP],
  glucose: [STEPS, EXERCISE, WATER],
  stress: [SLEEP, STEPS],
  womensHealth: [SLEEP, WATER, STEPS],
  fitness: [STEPS, {metric: 'activeEnergy', period: 'day'}, EXERCISE],
};

/** The focus's metrics come first, in its order; within a metric, shorter periods do. */
export function sortGoals<Key extends GoalKey>(
  goals: readonly Key[],
  focus: FocusId,
): Key[] {
  const metrics = unique([
    ...FOCUS_GOALS[focus].map(({metric}) => metric),
    ...GOAL_METRICS,
  ]);
  return [...goals].sort(
    (a, b) =>
      metrics.indexOf(a.metric) - metrics.indexOf(b.metric) ||
      CALENDAR_UNITS.indexOf(a.period) - CALENDAR_UNITS.indexOf(b.period),
  );
}
