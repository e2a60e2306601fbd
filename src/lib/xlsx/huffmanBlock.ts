/* eslint-disable no-bitwise -- DEFLATE is defined on bits */

/* One DEFLATE block with the fixed Huffman codes (RFC 1951, sections 3.2.5 and 3.2.6). */

export interface HuffmanBlock {
  /** Each character code of `byteString` is one byte. */
  writeLiterals(byteString: string): void;
  /** Writes nothing and returns false if `length` or `distance` is out of range. */
  writeMatch(length: number, distance: number): boolean;
  finishBlock(): Uint8Array<ArrayBuffer>;
}

/** Written starting from the least significant of `bits`. */
interface BitCode {
  bits: number;
  bitCount: number;
}

const MIN_MATCH_LENGTH = 3;
/** 258 is also valid, but has a code of its own. */
const MAX_MATCH_LENGTH = 257;
const MAX_MATCH_DISTANCE = 32_768;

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

/** The value's three highest bits select the symbol, and the rest follow it. */
function getLengthCode(length: number): BitCode | undefined {
  const value = length - MIN_MATCH_LENGTH;
  if (value < 0) {
    return undefined;
  }
  const lowBitCount = Math.max(0, 29 - Math.clz32(value));
  const symbol = FIRST_LENGTH_SYMBOL + 4 * lowBitCount + (value >> lowBitCount);
  return appendLowBits(getSymbolCode(symbol), value, lowBitCount);
}

/** The value's two highest bits select the symbol, and the rest follow it. */
function getDistanceCode(distance: number): BitCode {
  const value = distance - 1;
  const lowBitCount = Math.max(0, 30 - Math.clz32(value));
  const symbol = 2 * lowBitCount + (value >> lowBitCount);
  return appendLowBits(reverseCode(symbol, 5), value, lowBitCount);
}

const FINAL_FIXED_BLOCK_HEADER: BitCode = {bits: 0b011, bitCount: 3};
const BYTE_PADDING: BitCode = {bits: 0, bitCount: 7};
const END_OF_BLOCK_CODE = getSymbolCode(256);
const LITERAL_CODES = Array.from({length: 256}, (_, byte) =>
  getSymbolCode(byte),
);
const LENGTH_CODES = Array.from({length: MAX_MATCH_LENGTH + 1}, (_, length) =>
  getLengthCode(length),
);

export function createHuffmanBlock(): HuffmanBlock {
  const distanceCodes = new Array<BitCode | undefined>(MAX_MATCH_DISTANCE + 1);
  let capacity = 4096;
  let output = new Uint8Array(capacity);
  let outputLength = 0;
  let pendingBits = 0;
  let pendingBitCount = 0;

  function writeCode(code: BitCode): void {
    let bits = pendingBits | (code.bits << pendingBitCount);
    let bitCount = pendingBitCount + code.bitCount;
    if (outputLength + bitCount > capacity) {
      capacity *= 2;
      const grown = new Uint8Array(capacity);
      grown.set(output);
      output = grown;
    }
    for (; bitCount >= 8; bitCount -= 8) {
      output[outputLength++] = bits;
      bits >>= 8;
    }
    pendingBits = bits;
    pendingBitCount = bitCount;
  }

  writeCode(FINAL_FIXED_BLOCK_HEADER);
  return {
    writeLiterals(byteString) {
      for (let index = 0; index < byteString.length; index++) {
        writeCode(LITERAL_CODES[byteString.charCodeAt(index)]);
      }
    },
    writeMatch(length, distance) {
      const lengthCode = LENGTH_CODES[length];
      if (!lengthCode || distance > MAX_MATCH_DISTANCE) {
        return false;
      }
      writeCode(lengthCode);
      writeCode((distanceCodes[distance] ??= getDistanceCode(distance)));
      return true;
    },
    finishBlock() {
      writeCode(END_OF_BLOCK_CODE);
      writeCode(BYTE_PADDING);
      return output.subarray(0, outputLength);
    },
  };
}
