import { SECOND } from '@punchline/rules/time';
import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { rememberEvent } from '../api/clock.js';
import { refreshQueries } from '../api/queryClient.js';
import { showToast } from '../components/ui/toast.js';
import { useOnResume } from '../hooks/useOnResume.js';
import { CLOCK_LANE } from '../outbox/clockTap.js';
import { createOutbox } from '../outbox/outbox.js';
import { useServices } from './ServicesContext.js';
import { useSession } from './SessionContext.js';

const RETRY_INTERVAL = 15 * SECOND;
const OutboxContext = createContext(null);

export function OutboxProvider({ children }) {
  const { storage } = useServices();
  const { accountKey, api } = useSession();
  const { t } = useTranslation('outbox');
  const queryClient = useQueryClient();
  const outbox = useMemo(() => createOutbox({ storage, accountKey }), [storage, accountKey]);

  useEffect(() => {
    const disconnect = outbox.connect({
      api,
      onUnsaved: () => showToast({ message: t('unsaved'), tone: 'danger' }),
      async onAnswer(entry, record) {
        if (record && entry.lane === CLOCK_LANE) await rememberEvent(queryClient, record);
        refreshQueries(queryClient, entry.changes);
      },
    });
    const stopWatching = onlineManager.subscribe((online) => online && outbox.drain());
    const timer = setInterval(outbox.drain, RETRY_INTERVAL);
    outbox.drain();
    return () => {
      clearInterval(timer);
      stopWatching();
      disconnect();
    };
  }, [outbox, api, queryClient, t]);
  useOnResume(outbox.drain);

  return <OutboxContext value={outbox}>{children}</OutboxContext>;
}

/** The signed-in person's outbox. `entries` are those of one lane, or of all, oldest first. */
export function useOutbox(lane) {
  const outbox = use(OutboxContext);
  const all = useSyncExternalStore(outbox.subscribe, outbox.entries);
  return useMemo(
    () => ({ ...outbox, entries: all.filter((entry) => !lane || entry.lane === lane) }),
    [outbox, all, lane],
  );
}
