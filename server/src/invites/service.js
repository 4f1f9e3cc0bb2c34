import { randomInt, randomUUID } from 'node:crypto';
import { inviteLink } from '@punchline/rules/inviteLinks';
import { DAY, toIso } from '@punchline/rules/time';
import { conflict, orNotFound, ruleBroken } from '../http/errors.js';
import { NEWEST, positionOf, toPage } from '../http/paging.js';
import { publish } from '../notifications/publish.js';
import { fillSupervisorVacancy, requireOwnTeam } from '../teams/service.js';
import { activeAdminIds, findUser } from '../users/queries.js';
import {
  deleteInvite,
  findInvite,
  findInviteByClientId,
  findOpenInvite,
  insertInvite,
  invitesBefore,
  markInviteUsed,
} from './queries.js';

// No 0/O, 1/I/L, 2/Z, 5/S, 8/B or U/V: codes get read aloud and copied by hand.
const ALPHABET = 'ACDEFGHJKMNPQRTWXY34679';
const CODE_LENGTH = 8;
const LIFETIME = 7 * DAY;

export const readableCode = (length) =>
  Array.from({ length }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

export const presentInvite = ({ settings }, { seq, clientId, ...invite }) => ({
  ...invite,
  expiresAt: toIso(invite.expiresAt),
  link: settings.publicUrl ? inviteLink(settings.publicUrl, invite.code) : null,
});

export const requireInvite = ({ db, clock }, { orgId }, id) =>
  orNotFound(findInvite(db, { orgId, id, now: clock() }));

export const announceInvite = (context, actor, id) =>
  publish(context, {
    event: 'invite.changed',
    refId: id,
    viewers: activeAdminIds(context.db, actor.orgId),
  });

export function listInvites(context, { orgId }, { state = null, limit, cursor }) {
  const [before] = positionOf(cursor, [NEWEST]);
  const rows = invitesBefore(context.db, { orgId, state, before, limit, now: context.clock() });
  return toPage(rows, {
    limit,
    keyOf: (row) => [row.seq],
    present: (row) => presentInvite(context, row),
  });
}

export const createInvite = (context, actor, fields) =>
  context.transaction(() => {
    const { db } = context;
    const { role, teamId = null, meantFor = null, clientId = null } = fields;
    const { orgId } = actor;
    const now = context.clock();
    const repeated = findInviteByClientId(db, { orgId, clientId, now });
    if (repeated) return { record: presentInvite(context, repeated), isNew: false };

    requireOwnTeam(db, actor, teamId);
    const id = randomUUID();
    insertInvite(db, {
      id,
      orgId,
      role,
      teamId,
      meantFor,
      clientId,
      code: readableCode(CODE_LENGTH),
      createdBy: actor.id,
      expiresAt: now + LIFETIME,
    });
    announceInvite(context, actor, id);
    return { record: presentInvite(context, requireInvite(context, actor, id)), isNew: true };
  });

export function revokeInvite(context, actor, id) {
  if (requireInvite(context, actor, id).usedBy) throw conflict('people:errors.invite_closed');
  deleteInvite(context.db, id);
  announceInvite(context, actor, id);
}

export function requireOpenInvite({ db, clock }, code) {
  const invite = findOpenInvite(db, code, clock());
  if (!invite) throw ruleBroken('people:errors.invalid_invite', { field: 'code' });
  return invite;
}

/** Spends a code on the person that `addPerson({ orgId, role, teamId })` makes, and gives their id. */
export function redeemInvite(context, code, addPerson) {
  const { id, orgId, role, teamId, createdBy } = requireOpenInvite(context, code);
  const userId = addPerson({ orgId, role, teamId });
  markInviteUsed(context.db, id, userId);
  fillSupervisorVacancy(context, { id: createdBy, orgId }, findUser(context.db, userId));
  return userId;
}
