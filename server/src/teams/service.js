import { randomUUID } from 'node:crypto';
import { MANAGERS } from '@punchline/rules/schemas/people';
import { ruleBroken } from '../http/errors.js';
import { publish } from '../notifications/publish.js';
import { activeAdminIds, findUser } from '../users/queries.js';
import { findTeam, insertTeam } from './queries.js';

/** For a `teamId` in a body, which may be absent but never another organisation's. */
export function requireOwnTeam(db, actor, teamId) {
  if (teamId && !findTeam(db, actor.orgId, teamId))
    throw ruleBroken('people:errors.unknown_team', { field: 'teamId' });
}

function requireSupervisor(db, actor, userId) {
  const person = findUser(db, userId);
  if (person?.orgId !== actor.orgId || !person.active || !MANAGERS.includes(person.role)) {
    throw ruleBroken('people:errors.cannot_supervise', { field: 'supervisorId' });
  }
}

export const createTeam = (context, actor, { name, supervisorId = null }) =>
  context.transaction(() => {
    const { db } = context;
    if (supervisorId) requireSupervisor(db, actor, supervisorId);
    const id = randomUUID();
    insertTeam(db, { id, orgId: actor.orgId, name, supervisorId });
    publish(context, {
      event: 'people.changed',
      refId: id,
      viewers: activeAdminIds(db, actor.orgId),
    });
    return findTeam(db, actor.orgId, id);
  });
