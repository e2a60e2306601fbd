import {textOf} from '../../i18n';
import type {Measure, ValueRange} from '../../models/measure';
import type {Formatter} from '../format/formatter';
import {unitLabel} from '../format/numbers';
import {fromUnit, HOUR, shownUnit, toUnit, type Unit} from '../format/units';
import {plainText, readNumber, type NumberReading} from './readNumber';
import {smallerUnit, typedUnit} from './typedUnits';

/** `error` is a sentence to show beside the field. */
export type Parsed<Value> =
  {ok: true; value: Value} | {ok: false; error: string};

const t = textOf('common');
const MAX_TEXT_LENGTH = 40;
const AMOUNT =
  /^([-+]?) ?([\d.,]+(?:[ ']\d{3}[\d.,]*)*) ?(\D*?) ?(?:(\d{1,2}(?:[.,]\d+)?) ?(\D*))?$/;
/** Absorbs the rounding error of a unit conversion, so that a limit itself passes. */
const TOLERANCE = 1e-9;

export function isInRange(value: number, {min, max}: ValueRange): boolean {
  return value >= min - TOLERANCE && value <= max + TOLERANCE;
}

/** The unit of a number that is typed alone. */
function entryUnit(measure: Measure, format: Formatter): Unit {
  return measure === 'duration' ? HOUR : shownUnit(measure, format.units);
}

/** What to show beside a field for the measure. */
export function entryUnitLabel(measure: Measure, format: Formatter): string {
  return carriesUnits(measure, format)
    ? ''
    : unitLabel(entryUnit(measure, format).id);
}

/** Hours with minutes, and feet with inches, are typed with their units. */
function carriesUnits(measure: Measure, format: Formatter): boolean {
  return (
    measure === 'duration' ||
    (measure === 'height' && format.units.distance === 'mi')
  );
}

/** A value as a field holds it for editing. `parseAmount` reads it back. */
export function amountAsTyped(
  measure: Measure,
  value: number,
  format: Formatter,
): string {
  const unit = entryUnit(measure, format);
  return carriesUnits(measure, format)
    ? format.amount(measure, value)
    : format
        .trimmed(toUnit(value, unit), Math.max(1, unit.decimals))
        .split(format.locale.groupSeparator)
        .join('');
}

function readAmount(
  typed: string,
  measure: Measure,
  format: Formatter,
): Parsed<NumberReading[]> {
  const text = plainText(typed).replace(
    /^(\d+):([0-5]\d)( ?h)?$/,
    measure === 'duration' || measure === 'minutes' ? '$1 h $2' : '$&',
  );
  const [, sign, digits = '', word = '', restDigits, restWord = ''] =
    AMOUNT.exec(text) ?? [];
  const readings = readNumber(digits);
  const unit = typedUnit(word, measure, entryUnit(measure, format));
  if (readings.length > 0 && !unit && !restDigits) {
    return {ok: false, error: t('input.unknownUnit', {unit: word})};
  }
  const smaller = unit && word !== '' ? smallerUnit(unit, measure) : undefined;
  const restFits = smaller && typedUnit(restWord, measure, smaller) === smaller;
  if (readings.length === 0 || !unit || (restDigits && !restFits)) {
    return {ok: false, error: t('input.notNumber', {text: typed})};
  }
  const rest =
    restDigits && smaller
      ? fromUnit(readNumber(restDigits)[0].value, smaller)
      : 0;
  return {
    ok: true,
    value: readings.map(({value, as}) => ({
      as,
      value: fromUnit(sign === '-' ? -value : value, unit) + rest,
    })),
  };
}

/** The limits, moved inward to the nearest figures that can be typed and pass. */
function rangeError(
  measure: Measure,
  range: ValueRange,
  format: Formatter,
): string {
  const unit = shownUnit(measure, format.units);
  const scale = 10 ** unit.decimals;
  const limit = (value: number, round: (scaled: number) => number): string =>
    format.amount(
      measure,
      fromUnit(round(toUnit(value, unit) * scale) / scale, unit),
    );
  return t('input.outOfRange', {
    min: limit(range.min - TOLERANCE, Math.ceil),
    max: limit(range.max + TOLERANCE, Math.floor),
  });
}

/**
 * Reads a typed amount into the measure's base unit: `72,4`, `8 000`, `165 lb`,
 * `1.5 l`, `7:30`. Of two readings, the one in range wins, then the locale's.
 */
export function parseAmount(
  text: string,
  measure: Measure,
  range: ValueRange,
  format: Formatter,
): Parsed<number> {
  const typed = text.trim();
  if (typed === '') {
    return {ok: false, error: t('input.empty')};
  }
  if (typed.length > MAX_TEXT_LENGTH) {
    return {
      ok: false,
      error: t('input.notNumber', {text: `${typed.slice(0, 12)}…`}),
    };
  }
  const read = readAmount(typed, measure, format);
  if (!read.ok) {
    return read;
  }
  const allowed = read.value.filter(({value}) => isInRange(value, range));
  if (allowed.length === 0) {
    return {ok: false, error: rangeError(measure, range, format)};
  }
  const {decimalSeparator, groupSeparator} = format.locale;
  const meant =
    allowed.length === 1
      ? allowed[0]
      : allowed.find(({as}) =>
          typed.includes(as === 'decimal' ? decimalSeparator : groupSeparator),
        );
  if (!meant) {
    const [first, second] = allowed.map(({value}) =>
      format.amount(measure, value),
    );
    return {
      ok: false,
      error: t('input.ambiguous', {text: typed, first, second}),
    };
  }
  return {ok: true, value: meant.value};
}
