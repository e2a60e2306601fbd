import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import type {Query, QueryClient} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import type {Core} from '../../data/core';
import {DAY_MS} from '../../models/time';

const CACHE_NAMESPACE = 'serverQueries';
const FORMAT_VERSION = '1';
const MAX_AGE_MS = 30 * DAY_MS;

function shouldPersist({meta, state}: Query): boolean {
  return meta?.isPersisted === true && state.data !== undefined;
}

/** Keeps persisted server queries in the encrypted cache. Returns the function that stops it. */
export function persistServerQueries(
  queryClient: QueryClient,
  {cache}: Core,
): () => void {
  const persister = createAsyncStoragePersister({
    storage: {
      getItem: async name =>
        (await cache.read<string>(CACHE_NAMESPACE, [name]))[0],
      setItem: (name, value) =>
        cache.write([{folder: CACHE_NAMESPACE, name, value}]),
      removeItem: name => cache.remove(CACHE_NAMESPACE, [name]),
    },
  });
  const options = {queryClient, persister, buster: FORMAT_VERSION};
  void persistQueryClientRestore({
    ...options,
    maxAge: MAX_AGE_MS,
    hydrateOptions: {defaultOptions: {queries: {gcTime: Infinity}}},
  });
  // The library's own subscription would write after every local query too.
  return queryClient.getQueryCache().subscribe(({type, query}) => {
    const hasChanged = type === 'updated' || type === 'removed';
    if (hasChanged && shouldPersist(query as Query)) {
      void persistQueryClientSave({
        ...options,
        dehydrateOptions: {shouldDehydrateQuery: shouldPersist},
      });
    }
  });
}
