import { z } from 'zod';
import { eventType } from './clock.js';
import { clientId, id, instant, optional, page, requiredText, saying, text } from './fields.js';

const LONGEST_REASON = 500;
const reason = requiredText(LONGEST_REASON);

const neededToAdd = (field) =>
  z.refine(
    (correction) => Boolean(correction.eventId) || correction[field] != null,
    saying('validation:required', { field }),
  );

export const correctionSchema = z
  .object({
    eventId: id.nullish(),
    userId: id.nullish(),
    type: eventType.nullish(),
    at: instant.nullish(),
    void: z.boolean().optional(),
    confirm: z.boolean().optional(),
    reason,
    clientId: clientId.optional(),
  })
  .check(...['userId', 'type', 'at'].map(neededToAdd))
  .refine(
    (correction) => !(correction.void && correction.confirm),
    saying('validation:invalid', { field: 'confirm' }),
  );

export const correctionRequestSchema = z.object({
  eventId: id.nullish(),
  type: eventType,
  at: instant,
  reason,
  clientId: clientId.optional(),
});

/** In a form, `at` is still a time on the organisation's wall. */
export const correctionFormSchema = correctionRequestSchema.extend({
  at: z.iso.datetime({ local: true }),
});

export const approvalSchema = z.object({ reviewNote: optional(text(LONGEST_REASON)) });
export const rejectionSchema = z.object({ reviewNote: reason });

export const correctionRequestsQuery = z.object({
  ...page,
  status: z.enum(['pending', 'approved', 'rejected', 'cancelled']).default('pending'),
});
