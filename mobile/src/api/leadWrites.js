import { MINUTE, toIso } from '@punchline/rules/time';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useOutbox } from '../store/OutboxContext.js';
import { useWrite } from './useWrite.js';

const changes = ['lead.updated', 'reminder.changed'];

/** Changing tens of thousands of leads outlasts the wait for an ordinary call. */
export const MANY_LEADS_MS = 2 * MINUTE;

/** Each write as plain data. One that names its `lead` can wait in the outbox. */
export const leadCalls = {
  create: (lead, body) => ({ action: 'create', lead, method: 'POST', path: '/leads', body }),
  update: (lead, body) => ({
    action: 'update',
    lead,
    method: 'PATCH',
    path: `/leads/${lead.id}`,
    body,
  }),
  note: (lead, body) => ({
    action: 'note',
    lead,
    method: 'POST',
    path: `/leads/${lead.id}/activities`,
    body,
  }),
  call: (lead, body) => ({
    action: 'call',
    lead,
    method: 'POST',
    path: `/leads/${lead.id}/calls`,
    body,
  }),
  remind: (lead, dueAt) => ({
    action: 'remind',
    lead,
    method: 'POST',
    path: '/reminders',
    body: { leadId: lead.id, dueAt },
  }),
  finishReminder: (lead, { id }) => ({
    action: 'finishReminder',
    lead,
    method: 'PATCH',
    path: `/reminders/${id}`,
    body: { done: true },
  }),
  merge: ({ id }, duplicateId) => ({
    method: 'POST',
    path: `/leads/${id}/merge`,
    body: { duplicateId },
  }),
  remove: ({ id }) => ({ method: 'DELETE', path: `/leads/${id}` }),
  bulk: (body) => ({ method: 'POST', path: '/leads/bulk', body, timeout: MANY_LEADS_MS }),
};

const asQueued = (call) =>
  call.action === 'remind'
    ? { ...call, body: { ...call.body, queuedAt: toIso(Date.now()) } }
    : call;

async function sendInTurn(api, calls) {
  let answer = {};
  for (const { method, path, body, timeout } of calls) {
    answer = await api.request({ method, url: path, data: body, timeout });
  }
  return answer;
}

/**
 * The one path for lead writes, shaped like a `useWrite` mutation. `toCalls(input)` lists the calls
 * to make. `onDone` gets the last answer, or nothing when the calls went to the outbox.
 */
export function useLeadWrite({ toCalls, onDone, ...options }) {
  const { t } = useTranslation('leads');
  const outbox = useOutbox('leads');
  const lastIds = useRef({});

  // Saving the same thing again after a failure is a repeat, so it keeps its clientId.
  function withClientIds(calls) {
    const earlier = lastIds.current;
    lastIds.current = {};
    return calls.map((call) => {
      const key = JSON.stringify([call.path, call.body]);
      lastIds.current[key] = earlier[key] ?? uuid();
      return { ...call, body: call.body && { clientId: lastIds.current[key], ...call.body } };
    });
  }

  function finish(answer) {
    lastIds.current = {};
    onDone?.(answer);
  }

  function sendLater(calls) {
    const stored = calls
      .map(asQueued)
      .map(({ lead: { id, name, ownerName }, ...call }) =>
        outbox.add({ ...call, lead: { id, name, ownerName }, lane: 'leads', changes }),
      );
    return Promise.all(stored).then(() => finish());
  }

  const write = useWrite({
    request: sendInTurn,
    changes,
    onSuccess: finish,
    otherActions: (calls) =>
      calls.every((call) => call.lead)
        ? [{ label: t('unsent.sendLater'), onPress: () => sendLater(calls) }]
        : [],
    ...options,
  });

  function mutate(input) {
    const calls = withClientIds(toCalls(input));
    // A change must not overtake an earlier one to the same lead.
    if (calls.some((call) => call.lead?.hasQueuedChanges)) sendLater(calls);
    else write.mutate(calls);
  }

  return { mutate, isPending: write.isPending };
}
