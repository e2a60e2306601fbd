import {textOf} from '../../i18n';
import type {Axis, ChartModel} from '../../models/chart';
import type {DayMap} from '../../models/days';
import type {Measure} from '../../models/measure';
import type {DateRange, LocalDate} from '../../models/time';
import type {Tone} from '../../models/tone';
import {addDays} from '../calendar/dates';
import {datesIn, daysEnding} from '../calendar/ranges';
import {dailyChart} from '../charts/dailyChart';
import type {Formatter} from '../format/formatter';
import {figureText, type Figure} from '../format/numbers';
import type {EmptyReason} from '../reports/kindStates';

const t = textOf('focus');

export const WINDOW_DAYS = 7;
export const SIGNAL_DAYS = 28;

/** A figure that can be computed for any run of days: a focus's main measure, or one of its signals. */
export interface Indicator {
  name: string;
  color: Tone;
  measure: Measure;
  /** Single days, drawn as dots under the smoothed line. */
  readings?: DayMap;
  isEstimate?: boolean;
  /** A sentence on how far the figure can be trusted. */
  caveat?: string;
  /** Replaces the numeric value axis. */
  axis?: Axis;
  summarise(range: DateRange): number | undefined;
  /** Replaces the plain figure of `measure`. */
  formatFigure?(value: number, range: DateRange): Figure;
}

export interface IndicatorReading {
  value: number;
  figure: Figure;
}

export interface SignalSummary {
  name: string;
  text: string;
  chart?: ChartModel;
}

export function readIndicator(
  indicator: Indicator,
  range: DateRange,
  format: Formatter,
): IndicatorReading | undefined {
  const value = indicator.summarise(range);
  if (value === undefined) {
    return undefined;
  }
  const figure =
    indicator.formatFigure?.(value, range) ??
    format.figure(indicator.measure, value);
  return {value, figure};
}

/** For each day of `range`, the indicator over the `WINDOW_DAYS` days that end on it. */
export function computeRollingSeries(
  indicator: Indicator,
  range: DateRange,
): DayMap {
  return new Map(
    datesIn(range).flatMap(date => {
      const value = indicator.summarise(daysEnding(date, WINDOW_DAYS));
      return value === undefined ? [] : [[date, {value}]];
    }),
  );
}

/** `same` if the two read the same on screen. */
export function compareReadings(
  current: IndicatorReading,
  earlier: IndicatorReading,
): 'up' | 'down' | 'same' {
  if (current.figure.value === earlier.figure.value) {
    return 'same';
  }
  return current.value > earlier.value ? 'up' : 'down';
}

function describeEmptySignal(reason: EmptyReason): string {
  return reason === 'noData'
    ? t('signals.empty')
    : textOf('reports')(`list.empty.${reason}`);
}

/** The last 7 days against the 3 weeks before them. */
export function summariseSignal(
  indicator: Indicator,
  today: LocalDate,
  format: Formatter,
  emptyReason: EmptyReason = 'noData',
): SignalSummary {
  const {name, color, measure, isEstimate} = indicator;
  const range = daysEnding(today, SIGNAL_DAYS);
  const current = readIndicator(
    indicator,
    daysEnding(today, WINDOW_DAYS),
    format,
  );
  const earlier = readIndicator(
    indicator,
    {...range, to: addDays(today, -WINDOW_DAYS)},
    format,
  );
  if (!current) {
    const text = earlier
      ? t('signals.earlier', {earlier: figureText(earlier.figure)})
      : describeEmptySignal(emptyReason);
    return {name, text};
  }
  const amount = figureText(current.figure);
  const currentText = isEstimate
    ? t('signals.estimate', {text: amount})
    : amount;
  if (!earlier) {
    return {name, text: currentText};
  }
  const text = t(
    compareReadings(current, earlier) === 'same'
      ? 'signals.steady'
      : 'signals.changed',
    {
      current: currentText,
      earlier:
        measure === 'duration'
          ? figureText(earlier.figure)
          : earlier.figure.value,
    },
  );
  const days = computeRollingSeries(indicator, range);
  const chart = dailyChart(
    {name, days, range, measure, color, style: 'area'},
    format,
  );
  return {name, text, chart};
}
