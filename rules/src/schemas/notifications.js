import { z } from 'zod';
import { page } from './fields.js';

export const notificationQuery = z.object({ ...page, unread: z.stringbool().default(false) });

export const notificationChangeSchema = z.object({ read: z.boolean() });
