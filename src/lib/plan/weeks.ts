import type {TrainingDays, TrainingPlan} from '../../models/plan';
import type {DateRange, LocalDate} from '../../models/time';
import {addDays, daysBetween, startOfWeek} from '../calendar/dates';

export const BLOCK_WEEKS = 8;

type PlanStart = Pick<TrainingPlan, 'startsOn' | 'firstWeekday'>;

export function getWeekRange(plan: PlanStart, weekIndex: number): DateRange {
  const firstDate = startOfWeek(plan.startsOn, plan.firstWeekday);
  const from = addDays(firstDate, 7 * weekIndex);
  return {from, to: addDays(from, 6)};
}

/** A date before the plan's first week gives 0. */
export function getWeekIndex(plan: PlanStart, date: LocalDate): number {
  const dayOffset = daysBetween(getWeekRange(plan, 0).from, date);
  return Math.max(0, Math.floor(dayOffset / 7));
}

export function getBlockStartIndex(weekIndex: number): number {
  return weekIndex - (weekIndex % BLOCK_WEEKS);
}

/** The weeks in use on `date`: from the previous block to the end of the block that holds next week. */
export function getOpenRange(plan: PlanStart, date: LocalDate): DateRange {
  const weekIndex = getWeekIndex(plan, date);
  const firstIndex = Math.max(0, getBlockStartIndex(weekIndex) - BLOCK_WEEKS);
  const lastIndex = getBlockStartIndex(weekIndex + 1) + BLOCK_WEEKS - 1;
  return {
    from: getWeekRange(plan, firstIndex).from,
    to: getWeekRange(plan, lastIndex).to,
  };
}

export function getTrainingDays(
  {trainingDays}: TrainingPlan,
  weekStart: LocalDate,
): TrainingDays {
  return (
    trainingDays.filter(({from}) => from <= weekStart).pop() ?? trainingDays[0]
  );
}

/** The first week start that a change of training days can apply to without altering a past day. */
export function getDaysChangeDate(
  plan: PlanStart,
  today: LocalDate,
): LocalDate {
  const weekIndex = today <= plan.startsOn ? 0 : getWeekIndex(plan, today) + 1;
  return getWeekRange(plan, weekIndex).from;
}
