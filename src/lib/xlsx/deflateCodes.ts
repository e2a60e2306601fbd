/* eslint-disable no-bitwise -- DEFLATE is defined on bits */
import {memoize} from '../memoize';

/* The fixed Huffman codes of RFC 1951, sections 3.2.5 and 3.2.6. */

/** Written starting from the least significant of `bits`. */
export interface BitCode {
  bits: number;
  bitCount: number;
}

export const MIN_MATCH_LENGTH = 3;
/** 258 is also valid, but has a code of its own. */
export const MAX_MATCH_LENGTH = 257;
export const MAX_MATCH_DISTANCE = 32_768;

const FIRST_LENGTH_SYMBOL = 257;

/** A Huffman code is packed starting from its most significant bit. */
function reverseCode(code: number, bitCount: number): BitCode {
  let bits = 0;
  for (let index = 0; index < bitCount; index++) {
    bits = (bits << 1) | ((code >> index) & 1);
  }
  return {bits, bitCount};
}

function getSymbolCode(symbol: number): BitCode {
  if (symbol < 144) {
    return reverseCode(0b00110000 + symbol, 8);
  }
  if (symbol < 256) {
    return reverseCode(0b110010000 + symbol - 144, 9);
  }
  return symbol < 280
    ? reverseCode(symbol - 256, 7)
    : reverseCode(0b11000000 + symbol - 280, 8);
}

function appendLowBits(
  {bits, bitCount}: BitCode,
  value: number,
  lowBitCount: number,
): BitCode {
  const lowBits = value & ((1 << lowBitCount) - 1);
  return {bits: bits | (lowBits << bitCount), bitCount: bitCount + lowBitCount};
}

export const FINAL_FIXED_BLOCK_HEADER: BitCode = {bits: 0b011, bitCount: 3};
export const END_OF_BLOCK_CODE = getSymbolCode(256);
export const LITERAL_CODES = Array.from({length: 256}, (_, byte) =>
  getSymbolCode(byte),
);

/** The value's three highest bits select the symbol, and the rest follow it. */
export const getLengthCode = memoize((length: number): BitCode => {
  const value = length - MIN_MATCH_LENGTH;
  const lowBitCount = Math.max(0, 29 - Math.clz32(value));
  const symbol = FIRST_LENGTH_SYMBOL + 4 * lowBitCount + (value >> lowBitCount);
  return appendLowBits(getSymbolCode(symbol), value, lowBitCount);
});

/** The value's two highest bits select the symbol, and the rest follow it. */
export const getDistanceCode = memoize((distance: number): BitCode => {
  const value = distance - 1;
  const lowBitCount = Math.max(0, 30 - Math.clz32(value));
  const symbol = 2 * lowBitCount + (value >> lowBitCount);
  return appendLowBits(reverseCode(symbol, 5), value, lowBitCount);
});
