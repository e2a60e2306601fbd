import type {Dialect} from '../../../src/models/meal';
import {stemWord} from './words';

/** Each line is one unit: its id, then its other spellings. */
const UNIT_SPELLINGS = `
  g gram gramme gr gm
  kg kilo kilogram
  oz ounce
  lb pound
  ml millilitre milliliter cc
  cl
  dl
  l litre liter ltr
  floz
  pint pt
  kcal cal calorie
  cup
  tbsp tablespoon tbs tblsp tablespoonful
  tsp teaspoon teaspoonful
  spoon spoonful dessertspoon
  glass
  mug
  can tin
  bottle
  shot measure
  bowl bowlful
  plate plateful dish
  pot tub jar container
  pack packet bag box carton pouch sachet punnet package
  serving portion helping order stack
  side
  slice rasher strip wedge round
  piece pc pcs bit chunk cube lump bite
  handful
  scoop ladle
  knob pat
  dollop
  splash dash
  drizzle squeeze squirt
  pinch sprinkle sprinkling
  fillet filet
  bar
  square
  stick stalk
  finger
  ball
  block
  head
  bunch
  rack
  each clove spear floret leaf ear cob link`;

export const UNITS_BY_STEM = new Map(
  UNIT_SPELLINGS.trim()
    .split('\n')
    .flatMap(line => {
      const spellings = line.trim().split(' ');
      return spellings
        .filter(spelling => spelling !== 'each')
        .map(spelling => [stemWord(spelling), spellings[0]] as const);
    }),
);

export const GRAMS_PER_UNIT: Partial<Record<string, number>> = {
  g: 1,
  kg: 1000,
  oz: 28.35,
  lb: 453.6,
};

const ML_PER_UNIT: Partial<Record<string, number>> = {
  ml: 1,
  cl: 10,
  dl: 100,
  l: 1000,
  floz: 29.57,
};
const PINT_ML: Record<Dialect, number> = {british: 568, american: 473};

export function getUnitMl(unit: string, dialect: Dialect): number | undefined {
  return unit === 'pint' ? PINT_ML[dialect] : ML_PER_UNIT[unit];
}

/** Whether `unit` is a weight or a volume, as opposed to a household portion. */
export function isExactUnit(unit: string): boolean {
  return unit in GRAMS_PER_UNIT || getUnitMl(unit, 'british') !== undefined;
}

export const SIZE_FACTORS = {
  mini: 0.4,
  small: 0.75,
  medium: 1,
  large: 1.3,
  huge: 1.7,
  double: 2,
};
export type Size = keyof typeof SIZE_FACTORS;

const SIZE_SPELLINGS: [Size, string][] = [
  ['mini', 'mini miniature tiny fun'],
  ['small', 'small little thin'],
  ['medium', 'medium med average level grande'],
  ['large', 'large big thick heaped heaping generous venti'],
  ['huge', 'huge giant jumbo massive'],
  ['double', 'double footlong'],
];
export const SIZES_BY_STEM = new Map(
  SIZE_SPELLINGS.flatMap(([size, words]) =>
    words.split(' ').map(word => [stemWord(word), size] as const),
  ),
);

export const NUMBER_WORDS = new Map([
  ...'one two three four five six seven eight nine ten eleven twelve'
    .split(' ')
    .map((word, index) => [word, index + 1] as const),
  ...Object.entries({
    fifteen: 15,
    twenty: 20,
    thirty: 30,
    forty: 40,
    fifty: 50,
    couple: 2,
    pair: 2,
    few: 3,
    several: 4,
  }),
]);

/** Words that multiply the number before them, as in `three quarters` and `half a dozen`. */
export const MULTIPLIER_WORDS = new Map(
  Object.entries({
    half: 1 / 2,
    third: 1 / 3,
    quarter: 1 / 4,
    dozen: 12,
    hundred: 100,
  }),
);
