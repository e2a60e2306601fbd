import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Chip, ChipGroup} from '../../../components/Chip';
import {Field} from '../../../components/forms/Field';
import {getMetricIcon} from '../../../components/metricIcons';
import {Segmented} from '../../../components/Segmented';
import {USUAL_PERIODS} from '../../../lib/goals/goalLimits';
import {getMetricName} from '../../../lib/goals/goalText';
import {GOAL_METRICS, type GoalKey} from '../../../models/goal';
import {CALENDAR_UNITS} from '../../../models/time';

interface Props {
  value: GoalKey;
  onChange(key: GoalKey): void;
}

export function GoalKeyFields({value, onChange}: Props): ReactElement {
  const {t} = useTranslation('goals');
  return (
    <Card>
      <ChipGroup label={t('form.metric')}>
        {GOAL_METRICS.map(metric => (
          <Chip
            key={metric}
            role="radio"
            icon={getMetricIcon(metric)}
            label={getMetricName(metric)}
            selected={metric === value.metric}
            onPress={() => onChange({metric, period: USUAL_PERIODS[metric]})}
          />
        ))}
      </ChipGroup>
      <Field label={t('form.period')}>
        <Segmented
          label={t('form.period')}
          segments={CALENDAR_UNITS.map(period => ({
            value: period,
            label: t(`period.${period}`),
          }))}
          value={value.period}
          onChange={period => onChange({...value, period})}
        />
      </Field>
    </Card>
  );
}
