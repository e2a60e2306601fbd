import {textOf} from '../../../i18n';
import {createSeries, type DailyFigure} from '../dailyFigure';
import {formatRangeDate} from '../statBlocks';
import {
  getLastDate,
  sumDays,
  type ReportScope,
  type SectionResult,
} from '../scope';

const t = textOf('reports');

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
        series,
      };
}
