import {textOf} from '../../../i18n';
import type {ReportStat} from '../../../models/report';
import {extent, mean} from '../../stats';
import type {DailyFigure} from '../dailyFigure';
import {createSplitStats} from '../statBlocks';
import {selectDays, type ReportScope} from '../scope';

const t = textOf('reports');

/** The mean gap between a day's readings as a share of that day's mean or, with one reading a day, the lowest as a share of the highest. */
export function createPeakFlowStats(
  peakFlow: DailyFigure,
  {range, format}: ReportScope,
): ReportStat[] {
  const days = [...selectDays(peakFlow.days, range).values()];
  const swings = days
    .map(({value, min = value, max = value}) => (100 * (max - min)) / value)
    .filter(swing => swing > 0);
  if (swings.length > 0) {
    const note = textOf('common')('count.day', {count: swings.length});
    return [
      {
        label: t('respiration.swing'),
        figure: format.figure('percent', mean(swings)),
        note,
      },
    ];
  }
  const limits =
    days.length > 1 ? extent(days.map(({value}) => value)) : undefined;
  return limits
    ? [
        {
          label: t('respiration.lowestShare'),
          figure: format.figure('percent', (100 * limits.min) / limits.max),
        },
      ]
    : [];
}

export function createInhalerStats(
  [inhaler, peakFlow]: readonly DailyFigure[],
  scope: ReportScope,
): ReportStat[] {
  return createSplitStats(
    peakFlow,
    inhaler.days,
    [t('respiration.withInhaler'), t('stat.otherDays')],
    scope,
  );
}
