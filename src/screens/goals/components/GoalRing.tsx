import Pause from 'lucide-react-native/icons/pause';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '../../../components/Icon';
import {getMetricIcon} from '../../../components/metricIcons';
import {Ring} from '../../../components/Progress';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import type {GoalCard} from '../../../lib/goals/goalCard';

const MIN_SIZE_FOR_PERCENT = 60;

/** A small ring, or one with no progress to tell, holds an icon instead of the percentage. */
export function GoalRing({
  card,
  size,
}: {
  card: GoalCard;
  size: number;
}): ReactElement {
  const {t} = useTranslation('goals');
  const format = useFormat();
  const {goal, name, color, current, share} = card;
  const isPaused = current.status === 'paused';
  const hasValue = current.value !== undefined;
  const percent = format.amount('percent', Math.min(1, share) * 100);
  const label = hasValue
    ? t('progress.ring', {name, percent})
    : t('progress.ringEmpty', {name});
  return (
    <Ring share={share} color={color} size={size} label={label}>
      {hasValue && !isPaused && size >= MIN_SIZE_FOR_PERCENT ? (
        <Text
          variant="smallLabel"
          allowFontScaling={false}
          style={{fontSize: Math.round(size * 0.23)}}>
          {percent}
        </Text>
      ) : (
        <Icon
          icon={isPaused ? Pause : getMetricIcon(goal.metric)}
          color={color}
          size={Math.round(size * 0.38)}
        />
      )}
    </Ring>
  );
}
