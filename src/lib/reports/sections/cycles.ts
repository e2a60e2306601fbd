import {textOf} from '../../../i18n';
import type {ChartModel, Layer, LegendItem} from '../../../models/chart';
import type {Cycle} from '../../../models/cycle';
import type {StageInterval} from '../../../models/lifeStage';
import type {Headline, ReportBlock, ReportStat} from '../../../models/report';
import type {DateRange} from '../../../models/time';
import {addDays} from '../../calendar/dates';
import {createCellBlock, createRowAxis, getGridHeight} from '../../charts/grid';
import {getCycleDay} from '../../cycle/cycles';
import {
  computeCycleStatistics,
  type CycleStatistics,
} from '../../cycle/statistics';
import {figureText, type Figure} from '../../format/numbers';
import {explainChange} from '../comparison';
import {createStatBlocks, formatRangeDate} from '../statBlocks';
import {getPreviousRange} from '../periods';
import type {ReportScope, SectionResult} from '../scope';

export interface CycleHistory {
  cycles: readonly Cycle[];
  intervals: readonly StageInterval[];
}

const MAX_CHARTED_CYCLES = 13;
const MIN_CYCLES_FOR_MEDIAN = 2;

const t = textOf('reports');

export function createDaysFigure(days: number, {format}: ReportScope): Figure {
  return {value: format.trimmed(days, 1), unit: t('unit.day', {count: days})};
}

/** The cycles that have a day in `range`, with the one under way at its end. */
export function selectCycles(
  {cycles, intervals}: CycleHistory,
  range: DateRange,
): Cycle[] {
  const started = cycles.filter(({start}) => start <= range.to);
  const isUnderWay = getCycleDay(cycles, intervals, range.to) !== undefined;
  return started.filter(
    ({start, periodDays, lengthDays = periodDays}, index) =>
      addDays(start, lengthDays) > range.from ||
      (isUnderWay && index === started.length - 1),
  );
}

/** A row for each cycle, newest first, over the days of the cycle. */
function createCycleRowsBlock(
  cycles: readonly Cycle[],
  cycleDay: number | undefined,
  scope: ReportScope,
): ReportBlock {
  const rows = cycles
    .slice(-MAX_CHARTED_CYCLES)
    .reverse()
    .map(({start, periodDays, lengthDays}, index) => ({
      label: scope.format.date(start),
      periodDays,
      totalDays:
        lengthDays ?? (index === 0 ? cycleDay : undefined) ?? periodDays,
    }));
  const weekCount = Math.max(
    4,
    Math.ceil(Math.max(...rows.map(row => row.totalDays)) / 7),
  );
  const legend: LegendItem[] = [
    {label: t('cycle.period'), color: 'cycle'},
    {label: t('cycle.rest'), color: 'cycle', opacity: 0.25},
  ];
  const createLayer = (
    {color, opacity}: Omit<LegendItem, 'label'>,
    lengths: number[],
  ): Layer => ({
    kind: 'blocks',
    color,
    opacity,
    blocks: lengths.map((to, rowIndex) =>
      createCellBlock({rowIndex, from: 0, to}),
    ),
  });
  const chart: ChartModel = {
    x: {
      min: 0,
      max: weekCount * 7,
      ticks: Array.from({length: weekCount}, (_, index) => ({
        at: (index + 1) * 7,
        label: t('cycle.day', {day: (index + 1) * 7}),
      })),
    },
    y: createRowAxis(rows.map(row => t('cycle.rowLabel', row))),
    layers: [
      createLayer(
        {color: 'inset'},
        rows.map(() => weekCount * 7),
      ),
      createLayer(
        legend[1],
        rows.map(row => row.totalDays),
      ),
      createLayer(
        legend[0],
        rows.map(row => row.periodDays),
      ),
    ],
    summary: rows.map(row => t('cycle.rowSummary', row)).join(' '),
  };
  return {kind: 'chart', chart, legend, height: getGridHeight(rows.length)};
}

function createMedianHeadline(
  statistics: CycleStatistics,
  history: CycleHistory,
  scope: ReportScope,
): Headline {
  const earlier = selectCycles(history, getPreviousRange(scope.range)).filter(
    ({start, lengthDays = Infinity}) =>
      lengthDays < Infinity && addDays(start, lengthDays) <= scope.range.from,
  );
  const previous = computeCycleStatistics(earlier);
  const headline = {
    figure: createDaysFigure(statistics.medianLengthDays, scope),
    caption: t('cycle.median', {count: statistics.cycleCount}),
  };
  if (!previous || previous.cycleCount < MIN_CYCLES_FOR_MEDIAN) {
    return headline;
  }
  const difference = statistics.medianLengthDays - previous.medianLengthDays;
  const amount = figureText(createDaysFigure(Math.abs(difference), scope));
  const direction = difference > 0 ? 'up' : 'down';
  return {
    ...headline,
    change:
      difference === 0
        ? {direction: 'flat', text: t('change.flat')}
        : {direction, text: t(`change.length.${direction}`, {amount})},
  };
}

function createLengthStats(
  {lengthRange, medianPeriodDays, cycleCount}: CycleStatistics,
  scope: ReportScope,
): ReportStat[] {
  const {min, max} = lengthRange;
  const period = {
    label: t('cycle.periodLength'),
    figure: createDaysFigure(medianPeriodDays, scope),
  };
  return cycleCount < MIN_CYCLES_FOR_MEDIAN
    ? [
        {
          label: t('cycle.completedLength'),
          figure: createDaysFigure(min, scope),
        },
        {...period, label: t('cycle.completedPeriod')},
      ]
    : [
        period,
        {
          label: t('cycle.variation'),
          figure: createDaysFigure(max - min, scope),
          note: t('cycle.lengthRange', {min, max}),
        },
      ];
}

/** Leads with the median length or, with under two completed cycles, with the cycle day. */
export function createCyclesSection(
  history: CycleHistory,
  scope: ReportScope,
): SectionResult | undefined {
  const {range} = scope;
  const cycles = selectCycles(history, range);
  const latest = cycles.at(-1);
  if (!latest) {
    return undefined;
  }
  const cycleDay = getCycleDay(history.cycles, history.intervals, range.to);
  const statistics = computeCycleStatistics(cycles);
  const date = formatRangeDate(latest.start, scope);
  const latestHeadline: Headline =
    cycleDay === undefined
      ? {
          figure: createDaysFigure(latest.periodDays, scope),
          caption: t('cycle.periodFrom', {date}),
        }
      : {
          figure: {value: t('cycle.day', {day: cycleDay}), unit: ''},
          caption: t('cycle.startedOn', {date}),
        };
  const hasMedian =
    statistics !== undefined && statistics.cycleCount >= MIN_CYCLES_FOR_MEDIAN;
  const headline = hasMedian
    ? createMedianHeadline(statistics, history, scope)
    : latestHeadline;
  const latestSummary =
    cycleDay === undefined
      ? t('bleeding.lastOn', {date})
      : t('cycle.summary', {day: cycleDay});
  return {
    id: 'cycles',
    title: t(hasMedian ? 'cycle.length' : 'cycle.latest'),
    headline,
    summary: hasMedian
      ? t('summary.named', {
          name: t('cycle.length'),
          amount: figureText(headline.figure),
        })
      : latestSummary,
    leadSentence: explainChange(headline.change, range),
    blocks: [
      createCycleRowsBlock(cycles, cycleDay, scope),
      ...createStatBlocks(
        statistics ? createLengthStats(statistics, scope) : [],
      ),
    ],
  };
}
