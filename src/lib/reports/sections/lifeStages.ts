import {textOf} from '../../../i18n';
import type {StageInterval} from '../../../models/lifeStage';
import {daysBetween, earlierOf} from '../../calendar/dates';
import {filterByKind, overlapsRange} from '../../cycle/lifeStage';
import {figureText} from '../../format/numbers';
import {computePregnancyProgress, TERM_DAYS} from '../../pregnancy/progress';
import {createStatBlocks} from '../figureStats';
import type {ReportScope, SectionResult} from '../scope';
import {createDaysFigure} from './cycles';

const t = textOf('reports');

/** Only a pregnancy that is under way at the end of the range. */
export function createPregnancySection(
  intervals: readonly StageInterval[],
  {range, format}: ReportScope,
): SectionResult | undefined {
  const interval = filterByKind(intervals, 'pregnancy').findLast(each =>
    overlapsRange(each, {from: range.to, to: range.to}),
  );
  if (!interval) {
    return undefined;
  }
  const {week, day, trimester, dueDate, daysUntilDue} =
    computePregnancyProgress(interval, range.to);
  const figure = {value: `${week}+${day}`, unit: t('unit.week', {count: 2})};
  const title = t('pregnancy.title');
  return {
    id: 'pregnancy',
    title,
    headline: {
      figure,
      caption: t('caption.on', {date: format.date(range.to, 'withYear')}),
    },
    summary: t('summary.named', {name: title, amount: figureText(figure)}),
    blocks: [
      {
        kind: 'breakdown',
        rows: [
          {
            label: t('pregnancy.trimester', {trimester}),
            color: 'cycle',
            share: Math.min(1, 1 - daysUntilDue / TERM_DAYS),
            text: t('pregnancy.due', {date: format.date(dueDate, 'withYear')}),
          },
        ],
      },
    ],
  };
}

export function createLactationSection(
  intervals: readonly StageInterval[],
  scope: ReportScope,
): SectionResult | undefined {
  const {range, format} = scope;
  const interval = filterByKind(intervals, 'lactation').findLast(each =>
    overlapsRange(each, range),
  );
  if (!interval) {
    return undefined;
  }
  const days = daysBetween(
    interval.start,
    earlierOf(range.to, interval.end ?? range.to),
  );
  const since = t('lactation.since', {
    date: format.date(interval.start, 'withYear'),
  });
  const title = t('lactation.title');
  return {
    id: 'lactation',
    title,
    headline: {figure: createDaysFigure(days, scope), caption: since},
    summary: `${title} ${since}`,
    blocks: createStatBlocks([]),
  };
}
