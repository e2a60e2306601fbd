import {textOf} from '../../../i18n';
import {createMultiSeriesChart} from '../../charts/multiSeriesChart';
import {createSeries, listCompleteDays, type DailyFigure} from '../dailyFigure';
import {createStatBlocks} from '../figureStats';
import {createMeanHeadline} from '../headline';
import {getChartOptions, type ReportScope, type SectionResult} from '../scope';

const LINE_COLORS = ['activity', 'workout'] as const;

const t = textOf('reports');

/** `figures` are the speeds up and down, which share one chart. */
export function createStairsSection(
  figures: readonly DailyFigure[],
  scope: ReportScope,
): SectionResult | undefined {
  const lines = figures
    .map((figure, index) => ({
      figure,
      series: createSeries(figure, scope.range),
      legendItem: {label: figure.name, color: LINE_COLORS[index]},
    }))
    .filter(({series}) => series.days.size > 0);
  if (lines.length === 0) {
    return undefined;
  }
  const title = t('mobility.stairs');
  const chart = createMultiSeriesChart(
    {
      ...getChartOptions(title, scope),
      series: lines.map(({legendItem, series}) => ({
        ...legendItem,
        days: series.days,
      })),
      measure: 'climbSpeed',
      style: 'lines',
    },
    scope.format,
  );
  const stats = lines.map(({figure}) => {
    const headline = createMeanHeadline(
      figure,
      listCompleteDays(figure, scope),
      scope,
    );
    return {
      label: figure.name,
      figure: headline.figure,
      note: headline.caption,
    };
  });
  return {
    id: 'stairs',
    title,
    blocks: [
      {kind: 'chart', chart, legend: lines.map(({legendItem}) => legendItem)},
      ...createStatBlocks(stats),
    ],
    series: lines.map(({series}) => series),
  };
}
