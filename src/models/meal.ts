import {z} from 'zod';
import {profileSchema} from './account';
import type {MetricId} from './catalogue';
import type {ColorName} from './tone';

export const MAX_MEAL_PHOTOS = 5;
export const MAX_PHOTO_MB = 10;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MB * 1_000_000;
export const MAX_PHOTO_MEGAPIXELS = 50;
export const MAX_MEAL_TEXT_LENGTH = 1000;
export const MAX_FOOD_NAME_LENGTH = 80;

export const ITEM_GRAMS = {min: 0.1, max: 10_000};
export const ITEM_KCAL = {min: 0, max: 20_000};

export const FOOD_GROUPS = [
  'vegetables',
  'fruit',
  'grains',
  'protein',
  'dairy',
  'fats',
  'sweets',
  'softDrinks',
  'alcohol',
  'other',
] as const;
export type FoodGroup = (typeof FOOD_GROUPS)[number];

export const FOOD_GROUP_COLORS = {
  vegetables: 'nutrition',
  fruit: 'heart',
  grains: 'body',
  protein: 'activity',
  dairy: 'water',
  fats: 'workout',
  sweets: 'cycle',
  softDrinks: 'sleep',
  alcohol: 'medication',
  other: 'muted',
} as const satisfies Record<FoodGroup, ColorName>;

export const MACRONUTRIENTS = [
  {id: 'carbohydrates', kcalPerGram: 4, color: 'nutrition'},
  {id: 'protein', kcalPerGram: 4, color: 'water'},
  {id: 'fat', kcalPerGram: 9, color: 'body'},
] as const;

export const NUTRIENTS = [
  'carbohydrates',
  'protein',
  'fat',
  'fibre',
  'sugar',
  'sodium',
] as const satisfies readonly MetricId[];
export type Nutrient = (typeof NUTRIENTS)[number];

/** Decides what "chips", "biscuit" and "pint" mean. */
export const DIALECTS = ['british', 'american'] as const;
export type Dialect = (typeof DIALECTS)[number];

const amountSchema = z.number().min(0).max(1_000_000);

/** In each metric's base unit. An unknown nutrient is absent. */
const nutrientsSchema = z.partialRecord(z.enum(NUTRIENTS), amountSchema);
export type Nutrients = z.infer<typeof nutrientsSchema>;

const servingsSchema = z.partialRecord(z.enum(FOOD_GROUPS), amountSchema);
export type Servings = z.infer<typeof servingsSchema>;

export const mealItemSchema = z.object({
  name: z.string().min(1).max(MAX_FOOD_NAME_LENGTH),
  /** Absent only from an item that was entered by hand without a weight. */
  grams: amountSchema.optional(),
  kcal: amountSchema,
  foodGroup: z.enum(FOOD_GROUPS),
  servings: amountSchema,
  /** A mixed dish's servings of groups besides `foodGroup`. */
  secondaryServings: servingsSchema.optional(),
  nutrients: nutrientsSchema,
  /** The food table's description, or a dish's ingredients. */
  source: z.string().optional(),
  /** What the user should check. */
  doubt: z
    .enum(['match', 'amount', 'cookedWeight', 'label', 'estimate'])
    .optional(),
});
export type MealItem = z.infer<typeof mealItemSchema>;
export type Doubt = NonNullable<MealItem['doubt']>;

const analysisSchema = z.object({
  items: z.array(mealItemSchema),
  /** Parts of the text that name no known food. */
  unmatched: z.array(z.string()),
  /** Zero-based indexes of the photos that gave no item. */
  unreadPhotos: z.array(z.int()),
});
export type MealAnalysis = z.infer<typeof analysisSchema>;

export const analysisResponseSchema = analysisSchema.extend({
  creditsUsed: z.int(),
  /** Present after a charge. */
  profile: profileSchema.optional(),
});
export type AnalysisResponse = z.infer<typeof analysisResponseSchema>;

export const mealCapabilitiesSchema = z.object({readsPlates: z.boolean()});
export type MealCapabilities = z.infer<typeof mealCapabilitiesSchema>;

/** A confirmed meal. Its entry in the health store has the same `id`. */
export const mealSchema = z.object({
  id: z.string().min(1).max(128),
  eatenAt: z.number().min(0).max(Date.UTC(2200, 0)),
  items: z.array(mealItemSchema).min(1),
});
export type Meal = z.infer<typeof mealSchema>;

/** The unconfirmed meal. Confirming replaces it with a `Meal` of the same `id`. */
export const mealDraftSchema = mealSchema.extend({
  items: z.array(mealItemSchema),
  /** Input that awaits analysis. Photos are local URIs. */
  text: z.string(),
  photos: z.array(z.string()).max(MAX_MEAL_PHOTOS),
  /** Changes with `photos`, so that a retry is not charged twice. */
  requestKey: z.string(),
  /** Input that was analysed and gave no item. */
  unmatched: z.array(z.string()),
  unreadPhotos: z.array(z.string()),
});
export type MealDraft = z.infer<typeof mealDraftSchema>;
