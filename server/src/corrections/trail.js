import { randomUUID } from 'node:crypto';
import { recordAudit } from '../audit/record.js';
import { publishAttendance } from '../clock/notices.js';
import { findCorrection, insertCorrection } from './queries.js';

function wordsFor(calendar, { type, at }, before) {
  const { date: day, time } = calendar.wallClock(at);
  const words = { type: `clock:types.${type}`, day, time };
  if (!before) return words;
  const old = wordsFor(calendar, before);
  return { ...words, oldType: old.type, oldDay: old.day, oldTime: old.time };
}

/** Keeps what an event was `before` and is `after`, each with its `date`, and tells the person. */
export function recordCorrection(context, actor, calendar, change) {
  const { action, before, after, reason, clientId = null } = change;
  const { userId, date } = after;
  const id = randomUUID();
  insertCorrection(context.db, {
    ...after,
    id,
    eventId: after.id,
    action,
    oldType: before?.type ?? null,
    oldAt: before?.at ?? null,
    oldDate: before?.date ?? null,
    reason,
    actorId: actor.id,
    clientId,
    createdAt: context.clock(),
  });
  const params = wordsFor(calendar, after, before);
  const key = `corrections:audit.${action}`;
  recordAudit(context, actor, { area: 'time', key, params, userId, reason });
  publishAttendance(context, actor, userId, {
    to: [userId],
    key: `corrections:notices.${action}`,
    params: { ...params, name: actor.name, date },
  });
  return findCorrection(context.db, id);
}
