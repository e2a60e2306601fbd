import type {Token} from './tokens';
import {isExactUnit, type Size} from './units';
import {isPlural} from './words';

/** How much of a food a phrase states. `2 large 330 ml cans` fills all but `kcal`. */
export interface Quantity {
  count?: number;
  /** A household unit, such as `slice`. */
  unit?: string;
  size?: Size;
  /** A weight or volume. */
  measure?: {value: number; unit: string; isPerPiece: boolean};
  kcal?: number;
}

const CONTAINER_UNITS = ['can', 'bottle', 'glass', 'pot', 'pack'];

/** Joins `twenty five`, `half a dozen` and `three quarters of a` into one number, and reads a lone article as 1. */
function mergeNumbers(tokens: readonly Token[]): Token[] {
  const merged: Token[] = [];
  for (const token of tokens.filter(({text}) => text !== 'of')) {
    const previous = merged.at(-1);
    if (
      token.type === 'number' &&
      previous?.type === 'number' &&
      previous.text.endsWith('ty')
    ) {
      merged[merged.length - 1] = {
        ...token,
        value: previous.value + token.value,
      };
      continue;
    }
    if (token.type !== 'multiplier' && token.type !== 'article') {
      merged.push(token);
      continue;
    }
    const factor = token.type === 'multiplier' ? token.value : 1;
    if (previous?.type === 'number') {
      merged[merged.length - 1] = {...previous, value: previous.value * factor};
    } else {
      merged.push({...token, type: 'number', value: factor});
    }
  }
  return merged;
}

export function readQuantity(phraseTokens: readonly Token[]): Quantity {
  const tokens = mergeNumbers(phraseTokens);
  const foodIndex = tokens.findIndex(({type}) => type === 'food');
  const statesPieces = tokens.some(
    token =>
      token.type === 'times' ||
      token.text === 'each' ||
      (token.type === 'unit' && CONTAINER_UNITS.includes(token.unit)),
  );
  const hasNumber = tokens.some(({type}) => type === 'number');
  const quantity: Quantity = {};
  tokens.forEach((token, index) => {
    const [previous, next] = [tokens[index - 1], tokens[index + 1]];
    if (token.type === 'size') {
      quantity.size = token.size;
    } else if (token.type === 'unit' && isExactUnit(token.unit)) {
      quantity.measure = {
        value: previous?.type === 'number' ? previous.value : 1,
        unit: token.unit,
        isPerPiece: statesPieces || index < foodIndex,
      };
    } else if (token.type === 'unit' && token.unit !== 'kcal') {
      // An uncounted plural, as in `apple slices`, is a shape and not an amount.
      if (hasNumber || !isPlural(token.text)) {
        quantity.unit ??= token.unit;
      }
    } else if (token.type === 'number') {
      const unit = next?.type === 'unit' ? next.unit : '';
      if (unit === 'kcal') {
        quantity.kcal = token.value;
      } else if (!isExactUnit(unit) && next?.text !== 'inch') {
        quantity.count = (quantity.count ?? 1) * token.value;
      }
    }
  });
  return quantity;
}
