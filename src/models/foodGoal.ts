import {z} from 'zod';
import type {FoodGroup} from './meal';
import {localDateSchema} from './time';

export const GOAL_GROUPS = [
  'vegetables',
  'fruit',
  'protein',
  'dairy',
  'softDrinks',
  'sweets',
] as const satisfies readonly FoodGroup[];
export type GoalGroup = (typeof GOAL_GROUPS)[number];

export const FOOD_GOAL_PERIODS = ['day', 'week'] as const;
export type FoodGoalPeriod = (typeof FOOD_GOAL_PERIODS)[number];

export const MAX_TARGET_SERVINGS: Record<FoodGoalPeriod, number> = {
  day: 12,
  week: 70,
};

/** What the user sets. */
export interface FoodGoalChoice {
  group: GoalGroup;
  period: FoodGoalPeriod;
  servings: number;
}

export const foodGoalSchema = z.object({
  group: z.enum(GOAL_GROUPS),
  period: z.enum(FOOD_GOAL_PERIODS),
  /** In date order. Each is in force from `from` until the next. */
  targets: z
    .array(
      z.object({
        from: localDateSchema,
        servings: z.int().min(0).max(MAX_TARGET_SERVINGS.week),
      }),
    )
    .min(1)
    .max(5000),
});
export type FoodGoal = z.infer<typeof foodGoalSchema>;
