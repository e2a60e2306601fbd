import {unique} from '../../../src/lib/collections';
import {mapAmounts} from '../../../src/lib/meals/amounts';
import {combineCompositions, resizeComposition} from './composition';
import {searchFoodTable} from './foodTable';
import {createTableFood, getLexicon, stemName, type Food} from './lexicon';
import {getServingGrams, getSideGrams} from './portions';
import {isNameToken, listFoods, type Token} from './tokens';

export interface FoodMatch {
  food: Food;
  /** Every word was understood as typed. */
  isExact: boolean;
}

/** Each of several fillings is smaller than a single one. */
const SHARED_FILLING_FACTOR = 0.8;
const FRYING_OIL_SHARE = 0.05;
const FRYING_FAT = /^(butter|ghee|lard|margarine)$|\boil$/;

/** `base` with `fillings` added to each piece, as in `tuna wrap`. */
function addFillings(base: Food, fillings: readonly Food[]): Food {
  const {
    fill = 0,
    dressing,
    base: filledBaseGrams,
    each,
    cup,
    ...portions
  } = base.portions;
  const baseGrams =
    filledBaseGrams ?? (each && each > fill / 3 ? each : getServingGrams(base));
  const factor = fillings.length > 1 ? SHARED_FILLING_FACTOR : 1;
  const parts: [Food, number][] = [
    [base, baseGrams],
    ...fillings.map((food): [Food, number] => [
      food,
      factor * Math.min(fill, getSideGrams(food)),
    ]),
  ];
  if (dressing) {
    parts.push([getLexicon().getFood('dressing'), dressing]);
  }
  const composition = combineCompositions(
    parts.map(([food, grams]) => resizeComposition(food.composition, grams)),
  );
  const scaledPortions = mapAmounts(
    portions,
    grams => (grams * composition.grams) / baseGrams,
  );
  return {
    ...base,
    group: 'mixed',
    ingredients: [
      ...base.ingredients,
      ...parts.slice(1).map(([{name}]) => name),
    ],
    composition,
    portions: {
      ...(filledBaseGrams ? {} : scaledPortions),
      // Fillings and dressing settle between a salad's leaves, adding no volume.
      cup: cup && dressing ? (cup * composition.grams) / baseGrams : cup,
      each: composition.grams,
    },
  };
}

function addFryingOil(food: Food): Food {
  const {composition, ingredients} = food;
  const oil = getLexicon().getFood('oil');
  return {
    ...food,
    ingredients: [...ingredients, oil.name],
    composition: combineCompositions([
      composition,
      resizeComposition(oil.composition, composition.grams * FRYING_OIL_SHARE),
    ]),
  };
}

/** Applies words that change a food's figures, wherever they stand in its phrase. */
function applyPreparation(
  food: Food,
  tokens: readonly Token[],
  addition: readonly Token[],
): Food {
  const {findFood, getFood} = getLexicon();
  const hasWord = (...words: string[]): boolean =>
    tokens.some(({text}) => words.includes(text));
  const findVariant = (prefix: string): Food | undefined =>
    findFood(stemName(`${prefix} ${food.name}`));
  if (food.group === 'softDrinks' && hasWord('diet', 'zero', 'sugarfree')) {
    return {...getFood('diet cola'), portions: food.portions};
  }
  if (food.group === 'fruit' && hasWord('dried')) {
    return findVariant('dried') ?? getFood('dried fruit');
  }
  if (hasWord('dry', 'dried', 'uncooked', 'raw')) {
    const generic = food.name.endsWith(' rice') ? getFood('dry rice') : food;
    return findVariant('dry') ?? findVariant('raw') ?? generic;
  }
  const namesFryingFat = listFoods(addition).some(({name}) =>
    FRYING_FAT.test(name),
  );
  const isCookedInOil =
    hasWord('fried', 'sauteed') ||
    (food.group === 'vegetables' && hasWord('roasted', 'roast'));
  return isCookedInOil && !hasWord('air') && !namesFryingFat
    ? addFryingOil(food)
    : food;
}

/** The last food is the head noun. Earlier ones are its fillings if it takes any, and otherwise its flavour. */
function combineFoods(foods: readonly Food[], hasLaterFilling: boolean): Food {
  const head = foods[foods.length - 1];
  const modifiers = foods.slice(0, -1);
  const dish = modifiers.findLast(({group}) => group === 'mixed');
  // In `carbonara pasta` the head only repeats an ingredient of the dish.
  if (dish && head.group === 'grains') {
    return dish;
  }
  if (modifiers.length === 0 && head.usualFilling && !hasLaterFilling) {
    return addFillings(head, [getLexicon().getFood(head.usualFilling)]);
  }
  const fillings = modifiers.filter(({name}) => !(name in head.portions));
  return head.portions.fill && fillings.length > 0
    ? addFillings(head, fillings)
    : head;
}

/** Whether a word before the food can change its figures much: `oyster sauce`, unlike `lemon sorbet`. */
function variesWidely({group, isDrink}: Food): boolean {
  return !isDrink && ['protein', 'fats', 'other'].includes(group);
}

/** `addition` holds the tokens of the next phrase if that starts with "with", and is otherwise empty. */
export function identifyFood(
  tokens: readonly Token[],
  addition: readonly Token[],
): FoodMatch | undefined {
  const nameTokens = tokens.filter(isNameToken);
  const foods = unique(listFoods(tokens).reverse()).reverse();
  const head = foods.at(-1);
  const hasUnknownWord = nameTokens.some(({type}) => type === 'unknown');
  const isUnlistedVariety =
    head !== undefined &&
    (foods.length > 1 || hasUnknownWord) &&
    variesWidely(head);
  const row =
    (isUnlistedVariety || nameTokens.at(-1)?.type === 'unknown') &&
    searchFoodTable(
      getLexicon().table,
      nameTokens.flatMap(({text}) => stemName(text)),
    );
  if (row) {
    const food = createTableFood(row);
    return {
      food: isUnlistedVariety ? {...food, portions: head.portions} : food,
      isExact: false,
    };
  }
  return (
    head && {
      food: applyPreparation(
        combineFoods(foods, addition.length > 0),
        tokens,
        addition,
      ),
      isExact:
        !hasUnknownWord &&
        !isUnlistedVariety &&
        !tokens.some(({isCorrected}) => isCorrected),
    }
  );
}
