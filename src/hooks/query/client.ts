import {QueryClient} from '@tanstack/react-query';
import type {Core} from '../../data/core';
import {CORE_KEY} from '../useCoreQuery';

export function createQueryClient(): QueryClient {
  // Offline, react-query would hold a change back and send it later by itself.
  const client = new QueryClient({
    defaultOptions: {mutations: {networkMode: 'always'}},
  });
  client.setQueryDefaults([CORE_KEY], {
    networkMode: 'always',
    staleTime: Infinity,
    retry: false,
    structuralSharing: false,
  });
  return client;
}

/** Reloads what is on screen after any change, once for a burst of them. Returns the call that stops it. */
export function reloadOnChange(client: QueryClient, core: Core): () => void {
  const filter = {queryKey: [CORE_KEY]};
  let timer: ReturnType<typeof setTimeout> | undefined;
  return core.subscribe(() => {
    clearTimeout(timer);
    // A first load that is under way would otherwise finish with what was true before.
    timer = setTimeout(
      () =>
        void client
          .cancelQueries(filter)
          .then(() => client.invalidateQueries(filter)),
      0,
    );
  });
}
