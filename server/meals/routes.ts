import {createHash, randomUUID} from 'node:crypto';
import multipart from '@fastify/multipart';
import {
  analysisResponseSchema,
  MAX_MEAL_PHOTOS,
  mealCapabilitiesSchema,
  type AnalysisResponse,
} from '../../src/models/meal';
import {HOUR_MS, SECOND_MS} from '../../src/models/time';
import type {Api, ServerContext} from '../context';
import type {Account} from '../database/tables';
import {HttpError} from '../errors';
import {chargeCredit, requireCredit} from '../premium/ledger';
import {consumeRateLimit} from '../rateLimit';
import {readLabels, type LabelAnalysis} from './analyzePhotos';
import {createOcrPool} from './labels/ocrPool';
import {readPlates} from './readPlates';
import {mealInputSchema, MULTIPART_OPTIONS, readMultipartBody} from './request';
import {analyzeText} from './text/analyzeText';

/** Counted from the start of the request, upload included. The app gives up at 20 s. */
const DEFAULT_DEADLINE_MS = 17 * SECOND_MS;
/** The part of the deadline that OCR leaves to the model, if there is one. */
const MODEL_RESERVE_MS = 7 * SECOND_MS;
const MAX_PENDING_PHOTOS = 2 * MAX_MEAL_PHOTOS;

const TEXT_RATE_LIMIT = {name: 'mealText', maxCount: 300, windowMs: HOUR_MS};
const PHOTO_RATE_LIMIT = {name: 'mealPhotos', maxCount: 60, windowMs: HOUR_MS};

interface PlateRequest {
  account: Account;
  requestKey: string;
  uploads: readonly Buffer[];
  signal: AbortSignal;
}

/** Has the model read the photos that showed no label. It costs a credit only if that gives an item. */
async function addPlateItems(
  context: ServerContext,
  {plateImages, ...labels}: LabelAnalysis,
  {account, requestKey, uploads, signal}: PlateRequest,
): Promise<AnalysisResponse> {
  if (!context.model || plateImages.size === 0) {
    return {...labels, creditsUsed: 0};
  }
  const content = uploads
    .reduce((hash, upload) => hash.update(upload), createHash('sha256'))
    .digest('hex');
  let plates: Awaited<ReturnType<typeof readPlates>> | undefined;
  try {
    await requireCredit(context, account, {requestKey, content});
    plates = await readPlates(context.model, [...plateImages.values()], signal);
  } catch (cause) {
    // Labels are free, so those that were read are returned even if the plates are not.
    if (labels.items.length === 0) {
      throw cause instanceof HttpError
        ? cause
        : new HttpError('unavailable', 'The plate photos were not read', {
            cause,
          });
    }
  }
  if (!plates || plates.items.length === 0) {
    return {...labels, creditsUsed: 0};
  }
  return {
    items: [...labels.items, ...plates.items],
    unmatched: plates.unmatched,
    unreadPhotos: labels.unreadPhotos.filter(index => !plateImages.has(index)),
    creditsUsed: 1,
    profile: await chargeCredit(context, account.id, {requestKey, content}),
  };
}

export async function addMealRoutes(
  api: Api,
  context: ServerContext,
): Promise<void> {
  const pool = createOcrPool();
  let pendingPhotoCount = 0;
  api.addHook('onClose', async () => pool.close());
  await api.register(multipart, MULTIPART_OPTIONS);

  api.get(
    '/meals/capabilities',
    {
      schema: {
        summary: 'Tell what this server can read in a photo',
        response: {200: mealCapabilitiesSchema},
      },
    },
    () => ({readsPlates: context.model !== undefined}),
  );

  api.post(
    '/meals/analyze',
    {
      schema: {
        summary:
          'Find the foods in a line of text, or in photos sent as multipart files',
        consumes: ['application/json', 'multipart/form-data'],
        body: mealInputSchema,
        response: {200: analysisResponseSchema},
      },
      async preValidation(request) {
        const limit = request.isMultipart()
          ? PHOTO_RATE_LIMIT
          : TEXT_RATE_LIMIT;
        await consumeRateLimit(context, limit, request.account.id);
        if (request.isMultipart()) {
          request.body = await readMultipartBody(request);
        }
      },
    },
    async ({account, body}, reply) => {
      const {
        text = '',
        dialect,
        photos: uploads,
        requestKey = randomUUID(),
      } = body;
      if (!uploads) {
        return {...analyzeText(text, dialect), creditsUsed: 0};
      }
      if (pendingPhotoCount + uploads.length > MAX_PENDING_PHOTOS) {
        throw new HttpError('unavailable', 'The photo queue is full', {
          retryAfterS: 10,
        });
      }
      const createDeadline = (deadlineMs: number): AbortSignal =>
        AbortSignal.timeout(
          Math.max(0, Math.round(deadlineMs - reply.elapsedTime)),
        );
      const {photoDeadlineMs = DEFAULT_DEADLINE_MS} = context;
      const signal = createDeadline(photoDeadlineMs);
      const ocrSignal = context.model
        ? createDeadline(photoDeadlineMs - MODEL_RESERVE_MS)
        : signal;
      pendingPhotoCount += uploads.length;
      try {
        const labels = await readLabels(uploads, pool, ocrSignal);
        return await addPlateItems(context, labels, {
          account,
          requestKey,
          uploads,
          signal,
        });
      } finally {
        pendingPhotoCount -= uploads.length;
      }
    },
  );
}
