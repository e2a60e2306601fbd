import {openAsBlob, statSync} from 'node:fs';
import {basename} from 'node:path';
import {FileFault, type Imported} from './imported';
import {importFile} from './importFile';

/** `importFile` for a file on disk. */
export async function importPath(
  path: string,
  options?: {zone?: string},
): Promise<Imported> {
  const stats = statSync(path, {throwIfNoEntry: false});
  if (stats?.isDirectory()) {
    throw new FileFault(
      `${path} is a directory. Name the export’s zip, or the export.xml inside it.`,
    );
  }
  if (!stats?.isFile()) {
    throw new FileFault(`There is no file at ${path}.`);
  }
  const file = Object.assign(await openAsBlob(path), {name: basename(path)});
  return importFile(file, options);
}
