import Salad from 'lucide-react-native/icons/salad';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Loaded} from '../../../components/Loaded';
import {Ring} from '../../../components/Progress';
import {Row} from '../../../components/Row';
import {useFoodGoalCards} from '../../../hooks/foodGoals';
import {countMet} from '../../../lib/goals/periods';
import type {FoodGoalCard} from '../../../lib/meals/foodGoalCard';
import {getGroupName} from '../../../lib/meals/mealText';
import {GOAL_GROUPS, type FoodGoal} from '../../../models/foodGoal';
import {FOOD_GROUP_COLORS} from '../../../models/meal';
import {ProgressHeader} from '../../goals/components/GoalHeader';
import {PeriodCells} from '../../goals/components/PeriodStrip';
import {FoodGoalSheet} from './FoodGoalSheet';
import {GROUP_ICONS} from './groupIcons';

function GoalCardView({
  card,
  onPress,
}: {
  card: FoodGoalCard;
  onPress(): void;
}): ReactElement {
  const {t} = useTranslation('meals');
  const {
    goal,
    name,
    share,
    isOverLimit,
    progressText,
    streakText,
    recentPeriods,
  } = card;
  const color = FOOD_GROUP_COLORS[goal.group];
  return (
    <Card onPress={onPress}>
      <ProgressHeader
        name={name}
        progressText={progressText}
        streakText={streakText}>
        <Ring
          share={share}
          color={isOverLimit ? 'caution' : color}
          label={getGroupName(goal.group)}>
          <Icon icon={GROUP_ICONS[goal.group]} color={color} size={23} />
        </Ring>
      </ProgressHeader>
      <PeriodCells
        periods={recentPeriods}
        unit={goal.period}
        color={color}
        summary={t('goals.recent', {
          periods: t(`goals.count.${goal.period}`, {
            count: countMet(recentPeriods),
          }),
        })}
      />
    </Card>
  );
}

/** A card for each food goal, and a row that adds one. */
export function FoodGoalCards(): ReactElement {
  const {t} = useTranslation('meals');
  const load = useFoodGoalCards();
  const [sheet, setSheet] = useState<{goal?: FoodGoal}>();
  const freeGroups = GOAL_GROUPS.filter(
    group => !load.data?.some(({goal}) => goal.group === group),
  );
  return (
    <Loaded load={load} skeleton={[64]}>
      {cards => (
        <>
          {cards.map(card => (
            <GoalCardView
              key={card.goal.group}
              card={card}
              onPress={() => setSheet({goal: card.goal})}
            />
          ))}
          {freeGroups.length > 0 && (
            <Card padding="rows">
              <Row
                icon={Salad}
                color="nutrition"
                title={t('goals.add')}
                subtitle={t('goals.addHint')}
                onPress={() => setSheet({})}
              />
            </Card>
          )}
          {sheet && (
            <FoodGoalSheet
              goal={sheet.goal}
              freeGroups={freeGroups}
              onClose={() => setSheet(undefined)}
            />
          )}
        </>
      )}
    </Loaded>
  );
}
