import {identifyFood, type FoodMatch} from './identifyFood';
import {getLexicon, type Food} from './lexicon';
import type {Phrase} from './phrases';
import {getServingGrams, getSideGrams} from './portions';
import {readQuantity, type Quantity} from './quantity';
import {isNameToken} from './tokens';
import {isPlural} from './words';

/** A phrase whose food is known. */
export interface Mention extends Phrase, FoodMatch {
  quantity: Quantity;
}

const MILK_IN_HOT_DRINK_GRAMS = 30;
const MAX_DRY_OATS_GRAMS = 90;
const MAX_SPREAD_GRAMS = 20;
const UNCOUNTED_PLURAL_COUNT = 2;

export function createMention(
  phrase: Phrase,
  next: Phrase | undefined,
): Mention | undefined {
  const match = identifyFood(
    phrase.tokens,
    next?.connector === 'with' ? next.tokens : [],
  );
  if (!match) {
    return undefined;
  }
  const quantity = readQuantity(phrase.tokens);
  const {measure} = quantity;
  // `40 g porridge` is the weight of the dry oats.
  if (
    /^(porridge|oatmeal)$/.test(match.food.name) &&
    measure?.unit === 'g' &&
    measure.value <= MAX_DRY_OATS_GRAMS
  ) {
    return {...phrase, ...match, quantity, food: getLexicon().getFood('oats')};
  }
  // In `3 egg omelette`, the first food is the unit of the second.
  const countsEggs =
    phrase.tokens.find(isNameToken)?.text.startsWith('egg') &&
    'egg' in match.food.portions &&
    (quantity.count ?? 1) > 1;
  return {
    ...phrase,
    ...match,
    quantity: countsEggs ? {...quantity, unit: 'egg'} : quantity,
  };
}

/** The food that `mentions[index]` is added to: the toast in `toast with butter and jam` and in `jam on toast`. */
function findHost(
  mentions: readonly Mention[],
  index: number,
): Mention | undefined {
  const [previous, {connector}, next] = [
    mentions[index - 1],
    mentions[index],
    mentions[index + 1],
  ];
  if (next?.connector === 'on') {
    return next;
  }
  if (
    connector === 'with' ||
    (connector === 'and' && previous?.food.isHotDrink)
  ) {
    return previous;
  }
  return connector === 'and' && previous
    ? findHost(mentions, index - 1)
    : undefined;
}

/** The weight of `mentions[index]` if it states no amount. */
export function getDefaultGrams(
  mentions: readonly Mention[],
  index: number,
): number {
  const {food, tokens} = mentions[index];
  const host = findHost(mentions, index);
  const headName = tokens.findLast(isNameToken)?.text ?? '';
  if (food.isMilk && host?.food.isHotDrink) {
    return MILK_IN_HOT_DRINK_GRAMS;
  }
  if (
    food.portions.serving === undefined &&
    isPlural(headName) &&
    !isPlural(food.name)
  ) {
    return UNCOUNTED_PLURAL_COUNT * getServingGrams(food);
  }
  if (!host) {
    return getServingGrams(food);
  }
  const sideGrams = getSideGrams(food);
  const isSpread =
    sideGrams <= MAX_SPREAD_GRAMS &&
    host.food.group === 'grains' &&
    'slice' in host.food.portions;
  return isSpread ? sideGrams * (host.quantity.count ?? 1) : sideGrams;
}

const hasAmount = ({quantity}: Mention): boolean =>
  Object.keys(quantity).length > 0;

function isIngredientOf(dish: Food, {name, isMilk, isDrink}: Food): boolean {
  return dish.ingredients.some(ingredient =>
    ingredient.endsWith(isMilk && isDrink ? 'milk' : name),
  );
}

/** The mentions in the list that starts with "with" after `mentions[index]`. */
function listAdditions(mentions: readonly Mention[], index: number): Mention[] {
  const [first, ...rest] = mentions.slice(index + 1);
  const end = rest.findIndex(
    (_, position) => rest[position + 1]?.connector === 'with',
  );
  return first?.connector === 'with'
    ? [first, ...(end < 0 ? rest : rest.slice(0, end))]
    : [];
}

/**
 * Counts a dish or its ingredients, never both. `Omelette with 3 eggs` is counted by its
 * ingredients, and `porridge with milk` and `sandwich on rye` by the dish.
 */
export function removeDoubleCounts(mentions: readonly Mention[]): Mention[] {
  const repeated = mentions.flatMap((dish, index) => {
    const {name, ingredients} = dish.food;
    const additions = listAdditions(mentions, index);
    const isItemised =
      name === 'smoothie'
        ? additions.length > 1
        : additions.some(
            addition =>
              hasAmount(addition) &&
              addition.food.name === ingredients[0] &&
              !addition.food.isMilk,
          );
    if (isItemised) {
      return [dish];
    }
    const next = mentions[index + 1];
    return next?.connector === 'on' && ingredients[0] === 'bread'
      ? [next]
      : additions.filter(
          addition =>
            isIngredientOf(dish.food, addition.food) &&
            (!hasAmount(addition) ||
              (addition.food.isMilk && addition.quantity.measure)),
        );
  });
  return mentions.filter(mention => !repeated.includes(mention));
}
