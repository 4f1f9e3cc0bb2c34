export const SESSION_KEY = 'punchline.session';
export const TOKEN_KEY = 'punchline.token';

export async function loadSession({ storage, secureStore }) {
  const [saved, token] = await Promise.all([
    storage.getItem(SESSION_KEY),
    secureStore.getItem(TOKEN_KEY),
  ]);
  const session = JSON.parse(saved) ?? {};
  // iOS keeps the token across a reinstall, so alone it is not a session.
  return token && session.user ? { ...session, token } : { serverUrl: session.serverUrl };
}

// In this order, a write cut short never leaves one person's profile beside another's token.
export async function saveSession({ storage, secureStore }, { token, ...profile }) {
  if (token) await secureStore.setItem(TOKEN_KEY, token);
  await storage.setItem(SESSION_KEY, JSON.stringify(profile));
  if (!token) await secureStore.removeItem(TOKEN_KEY);
}
