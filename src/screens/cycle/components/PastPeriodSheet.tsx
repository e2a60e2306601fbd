import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {DateField} from '../../../components/forms/DateField';
import {Stepper} from '../../../components/forms/Stepper';
import {Row} from '../../../components/Row';
import {useFormat, useToday} from '../../../contexts/CoreContext';
import type {CycleOverview} from '../../../data/cycle/cycle';
import {useSavePastPeriod} from '../../../hooks/cycle';
import {useUndoToast} from '../../../hooks/useUndoToast';
import {
  DEFAULT_PERIOD_DAYS,
  MAX_PERIOD_DAYS,
  validatePastPeriod,
} from '../../../lib/cycle/pastPeriod';
import {computeCycleStatistics} from '../../../lib/cycle/statistics';
import type {DateRange, LocalDate} from '../../../models/time';
import {RecordSheet} from './RecordSheet';
import {useValidatedForm} from './useValidatedForm';

interface Props {
  cycle: CycleOverview;
  /** Where the date picker opens. The user always chooses the date itself. */
  suggestedStart?: LocalDate;
  onClose(): void;
}

export function PastPeriodSheet({
  cycle,
  suggestedStart,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation(['cycle', 'common']);
  const format = useFormat();
  const today = useToday();
  const showUndoToast = useUndoToast();
  const save = useSavePastPeriod();
  const initial: {start?: LocalDate; periodDays: number} = {
    periodDays: Math.round(
      computeCycleStatistics(cycle.cycles)?.medianPeriodDays ??
        DEFAULT_PERIOD_DAYS,
    ),
  };
  const form = useValidatedForm(initial, fields =>
    validatePastPeriod(fields, cycle, today),
  );
  const {draft, value, errors, updateDraft, resetDraft} = form;
  const {periodDays} = draft;

  function savePeriod(range: DateRange, onSaved = onClose): void {
    save.mutate(range, {
      onSuccess(undo) {
        onSaved();
        showUndoToast(
          t('pastPeriod.saved', {range: format.range(range)}),
          undo,
        );
      },
    });
  }

  function saveAndResetForm(range: DateRange): void {
    savePeriod(range, () => resetDraft({periodDays}));
  }

  return (
    <RecordSheet
      title={t('pastPeriod.title')}
      form={form}
      secondaryButton={
        <Button
          look="tinted"
          label={t('pastPeriod.saveAndAdd')}
          busy={save.isPending}
          onPress={() => form.submitDraft(saveAndResetForm)}
        />
      }
      isSaving={save.isPending}
      onSave={savePeriod}
      onClose={onClose}>
      <DateField
        label={t('pastPeriod.firstDay')}
        value={draft.start}
        startAt={suggestedStart}
        max={today}
        error={errors.start}
        onChange={start => updateDraft({start})}
      />
      <Row
        title={t('pastPeriod.length')}
        subtitle={value && format.range(value)}
        trailing={
          <Stepper
            name={t('pastPeriod.length')}
            shown={t('common:count.day', {count: periodDays})}
            onLess={
              periodDays > 1
                ? () => updateDraft({periodDays: periodDays - 1})
                : undefined
            }
            onMore={
              periodDays < MAX_PERIOD_DAYS
                ? () => updateDraft({periodDays: periodDays + 1})
                : undefined
            }
          />
        }
      />
    </RecordSheet>
  );
}
