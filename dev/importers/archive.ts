import {BlobReader, ZipReader} from '@zip.js/zip.js';
import {FileFault} from './imported';
import type {ByteFeed} from './xml';

function damaged(error: unknown): never {
  throw error instanceof FileFault
    ? error
    : new FileFault(
        'is a zip archive that is cut short or damaged. Copy or export it again.',
        {cause: error},
      );
}

/** The archive's files by path, less those that macOS adds. Each is unpacked as it is read. */
export async function openArchive(file: Blob): Promise<[string, ByteFeed][]> {
  const archive = new ZipReader(new BlobReader(file), {
    useWebWorkers: false,
    checkSignature: true,
  });
  const entries = await archive.getEntries().catch(damaged);
  return entries.flatMap((entry): [string, ByteFeed][] => {
    // Windows PowerShell writes paths with backslashes.
    const path = entry.filename.replaceAll('\\', '/');
    return entry.directory || path.startsWith('__MACOSX/')
      ? []
      : [[path, sink => entry.getData(sink).catch(damaged)]];
  });
}
