import {textOf} from '../../i18n';
import type {Aggregate, QueryResult} from '../../models/finding';
import type {Query} from '../../models/query';
import {DAY_MIN} from '../../models/time';
import type {ColorName} from '../../models/tone';
import {addMonths} from '../calendar/dates';
import {formatValueAndTarget} from '../goals/goalText';
import {metricName} from '../health/names';
import {toComparable} from './evaluation/observation';
import {getTone} from './subjects';
import {comparesTotals} from './wording/describeComparison';
import {
  capitalize,
  formatValue,
  nameCalendarUnit,
  nameWeekdays,
  type WordingContext,
} from './wording/phrases';

export interface AnswerBar {
  label: string;
  text: string;
  /** From 0 to 1. */
  share: number;
  color: ColorName;
}

const t = textOf('assistant');

function labelSide(
  query: Query,
  {range, filter}: Aggregate,
  index: number,
  context: WordingContext,
): string {
  const {format, today} = context;
  if (query.filters.length > 1 && filter) {
    return filter.kind === 'weekdays'
      ? capitalize(nameWeekdays(filter.weekdays, format))
      : t(index === 0 ? 'chart.thoseDays' : 'chart.otherDays');
  }
  const isRecent = range.from > addMonths(today, -12);
  return (
    nameCalendarUnit(range, context, 'shortMonth') ??
    format.range(range, isRecent ? 'short' : 'withYear')
  );
}

function listAggregateBars(
  query: Query,
  aggregates: readonly Aggregate[],
  context: WordingContext,
): AnswerBar[] {
  const {subject} = query;
  const color = getTone(subject);
  if (aggregates.length === 1) {
    const {breakdown = []} = aggregates[0];
    return breakdown.length < 2
      ? []
      : breakdown.map(({label, count}) => ({
          label,
          text: context.format.number(count),
          share: count / breakdown[0].count,
          color,
        }));
  }
  const isTotal = comparesTotals(query, aggregates);
  const values = aggregates.map(({total, average}) =>
    isTotal ? total : average,
  );
  const lengths = values.map(value =>
    value === undefined ? 0 : getBarLength(query, value),
  );
  return aggregates.flatMap((aggregate, index) => {
    const value = values[index];
    return value === undefined
      ? []
      : {
          label: labelSide(query, aggregate, index, context),
          text:
            subject.id === 'steps'
              ? context.format.number(value)
              : formatValue(
                  subject,
                  value,
                  context.format,
                  aggregate.diastolic,
                ),
          share: lengths[index] / Math.max(...lengths) || 0,
          color: index === 0 ? color : 'muted',
        };
  });
}

/** A bar starts at zero: the lowest mood, or noon for a bedtime. */
function getBarLength({subject}: Query, value: number): number {
  if (subject.id === 'bedtime') {
    return toComparable(subject, value) + DAY_MIN / 2;
  }
  return subject.id === 'mood' ? value + 1 : value;
}

/** The bars of a comparison, a breakdown, goals or the cycle. Empty for an answer that is charted by date. */
export function listAnswerBars(
  {query, finding}: QueryResult,
  context: WordingContext,
): AnswerBar[] {
  switch (finding.kind) {
    case 'aggregates':
      return listAggregateBars(query, finding.aggregates, context);
    case 'goals':
      return finding.goals
        .filter(({metric}) => metric !== 'weight')
        .map(goal => {
          const isHistory =
            goal.range.from < goal.lastRange.from &&
            goal.range.to < context.today;
          const total = goal.metCount + goal.missedCount;
          return {
            label: metricName(goal.metric),
            text: t(
              'chart.ofTarget',
              isHistory
                ? {value: goal.metCount, target: total}
                : formatValueAndTarget(goal.metric, goal, context.format),
            ),
            share:
              (isHistory
                ? goal.metCount / total
                : (goal.value ?? 0) / goal.target) || 0,
            color: getTone({id: goal.metric}),
          };
        });
    case 'cycle': {
      const {cycleDay, medianLengthDays} = finding;
      return cycleDay && medianLengthDays
        ? [
            {
              label: t('chart.cycleDay'),
              text: String(cycleDay),
              share: cycleDay / medianLengthDays,
              color: 'cycle',
            },
          ]
        : [];
    }
    default:
      return [];
  }
}
