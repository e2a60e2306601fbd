import {textOf} from '../../i18n';
import type {FoodGoal, FoodGoalChoice} from '../../models/foodGoal';
import {addDays} from '../calendar/dates';
import {dayCount} from '../calendar/ranges';
import type {Formatter} from '../format/formatter';
import {STRIP_LENGTHS} from '../goals/goalCard';
import type {GoalPeriod} from '../goals/periods';
import {computeStreak} from '../goals/streak';
import {getCurrentChoice, getDirection} from './foodGoals';
import {formatServings} from './mealText';

const t = textOf('meals');

export interface FoodGoalCard {
  goal: FoodGoal;
  name: string;
  periods: GoalPeriod[];
  /** A fixed-length window that holds the running period. */
  recentPeriods: GoalPeriod[];
  /** The running period's servings as a share of its target or limit. */
  share: number;
  isOverLimit: boolean;
  progressText: string;
  /** Absent without a streak. */
  streakText?: string;
}

/** `At least 3 servings a day`. */
export function describeFoodTarget(
  {group, period, servings}: FoodGoalChoice,
  format: Formatter,
): string {
  return t(`goals.target.${getDirection(group)}.${period}`, {
    servings: formatServings(servings, format),
  });
}

function describeProgress(
  goal: FoodGoal,
  {status, value, target = 0}: GoalPeriod,
  format: Formatter,
): string {
  if (status === 'paused') {
    return t('goals.progress.paused');
  }
  return value === undefined
    ? describeFoodTarget(getCurrentChoice(goal), format)
    : t(`goals.progress.${getDirection(goal.group)}`, {
        value: format.trimmed(value, 1),
        servings: formatServings(target, format),
        running: t(`goals.running.${goal.period}`),
      });
}

function padWithUpcoming(
  periods: readonly GoalPeriod[],
  length: number,
): GoalPeriod[] {
  const padded = periods.slice(-length);
  while (padded.length < length) {
    const {range} = padded[padded.length - 1];
    padded.push({
      range: {
        from: addDays(range.to, 1),
        to: addDays(range.to, dayCount(range)),
      },
      status: 'upcoming',
      isPartial: false,
    });
  }
  return padded;
}

export function buildFoodGoalCard(
  goal: FoodGoal,
  periods: GoalPeriod[],
  format: Formatter,
): FoodGoalCard {
  const current = periods[periods.length - 1];
  const {value = 0, target = 0} = current;
  const streakLength = computeStreak(periods).current;
  return {
    goal,
    name: t(`goals.name.${goal.group}`),
    periods,
    recentPeriods: padWithUpcoming(periods, STRIP_LENGTHS[goal.period]),
    share: value === 0 ? 0 : Math.min(1, value / target),
    isOverLimit: current.status === 'missed',
    progressText: describeProgress(goal, current, format),
    streakText:
      streakLength > 0
        ? t(`goals.count.${goal.period}`, {count: streakLength})
        : undefined,
  };
}
