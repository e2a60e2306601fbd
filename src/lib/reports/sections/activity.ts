import {textOf} from '../../../i18n';
import {columnsOf} from '../../charts/columns';
import {createSlotChart, describeHourSlot} from '../../charts/slotChart';
import {maxBy} from '../../collections';
import {sum} from '../../stats';
import type {DailyFigure} from '../dailyFigure';
import {formatRangeDate} from '../statBlocks';
import {selectDays, type ReportScope, type SectionResult} from '../scope';

const t = textOf('reports');

/** `days` holds the steps of each clock hour, for each complete day. */
export function createHourlySection(
  days: readonly (readonly number[])[],
  {format}: ReportScope,
): SectionResult | undefined {
  if (days.length === 0) {
    return undefined;
  }
  const slots = days[0].map((_, hour) => ({
    ...describeHourSlot(hour * 60, format),
    value: sum(days.map(hours => hours[hour])) / days.length,
  }));
  const peak = maxBy(slots, ({value}) => value);
  const summary = t('activity.busiestHour', {
    hour: peak?.title,
    amount: format.amount('steps', peak?.value),
  });
  const chart = createSlotChart(
    {slots, measure: 'steps', color: 'activity', summary},
    format,
  );
  return {
    id: 'hours',
    title: t('activity.hours'),
    aside: t('activity.averageDay', {count: days.length}),
    blocks: [
      {kind: 'chart', chart},
      {kind: 'sentence', text: summary},
    ],
  };
}

function createBestDayRows(
  figure: DailyFigure,
  scope: ReportScope,
): string[][] {
  const days = selectDays(figure.days, scope.range);
  const best = maxBy(days, ([, {value}]) => value);
  if (!best || days.size < 2) {
    return [];
  }
  const [date, {value}] = best;
  const amount = scope.format.amount(figure.measure, value);
  return [[figure.name, amount, formatRangeDate(date, scope)]];
}

/** Needs more than two calendar weeks in the range. */
function createBestWeekRows(
  {days, measure}: DailyFigure,
  scope: ReportScope,
): string[][] {
  const {range, format} = scope;
  const weeks = columnsOf(days, range, 'week', format.calendar, 'total');
  const best = weeks.length > 2 ? maxBy(weeks, ({value}) => value) : undefined;
  return best
    ? [
        [
          t('activity.bestWeek'),
          format.amount(measure, best.value),
          format.range(best.range, 'withYear'),
        ],
      ]
    : [];
}

/** Each figure's best day, and the first figure's best week. */
export function createActivityBestsSection(
  figures: readonly DailyFigure[],
  scope: ReportScope,
): SectionResult | undefined {
  return createBestsSection([
    ...figures.flatMap(figure => createBestDayRows(figure, scope)),
    ...createBestWeekRows(figures[0], scope),
  ]);
}

/** Each of `rows` is a name, an amount and a date. */
export function createBestsSection(
  rows: string[][],
): SectionResult | undefined {
  const columns = [t('bests.figure'), t('bests.best'), t('bests.when')];
  return rows.length === 0
    ? undefined
    : {
        id: 'bests',
        title: t('bests.title'),
        blocks: [{kind: 'table', columns, rows}],
      };
}
