import {z} from 'zod';
import {
  imageUploadSchema,
  keptImageListSchema,
  keptImageSchema,
  MAX_IMAGE_BASE64_LENGTH,
} from '../../src/models/keptImage';
import type {Api, ServerContext} from '../context';
import {HttpError} from '../errors';
import {listImages, saveImage} from './images';

const BODY_LIMIT_BYTES = MAX_IMAGE_BASE64_LENGTH + 2000;
const paramsSchema = keptImageSchema.pick({id: true});

const createNotFoundError = (): HttpError =>
  new HttpError('notFound', 'The account has no export with this id');

export function addExportRoutes(api: Api, context: ServerContext): void {
  const {database} = context;

  api.post(
    '/exports',
    {
      bodyLimit: BODY_LIMIT_BYTES,
      schema: {
        summary: 'Keep a chart or goal image',
        body: imageUploadSchema,
        response: {201: keptImageSchema},
      },
    },
    async ({account, body}, reply) =>
      reply.status(201).send(await saveImage(context, account.id, body)),
  );

  api.get(
    '/exports',
    {
      schema: {
        summary: 'List kept images',
        response: {200: keptImageListSchema},
      },
    },
    async ({account}) => ({exports: await listImages(database, account.id)}),
  );

  api.get(
    '/exports/:id',
    {
      schema: {
        summary: 'Download a kept image',
        params: paramsSchema,
        response: {200: {content: {'image/png': {schema: z.unknown()}}}},
      },
    },
    async ({account, params}, reply) => {
      const {png} = await database
        .selectFrom('keptImages')
        .select('png')
        .where('accountId', '=', account.id)
        .where('id', '=', params.id)
        .executeTakeFirstOrThrow(createNotFoundError);
      return reply.type('image/png').send(png);
    },
  );

  api.delete(
    '/exports/:id',
    {
      schema: {
        summary: 'Delete a kept image',
        params: paramsSchema,
        response: {204: z.undefined()},
      },
    },
    async ({account, params}, reply) => {
      await database
        .deleteFrom('keptImages')
        .where('accountId', '=', account.id)
        .where('id', '=', params.id)
        .returning('id')
        .executeTakeFirstOrThrow(createNotFoundError);
      return reply.status(204).send();
    },
  );
}
