import { z } from 'zod';
import { clientId, name, typedNumber } from './fields.js';

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

const workplace = z.object({
  name,
  lat: latitude,
  lng: longitude,
  radius: typedNumber(z.int().min(10).max(100_000)),
});

export const workplaceSchema = workplace.extend({ clientId: clientId.optional() });
export const workplaceChangeSchema = workplace.partial();
