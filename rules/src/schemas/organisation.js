import { z } from 'zod';
import { date, name, optional, requiredText, timeOfDay, typedNumber } from './fields.js';

const DEFAULT_GRACE_MINUTES = 10;
const DEFAULT_LEAVE_DAYS = 20;

const letterCode = (length) =>
  z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]+$/)
    .length(length);

/** 1 is Monday and 7 is Sunday. */
export const weekday = z.int().min(1).max(7);

const organisationFields = {
  name,
  timeZone: requiredText(64),
  workStart: timeOfDay,
  lateGraceMin: typedNumber(z.int().min(0).max(240)),
  annualLeaveDays: typedNumber(z.number().min(0).max(366)),
  currency: letterCode(3),
  country: letterCode(2),
};

export const newOrganisationSchema = z.object({
  ...organisationFields,
  lateGraceMin: organisationFields.lateGraceMin.default(DEFAULT_GRACE_MINUTES),
  annualLeaveDays: organisationFields.annualLeaveDays.default(DEFAULT_LEAVE_DAYS),
  currency: organisationFields.currency.default('USD'),
  country: organisationFields.country.default('US'),
});

export const organisationChangeSchema = z
  .object({
    ...organisationFields,
    supervisorsApproveCorrections: z.boolean(),
    dailyOvertimeHours: optional(typedNumber(z.number().min(1).max(24))),
    weeklyOvertimeHours: optional(typedNumber(z.number().min(1).max(168))),
    weekStartsOn: weekday,
    effectiveFrom: optional(date),
  })
  .partial();
