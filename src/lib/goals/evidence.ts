import {textOf} from '../../i18n';
import type {ChartModel} from '../../models/chart';
import {addDays} from '../calendar/dates';
import {isDefined} from '../collections';
import type {Formatter} from '../format/formatter';
import {median} from '../stats';
import {canFit, getSampleScale, type AmountFit} from './fitTarget';
import {
  formatAmount,
  formatPeriodCount,
  getMetricName,
  getPeriodUnit,
} from './goalText';
import {reachesTarget} from './periods';
import {buildTargetChart} from './targetChart';

const t = textOf('goals');

/** A target reached on a smaller share of the baseline is called a big step. */
const AMBITIOUS_SHARE = 0.1;

/** A target up to this multiple of the usual value can be called holding. */
const HOLDING_RATIO = 1.1;

/** What supports a target: the user's own recent values, drawn and in words. */
export interface Evidence {
  text: string;
  chart?: ChartModel;
}

export function getUsualValue({baseline}: AmountFit): number | undefined {
  return median(baseline.samples.map(({value}) => value));
}

function countReached(fit: AmountFit, target: number): number {
  return fit.baseline.samples.filter(({value}) =>
    reachesTarget(value, target / getSampleScale(fit)),
  ).length;
}

/** `You usually sleep 6 h 31 min`, without a full stop. */
export function describeUsual(fit: AmountFit, format: Formatter): string {
  if (fit.metric === 'exercise' && getUsualValue(fit) === 0) {
    return t(`evidence.rarelyExercises.${fit.baseline.unit}`);
  }
  const subject = fit.measuresTimeInBed ? 'timeInBed' : fit.metric;
  return t(`evidence.usual.${subject}`, {
    usual: formatAmount(fit.metric, getUsualValue(fit), format),
    per: t(`evidence.per.${fit.baseline.unit}`),
  });
}

function describeOutlook(
  fit: AmountFit,
  target: number,
  format: Formatter,
): string | undefined {
  const {aim = Infinity, floor} = fit.limits;
  const usual = (getUsualValue(fit) ?? 0) * getSampleScale(fit);
  if (target === floor && usual < floor) {
    return t('evidence.floor');
  }
  if (
    countReached(fit, target) <
    AMBITIOUS_SHARE * fit.baseline.samples.length
  ) {
    return t('evidence.ambitious');
  }
  if (target >= aim && target <= HOLDING_RATIO * usual) {
    return t('evidence.holding');
  }
  return fit.mayRise && target < aim && Number.isFinite(aim)
    ? t('evidence.building', {aim: formatAmount(fit.metric, aim, format)})
    : undefined;
}

function isUnreadable({state: {fault, access}}: AmountFit): boolean {
  return fault !== undefined || access === 'denied' || access === 'notAsked';
}

function describeUnfitted(fit: AmountFit, target: number): string {
  const {metric, baseline, hasSource} = fit;
  // Only a starting point is offered a fit later.
  if (target !== fit.limits.startingPoint) {
    return t('evidence.ownTarget');
  }
  if (isUnreadable(fit)) {
    return t('evidence.unreadable');
  }
  const {missingCount, samples} = baseline;
  return t(
    hasSource || samples.length > 0 ? 'evidence.thinData' : 'evidence.noData',
    {missingCount, unit: getPeriodUnit(metric, baseline.unit, missingCount)},
  );
}

function describeFitted(
  fit: AmountFit,
  target: number,
  format: Formatter,
): (string | undefined)[] {
  const {metric, period, baseline} = fit;
  if (
    baseline.samples.every(({value}) => value === 0) &&
    metric === 'exercise'
  ) {
    return [t('evidence.noExercise')];
  }
  return [
    t(`evidence.reached.${period}`, {
      usual: describeUsual(fit, format),
      met: countReached(fit, target),
      total: formatPeriodCount(metric, baseline.unit, baseline.samples.length),
    }),
    describeOutlook(fit, target, format),
  ];
}

function buildBaselineChart(
  fit: AmountFit,
  periodTarget: number,
  format: Formatter,
): ChartModel {
  const {range, samples, unit} = fit.baseline;
  const target = periodTarget / getSampleScale(fit);
  const bars = samples.map(({date, value}) => ({
    range: {from: date, to: addDays(date, unit === 'week' ? 6 : 0)},
    value,
    target,
  }));
  const summary = t('evidence.chart', {
    name: getMetricName(fit.metric, fit.measuresTimeInBed),
    range: format.range(range),
    met: countReached(fit, periodTarget),
    total: samples.length,
  });
  const chart = buildTargetChart(
    {metric: fit.metric, range, bars, targets: [{range, target}], summary},
    format,
  );
  // The target beside the chart gives the scale, so the bars take the full height.
  const max = Math.max(target, ...samples.map(({value}) => value));
  return {...chart, y: {min: 0, max, ticks: []}};
}

export function buildAmountEvidence(
  fit: AmountFit,
  target: number,
  format: Formatter,
): Evidence {
  // The hint for steps is to carry the phone, which does not help without access.
  const showsSourceHint =
    !fit.hasSource && !(fit.metric === 'steps' && isUnreadable(fit));
  const sentences = [
    ...(canFit(fit)
      ? describeFitted(fit, target, format)
      : [describeUnfitted(fit, target)]),
    fit.measuresTimeInBed ? t('evidence.timeInBed') : undefined,
    showsSourceHint ? t(`noSource.${fit.metric}`) : undefined,
  ];
  const hasBars = fit.baseline.samples.some(({value}) => value > 0);
  return {
    text: sentences.filter(isDefined).join(' '),
    chart: hasBars ? buildBaselineChart(fit, target, format) : undefined,
  };
}
