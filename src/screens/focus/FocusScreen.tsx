import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {useFocus, useFocusHeadline, useSignals} from '../../hooks/focus';
import {useCurrentCheckIn, useGoalCards} from '../../hooks/goals';
import {getFocusName} from '../../lib/focus/focusText';
import {BreakBanner} from '../goals/components/BreakBanner';
import {GoalOffers} from '../goals/components/GoalOffers';
import {InsightsCard} from '../insights/InsightsCard';
import {TrainingPlanCard} from '../plan/components/PlanLinks';
import {CheckInCard} from './components/CheckInCard';
import {HeadlineCard} from './components/HeadlineCard';
import {PlanGoalsCard} from './components/PlanGoalsCard';
import {PlanOptionsSheet} from './components/PlanOptionsSheet';
import {SignalsCard} from './components/SignalsCard';
import {FoodGoalCards} from '../meals/components/FoodGoalCards';

export function FocusScreen(): ReactElement {
  const {t} = useTranslation('focus');
  const focus = useFocus().data;
  const [showsOptions, setShowsOptions] = useState(false);
  return (
    <Screen
      title={focus ? getFocusName(focus) : t('plan.title.generic')}
      actions={
        <IconButton
          icon={SlidersHorizontal}
          label={t('options.title')}
          onPress={() => setShowsOptions(true)}
        />
      }
      pullsToRefresh>
      <BreakBanner />
      <Loaded load={useFocusHeadline()} skeleton={[280]}>
        {headline => <HeadlineCard headline={headline} />}
      </Loaded>
      {focus === 'sport' && <TrainingPlanCard />}
      <GoalOffers kind="gentle" />
      <GoalOffers kind="weight" />
      <GoalOffers kind="fit" />
      <Loaded load={useCurrentCheckIn()}>
        {checkIn => <CheckInCard {...checkIn} />}
      </Loaded>
      <Loaded load={useGoalCards()} skeleton={[230]}>
        {cards => <PlanGoalsCard cards={cards} />}
      </Loaded>
      {focus === 'loseWeight' && <FoodGoalCards />}
      <Loaded load={useSignals()} skeleton={[230]}>
        {signals => <SignalsCard signals={signals} />}
      </Loaded>
      <InsightsCard />
      {showsOptions && focus && (
        <PlanOptionsSheet
          focus={focus}
          onClose={() => setShowsOptions(false)}
        />
      )}
    </Screen>
  );
}
