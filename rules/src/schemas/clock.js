import { z } from 'zod';
import { clientId } from './fields.js';

export const clockEventSchema = z.object({ type: z.enum(['in', 'out']), clientId });
