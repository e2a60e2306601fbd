import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {DateField} from '../../../components/forms/DateField';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useFormat, useToday} from '../../../contexts/CoreContext';
import {useSaveInterval} from '../../../hooks/cycle';
import {useUndoToast} from '../../../hooks/useUndoToast';
import {validateInterval} from '../../../lib/cycle/intervalForm';
import type {PregnancyInterval} from '../../../models/lifeStage';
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
  const {draft, errors, updateDraft, submitDraft} = useValidatedForm(
    {...interval, end: today},
    form => validateInterval(form, {intervals: [], today, format}),
  );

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
    <Sheet
      title={t('pregnancy.end.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('pregnancy.end.title')}
            busy={save.isPending}
            onPress={() => submitDraft(endPregnancy)}
          />
          <RemoveIntervalButton
            look="quiet"
            label={t('pregnancy.end.mistake')}
            interval={interval}
            onRemoved={finishEnding}
          />
        </>
      }>
      <Text color="muted">{t('pregnancy.end.body')}</Text>
      <DateField
        label={t('pregnancy.end.date')}
        value={draft.end}
        min={interval.start}
        max={today}
        error={errors.end}
        onChange={end => updateDraft({end})}
      />
    </Sheet>
  );
}
