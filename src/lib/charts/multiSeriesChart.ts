import type {ChartModel, Layer, LegendItem} from '../../models/chart';
import type {DayMap} from '../../models/days';
import type {Measure} from '../../models/measure';
import type {LocalDate} from '../../models/time';
import type {Formatter} from '../format/formatter';
import {daySlot, valueAxis} from './axes';
import {findColumn, type Column} from './columns';
import {createLineLayer} from './dailyLayers';
import {
  computeChartColumns,
  createDateChart,
  type DateChartOptions,
} from './dateChart';

export interface ChartSeries extends LegendItem {
  days: DayMap;
}

export interface MultiSeriesOptions extends DateChartOptions {
  /** Stacked from the first upwards. */
  series: readonly ChartSeries[];
  measure: Measure;
  style: 'stacked' | 'lines';
}

type SeriesColumns = LegendItem & {columns: Column[]};
type Drawn = {layers: Layer[]; values: number[]};

function stackSeries(series: readonly SeriesColumns[]): Drawn {
  const heights = new Map<LocalDate, number>();
  const layers = series.map(({color, opacity, columns}): Layer => {
    const bars = columns
      .filter(({value}) => value > 0)
      .map(({range, value}) => {
        const low = heights.get(range.from) ?? 0;
        heights.set(range.from, low + value);
        return {...daySlot(range), low, high: low + value};
      });
    return {kind: 'bars', color, opacity, bars, isStacked: true};
  });
  return {layers, values: [...heights.values()]};
}

function overlaySeries(series: readonly SeriesColumns[]): Drawn {
  return {
    layers: series.map(({color, columns}) => createLineLayer(columns, color)),
    values: series.flatMap(({columns}) => columns.map(({value}) => value)),
  };
}

/** Several daily figures of one measure. A readout has a line for each. */
export function createMultiSeriesChart(
  options: MultiSeriesOptions,
  format: Formatter,
): ChartModel {
  const {measure, style} = options;
  const series = options.series.map(({days, ...item}) => ({
    ...item,
    columns: computeChartColumns(days, options, format),
  }));
  const isStacked = style === 'stacked';
  const {layers, values} = (isStacked ? stackSeries : overlaySeries)(series);
  const formatValue = (value: number): string => format.amount(measure, value);
  return createDateChart(
    options,
    {
      y: valueAxis(values, measure, format, isStacked),
      layers,
      values,
      formatValue,
      describeColumn(date) {
        const entries = series.flatMap(({label, columns}) => {
          const column = findColumn(columns, date);
          return column ? [{label, ...column}] : [];
        });
        return entries.length === 0
          ? undefined
          : {
              date: entries[0].lastRecordedDate,
              text: entries
                .map(({label, value}) => `${label} ${formatValue(value)}`)
                .join('\n'),
            };
      },
    },
    format,
  );
}
