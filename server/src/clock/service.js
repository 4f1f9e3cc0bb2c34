import { randomUUID } from 'node:crypto';
import { SECOND, toIso } from '@punchline/rules/time';
import { attendanceOf } from '../calendar/attendance.js';
import { loadCalendar } from '../calendar/calendar.js';
import { ruleBroken } from '../http/errors.js';
import { publish } from '../notifications/publish.js';
import { viewersOf } from '../scope.js';
import { activeAdminIds, activeSupervisorId } from '../users/queries.js';
import { eventsBetween, findEventByClientId, insertEvent } from './queries.js';

const DOUBLE_TAP = 5 * SECOND;

const presentEvent = (event) =>
  event && { ...event, at: toIso(event.at), receivedAt: toIso(event.receivedAt) };

function todayOf(db, calendar, userId, now) {
  const date = calendar.dateOf(userId, now);
  return attendanceOf(db, calendar, { userId, from: date, to: date, now })[0];
}

export function readClock({ db, clock }, actor) {
  const now = clock();
  const today = todayOf(db, loadCalendar(db, actor.orgId, now), actor.id, now);
  return {
    ...today,
    sessions: today.sessions.map((pair) => ({
      in: presentEvent(pair.in),
      out: presentEvent(pair.out),
    })),
  };
}

function announceEvent(context, actor, event, { date, time }) {
  const supervisorId = activeSupervisorId(context.db, actor.teamId);
  publish(context, {
    event: 'attendance.changed',
    refId: actor.id,
    actorId: actor.id,
    viewers: viewersOf(context.db, actor.id),
    notices: [
      {
        to: supervisorId ? [supervisorId] : activeAdminIds(context.db, actor.orgId),
        kind: 'attendance',
        key: `clock:notices.${event.type}`,
        params: { name: actor.name, date, time },
        groupKey: `clock ${date} ${actor.id}`,
      },
    ],
  });
}

export const recordClockEvent = (context, actor, tap) =>
  context.transaction(() => {
    const { db } = context;
    const now = context.clock();
    const repeated =
      findEventByClientId(db, actor.id, tap.clientId) ??
      eventsBetween(db, actor.id, now - DOUBLE_TAP, now + 1)[0];
    if (repeated) return { record: presentEvent(repeated), isNew: false };

    const calendar = loadCalendar(db, actor.orgId, now);
    if (todayOf(db, calendar, actor.id, now).clockedIn === (tap.type === 'in')) {
      throw ruleBroken(`clock:errors.already_${tap.type}`);
    }
    const event = insertEvent(db, {
      ...tap,
      id: randomUUID(),
      userId: actor.id,
      at: now,
      receivedAt: now,
      source: 'online',
    });
    announceEvent(context, actor, event, calendar.wallClock(now));
    return { record: presentEvent(event), isNew: true };
  });
