import { z } from 'zod';
import { typedNumber } from './fields.js';

/** Most pressing first. `imported` stands apart: it is listed, but not part of the total. */
export const ATTENTION_REASONS = [
  'owner_gone',
  'overdue',
  'never_contacted',
  'owner_away',
  'quiet',
  'no_next_step',
  'imported',
];

export const attentionFilter = z.enum(['any', ...ATTENTION_REASONS]);

export const attentionSettingsSchema = z.object({
  quietDays: typedNumber(z.int().min(1).max(365)),
});
