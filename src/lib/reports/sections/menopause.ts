import {textOf} from '../../../i18n';
import type {DailyFigure} from '../dailyFigure';
import {createFigureSection} from '../figureSection';
import {createSplitStats} from '../statBlocks';
import type {ReportScope, SectionResult} from '../scope';
import {createSleepFigure, type Nights} from './sleepDuration';

const t = textOf('reports');

/** The sleep of the range, with its mean on days with and without logged night sweats. */
export function createSleepBesideSweatsSection(
  [nights, sweats]: [Nights, DailyFigure],
  scope: ReportScope,
): SectionResult | undefined {
  const figure = createSleepFigure(nights, scope.range);
  const extraStats = createSplitStats(
    figure,
    sweats.days,
    [t('menopause.withSweats'), t('stat.otherDays')],
    scope,
  );
  return createFigureSection(figure, {style: 'bars', extraStats}, scope);
}
