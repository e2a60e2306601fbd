/* eslint-disable no-bitwise -- CRC-32 is defined on bits */
import {memoize} from '../memoize';

/* Each character code of a `byteString` is one byte. */

/**
 * A byte string prepared for appending in constant time. CRC-32 is linear, so
 * the result is the register advanced over as many zero bytes, XOR `remainder`.
 */
export interface CrcBlock {
  /** The advanced value of each of the register's four bytes, 256 entries each. */
  advanceTable: Int32Array;
  remainder: number;
}

export interface Crc32 {
  appendBytes(byteString: string): void;
  appendBlock(block: CrcBlock): void;
  getChecksum(): number;
}

const BYTE_TABLE = Int32Array.from({length: 256}, (_, byte) => {
  let remainder = byte;
  for (let bit = 0; bit < 8; bit++) {
    remainder = (remainder >>> 1) ^ (remainder & 1 ? 0xedb88320 : 0);
  }
  return remainder;
});

function advanceRegister(register: number, byteString: string): number {
  for (let index = 0; index < byteString.length; index++) {
    register =
      BYTE_TABLE[(register ^ byteString.charCodeAt(index)) & 0xff] ^
      (register >>> 8);
  }
  return register;
}

const getAdvanceTable = memoize((byteCount: number) => {
  const zeros = '\0'.repeat(byteCount);
  return Int32Array.from({length: 1024}, (_, index) =>
    advanceRegister((index & 0xff) << (8 * (index >> 8)), zeros),
  );
});

export function createCrcBlock(byteString: string): CrcBlock {
  return {
    advanceTable: getAdvanceTable(byteString.length),
    remainder: advanceRegister(0, byteString),
  };
}

export function createCrc32(): Crc32 {
  let register = -1;
  return {
    appendBytes(byteString) {
      register = advanceRegister(register, byteString);
    },
    appendBlock({advanceTable, remainder}) {
      register =
        remainder ^
        advanceTable[register & 0xff] ^
        advanceTable[256 + ((register >> 8) & 0xff)] ^
        advanceTable[512 + ((register >> 16) & 0xff)] ^
        advanceTable[768 + (register >>> 24)];
    },
    getChecksum: () => ~register >>> 0,
  };
}
