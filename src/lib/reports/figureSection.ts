import {textOf} from '../../i18n';
import type {LegendItem} from '../../models/chart';
import type {ValueRange} from '../../models/measure';
import type {Headline, ReportBlock, ReportStat} from '../../models/report';
import {dayCount} from '../calendar/ranges';
import {columnUnit} from '../charts/columns';
import {dailyChart, type DailyChartOptions} from '../charts/dailyChart';
import {figureText} from '../format/numbers';
import {FEWEST_USUAL_DAYS, usualRange} from '../health/series';
import {mean} from '../stats';
import {compareWithUsual, explainChange, joinSentences} from './comparison';
import {createSeries, listCompleteDays, type DailyFigure} from './dailyFigure';
import {STATS, type StatId, type StatInput} from './figureStats';
import {createMeanHeadline, createTotalHeadline} from './headline';
import {createLegend} from './legend';
import {
  createGoalLookup,
  getChartOptions,
  getLastDate,
  type ReportScope,
  type SectionResult,
} from './scope';
import {createStatBlocks} from './statBlocks';

export interface FigureOptions extends Pick<
  DailyChartOptions,
  'style' | 'aggregation' | 'trend'
> {
  stats?: readonly StatId[];
  extraStats?: readonly (ReportStat | undefined)[];
  extraLegend?: readonly LegendItem[];
  /** Follows the sentence on the change from the previous period. */
  changeDetail?: string;
  /** For a figure that is expected to leave its earlier range, such as weight in pregnancy. */
  hidesUsualRange?: boolean;
  /** The value that is set against the usual range, in place of the mean. */
  statusValue?: number;
  /** Small print that says what the figure is. */
  note?: string;
}

/** A longer range rarely has history before it, so its missing usual range goes unexplained. */
const MAX_EXPLAINED_RANGE_DAYS = 31;

const t = textOf('reports');

export function createNoteBlocks(text: string | undefined): ReportBlock[] {
  return text === undefined ? [] : [{kind: 'note', text}];
}

function explainUsualRange(
  usual: ValueRange | undefined,
  {figure, completeDays, scope}: StatInput,
): string | undefined {
  if (!usual) {
    return dayCount(scope.range) <= MAX_EXPLAINED_RANGE_DAYS
      ? t('usual.needsDays', {count: FEWEST_USUAL_DAYS})
      : undefined;
  }
  if (completeDays.length < 2) {
    return undefined;
  }
  const count = completeDays.filter(
    ({value}) =>
      compareWithUsual(value, usual, figure.measure, scope.format) !== 'within',
  ).length;
  const unit = figure.kind === 'sleep' ? 'nights' : 'days';
  return count === 0
    ? t(`usual.allWithin.${unit}`)
    : t(`usual.outside.${unit}`, {count, total: completeDays.length});
}

function createSummary(
  {id, name, isTotal}: DailyFigure,
  {figure, caption}: Headline,
  isMean: boolean,
): string {
  const amount = figureText(figure);
  const subject = t(`summary.of.${id}`, {
    amount,
    defaultValue: t('summary.named', {name, amount}),
  });
  if (!isTotal) {
    return subject;
  }
  return isMean ? t('summary.daily', {subject}) : `${subject} ${caption}`;
}

/** A headline, chart and stats of one daily figure. Undefined if the range has no record of it. */
export function createFigureSection(
  figure: DailyFigure,
  options: FigureOptions,
  scope: ReportScope,
): SectionResult | undefined {
  const {id, name, measure, tone, isTotal, kind} = figure;
  const {range, today, format} = scope;
  const {
    stats = [],
    extraStats = [],
    extraLegend = [],
    note,
    changeDetail,
    hidesUsualRange = options.aggregation === 'total',
    statusValue,
    ...look
  } = options;
  const series = createSeries(figure, range);
  const lastDate = getLastDate(series.days);
  if (lastDate === undefined) {
    return undefined;
  }
  const isSummed = options.aggregation === 'total';
  const completeDays = listCompleteDays(figure, scope);
  const input = {figure, days: series.days, completeDays, scope};
  const average = mean(completeDays.map(({value}) => value));
  const usual = hidesUsualRange ? undefined : usualRange(figure, range.from);
  const goalOn = createGoalLookup(
    scope.goals,
    id,
    isSummed ? columnUnit(range, 'total') : 'day',
  );
  const headline = isSummed
    ? createTotalHeadline(figure, scope)
    : createMeanHeadline(figure, completeDays, scope);
  const chartOptions: DailyChartOptions = {
    ...getChartOptions(name, scope),
    ...look,
    days: series.days,
    measure,
    color: tone,
    runningDay: isTotal ? today : undefined,
    goalOn,
    usual,
  };
  const chart = dailyChart(chartOptions, format);
  const legend = createLegend(chartOptions, format);
  return {
    id,
    title: name,
    headline,
    summary: createSummary(
      figure,
      headline,
      !isSummed && average !== undefined,
    ),
    overviewText: isTotal
      ? t(isSummed ? 'overview.total' : 'overview.daily', {
          amount: figureText(headline.figure),
        })
      : undefined,
    status:
      usual && average !== undefined
        ? t(
            `usual.${compareWithUsual(statusValue ?? average, usual, measure, format)}`,
          )
        : undefined,
    leadSentence: joinSentences(
      explainChange(headline.change, range),
      headline.change && changeDetail,
      hidesUsualRange ? undefined : explainUsualRange(usual, input),
    ),
    blocks: [
      {kind: 'chart', chart, legend: [...extraLegend, ...legend]},
      ...createStatBlocks([
        ...stats.map(stat => STATS[stat](input)),
        ...extraStats,
      ]),
      ...createNoteBlocks(note),
    ],
    readings: {kind, date: lastDate},
    series: [{...series, isSummed}],
  };
}
