import {textOf} from '../../i18n';
import type {Goal} from '../../models/goal';
import type {OfferAnswer} from '../../models/offer';
import type {DateRange, LocalDate} from '../../models/time';
import type {Calendar} from '../calendar/calendar';
import {addDays, dayNumber} from '../calendar/dates';
import {datesIn} from '../calendar/ranges';
import {firstIndexFrom} from '../collections';
import type {Formatter} from '../format/formatter';
import {valuesIn} from '../health/series';
import {mean, sum} from '../stats';
import type {GoalCard} from './goalCard';
import {getMeasuredDays} from './goalSeries';
import {
  describePeriodResult,
  formatAmount,
  formatPeriodCount,
  formatValueAndTarget,
} from './goalText';
import {describeAnswer} from './offers';
import {countMet, isCounted, type GoalPeriod} from './periods';
import {getLatestTarget, getTargetOn} from './targets';
import {findTrendOn} from './weightTarget';

const t = textOf('goals');

export interface CheckInLine {
  goal: Goal;
  name: string;
  result: string;
  /** What the user decided about the goal during the following week. */
  decisions: string[];
}

/** The summary of one complete week. It is recomputed, so late data corrects it. */
export interface CheckIn {
  week: DateRange;
  lines: CheckInLine[];
}

/** The complete week before the one that holds `date`. */
export function getLastWeek(date: LocalDate, calendar: Calendar): DateRange {
  return calendar.periodOf(addDays(date, -7), 'week');
}

export function getNextCheckInDate(
  today: LocalDate,
  calendar: Calendar,
): LocalDate {
  return addDays(calendar.periodOf(today, 'week').to, 1);
}

function selectPeriods(periods: GoalPeriod[], week: DateRange): GoalPeriod[] {
  const findIndex = (date: LocalDate): number =>
    firstIndexFrom(periods, dayNumber(date), ({range}) =>
      dayNumber(range.from),
    );
  return periods.slice(findIndex(week.from), findIndex(addDays(week.to, 1)));
}

function describeTrend(
  {series}: GoalCard,
  week: DateRange,
  format: Formatter,
): string {
  const trendKg = valuesIn(series, week).at(-1);
  if (trendKg === undefined) {
    return t('detail.nothingRecorded');
  }
  const beforeKg = findTrendOn(series.days, addDays(week.from, -1));
  const value = format.amount('mass', trendKg);
  const before = format.amount('mass', beforeKg ?? trendKg);
  return t(before === value ? 'checkIn.trendOnly' : 'checkIn.trend', {
    value,
    before,
  });
}

/** A monthly goal has no result for one week, so the week's own amount is given. */
function describeContribution(
  {goal, series}: GoalCard,
  week: DateRange,
  format: Formatter,
): string {
  const days = getMeasuredDays(series, getLatestTarget(goal));
  const values = valuesIn({...series, days}, week);
  if (values.length === 0) {
    return t('detail.nothingRecorded');
  }
  const isMean = goal.metric === 'sleep';
  return t(isMean ? 'checkIn.total_sleep' : 'checkIn.total', {
    value: formatAmount(
      goal.metric,
      isMean ? mean(values) : sum(values),
      format,
    ),
  });
}

function describeResult(
  card: GoalCard,
  week: DateRange,
  format: Formatter,
): string {
  const {metric, period} = card.goal;
  if (metric === 'weight') {
    return describeTrend(card, week, format);
  }
  if (period === 'month') {
    return describeContribution(card, week, format);
  }
  const periods = selectPeriods(card.periods, week);
  const counted = periods.filter(isCounted);
  if (counted.length === 0) {
    const isPaused = periods.some(({status}) => status === 'paused');
    return t(isPaused ? 'status.paused' : 'status.unknown');
  }
  if (counted.every(({value}) => value === undefined)) {
    return t('detail.nothingRecorded');
  }
  if (period === 'day') {
    const total = formatPeriodCount(metric, period, counted.length);
    return t('checkIn.days', {met: countMet(counted), total});
  }
  return counted[0].status === 'met'
    ? t('checkIn.weekMet', formatValueAndTarget(metric, counted[0], format))
    : describePeriodResult(metric, counted[0], format);
}

/** `answers` are those given in the week after `week`. */
export function buildCheckIn(
  week: DateRange,
  cards: readonly GoalCard[],
  answers: readonly OfferAnswer[],
  format: Formatter,
): CheckIn {
  const dates = datesIn(week);
  const lines = cards
    .filter(({goal}) => dates.some(date => getTargetOn(goal, date)))
    .map(card => ({
      goal: card.goal,
      name: card.name,
      result: describeResult(card, week, format),
      decisions: answers
        .filter(({goalId}) => goalId === card.goal.id)
        .map(answer => describeAnswer(card.goal, answer, format)),
    }));
  return {week, lines};
}
