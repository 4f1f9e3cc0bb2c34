import { pairEvents } from './sessions.js';

function statusOf(day, firstIn, now) {
  if (firstIn) return day.isWorkday && firstIn.at > day.lateAfter ? 'late' : 'present';
  return day.isExpected && now > day.lateAfter ? 'absent' : null;
}

/** Turns a person's calendar days and events, both oldest first, into their attendance. */
export const buildDays = ({ calendarDays, events, now }) =>
  pairEvents(calendarDays, events).map(({ sessions, flagged }, index) => {
    const day = calendarDays[index];
    const isOpen = sessions.at(-1)?.out === null;
    return {
      date: day.date,
      status: statusOf(day, sessions[0]?.in, now),
      sessions,
      flagged,
      workedMs: sessions.reduce((sum, pair) => sum + (pair.out ? pair.out.at - pair.in.at : 0), 0),
      clockedIn: isOpen && now < day.endsAt,
      missingClockOut: isOpen && now >= day.endsAt,
    };
  });
