import { z } from 'zod';
import { clientId, id, optional, requiredText } from './fields.js';

export const announcementSchema = z.object({
  title: requiredText(200),
  body: requiredText(10000),
  teamId: optional(id),
  clientId: clientId.optional(),
});
