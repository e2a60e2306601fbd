import {METRICS} from '../../models/catalogue';
import {
  getGoalId,
  type DatedTarget,
  type Goal,
  type GoalKey,
  type GoalMetric,
} from '../../models/goal';
import {BASE_UNITS} from '../../models/measure';
import type {Instant, LocalDate} from '../../models/time';
import {addDays, dayNumber} from '../calendar/dates';
import {includesDate} from '../calendar/ranges';
import {firstIndexFrom} from '../collections';

export const DEFAULT_LIVE_ACTIVITY_HOURS: Record<GoalMetric, number> = {
  steps: 17,
  activeEnergy: 17,
  sleep: 21,
  exercise: 17,
  water: 17,
  weight: 8,
};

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
    liveActivityFromHour: DEFAULT_LIVE_ACTIVITY_HOURS[metric],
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

function findLatestTargetOn(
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

/**
 * `undefined` before the goal started and while it was retired. A night belongs to the
 * day of waking, so a nightly target that is raised on `date` applies from the next one.
 */
export function getDatedTargetOn(
  goal: Goal,
  date: LocalDate,
): DatedTarget | undefined {
  const target = findLatestTargetOn(goal, date);
  const isNightly = goal.metric === 'sleep' && goal.period === 'day';
  if (!isNightly || target?.from !== date) {
    return target;
  }
  const previous = findLatestTargetOn(goal, addDays(date, -1)) ?? target;
  const isRaise =
    previous.value < target.value &&
    previous.measuresTimeInBed === target.measuresTimeInBed;
  return isRaise ? previous : target;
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
