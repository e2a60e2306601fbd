import {textOf} from '../../../i18n';
import type {ReportStat} from '../../../models/report';
import {createMultiSeriesChart} from '../../charts/multiSeriesChart';
import {mean} from '../../stats';
import {createSeries, listCompleteDays, type DailyFigure} from '../dailyFigure';
import {createStatBlocks} from '../statBlocks';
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

/** Steps a minute, from the days that have both a walking speed (m/s) and a step length (cm). */
export function createCadenceStats(
  [speed, stepLength]: readonly DailyFigure[],
  scope: ReportScope,
): ReportStat[] {
  const cadence = mean(
    listCompleteDays(speed, scope).flatMap(({date, value}) => {
      const lengthCm = stepLength.days.get(date)?.value;
      return lengthCm ? [(60 * value) / (lengthCm / 100)] : [];
    }),
  );
  return cadence === undefined
    ? []
    : [
        {
          label: t('mobility.cadence'),
          figure: scope.format.figure('count', cadence),
          note: t('mobility.cadenceNote'),
        },
      ];
}
