import { effectiveDate, reshapingDays, todayIn } from '../calendar/changes.js';
import { valueOn, valuesFrom } from '../calendar/timelines.js';
import { orNotFound, ruleBroken } from '../http/errors.js';
import { findOrganisation } from '../organisation/queries.js';
import { isInScope } from '../scope.js';
import { findTeam } from '../teams/queries.js';
import { findUser } from '../users/queries.js';
import { auditSchedule } from './audit.js';
import { assignmentsOf, findSchedule, scheduleName, storeAssignment } from './queries.js';

const unknown = (field) => ruleBroken('schedules:errors.unknown_choice', { field });

function findHolder(db, actor, { userId, teamId }) {
  if (userId) return isInScope(db, actor, userId) ? findUser(db, userId) : undefined;
  return teamId ? findTeam(db, actor.orgId, teamId) : findOrganisation(db, actor.orgId);
}

/**
 * Puts a person, a team or, with neither, the organisation on a schedule, in place of whatever was
 * set for that date or later. A null `scheduleId` takes it off its own schedule.
 */
export function assignSchedule(context, actor, { userId, teamId, scheduleId, effectiveFrom }) {
  const { db } = context;
  const { orgId } = actor;
  const holder = findHolder(db, actor, { userId, teamId });
  if (!holder) throw unknown(userId ? 'userId' : 'teamId');
  if (scheduleId && !findSchedule(db, orgId, scheduleId)) throw unknown('scheduleId');

  const date = effectiveDate(context, orgId, effectiveFrom, { mayBeAhead: true });
  const held = valuesFrom(assignmentsOf(db, [holder.id]).get(holder.id), date);
  const earlierId = held.find((id) => id !== scheduleId);
  if (earlierId === undefined) return;

  const [from, to] = [scheduleName(db, earlierId), scheduleName(db, scheduleId)];
  const message = (!earlierId && 'assigned') || (!scheduleId && 'unassigned') || 'reassigned';
  reshapingDays(context, { orgId, userIds: userId && [userId], from: date }, () => {
    storeAssignment(db, holder.id, date, scheduleId);
    auditSchedule(context, actor, message, { name: holder.name, from, to, date }, userId);
  });
}

/** The schedule that a holder follows today, whose it is, and the changes planned for the holder. */
export function readAssignment(context, actor, { userId, teamId }) {
  const { db } = context;
  const { orgId } = actor;
  const holder = orNotFound(findHolder(db, actor, { userId, teamId }));
  const chain = { person: userId, team: teamId ?? holder.teamId, organisation: orgId };
  const assignments = assignmentsOf(db, Object.values(chain));
  const today = todayIn(context, orgId);
  const heldBy = (holderId) => valueOn(assignments.get(holderId), today);
  const scheduleOf = (id) => findSchedule(db, orgId, id) ?? null;
  const source = Object.keys(chain).find((level) => heldBy(chain[level])) ?? null;
  return {
    scheduleId: heldBy(holder.id),
    schedule: source && scheduleOf(heldBy(chain[source])),
    source,
    planned: (assignments.get(holder.id) ?? [])
      .filter(({ fromDate }) => fromDate > today)
      .map(({ fromDate, value }) => ({ effectiveFrom: fromDate, schedule: scheduleOf(value) })),
  };
}
