import {useNavigation} from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {Loaded} from '../../components/Loaded';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {useGoalCards} from '../../hooks/goals';
import {suggestNewGoal} from '../../lib/goals/goalDraft';
import {FoodGoalCards} from '../meals/components/FoodGoalCards';
import {BreakBanner} from './components/BreakBanner';
import {GoalArchive} from './components/GoalArchive';
import {GoalListCard} from './components/GoalListCard';
import {OfferBanner} from './components/OfferBanner';

export function GoalsScreen(): ReactElement {
  const {t} = useTranslation(['goals', 'common']);
  const navigation = useNavigation();
  const cardsLoad = useGoalCards();
  const goals = (cardsLoad.data ?? []).map(({goal}) => goal);
  const addGoal = (): void =>
    navigation.navigate('GoalForm', {...suggestNewGoal(goals), isNew: true});
  const actions = (
    <>
      <IconButton
        icon={Pause}
        label={t('break.add')}
        onPress={() => navigation.navigate('Break')}
      />
      <IconButton icon={Plus} label={t('list.add')} onPress={addGoal} />
    </>
  );
  return (
    <Screen title={t('common:tab.Goals')} actions={actions} pullsToRefresh>
      <BreakBanner showsAll />
      <Loaded load={cardsLoad} skeleton={[124, 124, 124]}>
        {cards => (
          <>
            {cards.map(card => (
              <GoalListCard key={card.goal.id} card={card} />
            ))}
            {cards.length === 0 && (
              <Notice
                icon={Target}
                title={t('list.emptyTitle')}
                body={t('list.emptyBody')}
                action={{label: t('list.emptyAction'), onPress: addGoal}}
              />
            )}
            <OfferBanner />
            <FoodGoalCards />
            <GoalArchive />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
