import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Field} from '../../../components/forms/Field';
import {MomentField} from '../../../components/forms/MomentField';
import {AmountField} from '../../../components/forms/TextField';
import {Segmented} from '../../../components/Segmented';
import {useFormat} from '../../../contexts/CoreContext';
import {useDraftId} from '../../../hooks/cycle';
import {useUndoToast} from '../../../hooks/useUndoToast';
import {useClock, useDeleteFeed, useSaveFeed} from '../../../hooks/lactation';
import {createFeedForm, validateFeed} from '../../../lib/lactation/feedForm';
import {FEED_KINDS, FEED_SIDES, type Feed} from '../../../models/feed';
import {DeleteRecordButton} from './DeleteRecordButton';
import {RecordSheet} from './RecordSheet';
import {useValidatedForm} from './useValidatedForm';

/** A stored feed to edit, or the defaults of a new one. */
export type FeedSelection = Pick<Feed, 'kind'> & Partial<Feed>;

interface Props {
  selection: FeedSelection;
  onClose(): void;
}

export function FeedSheet({selection, onClose}: Props): ReactElement {
  const {t} = useTranslation('cycle');
  const format = useFormat();
  const getNow = useClock();
  const id = useDraftId();
  const showUndoToast = useUndoToast();
  const save = useSaveFeed();
  const remove = useDeleteFeed();
  const form = useValidatedForm(
    createFeedForm({id, start: getNow(), ...selection}, format),
    fields => validateFeed(fields, getNow(), format),
  );
  const {draft, errors, updateDraft} = form;
  const name = t(`lactation.kind.${draft.kind}`);

  function saveFeed(feed: Feed): void {
    save.mutate(feed, {
      onSuccess(undo) {
        onClose();
        showUndoToast(t('lactation.saved', {name}), undo);
      },
    });
  }

  return (
    <RecordSheet
      title={name}
      form={form}
      isSaving={save.isPending}
      onSave={saveFeed}
      onClose={onClose}>
      <Segmented
        label={t('lactation.form.kind')}
        segments={FEED_KINDS.map(value => ({
          value,
          label: t(`lactation.kind.${value}`),
        }))}
        value={draft.kind}
        onChange={kind => updateDraft({kind})}
      />
      {draft.kind !== 'breast' && (
        <AmountField
          measure="volume"
          label={t('lactation.form.volume')}
          value={draft.volumeText}
          error={errors.volume}
          onChangeText={volumeText => updateDraft({volumeText})}
        />
      )}
      {draft.kind !== 'bottle' && (
        <>
          <Field label={t('lactation.form.side')}>
            <Segmented
              label={t('lactation.form.side')}
              segments={FEED_SIDES.map(value => ({
                value,
                label: t(`lactation.side.${value}`),
              }))}
              value={draft.side}
              onChange={side => updateDraft({side})}
            />
          </Field>
          <AmountField
            measure="minutes"
            label={t('lactation.form.optionalDuration')}
            value={draft.durationText}
            error={errors.duration}
            onChangeText={durationText => updateDraft({durationText})}
          />
        </>
      )}
      <MomentField
        value={draft.start}
        error={errors.start}
        onChange={start => updateDraft({start})}
      />
      {selection.id !== undefined && (
        <DeleteRecordButton
          action={remove}
          input={selection.id}
          toastText={t('lactation.deleted', {name})}
          onDeleted={onClose}
        />
      )}
    </RecordSheet>
  );
}
