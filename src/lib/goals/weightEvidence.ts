import {textOf} from '../../i18n';
import type {ChartModel} from '../../models/chart';
import type {DatedTarget, WeightStage} from '../../models/goal';
import {addDays, daysBetween} from '../calendar/dates';
import {dailyChart} from '../charts/dailyChart';
import type {Formatter} from '../format/formatter';
import {BASELINE_DAYS} from './baseline';
import type {Evidence} from './evidence';
import {getMetricName} from './goalText';
import {
  getWeeklyRateKg,
  HOLD_TOLERANCE_KG,
  type WeightFit,
} from './weightTarget';

const t = textOf('goals');

/** The days by which the trend lags a steadily changing weight. */
const TREND_LAG_DAYS = 9;
const STALE_WEIGH_IN_DAYS = 14;

function describeStage(
  trendKg: number,
  {from, value}: DatedTarget,
  {direction, finalKg, effort, dueOn}: WeightStage,
  format: Formatter,
): string {
  const rateKg = getWeeklyRateKg(trendKg, effort);
  const dayCount = Math.ceil((7 * Math.abs(finalKg - trendKg)) / rateKg);
  const values = {
    trend: format.amount('mass', trendKg),
    rate: format.amount('mass', rateKg),
    target: format.amount('mass', value),
    final: format.amount('mass', finalKg),
    tolerance: format.amount('mass', HOLD_TOLERANCE_KG),
    date: format.date(dueOn),
    month: format.date(addDays(from, dayCount + TREND_LAG_DAYS), 'month'),
  };
  if (direction === 'hold') {
    return t('weight.hold', values);
  }
  const key = values.target === values.trend ? 'monthEnd' : direction;
  return `${t(`weight.${key}`, values)} ${t('weight.nextStage')}`;
}

function buildStageChart(
  {weighIns, trend}: WeightFit,
  {from, value}: DatedTarget,
  {dueOn}: WeightStage,
  format: Formatter,
): ChartModel {
  return dailyChart(
    {
      name: getMetricName('weight'),
      days: weighIns,
      trend,
      range: {from: addDays(from, -BASELINE_DAYS), to: dueOn},
      measure: 'mass',
      color: 'body',
      style: 'dots',
      goalOn: date => (date >= from ? value : undefined),
    },
    format,
  );
}

export function buildWeightEvidence(
  fit: WeightFit,
  target: DatedTarget,
  format: Formatter,
): Evidence | undefined {
  const {weightStage: stage, from} = target;
  const lastWeighIn = [...fit.weighIns.keys()].at(-1);
  if (!stage || !lastWeighIn || fit.body.trendKg === undefined) {
    return undefined;
  }
  const text = describeStage(fit.body.trendKg, target, stage, format);
  return daysBetween(lastWeighIn, from) > STALE_WEIGH_IN_DAYS
    ? {
        text: `${t('weight.lastWeighIn', {date: format.date(lastWeighIn)})} ${text}`,
      }
    : {text, chart: buildStageChart(fit, target, stage, format)};
}
