import {identifyFood, type FoodMatch} from './identifyFood';
import {getLexicon} from './lexicon';
import type {Phrase} from './phrases';
import {readQuantity, type Quantity} from './quantity';
import {isNameToken} from './tokens';

/** A phrase whose food is known. */
export interface Mention extends Phrase, FoodMatch {
  quantity: Quantity;
}

const MAX_DRY_OATS_GRAMS = 90;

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
