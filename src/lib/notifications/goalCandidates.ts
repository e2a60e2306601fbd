import {textOf} from '../../i18n';
import type {GoalMetric} from '../../models/goal';
import type {NotificationCandidate} from '../../models/notification';
import type {LocalDate} from '../../models/time';
import type {Formatter} from '../format/formatter';
import type {GoalCard} from '../goals/goalCard';
import {describeRunningPeriod, formatAmount} from '../goals/goalText';
import {isSummed, reachesTarget} from '../goals/periods';
import {getLatestTarget} from '../goals/targets';
import {createLink} from '../links/links';
import type {UsualPace} from './usualPace';

const t = textOf('notifications');

const NUDGE_MINUTES = {from: 16 * 60, to: 21 * 60};
const SLEEP_MET_UNTIL_MINUTE = 12 * 60;
const WALK_STEP_MIN = 5;

/** What one glass or `WALK_STEP_MIN` of brisk walking adds, and how many of them are within reach. */
const EFFORT_STEPS: Partial<
  Record<GoalMetric, {amount: number; maxCount: number}>
> = {
  steps: {amount: 500, maxCount: 6},
  activeEnergy: {amount: 20, maxCount: 6},
  exercise: {amount: 5, maxCount: 6},
  water: {amount: 250, maxCount: 2},
};

/** Whether `card` could be nudged at `minute`, whatever the usual pace is. */
export function isNudgeEligible(
  {goal, current, series}: GoalCard,
  today: LocalDate,
  minute: number,
): boolean {
  return (
    minute >= NUDGE_MINUTES.from &&
    minute < NUDGE_MINUTES.to &&
    isSummed(goal.metric) &&
    current.status === 'open' &&
    current.range.to === today &&
    current.value !== undefined &&
    series.fault === undefined
  );
}

/** A nudge if the usual rest of the day would miss the target, and a small extra effort would meet it. */
export function createGoalNudge(
  {goal, name, current}: GoalCard,
  pace: UsualPace,
  format: Formatter,
): NotificationCandidate | undefined {
  const {value = 0, target = goal.target, range} = current;
  const effort = EFFORT_STEPS[goal.metric];
  const remaining = Math.round(target) - Math.round(value);
  const shortfall = remaining - pace.afterNow;
  const isBehind = goal.period !== 'day' || value < pace.beforeNow;
  if (!effort || !isBehind || shortfall <= 0) {
    return undefined;
  }
  const count = Math.ceil(shortfall / effort.amount);
  if (count > effort.maxCount) {
    return undefined;
  }
  return {
    id: `goalNudge/${goal.id}/${range.to}`,
    kind: 'goalNudge',
    date: range.to,
    title: t('goalNudge.title', {name}),
    body: t('goalNudge.body', {
      remaining: formatAmount(goal.metric, remaining, format),
      running: describeRunningPeriod(goal),
      suggestion:
        goal.metric === 'water'
          ? t('goalNudge.glass', {count})
          : t('goalNudge.walk', {minutes: count * WALK_STEP_MIN}),
    }),
    link: createLink('goals', goal.id),
  };
}

function wasMetToday(
  {goal, current, series}: GoalCard,
  today: LocalDate,
): boolean {
  const {status, value = 0, target = goal.target} = current;
  const earlierTotal = value - (series.days.get(today)?.value ?? 0);
  return (
    status === 'met' &&
    !(isSummed(goal.metric) && reachesTarget(earlierTotal, target))
  );
}

export function createGoalMet(
  card: GoalCard,
  today: LocalDate,
  minute: number,
  format: Formatter,
): NotificationCandidate | undefined {
  const {goal, name, current, streak, streakText} = card;
  const isOldNews = goal.metric === 'sleep' && minute >= SLEEP_MET_UNTIL_MINUTE;
  // A target that was set today may have been met before it existed.
  const isNewTarget = getLatestTarget(goal).from >= today;
  if (!wasMetToday(card, today) || isOldNews || isNewTarget) {
    return undefined;
  }
  const variant = streak.current > 1 ? 'streak' : 'body';
  return {
    id: `goalMet/${goal.id}/${current.range.from}`,
    kind: 'goalMet',
    date: today,
    title: t('goalMet.title', {name}),
    body: t(`goalMet.${goal.metric === 'weight' ? 'weight' : variant}`, {
      amount: formatAmount(goal.metric, current.value, format),
      running: describeRunningPeriod(goal),
      streak: streakText,
    }),
    link: createLink('goals', goal.id),
  };
}
