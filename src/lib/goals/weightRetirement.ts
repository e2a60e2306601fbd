import type {AboutYou} from '../../models/aboutYou';
import type {Goal} from '../../models/goal';
import type {StageInterval} from '../../models/lifeStage';
import type {LocalDate} from '../../models/time';
import {computeBmi} from '../body/weightTrend';
import {fullYearsBetween, laterOf} from '../calendar/dates';
import {overlapsRange} from '../cycle/lifeStage';
import {getLatestTarget, isActive, markRetired} from './targets';
import {ADULT_AGE_YEARS, MIN_TARGET_BMI} from './weightTarget';

export function isActiveWeightGoal(goal: Goal): boolean {
  return goal.metric === 'weight' && isActive(goal);
}

export function isWeightLossGoal(goal: Goal): boolean {
  return getLatestTarget(goal).weightStage?.direction === 'lose';
}

/**
 * Marks a weight goal as retired from the first pregnancy since its latest target, and a
 * loss goal from the first lactation too. Ended intervals count, so only a new target
 * restores it. `intervals` must be sorted by start.
 */
export function applyMaternityRetirement(
  goal: Goal,
  intervals: readonly StageInterval[],
  today: LocalDate,
): Goal {
  const {from} = getLatestTarget(goal);
  const conflict = intervals.find(
    interval =>
      (interval.kind === 'pregnancy' ||
        (interval.kind === 'lactation' && isWeightLossGoal(goal))) &&
      overlapsRange(interval, {from, to: today}),
  );
  return conflict && isActiveWeightGoal(goal)
    ? markRetired(goal, laterOf(conflict.start, from))
    : goal;
}

/**
 * Marks a weight goal as retired from its latest target if a corrected `birthDate` or
 * `heightCm` puts that target outside the safety limits: set for a minor, or a loss
 * to under `MIN_TARGET_BMI`.
 */
export function applyBodyRetirement(
  goal: Goal,
  {birthDate, heightCm}: AboutYou,
): Goal {
  const {from, weightStage} = getLatestTarget(goal);
  const wasMinor =
    birthDate !== undefined &&
    fullYearsBetween(birthDate, from) < ADULT_AGE_YEARS;
  const isUnderMinBmi =
    heightCm !== undefined &&
    weightStage?.direction === 'lose' &&
    computeBmi(weightStage.finalKg, heightCm) < MIN_TARGET_BMI;
  return isActiveWeightGoal(goal) && (wasMinor || isUnderMinBmi)
    ? markRetired(goal, from)
    : goal;
}
