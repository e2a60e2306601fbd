import {strFromU8, strToU8} from 'fflate';
import {createCrc32, createCrcBlock, type CrcBlock} from './crc32';
import {createHuffmanBlock} from './huffmanBlock';

/*
 * A DEFLATE encoder whose caller names the strings that repeat. A general
 * compressor spends most of a worksheet's time searching for them, which is
 * slow on an engine with no JIT.
 */

/** ASCII text that is written many times. Use each phrase with one writer only. */
export interface Phrase {
  text: string;
  crcBlock: CrcBlock;
  /** The uncompressed offset of its latest occurrence. */
  lastOffset: number | undefined;
}

export interface DeflateResult {
  data: Uint8Array<ArrayBuffer>;
  /** The length and CRC-32 of the uncompressed bytes. */
  size: number;
  crc: number;
}

export interface DeflateWriter {
  /** Encodes `text` as UTF-8. */
  writeText(text: string): void;
  /** Faster than `writeText`, for text known to be ASCII. */
  writeAscii(text: string): void;
  writePhrase(phrase: Phrase): void;
  finish(): DeflateResult;
}

export function createPhrase(text: string): Phrase {
  return {text, crcBlock: createCrcBlock(text), lastOffset: undefined};
}

export function createDeflateWriter(): DeflateWriter {
  const {writeLiterals, writeMatch, finishBlock} = createHuffmanBlock();
  const {appendBytes, appendBlock, getChecksum} = createCrc32();
  let size = 0;

  function writeBytes(byteString: string): void {
    writeLiterals(byteString);
    appendBytes(byteString);
    size += byteString.length;
  }

  return {
    writeText: text => writeBytes(strFromU8(strToU8(text), true)),
    writeAscii: writeBytes,
    writePhrase(phrase) {
      const {text, lastOffset} = phrase;
      phrase.lastOffset = size;
      if (
        lastOffset !== undefined &&
        writeMatch(text.length, size - lastOffset)
      ) {
        appendBlock(phrase.crcBlock);
        size += text.length;
      } else {
        writeBytes(text);
      }
    },
    finish: () => ({data: finishBlock(), size, crc: getChecksum()}),
  };
}
