import {textOf} from '../../i18n';
import {METRICS} from '../../models/catalogue';
import type {DriverMetric, Finding} from '../../models/insight';
import type {Formatter} from '../format/formatter';
import {roundTo} from '../stats';
import {tagLabel} from '../tags/tags';

const t = textOf('insights');

export interface InsightText {
  title: string;
  sentence: string;
}

/** Estimates are rounded to these steps, in base units, to avoid false precision. */
const ROUNDING_STEPS: Record<
  DriverMetric | 'dietaryEnergy' | 'glucose',
  number
> = {
  steps: 100,
  exercise: 5,
  caffeine: 10,
  alcohol: 0.5,
  water: 50,
  sleep: 5,
  dietaryEnergy: 10,
  glucose: 0.1,
};

function formatEstimate(
  metric: keyof typeof ROUNDING_STEPS,
  change: number,
  format: Formatter,
): string {
  const step = ROUNDING_STEPS[metric];
  const rounded = Math.max(step, roundTo(Math.abs(change), step));
  return format.amount(METRICS[metric].measure, rounded);
}

function formatEffectSize(
  {outcome, effect}: Finding,
  format: Formatter,
): string {
  switch (outcome) {
    case 'sleep':
    case 'steps':
    case 'dietaryEnergy':
    case 'glucose':
      return formatEstimate(outcome, effect, format);
    case 'sleepEfficiency':
      return format.number(Math.abs(effect));
    case 'hrv':
      return format.difference('percent', 100 * Math.expm1(effect));
    default:
      return format.difference(METRICS[outcome].measure, effect);
  }
}

export function describeInsight(
  finding: Finding,
  format: Formatter,
): InsightText {
  const {driver, outcome, driverChange, dayCount} = finding;
  const direction = finding.effect > 0 ? 'up' : 'down';
  const effect = t(`effect.${outcome}.${direction}`, {
    amount: formatEffectSize(finding, format),
  });
  if (driver.kind === 'tag') {
    return {
      title: t('tagTitle', {tag: tagLabel(driver.tag)}),
      sentence: t('tagSentence', {effect, dayCount}),
    };
  }
  const amount = formatEstimate(driver.metric, driverChange, format);
  return {
    title: t(`driver.${driver.metric}`),
    sentence: t('metricSentence', {amount, effect, dayCount}),
  };
}
