import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DateField} from '../../../components/forms/DateField';
import {TextField} from '../../../components/forms/TextField';
import {Segmented} from '../../../components/Segmented';
import {useToday} from '../../../contexts/CoreContext';
import {useDraftId} from '../../../hooks/cycle';
import {useUndoToast} from '../../../hooks/useUndoToast';
import {useDeleteCondition, useSaveCondition} from '../../../hooks/diagnoses';
import {validateCondition} from '../../../lib/diagnoses/conditionForm';
import {conditionSchema, type Condition} from '../../../models/diagnosis';
import {DeleteRecordButton} from './DeleteRecordButton';
import {RecordSheet} from './RecordSheet';
import {useValidatedForm} from './useValidatedForm';

interface Props {
  /** The condition to edit. Without it the sheet adds one. */
  condition?: Condition;
  onClose(): void;
}

export function ConditionSheet({condition, onClose}: Props): ReactElement {
  const {t} = useTranslation('cycle');
  const today = useToday();
  const id = useDraftId();
  const showUndoToast = useUndoToast();
  const save = useSaveCondition();
  const remove = useDeleteCondition();
  const initial: Condition = condition ?? {
    id,
    name: '',
    status: 'active',
    recordedDate: today,
  };
  const form = useValidatedForm(initial, fields =>
    validateCondition(fields, today),
  );
  const {draft, errors, updateDraft} = form;

  function saveCondition(value: Condition): void {
    save.mutate(value, {
      onSuccess(undo) {
        onClose();
        showUndoToast(t('condition.saved'), undo);
      },
    });
  }

  return (
    <RecordSheet
      title={t(condition ? 'condition.edit' : 'condition.add')}
      form={form}
      isSaving={save.isPending}
      onSave={saveCondition}
      onClose={onClose}>
      <TextField
        label={t('condition.name')}
        value={draft.name}
        error={errors.name}
        onChangeText={name => updateDraft({name})}
      />
      <Segmented
        label={t('condition.statusLabel')}
        segments={conditionSchema.shape.status.options.map(value => ({
          value,
          label: t(`condition.status.${value}`),
        }))}
        value={draft.status}
        onChange={status => updateDraft({status})}
      />
      <DateField
        label={t('condition.onset')}
        value={draft.onsetDate}
        max={today}
        error={errors.onsetDate}
        onChange={onsetDate => updateDraft({onsetDate})}
      />
      <TextField
        multiline
        label={t('condition.note')}
        value={draft.note ?? ''}
        error={errors.note}
        onChangeText={note => updateDraft({note})}
      />
      {condition && (
        <DeleteRecordButton
          action={remove}
          input={condition.id}
          toastText={t('condition.deleted')}
          onDeleted={onClose}
        />
      )}
    </RecordSheet>
  );
}
