import sharp from 'sharp';
import {
  MAX_PHOTO_BYTES,
  MAX_PHOTO_MB,
  MAX_PHOTO_MEGAPIXELS,
} from '../../src/models/meal';
import {HttpError} from '../errors';

/** Tested against the first bytes as Latin-1, so that no other format reaches a decoder. */
// eslint-disable-next-line no-control-regex
const SUPPORTED_SIGNATURE = /^(\xff\xd8\xff|\x89PNG\r\n\x1a\n|RIFF[^]{4}WEBP)/;
const SIGNATURE_BYTES = 12;

export function createUnsupportedPhotoError(index: number): HttpError {
  return new HttpError(
    'unsupportedMediaType',
    `Photo ${index + 1} is not an intact JPEG, PNG or WebP image`,
    {field: `photos.${index}`},
  );
}

/** Reads only the header. Throws a 413 or 415 that names the photo by `index`. */
export async function validatePhoto(
  photo: Buffer,
  index: number,
): Promise<void> {
  const createSizeError = (limit: string): HttpError =>
    new HttpError('tooLarge', `Photo ${index + 1} exceeds ${limit}`, {
      field: `photos.${index}`,
    });
  if (photo.length > MAX_PHOTO_BYTES) {
    throw createSizeError(`${MAX_PHOTO_MB} MB`);
  }
  const metadata =
    SUPPORTED_SIGNATURE.test(photo.toString('latin1', 0, SIGNATURE_BYTES)) &&
    (await sharp(photo, {limitInputPixels: false})
      .metadata()
      .catch(() => undefined));
  if (!metadata) {
    throw createUnsupportedPhotoError(index);
  }
  if (metadata.width * metadata.height > MAX_PHOTO_MEGAPIXELS * 1_000_000) {
    throw createSizeError(`${MAX_PHOTO_MEGAPIXELS} megapixels`);
  }
}
