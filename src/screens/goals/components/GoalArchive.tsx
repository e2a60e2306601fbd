import {useNavigation} from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {getMetricIcon} from '../../../components/metricIcons';
import {Row} from '../../../components/Row';
import {useFormat, useToday} from '../../../contexts/CoreContext';
import {useBreaks, useRetiredGoals} from '../../../hooks/goals';
import {describeTarget, getGoalName} from '../../../lib/goals/goalText';

/** The ways to retired goals and ended breaks, once there are any. */
export function GoalArchive(): ReactElement {
  const {t} = useTranslation('goals');
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const retiredGoals = useRetiredGoals().data ?? [];
  const hasEndedBreak = useBreaks().data?.some(({end}) => end < today);
  return (
    <>
      {retiredGoals.length > 0 && (
        <Card title={t('list.retired')} padding="rows">
          {retiredGoals.map(goal => (
            <Row
              key={goal.id}
              icon={getMetricIcon(goal.metric)}
              color="muted"
              title={getGoalName(goal)}
              subtitle={describeTarget(goal, format)}
              onPress={() => navigation.navigate('Goal', {id: goal.id})}
            />
          ))}
        </Card>
      )}
      {hasEndedBreak && (
        <Card padding="rows">
          <Row
            icon={History}
            color="muted"
            title={t('list.breaks')}
            onPress={() => navigation.navigate('Breaks')}
          />
        </Card>
      )}
    </>
  );
}
