import {getFileName} from '../../lib/export/fileName';
import type {ExportFile, ImageContent} from '../../models/export';
import {MINUTE_MS} from '../../models/time';
import type {Core} from '../core';
import {createQueue} from '../tasks';

/** How long a receiving app has to read a shared file. */
const SHARED_FILE_TTL_MS = 30 * MINUTE_MS;

/** The PDF library and the image web view each support one job at a time. */
const enqueueRender = createQueue();

/** The name starts with the creation time, which `deleteExpiredExports` reads. */
export function createDirectoryName(core: Core, jobId: string): string {
  return `${core.now()}-${jobId}`;
}

/** Returns the encoded image as base64. */
export function renderImage(core: Core, image: ImageContent): Promise<string> {
  return enqueueRender(() => core.services.renderer.renderImage(image));
}

/** Renders `file` into a new directory and returns its path. */
export async function writeExportFile(
  core: Core,
  file: ExportFile,
  directoryName: string,
): Promise<string> {
  const {temporaryFiles, renderer} = core.services;
  const {content} = file;
  const directory = await temporaryFiles.createDirectory(directoryName);
  const path = `${directory}/${getFileName(file)}`;
  if ('pages' in content) {
    await enqueueRender(() => renderer.renderPdf(content, path));
  } else if ('svg' in content) {
    await temporaryFiles.writeBase64(path, await renderImage(core, content));
  } else {
    await temporaryFiles.writeFile(path, content.data);
  }
  return path;
}

/** Never rejects: a directory that remains is deleted by the next `deleteExpiredExports`. */
export function deleteExport(core: Core, directoryName: string): Promise<void> {
  return core.services.temporaryFiles
    .deleteDirectory(directoryName)
    .catch(() => undefined);
}

/** Deletes shared files past their TTL, and those of jobs interrupted by process death. Never rejects. */
export async function deleteExpiredExports(core: Core): Promise<void> {
  const names = await core.services.temporaryFiles
    .listDirectories()
    .catch((): string[] => []);
  const expiredNames = names.filter(
    name => Math.abs(core.now() - parseInt(name, 10)) > SHARED_FILE_TTL_MS,
  );
  await Promise.all(expiredNames.map(name => deleteExport(core, name)));
}
