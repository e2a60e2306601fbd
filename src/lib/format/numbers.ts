import {textOf} from '../../i18n';
import type {Measure} from '../../models/measure';
import type {DeviceLocale, Units} from '../../models/preferences';
import {memoize} from '../memoize';
import {roundTo} from '../stats';
import {LITRE, METRES_PER_MILE, shownUnit, toUnit, type UnitId} from './units';

/** A number and its unit, apart, so that the unit can be set smaller. */
export interface Figure {
  value: string;
  unit: string;
}

/** Stands where there is no figure. */
export const NO_VALUE = '—';

/** Values are in their measure's base unit, and come out in the user's. */
export interface NumberFormats {
  number(value: number, decimals?: number): string;
  /** With no zeros at the end of its decimals. */
  trimmed(value: number, mostDecimals: number): string;
  figure(
    measure: Measure,
    value: number | undefined,
    decimals?: number,
  ): Figure;
  /** `7,120 steps`, `6 h 31 min`. */
  amount(
    measure: Measure,
    value: number | undefined,
    decimals?: number,
  ): string;
  /** The size of a difference, without its sign. */
  difference(measure: Measure, change: number, decimals?: number): string;
  /** `+1.2 kg`, `−4%`. */
  signed(
    measure: Measure,
    change: number | undefined,
    decimals?: number,
  ): string;
  /** `45:10`, `1:02:03`. */
  stopwatch(seconds: number): string;
  pace(secondsPerKm: number | undefined): Figure;
}

const t = textOf('common');
const singular = memoize((id: UnitId): string => t(`unit.${id}`, {count: 1}));
export const unitLabel = memoize((id: UnitId): string =>
  t(`unit.${id}`, {count: 2}),
);

export function figureText({value, unit}: Figure): string {
  return unit === '' || unit === '%' ? value + unit : `${value} ${unit}`;
}

export function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function durationFigure(totalMin: number): Figure {
  const rounded = roundTo(totalMin, 1);
  const hours = Math.floor(rounded / 60);
  const minutes = rounded % 60;
  if (hours < 1) {
    return {value: String(rounded), unit: unitLabel('min')};
  }
  return minutes === 0
    ? {value: String(hours), unit: unitLabel('h')}
    : {
        value: `${hours} ${unitLabel('h')} ${twoDigits(minutes)}`,
        unit: unitLabel('min'),
      };
}

function stopwatch(seconds: number): string {
  const whole = roundTo(seconds, 1);
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(whole % 60)}`;
}

export function numberFormats(
  locale: DeviceLocale,
  units: Units,
): NumberFormats {
  // Intl.NumberFormat crosses into the platform on Hermes, for every figure.
  function number(value: number, decimals = 0): string {
    const size = roundTo(Math.abs(value), 10 ** -decimals);
    const [whole, fraction] = size.toFixed(decimals).split('.');
    const grouped =
      whole.length > 3
        ? whole.replace(/\B(?=(\d{3})+$)/g, locale.groupSeparator)
        : whole;
    return (
      (value < 0 && size > 0 ? '−' : '') +
      grouped +
      (fraction ? locale.decimalSeparator + fraction : '')
    );
  }

  function neededDecimals(value: number, most: number): number {
    return roundTo(value, 10 ** -most)
      .toFixed(most)
      .replace(/^[^.]*\.?|0+$/g, '').length;
  }

  function figure(
    measure: Measure,
    value: number | undefined,
    decimals?: number,
  ): Figure {
    if (value === undefined || !Number.isFinite(value)) {
      return {value: NO_VALUE, unit: ''};
    }
    const unit = shownUnit(measure, units);
    const shown = toUnit(value, unit);
    if (measure === 'duration') {
      return durationFigure(value);
    }
    if (measure === 'height' && unit.id === 'in') {
      const inches = roundTo(shown, 1);
      return {
        value: `${Math.floor(inches / 12)} ${unitLabel('ft')} ${inches % 12}`,
        unit: unitLabel('in'),
      };
    }
    if (unit.id === 'mL' && shown >= LITRE.size) {
      const litres = toUnit(value, LITRE);
      return {
        value: number(
          litres,
          Math.max(1, neededDecimals(litres, LITRE.decimals)),
        ),
        unit: unitLabel('L'),
      };
    }
    const text = number(
      shown,
      decimals ??
        (measure === 'drinks' ? neededDecimals(shown, 1) : unit.decimals),
    );
    return {
      value: text,
      unit: text === '1' ? singular(unit.id) : unitLabel(unit.id),
    };
  }

  function difference(
    measure: Measure,
    change: number,
    decimals?: number,
  ): string {
    const {zero, size} = shownUnit(measure, units);
    // A change of 1 °C is 1.8 °F, not 33.8.
    return figureText(
      figure(measure, Math.abs(change) - zero * size, decimals),
    );
  }

  return {
    number,
    trimmed: (value, mostDecimals) =>
      number(value, neededDecimals(value, mostDecimals)),
    figure,
    amount: (measure, value, decimals) =>
      figureText(figure(measure, value, decimals)),
    difference,
    signed(measure, change, decimals) {
      if (change === undefined) {
        return NO_VALUE;
      }
      const size = difference(measure, change, decimals);
      return /[1-9]/.test(size) ? (change < 0 ? '−' : '+') + size : size;
    },
    stopwatch,
    pace(secondsPerKm) {
      if (secondsPerKm === undefined || !Number.isFinite(secondsPerKm)) {
        return {value: NO_VALUE, unit: ''};
      }
      const km = units.distance === 'mi' ? METRES_PER_MILE / 1000 : 1;
      return {
        value: stopwatch(secondsPerKm * km),
        unit: `/${unitLabel(units.distance)}`,
      };
    },
  };
}
