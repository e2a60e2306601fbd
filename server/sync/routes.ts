import {z} from 'zod';
import {
  createBatchSchema,
  createPageSchema,
  SYNC_AREAS,
  SYNCED_SCHEMAS,
} from '../../src/models/sync';
import {hashBearerToken} from '../auth/sessions';
import type {Api, ServerContext} from '../context';
import {listChanges} from './listChanges';
import {mergeRecords} from './mergeRecords';

const BODY_LIMIT_BYTES = 1_048_576;

const querySchema = z.object({
  after: z.coerce.number().int().min(0).default(0),
});

/** These routes need no `requireSession`, as `listChanges` checks the token. */
export function addPullRoutes(api: Api, context: ServerContext): void {
  for (const area of SYNC_AREAS) {
    const collections = Object.keys(SYNCED_SCHEMAS[area]);
    const schema = {
      summary: `List changes to ${collections.join(', ')}`,
      querystring: querySchema,
      response: {200: createPageSchema(createBatchSchema(area))},
    };
    api.get(`/${area}`, {schema}, request =>
      listChanges(
        context,
        hashBearerToken(request),
        collections,
        request.query.after,
      ),
    );
  }
}

export function addPushRoutes(api: Api, context: ServerContext): void {
  for (const area of SYNC_AREAS) {
    const schema = {
      summary: `Merge changes to ${Object.keys(SYNCED_SCHEMAS[area]).join(', ')}`,
      body: z.object({records: createBatchSchema(area)}),
      response: {204: z.undefined()},
    };
    const options = {schema, bodyLimit: BODY_LIMIT_BYTES};
    api.put(`/${area}`, options, async ({account, body}, reply) => {
      await mergeRecords(context, account.id, body.records);
      return reply.status(204).send();
    });
  }
}
