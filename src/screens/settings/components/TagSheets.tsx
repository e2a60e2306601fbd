import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {FormSheet} from '../../../components/FormSheet';
import {TagField} from '../../../components/forms/TagField';
import {ConfirmSheet} from '../../../components/Sheet';
import type {TagUsage} from '../../../data/tags/tagList';
import {useDeleteTag, useRenameTag, useSaveTag} from '../../../hooks/tags';
import {useUndoToast} from '../../../hooks/useUndoToast';
import {parseNewTag} from '../../../lib/tags/tags';

interface NameProps {
  /** The tag to rename. Without it the sheet creates one. */
  tag?: string;
  knownTags: readonly string[];
  onClose(): void;
}

export function TagNameSheet({
  tag,
  knownTags,
  onClose,
}: NameProps): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const saveTag = useSaveTag();
  const renameTag = useRenameTag();
  const initialText = tag ?? '';
  const [text, setText] = useState(initialText);
  const [isSubmitted, setSubmitted] = useState(false);
  const parsed = parseNewTag(
    text,
    knownTags.filter(known => known !== tag),
  );

  function submitName(): void {
    setSubmitted(true);
    if (parsed.tag === undefined) {
      return;
    }
    if (tag === undefined) {
      saveTag.mutate({tag: parsed.tag, dates: []}, {onSuccess: onClose});
    } else {
      renameTag.mutate({tag, newTag: parsed.tag}, {onSuccess: onClose});
    }
  }

  return (
    <FormSheet
      title={t(tag === undefined ? 'tags.new' : 'tags.renameTitle')}
      isDirty={text !== initialText}
      onClose={onClose}
      footer={
        <Button
          label={t('common:action.save')}
          busy={saveTag.isPending || renameTag.isPending}
          onPress={submitName}
        />
      }>
      <TagField
        autoFocus
        label={t('tags.name')}
        value={text}
        error={isSubmitted ? parsed.error : undefined}
        onChangeText={setText}
        onSubmitEditing={submitName}
      />
    </FormSheet>
  );
}

export function DeleteTagSheet({
  usage,
  onClose,
}: {
  usage: TagUsage;
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const deleteTag = useDeleteTag();
  const {mutateAsync: saveTag} = useSaveTag();
  const showUndoToast = useUndoToast();
  const {tag, dates} = usage;

  function handleDeleted(): void {
    onClose();
    showUndoToast(t('tags.deleted', {tag}), () => saveTag(usage));
  }

  return (
    <ConfirmSheet
      destructive
      title={t('tags.deleteTitle', {tag})}
      body={t('tags.deleteBody', {count: dates.length})}
      confirmLabel={t('common:action.delete')}
      busy={deleteTag.isPending}
      onConfirm={() => deleteTag.mutate(tag, {onSuccess: handleDeleted})}
      onClose={onClose}
    />
  );
}
