import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useLanguage } from '../store/LanguageContext.js';
import { useSession } from '../store/SessionContext.js';
import { refreshQueries } from './queryClient.js';
import { useResource } from './reads.js';

/** Everything was read for one scope and in one language, so a change of either outdates it all. */
function useRefreshOnNewView() {
  const { scopeKey } = useSession();
  const { language } = useLanguage();
  const queryClient = useQueryClient();
  const view = `${scopeKey} ${language}`;
  const shown = useRef(view);
  useEffect(() => {
    if (shown.current !== view) refreshQueries(queryClient);
    shown.current = view;
  }, [view, queryClient]);
}

/** Keeps the session's person and organisation current, and tells the server the app's language. */
export function useProfileSync() {
  const { api, updateProfile } = useSession();
  const { language } = useLanguage();
  const { data, dataUpdatedAt } = useResource('/me', {
    live: ['people.changed', 'organisation.changed'],
  });

  useEffect(() => {
    if (data) updateProfile(data);
  }, [data, updateProfile]);

  const isLanguageKnown = !data || data.user.language === language;
  useEffect(() => {
    // A failure is put right the next time that the profile is read.
    if (!isLanguageKnown) api.patch('/me', { language }).catch(() => {});
  }, [api, language, isLanguageKnown, dataUpdatedAt]);

  useRefreshOnNewView();
}
