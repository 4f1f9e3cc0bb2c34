import { addDays, toIso } from '@punchline/rules/time';
import { attendanceOfMany } from '../calendar/attendance.js';
import { spanOf, toPersonRow } from './figures.js';

/** The day under way for those whose day is not the date's, as after midnight on a night shift. */
function neighbouringDaysUnderWay(db, calendar, { userIds, planned, date, now }) {
  const read = (step, isThere) => {
    const day = addDays(date, step);
    const chosen = userIds.filter((_, index) => isThere(planned[index]));
    return attendanceOfMany(db, calendar, { userIds: chosen, from: day, to: day, now });
  };
  return new Map([
    ...read(-1, ({ startsAt }) => now < startsAt),
    ...read(1, ({ endsAt }) => now >= endsAt),
  ]);
}

/** The rows of one day's table. Today's also say who is in now. */
export function dayRows(db, calendar, { team, date, isToday, now }) {
  const userIds = team.map((person) => person.userId);
  const planned = calendar.daysOfMany(userIds, date, date).flat();
  const underWay = isToday
    ? neighbouringDaysUnderWay(db, calendar, { userIds, planned, date, now })
    : new Map();

  return team.map((person, index) => {
    const [day] = person.days;
    const [current] = underWay.get(person.userId) ?? person.days;
    const { firstIn, lastOut } = spanOf(day);
    return Object.assign(toPersonRow(person), {
      status: day.status,
      isWorkday: planned[index].isWorkday,
      expected: day.present > 0 || (planned[index].isExpected && day.leave < 1),
      missingClockOut: day.missingClockOut,
      firstIn: toIso(firstIn),
      lastOut: toIso(lastOut),
      clockedIn: current.clockedIn,
      inSince: current.clockedIn ? toIso(current.sessions.at(-1).in.at) : null,
    });
  });
}
