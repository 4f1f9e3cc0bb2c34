// What `node dev/keepRelease.js` writes and the stored-data test opens.
import { createClient } from '@punchline/mobile/src/api/client.js';
import { createOutbox } from '@punchline/mobile/src/outbox/outbox.js';
import { projectPath } from '../expo.js';

export const KEPT_RELEASES = projectPath('server/test/proofs/releases');

const ignore = () => {};

/** The app's outbox on a phone's storage, sending to the server at `url`. */
export function openPhone(url, { accountKey, token }, storage) {
  const outbox = createOutbox({ storage, accountKey });
  const api = createClient({ serverUrl: url, token, onSignedOut: ignore });
  outbox.connect({ api, onAnswer: ignore, onUnsaved: ignore });
  return outbox;
}
