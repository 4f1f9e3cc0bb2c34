// Call these in the transaction that changes the person, before their row is written.
import { HOUR } from '@punchline/rules/time';
import { todayIn } from './changes.js';
import { pairingMovedDays } from './movedDays.js';
import { pinExpectation, restartExpectation, storeExcusal, storeTeamChange } from './queries.js';

// A switch that is put back this soon was a slip, and must not cost the record of absences.
const SLIP = HOUR;

/** The person follows their new team's schedule from today. Earlier days keep the old team's. */
export function recordTeamChange(context, person, teamId) {
  if (teamId === person.teamId) return;
  const { id: userId, orgId, teamId: earlierTeamId } = person;
  const from = todayIn(context, orgId);
  pairingMovedDays(context, { orgId, userIds: [userId], from }, () =>
    storeTeamChange(context.db, { userId, earlierTeamId, teamId, fromDate: from }),
  );
}

/**
 * Excusing someone from clocking in removes their absences, and expecting them again counts from
 * now. A month that is locked at the time keeps its absences until it is reopened.
 */
export function recordExpectationChange({ db, clock }, person, expectedToClockIn) {
  if (expectedToClockIn === Boolean(person.expectedToClockIn)) return;
  const now = clock();
  pinExpectation(db, person.id);
  if (expectedToClockIn)
    restartExpectation(db, person.id, { since: now, ifExcusedBefore: now - SLIP });
  else storeExcusal(db, person.id, now);
}
