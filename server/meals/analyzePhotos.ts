import {setMaxListeners} from 'node:events';
import {isDefined} from '../../src/lib/collections';
import type {MealAnalysis} from '../../src/models/meal';
import {HttpError} from '../errors';
import type {OcrPool} from './labels/ocrPool';
import type {PhotoResult} from './labels/readPhoto';
import {createUnsupportedPhotoError, validatePhoto} from './validatePhoto';

export interface LabelAnalysis extends MealAnalysis {
  /** A JPEG of each photo that showed no label, by the photo's index. */
  plateImages: Map<number, Buffer>;
}

/** A photo that is unfinished when `signal` aborts counts as unread. If none finished, it throws a 503. */
export async function readLabels(
  uploads: readonly Buffer[],
  pool: OcrPool,
  signal: AbortSignal,
): Promise<LabelAnalysis> {
  await Promise.all(uploads.map(validatePhoto));
  setMaxListeners(0, signal);

  async function readUpload(upload: Buffer): Promise<PhotoResult | undefined> {
    try {
      return await pool.readPhoto(upload, signal);
    } catch (error) {
      if (signal.aborted) {
        return undefined;
      }
      throw error;
    }
  }

  const results = await Promise.all(uploads.map(readUpload));
  const corruptIndex = results.findIndex(result => result?.kind === 'corrupt');
  if (corruptIndex >= 0) {
    throw createUnsupportedPhotoError(corruptIndex);
  }
  if (!results.some(isDefined)) {
    throw new HttpError('unavailable', 'No photo was read before the deadline');
  }
  return {
    items: results.flatMap(result =>
      result?.kind === 'label' ? result.item : [],
    ),
    unmatched: [],
    unreadPhotos: results.flatMap((result, index) =>
      result?.kind === 'label' ? [] : index,
    ),
    plateImages: new Map(
      results.flatMap((result, index) =>
        result?.kind === 'noLabel' ? [[index, result.jpeg] as const] : [],
      ),
    ),
  };
}
