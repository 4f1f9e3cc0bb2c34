import { monthRange } from '@punchline/rules/time';
import { peopleInScope } from '../scope.js';
import { openLedger } from './ledger.js';

/** Who is out in a month: a row for each pending or approved request, with its working dates. */
function read(db, { viewer, month, teamId }, now) {
  const { from, to } = monthRange(month);
  const booked = openLedger(db, viewer.orgId, now).bookedWorkdays(
    peopleInScope(db, viewer),
    from,
    to,
  );
  const rows = new Map();
  for (const { date, ...leave } of booked) {
    if (teamId && leave.teamId !== teamId) continue;
    if (!rows.has(leave.requestId)) rows.set(leave.requestId, { ...leave, dates: [] });
    rows.get(leave.requestId).dates.push(date);
  }
  return { rows: [...rows.values()] };
}

export default { url: import.meta.url, read };
