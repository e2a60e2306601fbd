import {useNavigation} from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import {useRestoreGoal} from '../../../hooks/goals';
import type {Goal} from '../../../models/goal';
import type {LocalDate} from '../../../models/time';

export function RetiredGoalCard({
  goal,
  retiredOn,
}: {
  goal: Goal;
  retiredOn: LocalDate;
}): ReactElement {
  const {t} = useTranslation('goals');
  const navigation = useNavigation();
  const format = useFormat();
  const restore = useRestoreGoal();

  function restoreGoal(): void {
    // A weight goal returns through the form, which checks the safety limits again.
    if (goal.metric === 'weight') {
      navigation.navigate('GoalForm', {
        metric: goal.metric,
        period: goal.period,
      });
    } else {
      restore.mutate(goal);
    }
  }

  return (
    <Card
      icon={Archive}
      title={t('detail.retiredOn', {date: format.date(retiredOn, 'withYear')})}>
      <Text color="muted">{t('detail.restoreHint')}</Text>
      <Button
        label={t('detail.restore')}
        busy={restore.isPending}
        onPress={restoreGoal}
      />
    </Card>
  );
}
