import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ChipGroup} from '../../../components/Chip';
import {MomentField} from '../../../components/forms/MomentField';
import {TextField} from '../../../components/forms/TextField';
import {Segmented} from '../../../components/Segmented';
import {useRecentMedicines} from '../../../hooks/log';
import {useEntryForm} from '../../../hooks/useEntryForm';
import {getDoseStatusName} from '../../../lib/log/entries';
import {getEntryKindName} from '../../../lib/log/entryKinds';
import {
  DOSE_FORM,
  MAX_MEDICINE_TEXT_LENGTH,
} from '../../../lib/log/forms/doseForm';
import {DOSE} from '../../../models/categories';
import {FormFrame, type FormProps} from './FormFrame';

const STATUSES: number[] = [DOSE.taken, DOSE.skipped];

export function DoseForm(props: FormProps): ReactElement {
  const {t} = useTranslation('log');
  const form = useEntryForm(DOSE_FORM, props);
  const {draft, errors, update} = form;
  const recentMedicines = useRecentMedicines().data ?? [];
  return (
    <FormFrame {...props} title={getEntryKindName('dose')} form={form}>
      {!props.original && recentMedicines.length > 0 && (
        <ChipGroup label={t('recent')}>
          {recentMedicines.map(medicine => (
            <Chip
              key={medicine.name}
              role="radio"
              label={medicine.name}
              selected={medicine.name === draft.name}
              onPress={() => update(medicine)}
            />
          ))}
        </ChipGroup>
      )}
      <TextField
        label={t('dose.name')}
        autoCorrect={false}
        maxLength={MAX_MEDICINE_TEXT_LENGTH}
        value={draft.name}
        error={errors.name}
        onChangeText={name => update({name})}
      />
      <TextField
        label={t('dose.amount')}
        placeholder={t('dose.amountExample')}
        autoCorrect={false}
        maxLength={MAX_MEDICINE_TEXT_LENGTH}
        value={draft.dose}
        onChangeText={dose => update({dose})}
      />
      <Segmented
        label={t('dose.status')}
        segments={STATUSES.map(status => ({
          value: status,
          label: getDoseStatusName(status),
        }))}
        value={draft.status}
        onChange={status => update({status})}
      />
      <MomentField
        value={draft.time}
        error={errors.time}
        onChange={time => update({time})}
      />
    </FormFrame>
  );
}
