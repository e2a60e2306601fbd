import {textOf} from '../../i18n';
import type {SnapshotColor, SnapshotGoal} from '../../models/snapshot';
import type {Tone} from '../../models/tone';
import {TONES} from '../../themes/palette';
import type {Formatter} from '../format/formatter';
import type {GoalCard} from '../goals/goalCard';
import {createLink} from '../links/links';
import {clamp} from '../stats';

const t = textOf('surfaces');

export function getSnapshotColor(tone: Tone): SnapshotColor {
  return {light: TONES.light[tone], dark: TONES.dark[tone]};
}

export function buildSnapshotGoal(
  card: GoalCard,
  format: Formatter,
): SnapshotGoal {
  const {goal, current} = card;
  const isPaused = current.status === 'paused';
  // Rounded down, so that a full ring always means met.
  const percent = Math.floor(clamp(card.share, 0, 1) * 100);
  return {
    id: goal.id,
    icon: isPaused ? 'paused' : goal.metric,
    name: card.name,
    color: getSnapshotColor(card.color),
    share: percent / 100,
    percentText: format.amount(
      'percent',
      current.value === undefined ? undefined : percent,
    ),
    progressText: isPaused ? t('paused') : card.progressText,
    streakText: card.streak.current > 0 ? card.streakText : undefined,
    link: createLink('goals', goal.id),
  };
}
