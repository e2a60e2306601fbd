import {textOf} from '../../i18n';
import {METRICS} from '../../models/catalogue';
import type {Axis, ChartModel} from '../../models/chart';
import type {DayMap} from '../../models/days';
import {findColumn} from '../charts/columns';
import {createLineLayer} from '../charts/dailyLayers';
import {
  computeChartColumns,
  createDateChart,
  qualifyAmount,
  type DateChartOptions,
} from '../charts/dateChart';
import type {Formatter} from '../format/formatter';
import {getMoodName} from './mood';

const t = textOf('log');

export function createValenceAxis(): Axis {
  return {
    min: -1,
    max: 1,
    ticks: [
      {at: -1, label: t('mood.axis.low')},
      {at: 0, label: t('mood.axis.middle')},
      {at: 1, label: t('mood.axis.high')},
    ],
  };
}

/** Daily mean valence on a fixed axis that is labelled in words. */
export function createMoodChart(
  days: DayMap,
  options: DateChartOptions,
  format: Formatter,
): ChartModel {
  const columns = computeChartColumns(days, options, format);
  return createDateChart(
    options,
    {
      y: createValenceAxis(),
      layers: [createLineLayer(columns, METRICS.mood.tone)],
      values: columns.map(({value}) => value),
      formatValue: getMoodName,
      describeColumn(date) {
        const column = findColumn(columns, date);
        return (
          column && {
            date: column.lastRecordedDate,
            y: column.value,
            text: qualifyAmount(getMoodName(column.value), column, options),
          }
        );
      },
    },
    format,
  );
}
