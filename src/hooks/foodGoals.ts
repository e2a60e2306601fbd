import {FOOD_GOALS} from '../data/meals/collections';
import {loadFoodGoalCards, saveFoodGoal} from '../data/meals/foodGoals';
import type {FoodGoalCard} from '../lib/meals/foodGoalCard';
import type {FoodGoal, FoodGoalChoice} from '../models/foodGoal';
import {
  useCoreAction,
  useCoreQuery,
  type Action,
  type Load,
} from './useCoreQuery';

export function useFoodGoalCards(): Load<FoodGoalCard[]> {
  return useCoreQuery(['foodGoalCards'], loadFoodGoalCards);
}

export function useSaveFoodGoal(): Action<FoodGoalChoice> {
  return useCoreAction(saveFoodGoal);
}

export function useRemoveFoodGoal(): Action<FoodGoal> {
  return useCoreAction(({records}, {group}: FoodGoal) =>
    records.remove(FOOD_GOALS, group),
  );
}

export function useRestoreFoodGoal(): Action<FoodGoal> {
  return useCoreAction(({records}, goal: FoodGoal) =>
    records.put(FOOD_GOALS, goal),
  );
}
