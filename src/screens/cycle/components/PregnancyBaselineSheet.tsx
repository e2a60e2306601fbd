import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {AmountField} from '../../../components/forms/TextField';
import {FormSheet} from '../../../components/FormSheet';
import {useFormat} from '../../../contexts/CoreContext';
import {useSavePregnancyBaseline} from '../../../hooks/pregnancy';
import {metricName} from '../../../lib/health/names';
import {
  createBaselineForm,
  validateBaseline,
} from '../../../lib/pregnancy/baselineForm';
import type {PregnancyWeight} from '../../../lib/pregnancy/weightGain';
import type {PregnancyInterval} from '../../../models/lifeStage';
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
  const {t} = useTranslation(['cycle', 'common']);
  const format = useFormat();
  const save = useSavePregnancyBaseline();
  const {draft, errors, isDirty, updateDraft, submitDraft} = useValidatedForm(
    createBaselineForm(weight, format),
    form => validateBaseline(form, format),
  );
  const saveBaseline = (): void =>
    submitDraft(baseline =>
      save.mutate({interval, ...baseline}, {onSuccess: onClose}),
    );
  return (
    <FormSheet
      title={t('pregnancy.weight.baseline')}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('common:action.save')}
          busy={save.isPending}
          onPress={saveBaseline}
        />
      }>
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
    </FormSheet>
  );
}
