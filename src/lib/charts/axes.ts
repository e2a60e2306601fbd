import {scaleLinear} from 'd3-scale';
import type {Axis} from '../../models/chart';
import type {Measure, ValueRange} from '../../models/measure';
import type {DateRange} from '../../models/time';
import {addDays, dayNumber, weekdayOf} from '../calendar/dates';
import {datesIn, dayCount} from '../calendar/ranges';
import type {Formatter} from '../format/formatter';
import {unitLabel} from '../format/numbers';
import {fromUnit, LITRE, shownUnit, toUnit} from '../format/units';
import {extent} from '../stats';

const MOST_INTERVALS = 3;
const MIN_SPAN_DIGITS = 4;
const CLOCK_STEPS = [1, 5, 10, 15, 30, 60, 120, 180, 240, 360, 480, 720];

function intervalCount({min, max}: ValueRange, step: number): number {
  return Math.ceil(max / step - 1e-9) - Math.floor(min / step + 1e-9);
}

function selectStep(range: ValueRange, steps: readonly number[]): number {
  return (
    steps.find(size => intervalCount(range, size) <= MOST_INTERVALS) ??
    steps[steps.length - 1]
  );
}

/** An axis over the range, widened to the first of the steps that needs at most three intervals. */
export function steppedAxis(
  range: ValueRange,
  steps: readonly number[],
  labelOf: (value: number) => string,
): Axis {
  const step = selectStep(range, steps);
  const first = Math.floor(range.min / step + 1e-9);
  const ticks = Array.from(
    {length: Math.max(1, intervalCount(range, step)) + 1},
    (_, index) => {
      const at = (first + index) * step;
      return {at, label: labelOf(at)};
    },
  );
  return {min: ticks[0].at, max: ticks[ticks.length - 1].at, ticks};
}

function roundSteps({min, max}: ValueRange, finest: number): number[] {
  const [a, b] = scaleLinear([min, max], [0, 1]).ticks(10);
  const decade =
    10 ** Math.floor(Math.log10(Math.max(finest, b - a || finest)) + 1e-9);
  return [1, 2, 3, 4, 5, 10, 15, 20, 30, 40, 50, 100].map(
    multiple => multiple * decade,
  );
}

/** Round ticks in the user's own unit, over values in the base unit. */
export function valueAxis(
  values: readonly number[],
  measure: Measure,
  format: Formatter,
  fromZero = false,
): Axis {
  const unit = shownUnit(measure, format.units);
  const finest = 10 ** -unit.decimals;
  const {min, max} = extent(fromZero ? [0, ...values] : values) ?? {
    min: 0,
    max: 0,
  };
  // A minimum span keeps a difference of one last digit from filling the chart.
  const shownSpan = toUnit(max, unit) - toUnit(min, unit);
  const margin = fromZero
    ? 0
    : Math.max(0, (MIN_SPAN_DIGITS * finest - shownSpan) / 2);
  const floor = min >= 0 ? 0 : -Infinity;
  const ceiling = measure === 'percent' && max <= 100 ? 100 : Infinity;
  const range = {
    min: Math.max(floor, toUnit(min, unit) - margin),
    max: Math.min(ceiling, toUnit(max, unit) + margin),
  };
  if (measure === 'duration') {
    const hourSteps = roundSteps(
      {min: range.min / 60, max: range.max / 60},
      1,
    ).map(hours => hours * 60);
    return steppedAxis(range, [...CLOCK_STEPS, ...hourSteps], minutes => {
      const {value} = format.figure(measure, minutes);
      return minutes === 0 || (minutes > 60 && minutes % 60 > 0)
        ? value
        : format.amount(measure, minutes);
    });
  }
  const thousand = unit.id === 'mL' ? ` ${unitLabel(LITRE.id)}` : 'k';
  const inThousands = range.max >= 2000 && range.max - range.min >= 300;
  const step = selectStep(
    range,
    roundSteps(range, finest).filter(
      size => Math.ceil(range.max / size) * size <= ceiling,
    ),
  );
  // Every label has the step's decimals: 36.8 and 37.0, not 36.8 and 37.
  const [, stepFraction = ''] = String(
    Number(step.toFixed(unit.decimals)),
  ).split('.');
  const axis = steppedAxis(range, [step], shown => {
    if (shown === 0) {
      return format.number(0);
    }
    return inThousands
      ? format.trimmed(shown / 1000, 2) + thousand
      : format.number(shown, stepFraction.length);
  });
  return {
    min: fromUnit(axis.min, unit),
    max: fromUnit(axis.max, unit),
    ticks: axis.ticks.map(({at, label}) => ({at: fromUnit(at, unit), label})),
  };
}

/** A day is at its `dayNumber`, and is one wide. */
export function daySlot({from, to}: DateRange): {from: number; to: number} {
  return {from: dayNumber(from) - 0.5, to: dayNumber(to) + 0.5};
}

export function dateAxis(range: DateRange, format: Formatter): Axis {
  const count = dayCount(range);
  const dates =
    count <= 7
      ? datesIn(range)
      : [range.from, addDays(range.from, Math.floor(count / 2)), range.to];
  const {from, to} = daySlot(range);
  return {
    min: from,
    max: to,
    ticks: dates.map(date => ({
      at: dayNumber(date),
      label:
        count <= 7
          ? format.weekday(weekdayOf(date))
          : format.date(date, count > 200 ? 'shortMonth' : 'short'),
    })),
  };
}

/** One slot for each label, at 0, 1, 2 and so on. An empty label gets no tick. */
export function slotAxis(labels: readonly string[]): Axis {
  return {
    min: -0.5,
    max: labels.length - 0.5,
    ticks: labels
      .map((label, at) => ({at, label}))
      .filter(({label}) => label !== ''),
  };
}
