import type {Food} from './lexicon';
import type {Mention} from './mentions';
import {getServingGrams, getSideGrams} from './portions';
import {isNameToken} from './tokens';
import {isPlural} from './words';

const MILK_IN_HOT_DRINK_GRAMS = 30;
const MAX_SPREAD_GRAMS = 30;
/** Lighter pieces, such as crackers, share one portion of a spread. */
const MIN_SPREAD_BASE_GRAMS = 25;
/** Lighter pieces have singular names that stand for several: `shrimp`, `sushi`. */
const MIN_SINGLE_PIECE_GRAMS = 40;
const UNCOUNTED_PLURAL_COUNT = 2;
const SANDWICH_SLICE_COUNT = 2;

function isMeatOrCheese({group, portions}: Food): boolean {
  return (group === 'protein' || group === 'dairy') && 'slice' in portions;
}

/** The food that `mentions[index]` is added to: the toast in `toast with butter and jam` and in `jam on toast`. */
function findHost(
  mentions: readonly Mention[],
  index: number,
): Mention | undefined {
  const [previous, {connector, food}, next] = [
    mentions[index - 1],
    mentions[index],
    mentions[index + 1],
  ];
  if (next?.connector === 'on') {
    return next;
  }
  // Both fillings of `ham and cheese on rye` go on the bread.
  if (
    next?.connector === 'and' &&
    mentions[index + 2]?.connector === 'on' &&
    isMeatOrCheese(food)
  ) {
    return mentions[index + 2];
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

/** How many pieces of `host` take a portion of a spread each. */
function countSpreadBases({food, quantity}: Mention): number {
  const {each = 0, fill} = food.portions;
  const isBase =
    food.group === 'grains' &&
    fill !== undefined &&
    each >= MIN_SPREAD_BASE_GRAMS;
  return isBase ? (quantity.count ?? 1) : 1;
}

function getAdditionGrams(food: Food, host: Mention): number {
  const sideGrams = getSideGrams(food);
  const isMeat = isMeatOrCheese(food) && food.group === 'protein';
  if (sideGrams <= MAX_SPREAD_GRAMS && !isMeat) {
    return sideGrams * countSpreadBases(host);
  }
  return isMeatOrCheese(food)
    ? Math.min(sideGrams, host.food.portions.fill ?? Infinity)
    : sideGrams;
}

/** The weight of `mentions[index]` if it states no amount. */
export function getDefaultGrams(
  mentions: readonly Mention[],
  index: number,
): number {
  const {food, tokens, connector} = mentions[index];
  const {each = 0, serving, slice} = food.portions;
  const host = findHost(mentions, index);
  const headName = tokens.findLast(isNameToken)?.text ?? '';
  if (food.isMilk && host?.food.isHotDrink) {
    return MILK_IN_HOT_DRINK_GRAMS;
  }
  // `Ham on rye` is a sandwich, unlike `ham on toast`.
  if (
    connector === 'on' &&
    index > 0 &&
    isMeatOrCheese(mentions[index - 1].food) &&
    each === slice &&
    !headName.endsWith('toast')
  ) {
    return SANDWICH_SLICE_COUNT * slice;
  }
  if (serving === undefined && isPlural(headName) && !isPlural(food.name)) {
    return UNCOUNTED_PLURAL_COUNT * getServingGrams(food);
  }
  const grams = host ? getAdditionGrams(food, host) : getServingGrams(food);
  const isSinglePiece =
    !isPlural(headName) && each !== slice && each >= MIN_SINGLE_PIECE_GRAMS;
  return isSinglePiece ? Math.min(grams, each) : grams;
}
