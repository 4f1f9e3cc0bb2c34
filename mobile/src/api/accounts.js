import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useLanguage } from '../store/LanguageContext.js';
import { useSession } from '../store/SessionContext.js';
import { createClient, refusalOf } from './client.js';
import { refreshQueries } from './queryClient.js';
import { useResource } from './reads.js';
import { useWrite } from './useWrite.js';

function useEntry(path, form, remember) {
  const { signIn } = useSession();
  const [clientId] = useState(() => uuid());
  return useWrite({
    request: (api, input) => api.post(path, { ...input, clientId }),
    form,
    onSuccess: (session, input) => signIn({ ...session, ...remember?.(input) }),
  });
}

export const useSignIn = (form) => useEntry('/auth/login', form);
export const useSignUp = (form) => useEntry('/auth/signup', form);
export const useJoin = (form) => useEntry('/auth/join', form, ({ code }) => ({ joinedWith: code }));
export const useResetPassword = (form) => useEntry('/auth/reset', form);

export const useRequestReset = (options) =>
  useWrite({ request: (api, input) => api.post('/auth/forgot', input), ...options });

/** What this server offers: `{ signUpOpen, mailsCodes, mailsInvites }`. */
export const useServerOptions = () => useResource('/auth/options', { gcTime: 0 });

export async function isPunchlineServer(serverUrl) {
  const answer = await createClient({ serverUrl })
    .get('/health')
    .then(({ data }) => data, refusalOf);
  return answer?.service === 'punchline';
}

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
