import { z } from 'zod';
import { clientId, id, requiredText, saying } from './fields.js';

export const STATUS_KINDS = ['open', 'won', 'lost'];

export const STATUS_COLORS = {
  blue: '#2563EB',
  teal: '#0D9488',
  green: '#16A34A',
  yellow: '#EAB308',
  orange: '#D97706',
  red: '#DC2626',
  pink: '#DB2777',
  violet: '#7C3AED',
  brown: '#92613A',
  grey: '#64748B',
};

const statusFields = {
  name: requiredText(60),
  kind: z.enum(STATUS_KINDS),
  color: z
    .string()
    .refine((value) => /^#([\da-f]{3}){1,2}$/i.test(value), saying('statuses:validation.color')),
  order: z.int().min(0),
};

export const newStatusSchema = z.object({
  ...statusFields,
  kind: statusFields.kind.default('open'),
  color: statusFields.color.default(STATUS_COLORS.grey),
  order: statusFields.order.optional(),
  clientId: clientId.optional(),
});

export const statusChangesSchema = z.object(statusFields).partial();

export const statusRemovalSchema = z.object({ moveTo: id });
