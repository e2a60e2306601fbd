import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {AccessNote} from '../../../components/AccessNote';
import {Card} from '../../../components/Card';
import {Touchable} from '../../../components/Touchable';
import type {GoalCard} from '../../../lib/goals/goalCard';
import {GoalHeader} from './GoalHeader';
import {PeriodStrip} from './PeriodStrip';

export function GoalListCard({card}: {card: GoalCard}): ReactElement {
  const navigation = useNavigation();
  const {goal, series, hasSource} = card;
  return (
    <Card>
      <Touchable
        className="-m-4 gap-3 p-4"
        onPress={() => navigation.navigate('Goal', {id: goal.id})}>
        <GoalHeader card={card} />
        <PeriodStrip card={card} />
      </Touchable>
      <AccessNote state={series} isEmpty={!hasSource} kind={goal.metric} />
    </Card>
  );
}
