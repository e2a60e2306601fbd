import {textOf} from '../../i18n';
import type {LocalDate} from '../../models/time';
import {addDays, daysBetween, laterOf} from '../calendar/dates';
import type {Formatter} from '../format/formatter';
import {shownUnit} from '../format/units';
import {roundTo, sum} from '../stats';
import type {GoalCard} from './goalCard';
import {getGoalLimits, type AmountMetric} from './goalLimits';
import {getMeasuredDays, getRecordedDays} from './goalSeries';
import {
  describeRunningPeriod,
  formatAmount,
  formatPeriodCount,
  getPeriodUnit,
} from './goalText';
import {getLatestTarget, getStartDate} from './targets';
import {HOLD_TOLERANCE_KG} from './weightTarget';

const t = textOf('goals');

/** Catching up is never suggested at a daily amount above the safety ceiling. */
function describeIfOutOfReach(
  {current}: GoalCard,
  metric: AmountMetric,
  dailyAmount: number,
  format: Formatter,
): string | undefined {
  const {ceiling} = getGoalLimits({metric, period: 'day'}, format);
  const date = format.date(addDays(current.range.to, 1));
  return dailyAmount > ceiling ? t('remaining.outOfReach', {date}) : undefined;
}

function describeWeight(
  {goal, current, share}: GoalCard,
  format: Formatter,
): string {
  const {value, target = goal.target} = current;
  if (value === undefined) {
    return t('remaining.noWeighIn', {running: describeRunningPeriod(goal)});
  }
  const stage = getLatestTarget(goal).weightStage;
  // Rounded first, so that it is the difference of the two figures on screen.
  const precisionKg = 0.1 * shownUnit('mass', format.units).size;
  const remainingKg =
    roundTo(target, precisionKg) - roundTo(value, precisionKg);
  const values = {
    amount: format.difference('mass', remainingKg),
    target: format.amount('mass', target),
    final: format.amount('mass', stage?.finalKg ?? target),
    tolerance: format.amount('mass', HOLD_TOLERANCE_KG),
    date: format.date(current.range.to),
  };
  if (stage?.direction === 'hold') {
    return t('remaining.hold', values);
  }
  return t(share >= 1 ? 'remaining.weightReached' : 'remaining.weight', values);
}

function describeSleep(
  card: GoalCard,
  today: LocalDate,
  format: Formatter,
): string {
  const {goal, series, current} = card;
  const amount = formatAmount(
    'sleep',
    (current.target ?? goal.target) - (current.value ?? 0),
    format,
  );
  if (goal.period === 'day') {
    const hasNight = current.value !== undefined;
    return t(hasNight ? 'remaining.nightShort' : 'remaining.nightMissing', {
      amount,
    });
  }
  const days = getMeasuredDays(series, getLatestTarget(goal));
  const from = laterOf(current.range.from, getStartDate(goal));
  const recorded = getRecordedDays(
    'sleep',
    {...series, days},
    {from, to: today},
  );
  const nightCount = daysBetween(today, current.range.to);
  if (nightCount === 0) {
    return t(
      days.has(today) ? 'remaining.averageShort' : 'remaining.nightMissing',
      {amount},
    );
  }
  const deficitMin = sum(recorded.map(({value}) => goal.target - value));
  const perNightMin = goal.target + Math.max(0, deficitMin) / nightCount;
  return (
    describeIfOutOfReach(card, 'sleep', perNightMin, format) ??
    t('remaining.perNight', {
      perNight: formatAmount('sleep', Math.ceil(perNightMin), format),
      nights: formatPeriodCount('sleep', 'day', nightCount),
    })
  );
}

/** What is still needed to meet the running period, per day where several are left. */
export function describeRemaining(
  card: GoalCard,
  today: LocalDate,
  format: Formatter,
): string {
  const {goal, current} = card;
  const {metric} = goal;
  if (current.status === 'met' || current.status === 'paused') {
    return t(`remaining.${current.status}`, {
      unit: getPeriodUnit(metric, goal.period, 1),
    });
  }
  if (metric === 'weight') {
    return describeWeight(card, format);
  }
  if (metric === 'sleep') {
    return describeSleep(card, today, format);
  }
  const remaining =
    Math.round(current.target ?? goal.target) - Math.round(current.value ?? 0);
  const dayCount = daysBetween(today, current.range.to) + 1;
  return (
    describeIfOutOfReach(card, metric, remaining / dayCount, format) ??
    t(dayCount === 1 ? 'remaining.day' : 'remaining.perDay', {
      amount: formatAmount(metric, remaining, format),
      perDay: formatAmount(metric, Math.ceil(remaining / dayCount), format),
      days: formatPeriodCount(metric, 'day', dayCount),
    })
  );
}
