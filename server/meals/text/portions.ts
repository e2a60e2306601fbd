import type {Dialect} from '../../../src/models/meal';
import type {Food} from './lexicon';
import type {Quantity} from './quantity';
import {getUnitMl, GRAMS_PER_UNIT, SIZE_FACTORS} from './units';

const CUP_ML = 240;
const DEFAULT_SERVING_GRAMS = 100;
const MIN_DENSE_KCAL_PER_GRAM = 2.3;

export function getServingGrams({portions}: Food): number {
  return portions.serving ?? portions.each ?? DEFAULT_SERVING_GRAMS;
}

/** The amount that goes with, or into, another food. */
export function getSideGrams(food: Food): number {
  return food.portions.side ?? getServingGrams(food);
}

/** A drink weighs 1 g per mL, so that a typed volume comes back as the same number. */
function convertVolume({portions, isDrink}: Food, volumeMl: number): number {
  return isDrink ? volumeMl : (volumeMl * (portions.cup ?? CUP_ML)) / CUP_ML;
}

/** The weight of a household unit that `food` does not list. */
function estimateUnitGrams(food: Food, unit: string): number {
  const {portions, group, composition, isDrink} = food;
  const serving = getServingGrams(food);
  const piece = portions.each ?? serving;
  const isPrepared = group === 'mixed' || group === 'sweets';
  switch (unit) {
    case 'cup':
      return isDrink ? CUP_ML : Math.min(serving, CUP_ML);
    case 'tbsp':
    case 'spoon':
      return convertVolume(food, 15);
    case 'tsp':
      return convertVolume(food, 5);
    case 'dollop':
    case 'splash':
    case 'shot':
      return Math.min(serving, convertVolume(food, 30));
    case 'drizzle':
    case 'knob':
      return convertVolume(food, 8);
    case 'pinch':
      return Math.min(serving, convertVolume(food, 8));
    case 'glass':
      return convertVolume(food, 250);
    case 'mug':
      return convertVolume(food, 300);
    case 'can':
      return isDrink ? 330 : 400;
    case 'bottle':
      return 500;
    case 'bowl':
      return isPrepared ? serving : Math.max(serving, portions.cup ?? 0);
    case 'plate':
      return isPrepared ? serving : (portions.bowl ?? 1.5 * serving);
    case 'handful':
      return composition.kcal / composition.grams > MIN_DENSE_KCAL_PER_GRAM
        ? 30
        : convertVolume(food, 120);
    case 'scoop':
      return convertVolume(food, 120);
    case 'slice':
      return isPrepared ? piece : Math.min(piece, 25);
    case 'piece':
    case 'square':
      return portions.each && group === 'protein'
        ? piece
        : (portions.slice ?? piece);
    case 'serving':
    case 'side':
    case 'pack':
    case 'pot':
    case 'bunch':
      return serving;
    default:
      return piece;
  }
}

function convertMeasure(
  food: Food,
  value: number,
  unit: string,
  dialect: Dialect,
): number {
  // An ounce of a drink is a fluid ounce.
  const unitMl = getUnitMl(
    unit === 'oz' && food.isDrink ? 'floz' : unit,
    dialect,
  );
  return unitMl === undefined
    ? value * (GRAMS_PER_UNIT[unit] ?? 1)
    : convertVolume(food, value * unitMl);
}

/** `defaultGrams` applies when `quantity` has neither a count nor a unit. */
export function computeGrams(
  food: Food,
  {count, unit, size, measure}: Quantity,
  defaultGrams: number,
  dialect: Dialect,
): number {
  if (measure) {
    const grams = convertMeasure(food, measure.value, measure.unit, dialect);
    return measure.isPerPiece ? grams * (count ?? 1) : grams;
  }
  const portionUnit = unit ?? (count === undefined ? undefined : 'each');
  const unitGrams = portionUnit
    ? (food.portions[portionUnit] ?? estimateUnitGrams(food, portionUnit))
    : defaultGrams;
  // A listed size describes the food itself (a large egg), not a unit of it (a large slice).
  const listedGrams =
    size && (!unit || ['glass', 'serving'].includes(unit))
      ? food.portions[size]
      : undefined;
  return (
    (count ?? 1) * (listedGrams ?? unitGrams * SIZE_FACTORS[size ?? 'medium'])
  );
}
