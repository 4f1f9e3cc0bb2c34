import { z } from 'zod';
import { date, id, month, saying, text } from './fields.js';

const rowFilter = z.enum(['clockedIn', 'present', 'late', 'absent', 'leave', 'unresolved']);

export const calendarQuery = z.object({ month: month.optional(), userId: id.optional() });

export const attendanceReportQuery = z
  .object({
    date: date.optional(),
    month: month.optional(),
    teamId: id.optional(),
    only: rowFilter.optional(),
    q: text(120).optional(),
    format: z.enum(['json', 'csv']).optional(),
  })
  .refine((query) => !(query.date && query.month), saying('validation:invalid', { field: 'date' }));
