import type {ExportFile, ImageContent} from '../../models/export';
import type {Core} from '../core';

export interface ImageExportInput {
  kind: 'image';
  /** The image's title and period. */
  name: string;
  image: ImageContent;
}

export async function buildImageFile(
  _core: Core,
  {name, image}: ImageExportInput,
): Promise<ExportFile> {
  return {name, content: image};
}
