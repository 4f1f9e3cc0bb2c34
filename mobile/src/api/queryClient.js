import { DAY, MINUTE } from '@punchline/rules/time';
import { QueryClient } from '@tanstack/react-query';
import { isTemporary } from './client.js';

// A network that looks offline may still reach our server, so calls are always tried.
const networkMode = 'always';

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode,
        staleTime: MINUTE,
        gcTime: DAY,
        refetchOnReconnect: true,
        refetchOnWindowFocus: false,
        retry: (failures, error) =>
          failures < 1 && isTemporary(error) && error.code !== 'ECONNABORTED',
      },
      mutations: { networkMode },
    },
  });

/** Refetches the queries that listen for any of these live events, or all of them. */
export function refreshQueries(queryClient, events) {
  const predicate = (query) => !events || events.some((event) => query.meta?.live?.includes(event));
  const refreshes = queryClient
    .getQueryCache()
    .findAll({ predicate })
    .map(async (query) => {
      // An answer under way may be older than the change; cancelling it would starve a slow line.
      if (query.state.fetchStatus === 'fetching') await Promise.allSettled([query.promise]);
      await queryClient.invalidateQueries(
        { queryKey: query.queryKey, exact: true },
        { cancelRefetch: false },
      );
    });
  return Promise.all(refreshes);
}
