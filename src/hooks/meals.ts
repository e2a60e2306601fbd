import type {UseQueryResult} from '@tanstack/react-query';
import {useId, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../contexts/CoreContext';
import type {Core} from '../data/core';
import {
  analyzeMealPhotos,
  analyzeMealText,
  loadMealCapabilities,
} from '../data/meals/analysis';
import {
  addDraftItems,
  confirmDraft,
  discardDraft,
  loadDraft,
  updateDraft,
  type DraftChange,
} from '../data/meals/draft';
import {
  deleteMeal,
  loadMeal,
  loadRecentMeals,
  saveMeal,
} from '../data/meals/meals';
import {pickPhotos, removePhoto, type PhotoRefusal} from '../data/meals/photos';
import {createMealName} from '../lib/meals/mealText';
import type {
  Meal,
  MealAnalysis,
  MealCapabilities,
  MealDraft,
  MealItem,
} from '../models/meal';
import type {Entry} from '../models/sample';
import type {ImageSource} from '../services/imagePicker';
import {useApiAction, useServerQuery} from './api';
import {
  useCoreAction,
  useCoreQuery,
  type Action,
  type Load,
} from './useCoreQuery';
import {useUndoToast} from './useUndoToast';

/** Keyed by component, so that a form never starts from a cached, outdated draft. */
export function useMealDraft(): Load<MealDraft> {
  return useCoreQuery(['mealDraft', useId()], loadDraft);
}

export function useMeal(entry: Entry): Load<Meal> {
  return useCoreQuery(['meal', entry], core => loadMeal(core, entry));
}

export function useRecentMeals(): Load<Meal[]> {
  return useCoreQuery(['recentMeals'], loadRecentMeals);
}

export function useMealCapabilities(): UseQueryResult<MealCapabilities> {
  return useServerQuery(['mealCapabilities'], loadMealCapabilities, {
    isPersisted: true,
  });
}

export function useUpdateDraft(): Action<DraftChange> {
  return useCoreAction(updateDraft);
}

export function useOpenAppSettings(): Action {
  return useCoreAction(({services}) => services.permissions.openSettings());
}

export function usePickPhotos(): Action<ImageSource, PhotoRefusal | undefined> {
  return useCoreAction(pickPhotos);
}

export function useRemovePhoto(): Action<string> {
  return useCoreAction(removePhoto);
}

export function useAnalyzeText(): Action<string, MealAnalysis> {
  return useApiAction(analyzeMealText);
}

export function useAnalyzePhotos(): Action<void, MealAnalysis> {
  return useApiAction(analyzeMealPhotos, 'credits');
}

/** An action that ends its screen. After one success it ignores calls, so a double tap runs it once. */
function useFinalAction<Input>(
  act: (core: Core, input: Input) => Promise<unknown>,
  onDone: (input: Input) => void,
): (input: Input) => void {
  const {mutateAsync} = useCoreAction(act);
  const isStarted = useRef(false);
  return input => {
    if (!isStarted.current) {
      isStarted.current = true;
      mutateAsync(input).then(
        () => onDone(input),
        () => (isStarted.current = false),
      );
    }
  };
}

export function useAddDraftItems(
  onDone: () => void,
): (items: readonly MealItem[]) => void {
  return useFinalAction(addDraftItems, onDone);
}

export function useDiscardDraft(onDone: () => void): () => void {
  return useFinalAction<void>(discardDraft, onDone);
}

interface MealActions {
  confirm(draft: MealDraft): void;
  saveEdit(change: {meal: Meal; original: Meal}): void;
  remove(meal: Meal): void;
}

/** Each action calls `onDone`, and is confirmed with Undo. */
export function useMealActions(onDone: () => void): MealActions {
  const {t} = useTranslation('log');
  const format = useFormat();
  const showUndoToast = useUndoToast();

  function finishWithUndo(
    outcome: 'saved' | 'deleted',
    {items}: Meal,
    undo: (core: Core) => Promise<void>,
  ): void {
    onDone();
    showUndoToast(
      t(`toast.${outcome}`, {entry: createMealName(items, format)}),
      undo,
    );
  }

  return {
    confirm: useFinalAction(confirmDraft, draft =>
      finishWithUndo('saved', draft, core => deleteMeal(core, draft)),
    ),
    saveEdit: useFinalAction(
      (core, {meal, original}) => saveMeal(core, meal, original),
      ({meal, original}) =>
        finishWithUndo('saved', meal, core => saveMeal(core, original, meal)),
    ),
    remove: useFinalAction(deleteMeal, meal =>
      finishWithUndo('deleted', meal, core => saveMeal(core, meal)),
    ),
  };
}
