import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Chip, ChipGroup} from '../../../components/Chip';
import {DateField} from '../../../components/forms/DateField';
import {Field} from '../../../components/forms/Field';
import {SwitchRow} from '../../../components/Row';
import {Segmented} from '../../../components/Segmented';
import {Sheet} from '../../../components/Sheet';
import {useFormat, useToday} from '../../../contexts/CoreContext';
import {showToast} from '../../../contexts/toast';
import {useDraftId, useSaveInterval, useUndoToast} from '../../../hooks/cycle';
import {validateInterval} from '../../../lib/cycle/intervalForm';
import {hasHormoneChoice} from '../../../lib/cycle/lifeStage';
import {
  CONTRACEPTIVE_METHODS,
  type ContraceptionInterval,
  type StageInterval,
} from '../../../models/lifeStage';
import {RemoveIntervalButton} from './RemoveIntervalButton';
import {useValidatedForm} from './useValidatedForm';

const HORMONE_ANSWERS = ['nonHormonal', 'hormonal'] as const;

interface ContraceptionFieldsProps {
  draft: ContraceptionInterval;
  error?: string;
  onChange(changes: Partial<ContraceptionInterval>): void;
}

function ContraceptionFields({
  draft,
  error,
  onChange,
}: ContraceptionFieldsProps): ReactElement {
  const {t} = useTranslation('cycle');
  return (
    <>
      <ChipGroup label={t('interval.method')}>
        {CONTRACEPTIVE_METHODS.map(method => (
          <Chip
            key={method}
            role="radio"
            label={t(`method.${method}`)}
            selected={draft.method === method}
            onPress={() => onChange({method})}
          />
        ))}
      </ChipGroup>
      {hasHormoneChoice(draft.method) && (
        <Field
          label={t('interval.hormones')}
          hint={t('interval.hormonesHint')}
          error={error}>
          <Segmented
            label={t('interval.hormones')}
            segments={HORMONE_ANSWERS.map(value => ({
              value,
              label: t(`interval.${value}`),
            }))}
            value={HORMONE_ANSWERS.find(
              answer => (answer === 'hormonal') === draft.isHormonal,
            )}
            onChange={answer => onChange({isHormonal: answer === 'hormonal'})}
          />
        </Field>
      )}
    </>
  );
}

interface Props {
  /** Returns the interval to edit, or a new one with `newId`. */
  getInitial(newId: string): StageInterval;
  intervals: readonly StageInterval[];
  onClose(): void;
}

export function IntervalSheet({
  getInitial,
  intervals,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation(['cycle', 'common']);
  const format = useFormat();
  const today = useToday();
  const newId = useDraftId();
  const showUndoToast = useUndoToast();
  const save = useSaveInterval();
  const [initial] = useState(() => getInitial(newId));
  const {draft, errors, updateDraft, submitDraft} = useValidatedForm(
    initial,
    form => validateInterval(form, {intervals, today, format}),
  );

  function saveInterval(interval: StageInterval): void {
    save.mutate(interval, {
      onSuccess({undo, hasRetiredGoal}) {
        onClose();
        if (hasRetiredGoal) {
          showToast({text: t('interval.goalRetired')});
        } else {
          showUndoToast(t('interval.saved'), undo);
        }
      },
    });
  }

  return (
    <Sheet
      title={t(`stage.${draft.kind}`)}
      onClose={onClose}
      footer={
        <Button
          label={t('common:action.save')}
          busy={save.isPending}
          onPress={() => submitDraft(saveInterval)}
        />
      }>
      {draft.kind === 'contraception' && (
        <ContraceptionFields
          draft={draft}
          error={errors.isHormonal}
          onChange={updateDraft}
        />
      )}
      <DateField
        label={t('interval.start')}
        value={draft.start}
        max={today}
        error={errors.start}
        onChange={start => updateDraft({start})}
      />
      {(draft.kind === 'perimenopause' || draft.kind === 'menopause') && (
        <SwitchRow
          title={t('interval.hormoneTherapy')}
          subtitle={t('interval.hormoneTherapyHint')}
          value={draft.hasHormoneTherapy ?? false}
          onChange={hasHormoneTherapy => updateDraft({hasHormoneTherapy})}
        />
      )}
      <SwitchRow
        title={t('interval.hasEnded')}
        value={draft.end !== undefined}
        onChange={hasEnded => updateDraft({end: hasEnded ? today : undefined})}
      />
      {draft.end !== undefined && (
        <DateField
          label={t('interval.end')}
          value={draft.end}
          min={draft.start}
          max={today}
          error={errors.end}
          onChange={end => updateDraft({end})}
        />
      )}
      {initial.id !== newId && (
        <RemoveIntervalButton interval={initial} onRemoved={onClose} />
      )}
    </Sheet>
  );
}
