import { hasOutToConfirm } from '@punchline/rules/attendance/sessions';
import { monthRange, toIso } from '@punchline/rules/time';
import { figuresOfTeam } from '../attendance/figures.js';
import { teamAttendance } from '../attendance/team.js';
import { loadCalendar } from '../calendar/calendar.js';
import { monthEndsAt } from './monthEnd.js';
import { countPendingRequests, findLock } from './queries.js';

const MOST_DAYS_LISTED = 10;

const listUnresolvedDays = (team) =>
  team
    .flatMap(({ userId, name, days }) =>
      days
        .filter((day) => day.unresolved)
        .map((day) => ({
          userId,
          name,
          date: day.date,
          missingClockOut: day.missingClockOut && !hasOutToConfirm(day),
        })),
    )
    .sort((a, b) => a.date.localeCompare(b.date));

/** They are no part of the month's figures, so a lock would otherwise hide them. */
const countTapsAfterLock = (team) =>
  team
    .flatMap(({ days }) => days.flatMap((day) => day.flagged))
    .filter(({ cause }) => cause === 'month_locked').length;

function read(db, { actor, month }, now) {
  const { orgId } = actor;
  const range = monthRange(month);
  const calendar = loadCalendar(db, orgId, now);
  const team = teamAttendance(db, calendar, { actor, ...range, now });
  const lock = findLock(db, orgId, month) ?? null;
  const endsAt = monthEndsAt(db, calendar, { orgId, month });
  const unlockedState = now < endsAt ? 'running' : 'open';
  return {
    month,
    state: lock ? 'locked' : unlockedState,
    lock,
    endsAt: toIso(endsAt),
    people: team.length,
    totals: figuresOfTeam(team),
    unresolvedDays: listUnresolvedDays(team).slice(0, MOST_DAYS_LISTED),
    tapsAfterLock: countTapsAfterLock(team),
    ...countPendingRequests(db, { orgId, ...range }),
  };
}

export default { url: import.meta.url, read };
