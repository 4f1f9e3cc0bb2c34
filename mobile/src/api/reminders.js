import { toIso } from '@punchline/rules/time';
import { useWholeList } from './reads.js';
import { useWrite } from './useWrite.js';

// A reminder shows its lead's name, and a lead shows its next reminder.
const REMINDERS = ['reminder.changed', 'lead.updated'];
const live = [...REMINDERS, 'people.changed'];

/** The signed-in person's open reminders, soonest first. */
export const useReminders = () => useWholeList('/reminders', { live, keep: true });

/** Everyone's open reminders on one lead. */
export const useLeadReminders = (leadId) => useWholeList(`/leads/${leadId}/reminders`, { live });

function saveReminder(api, id, values) {
  const reminder = { ...values, dueAt: toIso(values.dueAt) };
  return id ? api.patch(`/reminders/${id}`, reminder) : api.post('/reminders', reminder);
}

/** Changes the reminder `id`, or makes one without it. */
export const useSaveReminder = (id, options) =>
  useWrite({
    request: (api, values) => saveReminder(api, id, values),
    changes: REMINDERS,
    ...options,
  });

export const useMarkReminder = (options) =>
  useWrite({
    request: (api, { id, done }) => api.patch(`/reminders/${id}`, { done }),
    changes: REMINDERS,
    ...options,
  });

export const useDeleteReminder = (options) =>
  useWrite({
    request: (api, id) => api.delete(`/reminders/${id}`),
    changes: REMINDERS,
    ...options,
  });
