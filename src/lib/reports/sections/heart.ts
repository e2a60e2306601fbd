import {textOf} from '../../../i18n';
import {dayNumber} from '../../calendar/dates';
import {valueAxis} from '../../charts/axes';
import {formatValueRange} from '../../charts/dailyChart';
import {createSpanChart} from '../../charts/spanChart';
import {maxBy} from '../../collections';
import {figureText} from '../../format/numbers';
import {explainChange} from '../comparison';
import {createSeries, listCompleteDays, type DailyFigure} from '../dailyFigure';
import {STATS} from '../figureStats';
import {createMeanHeadline} from '../headline';
import {
  getChartOptions,
  getLastDate,
  pluckDays,
  sumDays,
  type ReportScope,
  type SectionResult,
} from '../scope';
import {
  createRangeFigure,
  createStatBlocks,
  formatRangeDate,
} from '../statBlocks';

const t = textOf('reports');

/** A day's highest follows its workouts, so periods are compared by the lowest. */
function explainLowestChange(
  figure: DailyFigure,
  scope: ReportScope,
): string | undefined {
  const lowest = {
    ...figure,
    days: pluckDays(figure.days, ({value, min = value}) => min),
  };
  const {change} = createMeanHeadline(
    lowest,
    listCompleteDays(lowest, scope),
    scope,
  );
  return explainChange(change, scope.range, t('heart.lowestSubject'));
}

/** Leads with the range, not the mean: a watch samples far more often in a workout, which inflates a day's mean. */
export function createHeartRangeSection(
  figure: DailyFigure,
  scope: ReportScope,
): SectionResult | undefined {
  const {format} = scope;
  const {id, name, measure, tone, kind} = figure;
  const series = createSeries(figure, scope.range);
  const {days} = series;
  const lastDate = getLastDate(days);
  if (!lastDate) {
    return undefined;
  }
  const lows = pluckDays(days, ({value, min = value}) => min);
  const highs = pluckDays(days, ({value, max = value}) => max);
  const typical = createRangeFigure(
    {min: sumDays(lows) / days.size, max: sumDays(highs) / days.size},
    measure,
    format,
  );
  const chart = createSpanChart(
    {
      ...getChartOptions(name, scope),
      lows,
      highs,
      color: tone,
      createAxis: values => valueAxis(values, measure, format),
      formatValue: value => format.amount(measure, value),
      formatSpan: (min, max) => formatValueRange({min, max}, measure, format),
    },
    format,
  );
  const statInput = {figure, days, completeDays: [], scope};
  return {
    id,
    title: t('heart.range'),
    headline: {
      figure: typical,
      caption:
        days.size === 1
          ? t('caption.on', {date: formatRangeDate(lastDate, scope)})
          : t('heart.rangeCaption', {number: format.number(days.size)}),
    },
    summary: t('summary.named', {name, amount: figureText(typical)}),
    leadSentence: explainLowestChange(figure, scope),
    blocks: [
      {kind: 'chart', chart},
      ...createStatBlocks(
        days.size > 1
          ? [STATS.lowestReading(statInput), STATS.highestReading(statInput)]
          : [],
      ),
    ],
    readings: {kind, date: lastDate},
    series: [{...series, note: t('heart.meanNote')}],
  };
}

/** The notifications that the user's watch recorded, by type. */
export function createHeartEventsSection(
  figures: readonly DailyFigure[],
  scope: ReportScope,
): SectionResult | undefined {
  const series = figures.map(figure => ({
    ...createSeries(figure, scope.range),
    isSummed: true,
  }));
  const rows = series.flatMap(({name, days}) => {
    const lastDate = getLastDate(days);
    const count = sumDays(days);
    return lastDate
      ? [[name, scope.format.number(count), formatRangeDate(lastDate, scope)]]
      : [];
  });
  const readings = maxBy(
    figures.flatMap(({kind}, index) => {
      const date = getLastDate(series[index].days);
      return date ? [{kind, date}] : [];
    }),
    ({date}) => dayNumber(date),
  );
  const columns = [t('column.type'), t('column.count'), t('stat.latest')];
  return rows.length === 0
    ? undefined
    : {
        id: 'events',
        title: t('heart.events'),
        blocks: [
          {kind: 'table', columns, rows},
          {kind: 'note', text: t('heart.eventsNote')},
        ],
        readings,
        series,
      };
}
