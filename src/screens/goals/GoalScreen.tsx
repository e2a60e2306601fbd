import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import Target from 'lucide-react-native/icons/target';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chart} from '../../components/charts/Chart';
import {ShareGoalButton} from '../../components/documents/ShareGoalButton';
import {StatGrid} from '../../components/Figures';
import {IconButton} from '../../components/IconButton';
import {Loaded} from '../../components/Loaded';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {useFormat} from '../../contexts/CoreContext';
import type {GoalDetail} from '../../data/goals/goalCards';
import {useGoalDetail, useRetireGoal} from '../../hooks/goals';
import {getGoalStatistics, summariseGoal} from '../../lib/goals/goalSummary';
import {formatPeriodCount} from '../../lib/goals/goalText';
import {CHART_PERIOD_COUNTS} from '../../lib/goals/historyChart';
import {isActive} from '../../lib/goals/targets';
import {GoalCalendar} from './components/GoalCalendar';
import {GoalProgressCard} from './components/GoalProgressCard';
import {RetiredGoalCard} from './components/RetiredGoalCard';
import {TargetHistory} from './components/TargetHistory';

function GoalActions({card, chart}: GoalDetail): ReactElement {
  const {t} = useTranslation('goals');
  const navigation = useNavigation();
  const format = useFormat();
  const {metric, period} = card.goal;
  return (
    <>
      <ShareGoalButton
        {...summariseGoal(card, format)}
        chart={card.hasSource ? chart : undefined}
      />
      <IconButton
        icon={Pencil}
        label={t('detail.edit')}
        onPress={() => navigation.navigate('GoalForm', {metric, period})}
      />
    </>
  );
}

function GoalSections({card, chart}: GoalDetail): ReactElement {
  const {t} = useTranslation('goals');
  const navigation = useNavigation();
  const retire = useRetireGoal();
  const stats = getGoalStatistics(card, useFormat()).map(
    ({label, ...figure}) => ({label, figure}),
  );
  const {goal} = card;
  const length = formatPeriodCount(
    goal.metric,
    goal.period,
    CHART_PERIOD_COUNTS[goal.period],
  );
  return (
    <>
      {goal.retiredOn ? (
        <RetiredGoalCard goal={goal} retiredOn={goal.retiredOn} />
      ) : (
        <GoalProgressCard card={card} />
      )}
      <Card>
        <StatGrid stats={stats} />
      </Card>
      {card.hasSource && (
        <Card title={t('detail.last', {length})}>
          <Chart chart={chart} />
        </Card>
      )}
      <GoalCalendar card={card} />
      {goal.targets.length > 1 && <TargetHistory goal={goal} />}
      {isActive(goal) && (
        <Button
          look="card"
          icon={Archive}
          label={t('detail.retire')}
          busy={retire.isPending}
          onPress={() =>
            retire.mutate(goal, {onSuccess: () => navigation.goBack()})
          }
        />
      )}
    </>
  );
}

export function GoalScreen({
  route,
}: StaticScreenProps<{id: string}>): ReactElement {
  const {t} = useTranslation('goals');
  const load = useGoalDetail(route.params.id);
  return (
    <Screen
      title={load.data?.card.name ?? t('detail.title')}
      actions={
        load.data &&
        isActive(load.data.card.goal) && <GoalActions {...load.data} />
      }
      pullsToRefresh>
      <Loaded load={load} skeleton={[150, 80, 220]}>
        {detail =>
          detail ? (
            <GoalSections {...detail} />
          ) : (
            <Notice
              icon={Target}
              title={t('detail.missingTitle')}
              body={t('detail.missingBody')}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
