import sharp from 'sharp';
import type {MealItem} from '../../../src/models/meal';
import {readLabel, type RecogniseText} from './readLabel';

export type PhotoResult =
  | {kind: 'label'; item: MealItem}
  /** `jpeg` is a small upright copy without metadata, for a model to read. */
  | {kind: 'noLabel'; jpeg: Buffer}
  | {kind: 'corrupt'};

const DECODED_SIZE_PX = 2000;
const MODEL_IMAGE_SIZE_PX = 768;
const RESIZE_OPTIONS = {fit: 'inside', withoutEnlargement: true} as const;

/** Decodes `upload` and reads its nutrition label. Runs in the OCR process. */
export async function readPhoto(
  upload: Buffer,
  recogniseText: RecogniseText,
): Promise<PhotoResult> {
  const png = await sharp(upload)
    .autoOrient()
    .resize(DECODED_SIZE_PX, DECODED_SIZE_PX, RESIZE_OPTIONS)
    .flatten({background: 'white'})
    .png({compressionLevel: 0})
    .toBuffer()
    .catch(() => undefined);
  if (!png) {
    return {kind: 'corrupt'};
  }
  const item = await readLabel(png, recogniseText);
  if (item) {
    return {kind: 'label', item};
  }
  const jpeg = await sharp(png)
    .resize(MODEL_IMAGE_SIZE_PX, MODEL_IMAGE_SIZE_PX, RESIZE_OPTIONS)
    .jpeg()
    .toBuffer();
  return {kind: 'noLabel', jpeg};
}
