import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AmountField} from '../../../components/forms/TextField';
import {useFormat} from '../../../contexts/CoreContext';
import {useSavePregnancyBaseline} from '../../../hooks/pregnancy';
import {metricName} from '../../../lib/health/names';
import {
  createBaselineForm,
  validateBaseline,
} from '../../../lib/pregnancy/baselineForm';
import type {PregnancyWeight} from '../../../lib/pregnancy/weightGain';
import type {PregnancyInterval} from '../../../models/lifeStage';
import {RecordSheet} from './RecordSheet';
import {useValidatedForm} from './useValidatedForm';

interface Props {
  interval: PregnancyInterval;
  weight: PregnancyWeight;
  onClose(): void;
}

export function PregnancyBaselineSheet({
  interval,
  weight,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('cycle');
  const format = useFormat();
  const save = useSavePregnancyBaseline();
  const form = useValidatedForm(createBaselineForm(weight, format), fields =>
    validateBaseline(fields, format),
  );
  const {draft, errors, updateDraft} = form;
  return (
    <RecordSheet
      title={t('pregnancy.weight.baseline')}
      form={form}
      isSaving={save.isPending}
      onSave={baseline =>
        save.mutate({interval, ...baseline}, {onSuccess: onClose})
      }
      onClose={onClose}>
      <AmountField
        measure="mass"
        label={t('pregnancy.weight.baselineWeight')}
        value={draft.weightText}
        error={errors.weight}
        onChangeText={weightText => updateDraft({weightText})}
      />
      <AmountField
        measure="height"
        label={metricName('height')}
        value={draft.heightText}
        error={errors.height}
        onChangeText={heightText => updateDraft({heightText})}
      />
    </RecordSheet>
  );
}
