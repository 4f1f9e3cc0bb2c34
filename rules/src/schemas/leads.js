import { z } from 'zod';
import { CALL_OUTCOMES, LEAD_SOURCES } from '../leads.js';
import { fitsMilli, readTypedMoney } from '../money.js';
import { attentionFilter } from './attention.js';
import {
  clientId,
  date,
  email,
  id,
  instant,
  name,
  optional,
  page,
  requiredText,
  saying,
  text,
} from './fields.js';

const phone = text(60)
  .transform((typed) => typed.replace(/\p{Cf}/gu, '').trim())
  .refine(
    (typed) => /^\+?\d{7,20}$/.test(typed.replace(/[\s.()[\]\p{Pd}]/gu, '')),
    saying('validation:phone'),
  );

function toAmount(typed, check, writer) {
  if (typeof typed !== 'string' || typed.length > 60) return typed;
  const { value, problem } = readTypedMoney(typed, writer);
  if (!problem) return value;
  const ways = { whole: typed.replace(/\D/g, ''), decimal: `${typed.match(/\d+[.,]\d+/)}0` };
  check.addIssue({ code: 'custom', input: typed, ...saying(`leads:validation.${problem}`, ways) });
  return z.NEVER;
}

const money = (writer) =>
  z.preprocess(
    (typed, check) => toAmount(typed, check, writer),
    z.number().min(0).max(1e11).refine(fitsMilli, saying('leads:validation.decimals')),
  );

const source = z.enum(LEAD_SOURCES);
const notes = text(10000);
const lostReason = optional(text(120));
const repeatable = { clientId: clientId.optional() };

export const leadChangesSchema = z.object({
  name: name.optional(),
  company: optional(text(120)),
  phone: optional(phone),
  email: optional(email),
  source: source.optional(),
  value: optional(money()),
  statusId: id.optional(),
  ownerId: id.optional(),
  teamId: optional(id),
  notes: notes.optional(),
  lostReason,
  ...repeatable,
});

export const newLeadSchema = leadChangesSchema.extend({
  name,
  source: source.default('other'),
  notes: notes.default(''),
});

/** A form also knows the `writer` of its value: the phone's `decimalMark` and the `currency`. */
export const withTypedValue = (schema, writer) => schema.extend({ value: optional(money(writer)) });

export const noteSchema = z.object({ text: requiredText(10000), ...repeatable });

export const callSchema = z.object({
  outcome: z.enum(CALL_OUTCOMES),
  text: notes.default(''),
  ...repeatable,
});

export const afterCallSchema = callSchema.extend({
  statusId: id,
  lostReason,
  dueAt: optional(instant),
});

export const mergeSchema = z.object({ duplicateId: id, ...repeatable });

export const contactQuery = z.object({
  phone: optional(text(60)),
  email: optional(text(254)),
  exceptId: optional(id),
  ...page,
});

export const leadFiltersSchema = z.object({
  q: optional(text(200)),
  statusId: optional(id),
  ownerId: optional(id),
  source: optional(source),
  kind: optional(z.enum(['open', 'won', 'lost'])),
  createdFrom: optional(date),
  createdTo: optional(date),
  closedFrom: optional(date),
  closedTo: optional(date),
  attention: optional(attentionFilter),
  lostReason,
});

export const leadListQuery = leadFiltersSchema.extend(page);

export const ownLeadsQuery = z.object({ version: optional(text(64)) });

const ids = z.array(id).max(10000);

export const bulkChangeSchema = z
  .object({
    ids: ids.min(1).optional(),
    // A mistyped filter must not widen the change to every lead.
    filters: leadFiltersSchema.strict().optional(),
    exceptIds: ids.default([]),
    statusId: id.optional(),
    ownerId: id.optional(),
    lostReason,
    ...repeatable,
  })
  .refine((body) => !body.ids !== !body.filters, saying('validation:invalid', { field: 'ids' }))
  .refine(
    (body) => !body.statusId !== !body.ownerId,
    saying('validation:invalid', { field: 'statusId' }),
  );
