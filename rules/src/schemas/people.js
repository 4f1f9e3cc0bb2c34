import { z } from 'zod';
import { ROLES } from '../roles.js';
import { accountEmail } from './accounts.js';
import { clientId, date, id, name, optional, page, text } from './fields.js';

const role = z.enum(ROLES);
const scheduleChange = { scheduleId: optional(id), effectiveFrom: date };

export const userQuery = z.object({ ...page, q: text(200).default('') });

export const userChangeSchema = z
  .object({
    name,
    role,
    teamId: optional(id),
    staffNumber: optional(text(40)),
    expectedToClockIn: z.boolean(),
    active: z.boolean(),
    ...scheduleChange,
  })
  .partial();

const teamFields = { name, supervisorId: optional(id) };
export const teamSchema = z.object({ ...teamFields, clientId: clientId.optional() });
export const teamChangeSchema = z.object({ ...teamFields, ...scheduleChange }).partial();

export const inviteSchema = z.object({
  role,
  teamId: optional(id),
  meantFor: optional(name),
  clientId: clientId.optional(),
});
export const inviteQuery = z.object({
  ...page,
  state: z.enum(['open', 'used', 'expired']).optional(),
});
export const inviteMailSchema = z.object({ email: accountEmail });

export const checklistSchema = z
  .object({ checkedHours: z.literal(true), dismissed: z.literal(true) })
  .partial();
