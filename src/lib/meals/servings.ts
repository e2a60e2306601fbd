import type {FoodGroup, MealItem, Servings} from '../../models/meal';
import {addAmounts} from './amounts';

type ServingSize = {grams: number} | {kcal: number};

/** Groups whose foods differ widely in water content are measured by energy. */
const SERVING_SIZES: Record<Exclude<FoodGroup, 'other'>, ServingSize> = {
  vegetables: {grams: 80},
  fruit: {grams: 150},
  grains: {kcal: 120},
  protein: {kcal: 150},
  dairy: {kcal: 125},
  fats: {kcal: 90},
  sweets: {kcal: 150},
  softDrinks: {grams: 330},
  alcohol: {kcal: 130},
};
const DRIED_FRUIT_SERVING: ServingSize = {grams: 30};
const MIN_DRIED_FRUIT_KCAL_PER_GRAM = 2;

/** Without the measure that its group needs, a food counts as one serving. */
export function computeServings({
  foodGroup,
  grams,
  kcal,
}: Pick<MealItem, 'foodGroup' | 'grams' | 'kcal'>): number {
  if (foodGroup === 'other') {
    return 1;
  }
  const isDriedFruit =
    foodGroup === 'fruit' &&
    kcal > (grams ?? 0) * MIN_DRIED_FRUIT_KCAL_PER_GRAM;
  const size = isDriedFruit ? DRIED_FRUIT_SERVING : SERVING_SIZES[foodGroup];
  return 'kcal' in size ? kcal / size.kcal : (grams ?? size.grams) / size.grams;
}

export function sumServings(items: readonly MealItem[]): Servings {
  return addAmounts<FoodGroup>(
    items.flatMap(({foodGroup, servings, secondaryServings = {}}) => [
      {[foodGroup]: servings},
      secondaryServings,
    ]),
  );
}
