/* eslint-disable no-bitwise -- CRC-32 is defined on bits */
import {memoize} from '../memoize';

/* `crc` is the running register: it starts as `INITIAL_CRC` and ends in `finishCrc`. */

export const INITIAL_CRC = -1;

const BYTE_TABLE = Int32Array.from({length: 256}, (_, byte) => {
  let remainder = byte;
  for (let bit = 0; bit < 8; bit++) {
    remainder = (remainder >>> 1) ^ (remainder & 1 ? 0xedb88320 : 0);
  }
  return remainder;
});

export function appendByte(crc: number, byte: number): number {
  return BYTE_TABLE[(crc ^ byte) & 0xff] ^ (crc >>> 8);
}

/**
 * A byte string prepared for appending in constant time. CRC-32 is linear, so
 * the result is the register advanced over as many zero bytes, XOR `remainder`.
 */
export interface CrcBlock {
  /** The advanced value of each of the register's four bytes, 256 entries each. */
  advanceTable: Int32Array;
  remainder: number;
}

const getAdvanceTable = memoize((byteCount: number) => {
  const zeros = new Uint8Array(byteCount);
  return Int32Array.from({length: 1024}, (_, index) =>
    zeros.reduce(appendByte, (index & 0xff) << (8 * (index >> 8))),
  );
});

export function createCrcBlock(bytes: Uint8Array): CrcBlock {
  return {
    advanceTable: getAdvanceTable(bytes.length),
    remainder: bytes.reduce(appendByte, 0),
  };
}

export function appendBlock(
  crc: number,
  {advanceTable, remainder}: CrcBlock,
): number {
  return (
    remainder ^
    advanceTable[crc & 0xff] ^
    advanceTable[256 + ((crc >> 8) & 0xff)] ^
    advanceTable[512 + ((crc >> 16) & 0xff)] ^
    advanceTable[768 + (crc >>> 24)]
  );
}

export function finishCrc(crc: number): number {
  return ~crc >>> 0;
}
