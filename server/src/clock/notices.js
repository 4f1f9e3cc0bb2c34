import { isLate } from '@punchline/rules/attendance/days';
import { publish } from '../notifications/publish.js';
import { viewersOf } from '../scope.js';
import { activeAdminIds } from '../users/queries.js';
import { factsForNotice, findEvent } from './queries.js';

/** Refreshes every screen that shows the person's attendance. */
export const publishAttendance = (context, actor, userId, notice) =>
  publish(context, {
    event: 'attendance.changed',
    refId: userId,
    actorId: actor.id,
    viewers: viewersOf(context.db, userId),
    notices: notice ? [{ kind: 'attendance', ...notice }] : [],
  });

function overseersOf(db, { id, orgId }, supervisorId) {
  return supervisorId && supervisorId !== id ? [supervisorId] : activeAdminIds(db, orgId);
}

function remarkOn(event, review) {
  if (review) return 'review';
  if (event.metresAway !== null) return 'away';
  return event.source;
}

export function announceTap(context, actor, calendar, { event, days, place }) {
  const { date, review } = place;
  const day = days.find((one) => one.date === date);
  // The day has one notice, and a queued tap may arrive after the taps that followed it.
  const lastSession = day.sessions.at(-1);
  const { id } = review ? event : (lastSession.out ?? lastSession.in);
  const latest = id === event.id ? event : findEvent(context.db, id);
  const { workplace, metresAway } = latest;
  const { supervisorId, hasLeave } = factsForNotice(context.db, actor, date);
  const late = id === day.sessions[0]?.in.id && isLate(day, latest, hasLeave);
  const wall = calendar.wallClock(latest.at);
  // A time after midnight is told with its own date, and opens the day that it belongs to.
  const open =
    wall.date === date ? undefined : { screen: 'Day', params: { userId: actor.id, date } };
  publishAttendance(context, actor, actor.id, {
    to: overseersOf(context.db, actor, supervisorId),
    key: `clock:notices.${late ? 'lateIn' : latest.type}.${remarkOn(latest, review)}`,
    params: { name: actor.name, date: wall.date, time: wall.time, workplace, metresAway, open },
    groupKey: `clock ${date} ${actor.id}`,
  });
}
