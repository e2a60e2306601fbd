import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Chip, ChipGroup} from '../../../components/Chip';
import {Field} from '../../../components/forms/Field';
import {Segmented} from '../../../components/Segmented';
import {unique} from '../../../lib/collections';
import {COMMON_SYMPTOMS, type DayValues} from '../../../lib/cycle/cycleDay';
import {metricName} from '../../../lib/health/names';
import {
  getIntensityName,
  INTENSITY_CHOICES,
} from '../../../lib/symptoms/symptoms';
import {SYMPTOM_IDS} from '../../../models/catalogue/symptoms';
import {INTENSITY} from '../../../models/categories';
import type {LifeStageId} from '../../../models/lifeStage';

interface Props {
  stage: LifeStageId;
  values: DayValues;
  onChange(changes: DayValues): void;
}

export function DaySymptomsCard({
  stage,
  values,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation('cycle');
  const [isExpanded, setIsExpanded] = useState(false);
  const listed = unique([
    ...COMMON_SYMPTOMS[stage],
    ...SYMPTOM_IDS.filter(symptom => isExpanded || symptom in values),
  ]);
  const selected = listed.filter(symptom => values[symptom] !== undefined);
  const segments = INTENSITY_CHOICES.map(value => ({
    value,
    label: getIntensityName(value),
  }));
  return (
    <Card title={t('day.symptoms')}>
      <ChipGroup>
        {listed.map(symptom => (
          <Chip
            key={symptom}
            label={metricName(symptom)}
            selected={selected.includes(symptom)}
            onPress={() =>
              onChange({
                [symptom]: selected.includes(symptom)
                  ? undefined
                  : INTENSITY.mild,
              })
            }
          />
        ))}
        {!isExpanded && (
          <Chip
            icon={Plus}
            label={t('day.allSymptoms')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChipGroup>
      {selected.map(symptom => (
        <Field key={symptom} label={metricName(symptom)}>
          <Segmented
            label={t('day.intensityOf', {name: metricName(symptom)})}
            segments={segments}
            value={values[symptom]}
            onChange={intensity => onChange({[symptom]: intensity})}
          />
        </Field>
      ))}
    </Card>
  );
}
