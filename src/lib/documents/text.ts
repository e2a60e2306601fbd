import fonts from '../../assets/documentFonts.json';
import type {ColorName} from '../../models/tone';
import {memoize} from '../memoize';

export type FontWeight = keyof typeof fonts;

export interface TextStyle {
  /** In pixels. */
  size: number;
  weight?: FontWeight;
  color?: ColorName;
}

const ELLIPSIS = '…';
const FIRST_WIDE_CHARACTER = '\u0900';

const getAdvances = memoize((weight: FontWeight) => {
  const {characters, advances} = fonts[weight];
  return new Map(
    Array.from(characters, (character, index) => [character, advances[index]]),
  );
});

/** An upper estimate, in thousandths of an em, for a character drawn in a system fallback font. */
function estimateAdvance(character: string): number {
  if (character.length > 1) {
    return 1300;
  }
  return character < FIRST_WIDE_CHARACTER ? 750 : 1050;
}

/** Returns the width in pixels, without kerning. */
export function measureText(
  text: string,
  {size, weight = 'regular'}: TextStyle,
): number {
  const advances = getAdvances(weight);
  let total = 0;
  for (const character of text) {
    total += advances.get(character) ?? estimateAdvance(character);
  }
  return (total * size) / 1000;
}

export function measureWidest(
  texts: readonly string[],
  style: TextStyle,
): number {
  return texts.reduce(
    (widest, text) => Math.max(widest, Math.ceil(measureText(text, style))),
    1,
  );
}

/** Splits `text` between code points into pieces no wider than `maxWidth`. */
function splitByWidth(
  text: string,
  style: TextStyle,
  maxWidth: number,
): string[] {
  const pieces = [''];
  let width = 0;
  for (const character of text) {
    const advance = measureText(character, style);
    if (width > 0 && width + advance > maxWidth) {
      pieces.push('');
      width = 0;
    }
    pieces[pieces.length - 1] += character;
    width += advance;
  }
  return pieces;
}

function wrapLine(text: string, style: TextStyle, maxWidth: number): string[] {
  if (measureText(text, style) <= maxWidth) {
    return [text];
  }
  const lines: string[] = [];
  for (const word of text.split(/[ \t]+/)) {
    const lastIndex = lines.length - 1;
    const extended = `${lines[lastIndex]} ${word}`;
    if (lastIndex >= 0 && measureText(extended, style) <= maxWidth) {
      lines[lastIndex] = extended;
    } else {
      lines.push(...splitByWidth(word, style, maxWidth));
    }
  }
  return lines;
}

/** Breaks at line feeds and spaces, and inside a word only if it is wider than `maxWidth`. */
export function wrapText(
  text: string,
  style: TextStyle,
  maxWidth: number,
): string[] {
  return text
    .split(/\s*[\r\n]\s*/)
    .flatMap(line => wrapLine(line, style, maxWidth));
}

export function truncateText(
  text: string,
  style: TextStyle,
  maxWidth: number,
): string {
  if (measureText(text, style) <= maxWidth) {
    return text;
  }
  const availableWidth = maxWidth - measureText(ELLIPSIS, style);
  return splitByWidth(text, style, availableWidth)[0].trimEnd() + ELLIPSIS;
}

/** Returns `style`, with its size reduced if `text` would be wider than `maxWidth`. */
export function fitTextStyle(
  text: string,
  style: TextStyle,
  maxWidth: number,
): TextStyle {
  const width = measureText(text, style);
  return width <= maxWidth
    ? style
    : {...style, size: Math.floor((10 * style.size * maxWidth) / width) / 10};
}
