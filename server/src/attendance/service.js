import { monthOf, monthRange } from '@punchline/rules/time';
import { attendanceOf } from '../calendar/attendance.js';
import { loadCalendar } from '../calendar/calendar.js';
import { notFound } from '../http/errors.js';
import { isMonthLocked } from '../monthLocks/guard.js';
import { requireInScope } from '../scope.js';
import { findTeam } from '../teams/queries.js';
import { figuresOf } from './figures.js';

const presentDay = (day) => ({
  date: day.date,
  status: day.status,
  holidayName: day.holidayName,
  missingClockOut: day.missingClockOut,
  ...figuresOf([day]),
});

export function readMonth({ db, clock }, actor, { userId = actor.id, month: asked }) {
  requireInScope(db, actor, userId);
  const now = clock();
  const calendar = loadCalendar(db, actor.orgId, now);
  const today = calendar.today();
  const month = asked ?? monthOf(today);
  const days = attendanceOf(db, calendar, { userId, ...monthRange(month), now });
  return {
    userId,
    month,
    today,
    locked: isMonthLocked(db, actor.orgId, month),
    days: days.map(presentDay),
    totals: figuresOf(days),
  };
}

function requireTeam(db, actor, teamId) {
  const team = findTeam(db, actor.orgId, teamId);
  if (!team) throw notFound();
  return { id: team.id, name: team.name };
}

/** What a team report is handed. With neither a month nor a date, it is for today. */
export function toReportQuery({ db, clock }, actor, { teamId, month, date, only, q }) {
  const period = month
    ? { month }
    : { date: date ?? loadCalendar(db, actor.orgId, clock()).today() };
  return { actor, ...period, team: teamId ? requireTeam(db, actor, teamId) : null, only, q };
}
