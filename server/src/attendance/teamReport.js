import { monthOf, monthRange } from '@punchline/rules/time';
import { loadCalendar } from '../calendar/calendar.js';
import { isMonthLocked } from '../monthLocks/guard.js';
import { dayRows } from './dayRows.js';
import { figuresOfTeam, toPersonRow } from './figures.js';
import { teamAttendance } from './team.js';

const COUNTED = ['expected', 'clockedIn', 'present', 'late', 'absent', 'leave'];

const countHeads = (rows) => ({
  people: rows.length,
  ...Object.fromEntries(COUNTED.map((name) => [name, rows.filter((row) => row[name]).length])),
});

/** The team table for a `month` or a `date`. */
function read(db, { actor, team: chosenTeam, month, date }, now) {
  const calendar = loadCalendar(db, actor.orgId, now);
  const isToday = date === calendar.today();
  const range = month ? monthRange(month) : { from: date, to: date };
  const team = teamAttendance(db, calendar, {
    actor,
    teamId: chosenTeam?.id,
    totalsOnly: !date,
    ...range,
    now,
  });
  const rows = month ? team.map(toPersonRow) : dayRows(db, calendar, { team, date, isToday, now });
  return {
    date,
    month,
    isToday,
    team: chosenTeam,
    locked: isMonthLocked(db, actor.orgId, monthOf(range.from)),
    headcount: countHeads(rows),
    totals: figuresOfTeam(team),
    rows,
  };
}

export default { url: import.meta.url, read };
