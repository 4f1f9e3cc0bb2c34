import { DAY } from '@punchline/rules/time';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { onlineManager, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useMemo } from 'react';
import { createQueryClient } from '../api/queryClient.js';
import { useServices } from './ServicesContext.js';
import { useSession } from './SessionContext.js';

const CACHE_KEY = 'punchline.cache';
// Android gives an app 6 MB of this storage, and a clock tap must always fit beside the cache.
const MAX_CACHE_CHARACTERS = 600_000;

function serializeNewest({ clientState, ...envelope }) {
  let room = MAX_CACHE_CHARACTERS;
  const queries = [...clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    // A failed call's error holds its token, which belongs in the secure store alone.
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }))
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...envelope, clientState: { mutations: [], queries } });
}

// Reading the saved cache is quicker than drawing a screen without it first.
const AfterRestore = ({ children }) => (useIsRestoring() ? null : children);

/** Gives each account its own cache. A saved cache is dropped as soon as the account changes. */
export default function QueryProvider({ children }) {
  const { storage, watchNetwork } = useServices();
  const { accountKey } = useSession();

  useEffect(() => watchNetwork((online) => onlineManager.setOnline(online)), [watchNetwork]);

  const persister = useMemo(
    () => createAsyncStoragePersister({ storage, key: CACHE_KEY, serialize: serializeNewest }),
    [storage],
  );
  const cache = useMemo(
    () => ({
      client: createQueryClient(),
      persistOptions: {
        persister,
        buster: accountKey ?? '',
        maxAge: 30 * DAY,
        dehydrateOptions: {
          shouldDehydrateQuery: (query) => query.meta?.keep && query.state.data !== undefined,
        },
      },
    }),
    [accountKey, persister],
  );

  return (
    <PersistQueryClientProvider key={accountKey} {...cache}>
      <AfterRestore>{children}</AfterRestore>
    </PersistQueryClientProvider>
  );
}
