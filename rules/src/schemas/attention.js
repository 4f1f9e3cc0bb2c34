import { z } from 'zod';
import { ATTENTION_REASONS } from '../leads.js';
import { typedNumber } from './fields.js';

export const attentionFilter = z.enum(['any', ...ATTENTION_REASONS]);

export const attentionSettingsSchema = z.object({
  quietDays: typedNumber(z.int().min(1).max(365)),
});
