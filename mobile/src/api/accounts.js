import { useEffect } from 'react';
import { useSession } from '../store/SessionContext.js';
import { createClient } from './client.js';
import { useResource } from './reads.js';
import { useWrite } from './useWrite.js';

function useEntry(path, form) {
  const { signIn } = useSession();
  return useWrite({ request: (api, input) => api.post(path, input), form, onSuccess: signIn });
}

export const useSignIn = (form) => useEntry('/auth/login', form);
export const useSignUp = (form) => useEntry('/auth/signup', form);
export const useJoin = (form) => useEntry('/auth/join', form);

export const useEntryOptions = () => useResource('/auth/options', { gcTime: 0 });

export async function isPunchlineServer(serverUrl) {
  try {
    return (await createClient({ serverUrl }).get('/health')).data.service === 'punchline';
  } catch {
    return false;
  }
}

/** Keeps the session's person and organisation current. */
export function useProfileSync() {
  const { updateProfile } = useSession();
  const { data } = useResource('/me', { live: ['people.changed', 'organisation.changed'] });
  useEffect(() => {
    if (data) updateProfile(data);
  }, [data, updateProfile]);
}
