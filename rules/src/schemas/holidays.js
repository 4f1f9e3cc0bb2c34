import { z } from 'zod';
import { clientId, date, name, page, text, year } from './fields.js';

const holiday = z.object({ date, name });

export const holidaySchema = holiday.extend({ clientId: clientId.optional() });
export const holidayChangeSchema = holiday.partial();
export const holidayBatchSchema = z.object({ holidays: z.array(holiday).min(1).max(200) });
export const holidayQuery = z.object({ ...page, year: year.optional() });
export const holidaySuggestionQuery = z.object({ year, region: text(16).optional() });
