// Each hook takes `params`; `live`, the events that make it refetch; `keep`, to save it on the
// phone for use offline; and any other react-query option. Its key is `[path, params]`.
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useSession } from '../store/SessionContext.js';

const LARGEST_PAGE = 200;

function useRead(path, { params = {}, live, keep, ...options }) {
  const { api } = useSession();
  // A screen out of sight asks for nothing, and catches up when it comes back.
  const subscribed = useIsFocused();
  return {
    get: async (paging) => (await api.get(path, { params: { ...params, ...paging } })).data,
    options: { queryKey: [path, params], meta: { live, keep }, subscribed, ...options },
  };
}

export function useResource(path, settings = {}) {
  const { get, options } = useRead(path, settings);
  return useQuery({ queryFn: () => get(), ...options });
}

const joinPages = ({ pages }) => pages.flatMap((page) => page.items);

/** A long list. Its `data` is the items of the pages loaded so far. */
export function usePagedList(path, settings = {}) {
  const { get, options } = useRead(path, settings);
  return useInfiniteQuery({
    queryFn: ({ pageParam }) => get({ cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: joinPages,
    ...options,
    queryKey: [...options.queryKey, 'paged'],
  });
}

/** A short list, such as teams or statuses. Its `data` is every item. */
export function useWholeList(path, settings = {}) {
  const { get, options } = useRead(path, settings);
  async function itemsFrom(cursor) {
    const { items, nextCursor } = await get({ limit: LARGEST_PAGE, cursor });
    return nextCursor ? [...items, ...(await itemsFrom(nextCursor))] : items;
  }
  return useQuery({ queryFn: () => itemsFrom(null), ...options });
}
