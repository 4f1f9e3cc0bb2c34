import { randomUUID } from 'node:crypto';
import { searchPeople } from '@punchline/rules/people';
import { endSessions } from '../accounts/sessions.js';
import { todayIn } from '../calendar/changes.js';
import { recordExpectationChange, recordTeamChange } from '../calendar/personChanges.js';
import { ruleBroken } from '../http/errors.js';
import { pageOfAll } from '../http/paging.js';
import { deleteInvitesFrom } from '../invites/queries.js';
import { keepingLockedMonths } from '../monthLocks/guard.js';
import { publish } from '../notifications/publish.js';
import { assignSchedule } from '../schedules/assignments.js';
import { peopleInScope, requireInScope, viewersOf } from '../scope.js';
import { findTeam } from '../teams/queries.js';
import { fillSupervisorVacancy, requireOwnTeam } from '../teams/service.js';
import { auditUserChange } from './audit.js';
import {
  activeAdminIds,
  countLeadsOf,
  endInactivePeriod,
  findByStaffNumber,
  findUser,
  findUsers,
  insertUser,
  saveUser,
  startInactivePeriod,
} from './queries.js';

const isActiveAdmin = (user) => user.active && user.role === 'admin';

export const isLastAdmin = (db, user) =>
  isActiveAdmin(user) && activeAdminIds(db, user.orgId).length === 1;

export function addUser(context, person) {
  const id = randomUUID();
  insertUser(context.db, { ...person, id, joinedAt: context.clock() });
  publish(context, { event: 'people.changed', refId: id, viewers: viewersOf(context.db, id) });
  return id;
}

export const listUsers = ({ db }, actor, query) =>
  pageOfAll(searchPeople(findUsers(db, peopleInScope(db, actor)), query.q), query);

const withLeadCounts = (db, id) => ({ ...findUser(db, id), ...countLeadsOf(db, id) });

export function readUser({ db }, actor, id) {
  requireInScope(db, actor, id);
  return withLeadCounts(db, id);
}

/** Stores changes that are already checked, with all that follows from them. */
export function changeUser(context, actor, before, changes) {
  const { db, clock } = context;
  const { id, orgId } = before;
  const user = { ...before, ...changes };
  const today = todayIn(context, orgId);
  const earlierViewers = viewersOf(db, id);

  keepingLockedMonths(context, { orgId, userIds: [id], from: today }, () => {
    recordTeamChange(context, before, user.teamId);
    recordExpectationChange(context, before, user.expectedToClockIn);
    if (before.active && !user.active) startInactivePeriod(db, id, clock());
    if (!before.active && user.active) endInactivePeriod(db, id, clock());
    saveUser(db, user);
    if (!user.active) endSessions(context, id);
    // They know those codes, and could use one to let themselves back in.
    if (isActiveAdmin(before) && !isActiveAdmin(user)) deleteInvitesFrom(db, user);

    auditUserChange(context, actor, before, findUser(db, id));
    const viewers = [...earlierViewers, ...viewersOf(db, id)];
    publish(context, { event: 'people.changed', refId: id, viewers });
  });
}

function requireAllowed(db, before, user) {
  if (isLastAdmin(db, before) && !isActiveAdmin(user))
    throw ruleBroken('people:errors.last_admin', { field: user.active ? 'role' : 'active' });
  if (user.active && !user.authId)
    throw ruleBroken('people:errors.account_deleted', { field: 'active' });
  const holder = findByStaffNumber(db, user.orgId, user.staffNumber);
  if (holder && holder.id !== user.id)
    throw ruleBroken('people:errors.staff_number_taken', { field: 'staffNumber', params: holder });
}

export const updateUser = (context, actor, id, { scheduleId, effectiveFrom, ...changes }) =>
  context.transaction(() => {
    const { db } = context;
    requireInScope(db, actor, id);
    requireOwnTeam(db, actor, changes.teamId);
    const before = findUser(db, id);
    requireAllowed(db, before, { ...before, ...changes });
    // Their team may have been deleted while they were deactivated.
    const teamIsGone = changes.active && !findTeam(db, actor.orgId, before.teamId);
    changeUser(context, actor, before, { ...(teamIsGone && { teamId: null }), ...changes });
    const after = findUser(db, id);
    if (after.role !== before.role || after.teamId !== before.teamId)
      fillSupervisorVacancy(context, actor, after);
    if (scheduleId !== undefined)
      assignSchedule(context, actor, { userId: id, scheduleId, effectiveFrom });
    return withLeadCounts(db, id);
  });
