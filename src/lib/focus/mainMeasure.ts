import {textOf} from '../../i18n';
import type {ChartModel} from '../../models/chart';
import type {DateRange, LocalDate} from '../../models/time';
import type {Tone} from '../../models/tone';
import type {Calendar} from '../calendar/calendar';
import {
  addDays,
  dayNumber,
  daysBetween,
  earlierOf,
  laterOf,
} from '../calendar/dates';
import {daysBefore, daysEnding} from '../calendar/ranges';
import {dailyChart} from '../charts/dailyChart';
import {isDefined} from '../collections';
import type {Formatter} from '../format/formatter';
import {figureText, type Figure} from '../format/numbers';
import {USUAL_DAYS, usualRange} from '../health/series';
import {
  compareReadings,
  computeRollingSeries,
  readIndicator,
  SIGNAL_DAYS,
  WINDOW_DAYS,
  type Indicator,
  type IndicatorReading,
} from './indicator';

const t = textOf('focus');
const MAX_CHART_DAYS = 182;
const MIN_TICK_GAP_SHARE = 0.28;

export interface MainMeasure {
  figure: Figure;
  caption: string;
  color: Tone;
  text: string;
  chart?: ChartModel;
  /** From 0 to 1, for a measure that counts through a cycle or a pregnancy. */
  progress?: number;
  /** The screen with the detail of such a measure. */
  screen?: 'Cycle' | 'Pregnancy';
}

/** Counted from 1, in calendar weeks, so that it advances with each check-in. */
export function getPlanWeek(
  startedOn: LocalDate,
  today: LocalDate,
  calendar: Calendar,
): number {
  const {from} = calendar.periodOf(startedOn, 'week');
  return Math.max(1, Math.floor(daysBetween(from, today) / 7) + 1);
}

/** The plan so far with the week before it: at least four weeks, and at most half a year. */
export function getMeasureRange(
  startedOn: LocalDate,
  today: LocalDate,
): DateRange {
  const from = earlierOf(
    addDays(startedOn, -WINDOW_DAYS),
    addDays(today, 1 - SIGNAL_DAYS),
  );
  return {from: laterOf(from, addDays(today, 1 - MAX_CHART_DAYS)), to: today};
}

function getFirstWeek(startedOn: LocalDate): DateRange {
  return {from: startedOn, to: addDays(startedOn, WINDOW_DAYS - 1)};
}

/** The `USUAL_DAYS` before the plan, each with a full window, and the plan's first week. */
export function getBaselineRange(
  startedOn: LocalDate,
  today: LocalDate,
): DateRange {
  return {
    from: addDays(earlierOf(startedOn, today), -USUAL_DAYS - WINDOW_DAYS),
    to: earlierOf(getFirstWeek(startedOn).to, today),
  };
}

/** Compares with the time before the plan or, where recording began with it, its first week. */
function describeChange(
  current: IndicatorReading,
  {baseline, startedOn, today}: MeasureInput,
  format: Formatter,
): string {
  const beforePlan = readIndicator(
    baseline,
    daysBefore(startedOn, USUAL_DAYS),
    format,
  );
  const comparableOn = addDays(startedOn, WINDOW_DAYS * (beforePlan ? 1 : 2));
  if (today < comparableOn) {
    return t('measure.justStarted', {date: format.date(comparableOn)});
  }
  const earlier =
    beforePlan ?? readIndicator(baseline, getFirstWeek(startedOn), format);
  return earlier
    ? t(`measure.${compareReadings(current, earlier)}`, {
        before: figureText(earlier.figure),
        reference: t(
          `measure.reference.${beforePlan ? 'beforePlan' : 'firstWeek'}`,
        ),
      })
    : t('measure.noBaseline');
}

/** Adds a vertical line with a tick, in place of the date ticks that would crowd it. */
function markPlanStart(chart: ChartModel, startedOn: LocalDate): ChartModel {
  const {x, y} = chart;
  const at = dayNumber(startedOn);
  const otherTicks = x.ticks.filter(
    tick => Math.abs(tick.at - at) > MIN_TICK_GAP_SHARE * (x.max - x.min),
  );
  const ticks = [...otherTicks, {at, label: t('measure.planStart')}];
  const line = {from: at, to: at, low: y.min, high: y.max};
  return {
    ...chart,
    x: {...x, ticks: ticks.sort((a, b) => a.at - b.at)},
    layers: [
      {kind: 'blocks', color: 'muted', opacity: 0.6, blocks: [line]},
      ...chart.layers,
    ],
  };
}

interface MeasureInput {
  /** Covers `getMeasureRange`. */
  indicator: Indicator;
  /** The same indicator over `getBaselineRange`. */
  baseline: Indicator;
  /** `window` names the days that the figure covers. */
  formatCaption(window: string): string;
  startedOn: LocalDate;
  today: LocalDate;
}

/** `undefined` if the last four weeks hold no data. */
export function buildMainMeasure(
  input: MeasureInput,
  format: Formatter,
): MainMeasure | undefined {
  const {indicator, baseline, startedOn, today} = input;
  const recent = readIndicator(
    indicator,
    daysEnding(today, WINDOW_DAYS),
    format,
  );
  const current =
    recent ?? readIndicator(indicator, daysEnding(today, SIGNAL_DAYS), format);
  if (!current) {
    return undefined;
  }
  const {name, color, measure, readings} = indicator;
  const range = getMeasureRange(startedOn, today);
  const baselineRange = daysBefore(startedOn, USUAL_DAYS);
  const baselineDays =
    baseline.readings ?? computeRollingSeries(baseline, baselineRange);
  const usual = usualRange(
    {days: baselineDays, unreadable: new Set()},
    startedOn,
  );
  const line = computeRollingSeries(indicator, range);
  const series = readings
    ? ({style: 'dots', days: readings, trend: line} as const)
    : ({style: 'line', days: line} as const);
  const daily = dailyChart(
    {...series, name, range, measure, color, usual, unit: 'day'},
    format,
  );
  const chart = {...daily, y: indicator.axis ?? daily.y};
  const change = recent
    ? describeChange(current, input, format)
    : t('measure.stale');
  return {
    figure: current.figure,
    caption: input.formatCaption(
      t(`measure.window.${recent ? 'recent' : 'extended'}`),
    ),
    color,
    text: [indicator.caveat, change, usual && t('measure.band')]
      .filter(isDefined)
      .join(' '),
    chart: startedOn < range.from ? chart : markPlanStart(chart, startedOn),
  };
}
