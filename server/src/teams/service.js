import { randomUUID } from 'node:crypto';
import { MANAGERS } from '@punchline/rules/roles';
import { fold } from '@punchline/rules/text';
import { recordAudit } from '../audit/record.js';
import { orNotFound, ruleBroken } from '../http/errors.js';
import { publish } from '../notifications/publish.js';
import { assignSchedule } from '../schedules/assignments.js';
import { NONE } from '../users/audit.js';
import { activeUserIds, findUser } from '../users/queries.js';
import {
  findTeam,
  findTeamByClientId,
  insertTeam,
  markTeamDeleted,
  saveSupervisor,
  saveTeamName,
  teamsOf,
} from './queries.js';

/** For a `teamId` in a body, which may be absent but never another organisation's. */
export function requireOwnTeam(db, actor, teamId) {
  if (teamId && !findTeam(db, actor.orgId, teamId))
    throw ruleBroken('people:errors.unknown_team', { field: 'teamId' });
}

export const readTeam = ({ db }, actor, id) => orNotFound(findTeam(db, actor.orgId, id));

function requireFreeName(db, { orgId, id }, name) {
  if (teamsOf(db, orgId).some((other) => other.id !== id && fold(other.name) === fold(name)))
    throw ruleBroken('people:errors.team_name_taken', { field: 'name' });
}

function requireSupervisor(db, actor, userId) {
  const person = findUser(db, userId);
  if (person?.orgId !== actor.orgId || !person.active || !MANAGERS.includes(person.role)) {
    throw ruleBroken('people:errors.cannot_supervise', { field: 'supervisorId' });
  }
  return person;
}

function appointSupervisor(context, actor, team, supervisorId) {
  const supervisor = supervisorId && requireSupervisor(context.db, actor, supervisorId);
  saveSupervisor(context.db, team.id, supervisorId);
  if (supervisorId === team.supervisorId) return;
  recordAudit(context, actor, {
    area: 'role',
    userId: supervisorId ?? team.supervisorId,
    key: 'people:audit.supervisor',
    params: { team: team.name, from: team.supervisorName ?? NONE, to: supervisor?.name ?? NONE },
  });
}

const announceChange = (context, { id, orgId }) =>
  publish(context, {
    event: 'people.changed',
    refId: id,
    viewers: activeUserIds(context.db, orgId),
  });

/** A Supervisor who arrives in a team that has none takes it on. */
export function fillSupervisorVacancy(context, actor, { id, role, teamId, active }) {
  const team = active && role === 'supervisor' && findTeam(context.db, actor.orgId, teamId);
  if (!team || team.supervisorId) return;
  appointSupervisor(context, actor, team, id);
  announceChange(context, team);
}

export const updateTeam = (context, actor, id, { name, supervisorId, ...schedule }) =>
  context.transaction(() => {
    const team = readTeam(context, actor, id);
    if (name && name !== team.name) {
      requireFreeName(context.db, team, name);
      saveTeamName(context.db, id, name);
    }
    if (supervisorId !== undefined) appointSupervisor(context, actor, team, supervisorId);
    if (schedule.scheduleId !== undefined)
      assignSchedule(context, actor, { teamId: id, ...schedule });
    announceChange(context, team);
    return readTeam(context, actor, id);
  });

export const createTeam = (context, actor, { name, supervisorId, clientId = null }) =>
  context.transaction(() => {
    const repeated = findTeamByClientId(context.db, actor.orgId, clientId);
    if (repeated) return { record: repeated, isNew: false };
    const team = { id: randomUUID(), orgId: actor.orgId, name, clientId };
    requireFreeName(context.db, team, name);
    insertTeam(context.db, team);
    return { record: updateTeam(context, actor, team.id, { supervisorId }), isNew: true };
  });

export const deleteTeam = (context, actor, id) =>
  context.transaction(() => {
    const team = readTeam(context, actor, id);
    const { memberCount } = team;
    if (memberCount > 0)
      throw ruleBroken('people:errors.team_in_use', { details: { memberCount } });
    markTeamDeleted(context.db, id);
    recordAudit(context, actor, {
      area: 'role',
      key: 'people:audit.teamDeleted',
      params: { team: team.name },
    });
    announceChange(context, team);
  });
