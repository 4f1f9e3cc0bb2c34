import { toHours, toIso } from '@punchline/rules/time';
import { loadCalendar } from '../calendar/calendar.js';
import { peopleInScope } from '../scope.js';
import { findUsers } from '../users/queries.js';
import { attendanceOf } from '../calendar/attendance.js';

function read(db, query, now) {
  const calendar = loadCalendar(db, query.actor.orgId, now);
  const date = query.date ?? calendar.wallClock(now).date;
  const rows = findUsers(db, peopleInScope(db, query.actor)).map(({ id: userId, name }) => {
    const [day] = attendanceOf(db, calendar, { userId, from: date, to: date, now });
    return {
      userId,
      name,
      status: day.status,
      clockedIn: day.clockedIn,
      firstIn: toIso(day.sessions[0]?.in.at),
      present: Number(day.sessions.length > 0),
      late: Number(day.status === 'late'),
      absent: Number(day.status === 'absent'),
      hours: toHours(day.workedMs),
    };
  });
  return { date, rows };
}

export default { url: import.meta.url, read };
