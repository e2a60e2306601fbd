import {textOf} from '../../i18n';
import type {ChartModel, Layer} from '../../models/chart';
import type {DayMap} from '../../models/days';
import type {Measure, ValueRange} from '../../models/measure';
import type {ColorName} from '../../models/tone';
import type {Formatter} from '../format/formatter';
import {valueAxis} from './axes';
import {findColumn, type Column} from './columns';
import {
  computeGoalSteps,
  createBandLayer,
  createBarLayers,
  createLineLayer,
  createRangeLayers,
  getColumnPoints,
  PALE_OPACITY,
  type GoalLookup,
} from './dailyLayers';
import {
  computeChartColumns,
  createDateChart,
  qualifyAmount,
  type DateChartOptions,
} from './dateChart';

export interface DailyChartOptions extends DateChartOptions {
  days: DayMap;
  measure: Measure;
  color: ColorName;
  /** `ranges` draws each column's lowest to highest, with a dot at its mean. */
  style: 'bars' | 'line' | 'area' | 'dots' | 'ranges';
  /** A day's target, drawn dashed. Bars under it are paler. */
  goalOn?: GoalLookup;
  /** Drawn as a band behind the data. */
  usual?: ValueRange;
  /** A smoothed line over the days. */
  trend?: DayMap;
}

const MAX_TREND_GAP_DAYS = 45;

const t = textOf('common');

/** `52 to 148 bpm`. The first unit is omitted when both are the same. */
export function formatValueRange(
  {min, max}: ValueRange,
  measure: Measure,
  format: Formatter,
): string {
  const low = format.figure(measure, min);
  const to = format.amount(measure, max);
  if (format.amount(measure, min) === to) {
    return to;
  }
  const hasSameUnit = low.unit === format.figure(measure, max).unit;
  return t('date.range', {
    from: hasSameUnit ? low.value : format.amount(measure, min),
    to,
  });
}

function createDataLayers(
  columns: readonly Column[],
  {style, color, goalOn, trend}: DailyChartOptions,
): Layer[] {
  switch (style) {
    case 'bars':
      return createBarLayers(columns, color, goalOn);
    case 'ranges':
      return createRangeLayers(columns, color);
    case 'dots': {
      const opacity = trend?.size ? PALE_OPACITY : 1;
      return [{kind: 'dots', color, opacity, points: getColumnPoints(columns)}];
    }
    default:
      return [createLineLayer(columns, color, style === 'area')];
  }
}

/** A chart of one figure a day. A day with no record is a gap. */
export function dailyChart(
  options: DailyChartOptions,
  format: Formatter,
): ChartModel {
  const {range, measure, color, style, usual, trend, goalOn} = options;
  const columns = computeChartColumns(options.days, options, format);
  const trendPoints = trend
    ? getColumnPoints(computeChartColumns(trend, options, format))
    : [];
  const goalSteps = goalOn ? computeGoalSteps(range, goalOn) : [];
  const values = columns.flatMap(({value, min, max}) =>
    style === 'ranges' ? [min, max] : [value],
  );
  const guideValues = [
    ...[...goalSteps, ...trendPoints].map(({y}) => y),
    ...(usual ? [usual.min, usual.max] : []),
  ];
  const trendLayer: Layer = {
    kind: 'line',
    color,
    points: trendPoints,
    maxGap: MAX_TREND_GAP_DAYS,
    endDot: true,
  };
  return createDateChart(
    options,
    {
      y: valueAxis(
        [...values, ...guideValues],
        measure,
        format,
        style === 'bars',
      ),
      layers: [
        createBandLayer(range, usual, color),
        ...createDataLayers(columns, options),
        ...(trendPoints.length > 0 ? [trendLayer] : []),
        {kind: 'rule', color: 'ink', steps: goalSteps},
      ],
      values,
      formatValue: value => format.amount(measure, value),
      describeColumn(date) {
        const column = findColumn(columns, date);
        return (
          column && {
            date: column.lastRecordedDate,
            y: style === 'bars' ? undefined : column.value,
            text:
              style === 'ranges'
                ? formatValueRange(column, measure, format)
                : qualifyAmount(
                    format.amount(measure, column.value),
                    column,
                    options,
                  ),
          }
        );
      },
    },
    format,
  );
}
