import { loadCalendar } from '../calendar/calendar.js';
import { daysAround } from '../clock/pairing.js';
import { findEvent } from '../clock/queries.js';
import { conflict, ruleBroken } from '../http/errors.js';
import { keepingLockedMonths } from '../monthLocks/guard.js';
import { isInScope } from '../scope.js';
import { ACTIONS } from './actions.js';
import { findCorrectionByClientId } from './queries.js';
import { recordCorrection } from './trail.js';
import { noteUnresolved } from './unresolved.js';

/** For an `eventId` in a body. With a `userId`, the event must be that person's. */
export function requireEvent(db, actor, { eventId, userId }) {
  const event = findEvent(db, eventId);
  if (!event || event.userId !== (userId ?? event.userId) || !isInScope(db, actor, event.userId)) {
    throw ruleBroken('corrections:errors.unknown_event', { field: 'eventId' });
  }
  if (event.voided) throw conflict('corrections:errors.already_void');
  return event;
}

function actionOf(correction) {
  if (!correction.eventId) return 'add';
  if (correction.confirm) return 'confirm';
  return correction.void || (correction.type ?? correction.at) == null ? 'void' : 'change';
}

function subjectOf(db, actor, correction) {
  if (correction.eventId) {
    const event = requireEvent(db, actor, correction);
    const { userId, type, at } = event;
    return { event, userId, type: correction.type ?? type, at: correction.at ?? at };
  }
  if (isInScope(db, actor, correction.userId)) return correction;
  throw ruleBroken('corrections:errors.unknown_person', { field: 'userId' });
}

export function correctEvent(context, actor, correction) {
  const { db } = context;
  const { orgId } = actor;
  const { reason, clientId } = correction;
  const repeated = clientId && findCorrectionByClientId(db, actor.id, clientId);
  if (repeated) return { record: repeated, isNew: false };

  const action = actionOf(correction);
  const subject = subjectOf(db, actor, correction);
  const { userId } = subject;
  const calendar = loadCalendar(db, orgId, context.clock());
  const instants = [subject.at, subject.event?.at ?? subject.at];
  const [from, to] = instants.map((at) => calendar.dateOf(userId, at)).sort();

  return keepingLockedMonths(context, { orgId, userIds: [userId], from, to }, () => {
    const records = ACTIONS[action](context, calendar, subject).map((step) =>
      recordCorrection(context, actor, calendar, {
        ...step,
        reason,
        clientId: step.action === action ? clientId : null,
      }),
    );
    for (const at of instants) noteUnresolved(db, userId, daysAround(db, calendar, { userId, at }));
    return { record: records.at(-1), isNew: true };
  });
}
