import { addDays, toIso } from '@punchline/rules/time';
import { attendanceOfMany } from '../calendar/attendance.js';
import { spanOf, toPersonRow } from './figures.js';

/** The rows of one day's table. Today's also say who is in now. */
export function dayRows(db, calendar, { team, date, isToday, now }) {
  const dayBefore = addDays(date, -1);
  const userIds = team.map((person) => person.userId);
  const planned = calendar.daysOfMany(userIds, dayBefore, date);
  // Someone on a night shift is in now on a working day that began yesterday.
  const stillRunning = attendanceOfMany(db, calendar, {
    userIds: userIds.filter((_, index) => isToday && now < planned[index][0].endsAt),
    from: dayBefore,
    to: dayBefore,
    now,
  });

  return team.map((person, index) => {
    const [day] = person.days;
    const [current] = stillRunning.get(person.userId) ?? person.days;
    const { firstIn, lastOut } = spanOf(day);
    return Object.assign(toPersonRow(person), {
      status: day.status,
      isWorkday: planned[index][1].isWorkday,
      missingClockOut: day.missingClockOut,
      firstIn: toIso(firstIn),
      lastOut: toIso(lastOut),
      clockedIn: current.clockedIn,
      inSince: current.clockedIn ? toIso(current.sessions.at(-1).in.at) : null,
    });
  });
}
