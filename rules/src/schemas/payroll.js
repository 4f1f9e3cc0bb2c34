import { z } from 'zod';
import { daysBetween } from '../time.js';
import { clientId, date, month, requiredText, saying } from './fields.js';

const LONGEST_EXPORT_DAYS = 366;

export const EXPORT_FORMATS = ['xlsx', 'csv'];
export const EXPORT_LAYOUTS = ['summary', 'days'];

export const monthQuery = z.object({ month });

export const lockSchema = z.object({ month, clientId: clientId.optional() });

export const reopenSchema = z.object({ reason: requiredText(500) });

export const payrollQuery = z
  .object({
    from: date,
    to: date,
    format: z.enum(['json', ...EXPORT_FORMATS]).default('json'),
    layout: z.enum(EXPORT_LAYOUTS).default('summary'),
  })
  .refine(({ from, to }) => from <= to, saying('validation:endBeforeStart', { field: 'to' }))
  .refine(
    ({ from, to }) => daysBetween(from, to) < LONGEST_EXPORT_DAYS,
    saying('validation:rangeTooLong', { field: 'to', limit: LONGEST_EXPORT_DAYS }),
  );
