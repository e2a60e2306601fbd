import {openAsBlob, statSync} from 'node:fs';
import {basename} from 'node:path';
import {FileFault, type Imported} from './imported';
import {importFile} from './importFile';

/** `importFile` for a file on disk. */
export async function importPath(
  path: string,
  options?: {zone?: string},
): Promise<Imported> {
  if (!statSync(path, {throwIfNoEntry: false})?.isFile()) {
    throw new FileFault(`There is no file at ${path}.`);
  }
  const file = Object.assign(await openAsBlob(path), {name: basename(path)});
  return importFile(file, options);
}
