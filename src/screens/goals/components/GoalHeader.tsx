import Flame from 'lucide-react-native/icons/flame';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import type {GoalCard} from '../../../lib/goals/goalCard';
import {GoalRing} from './GoalRing';

interface ProgressHeaderProps {
  name: string;
  progressText: string;
  /** Absent without a streak. */
  streakText?: string;
  /** The ring. */
  children: ReactNode;
}

export function ProgressHeader({
  name,
  progressText,
  streakText,
  children,
}: ProgressHeaderProps): ReactElement {
  const {t} = useTranslation('goals');
  return (
    <View className="flex-row items-center gap-3">
      {children}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="cardTitle" className="shrink">
            {name}
          </Text>
          {streakText !== undefined && (
            <View
              accessible
              role="img"
              aria-label={t('progress.streak', {length: streakText})}
              className="flex-row items-center gap-1 rounded-full bg-tint px-2.5 py-0.5">
              <Icon icon={Flame} color="accent" size={14} />
              <Text variant="smallLabel" color="accent">
                {streakText}
              </Text>
            </View>
          )}
        </View>
        <Text variant="small">{progressText}</Text>
      </View>
    </View>
  );
}

export function GoalHeader({
  card,
  ringSize = 60,
}: {
  card: GoalCard;
  ringSize?: number;
}): ReactElement {
  return (
    <ProgressHeader
      name={card.name}
      progressText={card.progressText}
      streakText={card.streak.current > 0 ? card.streakText : undefined}>
      <GoalRing card={card} size={ringSize} />
    </ProgressHeader>
  );
}
