import {get, set} from 'idb-keyval';
import {FileFault, type Imported} from '../importers/imported';

export interface DroppedFile extends Imported {
  name: string;
  /** Differs for another file of the same name. */
  id: string;
}

/** Keeps the file in the browser, for `openDroppedFile` after any reload. */
export function keepDroppedFile(file: File): Promise<void> {
  return set(`file/${file.name}`, file);
}

export async function openDroppedFile(
  name: string,
  zone: string,
): Promise<DroppedFile> {
  const file = await get<File>(`file/${name}`);
  if (!file) {
    throw new FileFault(`${name} is not in this browser. Drop it in again.`);
  }
  const {importFile} = await import('../importers/importFile');
  return {
    ...(await importFile(file, {zone})),
    name,
    id: [name, file.size, file.lastModified].join('-'),
  };
}
