import {computeServings} from '../../../src/lib/meals/servings';
import {memoize} from '../../../src/lib/memoize';
import type {Dialect, FoodGroup} from '../../../src/models/meal';
import {
  combineCompositions,
  resizeComposition,
  type Composition,
} from './composition';
import {readFoodDefinitions, type FoodDefinition} from './foodFiles';
import {readFoodTable, type FoodTable, type TableRow} from './foodTable';
import {stemWord} from './words';

export interface Food {
  name: string;
  group: FoodDefinition['group'];
  /** The names of a recipe's foods, or the table's description. */
  ingredients: string[];
  composition: Composition;
  /** Grams by unit. */
  portions: Partial<Record<string, number>>;
  isDrink?: boolean;
  isHotDrink?: boolean;
  isMilk?: boolean;
  /** Its figures include the bread or bun that holds it. */
  includesBread?: boolean;
  /** Its figures include meat or cheese, whichever is named. */
  includesFilling?: boolean;
  /** The name of the filling to assume when none is given. */
  usualFilling?: string;
}

export interface Lexicon {
  table: FoodTable;
  /** Every word in a food's name. */
  wordsByStem: Map<string, string>;
  /** Every stem in the table's descriptions. */
  tableStems: Set<string>;
  findFood(stems: readonly string[], dialect?: Dialect): Food | undefined;
  /** Throws if no food has `name`. */
  getFood(name: string): Food;
}

const AMERICAN_PREFIX = 'us:';
const TABLE_GRAMS = 100;

export function stemName(name: string): string[] {
  return name.split(' ').map(stemWord);
}

function assignGroup(
  {grams, kcal, nutrients}: Omit<Composition, 'servings'>,
  foodGroup: FoodGroup,
): Composition {
  const servings =
    foodGroup === 'other'
      ? {}
      : {[foodGroup]: computeServings({foodGroup, grams, kcal})};
  return {grams, kcal, nutrients, servings};
}

/** A food that only the table knows, with portions from its household measures. */
export function createTableFood(row: TableRow): Food {
  const findGrams = (pattern: RegExp): number | undefined => {
    const measure = row.measures.find(({label}) => pattern.test(label));
    return measure && measure.grams / (parseFloat(measure.label) || 1);
  };
  return {
    name: row.description,
    group: row.group,
    ingredients: [row.description],
    composition: assignGroup({...row, grams: TABLE_GRAMS}, row.group),
    portions: {
      cup: findGrams(/^[\d.]+ cup/),
      each: findGrams(/^[\d.]+ (?!cup|oz|fl oz|lb|tbsp|tsp|package|cubic)/),
      serving: row.kcal > 300 ? 30 : 100,
    },
  };
}

/** The table gives no ingredients for a prepared dish, so its servings follow its macronutrients. */
function estimateDishServings(row: TableRow): Composition {
  const {carbohydrates = 0, protein = 0} = row.nutrients;
  const grains = carbohydrates / 30;
  // Each serving of grains brings about 3.5 g of protein itself.
  const servings = {grains, protein: Math.max(0, protein - 3.5 * grains) / 18};
  return {
    grams: TABLE_GRAMS,
    kcal: row.kcal,
    nutrients: row.nutrients,
    servings,
  };
}

function buildLexicon(): Lexicon {
  const table = readFoodTable();
  const definitions = new Map(
    readFoodDefinitions().flatMap(definition =>
      definition.names.map(
        name => [stemName(name).join(' '), definition] as const,
      ),
    ),
  );

  function getFood(name: string): Food {
    const definition = definitions.get(stemName(name).join(' '));
    if (!definition) {
      throw new Error(`No food or NDB number "${name}" exists.`);
    }
    return buildFood(definition);
  }

  function getIngredient(reference: string): Food {
    const row = table.get(reference);
    if (!row) {
      return getFood(reference);
    }
    const food = createTableFood(row);
    return row.group === 'other'
      ? {...food, composition: estimateDishServings(row)}
      : food;
  }

  const buildFood = memoize(
    ({names, group, ingredients, attributes}: FoodDefinition): Food => {
      const foods = ingredients.map(({reference}) => getIngredient(reference));
      const composition = combineCompositions(
        foods.map((food, index) =>
          resizeComposition(
            food.composition,
            ingredients[index].grams ?? TABLE_GRAMS,
          ),
        ),
      );
      const {drink, hot, milk, bread, filled, usual, ...portions} = attributes;
      return {
        name: names[0],
        group,
        ingredients: foods.map(({name}) => name),
        composition:
          group === 'mixed' ? composition : assignGroup(composition, group),
        portions: {
          each: ingredients[0].grams && composition.grams,
          ...Object.fromEntries(
            Object.entries(portions).map(([unit, grams]) => [
              unit,
              Number(grams),
            ]),
          ),
        },
        isDrink: drink !== undefined,
        isHotDrink: hot !== undefined,
        isMilk: milk !== undefined,
        includesBread: bread !== undefined,
        includesFilling: filled !== undefined,
        usualFilling: usual,
      };
    },
  );

  return {
    table,
    wordsByStem: new Map(
      [...definitions.values()]
        .flatMap(({names}) =>
          names.flatMap(name => name.replace(AMERICAN_PREFIX, '').split(' ')),
        )
        .map(word => [stemWord(word), word]),
    ),
    tableStems: new Set([...table.values()].flatMap(({stems}) => stems)),
    getFood,
    findFood(stems, dialect) {
      const key = stems.join(' ');
      const definition =
        (dialect === 'american'
          ? definitions.get(AMERICAN_PREFIX + key)
          : undefined) ?? definitions.get(key);
      return definition && buildFood(definition);
    },
  };
}

let cachedLexicon: Lexicon | undefined;

/** Reads the food files and the table on the first call. */
export function getLexicon(): Lexicon {
  cachedLexicon ??= buildLexicon();
  return cachedLexicon;
}
