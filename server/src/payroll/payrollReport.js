import { datesIn, monthOf } from '@punchline/rules/time';
import { figuresOfTeam, toPersonRow } from '../attendance/figures.js';
import { teamAttendance } from '../attendance/team.js';
import { loadCalendar } from '../calendar/calendar.js';
import { lockedMonths } from '../monthLocks/queries.js';

function read(db, { actor, from, to }, now) {
  const calendar = loadCalendar(db, actor.orgId, now);
  const team = teamAttendance(db, calendar, { actor, totalsOnly: true, from, to, now });
  const locked = lockedMonths(db, actor.orgId);
  return {
    from,
    to,
    locked: datesIn(from, to).every((date) => locked.includes(monthOf(date))),
    totals: figuresOfTeam(team),
    rows: team.map(toPersonRow),
  };
}

export default { url: import.meta.url, read };
