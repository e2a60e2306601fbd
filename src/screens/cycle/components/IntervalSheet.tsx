import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DateField} from '../../../components/forms/DateField';
import {SwitchRow} from '../../../components/Row';
import {useFormat, useToday} from '../../../contexts/CoreContext';
import {showToast} from '../../../contexts/toast';
import {useDraftId, useSaveInterval} from '../../../hooks/cycle';
import {useUndoToast} from '../../../hooks/useUndoToast';
import {findReplacedContraception} from '../../../lib/cycle/contraception';
import {getIntervalName} from '../../../lib/cycle/cycleText';
import {validateInterval} from '../../../lib/cycle/intervalForm';
import type {
  ContraceptionInterval,
  ContraceptiveMethod,
  StageInterval,
} from '../../../models/lifeStage';
import type {LocalDate} from '../../../models/time';
import {ContraceptionFields} from './ContraceptionFields';
import {RecordSheet} from './RecordSheet';
import {RemoveIntervalButton} from './RemoveIntervalButton';
import {useValidatedForm} from './useValidatedForm';

interface Props {
  /** Returns the interval to edit, or a new one with `newId`. */
  getInitial(newId: string): StageInterval;
  intervals: readonly StageInterval[];
  /** If set, choosing another contraceptive starts a new record on this date. Otherwise it corrects the record. */
  switchDate?: LocalDate;
  onClose(): void;
}

export function IntervalSheet({
  getInitial,
  intervals,
  switchDate,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('cycle');
  const format = useFormat();
  const today = useToday();
  const newId = useDraftId();
  const showUndoToast = useUndoToast();
  const save = useSaveInterval();
  const [initial] = useState(() => getInitial(newId));
  const form = useValidatedForm(initial, fields =>
    validateInterval(fields, {intervals, today, format}),
  );
  const {draft, errors, updateDraft, resetDraft} = form;
  const isNew = draft.id === newId;
  const replaced = findReplacedContraception(draft, intervals);

  function changeMethod(method: ContraceptiveMethod): void {
    const successor: ContraceptionInterval = {
      id: newId,
      kind: 'contraception',
      method,
      start: switchDate ?? draft.start,
    };
    if (isNew && replaced?.id === initial.id && method === replaced.method) {
      resetDraft(initial);
    } else if (findReplacedContraception(successor, [draft])) {
      resetDraft(successor);
    } else {
      updateDraft({method});
    }
  }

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
    <RecordSheet
      title={t(`stage.${draft.kind}`)}
      form={form}
      isSaving={save.isPending}
      onSave={saveInterval}
      onClose={onClose}>
      {draft.kind === 'contraception' && (
        <ContraceptionFields
          draft={draft}
          error={errors.isHormonal}
          onMethodChange={changeMethod}
          onHormonalChange={isHormonal => updateDraft({isHormonal})}
        />
      )}
      <DateField
        label={t('interval.start')}
        value={draft.start}
        max={today}
        error={errors.start}
        hint={
          replaced &&
          t('interval.switchHint', {name: getIntervalName(replaced)})
        }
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
      {!isNew && (
        <RemoveIntervalButton interval={initial} onDeleted={onClose} />
      )}
    </RecordSheet>
  );
}
