import {setMaxListeners} from 'node:events';
import sharp from 'sharp';
import {isDefined} from '../../src/lib/collections';
import type {MealAnalysis, MealItem} from '../../src/models/meal';
import {HttpError} from '../errors';
import type {OcrPool} from './labels/ocrPool';
import {readLabel} from './labels/readLabel';
import {createUnsupportedPhotoError, validatePhoto} from './validatePhoto';

const DECODED_SIZE_PX = 2000;

/** Validates `uploads`, and returns each as an upright, opaque PNG of bounded size, without metadata. */
export async function decodePhotos(
  uploads: readonly Buffer[],
): Promise<Buffer[]> {
  await Promise.all(uploads.map(validatePhoto));
  const photos: Buffer[] = [];
  // One at a time, because decoding shares libuv's thread pool with other routes.
  for (const [index, upload] of uploads.entries()) {
    const image = sharp(upload)
      .autoOrient()
      .resize(DECODED_SIZE_PX, DECODED_SIZE_PX, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({background: 'white'})
      .png({compressionLevel: 0});
    photos.push(
      await image
        .toBuffer()
        .catch(() => Promise.reject(createUnsupportedPhotoError(index))),
    );
  }
  return photos;
}

/** A photo that is unfinished when `signal` aborts counts as unread. If none finished, it throws a 503. */
export async function readLabels(
  photos: readonly Buffer[],
  pool: OcrPool,
  signal: AbortSignal,
): Promise<MealAnalysis> {
  setMaxListeners(0, signal);
  let finishedCount = 0;

  async function readPhoto(photo: Buffer): Promise<MealItem | undefined> {
    try {
      const item = await readLabel(photo, png =>
        pool.recogniseText(png, signal),
      );
      finishedCount++;
      return item;
    } catch (error) {
      if (signal.aborted) {
        return undefined;
      }
      throw error;
    }
  }

  const results = await Promise.all(photos.map(readPhoto));
  if (finishedCount === 0) {
    throw new HttpError('unavailable', 'No photo was read before the deadline');
  }
  return {
    items: results.filter(isDefined),
    unmatched: [],
    unreadPhotos: results.flatMap((item, index) => (item ? [] : index)),
  };
}
