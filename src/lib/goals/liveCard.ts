import {textOf} from '../../i18n';
import type {LocalDate} from '../../models/time';
import {addDays} from '../calendar/dates';
import {daysEnding} from '../calendar/ranges';
import type {Formatter} from '../format/formatter';
import {valuesIn} from '../health/series';
import {findPeriod, type GoalCard} from './goalCard';
import {formatAmount} from './goalText';

const t = textOf('goals');

const WEIGH_IN_INTERVAL_DAYS = 7;

/** Last night can no longer change, so the row is about the coming one. */
function buildSleepCard(
  card: GoalCard,
  today: LocalDate,
  format: Formatter,
): GoalCard | undefined {
  const tonight = findPeriod(card, addDays(today, 1));
  if (!tonight || tonight.status === 'paused') {
    return undefined;
  }
  return {
    ...card,
    current: tonight,
    share: tonight === card.current ? card.share : 0,
    progressText: t('live.sleep', {
      target: formatAmount('sleep', card.goal.target, format),
    }),
  };
}

function isWeighInDue({current, series}: GoalCard, today: LocalDate): boolean {
  const recentDays = daysEnding(today, WEIGH_IN_INTERVAL_DAYS);
  return (
    current.value === undefined || valuesIn(series, recentDays).length === 0
  );
}

/**
 * The card as the live activity shows it, or `undefined` if nothing is left to do today.
 * It never holds a body weight, because a lock screen is readable by anyone.
 */
export function buildLiveCard(
  card: GoalCard,
  today: LocalDate,
  format: Formatter,
): GoalCard | undefined {
  if (!card.hasSource) {
    return undefined;
  }
  const isOpen = card.current.status === 'open';
  switch (card.goal.metric) {
    case 'sleep':
      return buildSleepCard(card, today, format);
    case 'weight':
      return isOpen && isWeighInDue(card, today)
        ? {...card, progressText: t('live.weight')}
        : undefined;
    default:
      return isOpen ? card : undefined;
  }
}
