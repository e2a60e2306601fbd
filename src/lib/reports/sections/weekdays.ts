import {textOf} from '../../../i18n';
import {weekdayOf, weekdaysFrom} from '../../calendar/dates';
import {createSlotChart} from '../../charts/slotChart';
import {groupBy, maxBy} from '../../collections';
import {mean} from '../../stats';
import {listCompleteDays, type DailyFigure} from '../dailyFigure';
import {createNoteBlocks} from '../figureSection';
import type {ReportScope, SectionResult} from '../scope';

const MIN_RECORDED_DAYS = 14;

const t = textOf('reports');

/** The figure's mean on each weekday. Needs 14 recorded days. */
export function createWeekdaySection(
  figure: DailyFigure,
  scope: ReportScope,
  note?: string,
): SectionResult | undefined {
  const {format} = scope;
  const days = listCompleteDays(figure, scope);
  if (days.length < MIN_RECORDED_DAYS) {
    return undefined;
  }
  const daysByWeekday = groupBy(days, ({date}) => weekdayOf(date));
  const slots = weekdaysFrom(format.calendar.weekStart).map(weekday => ({
    label: format.weekday(weekday),
    title: format.weekday(weekday, 'long'),
    value: mean((daysByWeekday.get(weekday) ?? []).map(({value}) => value)),
  }));
  const highest = maxBy(slots, ({value = -Infinity}) => value);
  const lowest = maxBy(slots, ({value = Infinity}) => -value);
  const summary = t('weekdays.sentence', {
    highestDay: highest?.title,
    highest: format.amount(figure.measure, highest?.value),
    lowestDay: lowest?.title,
    lowest: format.amount(figure.measure, lowest?.value),
  });
  const chart = createSlotChart(
    {slots, measure: figure.measure, color: figure.tone, summary},
    format,
  );
  return {
    id: 'weekdays',
    title: t('weekdays.title', {name: figure.name}),
    blocks: [
      {kind: 'chart', chart},
      {kind: 'sentence', text: summary},
      ...createNoteBlocks(note),
    ],
  };
}
