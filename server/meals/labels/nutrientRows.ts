import {mapAmounts, type Amounts} from '../../../src/lib/meals/amounts';
import type {Nutrient, Nutrients} from '../../../src/models/meal';
import {findNumbers} from './labelText';

type RowId = Nutrient | 'salt';

/** Row headings in English, French, German, Spanish, Portuguese, Italian and Dutch. */
const HEADINGS: Record<RowId | 'ignored', string> = {
  ignored:
    '(?:un)?saturated ?fat|trans ?fat|satur|fettsaur|gesattigt|verzadigd|acid[eio]s? ?gras\\w*|cholest|potass|calcium|vitamin|polyol|starch|includes|added ?sugars|(?:in)?soluble ?fib|other ?carbo',
  fat: 'fat|matieres ?grasses|lipid|fett|grasas|grassi|gorduras|vet(?:ten|\\b)',
  carbohydrates:
    'carb(?:o[hi]|s\\b|\\b)|glucid|kohlenhydrat|hidratos|koolhydrat',
  sugar: 'sugar|sucres|zucker|azucar|acucar|zuccher|suiker',
  fibre: 'fib(?:re|er|ra)|ballaststoff|vezel',
  protein: 'protei|eiwei|eiwit',
  sodium: 'sodium|sodio|natrium',
  salt: '\\b(?:salt|sel|salz|sale?|zout)(?![a-z])',
};
const HEADING_PATTERN = new RegExp(
  Object.entries(HEADINGS)
    .map(([id, source]) => `(?<${id}>${source})`)
    .join('|'),
  'g',
);
const SODIUM_MG_PER_SALT_GRAM = 400;

export type NutrientRows = Partial<Record<RowId, number[]>>;

function readCells(id: string, rowText: string): number[] {
  const unit = id === 'sodium' ? 'mg' : 'g';
  const suffix = rowText.includes(`(${unit})`) ? '(?! ?%)' : ` ?${unit}`;
  return (
    rowText
      .split('\n')
      .map(line => findNumbers(line, suffix))
      .find(cells => cells.length > 0) ?? []
  );
}

/** A row runs from its heading to the next one, so a table and a paragraph are read alike. */
export function readNutrientRows(text: string): NutrientRows {
  const headings = [...text.matchAll(HEADING_PATTERN)];
  const rows: Partial<Record<string, number[]>> = {};
  headings.forEach(({groups = {}, index}, position) => {
    const id = Object.keys(groups).find(name => groups[name]) ?? 'ignored';
    const cells = readCells(
      id,
      text.slice(index, headings[position + 1]?.index),
    );
    if (id !== 'ignored' && cells.length > 0) {
      rows[id] ??= cells;
    }
  });
  return rows;
}

/** A row with fewer than `columnCount` cells is left out, since its cells cannot be assigned to columns. */
export function selectColumn(
  rows: NutrientRows,
  columnIndex: number,
  columnCount: number,
): Nutrients {
  const {salt, ...nutrients}: Amounts<RowId> = Object.fromEntries(
    Object.entries(rows)
      .filter(([, cells]) => cells.length >= columnCount)
      .map(([id, cells]) => [id, cells[columnIndex]]),
  );
  return {
    ...mapAmounts({sodium: salt}, grams => grams * SODIUM_MG_PER_SALT_GRAM),
    ...nutrients,
  };
}

/** Energy by the Atwater factors. `undefined` unless fat, carbohydrate and protein are all known. */
export function computeNutrientKcal({
  fat,
  carbohydrates,
  protein,
}: Nutrients): number | undefined {
  return fat === undefined ||
    carbohydrates === undefined ||
    protein === undefined
    ? undefined
    : 9 * fat + 4 * (carbohydrates + protein);
}
