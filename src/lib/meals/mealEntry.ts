import type {MetricId} from '../../models/catalogue';
import {
  MAX_FOOD_NAME_LENGTH,
  NUTRIENTS,
  type Meal,
  type MealItem,
  type Nutrients,
} from '../../models/meal';
import type {Entry} from '../../models/sample';
import {textOf} from '../../i18n';
import type {Formatter} from '../format/formatter';
import {findValue, getEntryTime} from '../log/entries';
import {sum} from '../stats';
import {addAmounts, listAmounts, roundAmounts} from './amounts';
import {createMealName} from './mealText';

export function sumKcal(items: readonly MealItem[]): number {
  return sum(items.map(({kcal}) => kcal));
}

/** A nutrient that no item knows is absent. */
export function sumNutrients(items: readonly MealItem[]): Nutrients {
  return roundAmounts(addAmounts(items.map(({nutrients}) => nutrients)));
}

export function isMealEntry(entry: Entry): boolean {
  return findValue(entry, 'dietaryEnergy') !== undefined;
}

export function createMealEntry(
  {id, eatenAt, items}: Meal,
  format: Formatter,
): Entry {
  const detail = {name: createMealName(items, format)};
  const totals = listAmounts<MetricId>({
    dietaryEnergy: sumKcal(items),
    ...sumNutrients(items),
  });
  return {
    id,
    readings: totals.map(([metric, value]) => ({
      metric,
      value,
      start: eatenAt,
      end: eatenAt,
      detail,
    })),
  };
}

/** A meal of one item, for an entry whose items this phone lacks, as after a reinstall. */
export function rebuildMeal(entry: Entry): Meal {
  const name = entry.readings[0].detail?.name || textOf('meals')('title');
  const item: MealItem = {
    name: name.slice(0, MAX_FOOD_NAME_LENGTH),
    kcal: findValue(entry, 'dietaryEnergy') ?? 0,
    foodGroup: 'other',
    servings: 1,
    nutrients: addAmounts(
      NUTRIENTS.map(nutrient => ({[nutrient]: findValue(entry, nutrient)})),
    ),
  };
  return {id: entry.id, eatenAt: getEntryTime(entry), items: [item]};
}
