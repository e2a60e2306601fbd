import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DateField} from '../../../components/forms/DateField';
import {Text} from '../../../components/Text';
import {useFormat, useToday} from '../../../contexts/CoreContext';
import {useSaveInterval} from '../../../hooks/cycle';
import {useUndoToast} from '../../../hooks/useUndoToast';
import {validateInterval} from '../../../lib/cycle/intervalForm';
import type {PregnancyInterval} from '../../../models/lifeStage';
import {RecordSheet} from './RecordSheet';
import {RemoveIntervalButton} from './RemoveIntervalButton';
import {useValidatedForm} from './useValidatedForm';

interface Props {
  interval: PregnancyInterval;
  onClose(): void;
  onEnded?(): void;
}

/** The same single step after a birth and after a loss. The outcome is never asked or stored. */
export function EndPregnancySheet({
  interval,
  onClose,
  onEnded,
}: Props): ReactElement {
  const {t} = useTranslation('cycle');
  const format = useFormat();
  const today = useToday();
  const save = useSaveInterval();
  const showUndoToast = useUndoToast();
  const form = useValidatedForm({...interval, end: today}, fields =>
    validateInterval(fields, {intervals: [], today, format}),
  );
  const {draft, errors, updateDraft} = form;

  function finishEnding(): void {
    onClose();
    onEnded?.();
  }

  function endPregnancy(ended: PregnancyInterval): void {
    save.mutate(ended, {
      onSuccess({undo}) {
        finishEnding();
        showUndoToast(t('pregnancy.end.done'), undo);
      },
    });
  }

  return (
    <RecordSheet
      title={t('pregnancy.end.title')}
      form={form}
      saveLabel={t('pregnancy.end.title')}
      secondaryButton={
        <RemoveIntervalButton
          look="quiet"
          label={t('pregnancy.end.mistake')}
          interval={interval}
          onDeleted={finishEnding}
        />
      }
      isSaving={save.isPending}
      onSave={endPregnancy}
      onClose={onClose}>
      <Text color="muted">{t('pregnancy.end.body')}</Text>
      <DateField
        label={t('pregnancy.end.date')}
        value={draft.end}
        min={interval.start}
        max={today}
        error={errors.end}
        onChange={end => updateDraft({end})}
      />
    </RecordSheet>
  );
}
