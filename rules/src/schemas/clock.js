import { z } from 'zod';
import { clientId, date, id, instant, page, saying } from './fields.js';
import { latitude, longitude } from './workplaces.js';

export const eventType = z.enum(['in', 'out']);

export const clockEventSchema = z
  .object({
    type: eventType,
    clientId,
    source: z.enum(['online', 'queued']).default('online'),
    at: instant.nullish(),
    waitedMs: z.number().min(0).nullable().default(0),
    lat: latitude.nullable().default(null),
    lng: longitude.nullable().default(null),
    accuracy: z.number().min(0).nullable().default(null),
  })
  .refine(
    (tap) => tap.source === 'online' || tap.at != null,
    saying('validation:required', { field: 'at' }),
  )
  .refine(
    (tap) => (tap.lat === null) === (tap.lng === null),
    saying('validation:invalid', { field: 'lng' }),
  );

export const clockEventsQuery = z.object({
  ...page,
  userId: id.optional(),
  from: date.optional(),
  to: date.optional(),
});

export const clockDayQuery = z.object({ date, userId: id.optional() });
