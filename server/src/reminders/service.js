import { randomUUID } from 'node:crypto';
import { toIso } from '@punchline/rules/time';
import { forbidden, orNotFound, ruleBroken } from '../http/errors.js';
import { positionOf, toPage } from '../http/paging.js';
import { findVisibleLead, requireLead } from '../leads/access.js';
import { addActivity } from '../leads/activities.js';
import { announce } from '../leads/notices.js';
import { publish } from '../notifications/publish.js';
import { isInScope, peopleInScope, seesEveryone, viewersOf } from '../scope.js';
import {
  deleteReminder,
  findReminder,
  findReminderByClientId,
  insertReminder,
  openRemindersOf,
  openRemindersOn,
  updateReminder,
} from './queries.js';

const canChange = (db, actor, { userId }) => userId === actor.id || isInScope(db, actor, userId);

const present = (db, actor, { seq, createdBy, ...reminder }) => ({
  ...reminder,
  dueAt: toIso(reminder.dueAt),
  done: Boolean(reminder.done),
  doneAt: toIso(reminder.doneAt),
  canChange: canChange(db, actor, reminder),
});

const soonestFirst = (db, actor, { limit, cursor }, read) =>
  toPage(read(positionOf(cursor, [0, 0]), limit + 1), {
    limit,
    keyOf: ({ dueAt, seq }) => [dueAt, seq],
    present: (row) => present(db, actor, row),
  });

function requireFuture(dueAt, now) {
  if (dueAt <= now) throw ruleBroken('reminders:errors.time_passed', { field: 'dueAt' });
}

/** Whoever sees a lead sees its reminders. */
function requireReminder(db, actor, id) {
  const reminder = orNotFound(findReminder(db, id));
  return { reminder, lead: requireLead(db, actor, reminder.leadId) };
}

function requireChangeable(db, actor, id) {
  const found = requireReminder(db, actor, id);
  if (!canChange(db, actor, found.reminder)) throw forbidden();
  return found;
}

const refreshPhones = (context, lead) =>
  publish(context, {
    event: 'reminder.changed',
    refId: lead.id,
    viewers: viewersOf(context.db, lead.ownerId),
  });

export function listOwnReminders({ db }, actor, page) {
  // A change of team or role can take a lead out of sight while its reminder stays.
  const whose = {
    userId: actor.id,
    ownerIds: seesEveryone(actor) ? null : peopleInScope(db, actor),
  };
  return soonestFirst(db, actor, page, (after, count) => openRemindersOf(db, whose, after, count));
}

export function listLeadReminders({ db }, actor, leadId, page) {
  const { id } = requireLead(db, actor, leadId);
  return soonestFirst(db, actor, page, (after, count) => openRemindersOn(db, id, after, count));
}

export const readReminder = ({ db }, actor, id) =>
  present(db, actor, requireReminder(db, actor, id).reminder);

export const createReminder = (context, actor, { leadId, dueAt, note, queuedAt, clientId }) =>
  context.transaction(() => {
    const { db, clock } = context;
    const repeated = findReminderByClientId(db, actor.id, clientId);
    if (repeated) {
      const isInSight = findVisibleLead(db, actor, repeated.leadId);
      return {
        record: isInSight ? present(db, actor, repeated) : { id: repeated.id },
        isNew: false,
      };
    }

    const lead = findVisibleLead(db, actor, leadId);
    if (!lead) throw ruleBroken('reminders:errors.unknown_lead', { field: 'leadId' });
    // One that fell due while it waited on the phone arrives as overdue.
    requireFuture(dueAt, Math.min(clock(), queuedAt ?? Infinity));

    const id = randomUUID();
    insertReminder(db, { id, leadId: lead.id, userId: actor.id, dueAt, note, clientId });
    refreshPhones(context, lead);
    return { record: readReminder(context, actor, id), isNew: true };
  });

function addToTimeline(context, actor, lead, { done, note }) {
  addActivity(context, {
    leadId: lead.id,
    userId: actor.id,
    type: done ? 'reminder_done' : 'edited',
    key: `reminders:timeline.${done ? 'done' : 'reopened'}${note ? 'WithNote' : ''}`,
    params: { note },
  });
  announce(context, actor, [lead]);
}

export const changeReminder = (context, actor, id, changes) =>
  context.transaction(() => {
    const { db, clock } = context;
    const { reminder: before, lead } = requireChangeable(db, actor, id);
    const reminder = { ...before, ...changes };
    if (reminder.dueAt !== before.dueAt) requireFuture(reminder.dueAt, clock());

    const doneAt = reminder.done ? (before.doneAt ?? clock()) : null;
    updateReminder(db, { ...reminder, doneAt });
    if (doneAt !== before.doneAt) addToTimeline(context, actor, lead, reminder);
    refreshPhones(context, lead);
    return readReminder(context, actor, id);
  });

export const removeReminder = (context, actor, id) =>
  context.transaction(() => {
    const { lead } = requireChangeable(context.db, actor, id);
    deleteReminder(context.db, id);
    refreshPhones(context, lead);
  });
