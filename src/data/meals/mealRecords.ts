import type {Meal} from '../../models/meal';
import type {Instant} from '../../models/time';
import type {Core} from '../core';
import {deleting, saving, type RecordChange} from '../storage/records';
import {breathe} from '../tasks';
import {getMealCollection, MEAL_MONTHS} from './collections';

function getUtcMonth(instant: Instant): string {
  return new Date(instant).toISOString().slice(0, 'YYYY-MM'.length);
}

export function findMealRecord(
  {records}: Core,
  id: string,
  eatenAt: Instant,
): Promise<Meal | undefined> {
  return records.get(getMealCollection(getUtcMonth(eatenAt)), id);
}

/** The meals of the latest `monthCount` months that have any. */
export async function listMealRecords(
  {records}: Core,
  monthCount = Infinity,
): Promise<Meal[]> {
  const meals: Meal[] = [];
  for (const {month} of (await records.list(MEAL_MONTHS)).slice(-monthCount)) {
    await breathe();
    meals.push(...(await records.list(getMealCollection(month))));
  }
  return meals;
}

/** The changes must be applied together. */
export function buildMealChanges(
  core: Core,
  operation: 'save' | 'delete',
  meal: Meal,
): RecordChange[] {
  const month = getUtcMonth(meal.eatenAt);
  const collection = getMealCollection(month);
  return [
    operation === 'save'
      ? saving(collection, meal)
      : deleting(collection, meal.id),
    saving(MEAL_MONTHS, {month, revision: core.newId()}),
  ];
}

/** The changes that add each of `meals` that this phone lacks. */
export async function listMissingMeals(
  core: Core,
  meals: readonly Meal[],
): Promise<RecordChange[][]> {
  const existingIds = new Set((await listMealRecords(core)).map(({id}) => id));
  return meals
    .filter(({id}) => !existingIds.has(id))
    .map(meal => buildMealChanges(core, 'save', meal));
}
