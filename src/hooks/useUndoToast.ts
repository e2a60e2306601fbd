import {useTranslation} from 'react-i18next';
import {showToast} from '../contexts/toast';
import type {Undo} from '../data/cycle/entryChanges';
import {useCoreAction} from './useCoreQuery';

/** Returns a function that shows `text` with an Undo action, which outlives the calling form. */
export function useUndoToast(): (text: string, undo: Undo) => void {
  const {t} = useTranslation();
  const {mutate: runUndo} = useCoreAction((_core, undo: Undo) => undo());
  return (text, undo) =>
    showToast({
      text,
      action: {label: t('action.undo'), onPress: () => runUndo(undo)},
    });
}
