import {textOf} from '../../../i18n';
import type {DayMap} from '../../../models/days';
import type {ReportStat} from '../../../models/report';
import {groupBy} from '../../collections';
import type {DayValue} from '../../health/series';
import {mean} from '../../stats';
import {listCompleteDays} from '../dailyFigure';
import {createFigureSection} from '../figureSection';
import type {ReportScope, SectionResult} from '../scope';
import {createSleepFigure, type Nights} from './sleepDuration';

const t = textOf('reports');

/** The sleep of the range, with its mean on days with and without logged night sweats. */
export function createSleepBesideSweatsSection(
  [nights, sweatDays]: [Nights, DayMap],
  scope: ReportScope,
): SectionResult | undefined {
  const figure = createSleepFigure(nights, scope.range);
  const groups = groupBy(listCompleteDays(figure, scope), ({date}) =>
    sweatDays.has(date),
  );
  const createStat = (label: string, days: DayValue[] = []): ReportStat => ({
    label,
    figure: scope.format.figure('duration', mean(days.map(({value}) => value))),
    note: t('count.night', {count: days.length}),
  });
  const extraStats =
    groups.size < 2
      ? []
      : [
          createStat(t('menopause.withSweats'), groups.get(true)),
          createStat(t('menopause.withoutSweats'), groups.get(false)),
        ];
  return createFigureSection(figure, {style: 'bars', extraStats}, scope);
}
