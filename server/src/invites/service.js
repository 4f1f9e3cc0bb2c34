import { randomInt, randomUUID } from 'node:crypto';
import { DAY, toIso } from '@punchline/rules/time';
import { ruleBroken } from '../http/errors.js';
import { superviseIfVacant } from '../teams/queries.js';
import { requireOwnTeam } from '../teams/service.js';
import { findOpenInvite, insertInvite, markInviteUsed } from './queries.js';

// No 0/O, 1/I/L, 2/Z, 5/S, 8/B or U/V: codes get read aloud and copied by hand.
const ALPHABET = 'ACDEFGHJKMNPQRTWXY34679';
const CODE_LENGTH = 8;
const LIFETIME = 7 * DAY;

const newCode = () =>
  Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

const presentInvite = ({ seq, ...invite }) => ({ ...invite, expiresAt: toIso(invite.expiresAt) });

export const createInvite = (context, actor, { role, teamId = null }) =>
  context.transaction(() => {
    requireOwnTeam(context.db, actor, teamId);
    const invite = insertInvite(context.db, {
      id: randomUUID(),
      orgId: actor.orgId,
      code: newCode(),
      role,
      teamId,
      createdBy: actor.id,
      expiresAt: context.clock() + LIFETIME,
    });
    return presentInvite(invite);
  });

/** Spends a code on the person that `addPerson({ orgId, role, teamId })` makes, and gives their id. */
export function redeemInvite({ db, clock }, code, addPerson) {
  const invite = findOpenInvite(db, code, clock());
  if (!invite) throw ruleBroken('people:errors.invalid_invite', { field: 'code' });
  const { orgId, role, teamId } = invite;
  const userId = addPerson({ orgId, role, teamId });
  markInviteUsed(db, invite.id, userId);
  if (role === 'supervisor') superviseIfVacant(db, teamId, userId);
  return userId;
}
