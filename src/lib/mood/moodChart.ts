import {textOf} from '../../i18n';
import type {ChartModel} from '../../models/chart';
import type {DayMap} from '../../models/days';
import type {DateRange} from '../../models/time';
import {findColumn, getRangeCentre} from '../charts/columns';
import {
  computeChartColumns,
  createDateChart,
  qualifyAmount,
} from '../charts/dateChart';
import {dayCount} from '../calendar/ranges';
import type {Formatter} from '../format/formatter';
import {metricName} from '../health/names';
import {getMoodName} from './mood';

const t = textOf('log');

/** Daily mean valence on a fixed axis that is labelled in words. */
export function createMoodChart(
  days: DayMap,
  range: DateRange,
  format: Formatter,
): ChartModel {
  const options = {name: metricName('mood'), range};
  const columns = computeChartColumns(days, options, format);
  const points = columns.map(column => ({
    x: getRangeCentre(column.range),
    y: column.value,
  }));
  const columnDays = Math.max(
    1,
    ...columns.map(column => dayCount(column.range)),
  );
  return createDateChart(
    options,
    {
      y: {
        min: -1,
        max: 1,
        ticks: [
          {at: -1, label: t('mood.axis.low')},
          {at: 0, label: t('mood.axis.middle')},
          {at: 1, label: t('mood.axis.high')},
        ],
      },
      layers: [
        {
          kind: 'line',
          color: 'workout',
          opacity: 0.4,
          points,
          maxGap: 1.5 * columnDays,
        },
        {kind: 'dots', color: 'workout', points},
      ],
      values: columns.map(({value}) => value),
      formatValue: getMoodName,
      describeColumn(date) {
        const column = findColumn(columns, date);
        return (
          column && {
            y: column.value,
            text: qualifyAmount(getMoodName(column.value), column, options),
          }
        );
      },
    },
    format,
  );
}
