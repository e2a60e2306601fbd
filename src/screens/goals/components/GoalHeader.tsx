import Flame from 'lucide-react-native/icons/flame';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../../components/Chip';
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
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="cardTitle" className="shrink">
            {card.name}
          </Text>
          {card.streak.current > 0 && (
            <View
              accessible
              role="img"
              aria-label={t('progress.streak', {length: card.streakText})}>
              <Badge icon={Flame} label={card.streakText} />
            </View>
          )}
        </View>
        <Text variant="small">{card.progressText}</Text>
      </View>
    </View>
  );
}
