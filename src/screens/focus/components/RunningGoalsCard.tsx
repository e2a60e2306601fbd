import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {getMetricIcon} from '../../../components/metricIcons';
import {Row} from '../../../components/Row';
import {useFormat} from '../../../contexts/CoreContext';
import {describeTarget, getGoalName} from '../../../lib/goals/goalText';
import {METRICS} from '../../../models/catalogue';
import type {Goal} from '../../../models/goal';

interface Props {
  outcome: 'own' | 'retired';
  goals: readonly Goal[];
}

/** The running goals that a new plan leaves alone, or retires. */
export function RunningGoalsCard({outcome, goals}: Props): ReactElement | null {
  const {t} = useTranslation('focus');
  const format = useFormat();
  return goals.length === 0 ? null : (
    <Card
      padding="rows"
      title={t(`plan.${outcome}.title`)}
      aside={t(`plan.${outcome}.note`)}>
      {goals.map(goal => (
        <Row
          key={goal.id}
          icon={getMetricIcon(goal.metric)}
          color={outcome === 'own' ? METRICS[goal.metric].tone : 'muted'}
          title={getGoalName(goal)}
          subtitle={describeTarget(goal, format)}
        />
      ))}
    </Card>
  );
}
