import {strToU8, Zip, ZipDeflate} from 'fflate';
import {sum} from '../stats';

/** Compression takes most of a workbook's time; a higher level or a larger hash table saves few bytes. */
const DEFLATE_OPTIONS = {level: 1, mem: 4} as const;

/** Appends `text` as UTF-8. `isFinal` closes the entry. */
export type EntryWriter = (text: string, isFinal?: boolean) => void;

interface ZipWriter {
  openEntry(path: string): EntryWriter;
  /** Every entry must be closed first. */
  finishArchive(): Uint8Array;
}

function concatBytes(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sum(chunks.map(({length}) => length)));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Compresses entries as they are written, so only compressed bytes stay in memory. */
export function createZipWriter(): ZipWriter {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    chunks.push(chunk);
  });
  return {
    openEntry(path) {
      const entry = new ZipDeflate(path, DEFLATE_OPTIONS);
      zip.add(entry);
      return (text, isFinal) => entry.push(strToU8(text), isFinal);
    },
    finishArchive() {
      zip.end();
      return concatBytes(chunks);
    },
  };
}
