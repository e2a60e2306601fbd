import type {Meal, MealDraft, MealItem} from '../../models/meal';
import type {Core} from '../core';
import {MEAL_DRAFT} from './collections';
import {saveMeal} from './meals';

function createDraft(core: Core): MealDraft {
  return {
    id: core.newId(),
    requestKey: core.newId(),
    eatenAt: core.now(),
    text: '',
    photos: [],
    items: [],
    unmatched: [],
    unreadPhotos: [],
  };
}

/** Leaves out photos that the system has purged. */
export async function loadDraft(core: Core): Promise<MealDraft> {
  const draft = (await core.records.get(MEAL_DRAFT)) ?? createDraft(core);
  const existence = await Promise.all(
    draft.photos.map(core.services.imageFiles.hasImage),
  );
  return {
    ...draft,
    photos: draft.photos.filter((_, index) => existence[index]),
  };
}

export type DraftChange = (draft: MealDraft) => Partial<MealDraft>;

/** A draft's time follows the clock until it has its first item. */
export function updateDraft(core: Core, change: DraftChange): Promise<void> {
  return core.records.update(MEAL_DRAFT, (draft = createDraft(core)) => ({
    ...draft,
    eatenAt: draft.items.length > 0 ? draft.eatenAt : core.now(),
    ...change(draft),
  }));
}

export function addDraftItems(
  core: Core,
  added: readonly MealItem[],
): Promise<void> {
  return updateDraft(core, ({items}) => ({items: [...items, ...added]}));
}

export async function discardDraft(core: Core): Promise<void> {
  const {photos, unreadPhotos} = await loadDraft(core);
  await core.records.remove(MEAL_DRAFT);
  await Promise.all(
    [...photos, ...unreadPhotos].map(core.services.imageFiles.deleteImage),
  );
}

/** The only way from a draft into the health store. Repeating it saves one meal. */
export async function confirmDraft(
  core: Core,
  {id, eatenAt, items}: MealDraft,
): Promise<Meal> {
  const meal = {id, eatenAt, items};
  await saveMeal(core, meal);
  await discardDraft(core);
  return meal;
}
