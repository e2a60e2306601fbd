import {textOf} from '../../i18n';
import type {
  Axis,
  Block,
  ChartModel,
  Layer,
  Point,
  Readout,
} from '../../models/chart';
import type {DayMap} from '../../models/days';
import type {Measure, ValueRange} from '../../models/measure';
import type {CalendarUnit, DateRange, LocalDate} from '../../models/time';
import type {ColorName} from '../../models/tone';
import {dateOfDayNumber, dayNumber} from '../calendar/dates';
import {dayCount, includesDate, sharedDays} from '../calendar/ranges';
import {isDefined} from '../collections';
import type {Formatter} from '../format/formatter';
import {clamp, extent, median} from '../stats';
import {dateAxis, daySlot, valueAxis} from './axes';
import {columnsOf, columnUnit, type Column} from './columns';

export interface DailyChartOptions {
  name: string;
  days: DayMap;
  range: DateRange;
  measure: Measure;
  color: ColorName;
  /** `ranges` draws each column's lowest to highest, with a dot at its mean. */
  style: 'bars' | 'line' | 'area' | 'dots' | 'ranges';
  /** By default a long range shows the means of weeks or months. */
  unit?: CalendarUnit;
  /** A day whose total is still growing, which a week's or month's mean leaves out. */
  runningDay?: LocalDate;
  /** A day's target, drawn dashed. Bars under it are paler. */
  goalOn?(date: LocalDate): number | undefined;
  usual?: ValueRange;
  /** A smoothed line over the days. */
  trend?: DayMap;
  /** Each tagged day's tags, in words. */
  tags?: ReadonlyMap<LocalDate, string>;
  breaks?: readonly DateRange[];
}

const t = textOf('common');
const PALE = 0.4;

const centreOf = ({from, to}: DateRange): number =>
  (dayNumber(from) + dayNumber(to)) / 2;
const toPoints = (columns: readonly Column[]): Point[] =>
  columns.map(({range, value}) => ({x: centreOf(range), y: value}));

/** A line breaks at a missing column, unless the metric is only recorded now and then. */
function usualGap(columns: readonly Column[]): number {
  const points = toPoints(columns);
  const width = Math.max(
    1,
    ...columns.slice(0, 3).map(({range}) => dayCount(range)),
  );
  const gap =
    median(points.slice(1).map(({x}, index) => x - points[index].x)) ?? width;
  return gap > 1.2 * width ? 4 * gap : 1.5 * width;
}

function dataLayers(
  columns: Column[],
  {style, color, goalOn, trend}: DailyChartOptions,
): Layer[] {
  const points = toPoints(columns);
  const bar = ({range, value}: Column): Block => ({
    ...daySlot(range),
    low: 0,
    high: value,
  });
  const isShort = ({range, value}: Column): boolean =>
    value < (goalOn?.(range.to) ?? -Infinity);
  switch (style) {
    case 'bars':
      return [
        {
          kind: 'bars',
          color,
          opacity: PALE,
          bars: columns.filter(isShort).map(bar),
        },
        {
          kind: 'bars',
          color,
          bars: columns.filter(column => !isShort(column)).map(bar),
        },
      ];
    case 'ranges':
      return [
        {
          kind: 'bars',
          color,
          opacity: PALE,
          bars: columns.map(({range, value, min = value, max = value}) => ({
            ...daySlot(range),
            low: min,
            high: max,
          })),
        },
        {kind: 'dots', color, points},
      ];
    case 'dots':
      return [{kind: 'dots', color, opacity: trend?.size ? PALE : 1, points}];
    default:
      return [
        {
          kind: 'line',
          color,
          points,
          maxGap: usualGap(columns),
          area: style === 'area',
          endDot: true,
        },
      ];
  }
}

function goalSteps({
  range,
  goalOn,
}: DailyChartOptions): {from: number; to: number; y: number}[] {
  const steps: {from: number; to: number; y: number}[] = [];
  for (
    let day = dayNumber(range.from);
    goalOn && day <= dayNumber(range.to);
    day++
  ) {
    const y = goalOn(dateOfDayNumber(day));
    const last = steps[steps.length - 1];
    if (last && last.y === y && last.to === day - 0.5) {
      last.to++;
    } else if (y !== undefined) {
      steps.push({from: day - 0.5, to: day + 0.5, y});
    }
  }
  return steps;
}

function backdrop(
  {range, usual, color, breaks = []}: DailyChartOptions,
  y: Axis,
): Layer[] {
  const paused = breaks
    .map(pause => sharedDays(pause, range))
    .filter(isDefined);
  return [
    {
      kind: 'blocks',
      color: 'muted',
      opacity: 0.14,
      blocks: paused.map(days => ({...daySlot(days), low: y.min, high: y.max})),
    },
    {
      kind: 'blocks',
      color,
      opacity: 0.13,
      blocks: usual
        ? [{...daySlot(range), low: usual.min, high: usual.max}]
        : [],
    },
  ];
}

function readoutOf(
  period: DateRange,
  column: Column | undefined,
  options: DailyChartOptions,
  format: Formatter,
): Readout {
  const {measure, style, tags, breaks} = options;
  const isDay = period.from === period.to;
  const notes = isDay
    ? [
        tags?.get(period.from),
        breaks?.some(pause => includesDate(pause, period.from))
          ? t('chart.break')
          : undefined,
      ]
    : [];
  const title = [
    isDay
      ? format.date(
          period.from,
          dayCount(options.range) > 300 ? 'withYear' : 'withWeekday',
        )
      : format.range(period, 'withYear'),
    ...notes,
  ];
  let text: string = t('chart.nothing');
  if (column && style === 'ranges' && column.min !== column.max) {
    text = t('date.range', {
      from: format.figure(measure, column.min).value,
      to: format.amount(measure, column.max),
    });
  } else if (column) {
    const amount = format.amount(measure, column.value);
    text = isDay ? amount : t('chart.average', {amount});
  }
  return {
    x: centreOf(period),
    y: style === 'bars' ? undefined : column?.value,
    title: title.filter(isDefined).join(' · '),
    text,
  };
}

/** A chart of one figure a day. A day with no record is a gap. */
export function dailyChart(
  options: DailyChartOptions,
  format: Formatter,
): ChartModel {
  const {
    name,
    range,
    measure,
    color,
    style,
    usual,
    trend,
    tags,
    runningDay,
    unit = columnUnit(range),
  } = options;
  const {calendar} = format;
  const days =
    unit !== 'day' && runningDay
      ? new Map([...options.days].filter(([date]) => date !== runningDay))
      : options.days;
  const columns = columnsOf(days, range, unit, calendar);
  const smoothed = trend ? columnsOf(trend, range, unit, calendar) : [];
  const goal = goalSteps(options);
  const values = columns.flatMap(({value, min = value, max = value}) =>
    style === 'ranges' ? [min, max] : [value],
  );
  const guides = [
    ...goal.map(step => step.y),
    ...smoothed.map(({value}) => value),
    ...(usual ? [usual.min, usual.max] : []),
  ];
  const y = valueAxis(
    [...values, ...guides],
    measure,
    format,
    style === 'bars',
  );
  const tagged =
    unit === 'day'
      ? [...(tags?.keys() ?? [])].filter(date => includesDate(range, date))
      : [];
  const span = extent(values);
  const words = {name, range: format.range(range)};
  return {
    x: dateAxis(range, format),
    y,
    layers: [
      ...backdrop(options, y),
      ...dataLayers(columns, options),
      ...(smoothed.length > 0
        ? [
            {
              kind: 'line',
              color,
              points: toPoints(smoothed),
              maxGap: 45,
              endDot: true,
            } satisfies Layer,
          ]
        : []),
      {kind: 'rule', color: 'ink', steps: goal},
      ...(tagged.length > 0
        ? [
            {
              kind: 'marks',
              color: 'accent',
              at: tagged.map(dayNumber),
            } satisfies Layer,
          ]
        : []),
    ],
    summary: span
      ? t('chart.summary', {
          ...words,
          low: format.amount(measure, span.min),
          high: format.amount(measure, span.max),
        })
      : t('chart.empty', words),
    readoutAt(x) {
      const date = dateOfDayNumber(
        clamp(Math.round(x), dayNumber(range.from), dayNumber(range.to)),
      );
      const period = sharedDays(calendar.periodOf(date, unit), range) ?? range;
      return readoutOf(
        period,
        columns.find(column => includesDate(column.range, date)),
        options,
        format,
      );
    },
  };
}
