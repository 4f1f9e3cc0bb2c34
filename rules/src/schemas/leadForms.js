import { z } from 'zod';
import { LANGUAGES } from '../languages.js';
import { clientId, id, name, optional, saying } from './fields.js';
import { newLeadSchema } from './leads.js';

export const leadFormSchema = z.object({
  name,
  teamId: optional(id),
  active: z.boolean().optional(),
  clientId: clientId.optional(),
});
export const leadFormChangeSchema = leadFormSchema.omit({ clientId: true }).partial();

export const leadFormLink = (serverUrl, key) => `${serverUrl}/f/${key}`;

/** A mistyped link still shows the form. */
export const enquiryPageQuery = z.object({
  lang: z.enum(LANGUAGES).optional().catch(undefined),
  embed: z.stringbool().catch(false),
});

export const enquirySchema = newLeadSchema.pick({
  name: true,
  company: true,
  phone: true,
  email: true,
  notes: true,
});

export const answerableEnquirySchema = enquirySchema.refine(
  ({ phone, email }) => phone || email,
  saying('leadForms:validation.contact', { field: 'phone' }),
);
