import {textOf} from '../../../i18n';
import type {ChartModel} from '../../../models/chart';
import {
  createGridLayers,
  createRowAxis,
  getGridHeight,
} from '../../charts/grid';
import {groupBy, isDefined, mapValues} from '../../collections';
import {getCycleDay} from '../../cycle/cycles';
import {memoize} from '../../memoize';
import {clamp} from '../../stats';
import type {ReportScope, SectionResult} from '../scope';
import {selectCycles, type CycleHistory} from './cycles';
import {MAX_GRID_ROWS, rankSymptoms, type SymptomOccurrence} from './symptoms';

const MIN_AXIS_DAYS = 28;

const t = textOf('reports');

/** How often each of the most frequent symptoms fell on each day of the cycle. */
export function createCycleSymptomsSection(
  [history, occurrences]: [CycleHistory, SymptomOccurrence[]],
  {range, format}: ReportScope,
): SectionResult | undefined {
  const cycles = selectCycles(history, range);
  const findCycleDay = memoize((date: string) =>
    getCycleDay(cycles, history.intervals, date),
  );
  const rows = rankSymptoms(
    occurrences.filter(({date}) => findCycleDay(date) !== undefined),
  )
    .slice(0, MAX_GRID_ROWS)
    .map(({name, days}) => {
      const cycleDays = [...days.keys()].map(findCycleDay).filter(isDefined);
      return {
        name,
        counts: mapValues(
          groupBy(cycleDays, day => day),
          group => group.length,
        ),
      };
    });
  if (rows.length === 0) {
    return undefined;
  }
  const cells = rows.flatMap(({counts}, rowIndex) =>
    [...counts].map(([day, count]) => ({rowIndex, day, count})),
  );
  const lastDay = Math.max(MIN_AXIS_DAYS, ...cells.map(({day}) => day));
  const maxCount = Math.max(...cells.map(({count}) => count));
  const chart: ChartModel = {
    x: {
      min: 0.5,
      max: lastDay + 0.5,
      ticks: [1, Math.round(lastDay / 2), lastDay].map(day => ({
        at: day,
        label: t('cycle.day', {day}),
      })),
    },
    y: createRowAxis(rows.map(({name}) => name)),
    layers: createGridLayers(
      cells.map(({rowIndex, day, count}) => ({
        rowIndex,
        from: day - 0.5,
        to: day + 0.5,
        strength: count / maxCount,
      })),
      'cycle',
    ),
    summary: t('cycle.symptomsSummary', {
      symptoms: format.list(rows.map(({name}) => name)),
    }),
    readoutAt(x) {
      const day = clamp(Math.round(x), 1, lastDay);
      const lines = cells
        .filter(cell => cell.day === day)
        .map(({rowIndex, count}) =>
          t('cycle.symptomCount', {name: rows[rowIndex].name, count}),
        );
      return {
        x: day,
        title: t('cycle.day', {day}),
        text: lines.join('\n') || textOf('common')('chart.nothing'),
      };
    },
  };
  return {
    id: 'cycleSymptoms',
    title: t('cycle.symptoms'),
    blocks: [
      {kind: 'chart', chart, height: getGridHeight(rows.length)},
      {kind: 'note', text: t('cycle.symptomsNote', {count: cycles.length})},
    ],
  };
}
