import {isDefined} from '../../../src/lib/collections';
import {isInRange} from '../../../src/lib/input/parseAmount';
import {
  ITEM_GRAMS,
  ITEM_KCAL,
  MAX_FOOD_NAME_LENGTH,
  mealItemSchema,
  type Dialect,
  type Doubt,
  type MealAnalysis,
  type MealItem,
} from '../../../src/models/meal';
import {createItem, resizeComposition} from './composition';
import {getDefaultGrams} from './defaultPortions';
import {removeDoubleCounts} from './doubleCounts';
import {getLexicon, stemName} from './lexicon';
import {createMention, type Mention} from './mentions';
import {splitPhrases, type Phrase} from './phrases';
import {computeGrams} from './portions';
import {isNameToken, tokenise, type Token} from './tokens';

const MAX_PLAUSIBLE = {
  grams: 2000,
  kcal: 1500,
  dryGrams: 125,
  unlistedPieceCount: 4,
};
/** Words before a food that belong in its name. */
const DESCRIPTIVE_WORD =
  /(ed|roast|raw|dry|diet|red|green|white|brown|black|wholemeal|baby|spicy|vanilla|sugarfree|zero)$/;

const ABBREVIATION = /\b(blt|bbq|kfc|ipa|pbj)\b/g;

function createName(tokens: readonly Token[]): string {
  const isPartOfName = (token: Token): boolean =>
    isNameToken(token) ||
    (token.type === 'neutral' && DESCRIPTIVE_WORD.test(token.text));
  const name = tokens
    .slice(
      tokens.findIndex(isPartOfName),
      tokens.findLastIndex(isPartOfName) + 1,
    )
    .filter(token => isNameToken(token) || token.type === 'neutral')
    .map(({text}) => text)
    .join(' ')
    .replace(ABBREVIATION, word => word.toUpperCase());
  return (name[0].toUpperCase() + name.slice(1)).slice(0, MAX_FOOD_NAME_LENGTH);
}

function findDoubt(
  {food, quantity, tokens, isExact}: Mention,
  {grams = 0, kcal}: MealItem,
): Doubt | undefined {
  if (!isExact) {
    return 'match';
  }
  const {count = 1, unit, measure} = quantity;
  const hasDryForm = getLexicon().findFood(
    stemName(`dry ${food.name.split(' ').at(-1)}`),
  );
  const statesPreparation = tokens.some(({text}) =>
    /cooked|boiled|steamed|dry|dried|raw/.test(text),
  );
  if (
    hasDryForm &&
    measure &&
    !statesPreparation &&
    grams <= MAX_PLAUSIBLE.dryGrams
  ) {
    return 'cookedWeight';
  }
  const countsUnlistedPieces =
    !unit &&
    !measure &&
    !food.portions.each &&
    count > MAX_PLAUSIBLE.unlistedPieceCount;
  return countsUnlistedPieces ||
    grams > MAX_PLAUSIBLE.grams ||
    kcal > MAX_PLAUSIBLE.kcal
    ? 'amount'
    : undefined;
}

function measureMention(
  mention: Mention,
  defaultGrams: number,
  dialect: Dialect,
): MealItem {
  const {food, quantity, tokens} = mention;
  const {composition} = food;
  const grams =
    quantity.kcal !== undefined && !quantity.measure && composition.kcal > 0
      ? (quantity.kcal * composition.grams) / composition.kcal
      : computeGrams(food, quantity, defaultGrams, dialect);
  const item = createItem(
    createName(tokens),
    resizeComposition(composition, grams),
  );
  return {
    ...item,
    kcal: quantity.kcal ?? item.kcal,
    source: food.ingredients.join(' + '),
    doubt: findDoubt(mention, item),
  };
}

function isWithinLimits(item: MealItem): boolean {
  return (
    isInRange(item.grams ?? 0, ITEM_GRAMS) &&
    isInRange(item.kcal, ITEM_KCAL) &&
    mealItemSchema.safeParse(item).success
  );
}

const joinTokens = ({tokens}: Phrase): string =>
  tokens.map(({text}) => text).join(' ');

/** A phrase with no known food, or with an impossible amount, is returned in `unmatched`. */
export function analyzeText(
  text: string,
  dialect: Dialect = 'british',
): MealAnalysis {
  const phrases = splitPhrases(tokenise(text, dialect));
  const matches = phrases.map((phrase, index) =>
    createMention(phrase, phrases[index + 1]),
  );
  const mentions = removeDoubleCounts(matches.filter(isDefined));
  const items = mentions.map((mention, index) =>
    measureMention(mention, getDefaultGrams(mentions, index), dialect),
  );
  return {
    items: items.filter(isWithinLimits),
    unmatched: [
      ...phrases.filter((_, index) => !matches[index]),
      ...mentions.filter((_, index) => !isWithinLimits(items[index])),
    ].map(joinTokens),
    unreadPhotos: [],
  };
}
