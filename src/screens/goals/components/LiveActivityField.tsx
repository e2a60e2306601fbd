import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Stepper} from '../../../components/forms/Stepper';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import type {GoalMetric} from '../../../models/goal';

const HOURS_PER_DAY = 24;

interface Props {
  metric: GoalMetric;
  hour: number;
  onChange(hour: number): void;
}

export function LiveActivityField({
  metric,
  hour,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation('goals');
  const format = useFormat();
  const shiftHour = (offset: number): void =>
    onChange((hour + offset + HOURS_PER_DAY) % HOURS_PER_DAY);
  const stepper = (
    <Stepper
      name={t('form.liveActivityName')}
      shown={format.clock(hour * 60)}
      onLess={() => shiftHour(-1)}
      onMore={() => shiftHour(1)}
    />
  );
  return (
    <Card title={t('form.liveActivity')} aside={stepper}>
      <Text variant="small">
        {t(
          metric === 'sleep' || metric === 'weight'
            ? `form.liveActivityHint_${metric}`
            : 'form.liveActivityHint',
        )}
      </Text>
    </Card>
  );
}
