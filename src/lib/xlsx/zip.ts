import {Zip, type ZipInputFile} from 'fflate';
import {sum} from '../stats';
import type {DeflateResult} from './deflateWriter';

const DEFLATE_METHOD = 8;

/** Packs already compressed `entries`, keyed by path, into a ZIP archive. */
export function createZip(
  entries: ReadonlyMap<string, DeflateResult>,
): Uint8Array {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    chunks.push(chunk);
  });
  entries.forEach(({data, size, crc}, filename) => {
    const file: ZipInputFile = {
      filename,
      size,
      crc,
      compression: DEFLATE_METHOD,
    };
    zip.add(file);
    file.ondata?.(null, data, true);
  });
  zip.end();

  const archive = new Uint8Array(sum(chunks.map(({length}) => length)));
  let offset = 0;
  for (const chunk of chunks) {
    archive.set(chunk, offset);
    offset += chunk.length;
  }
  return archive;
}
