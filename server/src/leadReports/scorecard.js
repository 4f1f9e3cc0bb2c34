import { totalDays } from '@punchline/rules/attendance/days';
import { toHours } from '@punchline/rules/time';
import { attendanceOfMany } from '../calendar/attendance.js';
import { loadCalendar } from '../calendar/calendar.js';
import { peopleInScope } from '../scope.js';
import { statusesOf } from '../statuses/queries.js';
import { findUsers } from '../users/queries.js';
import { outcomesBy, periodOf, presentTotalOutcome, shareOf } from './figures.js';
import { firstContactsOf, remindersDueIn, tallyOf } from './queries.js';

function attendanceFigures(days) {
  const { present, late, absent, leave, workedMs } = totalDays(days);
  return {
    present,
    late,
    absent,
    leave,
    hours: toHours(workedMs),
    attendanceRate: shareOf(present, present + absent),
    punctualityRate: shareOf(present - late, present),
  };
}

/** On time is by the end of the day it was due. An open one is not judged until that day is over. */
function followUpFigures(reminders, calendar, now) {
  const dateOf = (instant) => calendar.wallClock(instant).date;
  const isMissed = (dueAt, at) => at > dueAt && dateOf(at) > dateOf(dueAt);
  let [missed, onTime] = [0, 0];
  for (const { dueAt, doneAt } of reminders) {
    if (isMissed(dueAt, doneAt ?? now)) missed += 1;
    else if (doneAt !== null) onTime += 1;
  }
  return {
    followUpsDue: onTime + missed,
    followUpsOnTime: onTime,
    followUpRate: shareOf(onTime, onTime + missed),
  };
}

function read(db, { actor, from, to }, now) {
  const calendar = loadCalendar(db, actor.orgId, now);
  const period = periodOf(calendar, { from, to });
  const userIds = peopleInScope(db, actor);
  const attendance = attendanceOfMany(db, calendar, {
    userIds,
    from,
    to,
    now,
    summarise: attendanceFigures,
  });
  const statuses = statusesOf(db, actor.orgId);
  const outcomesOf = (userId) =>
    outcomesBy((slice) => [tallyOf(db, slice)], statuses, { ownerIds: [userId], period });

  const rows = findUsers(db, userIds).flatMap((user) => {
    const { id: userId, name, staffNumber, active } = user;
    const figures = {
      ...attendance.get(userId),
      ...presentTotalOutcome(outcomesOf(userId)),
      ...firstContactsOf(db, user, period),
      ...followUpFigures(remindersDueIn(db, userId, period), calendar, now),
    };
    const tookPart = active || Object.values(figures).some(Boolean);
    return tookPart ? { userId, name, staffNumber, active, ...figures } : [];
  });
  return { from, to, rows };
}

export default { url: import.meta.url, read };
