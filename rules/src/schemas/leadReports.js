import { z } from 'zod';
import { daysBetween } from '../time.js';
import { date, id, optional, saying } from './fields.js';

const LONGEST_SCORECARD_DAYS = 366;

const inOrder = (schema) =>
  schema.refine(
    ({ from, to }) => !from || !to || from <= to,
    saying('validation:endBeforeStart', { field: 'to' }),
  );

export const leadReportQuery = inOrder(
  z.object({ from: optional(date), to: optional(date), ownerId: optional(id) }),
);

export const scorecardQuery = inOrder(
  z.object({ from: date, to: date, format: z.literal('csv').optional() }),
).refine(
  ({ from, to }) => !(daysBetween(from, to) >= LONGEST_SCORECARD_DAYS),
  saying('validation:rangeTooLong', { field: 'to', limit: LONGEST_SCORECARD_DAYS }),
);
