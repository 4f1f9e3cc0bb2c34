import { z } from 'zod';
import { clientId, id, instant, text } from './fields.js';

const note = text(2000);

export const newReminderSchema = z.object({
  leadId: id,
  dueAt: instant,
  note: note.default(''),
  // When it was set on a phone with no signal.
  queuedAt: instant.optional(),
  clientId: clientId.optional(),
});

export const reminderChangesSchema = z
  .object({ dueAt: instant, note, done: z.boolean() })
  .partial();
