import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DateField} from '../../../components/forms/DateField';
import {Field} from '../../../components/forms/Field';
import {SwitchRow} from '../../../components/Row';
import {Segmented} from '../../../components/Segmented';
import {Text} from '../../../components/Text';
import {useFormat, useToday} from '../../../contexts/CoreContext';
import {showToast} from '../../../contexts/toast';
import type {CycleOverview} from '../../../data/cycle/cycle';
import {useDraftId, useSaveInterval} from '../../../hooks/cycle';
import {
  changeDatingBasis,
  createPregnancyForm,
  DATING_BASES,
  getDatingRange,
  suggestLastPeriod,
  validatePregnancy,
  type PregnancyForm,
} from '../../../lib/pregnancy/pregnancyForm';
import {formatGestationalAge} from '../../../lib/pregnancy/pregnancyText';
import {computePregnancyProgress} from '../../../lib/pregnancy/progress';
import type {PregnancyInterval} from '../../../models/lifeStage';
import {RecordSheet} from './RecordSheet';
import {RemoveIntervalButton} from './RemoveIntervalButton';
import {useValidatedForm} from './useValidatedForm';

interface Props {
  cycle: CycleOverview;
  /** The pregnancy to edit. Without it the sheet turns pregnancy mode on. */
  interval?: PregnancyInterval;
  onClose(): void;
  onSaved?(): void;
}

export function PregnancySheet({
  cycle,
  interval,
  onClose,
  onSaved,
}: Props): ReactElement {
  const {t} = useTranslation('cycle');
  const format = useFormat();
  const today = useToday();
  const id = useDraftId();
  const save = useSaveInterval();
  const {cycles, intervals} = cycle;
  const initial: PregnancyForm = interval
    ? createPregnancyForm(interval)
    : {
        details: {id},
        basis: 'lastPeriod',
        date: suggestLastPeriod(cycles, intervals, today),
      };
  const form = useValidatedForm(initial, fields =>
    validatePregnancy(fields, {intervals, today, format}),
  );
  const {draft, value, errors, updateDraft} = form;
  const range = getDatingRange(draft.basis, today);
  const preview = value && computePregnancyProgress(value, today);

  function savePregnancy(pregnancy: PregnancyInterval): void {
    save.mutate(pregnancy, {
      onSuccess({hasRetiredGoal}) {
        onClose();
        onSaved?.();
        if (hasRetiredGoal) {
          showToast({text: t('interval.goalRetired')});
        }
      },
    });
  }

  return (
    <RecordSheet
      title={t('pregnancy.mode')}
      form={form}
      saveLabel={interval ? undefined : t('pregnancy.turnOn')}
      isSaving={save.isPending}
      onSave={savePregnancy}
      onClose={onClose}>
      <Field label={t('pregnancy.form.basis')}>
        <Segmented
          label={t('pregnancy.form.basis')}
          segments={DATING_BASES.map(basis => ({
            value: basis,
            label: t(`pregnancy.form.${basis}`),
          }))}
          value={draft.basis}
          onChange={basis => updateDraft(changeDatingBasis(draft, basis))}
        />
      </Field>
      <DateField
        label={t(`pregnancy.form.${draft.basis}Label`)}
        value={draft.date}
        min={range.from}
        max={range.to}
        error={errors.start}
        hint={
          preview &&
          t('pregnancy.form.preview', {
            age: formatGestationalAge(preview),
            date: format.date(preview.dueDate, 'withYear'),
          })
        }
        onChange={date => updateDraft({date})}
      />
      <SwitchRow
        title={t('pregnancy.form.twins')}
        subtitle={t('pregnancy.form.twinsHint')}
        value={draft.details.isTwins ?? false}
        onChange={isTwins =>
          updateDraft({details: {...draft.details, isTwins}})
        }
      />
      {interval ? (
        <RemoveIntervalButton interval={interval} onDeleted={onClose} />
      ) : (
        <Text variant="small">{t('pregnancy.form.effects')}</Text>
      )}
    </RecordSheet>
  );
}
