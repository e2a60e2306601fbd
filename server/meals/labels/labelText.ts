import {foldText} from '../text/words';

/** The source of a pattern that matches one number of normalised text. */
export const NUMBER = '(?<![\\d.])\\d+(?:\\.\\d+)?';

export const ENERGY_WORD = /energ|calori|kcal|brennwert|\d ?kj/;
const OTHER_LABEL_WORD =
  /nutri|nahrwert|voedingswaard|serving|protein|carbohydr|glucid|sodium|satura/;

/** Folds case and accents, repairs the usual OCR errors in numbers, and removes the daily reference intake. */
export function normaliseLine(line: string): string {
  return foldText(line)
    .replace(/\b1[0o]{2}(?= ?(g|ml))/g, '100')
    .replace(
      /(?<=\d[.,]?)o(?=[\do]|\b|m?g\b|k[cj])|(?<![a-z])o(?=[.,]\d| ?m?g\b)/g,
      '0',
    )
    .replace(
      /(?<=\d[.,])[li](?=\d| ?m?g\b)|(?<![a-z\d])[li](?=[.,]\d|g\b)/g,
      '1',
    )
    .replace(/(?<=fat|fiber|sugars|protein|carbohydrate)o(?=g)/g, '0')
    .replace(/(?<=calories ?)o\b/g, '0')
    .replace(/(?<![\d.,])([1-9])[., ](\d{3})(?= ?(kj|kcal|cal))/g, '$1$2')
    .replace(/(\d),(\d)/g, '$1.$2')
    .replace(
      /(?<!\d)(8[47]00 ?kj?|2[05]00 ?k?cal\w*)|\d+ ?calorie di\w*|calories ?from ?fat ?\d*/g,
      '',
    );
}

export function isLabelLine(line: string): boolean {
  const text = normaliseLine(line);
  return ENERGY_WORD.test(text) || OTHER_LABEL_WORD.test(text);
}

/** The numbers in `text` that the pattern source `suffix` follows. */
export function findNumbers(text: string, suffix = ''): number[] {
  const pattern = new RegExp(`${NUMBER}(?![\\d.]*\\d)(?=${suffix})`, 'g');
  return (text.match(pattern) ?? []).map(Number);
}

export function isClose(
  actual: number,
  expected: number,
  relativeTolerance: number,
  absoluteTolerance: number,
): boolean {
  return (
    Math.abs(actual - expected) <=
    relativeTolerance * expected + absoluteTolerance
  );
}
