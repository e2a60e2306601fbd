import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Touchable} from '../../../components/Touchable';
import type {GoalCard} from '../../../lib/goals/goalCard';
import {suggestNewGoal} from '../../../lib/goals/goalDraft';
import {GoalHeader} from '../../goals/components/GoalHeader';

export function PlanGoalsCard({
  cards,
}: {
  cards: readonly GoalCard[];
}): ReactElement {
  const {t} = useTranslation(['focus', 'goals']);
  const navigation = useNavigation();
  return (
    <Card title={t('goalsTitle')}>
      {cards.map(card => (
        <Touchable
          key={card.goal.id}
          onPress={() => navigation.navigate('Goal', {id: card.goal.id})}>
          <GoalHeader card={card} ringSize={46} />
        </Touchable>
      ))}
      {cards.length === 0 && (
        <Button
          compact
          look="tinted"
          label={t('goals:list.emptyAction')}
          onPress={() =>
            navigation.navigate('GoalForm', {
              ...suggestNewGoal([]),
              isNew: true,
            })
          }
        />
      )}
    </Card>
  );
}
