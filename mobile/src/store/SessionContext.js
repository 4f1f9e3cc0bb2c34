import { MANAGERS } from '@punchline/rules/roles';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo, useState } from 'react';
import { createClient } from '../api/client.js';
import { useLanguage } from './LanguageContext.js';
import { loadSession, saveSession } from './savedSession.js';
import { useServices } from './ServicesContext.js';

const CLOCK_TAGS = { true: '-u-hc-h23', false: '-u-hc-h12' };
const SessionContext = createContext(null);

export function SessionProvider({ builtInServerUrl, children }) {
  const services = useServices();
  const { locale, uses24hourClock } = useLanguage();
  const language = locale + (CLOCK_TAGS[uses24hourClock] ?? '');
  const [session, setSession] = useState(null);
  const { serverUrl, token } = session ?? {};

  useEffect(() => {
    loadSession(services).then((saved) =>
      setSession(
        builtInServerUrl && builtInServerUrl !== saved.serverUrl
          ? { serverUrl: builtInServerUrl }
          : saved,
      ),
    );
  }, [services, builtInServerUrl]);

  useEffect(() => {
    if (session) saveSession(services, { ...session, carriedOver: undefined });
  }, [services, session]);

  const actions = useMemo(() => {
    // A late answer to an earlier session's call must not touch the current one.
    const changeThisSession = (change) =>
      setSession((current) => (current.token === token ? change(current) : current));
    const onSignedOut = () =>
      changeThisSession(({ user }) => ({ serverUrl, carriedOver: { email: user.email } }));
    const api = createClient({ serverUrl, token, language, onSignedOut });
    return {
      api,
      chooseServer: (url) => setSession({ serverUrl: url }),
      signIn: (answer) => setSession({ serverUrl, ...answer }),
      // A profile that has not changed keeps the same session, so that nothing is drawn again.
      updateProfile: (profile) =>
        changeThisSession((current) => replaceEqualDeep(current, { ...current, ...profile })),
      signOut(invite) {
        // Without a connection the phone still forgets the token, and it lapses on the server.
        api.post('/auth/logout').catch(() => {});
        setSession({ serverUrl, carriedOver: { invite } });
      },
    };
  }, [serverUrl, token, language]);

  const value = useMemo(
    () =>
      session && {
        ...session,
        ...actions,
        accountKey: session.user ? `${session.serverUrl}|${session.user.id}` : null,
        isAdmin: session.user?.role === 'admin',
        isManager: MANAGERS.includes(session.user?.role),
        canChangeServer: !builtInServerUrl,
      },
    [session, actions, builtInServerUrl],
  );

  return value && <SessionContext value={value}>{children}</SessionContext>;
}

/**
 * The server, its `api` client and who is signed in. `accountKey` names one person on one server.
 * `carriedOver` has the `email` of someone whom the server signed out, or the `invite` they left for.
 */
export const useSession = () => use(SessionContext);
