import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Field} from '../../../components/forms/Field';
import {MomentField} from '../../../components/forms/MomentField';
import {AmountField} from '../../../components/forms/TextField';
import {Segmented} from '../../../components/Segmented';
import {FormSheet} from '../../../components/FormSheet';
import {useFormat} from '../../../contexts/CoreContext';
import type {Undo} from '../../../data/cycle/entryChanges';
import {useDraftId} from '../../../hooks/cycle';
import {useUndoToast} from '../../../hooks/useUndoToast';
import {useClock, useDeleteFeed, useSaveFeed} from '../../../hooks/lactation';
import {createFeedForm, validateFeed} from '../../../lib/lactation/feedForm';
import {FEED_KINDS, FEED_SIDES, type Feed} from '../../../models/feed';
import {useValidatedForm} from './useValidatedForm';

/** A stored feed to edit, or the defaults of a new one. */
export type FeedSelection = Pick<Feed, 'kind'> & Partial<Feed>;

interface Props {
  selection: FeedSelection;
  onClose(): void;
}

export function FeedSheet({selection, onClose}: Props): ReactElement {
  const {t} = useTranslation(['cycle', 'common']);
  const format = useFormat();
  const getNow = useClock();
  const id = useDraftId();
  const showUndoToast = useUndoToast();
  const save = useSaveFeed();
  const remove = useDeleteFeed();
  const {draft, errors, isDirty, updateDraft, submitDraft} = useValidatedForm(
    createFeedForm({id, start: getNow(), ...selection}, format),
    form => validateFeed(form, getNow(), format),
  );
  const name = t(`lactation.kind.${draft.kind}`);

  function finishEditing(outcome: 'saved' | 'deleted', undo: Undo): void {
    onClose();
    showUndoToast(t(`lactation.${outcome}`, {name}), undo);
  }

  const saveFeed = (): void =>
    submitDraft(feed =>
      save.mutate(feed, {onSuccess: undo => finishEditing('saved', undo)}),
    );
  const deleteFeed = (): void =>
    remove.mutate(draft.id, {
      onSuccess: undo => finishEditing('deleted', undo),
    });

  return (
    <FormSheet
      title={name}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('common:action.save')}
          busy={save.isPending}
          onPress={saveFeed}
        />
      }>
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
        <Button
          compact
          look="danger"
          label={t('common:action.delete')}
          busy={remove.isPending}
          onPress={deleteFeed}
        />
      )}
    </FormSheet>
  );
}
