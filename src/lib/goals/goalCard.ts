import {textOf} from '../../i18n';
import {METRICS} from '../../models/catalogue';
import type {Goal} from '../../models/goal';
import type {CalendarUnit, LocalDate} from '../../models/time';
import type {Tone} from '../../models/tone';
import {addDays, dayNumber, laterOf} from '../calendar/dates';
import {firstIndexFrom} from '../collections';
import type {Formatter} from '../format/formatter';
import {NOMINAL_DAYS, roundDownTo} from './goalLimits';
import type {GoalSeries} from './goalSeries';
import {
  describeRunningPeriod,
  describeTarget,
  formatPeriodCount,
  formatShortAmount,
  formatValueAndTarget,
  getGoalName,
  getPeriodUnit,
} from './goalText';
import {
  evaluatePeriods,
  isSummed,
  type GoalPeriod,
  type PeriodContext,
} from './periods';
import {computeStreak, type Streak} from './streak';
import {getLatestTarget, getStartDate, getTargetOn} from './targets';
import {findTrendOn, meetsWeightTarget} from './weightTarget';

const t = textOf('goals');

export const STRIP_LENGTHS: Record<CalendarUnit, number> = {
  day: 13,
  week: 5,
  month: 6,
};
/** How many periods ahead the strip reaches to show a scheduled break. */
const BREAK_LOOKAHEAD: Record<CalendarUnit, number> = {
  day: 5,
  week: 2,
  month: 1,
};

export interface GoalCard {
  goal: Goal;
  name: string;
  color: Tone;
  series: GoalSeries;
  /** Whether anything has recorded the metric in the days read. */
  hasSource: boolean;
  /** From the goal's first period to the running one. */
  periods: GoalPeriod[];
  current: GoalPeriod;
  /** The periods after the running one, for at least a month. */
  upcoming: GoalPeriod[];
  /** A fixed-length window around the running period. */
  recentPeriods: GoalPeriod[];
  /** Progress in the running period, rounded down to a percent so that 1 always means reached. */
  share: number;
  streak: Streak;
  progressText: string;
  periodText: string;
  streakText: string;
}

function computeShare(
  goal: Goal,
  {value, target}: GoalPeriod,
  series: GoalSeries,
): number {
  if (value === undefined || target === undefined) {
    return 0;
  }
  if (goal.metric !== 'weight') {
    return Math.round(value) / Math.max(1, Math.round(target));
  }
  const {from, weightStage} = getLatestTarget(goal);
  if (meetsWeightTarget(value, target, weightStage?.direction)) {
    return 1;
  }
  const distanceKg = Math.abs(
    target - (findTrendOn(series.days, from) ?? value),
  );
  return Math.max(0, 1 - Math.abs(target - value) / distanceKg);
}

export function isProRata({metric}: Goal, {isPartial}: GoalPeriod): boolean {
  return isPartial && isSummed(metric);
}

function describeWeightProgress(
  goal: Goal,
  {value, target = goal.target, range}: GoalPeriod,
  format: Formatter,
): string {
  const direction = getLatestTarget(goal).weightStage?.direction;
  const key = direction === 'hold' ? 'hold' : 'weight';
  const values = {
    value: format.amount('mass', value),
    target: format.amount('mass', target),
    date: format.date(range.to),
  };
  if (value === undefined) {
    return t(`progress.${key}Empty`, values);
  }
  return key === 'weight' && meetsWeightTarget(value, target, direction)
    ? t('progress.weightReached', values)
    : t(`progress.${key}`, values);
}

function describeProgress(
  goal: Goal,
  current: GoalPeriod,
  series: GoalSeries,
  format: Formatter,
): string {
  const {metric, period} = goal;
  if (metric === 'weight') {
    return describeWeightProgress(goal, current, format);
  }
  if (current.value === undefined) {
    const target = describeTarget(goal, format);
    return series.unreadable.has(current.range.from)
      ? target
      : t('progress.empty', {target});
  }
  const progress = t(
    isProRata(goal, current) ? 'progress.proRata' : 'progress.amount',
    {
      ...formatValueAndTarget(metric, current, format),
      running: describeRunningPeriod(goal),
      unit: getPeriodUnit(metric, period, 1),
    },
  );
  return metric === 'sleep' && current.target !== goal.target
    ? t('progress.raisedTonight', {
        progress,
        target: formatShortAmount(metric, goal.target, format),
      })
    : progress;
}

function selectRecentPeriods(
  unit: CalendarUnit,
  periods: readonly GoalPeriod[],
  upcoming: readonly GoalPeriod[],
): GoalPeriod[] {
  const length = STRIP_LENGTHS[unit];
  const lastPausedIndex = upcoming
    .slice(0, BREAK_LOOKAHEAD[unit])
    .findLastIndex(({status}) => status === 'paused');
  const upcomingCount = Math.max(lastPausedIndex + 1, length - periods.length);
  return [...periods.slice(-length), ...upcoming.slice(0, upcomingCount)].slice(
    -length,
  );
}

export function buildGoalCard(
  goal: Goal,
  series: GoalSeries,
  context: PeriodContext,
  format: Formatter,
): GoalCard {
  const from = getStartDate(goal);
  // After a flight west, the goal's first day can be later than today.
  const history = {from, to: laterOf(from, context.today)};
  const periods = evaluatePeriods(goal, series, history, context);
  const current = periods[periods.length - 1];
  const stripDays = STRIP_LENGTHS[goal.period] * NOMINAL_DAYS[goal.period];
  const future = {
    from: addDays(current.range.to, 1),
    to: addDays(current.range.to, Math.max(stripDays, NOMINAL_DAYS.month)),
  };
  const upcoming = evaluatePeriods(goal, series, future, context);
  const streak = computeStreak(periods);
  return {
    goal,
    name: getGoalName(goal),
    color: METRICS[goal.metric].tone,
    series,
    hasSource: (series.timeInBed ?? series.days).size > 0,
    periods,
    current,
    upcoming,
    recentPeriods: selectRecentPeriods(goal.period, periods, upcoming),
    share: roundDownTo(100 * computeShare(goal, current, series), 1) / 100,
    streak,
    progressText: describeProgress(goal, current, series, format),
    periodText: format.range(current.range, 'withYear'),
    streakText: formatPeriodCount(goal.metric, goal.period, streak.current),
  };
}

/** The period that holds `date`, if the goal applied on that day. */
export function findPeriod(
  card: GoalCard,
  date: LocalDate,
): GoalPeriod | undefined {
  const periods = date > card.current.range.to ? card.upcoming : card.periods;
  const index = firstIndexFrom(periods, dayNumber(date), ({range}) =>
    dayNumber(range.to),
  );
  return getTargetOn(card.goal, date) === undefined
    ? undefined
    : periods[index];
}
