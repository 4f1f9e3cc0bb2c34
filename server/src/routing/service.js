import { teamsToRouteTo } from '@punchline/rules/leads';
import { MANAGERS } from '@punchline/rules/roles';
import { ruleBroken } from '../http/errors.js';
import { addActivity } from '../leads/activities.js';
import { isInScope } from '../scope.js';
import { findTeam, teamsOf } from '../teams/queries.js';
import { activeAdminIds } from '../users/queries.js';
import { awayAmong, clockedInAmong } from './presence.js';
import { activeMemberIds, nextInTurn, takeTurn } from './queries.js';

/** `[reason, userIds]` for each group that could take a lead, best first. The last is never empty. */
function* candidates(context, orgId, team) {
  function notAway(userIds) {
    const away = awayAmong(context, orgId, userIds);
    return userIds.filter((id) => !away.includes(id));
  }

  if (team) {
    const members = activeMemberIds(context.db, team.id);
    yield ['clockedIn', clockedInAmong(context, orgId, members)];
    yield ['notOnLeave', notAway(members)];
    if (team.supervisorId) yield ['supervisor', notAway([team.supervisorId])];
  }
  const admins = activeAdminIds(context.db, orgId);
  const reason = team ? 'admin' : 'noTeam';
  yield [reason, notAway(admins)];
  yield [reason, admins];
}

/** Who is to own a team's next lead, and why: `{ owner, reason, team }`, for `recordRouting`. */
export function chooseOwner(context, { orgId, teamId }) {
  const team = teamId && findTeam(context.db, orgId, teamId);
  for (const [reason, userIds] of candidates(context, orgId, team))
    if (userIds.length > 0) return { owner: nextInTurn(context.db, userIds), reason, team };
}

/** The same for "Assign automatically". The lead never leaves the assigner's scope. */
export function chooseOwnerFor(context, actor, teamId) {
  const { db } = context;
  if (!MANAGERS.includes(actor.role))
    throw ruleBroken('routing:errors.managers_only', { field: 'ownerId' });
  const teamIds = teamsToRouteTo(actor, teamsOf(db, actor.orgId)).map(({ id }) => id);
  if (teamId ? !teamIds.includes(teamId) : teamIds.length > 1)
    throw ruleBroken('routing:errors.choose_team', { field: 'teamId' });

  const routing = chooseOwner(context, { orgId: actor.orgId, teamId: teamId ?? teamIds[0] });
  return isInScope(db, actor, routing.owner.id) ? routing : { owner: actor, reason: 'nobodyElse' };
}

/** Uses up the owner's turn, and says on the timeline why the lead went to them. */
export function recordRouting(context, leadId, { owner, reason, team }) {
  takeTurn(context.db, owner.id);
  addActivity(context, {
    leadId,
    userId: null,
    type: 'routed',
    key: `routing:timeline.${reason}`,
    params: { owner: owner.name, team: team?.name },
  });
}
