import {textOf} from '../../../i18n';
import type {Aggregate} from '../../../models/finding';
import type {Measure} from '../../../models/measure';
import type {Subject} from '../../../models/query';
import type {Formatter} from '../../format/formatter';
import {fromUnit, shownUnit, toUnit} from '../../format/units';
import {describeChange} from '../../reports/comparison';
import {subtractClockMinutes} from '../../sleep/timing';
import {roundTo} from '../../stats';
import {getTraits} from '../subjects';
import {formatValue} from './phrases';

interface Difference {
  /** 0 if the two values display alike. */
  sign: number;
  text: string;
}

const t = textOf('assistant');

/** The reports' change, which is of the unrounded values. It reads "about" where the displayed ones give another. */
function describeAmountDifference(
  measure: Measure,
  first: number,
  second: number,
  format: Formatter,
): Difference {
  const {direction, text: change} = describeChange(
    first - second,
    measure,
    format,
  );
  if (direction === 'flat') {
    return {sign: 0, text: t('difference.same')};
  }
  const unit = shownUnit(measure, format.units);
  const roundAsShown = (value: number): number =>
    fromUnit(roundTo(toUnit(value, unit), 10 ** -unit.decimals), unit);
  const isExact =
    measure !== 'volume' &&
    describeChange(roundAsShown(first) - roundAsShown(second), measure, format)
      .text === change;
  return {
    sign: Math.sign(first - second),
    text: isExact ? change : t('difference.about', {change}),
  };
}

export function describeDifference(
  subject: Subject,
  first: number,
  second: number,
  format: Formatter,
): Difference {
  const {measure} = getTraits(subject);
  if (
    formatValue(subject, first, format) === formatValue(subject, second, format)
  ) {
    return {sign: 0, text: t('difference.same')};
  }
  if (subject.id === 'workoutSpeed' || subject.id === 'mood') {
    return {
      sign: Math.sign(first - second),
      text: t(`difference.${subject.id}.${first > second ? 'up' : 'down'}`),
    };
  }
  if (measure === 'clock') {
    const minutes = subtractClockMinutes(Math.round(first), Math.round(second));
    return {
      sign: Math.sign(minutes),
      text: t(`difference.clock.${minutes > 0 ? 'up' : 'down'}`, {
        amount: format.difference('duration', minutes),
      }),
    };
  }
  const {sign, text} = describeAmountDifference(measure, first, second, format);
  return {
    sign,
    text:
      subject.id === 'bloodPressure'
        ? t('difference.systolic', {change: text})
        : text,
  };
}

/** Totals over unequal numbers of days are compared by their daily rates. */
export function describeRateDifference(
  sides: readonly Aggregate[],
): Difference {
  const [first, second] = sides.map(
    ({total = 0, selectedDayCount}) => total / (selectedDayCount || 1),
  );
  const sign = Math.sign(first - second);
  return {
    sign,
    text: t(
      sign === 0
        ? 'difference.same'
        : `difference.rate.${sign > 0 ? 'up' : 'down'}`,
    ),
  };
}
