import {ENERGY_WORD, findNumbers, isClose, NUMBER} from './labelText';

const KJ_PER_KCAL = 4.184;
const ENERGY_LINE_COUNT = 3;
/** A number that is not a nutrient's weight, a percentage or a bracketed percentage. */
const BARE_NUMBER_SUFFIX = '(?! ?(%|[mu]?g|ml|\\)))';
const CALORIES_ROW = new RegExp(
  `calories(?: ?per ?serving)?[\\s:.]*(${NUMBER})(?![\\d.]* ?(%|m?g\\b))`,
);
/** Large print can put the figure on the line above the word. */
const CALORIES_ROW_REVERSED = new RegExp(`(${NUMBER})\\s*calories`);

/** The energy in one column of a label. */
export interface Energy {
  kcal: number;
  /** The printed kJ, converted. */
  kcalFromKj?: number;
}

export function hasMatchingUnits({kcal, kcalFromKj}: Energy): boolean {
  return kcalFromKj !== undefined && isClose(kcalFromKj, kcal, 0.03, 1);
}

/** Finds each number that another one repeats in kJ, wherever the units are printed. */
function findUnitPairs(text: string): Energy[] {
  const numbers = findNumbers(text, BARE_NUMBER_SUFFIX);
  return numbers.flatMap(
    (kcal, index) =>
      numbers
        .filter((_, kjIndex) => kjIndex !== index)
        .map(kj => ({kcal, kcalFromKj: kj / KJ_PER_KCAL}))
        .find(hasMatchingUnits) ?? [],
  );
}

function readMetricEnergies(text: string): Energy[] {
  const pairs = findUnitPairs(text);
  const kcalValues = findNumbers(text, ' ?k?cal');
  const convertedValues = findNumbers(text, ' ?k(j|\\b)').map(
    kj => kj / KJ_PER_KCAL,
  );
  if (pairs.length >= Math.max(1, kcalValues.length, convertedValues.length)) {
    return pairs;
  }
  if (convertedValues.length > kcalValues.length) {
    return convertedValues.map(
      kcal => pairs.find(({kcalFromKj}) => kcalFromKj === kcal) ?? {kcal},
    );
  }
  if (kcalValues.length > 0) {
    const isPaired = convertedValues.length === kcalValues.length;
    return kcalValues.map((kcal, index) => ({
      kcal,
      kcalFromKj: isPaired ? convertedValues[index] : undefined,
    }));
  }
  // The unit is in the row's heading: `Energy (kcal) 480 168`.
  const [, cells = ''] = /kcal(.*)/.exec(text) ?? [];
  return text.includes('kj')
    ? []
    : findNumbers(cells, BARE_NUMBER_SUFFIX).map(kcal => ({kcal}));
}

/** The energy of each column from left to right, and the index of the line where the row starts. */
export function readEnergyRow(
  lines: readonly string[],
): {energies: Energy[]; lineIndex: number} | undefined {
  for (const [lineIndex, line] of lines.entries()) {
    if (!ENERGY_WORD.test(line)) {
      continue;
    }
    // A heading such as "Valores energéticos" has no figure of its own, so the rows are counted from the first unit.
    const unitOffset = lines
      .slice(lineIndex, lineIndex + ENERGY_LINE_COUNT)
      .findIndex(text => /kj|kcal/.test(text));
    const text = lines
      .slice(lineIndex, lineIndex + Math.max(0, unitOffset) + ENERGY_LINE_COUNT)
      .join('\n');
    const calories =
      unitOffset < 0 &&
      (CALORIES_ROW.exec(text) ??
        CALORIES_ROW_REVERSED.exec(`${lines[lineIndex - 1]}\n${line}`));
    const energies = calories
      ? [{kcal: Number(calories[1])}]
      : readMetricEnergies(text);
    if (energies.length > 0) {
      return {energies, lineIndex};
    }
  }
  return undefined;
}
