import { addDays, daysBetween } from '@punchline/rules/time';
import { instantOf } from '@punchline/rules/zone';
import { loadCalendar } from '../calendar/calendar.js';
import { ruleBroken } from '../http/errors.js';
import { requireOwner } from '../leads/access.js';
import { changeLeads } from '../leads/bulk.js';
import { publish } from '../notifications/publish.js';
import { updateReminder } from '../reminders/queries.js';
import { viewersOf } from '../scope.js';
import { fullLeaveDays } from './approved.js';
import { followUpsDuring, ownLeadIds, returnDateOf } from './followUps.js';
import { storeHandover } from './queries.js';

/** Each keeps its time of day. */
function postpone(context, calendar, actor, request, followUps) {
  const { db } = context;
  const returnDate = followUps.length > 0 && returnDateOf(db, calendar, request);
  if (!returnDate) return;
  for (const followUp of followUps) {
    const { date, time } = calendar.wallClock(followUp.dueAt);
    const movedDate = addDays(date, daysBetween(followUp.date, returnDate));
    updateReminder(db, { ...followUp, dueAt: instantOf(calendar.offsets, movedDate, time) });
  }
  const owners = new Set(followUps.map(({ ownerId }) => ownerId));
  const params = { name: actor.name, count: followUps.length, date: returnDate };
  publish(context, {
    event: 'reminder.changed',
    refId: null,
    viewers: [...owners].flatMap((ownerId) => viewersOf(db, ownerId)),
    notices: [
      {
        to: [request.userId],
        kind: 'leave',
        refId: request.id,
        key: 'leave:notices.postponed',
        params,
      },
    ],
  });
}

function handToColleague(context, actor, { userId, start, end }, followUps, ownerId) {
  const { db } = context;
  const { name } = requireOwner(db, actor, ownerId);
  if (ownerId === userId) throw ruleBroken('leave:errors.same_person', { field: 'ownerId' });
  const clash = fullLeaveDays(db, [ownerId], start, end).find((away) =>
    followUps.some(({ date }) => date === away.date),
  );
  if (clash)
    throw ruleBroken('leave:errors.colleague_away', {
      field: 'ownerId',
      params: { name, date: clash.date },
    });
  changeLeads(context, actor, { ids: ownLeadIds(followUps, userId), ownerId });
}

/** On approval, does what the reviewer chose, or else what the requester asked for. */
export function handOver(context, actor, request, { handover = request.handover, ownerId }) {
  const { db, clock } = context;
  const calendar = loadCalendar(db, actor.orgId, clock());
  const seenBy = (viewer) => followUpsDuring(context, calendar, viewer, request);
  storeHandover(db, request.id, handover);
  if (handover === 'keep') return;
  if (handover === 'colleague') handToColleague(context, actor, request, seenBy(actor), ownerId);

  // What is left waits for their return. Only their own wish reaches beyond the reviewer's scope.
  const chooser = request.handover === 'postpone' ? { id: request.userId } : actor;
  postpone(context, calendar, actor, request, seenBy(chooser));
}
