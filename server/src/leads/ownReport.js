import { hash } from 'node:crypto';
import { keysOfPage, leadsAt } from './list.js';

// About half of what the phone gives to saved data.
const MOST_CHARACTERS = 330_000;
const MOST_LEADS = 1000;

const slim = ({ orgId, ownerId, ownerName, deleted, updatedAt, firstContactAt, ...lead }) =>
  Object.fromEntries(Object.entries(lead).filter(([, value]) => value !== null));

/** The copy of a person's own leads that their phone keeps. Open leads get the room first. */
export default {
  url: import.meta.url,
  read(db, { actor, knownVersion }) {
    const keys = ['open', 'won', 'lost'].flatMap((kind) =>
      keysOfPage(db, actor, { ownerId: actor.id, kind }, MOST_LEADS + 1),
    );
    let room = MOST_CHARACTERS;
    const items = leadsAt(db, keys.slice(0, MOST_LEADS))
      .map(slim)
      .filter((lead) => (room -= JSON.stringify(lead).length) >= 0);
    const copy = { items, complete: items.length === keys.length };
    const version = hash('sha256', JSON.stringify(copy), 'base64url');
    return version === knownVersion ? { version } : { ...copy, version };
  },
};
