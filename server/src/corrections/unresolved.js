import { hasOutToConfirm } from '@punchline/rules/attendance/sessions';
import { clearUnresolved, insertUnresolved } from './unresolvedQueries.js';

function unresolvedOn({ date, endsAt, sessions, flagged }) {
  const found = flagged.map(({ event, cause }) => ({ date, eventId: event.id, cause, dueAt: 0 }));
  const last = sessions.at(-1);
  // A clock-out that waits to be confirmed is the same matter as the session it would close.
  if (last?.out === null && !hasOutToConfirm({ flagged })) {
    found.push({ date, eventId: last.in.id, cause: 'missing_clock_out', dueAt: endsAt });
  }
  return found;
}

/** Rewrites what is unresolved on a run of a person's paired days. */
export function noteUnresolved(db, userId, days) {
  clearUnresolved(db, userId, days[0].date, days.at(-1).date);
  for (const item of days.flatMap(unresolvedOn)) insertUnresolved(db, { userId, ...item });
}
