import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Field} from '../../../components/forms/Field';
import {MomentField} from '../../../components/forms/MomentField';
import {AmountField, TextField} from '../../../components/forms/TextField';
import {Segmented} from '../../../components/Segmented';
import {useFormat} from '../../../contexts/CoreContext';
import {useEntryForm} from '../../../hooks/useEntryForm';
import {metricName} from '../../../lib/health/names';
import {
  changeDuration,
  defineSymptomForm,
} from '../../../lib/log/forms/symptomForm';
import {
  getIntensityName,
  INTENSITY_CHOICES,
} from '../../../lib/symptoms/symptoms';
import type {SymptomId} from '../../../models/catalogue/symptoms';
import {FormFrame, type FormProps} from './FormFrame';

export function SymptomForm({
  symptom,
  ...props
}: FormProps & {symptom: SymptomId}): ReactElement {
  const {t} = useTranslation('log');
  const format = useFormat();
  const form = useEntryForm(defineSymptomForm(symptom), props);
  const {draft, errors, update} = form;
  return (
    <FormFrame {...props} title={metricName(symptom)} form={form}>
      <Field label={t('symptom.intensity')} error={errors.intensity}>
        <Segmented<number>
          label={t('symptom.intensity')}
          segments={INTENSITY_CHOICES.map(code => ({
            value: code,
            label: getIntensityName(code),
          }))}
          value={draft.intensity}
          onChange={intensity => update({intensity})}
        />
      </Field>
      <AmountField
        measure="duration"
        label={t('symptom.duration')}
        hint={t('symptom.durationHint')}
        value={draft.duration}
        error={errors.duration}
        onChangeText={duration =>
          update(changeDuration(draft, duration, format))
        }
      />
      <MomentField
        timeLabel={t('symptom.started')}
        value={draft.time}
        error={errors.time}
        onChange={time => update({time, assumedEnd: undefined})}
      />
      <TextField
        multiline
        label={t('symptom.note')}
        value={draft.note}
        error={errors.note}
        onChangeText={note => update({note})}
      />
    </FormFrame>
  );
}
