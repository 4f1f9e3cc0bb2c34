import { z } from 'zod';
import { daysBetween } from '../time.js';
import {
  clientId,
  date,
  id,
  month,
  optional,
  page,
  requiredText,
  saying,
  text,
  typedNumber,
  year,
} from './fields.js';

export const LEAVE_TYPES = ['annual', 'sick', 'unpaid'];
const LEAVE_STATUSES = ['pending', 'approved', 'rejected', 'cancelled'];
/** What can become of the follow-ups due during leave. Only a reviewer hands leads to a colleague. */
export const OWN_HANDOVERS = ['keep', 'postpone'];
export const HANDOVERS = [...OWN_HANDOVERS, 'colleague'];

const MOST_DAYS = 366;
const LONGEST_REASON = 1000;

const daysFrom = (least) =>
  typedNumber(
    z
      .number()
      .min(least)
      .max(MOST_DAYS)
      .refine((days) => days === Number(days.toFixed(2)), saying('leave:validation.twoDecimals')),
  );

const inOrder = (schema) =>
  schema.refine(
    ({ start, end }) => !(end < start),
    saying('validation:endBeforeStart', { field: 'end' }),
  );

const leaveWith = (fields) =>
  inOrder(z.object({ type: z.enum(LEAVE_TYPES), start: date, end: date, ...fields }))
    .refine(
      ({ start, end }) => !(daysBetween(start, end) >= MOST_DAYS),
      saying('validation:rangeTooLong', { field: 'end', limit: MOST_DAYS }),
    )
    .refine(
      ({ start, end, halfDay }) => !halfDay || start === end,
      saying('leave:validation.halfDay', { field: 'halfDay' }),
    );

const requestFields = {
  halfDay: z.boolean().default(false),
  reason: optional(text(LONGEST_REASON)),
  handover: z.enum(OWN_HANDOVERS).default('keep'),
  clientId: clientId.optional(),
};
export const leaveRequestSchema = leaveWith(requestFields);
export const recordedLeaveSchema = leaveWith({ ...requestFields, userId: id });
export const leavePreviewQuery = leaveWith({
  halfDay: z.stringbool().default(false),
  userId: id.optional(),
});

export const leaveListQuery = z.object({
  ...page,
  userId: id.optional(),
  status: z.enum(LEAVE_STATUSES).optional(),
  year: year.optional(),
});

export const approvalSchema = z
  .object({
    reviewNote: optional(text(LONGEST_REASON)),
    handover: z.enum(HANDOVERS).optional(),
    ownerId: optional(id),
  })
  .refine(
    ({ handover, ownerId }) => handover !== 'colleague' || ownerId,
    saying('validation:required', { field: 'ownerId' }),
  );
export const rejectionSchema = z.object({ reviewNote: requiredText(LONGEST_REASON) });
export const revocationSchema = inOrder(
  z.object({
    start: date.optional(),
    end: date.optional(),
    reason: requiredText(LONGEST_REASON),
    clientId: clientId.optional(),
  }),
);

export const balanceQuery = z.object({ year: year.optional(), userId: id.optional() });
export const leaveCalendarQuery = z.object({ month, teamId: id.optional() });

export const allowanceSchema = z.object({
  userId: id,
  days: optional(daysFrom(0)).nonoptional(),
  fromYear: year.optional(),
});

const adjustmentFields = {
  userId: id,
  year,
  reason: requiredText(LONGEST_REASON),
  clientId: clientId.optional(),
};
const notZero = (days) => days.refine(Boolean, saying('leave:validation.notZero'));

export const adjustmentSchema = z.object({
  ...adjustmentFields,
  days: notZero(daysFrom(-MOST_DAYS)),
});

/** A decimal keypad has no minus key, so the form asks for the sign apart. */
export const adjustmentFormSchema = z
  .object({ ...adjustmentFields, sign: z.literal([1, -1]), days: notZero(daysFrom(0)) })
  .transform(({ sign, days, ...fields }) => ({ ...fields, days: sign * days }));

export const leavePolicySchema = z
  .object({ carryOverCap: daysFrom(0), prorateFirstYear: z.boolean(), fromYear: year })
  .partial();
