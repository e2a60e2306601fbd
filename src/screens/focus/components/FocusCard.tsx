import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Loaded} from '../../../components/Loaded';
import {Text} from '../../../components/Text';
import {useFocus, usePlanWeek} from '../../../hooks/focus';
import {useCurrentCheckIn, useGoalCards} from '../../../hooks/goals';
import {describePlanStatus, getFocusName} from '../../../lib/focus/focusText';
import {GoalRing} from '../../goals/components/GoalRing';

const MAX_RING_COUNT = 3;

/** The plan at a glance on Today: a ring for each leading goal. It opens the focus screen. */
export function FocusCard(): ReactElement {
  const {t} = useTranslation('focus');
  const navigation = useNavigation();
  const focus = useFocus().data;
  const week = usePlanWeek().data ?? 1;
  const offerCount = useCurrentCheckIn().data?.offers.length ?? 0;
  return (
    <Loaded load={useGoalCards()} skeleton={[82]}>
      {cards => (
        <Card
          className="flex-row items-center"
          onPress={() => navigation.navigate('Focus')}>
          <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-2">
            {cards.length > 0 && (
              <View className="flex-row gap-1">
                {cards.slice(0, MAX_RING_COUNT).map(card => (
                  <GoalRing key={card.goal.id} card={card} size={48} />
                ))}
              </View>
            )}
            <View className="min-w-32 flex-1">
              <Text variant="cardTitle">{focus && getFocusName(focus)}</Text>
              <Text variant="small">
                {offerCount > 0
                  ? t('status.offer')
                  : t('status.line', {week, status: describePlanStatus(cards)})}
              </Text>
            </View>
          </View>
          <Icon icon={ChevronRight} color="muted" size={18} />
        </Card>
      )}
    </Loaded>
  );
}
