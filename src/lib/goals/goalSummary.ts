import {textOf} from '../../i18n';
import {METRICS} from '../../models/catalogue';
import type {GoalImageModel} from '../../models/sharedImage';
import type {Formatter} from '../format/formatter';
import type {Figure} from '../format/numbers';
import type {GoalCard} from './goalCard';
import {describeRunningPeriod, formatAmount, getPeriodUnit} from './goalText';
import {countMet, isCounted} from './periods';

const t = textOf('goals');

/** The current streak, the best streak and the number of periods met. */
export function getGoalStatistics(
  {goal, streak, periods}: GoalCard,
  format: Formatter,
): (Figure & {label: string})[] {
  const formatLength = (count: number): Figure => ({
    value: format.number(count),
    unit: getPeriodUnit(goal.metric, goal.period, count),
  });
  const total = format.number(periods.filter(isCounted).length);
  return [
    {label: t('detail.current'), ...formatLength(streak.current)},
    {label: t('detail.best'), ...formatLength(streak.best)},
    {
      label: t('detail.met'),
      value: format.number(countMet(periods)),
      unit: t('detail.ofTotal', {total}),
    },
  ];
}

/** The running period's figures, which the goal's screen and its shared image both show. */
export function summariseGoal(
  card: GoalCard,
  format: Formatter,
): GoalImageModel & {figure: Figure} {
  const {goal, current} = card;
  const isWeight = goal.metric === 'weight';
  const captionKey = isWeight ? 'detail.trendAgainstTarget' : 'detail.ofTarget';
  return {
    title: card.name,
    tone: card.color,
    range: current.range,
    figure: format.figure(METRICS[goal.metric].measure, current.value),
    caption: t(current.value === undefined ? 'detail.targetOnly' : captionKey, {
      target: formatAmount(goal.metric, current.target, format),
      running: describeRunningPeriod(goal),
    }),
    progress: card.share,
    stats: getGoalStatistics(card, format),
  };
}
