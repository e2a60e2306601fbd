import {METRICS} from '../../models/catalogue';
import {
  getGoalId,
  type DatedTarget,
  type Goal,
  type GoalKey,
} from '../../models/goal';
import {BASE_UNITS} from '../../models/measure';
import type {Instant, LocalDate} from '../../models/time';
import {addDays, dayNumber} from '../calendar/dates';
import {includesDate} from '../calendar/ranges';
import {firstIndexFrom} from '../collections';

export const DEFAULT_LIVE_ACTIVITY_HOUR = 17;

export function createGoal(
  {metric, period}: GoalKey,
  target: DatedTarget,
  now: Instant,
): Goal {
  return {
    id: getGoalId({metric, period}),
    metric,
    period,
    target: target.value,
    unit: BASE_UNITS[METRICS[metric].measure],
    liveActivityFromHour: DEFAULT_LIVE_ACTIVITY_HOUR,
    createdAt: new Date(now).toISOString(),
    targets: [target],
    origin: 'plan',
    inactiveRanges: [],
  };
}

export function getStartDate(goal: Goal): LocalDate {
  return goal.targets[0].from;
}

export function getLatestTarget(goal: Goal): DatedTarget {
  return goal.targets[goal.targets.length - 1];
}

export function isActive(goal: Goal): boolean {
  return goal.retiredOn === undefined;
}

/** `undefined` before the goal started and while it was retired. */
export function getDatedTargetOn(
  goal: Goal,
  date: LocalDate,
): DatedTarget | undefined {
  const isRetired =
    (goal.retiredOn !== undefined && date >= goal.retiredOn) ||
    goal.inactiveRanges.some(range => includesDate(range, date));
  const nextIndex = firstIndexFrom(goal.targets, dayNumber(date) + 1, target =>
    dayNumber(target.from),
  );
  return isRetired || nextIndex === 0 ? undefined : goal.targets[nextIndex - 1];
}

/** The target for a whole period, in the metric's base unit, as it stood on `date`. */
export function getTargetOn(goal: Goal, date: LocalDate): number | undefined {
  return getDatedTargetOn(goal, date)?.value;
}

/** Replaces targets dated `target.from` or later, and keeps all earlier ones. */
export function setTarget(goal: Goal, target: DatedTarget): Goal {
  return {
    ...goal,
    target: target.value,
    targets: [...goal.targets.filter(({from}) => from < target.from), target],
  };
}

export function markRetired(goal: Goal, today: LocalDate): Goal {
  return {...goal, retiredOn: goal.retiredOn ?? today};
}

export function markRestored(
  {retiredOn, ...goal}: Goal,
  today: LocalDate,
): Goal {
  if (retiredOn === undefined || retiredOn >= today) {
    return goal;
  }
  const inactiveRange = {from: retiredOn, to: addDays(today, -1)};
  return {...goal, inactiveRanges: [...goal.inactiveRanges, inactiveRange]};
}

/** The goal with `target` in force: a new goal, or `stored`, restored if it was retired. */
export function applyTarget(
  stored: Goal | undefined,
  key: GoalKey,
  target: DatedTarget,
  now: Instant,
): Goal {
  return stored
    ? setTarget(markRestored(stored, target.from), target)
    : createGoal(key, target, now);
}
