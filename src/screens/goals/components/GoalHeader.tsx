import Flame from 'lucide-react-native/icons/flame';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import type {GoalCard} from '../../../lib/goals/goalCard';
import {GoalRing} from './GoalRing';

interface Props {
  card: GoalCard;
  ringSize?: number;
}

export function GoalHeader({card, ringSize = 60}: Props): ReactElement {
  const {t} = useTranslation('goals');
  return (
    <View className="flex-row items-center gap-3">
      <GoalRing card={card} size={ringSize} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="cardTitle" className="shrink">
            {card.name}
          </Text>
          {card.streak.current > 0 && (
            <View
              accessible
              role="img"
              aria-label={t('progress.streak', {length: card.streakText})}
              className="flex-row items-center gap-1 rounded-full bg-tint px-2.5 py-0.5">
              <Icon icon={Flame} color="accent" size={14} />
              <Text variant="smallLabel" color="accent">
                {card.streakText}
              </Text>
            </View>
          )}
        </View>
        <Text variant="small">{card.progressText}</Text>
      </View>
    </View>
  );
}
