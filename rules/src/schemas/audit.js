import { z } from 'zod';
import { id, page } from './fields.js';

export const AUDIT_AREAS = ['time', 'balance', 'role', 'setting', 'lock'];

export const auditQuery = z.object({
  ...page,
  area: z.enum(AUDIT_AREAS).optional(),
  userId: id.optional(),
});
