import type {Food} from './lexicon';
import {
  isNameToken,
  isQuantityToken,
  listFoods,
  type Connector,
  type Token,
} from './tokens';
import {isPlural} from './words';

/** The tokens of one item, and how it joins the item before. */
export interface Phrase {
  connector: Connector;
  tokens: Token[];
}

const MAX_SEASONING_GRAMS = 15;
const WHOLE_FOOD_GROUPS: Food['group'][] = [
  'vegetables',
  'fruit',
  'grains',
  'protein',
];
/** Dishes that are named after two ingredients as often as one: `leek and potato soup`. */
const COMPOUND_HEAD =
  /(sandwich|toastie|panini|wrap|sub|baguette|bagel|roll|croissant|omelet|omelette|frittata|quiche|pie|pasty|pizza|soup|curry|risotto|stir fry|smoothie|crisps|quesadilla|burrito|salad)(e?s)?$/;

function splitAtConnectors(tokens: readonly Token[]): Phrase[] {
  const phrases: Phrase[] = [{connector: 'comma', tokens: []}];
  for (const token of tokens) {
    if (token.type === 'connector') {
      phrases.push({connector: token.connector, tokens: []});
    } else {
      phrases[phrases.length - 1].tokens.push(token);
    }
  }
  return phrases.filter(phrase => phrase.tokens.length > 0);
}

/** Starts a new phrase at each token for which `isBoundary`, given the tokens since the last one, is true. */
function splitPhrase(
  {connector, tokens}: Phrase,
  isBoundary: (before: Token[], rest: Token[]) => boolean,
): Phrase[] {
  const phrases: Phrase[] = [{connector, tokens: []}];
  tokens.forEach((token, index) => {
    if (isBoundary(phrases[phrases.length - 1].tokens, tokens.slice(index))) {
      phrases.push({connector: 'and', tokens: []});
    }
    phrases[phrases.length - 1].tokens.push(token);
  });
  return phrases;
}

/** Splits `2 eggs 1 banana` before each quantity, and `rice 100 g peas 50 g` after each. */
function splitAtQuantities(phrase: Phrase): Phrase[] {
  const {tokens} = phrase;
  const quantitiesTrail =
    tokens.findIndex(isNameToken) < tokens.findIndex(isQuantityToken) &&
    tokens.findLastIndex(isNameToken) < tokens.findLastIndex(isQuantityToken);
  return splitPhrase(phrase, (before, rest) =>
    quantitiesTrail
      ? before.some(isQuantityToken) && rest[0].type === 'food'
      : listFoods(before).length > 0 &&
        isQuantityToken(rest[0]) &&
        listFoods(rest).length > 0,
  );
}

/** Whether two adjacent names are two foods (`chicken broccoli`) and not one (`chicken soup`). */
function areSeparateFoods(
  first: Token & {food: Food},
  second: Food,
  head: Food,
): boolean {
  const {group, portions, isHotDrink} = first.food;
  if (head.portions.fill !== undefined && !isPlural(first.text)) {
    return false;
  }
  if (isHotDrink) {
    return second.isMilk === true || second.name === 'sugar';
  }
  if (second.isHotDrink) {
    return (
      group !== 'other' &&
      group !== 'fruit' &&
      group !== 'sweets' &&
      !first.food.isMilk
    );
  }
  // As in `garlic naan`, `lamb sausage` and `banana smoothie`.
  const isSeasoning = (portions.serving ?? Infinity) <= MAX_SEASONING_GRAMS;
  const isVariety =
    group === head.group &&
    (group === 'protein' || group === 'grains') &&
    !isPlural(first.text);
  const isFlavour =
    head.isDrink && (group === 'fruit' || group === 'vegetables');
  if (isSeasoning || isVariety || isFlavour) {
    return false;
  }
  return (
    (WHOLE_FOOD_GROUPS.includes(head.group) &&
      (group === 'mixed' || WHOLE_FOOD_GROUPS.includes(group))) ||
    (portions.fill !== undefined && head.group !== 'mixed')
  );
}

function splitAtFoods(phrase: Phrase): Phrase[] {
  return splitPhrase(phrase, (before, rest) => {
    const previous = before.findLast(token => token.type === 'food');
    const [next] = rest;
    return (
      previous !== undefined &&
      next.type === 'food' &&
      previous.food !== next.food &&
      areSeparateFoods(previous, next.food, listFoods(rest).at(-1) ?? next.food)
    );
  });
}

/** Whether `left` and `right` are the halves of a name like `ham and cheese sandwich`. */
function isCompoundName(left: Phrase, right: Phrase): boolean {
  const ingredient = left.tokens[left.tokens.length - 1];
  const dishName = right.tokens
    .filter(isNameToken)
    .map(({text}) => text)
    .join(' ');
  return (
    right.connector === 'and' &&
    left.connector !== 'with' &&
    right.tokens[0].type === 'food' &&
    ingredient.type === 'food' &&
    !['mixed', 'grains', 'sweets'].includes(ingredient.food.group) &&
    !ingredient.food.isDrink &&
    !isPlural(ingredient.text) &&
    (/(soup|crisps|pizza|pie|quiche)$/.test(dishName) ||
      !left.tokens.some(({type}) => type === 'unit')) &&
    (COMPOUND_HEAD.exec(dishName)?.index ?? 0) > 0 &&
    // A named salad or roll, such as `greek salad`, is a dish of its own.
    (!/(salad|roll)s?$/.test(dishName) || listFoods(right.tokens).length > 1)
  );
}

/** Joins compound names, and a lone amount or adjective (`milk, 200 ml`, `pasta, dry`) to the food before it. */
function joinPhrases(phrases: readonly Phrase[]): Phrase[] {
  const joined: Phrase[] = [];
  for (const phrase of phrases) {
    const previous = joined.at(-1);
    if (!phrase.tokens.some(isNameToken)) {
      if (
        phrase.tokens.some(({type}) => type === 'number') ||
        phrase.connector === 'comma'
      ) {
        previous?.tokens.push(...phrase.tokens);
      }
    } else if (previous && isCompoundName(previous, phrase)) {
      previous.tokens.push(
        {type: 'neutral', text: 'and', isCorrected: false},
        ...phrase.tokens,
      );
    } else {
      joined.push({...phrase, tokens: [...phrase.tokens]});
    }
  }
  return joined;
}

/** Rewrites `two and a half` as one number, before `and` can split it. */
function mergeMixedNumbers(tokens: readonly Token[]): Token[] {
  const merged: Token[] = [];
  for (const token of tokens) {
    const [whole, and, article] = merged.slice(-3);
    if (
      token.type === 'multiplier' &&
      whole?.type === 'number' &&
      and?.text === 'and' &&
      article?.type === 'article'
    ) {
      merged.splice(-3, 3, {...whole, value: whole.value + token.value});
    } else {
      merged.push(token);
    }
  }
  return merged;
}

/** One phrase for each food that was eaten. */
export function splitPhrases(tokens: readonly Token[]): Phrase[] {
  return joinPhrases(
    splitAtConnectors(mergeMixedNumbers(tokens)).flatMap(splitAtQuantities),
  )
    .flatMap(splitAtFoods)
    .filter(({connector}) => connector !== 'without');
}
