import {textOf} from '../../i18n';
import type {PregnancyProgress} from '../../models/lifeStage';
import type {ValueRange} from '../../models/measure';
import type {Formatter} from '../format/formatter';
import {
  computeGainBandKg,
  getTotalGainKg,
  type PregnancyWeight,
} from './weightGain';

const t = textOf('cycle');
const tCommon = textOf('common');

/** `20 weeks, 3 days`. */
export function formatGestationalAge({week, day}: PregnancyProgress): string {
  const weeks = tCommon('count.week', {count: week});
  return day === 0
    ? weeks
    : t('pregnancy.age', {weeks, days: tCommon('count.day', {count: day})});
}

export function formatTimeUntilDue({daysUntilDue}: PregnancyProgress): string {
  if (daysUntilDue === 0) {
    return t('pregnancy.dueToday');
  }
  return daysUntilDue > 0
    ? t('pregnancy.remaining', {count: daysUntilDue})
    : t('pregnancy.overdue', {count: -daysUntilDue});
}

function formatMassRange({min, max}: ValueRange, format: Formatter): string {
  return t('pregnancy.weight.range', {
    min: format.figure('mass', min).value,
    max: format.amount('mass', max),
  });
}

/** States the guide for `week`, or why there is none. It never judges the user's own gain. */
export function describeGainGuide(
  weight: PregnancyWeight,
  week: number,
  format: Formatter,
): string {
  if (weight.startBmi === undefined) {
    return t('pregnancy.weight.needsBaseline');
  }
  const band = computeGainBandKg(weight, week);
  if (band) {
    return t('pregnancy.weight.weekGuide', {
      week,
      range: formatMassRange(band, format),
    });
  }
  const total = getTotalGainKg(weight.startBmi, weight.isTwins);
  return total
    ? t('pregnancy.weight.twinsGuide', {range: formatMassRange(total, format)})
    : t('pregnancy.weight.noTwinsGuide');
}
