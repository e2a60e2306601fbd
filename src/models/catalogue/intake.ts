import type {Measure} from '../measure';
import type {Metric} from '../metric';
import {aggregatedRecord, quantity} from './storeTypes';

const NUTRIENT_UNITS = {
  energy: 'kcal',
  grams: 'g',
  milligrams: 'mg',
} satisfies Partial<Record<Measure, string>>;

function nutrient(
  healthKit: string,
  field: string,
  measure: keyof typeof NUTRIENT_UNITS,
): Metric {
  return {
    summary: 'total',
    tone: 'nutrition',
    measure,
    logged: true,
    ios: quantity(`Dietary${healthKit}`, NUTRIENT_UNITS[measure]),
    android: aggregatedRecord(`Nutrition.${field}`, 'NUTRITION', {
      scale: measure === 'milligrams' ? 1000 : 1,
    }),
  };
}

export const intakeMetrics = {
  dietaryEnergy: nutrient('EnergyConsumed', 'energy', 'energy'),
  protein: nutrient('Protein', 'protein', 'grams'),
  carbohydrates: nutrient('Carbohydrates', 'totalCarbohydrate', 'grams'),
  fat: nutrient('FatTotal', 'totalFat', 'grams'),
  fibre: nutrient('Fiber', 'dietaryFiber', 'grams'),
  sugar: nutrient('Sugar', 'sugar', 'grams'),
  sodium: nutrient('Sodium', 'sodium', 'milligrams'),
  caffeine: {
    ...nutrient('Caffeine', 'caffeine', 'milligrams'),
    tone: 'body',
    range: {min: 1, max: 1000},
  },
  water: {
    summary: 'total',
    tone: 'water',
    measure: 'volume',
    ios: quantity('DietaryWater', 'mL'),
    android: aggregatedRecord('Hydration', 'HYDRATION'),
    logged: true,
    range: {min: 10, max: 5000},
  },
  alcohol: {
    summary: 'total',
    tone: 'medication',
    measure: 'drinks',
    ios: quantity('NumberOfAlcoholicBeverages', 'count'),
    logged: true,
    range: {min: 0.1, max: 30},
  },
} satisfies Record<string, Metric>;
