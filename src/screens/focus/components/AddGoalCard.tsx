import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Chip, ChipGroup} from '../../../components/Chip';
import {getMetricName} from '../../../lib/goals/goalText';
import type {GoalKey} from '../../../models/goal';

interface Props {
  keys: readonly GoalKey[];
  onAdd(key: GoalKey): void;
}

export function AddGoalCard({keys, onAdd}: Props): ReactElement | null {
  const {t} = useTranslation('focus');
  return keys.length === 0 ? null : (
    <Card title={t('plan.add')}>
      <ChipGroup>
        {keys.map(key => (
          <Chip
            key={key.metric}
            icon={Plus}
            label={getMetricName(key.metric)}
            name={t('plan.addNamed', {name: getMetricName(key.metric)})}
            onPress={() => onAdd(key)}
          />
        ))}
      </ChipGroup>
    </Card>
  );
}
