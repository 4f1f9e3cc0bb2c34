import { createClient } from '@punchline/mobile/src/api/client.js';
import { createOutbox } from '@punchline/mobile/src/outbox/outbox.js';

const ignore = () => {};

export const NO_LOCATION = { askPermission: async () => false };

/** The app's own outbox and client, as one launch of the app sets them up. */
export function openOutbox({ url, storage, person, line }) {
  const api = createClient({ serverUrl: url, token: person.token, onSignedOut: ignore });
  const outbox = createOutbox({ storage, accountKey: `${url}|${person.id}` });
  const close = outbox.connect({ api, onAnswer: ignore, onUnsaved: ignore, ...line });
  return { ...outbox, api, close };
}
