/* eslint-disable no-bitwise -- DEFLATE is defined on bits */
import {strToU8} from 'fflate';
import {
  appendBlock,
  appendByte,
  createCrcBlock,
  finishCrc,
  INITIAL_CRC,
  type CrcBlock,
} from './crc32';
import {
  END_OF_BLOCK_CODE,
  FINAL_FIXED_BLOCK_HEADER,
  getDistanceCode,
  getLengthCode,
  LITERAL_CODES,
  MAX_MATCH_DISTANCE,
  MAX_MATCH_LENGTH,
  MIN_MATCH_LENGTH,
  type BitCode,
} from './deflateCodes';

/*
 * A DEFLATE encoder (RFC 1951) whose caller names the strings that repeat. A
 * general compressor spends most of a worksheet's time searching for them,
 * which is slow on an engine with no JIT.
 */

/** A string that is written many times. Use each phrase with one writer only. */
export interface Phrase {
  bytes: Uint8Array;
  crcBlock: CrcBlock;
  /** `undefined` if `bytes` is too short or too long for a match. */
  lengthCode: BitCode | undefined;
  /** The uncompressed offset of its latest occurrence. */
  lastOffset: number;
}

export interface DeflateResult {
  data: Uint8Array<ArrayBuffer>;
  /** The length and CRC-32 of the uncompressed bytes. */
  size: number;
  crc: number;
}

export interface DeflateWriter {
  writeText(text: string): void;
  /** Faster than `writeText`, for text known to be ASCII. */
  writeAscii(text: string): void;
  writePhrase(phrase: Phrase): void;
  finish(): DeflateResult;
}

const BYTE_PADDING: BitCode = {bits: 0, bitCount: 7};

export function createPhrase(asciiText: string): Phrase {
  const bytes = strToU8(asciiText, true);
  const canMatch =
    bytes.length >= MIN_MATCH_LENGTH && bytes.length <= MAX_MATCH_LENGTH;
  return {
    bytes,
    crcBlock: createCrcBlock(bytes),
    lengthCode: canMatch ? getLengthCode(bytes.length) : undefined,
    lastOffset: -MAX_MATCH_DISTANCE - 1,
  };
}

export function createDeflateWriter(): DeflateWriter {
  let capacity = 4096;
  let output = new Uint8Array(capacity);
  let outputLength = 0;
  let pendingBits = 0;
  let pendingBitCount = 0;
  let size = 0;
  let crc = INITIAL_CRC;

  function writeCode({bits, bitCount}: BitCode): void {
    pendingBits |= bits << pendingBitCount;
    pendingBitCount += bitCount;
    while (pendingBitCount >= 8) {
      if (outputLength === capacity) {
        capacity *= 2;
        const grown = new Uint8Array(capacity);
        grown.set(output);
        output = grown;
      }
      output[outputLength++] = pendingBits;
      pendingBits >>= 8;
      pendingBitCount -= 8;
    }
  }

  function writeLiteral(byte: number): void {
    writeCode(LITERAL_CODES[byte]);
    crc = appendByte(crc, byte);
    size++;
  }

  writeCode(FINAL_FIXED_BLOCK_HEADER);
  return {
    writeText: text => strToU8(text).forEach(writeLiteral),
    writeAscii(text) {
      for (let index = 0; index < text.length; index++) {
        writeLiteral(text.charCodeAt(index));
      }
    },
    writePhrase(phrase) {
      const distance = size - phrase.lastOffset;
      phrase.lastOffset = size;
      if (phrase.lengthCode && distance <= MAX_MATCH_DISTANCE) {
        writeCode(phrase.lengthCode);
        writeCode(getDistanceCode(distance));
        crc = appendBlock(crc, phrase.crcBlock);
        size += phrase.bytes.length;
      } else {
        phrase.bytes.forEach(writeLiteral);
      }
    },
    finish() {
      writeCode(END_OF_BLOCK_CODE);
      writeCode(BYTE_PADDING);
      return {
        data: output.subarray(0, outputLength),
        size,
        crc: finishCrc(crc),
      };
    },
  };
}
