import {textOf} from '../../../i18n';
import type {DayMap} from '../../../models/days';
import type {ReportBlock} from '../../../models/report';
import {dayCount} from '../../calendar/ranges';
import {daySlot} from '../../charts/axes';
import {columnUnit, findColumn, type Column} from '../../charts/columns';
import {computeChartColumns, createDateChart} from '../../charts/dateChart';
import {
  CELL_OPACITIES,
  createGridLayers,
  createRowAxis,
  getGridHeight,
} from '../../charts/grid';
import {getChartOptions, type ReportScope} from '../scope';

interface OccurrenceRow {
  name: string;
  /** Values are levels: 1 is unspecified, and 2 to 4 rise, as in `INTENSITY` and `FLOW`. */
  days: DayMap;
  /** Absent for a row that has no levels. */
  describeLevel?(level: number): string;
}

interface OccurrenceGrid {
  name: string;
  rows: readonly OccurrenceRow[];
  /** The names of levels 2 to 4. */
  shadeLabels: readonly string[];
}

const FREQUENCIES = ['few', 'some', 'most'] as const;

const t = textOf('reports');
const formatDayCount = (count: number): string =>
  textOf('common')('count.day', {count});

/** A row of cells over dates. A day's shade is its level; a week's or month's is its share of days. */
export function createOccurrenceGrid(
  {name, rows, shadeLabels}: OccurrenceGrid,
  scope: ReportScope,
): ReportBlock {
  const options = getChartOptions(name, scope);
  const isDaily = columnUnit(scope.range) === 'day';
  const rowColumns = rows.map(({days}) =>
    computeChartColumns(days, options, scope.format),
  );

  function getStrength({describeLevel}: OccurrenceRow, column: Column): number {
    if (!isDaily) {
      return column.recordedDayCount / dayCount(column.range);
    }
    return describeLevel ? (column.max - 1) / CELL_OPACITIES.length : 0;
  }

  function describeCell(row: OccurrenceRow, column: Column): string {
    const detail = isDaily
      ? row.describeLevel?.(column.max)
      : formatDayCount(column.recordedDayCount);
    return detail ? `${row.name}: ${detail}` : row.name;
  }

  const cells = rowColumns.flatMap((columns, rowIndex) =>
    columns.map(column => ({
      ...daySlot(column.range),
      rowIndex,
      strength: getStrength(rows[rowIndex], column),
    })),
  );
  const chart = createDateChart(
    options,
    {
      y: createRowAxis(rows.map(row => row.name)),
      layers: createGridLayers(cells, 'cycle'),
      values: rows.map(({days}) => days.size),
      formatValue: formatDayCount,
      describeColumn(date) {
        const touched = rowColumns.flatMap((columns, index) => {
          const column = findColumn(columns, date);
          return column
            ? [{column, text: describeCell(rows[index], column)}]
            : [];
        });
        return touched.length === 0
          ? undefined
          : {
              date: touched[0].column.lastRecordedDate,
              text: touched.map(({text}) => text).join('\n'),
            };
      },
    },
    scope.format,
  );
  const legend = CELL_OPACITIES.map((opacity, shade) => ({
    color: 'cycle' as const,
    opacity,
    label: isDaily
      ? shadeLabels[shade]
      : t(`symptoms.frequency.${FREQUENCIES[shade]}`),
  }));
  return {kind: 'chart', chart, legend, height: getGridHeight(rows.length)};
}
