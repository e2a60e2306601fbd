import type {ChartModel} from '../../models/chart';
import type {DayMap} from '../../models/days';
import {laterOf} from '../calendar/dates';
import {columnUnit} from '../charts/columns';
import {dailyChart, type DailyChartOptions} from '../charts/dailyChart';
import {groupBy, mapValues} from '../collections';
import type {Formatter} from '../format/formatter';
import {combineExposures, toExposure} from './soundDose';

type LevelChartOptions = Pick<
  DailyChartOptions,
  'name' | 'days' | 'range' | 'color'
>;

/** One energy average per chart column, because the chart's own mean of decibels would be too low. */
function averageByColumn(
  {days, range}: LevelChartOptions,
  {calendar}: Formatter,
): DayMap {
  const unit = columnUnit(range);
  const columns = groupBy(days, ([date]) =>
    laterOf(calendar.periodOf(date, unit).from, range.from),
  );
  return mapValues(columns, columnDays => {
    const exposure = combineExposures(
      columnDays.map(([, day]) => toExposure(day)),
    );
    return exposure && {value: exposure.levelDb};
  });
}

export function createLevelChart(
  options: LevelChartOptions,
  format: Formatter,
): ChartModel {
  return dailyChart(
    {
      ...options,
      days: averageByColumn(options, format),
      measure: 'decibels',
      style: 'line',
    },
    format,
  );
}
