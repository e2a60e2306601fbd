import {groupBy, mapValues, sortedByKey} from '../../lib/collections';
import {roundAmounts} from '../../lib/meals/amounts';
import {createMealEntry, rebuildMeal} from '../../lib/meals/mealEntry';
import {sumServings} from '../../lib/meals/servings';
import type {DayMap} from '../../models/days';
import {mealSchema, type Meal, type Servings} from '../../models/meal';
import type {Entry} from '../../models/sample';
import type {Core} from '../core';
import {MEALS} from './collections';

const RECENT_MEAL_COUNT = 6;

export async function loadMeal(core: Core, entry: Entry): Promise<Meal> {
  return (await core.records.get(MEALS, entry.id)) ?? rebuildMeal(entry);
}

/** Saving an id again replaces that meal. To edit, also give the meal as it was. */
export async function saveMeal(
  core: Core,
  meal: Meal,
  original?: Meal,
): Promise<void> {
  const items = meal.items.map(
    ({doubt: _doubt, source: _source, ...item}) => item,
  );
  const record = mealSchema.parse({...meal, items});
  await core.health.save(
    createMealEntry(record, core.format),
    original && createMealEntry(original, core.format),
  );
  await core.records.put(MEALS, record);
}

export async function deleteMeal(core: Core, meal: Meal): Promise<void> {
  await core.records.remove(MEALS, meal.id);
  await core.health.remove(createMealEntry(meal, core.format));
}

/** Newest first, without repeats of the same foods. */
export async function loadRecentMeals(core: Core): Promise<Meal[]> {
  const meals = (await core.records.list(MEALS)).sort(
    (a, b) => b.eatenAt - a.eatenAt,
  );
  const repeats = groupBy(meals, ({items}) =>
    items.map(({name}) => name).join(),
  );
  return [...repeats.values()]
    .slice(0, RECENT_MEAL_COUNT)
    .map(([newest]) => newest);
}

/** Each day with a meal, in date order. */
export async function loadServingDays(core: Core): Promise<DayMap<Servings>> {
  const mealsByDate = groupBy(await core.records.list(MEALS), ({eatenAt}) =>
    core.calendar.dateOf(eatenAt),
  );
  return sortedByKey(
    mapValues(mealsByDate, meals =>
      roundAmounts(sumServings(meals.flatMap(({items}) => items))),
    ),
  );
}
