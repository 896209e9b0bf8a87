import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import { isRefusal } from '../utils/failure.js';
import { boundedQueries, KEPT } from './cacheBounds.js';

const RENEW_FAILED_MS = 10_000;
const FRESH_MS = 30_000;

export function createQueryClient() {
  const queryClient = new QueryClient({
    defaultOptions: {
      // A retry that finds the app offline waits there, and runs when it is back.
      queries: {
        staleTime: FRESH_MS,
        refetchOnWindowFocus: false,
        // What is on show but could not be renewed is asked for again by itself.
        refetchInterval: ({ state }) =>
          Boolean(state.data && state.error && !isRefusal(state.error)) && RENEW_FAILED_MS,
        retry: (failures, error) => error.code === 'offline' && failures < 5,
      },
      // By default a write made offline would be held and sent later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  for (const root of Object.keys(KEPT)) queryClient.setQueryDefaults([root], { gcTime: Infinity });
  return queryClient;
}

/** Gives a function that loads the stored cache. From now on every change is saved. */
export function keepCacheSaved(queryClient, storage) {
  const stored = createAsyncStoragePersister({
    key: 'cache',
    storage: {
      getItem: storage.read,
      setItem: storage.write,
      removeItem: (name) => storage.write(name, null),
    },
    serialize: (saved) => ({
      ...saved,
      clientState: { mutations: [], queries: boundedQueries(saved.clientState.queries) },
    }),
    deserialize: (saved) => saved,
  });
  let savedVersion;
  const persister = {
    ...stored,
    /** It is called at every stir of the cache, and most bring no new data. */
    persistClient(client) {
      const version = client.clientState.queries.map(({ state }) => state.dataUpdatedAt).join();
      if (version !== savedVersion) stored.persistClient(client);
      savedVersion = version;
    },
  };
  // A failed refetch must not drop what was there before.
  const shouldDehydrateQuery = ({ queryKey, state }) => queryKey[0] in KEPT && state.data !== undefined;
  persistQueryClientSubscribe({ queryClient, persister, dehydrateOptions: { shouldDehydrateQuery } });
  return () => persistQueryClientRestore({ queryClient, persister, maxAge: Infinity });
}
