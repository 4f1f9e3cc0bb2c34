import { z } from 'zod';
import { clientId, date, name, page, text, typedNumber } from './fields.js';

const year = typedNumber(z.int().min(1970).max(2199));

const holiday = z.object({ date, name });

export const holidaySchema = holiday.extend({ clientId: clientId.optional() });
export const holidayChangeSchema = holiday.partial();
export const holidayBatchSchema = z.object({ holidays: z.array(holiday).min(1).max(200) });
export const holidayQuery = z.object({ ...page, year: year.optional() });
export const holidaySuggestionQuery = z.object({ year, region: text(16).optional() });
