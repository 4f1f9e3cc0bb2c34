import { z } from 'zod';
import { id, requiredText } from './fields.js';
import { leadFiltersSchema } from './leads.js';

export const MEGABYTE = 1024 * 1024;
export const IMPORT_LIMITS = { megabytes: 20, unpackedMegabytes: 200, rows: 100000, columns: 1000 };

/** What a column can become. `extra` keeps it in the notes, under its heading. */
export const IMPORT_FIELDS = [
  'name',
  'firstName',
  'middleName',
  'lastName',
  'company',
  'subject',
  'phone',
  'countryCode',
  'email',
  'source',
  'value',
  'status',
  'outcome',
  'owner',
  'notes',
  'createdAt',
  'closedAt',
  'lostReason',
  'extra',
  'skip',
];

const idsByWord = z.record(z.string().max(200), id);

/** Changes to the guessed mapping. `columns` is by a column's index. */
export const mappingSchema = z
  .object({
    sheet: z.string().max(200),
    hasHeadings: z.boolean(),
    columns: z.record(z.string().regex(/^\d{1,3}$/), z.enum(IMPORT_FIELDS)),
    decimalMark: z.enum(['.', ',']),
    dateOrder: z.enum(['dayFirst', 'monthFirst']),
    statuses: idsByWord,
    owners: idsByWord,
    ownerId: id,
  })
  .partial();

export const uploadQuery = z.object({ filename: requiredText(255) });

export const leadExportQuery = leadFiltersSchema.extend({
  format: z.enum(['csv', 'xlsx']).default('csv'),
});
