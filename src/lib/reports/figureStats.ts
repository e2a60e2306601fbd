import {textOf} from '../../i18n';
import type {DayMap} from '../../models/days';
import type {ReportStat} from '../../models/report';
import {laterOf} from '../calendar/dates';
import {dayCount, includesDate} from '../calendar/ranges';
import {maxBy} from '../collections';
import type {Figure} from '../format/numbers';
import {latestOf, type DayValue} from '../health/series';
import {getFirstRecordDate, type DailyFigure} from './dailyFigure';
import {createGoalLookup, sumDays, type ReportScope} from './scope';
import {createRatioFigure, formatRangeDate} from './statBlocks';

export interface StatInput {
  figure: DailyFigure;
  /** The figure's days in the report's range. Never empty. */
  days: DayMap;
  completeDays: readonly DayValue[];
  scope: ReportScope;
}

/** Returns undefined when the stat would add nothing to the headline. */
export type StatBuilder = (input: StatInput) => ReportStat | undefined;

type Edge = 'min' | 'max';

const MIN_WEEKLY_RATE_DAYS = 14;

const t = textOf('reports');

/** Without the unit where the section's title already is that unit. */
function createStatFigure(value: number, {figure, scope}: StatInput): Figure {
  const shown = scope.format.figure(figure.measure, value);
  return figure.measure === 'steps' ? {...shown, unit: ''} : shown;
}

function createDayStat(
  label: string,
  day: DayValue | undefined,
  input: StatInput,
): ReportStat | undefined {
  return (
    day && {
      label,
      figure: createStatFigure(day.value, input),
      note:
        input.days.size > 1
          ? formatRangeDate(day.date, input.scope)
          : undefined,
    }
  );
}

/** Undefined with under two `candidates`. */
function createExtremeStat(
  label: string,
  edge: Edge,
  candidates: readonly DayValue[],
  input: StatInput,
): ReportStat | undefined {
  const sign = edge === 'max' ? 1 : -1;
  const day = maxBy(candidates, ({value}) => sign * value);
  return candidates.length < 2 ? undefined : createDayStat(label, day, input);
}

/** A total that is still growing can already be the highest, but not the lowest. */
function createExtremeDayStat(
  edge: Edge,
  input: StatInput,
): ReportStat | undefined {
  const {figure, days, completeDays} = input;
  return createExtremeStat(
    t(`stat.${figure.kind === 'sleep' ? 'night' : 'day'}.${edge}`),
    edge,
    edge === 'max'
      ? Array.from(days, ([date, {value}]) => ({date, value}))
      : completeDays,
    input,
  );
}

function createExtremeReadingStat(
  edge: Edge,
  input: StatInput,
): ReportStat | undefined {
  const readings = [...input.days].flatMap(
    ([date, {value, min = value, max = value}]) =>
      min === max
        ? [{date, value: min}]
        : [
            {date, value: min},
            {date, value: max},
          ],
  );
  return createExtremeStat(t(`stat.${edge}`), edge, readings, input);
}

export const STATS = {
  lowestDay: input => createExtremeDayStat('min', input),
  highestDay: input => createExtremeDayStat('max', input),
  lowestReading: input => createExtremeReadingStat('min', input),
  highestReading: input => createExtremeReadingStat('max', input),
  latest: input =>
    input.days.size < 2
      ? undefined
      : createDayStat(
          t('stat.latest'),
          latestOf({...input.figure, days: input.days}),
          input,
        ),
  total: input =>
    input.days.size < 2
      ? undefined
      : {
          label: t('stat.total'),
          figure: createStatFigure(sumDays(input.days), input),
        },
  daysWithAny: ({days, scope}) => ({
    label: t('stat.daysWithAny'),
    figure: createRatioFigure(
      [...days.values()].filter(({value}) => value > 0).length,
      dayCount(scope.range),
      scope,
    ),
  }),
  /** Per 7 days, from the figure's first record or the start of the range, whichever is later. */
  weeklyRate({figure, days, scope}) {
    const {range} = scope;
    const from = laterOf(range.from, getFirstRecordDate(figure));
    const coveredDays = dayCount({from, to: range.to});
    const total = sumDays(days);
    return coveredDays < MIN_WEEKLY_RATE_DAYS
      ? undefined
      : {
          label: t('stat.weeklyRate'),
          figure: scope.format.figure(
            figure.measure,
            (7 * total) / coveredDays,
          ),
          note:
            from > range.from
              ? t('stat.since', {date: formatRangeDate(from, scope)})
              : undefined,
        };
  },
  weeklyGoal({figure, scope: {goals, range, format}}) {
    const target = createGoalLookup(goals, figure.id, 'week')?.(range.to);
    return target === undefined
      ? undefined
      : {
          label: t('stat.weeklyGoal'),
          figure: format.figure(figure.measure, target),
        };
  },
  /** Of the complete days that had a goal and no break. */
  goalMet({figure, completeDays, scope}) {
    const getTarget = createGoalLookup(scope.goals, figure.id);
    const outcomes = (getTarget ? completeDays : []).flatMap(
      ({date, value}) => {
        const target = getTarget?.(date);
        return target === undefined ||
          scope.breaks.some(pause => includesDate(pause, date))
          ? []
          : [value >= target];
      },
    );
    const metCount = outcomes.filter(Boolean).length;
    return outcomes.length === 0
      ? undefined
      : {
          label: t(`stat.${figure.kind === 'sleep' ? 'night' : 'day'}.goalMet`),
          figure: createRatioFigure(metCount, outcomes.length, scope),
        };
  },
} satisfies Record<string, StatBuilder>;

export type StatId = keyof typeof STATS;
