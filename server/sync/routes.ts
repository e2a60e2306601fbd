import {z} from 'zod';
import {
  createBatchSchema,
  createPageSchema,
  SYNC_AREAS,
  SYNCED_SCHEMAS,
} from '../../src/models/sync';
import type {Api, ServerContext} from '../context';
import {listChanges, mergeRecords} from './records';

const BODY_LIMIT_BYTES = 1_048_576;

const querySchema = z.object({
  after: z.coerce.number().int().min(0).default(0),
});

export function addSyncRoutes(api: Api, context: ServerContext): void {
  for (const area of SYNC_AREAS) {
    const collections = Object.keys(SYNCED_SCHEMAS[area]);
    const batchSchema = createBatchSchema(area);

    api.get(
      `/${area}`,
      {
        schema: {
          summary: `List changes to ${collections.join(', ')}`,
          querystring: querySchema,
          response: {200: createPageSchema(batchSchema)},
        },
      },
      ({account, query}) =>
        listChanges(context, account, collections, query.after),
    );

    api.put(
      `/${area}`,
      {
        bodyLimit: BODY_LIMIT_BYTES,
        schema: {
          summary: `Merge changes to ${collections.join(', ')}`,
          body: z.object({records: batchSchema}),
          response: {204: z.undefined()},
        },
      },
      async ({account, body}, reply) => {
        await mergeRecords(context, account.id, body.records);
        return reply.status(204).send();
      },
    );
  }
}
