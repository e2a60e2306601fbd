import {textOf} from '../../i18n';
import type {Measure} from '../../models/measure';
import {maxBy} from '../collections';
import type {Formatter} from '../format/formatter';
import type {
  Readiness,
  ReadinessFactor,
  ReadinessInput,
} from '../readiness/readiness';

/** The mean z at which the score leaves its usual band, so a level other than `usual` always has a reason. */
const NOTABLE_Z = 0.75;

export const READINESS_MEASURES: Record<ReadinessInput, Measure> = {
  hrv: 'milliseconds',
  restingHeartRate: 'heartRate',
  sleep: 'duration',
};

const t = textOf('plan');

export function getFactorDirection({
  z,
  value,
  usual,
}: ReadinessFactor): 'higher' | 'lower' | 'usual' {
  if (Math.abs(z) < NOTABLE_Z) {
    return 'usual';
  }
  return value > usual ? 'higher' : 'lower';
}

/** Names the input furthest from usual. Outside the usual band, only inputs that pull that way qualify. */
export function explainReadiness(
  readiness: Readiness,
  format: Formatter,
): string {
  if (readiness.level === 'learning') {
    return t('readiness.learningBody');
  }
  const {level, factors, mainFactor} = readiness;
  const sign = level === 'below' ? -1 : 1;
  const factor =
    level === 'usual'
      ? mainFactor
      : (maxBy(factors, ({z}) => sign * z) ?? mainFactor);
  const direction = getFactorDirection(factor);
  const measure = READINESS_MEASURES[factor.input];
  return direction === 'usual'
    ? t('readiness.allUsual')
    : t(`readiness.reason.${factor.input}.${direction}`, {
        value: format.amount(measure, factor.value),
        usual: format.amount(measure, factor.usual),
      });
}
