import { z } from 'zod';
import { clientId, email, id, name, optional, saying, text, typedNumber } from './fields.js';

export const LEAD_SOURCES = ['referral', 'web', 'call', 'walk_in', 'other'];

const phone = text(60)
  .transform((typed) => typed.replace(/\p{Cf}/gu, '').trim())
  .refine(
    (typed) => /^\+?\d{7,20}$/.test(typed.replace(/[\s.()\p{Pd}]/gu, '')),
    saying('validation:phone'),
  );

export const newLeadSchema = z.object({
  name,
  company: optional(text(120)),
  phone: optional(phone),
  email: optional(email),
  source: z.enum(LEAD_SOURCES).default('other'),
  value: optional(typedNumber(z.number().min(0).max(1e10))),
  statusId: id.optional(),
  ownerId: id.optional(),
  notes: text(10000).default(''),
  clientId: clientId.optional(),
});
