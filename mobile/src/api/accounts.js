import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useSession } from '../store/SessionContext.js';
import { createClient, refusalOf } from './client.js';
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
