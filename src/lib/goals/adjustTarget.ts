import type {Goal} from '../../models/goal';
import type {DateRange} from '../../models/time';
import {addDays} from '../calendar/dates';
import {includesDate} from '../calendar/ranges';
import {isDefined} from '../collections';
import {median, roundTo} from '../stats';
import {roundDownTo, type GoalLimits} from './goalLimits';
import {isRecordedValue} from './goalSeries';
import {countMet, isCounted, type GoalPeriod} from './periods';
import {getLatestTarget} from './targets';

const RAISE_MET_SHARE = 0.8;
const EASE_MET_SHARE = 0.3;
const MIN_COUNTED_DAYS = 4;
const RAISE_WEEK_COUNT = 3;
const EASE_WEEK_COUNT = 2;
const RAISE_SHARE = 0.1;
const SLEEP_RAISE_MIN = 15;

export interface Adjustment {
  kind: 'raise' | 'ease';
  value: number;
  /** The counted periods that the adjustment rests on. */
  periods: GoalPeriod[];
}

function getMinCount(period: Goal['period']): number {
  return period === 'day' ? MIN_COUNTED_DAYS : 1;
}

/**
 * The counted periods of each of the `weekCount` weeks up to `lastWeek`, under the
 * latest target. Empty unless every one of those weeks has enough of them and no break.
 */
function getCountedWeeks(
  goal: Goal,
  periods: readonly GoalPeriod[],
  lastWeek: DateRange,
  weekCount: number,
): GoalPeriod[][] {
  const targetFrom = getLatestTarget(goal).from;
  const weeks = Array.from({length: weekCount}, (_, index) => {
    const from = addDays(lastWeek.from, -7 * index);
    const week = {from, to: addDays(from, 6)};
    return periods.filter(({range}) => includesDate(week, range.from));
  });
  const counted = weeks.map(week =>
    week.filter(
      period =>
        isCounted(period) && !period.isPartial && period.range.to >= targetFrom,
    ),
  );
  const minCount = getMinCount(goal.period);
  const hasBreak = weeks.flat().some(({status}) => status === 'paused');
  return !hasBreak && counted.every(week => week.length >= minCount)
    ? counted
    : [];
}

function raiseTarget({metric, target}: Goal, limits: GoalLimits): number {
  const highest =
    metric === 'sleep' ? target + SLEEP_RAISE_MIN : target * (1 + RAISE_SHARE);
  const stepped = roundDownTo(highest, limits.step);
  // For a small target, 10% is less than one step.
  const raised = stepped > target ? stepped : roundDownTo(highest, 1);
  return Math.min(raised, limits.aim ?? limits.ceiling);
}

function easeTarget(
  {metric, period, target}: Goal,
  periods: readonly GoalPeriod[],
  {step, floor}: GoalLimits,
): number {
  const values = periods
    .map(({value}) => value)
    .filter(isDefined)
    .filter(value => isRecordedValue(metric, value));
  const typical = median(values);
  // With next to nothing recorded, a lower target would be met no more often.
  return typical === undefined || values.length < getMinCount(period)
    ? target
    : Math.max(floor, Math.min(target - step, roundTo(typical, step)));
}

/** The raise or easing that the check-in for `lastWeek` offers for a daily or weekly amount goal. */
export function proposeAdjustment(
  goal: Goal,
  periods: readonly GoalPeriod[],
  lastWeek: DateRange,
  limits: GoalLimits,
): Adjustment | undefined {
  if (goal.period === 'month') {
    return undefined;
  }
  const getMetShare = (week: GoalPeriod[]): number =>
    countMet(week) / week.length;

  const raiseWeekCount = goal.period === 'day' ? 1 : RAISE_WEEK_COUNT;
  const strong = getCountedWeeks(goal, periods, lastWeek, raiseWeekCount);
  const raised = raiseTarget(goal, limits);
  if (
    strong.length > 0 &&
    strong.every(week => getMetShare(week) >= RAISE_MET_SHARE) &&
    raised > goal.target
  ) {
    return {kind: 'raise', value: raised, periods: strong.flat()};
  }

  const weak = getCountedWeeks(goal, periods, lastWeek, EASE_WEEK_COUNT);
  const eased = easeTarget(goal, weak.flat(), limits);
  if (
    weak.length > 0 &&
    weak.every(week => getMetShare(week) < EASE_MET_SHARE) &&
    eased < goal.target
  ) {
    return {kind: 'ease', value: eased, periods: weak.flat()};
  }
  return undefined;
}
