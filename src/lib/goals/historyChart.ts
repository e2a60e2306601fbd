import {textOf} from '../../i18n';
import type {ChartModel} from '../../models/chart';
import type {Goal} from '../../models/goal';
import type {CalendarUnit, DateRange, LocalDate} from '../../models/time';
import type {Calendar} from '../calendar/calendar';
import {addDays, addMonths} from '../calendar/dates';
import {includesDate} from '../calendar/ranges';
import {dailyChart} from '../charts/dailyChart';
import type {Formatter} from '../format/formatter';
import type {GoalCard} from './goalCard';
import {NOMINAL_DAYS} from './goalLimits';
import {countMet, evaluatePeriods, isCounted} from './periods';
import {buildTargetChart, type TargetBar} from './targetChart';
import {createGoal} from './targets';

const t = textOf('goals');

export const CHART_PERIOD_COUNTS: Record<CalendarUnit, number> = {
  day: 28,
  week: 12,
  month: 6,
};

export function getChartRange(
  {period}: Goal,
  today: LocalDate,
  calendar: Calendar,
): DateRange {
  const {from, to} = calendar.periodOf(today, period);
  const offset = 1 - CHART_PERIOD_COUNTS[period];
  return period === 'month'
    ? {from: addMonths(from, offset), to}
    : {from: addDays(from, offset * NOMINAL_DAYS[period]), to};
}

/** The values of the periods in `range` that ended before the goal's first one. */
function getEarlierBars(
  {goal, series, periods}: GoalCard,
  range: DateRange,
  {weekStart}: Calendar,
): Partial<TargetBar>[] {
  const backdated = createGoal(goal, {...goal.targets[0], from: range.from}, 0);
  const earlier = {from: range.from, to: addDays(periods[0].range.from, -1)};
  const context = {today: range.to, weekStart, breaks: []};
  return evaluatePeriods(backdated, series, earlier, context).map(period => ({
    range: period.range,
    value: period.value,
  }));
}

export function buildHistoryChart(
  card: GoalCard,
  range: DateRange,
  format: Formatter,
): ChartModel {
  const {goal, name, color, series} = card;
  const periods = card.periods.filter(period => period.range.to >= range.from);
  if (series.weighIns) {
    return dailyChart(
      {
        name,
        color,
        range,
        days: series.weighIns,
        trend: series.days,
        measure: 'mass',
        style: 'dots',
        unit: 'day',
        goalOn: date =>
          periods.find(period => includesDate(period.range, date))?.target,
      },
      format,
    );
  }
  const bars = [...getEarlierBars(card, range, format.calendar), ...periods];
  return buildTargetChart(
    {
      metric: goal.metric,
      range,
      bars: bars.filter((bar): bar is TargetBar => bar.value !== undefined),
      targets: periods.flatMap(({range: days, target}) =>
        target === undefined ? [] : [{range: days, target}],
      ),
      summary: t('evidence.chart', {
        name,
        range: format.range(range),
        met: countMet(periods),
        total: periods.filter(isCounted).length,
      }),
    },
    format,
  );
}
