import {groupBy, mapValues, sortedByKey} from '../../lib/collections';
import {getEntryTime} from '../../lib/log/entries';
import {addAmounts, roundAmounts} from '../../lib/meals/amounts';
import {createMealEntry, rebuildMeal} from '../../lib/meals/mealEntry';
import {sumServings} from '../../lib/meals/servings';
import type {DayMap} from '../../models/days';
import {mealSchema, type Meal, type Servings} from '../../models/meal';
import type {Entry} from '../../models/sample';
import type {LocalDate} from '../../models/time';
import type {Core} from '../core';
import {breathe} from '../tasks';
import {getMealCollection, MEAL_MONTHS, type MealMonth} from './collections';
import {buildMealChanges, findMealRecord, listMealRecords} from './mealRecords';

const RECENT_MEAL_COUNT = 6;
const RECENT_MONTH_COUNT = 2;
const SERVINGS_CACHE = 'mealServings';

export async function loadMeal(core: Core, entry: Entry): Promise<Meal> {
  return (
    (await findMealRecord(core, entry.id, getEntryTime(entry))) ??
    rebuildMeal(entry)
  );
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
    [
      ...(original ? buildMealChanges(core, 'delete', original) : []),
      ...buildMealChanges(core, 'save', record),
    ],
  );
}

export async function deleteMeal(core: Core, meal: Meal): Promise<void> {
  await core.health.remove(
    createMealEntry(meal, core.format),
    buildMealChanges(core, 'delete', meal),
  );
}

/** Newest first, without repeats of the same foods. */
export async function loadRecentMeals(core: Core): Promise<Meal[]> {
  const meals = (await listMealRecords(core, RECENT_MONTH_COUNT)).sort(
    (a, b) => b.eatenAt - a.eatenAt,
  );
  const repeats = groupBy(meals, ({items}) =>
    items.map(({name}) => name).join(),
  );
  return [...repeats.values()]
    .slice(0, RECENT_MEAL_COUNT)
    .map(([newest]) => newest);
}

interface CachedMonth {
  revision: string;
  days: [LocalDate, Servings][];
}

async function loadMonthServings(
  core: Core,
  {month, revision}: MealMonth,
): Promise<CachedMonth['days']> {
  const [cached] = await core.cache.read<CachedMonth>(SERVINGS_CACHE, [month]);
  if (cached?.revision === revision) {
    return cached.days;
  }
  await breathe();
  const mealsByDate = groupBy(
    await core.records.list(getMealCollection(month)),
    ({eatenAt}) => core.calendar.dateOf(eatenAt),
  );
  const days = [
    ...mapValues(mealsByDate, meals =>
      roundAmounts(sumServings(meals.flatMap(({items}) => items))),
    ),
  ];
  // A failed write only means that the month is summed again.
  await core.cache
    .write([{folder: SERVINGS_CACHE, name: month, value: {revision, days}}])
    .catch(() => undefined);
  return days;
}

/** Each day with a meal, in date order. */
export async function loadServingDays(core: Core): Promise<DayMap<Servings>> {
  const days = new Map<LocalDate, Servings>();
  for (const month of await core.records.list(MEAL_MONTHS)) {
    for (const [date, servings] of await loadMonthServings(core, month)) {
      // A local day can span two UTC months.
      const earlier = days.get(date);
      days.set(
        date,
        earlier ? roundAmounts(addAmounts([earlier, servings])) : servings,
      );
    }
  }
  return sortedByKey(days);
}
