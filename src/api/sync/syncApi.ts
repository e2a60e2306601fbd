import {z} from 'zod';
import {memoize} from '../../lib/memoize';
import {
  createBatchSchema,
  createPageSchema,
  type SyncArea,
  type SyncBatch,
  type SyncPage,
} from '../../models/sync';
import type {ApiClient} from '../client';

const getPageSchema = memoize((area: SyncArea) =>
  createPageSchema(createBatchSchema(area)),
);

export function fetchChanges(
  client: ApiClient,
  area: SyncArea,
  after: number,
): Promise<SyncPage> {
  return client.sendRequest(
    {method: 'GET', path: `/${area}`, query: {after}},
    getPageSchema(area),
  );
}

export async function putChanges(
  client: ApiClient,
  area: SyncArea,
  records: SyncBatch,
): Promise<void> {
  await client.sendRequest(
    {method: 'PUT', path: `/${area}`, body: {records}},
    z.unknown(),
  );
}
