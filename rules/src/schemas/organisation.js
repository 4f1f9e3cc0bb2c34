import { z } from 'zod';
import { name, requiredText, timeOfDay, typedNumber } from './fields.js';

export const DEFAULT_GRACE_MINUTES = 10;
export const DEFAULT_LEAVE_DAYS = 20;

const letterCode = (length) =>
  z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]+$/)
    .length(length);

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
