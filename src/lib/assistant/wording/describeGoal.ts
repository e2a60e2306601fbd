import {textOf} from '../../../i18n';
import type {GoalFinding} from '../../../models/finding';
import {earlierOf} from '../../calendar/dates';
import {
  describeFrequency,
  formatAmount,
  formatPeriodCount,
} from '../../goals/goalText';
import {isSummed} from '../../goals/periods';
import {
  describeRange,
  getSubjectNoun,
  type Sentences,
  type WordingContext,
} from './phrases';

const t = textOf('assistant');

function describeLastPeriod(
  {metric, lastRange, target, value, isMet}: GoalFinding,
  context: WordingContext,
): string {
  const {format, today} = context;
  const subject = {id: metric};
  const when = describeRange(
    {...lastRange, to: earlierOf(lastRange.to, today)},
    subject,
    context,
  );
  if (value === undefined) {
    return t('missing.empty', {noun: getSubjectNoun(subject), when});
  }
  const values = {
    when,
    value: formatAmount(metric, value, format),
    remaining: formatAmount(metric, target - value, format),
  };
  if (metric === 'weight') {
    return t('goal.weight', values);
  }
  if (isMet) {
    return t('goal.met', values);
  }
  return t(
    lastRange.to >= today && isSummed(metric) && value < target
      ? 'goal.remaining'
      : 'goal.reached',
    values,
  );
}

export function describeGoal(
  goal: GoalFinding,
  context: WordingContext,
): Sentences {
  const {metric, period, range, lastRange, metCount, missedCount} = goal;
  const subject = {id: metric};
  const formatCount = (count: number): string =>
    formatPeriodCount(metric, period, count);
  return [
    t(metric === 'weight' ? 'goal.weightTarget' : 'goal.target', {
      noun: getSubjectNoun(subject),
      target: formatAmount(metric, goal.target, context.format),
      frequency: describeFrequency(goal),
    }),
    range.from < lastRange.from
      ? t(period === 'day' ? 'goal.metOn' : 'goal.metIn', {
          metCount,
          periods: formatCount(metCount + missedCount),
          when: describeRange(range, subject, context),
        })
      : undefined,
    range.from >= lastRange.from || range.to === context.today
      ? describeLastPeriod(goal, context)
      : undefined,
    t('goal.streak', {
      current: formatCount(goal.currentStreak),
      best: formatCount(goal.bestStreak),
    }),
  ];
}
