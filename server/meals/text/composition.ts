import {
  addAmounts,
  listAmounts,
  mapAmounts,
  roundAmounts,
} from '../../../src/lib/meals/amounts';
import {maxBy} from '../../../src/lib/collections';
import {roundTo, sum} from '../../../src/lib/stats';
import type {
  FoodGroup,
  MealItem,
  Nutrients,
  Servings,
} from '../../../src/models/meal';

/** What an amount of food contains. Every field is proportional to `grams`. */
export interface Composition {
  grams: number;
  kcal: number;
  nutrients: Nutrients;
  /** Without the group `other`. */
  servings: Servings;
}

const MIN_SECONDARY_SERVINGS = 0.25;

export function resizeComposition(
  composition: Composition,
  grams: number,
): Composition {
  const scale = (value: number): number => (value * grams) / composition.grams;
  return {
    grams,
    kcal: scale(composition.kcal),
    nutrients: mapAmounts(composition.nutrients, scale),
    servings: mapAmounts(composition.servings, scale),
  };
}

export function combineCompositions(
  parts: readonly Composition[],
): Composition {
  return {
    grams: sum(parts.map(({grams}) => grams)),
    kcal: sum(parts.map(({kcal}) => kcal)),
    nutrients: addAmounts(parts.map(({nutrients}) => nutrients)),
    servings: addAmounts(parts.map(({servings}) => servings)),
  };
}

/** The item's `foodGroup` is the one with the most servings. A dish's dressing or oil never decides it. */
export function createItem(
  name: string,
  {grams, kcal, nutrients, servings}: Composition,
): MealItem {
  const groups = listAmounts(servings);
  const [foodGroup, mainServings]: [FoodGroup, number] = maxBy(
    groups,
    ([group, count]) => (group === 'fats' ? 0 : count),
  ) ?? ['other', 1];
  const secondary = groups.filter(
    ([group, count]) => group !== foodGroup && count >= MIN_SECONDARY_SERVINGS,
  );
  return {
    name,
    grams: roundTo(grams, grams < 10 ? 0.1 : 1),
    kcal: Math.round(kcal),
    foodGroup,
    servings: roundTo(mainServings, 0.1),
    secondaryServings:
      secondary.length > 0
        ? roundAmounts(Object.fromEntries(secondary))
        : undefined,
    nutrients: roundAmounts(nutrients),
  };
}
