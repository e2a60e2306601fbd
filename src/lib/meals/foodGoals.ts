import type {Break} from '../../models/break';
import type {DayMap} from '../../models/days';
import {
  MAX_TARGET_SERVINGS,
  type FoodGoal,
  type FoodGoalChoice,
  type FoodGoalPeriod,
  type GoalGroup,
} from '../../models/foodGoal';
import type {Servings} from '../../models/meal';
import type {ValueRange} from '../../models/measure';
import type {DateRange, LocalDate} from '../../models/time';
import {laterOf} from '../calendar/dates';
import {datesIn, dayCount, periodsIn} from '../calendar/ranges';
import {isDefined} from '../collections';
import {getBreakDates} from '../goals/breaks';
import type {GoalPeriod, PeriodContext, PeriodStatus} from '../goals/periods';
import {clamp, roundTo, sum} from '../stats';

const PERIOD_DAYS: Record<FoodGoalPeriod, number> = {day: 1, week: 7};

const DEFAULT_TARGETS: Record<GoalGroup, Omit<FoodGoalChoice, 'group'>> = {
  vegetables: {period: 'day', servings: 3},
  fruit: {period: 'day', servings: 2},
  protein: {period: 'day', servings: 3},
  dairy: {period: 'day', servings: 2},
  softDrinks: {period: 'week', servings: 2},
  sweets: {period: 'day', servings: 1},
};

export function getDefaultChoice(group: GoalGroup): FoodGoalChoice {
  return {group, ...DEFAULT_TARGETS[group]};
}

export function getDirection(group: GoalGroup): 'atLeast' | 'atMost' {
  return group === 'softDrinks' || group === 'sweets' ? 'atMost' : 'atLeast';
}

export function getTargetRange({group, period}: FoodGoalChoice): ValueRange {
  return {
    min: getDirection(group) === 'atMost' ? 0 : 1,
    max: MAX_TARGET_SERVINGS[period],
  };
}

/** Keeps the daily rate, as far as the target's range allows. */
export function changePeriod(
  choice: FoodGoalChoice,
  period: FoodGoalPeriod,
): FoodGoalChoice {
  const {min, max} = getTargetRange({...choice, period});
  const servings =
    (choice.servings * PERIOD_DAYS[period]) / PERIOD_DAYS[choice.period];
  return {...choice, period, servings: clamp(Math.round(servings), min, max)};
}

export function getCurrentChoice({
  group,
  period,
  targets,
}: FoodGoal): FoodGoalChoice {
  return {group, period, servings: targets[targets.length - 1].servings};
}

/** A new target never rewrites earlier periods. A new period starts the goal again. */
export function applyChoice(
  stored: FoodGoal | undefined,
  {group, period, servings}: FoodGoalChoice,
  today: LocalDate,
): FoodGoal {
  const earlier =
    stored?.period === period
      ? stored.targets.filter(({from}) => from < today)
      : [];
  return {group, period, targets: [...earlier, {from: today, servings}]};
}

/** A limit is met only once its period has ended, and never by logging nothing. */
function judgeServings(
  group: GoalGroup,
  value: number | undefined,
  target: number,
  hasEnded: boolean,
): PeriodStatus {
  const isLimit = getDirection(group) === 'atMost';
  if (value !== undefined && (isLimit ? value > target : value >= target)) {
    return isLimit ? 'missed' : 'met';
  }
  if (!hasEnded) {
    return 'open';
  }
  if (!isLimit) {
    return 'missed';
  }
  return value === undefined ? 'unknown' : 'met';
}

function overlapsBreak(breaks: readonly Break[], range: DateRange): boolean {
  return getBreakDates(breaks, range).size > 0;
}

/** Every period from the goal's first to the running one. `servingDays` has only the days with a meal. */
export function evaluateFoodGoal(
  {group, period, targets}: FoodGoal,
  servingDays: DayMap<Servings>,
  {today, weekStart, breaks}: PeriodContext,
): GoalPeriod[] {
  const start = targets[0].from;
  return periodsIn(
    {from: start, to: laterOf(start, today)},
    period,
    weekStart,
  ).map(range => {
    const activeRange = {...range, from: laterOf(range.from, start)};
    const activeShare = dayCount(activeRange) / dayCount(range);
    const {servings} =
      targets.findLast(({from}) => from <= range.to) ?? targets[0];
    const target =
      getDirection(group) === 'atLeast'
        ? roundTo(servings * activeShare, 0.1)
        : servings;
    const days = datesIn(activeRange)
      .map(date => servingDays.get(date))
      .filter(isDefined);
    const value =
      days.length > 0
        ? roundTo(sum(days.map(day => day[group] ?? 0)), 0.1)
        : undefined;
    const status = overlapsBreak(breaks, activeRange)
      ? 'paused'
      : judgeServings(group, value, target, range.to < today);
    return {range, status, value, target, isPartial: activeShare < 1};
  });
}
