import type {Food} from './lexicon';
import type {Mention} from './mentions';

/** Foods that say which kind a filled dish is (`tacos with beef`), as opposed to side dishes. */
const FILLING_NAMES = new Set([
  'beef',
  'mince',
  'steak',
  'chicken',
  'chicken breast',
  'pork',
  'ham',
  'pepperoni',
  'cod',
  'salmon',
  'tuna',
  'prawn',
  'tofu',
  'cheese',
  'mozzarella',
]);
const BEAN_NAME = /^(baked|black|pinto|refried) beans?$/;

const hasAmount = ({quantity}: Mention): boolean =>
  Object.keys(quantity).length > 0;

function isIngredientOf(dish: Food, {name, isMilk, isDrink}: Food): boolean {
  if (dish.includesFilling && FILLING_NAMES.has(name)) {
    return true;
  }
  // A name such as `rice and beans` lists several ingredients.
  const parts = isMilk && isDrink ? ['milk'] : name.split(' and ');
  return parts.every(part =>
    dish.ingredients.some(ingredient =>
      part === 'beans' || BEAN_NAME.test(part)
        ? BEAN_NAME.test(ingredient)
        : ingredient.endsWith(part),
    ),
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

/** The mention that names the bread of `mentions[index]`: `sandwich with ham on rye`, `hot dog in a bun`. */
function findOwnBread(
  mentions: readonly Mention[],
  index: number,
): Mention | undefined {
  if (!mentions[index].food.includesBread) {
    return undefined;
  }
  return [
    ...mentions.slice(index + 1, index + 2),
    ...listAdditions(mentions, index),
  ].find(
    ({connector, food}) =>
      (connector === 'on' && food.group === 'grains') ||
      (connector === 'with' && food.name === 'roll'),
  );
}

/** Either `mentions[index]` or those of its additions that it already contains. */
function listRepeats(mentions: readonly Mention[], index: number): Mention[] {
  const dish = mentions[index];
  const {name, ingredients} = dish.food;
  const additions = listAdditions(mentions, index);
  const isItemised =
    name === 'smoothie'
      ? additions.length > 1
      : additions.some(
          addition =>
            hasAmount(addition) &&
            addition.food.name === ingredients[0] &&
            !addition.food.isMilk &&
            !dish.food.includesBread,
        );
  return isItemised
    ? [dish]
    : additions.filter(
        addition =>
          isIngredientOf(dish.food, addition.food) &&
          (!hasAmount(addition) ||
            (addition.food.isMilk && addition.quantity.measure)),
      );
}

/**
 * Counts a dish or its ingredients, never both. `Omelette with 3 eggs` is counted by its
 * ingredients, and `porridge with milk` and `sandwich on rye` by the dish.
 */
export function removeDoubleCounts(mentions: readonly Mention[]): Mention[] {
  const repeated = mentions.flatMap((_, index) => [
    findOwnBread(mentions, index),
    ...listRepeats(mentions, index),
  ]);
  return mentions.filter(mention => !repeated.includes(mention));
}
