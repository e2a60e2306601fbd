import type {FastifyRequest} from 'fastify';
import {z} from 'zod';
import {requestKeySchema} from '../../src/models/account';
import {
  DIALECTS,
  MAX_MEAL_PHOTOS,
  MAX_MEAL_TEXT_LENGTH,
  MAX_PHOTO_BYTES,
} from '../../src/models/meal';
import {createFieldError, HttpError} from '../errors';
import {validatePhoto} from './validatePhoto';

const PHOTO_COUNT_MESSAGE = `Expected at most ${MAX_MEAL_PHOTOS} photos`;

export const mealInputSchema = z
  .object({
    text: z
      .string()
      .trim()
      .min(1, 'Expected a description of the meal')
      .max(
        MAX_MEAL_TEXT_LENGTH,
        `Expected at most ${MAX_MEAL_TEXT_LENGTH} characters`,
      )
      .optional(),
    dialect: z.enum(DIALECTS).optional(),
    photos: z
      .array(
        z.custom<Buffer>(
          value => Buffer.isBuffer(value),
          'Expected a multipart file',
        ),
      )
      .min(1)
      .max(MAX_MEAL_PHOTOS, PHOTO_COUNT_MESSAGE)
      .optional(),
    /** Without it, a retry can be charged again. */
    requestKey: requestKeySchema.optional(),
  })
  .refine(
    ({text, photos}) => (text === undefined) !== (photos === undefined),
    'Expected either text or photos',
  );

/** A file is cut one byte past the limit, so that `validatePhoto` can name it. */
export const MULTIPART_OPTIONS = {
  throwFileSizeLimit: false,
  limits: {
    fileSize: MAX_PHOTO_BYTES + 1,
    fieldSize: 8 * MAX_MEAL_TEXT_LENGTH,
    parts: 12,
  },
};

/** Collects a multipart body in memory, and stops at the first part that breaks a limit. */
export async function readMultipartBody(
  request: FastifyRequest,
): Promise<object> {
  const fields = new Map<string, unknown>();
  const photos: Buffer[] = [];
  try {
    for await (const part of request.parts()) {
      if (part.type === 'field') {
        fields.set(part.fieldname, part.value);
      } else if (photos.length === MAX_MEAL_PHOTOS) {
        throw createFieldError('photos', PHOTO_COUNT_MESSAGE);
      } else {
        const photo = await part.toBuffer();
        await validatePhoto(photo, photos.length);
        fields.set('photos', photos);
        photos.push(photo);
      }
    }
  } catch (error) {
    // The rest is discarded, so that a client that is still uploading gets to read the refusal.
    request.raw.unpipe().resume();
    throw error instanceof HttpError
      ? error
      : createFieldError('body', 'Malformed multipart data');
  }
  return Object.fromEntries(fields);
}
