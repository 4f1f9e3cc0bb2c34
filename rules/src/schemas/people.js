import { z } from 'zod';
import { id, name, optional } from './fields.js';

export const ROLES = ['employee', 'supervisor', 'admin'];
export const ADMINS = ['admin'];
export const MANAGERS = ['admin', 'supervisor'];

export const teamSchema = z.object({ name, supervisorId: optional(id) });
export const inviteSchema = z.object({ role: z.enum(ROLES), teamId: optional(id) });
