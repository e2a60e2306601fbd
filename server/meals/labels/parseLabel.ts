import {textOf} from '../../../src/i18n';
import {isInRange} from '../../../src/lib/input/parseAmount';
import {roundTo} from '../../../src/lib/stats';
import {
  mealItemSchema,
  type MealItem,
  type Nutrients,
} from '../../../src/models/meal';
import {createItem, resizeComposition} from '../text/composition';
import {hasMatchingUnits, readEnergyRow, type Energy} from './energy';
import {findNumbers, isClose, isLabelLine, normaliseLine} from './labelText';
import {
  computeNutrientKcal,
  readNutrientRows,
  selectColumn,
} from './nutrientRows';

const BASIS_GRAMS = 100;
const SERVING_GRAMS = {min: 0.5, max: 2000};
const MAX_KCAL_PER_GRAM = 9.5;
const HEADER_LINE_COUNT = 5;
const WEIGHT_SUFFIX = ' ?(g|ml)';
const SERVING_WORD =
  /serv(ing|\.)|portion|porci|porcao|porzion|portie|racion|\b(per|each|pro|par|pour)\b/;
const PACK_WORD = /\bnet|peso|poids/;

/** The column to use, and the weight that its figures are for. */
interface Column {
  index: number;
  grams: number;
  /** The ratio of two columns' energies matches the printed serving. */
  isConfirmed?: boolean;
}

/** Weights in the column headings, then those beside a serving word elsewhere, in reading order. */
function listWeights(lines: readonly string[], energyIndex: number): number[] {
  const isServingLine = (line: string): boolean => SERVING_WORD.test(line);
  const headerStart = Math.max(0, energyIndex - HEADER_LINE_COUNT);
  const header = lines.slice(headerStart, energyIndex);
  // A weight above the first heading is the pack's.
  const isHeading = (line: string): boolean =>
    isServingLine(line) || isLabelLine(line) || line.includes('100');
  return [
    ...lines.slice(0, headerStart).filter(isServingLine),
    ...header.slice(Math.max(0, header.findIndex(isHeading))),
    lines[energyIndex].split(/\d+ ?k[jc]|calories/)[0],
    ...lines
      .slice(energyIndex + 1)
      .filter(line => /(serving|portion) ?(size|is|of|de|[=:(])/.test(line)),
  ]
    .filter(line => !PACK_WORD.test(line))
    .map(line => line.split(/fat|sodium|carb|protein|sugar/)[0])
    .flatMap(line => findNumbers(line, WEIGHT_SUFFIX))
    .filter(grams => isInRange(grams, SERVING_GRAMS));
}

function chooseColumn(
  energies: readonly Energy[],
  weights: readonly number[],
): Column | undefined {
  const servings = weights.filter(grams => grams !== BASIS_GRAMS);
  if (energies.length >= 2) {
    for (const grams of servings) {
      const index = [1, 0].find(candidate =>
        isClose(
          energies[candidate].kcal,
          (energies[1 - candidate].kcal * grams) / BASIS_GRAMS,
          0.03,
          1,
        ),
      );
      if (index !== undefined) {
        return {index, grams, isConfirmed: true};
      }
    }
  }
  if (!weights.includes(BASIS_GRAMS)) {
    return servings.length > 0 && energies.length === 1
      ? {index: 0, grams: servings[0]}
      : undefined;
  }
  if (energies.length === 1) {
    return {index: 0, grams: BASIS_GRAMS};
  }
  // "Per biscuit" prints no weight, which then follows from the two energies.
  const derivedGrams = (BASIS_GRAMS * energies[1].kcal) / energies[0].kcal;
  return servings.length === 0 && isInRange(derivedGrams, SERVING_GRAMS)
    ? {index: 1, grams: roundTo(derivedGrams, 0.5)}
    : {index: weights.indexOf(BASIS_GRAMS) === 0 ? 0 : 1, grams: BASIS_GRAMS};
}

/** Fibre gives 2 kcal a gram, and a US label counts it as carbohydrate, so it widens the tolerance. */
function matchesNutrients(
  kcal: number,
  nutrients: Nutrients,
): boolean | undefined {
  const expectedKcal = computeNutrientKcal(nutrients);
  return expectedKcal === undefined
    ? undefined
    : isClose(expectedKcal, kcal, 0.12, 6 + 2 * (nutrients.fibre ?? 0));
}

/** Where kJ and kcal disagree, one was misread, and the nutrients decide which. */
function resolveKcal(energy: Energy, nutrients: Nutrients): number {
  const {kcal, kcalFromKj = kcal} = energy;
  const isKcalMisread =
    !hasMatchingUnits(energy) &&
    !matchesNutrients(kcal, nutrients) &&
    matchesNutrients(kcalFromKj, nutrients);
  return isKcalMisread ? kcalFromKj : kcal;
}

/** One serving if the label prints one, and otherwise 100 g. Nutrients that do not add up to the energy are dropped. */
export function parseLabel(ocrLines: readonly string[]): MealItem | undefined {
  const lines = ocrLines.map(normaliseLine);
  const energyRow = readEnergyRow(lines);
  if (!energyRow) {
    return undefined;
  }
  const {energies, lineIndex} = energyRow;
  const weights = listWeights(lines, lineIndex);
  const column = chooseColumn(energies, weights);
  if (!column) {
    return undefined;
  }
  const rows = readNutrientRows(
    lines.slice(Math.max(0, lineIndex - HEADER_LINE_COUNT)).join('\n'),
  );
  const nutrients = selectColumn(
    rows,
    column.index,
    Math.min(2, energies.length),
  );
  const energy = energies[column.index];
  const kcal = resolveKcal(energy, nutrients);
  if (kcal > column.grams * MAX_KCAL_PER_GRAM + 5) {
    return undefined;
  }
  const nutrientsAgree = matchesNutrients(kcal, nutrients);
  const hasUnreadColumn = energies.length < (rows.protein?.length ?? 0);
  const isVerified =
    column.isConfirmed ??
    (energies.length === 1 &&
      !hasUnreadColumn &&
      (nutrientsAgree === true || hasMatchingUnits(energy)));
  const grams =
    column.grams === BASIS_GRAMS
      ? (weights.find(weight => weight !== BASIS_GRAMS) ?? BASIS_GRAMS)
      : column.grams;
  const composition = {
    grams: column.grams,
    kcal,
    nutrients: nutrientsAgree ? nutrients : {},
    servings: {},
  };
  return mealItemSchema.safeParse({
    ...createItem(
      textOf('meals')('item.packagedFood'),
      resizeComposition(composition, grams),
    ),
    grams,
    doubt: isVerified ? undefined : 'label',
  }).data;
}
