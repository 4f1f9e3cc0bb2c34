import { pageQuery } from '@punchline/rules/schemas/fields';
import { newReminderSchema, reminderChangesSchema } from '@punchline/rules/schemas/reminders';
import { createdOnce } from '../http/replies.js';
import {
  changeReminder,
  createReminder,
  listLeadReminders,
  listOwnReminders,
  readReminder,
  removeReminder,
} from './service.js';

export const reminderRoutes = [
  {
    method: 'GET',
    path: '/reminders',
    query: pageQuery,
    handle: ({ context, actor, query }) => listOwnReminders(context, actor, query),
  },
  {
    method: 'GET',
    path: '/leads/:id/reminders',
    query: pageQuery,
    handle: ({ context, actor, params, query }) =>
      listLeadReminders(context, actor, params.id, query),
  },
  {
    method: 'POST',
    path: '/reminders',
    body: newReminderSchema,
    handle: ({ context, actor, body }) => createdOnce(createReminder(context, actor, body)),
  },
  {
    method: 'GET',
    path: '/reminders/:id',
    handle: ({ context, actor, params }) => readReminder(context, actor, params.id),
  },
  {
    method: 'PATCH',
    path: '/reminders/:id',
    body: reminderChangesSchema,
    handle: ({ context, actor, params, body }) => changeReminder(context, actor, params.id, body),
  },
  {
    method: 'DELETE',
    path: '/reminders/:id',
    handle: ({ context, actor, params }) => removeReminder(context, actor, params.id),
  },
];
