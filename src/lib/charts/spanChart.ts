import type {Axis, ChartModel, Layer} from '../../models/chart';
import type {DayMap} from '../../models/days';
import type {ValueRange} from '../../models/measure';
import type {ColorName} from '../../models/tone';
import type {Formatter} from '../format/formatter';
import {daySlot} from './axes';
import {findColumn} from './columns';
import {createBandLayer, getColumnPoints} from './dailyLayers';
import {
  computeChartColumns,
  createDateChart,
  qualifyAmount,
  type DateChartOptions,
} from './dateChart';

interface SpanChartOptions extends DateChartOptions {
  /** `lows` and `highs` hold the same dates. */
  lows: DayMap;
  highs: DayMap;
  color: ColorName;
  /** Draws a dot of each colour on the ends of a paler bar. */
  endColors?: {low: ColorName; high: ColorName};
  /** Usual ranges, drawn behind the data. */
  bands?: readonly (ValueRange & {color: ColorName})[];
  createAxis(values: readonly number[]): Axis;
  formatValue(value: number): string;
  formatSpan(low: number, high: number): string;
}

/** A floating bar between two daily figures, such as bedtime and wake time. */
export function createSpanChart(
  options: SpanChartOptions,
  format: Formatter,
): ChartModel {
  const {
    color,
    endColors,
    bands = [],
    createAxis,
    formatValue,
    formatSpan,
  } = options;
  const lows = computeChartColumns(options.lows, options, format);
  const highs = computeChartColumns(options.highs, options, format);
  const values = [...lows, ...highs].map(({value}) => value);
  const bars = lows.map(({range, value}, index) => ({
    ...daySlot(range),
    low: value,
    high: highs[index].value,
  }));
  const layers: Layer[] = endColors
    ? [
        {kind: 'bars', color, opacity: 0.2, bars, slim: true},
        {kind: 'dots', color: endColors.low, points: getColumnPoints(lows)},
        {kind: 'dots', color: endColors.high, points: getColumnPoints(highs)},
      ]
    : [{kind: 'bars', color, bars, slim: true}];
  return createDateChart(
    options,
    {
      y: createAxis([...values, ...bands.flatMap(({min, max}) => [min, max])]),
      layers: [
        ...bands.map(band => createBandLayer(options.range, band, band.color)),
        ...layers,
      ],
      values,
      formatValue,
      describeColumn(date) {
        const low = findColumn(lows, date);
        const high = findColumn(highs, date);
        return low && high
          ? {
              date: low.lastRecordedDate,
              text: qualifyAmount(
                formatSpan(low.value, high.value),
                low,
                options,
              ),
            }
          : undefined;
      },
    },
    format,
  );
}
