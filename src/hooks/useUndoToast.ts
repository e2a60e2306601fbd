import {useTranslation} from 'react-i18next';
import {showToast} from '../contexts/toast';
import type {Core} from '../data/core';
import {useCoreAction} from './useCoreQuery';

type Undo = (core: Core) => Promise<unknown>;

/** Returns a function that shows `text` with an Undo action, which outlives the calling form. */
export function useUndoToast(): (text: string, undo: Undo) => void {
  const {t} = useTranslation();
  const {mutate: runUndo} = useCoreAction((core, undo: Undo) => undo(core));
  return (text, undo) =>
    showToast({
      text,
      action: {label: t('action.undo'), onPress: () => runUndo(undo)},
    });
}
