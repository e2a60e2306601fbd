import {foodGoalSchema, type FoodGoal} from '../../models/foodGoal';
import {mealDraftSchema, mealSchema, type Meal} from '../../models/meal';
import {singleRecord, type Collection} from '../storage/collection';

/** The health store holds a meal's totals, but has no place for its items or food groups. */
export const MEALS: Collection<Meal> = {
  name: 'meals',
  version: 1,
  schema: mealSchema,
  keyOf: ({id}) => id,
};

export const MEAL_DRAFT = singleRecord('mealDraft', 1, mealDraftSchema);

export const FOOD_GOALS: Collection<FoodGoal> = {
  name: 'foodGoals',
  version: 1,
  schema: foodGoalSchema,
  keyOf: ({group}) => group,
  marksDeletions: true,
};
