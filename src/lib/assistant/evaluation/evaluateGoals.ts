import type {Finding, GoalFinding} from '../../../models/finding';
import type {Query} from '../../../models/query';
import type {DateRange} from '../../../models/time';
import {laterOf} from '../../calendar/dates';
import {sharedDays} from '../../calendar/ranges';
import {isDefined} from '../../collections';
import type {GoalCard} from '../../goals/goalCard';

function evaluateGoal(
  {goal, periods: allPeriods, streak}: GoalCard,
  range: DateRange,
): GoalFinding | undefined {
  const periods = allPeriods.filter(
    period => period.status !== 'inactive' && sharedDays(period.range, range),
  );
  const last = periods.at(-1);
  if (!last) {
    return undefined;
  }
  return {
    metric: goal.metric,
    period: goal.period,
    lastRange: last.range,
    target: last.target ?? goal.target,
    value: last.value,
    isMet: last.status === 'met',
    range: {from: laterOf(range.from, periods[0].range.from), to: range.to},
    metCount: periods.filter(({status}) => status === 'met').length,
    missedCount: periods.filter(({status}) => status === 'missed').length,
    currentStreak: streak.current,
    bestStreak: streak.best,
  };
}

export function evaluateGoals(
  {ranges: [range]}: Query,
  cards: readonly GoalCard[],
): Finding {
  const goals = cards.map(card => evaluateGoal(card, range)).filter(isDefined);
  return goals.length > 0
    ? {kind: 'goals', goals}
    : {kind: 'missing', reason: 'noGoal', range};
}
