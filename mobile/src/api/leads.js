import { MINUTE } from '@punchline/rules/time';
import { keepPreviousData, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useOnline } from '../hooks/useOnline.js';
import { filterLeads, withQueuedChanges } from '../outbox/queuedLeads.js';
import { useOutbox } from '../store/OutboxContext.js';
import { useSession } from '../store/SessionContext.js';
import { isTemporary } from './client.js';
import { usePagedList, useResource } from './reads.js';

// A lead shows its next reminder and its owner's name, and a change of team changes who sees it.
const live = ['lead.updated', 'reminder.changed', 'status.changed', 'people.changed'];
export const ATTENTION_EVENTS = [...live, 'leave.reviewed', 'attention.changed'];
const DUPLICATES = '/leads/duplicates';
const DUPLICATE_CHECK_MS = 2000;
const LATER_PAGE = 200;

const itemsOf = (page) => page.items;
const liveFor = (filters) => (filters.attention ? ATTENTION_EVENTS : live);

/** The phone's copy of the person's own leads. The server sends it again only when it changed. */
export function useOwnLeads() {
  const { api, user } = useSession();
  const { data } = useResource('/leads/own', {
    live,
    keep: true,
    async queryFn({ client, queryKey }) {
      const saved = client.getQueryData(queryKey);
      const answer = await api.get('/leads/own', { params: { version: saved?.version } });
      return { ...saved, ...answer.data };
    },
  });
  return useMemo(
    () =>
      data && {
        complete: data.complete,
        items: data.items
          .map((lead) => ({ ...lead, ownerId: user.id, ownerName: user.name }))
          .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
      },
    [data, user.id, user.name],
  );
}

export function useLeadPages(filters, options) {
  const { api } = useSession();
  return usePagedList('/leads', {
    params: filters,
    // A change refetches each loaded page in turn, so after a quick first one they are few and large.
    async queryFn({ pageParam: cursor }) {
      const params = cursor ? { ...filters, cursor, limit: LATER_PAGE } : filters;
      return (await api.get('/leads', { params })).data;
    },
    live: liveFor(filters),
    placeholderData: keepPreviousData,
    // Each pause in typing makes a query, and few are wanted twice.
    ...(filters.q && { gcTime: MINUTE }),
    ...options,
  });
}

/**
 * The leads that match, with unsent changes in place. Until the server answers they may come from
 * the phone's copy, and `savedCopy` is that copy once the server has proved out of reach.
 */
export function useLeads(filters) {
  const { isManager } = useSession();
  const query = useLeadPages(filters);
  const own = useOwnLeads();
  const { entries } = useOutbox('leads');
  const isOnline = useOnline();

  const hasFailed = query.isError && isTemporary(query.error);
  const isCutOff = hasFailed || !isOnline;
  const isWaiting = !query.data || query.isPlaceholderData;
  const isWholeScope = !isManager && own?.complete;
  const wantsCopy = isWholeScope ? isWaiting || hasFailed : isWaiting && isCutOff;

  const { items, isCopy } = useMemo(() => {
    const copy = own && wantsCopy && filterLeads(withQueuedChanges(own.items, entries), filters);
    if (copy) return { items: copy, isCopy: true };
    const leads = withQueuedChanges(query.data ?? [], entries);
    const belongs = (lead) => !lead.isUnsent || filterLeads([lead], filters)?.length > 0;
    return { items: leads.filter(belongs), isCopy: false };
  }, [own, wantsCopy, query.data, entries, filters]);

  return {
    items,
    query: isCopy ? { data: items } : query,
    savedCopy: isCopy && isCutOff ? own : null,
  };
}

export const useLeadCount = (filters, options) =>
  useResource('/leads/count', { params: filters, live: liveFor(filters), ...options });

/** One lead with its unsent changes. It shows at once from a list, and offline from the copy. */
export function useLead(id) {
  const queryClient = useQueryClient();
  const query = useResource(`/leads/${encodeURIComponent(id)}`, { live, enabled: Boolean(id) });
  const own = useOwnLeads();
  const { entries } = useOutbox('leads');
  const isThis = (lead) => Boolean(id) && (lead.id === id || lead.clientId === id);
  const inAList = () =>
    queryClient
      .getQueriesData({ queryKey: ['/leads'] })
      .flatMap(([, list]) => list?.pages?.flatMap(itemsOf) ?? [])
      .find(isThis);
  const known = query.data ?? own?.items.find(isThis) ?? inAList();
  const data = withQueuedChanges(known ? [known] : [], entries).find(isThis);
  return { data, error: data?.isUnsent ? null : query.error, refetch: query.refetch };
}

export const useTimeline = (lead) =>
  usePagedList(`/leads/${lead.id}/activities`, {
    params: { limit: 20 },
    live,
    keep: true,
    enabled: !lead.isUnsent,
  });

/** Other leads in scope with this `phone` or `email`. */
export const useDuplicates = (contact) =>
  useResource(DUPLICATES, {
    params: contact,
    live,
    select: itemsOf,
    enabled: Boolean(contact.phone || contact.email),
  }).data ?? [];

/** A check that fails finds none, so that it never stands in the way of a save. */
export const fetchDuplicates = (api, contact) =>
  api.get(DUPLICATES, { params: contact, timeout: DUPLICATE_CHECK_MS }).then(
    (answer) => answer.data.items,
    () => [],
  );
