import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import type {Undo} from '../../../data/cycle/entryChanges';
import type {Action} from '../../../hooks/useCoreQuery';
import {useUndoToast} from '../../../hooks/useUndoToast';

export interface DeleteButtonProps extends Partial<
  Pick<ComponentProps<typeof Button>, 'label' | 'look'>
> {
  onDeleted(): void;
}

interface Props<Input> extends DeleteButtonProps {
  action: Action<Input, Undo>;
  input: Input;
  toastText: string;
}

/** Runs `action` with `input`, then shows `toastText` with Undo. */
export function DeleteRecordButton<Input>({
  action,
  input,
  toastText,
  onDeleted,
  label,
  look = 'danger',
}: Props<Input>): ReactElement {
  const {t} = useTranslation();
  const showUndoToast = useUndoToast();

  function deleteRecord(): void {
    action.mutate(input, {
      onSuccess(undo) {
        onDeleted();
        showUndoToast(toastText, undo);
      },
    });
  }

  return (
    <Button
      compact
      look={look}
      label={label ?? t('action.delete')}
      busy={action.isPending}
      onPress={deleteRecord}
    />
  );
}
