import {z} from 'zod';
import {foodGoalSchema, type FoodGoal} from '../../models/foodGoal';
import {mealDraftSchema, mealSchema, type Meal} from '../../models/meal';
import {singleRecord, type Collection} from '../storage/collection';

/**
 * The health store holds a meal's totals, but not its items or food groups. A collection is
 * decrypted whole, so each UTC month has its own.
 */
export function getMealCollection(month: string): Collection<Meal> {
  return {
    name: `meals-${month}`,
    version: 1,
    schema: mealSchema,
    keyOf: ({id}) => id,
  };
}

const mealMonthSchema = z.object({
  /** `2027-01`. */
  month: z.string(),
  /** Changes with every change to the month's meals. */
  revision: z.string(),
});
export type MealMonth = z.infer<typeof mealMonthSchema>;

export const MEAL_MONTHS: Collection<MealMonth> = {
  name: 'mealMonths',
  version: 1,
  schema: mealMonthSchema,
  keyOf: ({month}) => month,
};

export const MEAL_DRAFT = singleRecord('mealDraft', 1, mealDraftSchema);

export const FOOD_GOALS: Collection<FoodGoal> = {
  name: 'foodGoals',
  version: 1,
  schema: foodGoalSchema,
  keyOf: ({group}) => group,
  marksDeletions: true,
};
