import { z } from 'zod';
import { isOvernight } from '../attendance/shifts.js';
import { clientId, date, id, name, optional, saying, timeOfDay, typedNumber } from './fields.js';
import { weekday } from './organisation.js';

export const DEFAULT_BREAK_AFTER_HOURS = 6;

/** How far from today a change to a time rule or a schedule may take effect. */
export const EFFECTIVE_WITHIN_DAYS = 366;

const scheduleFields = {
  name,
  workdays: z
    .array(weekday)
    .min(1)
    .max(7)
    .transform((days) => [...new Set(days)].sort()),
  start: timeOfDay,
  end: timeOfDay,
  turnover: optional(timeOfDay),
  breakMin: typedNumber(z.int().min(0).max(480)),
  breakAfterHours: typedNumber(z.number().min(0).max(24)),
};

export const scheduleSchema = z
  .object({
    ...scheduleFields,
    breakMin: scheduleFields.breakMin.default(0),
    breakAfterHours: scheduleFields.breakAfterHours.default(DEFAULT_BREAK_AFTER_HOURS),
    effectiveFrom: optional(date),
    forEveryone: z.boolean().optional(),
    clientId: clientId.optional(),
  })
  .refine(({ start, end }) => start !== end, saying('schedules:validation.end', { field: 'end' }))
  .refine(
    (schedule) => isOvernight(schedule) || !schedule.turnover || schedule.turnover < schedule.start,
    saying('schedules:validation.turnover', { field: 'turnover' }),
  )
  .transform((schedule) => ({
    ...schedule,
    turnover: isOvernight(schedule) ? null : (schedule.turnover ?? null),
  }));

/** The schedule that results is checked again as a whole. */
export const scheduleChangeSchema = z
  .object({ ...scheduleFields, effectiveFrom: optional(date) })
  .partial();

/** A person, a team or, with neither, the organisation. */
export const scheduleHolderSchema = z
  .object({ userId: id.nullish(), teamId: id.nullish() })
  .refine(({ userId, teamId }) => !(userId && teamId), { path: ['teamId'] });

export const scheduleAssignmentSchema = scheduleHolderSchema.safeExtend({
  scheduleId: id.nullable(),
  effectiveFrom: optional(date),
});
