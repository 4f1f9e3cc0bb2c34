import { z } from 'zod';

/** Options for `.refine()` that name the translated message and, on an object, the field at fault. */
export const saying = (key, { field, ...params } = {}) => ({
  params: { key, ...params },
  ...(field && { path: [field] }),
});

const blankToNull = (value) => (typeof value === 'string' && value.trim() === '' ? null : value);

/** Left out stays left out, so a partial save keeps the stored value; blank becomes null. */
export const optional = (schema) => z.preprocess(blankToNull, schema.nullable()).optional();

export const text = (max) => z.string().trim().max(max);
export const requiredText = (max) =>
  text(max).refine((value) => /[^\s\p{Cc}\p{Cf}]/u.test(value), saying('validation:required'));

export const id = z.string().min(1).max(64);
export const clientId = z.string().min(1).max(64);
export const name = requiredText(120);

const EMAIL = /^[^\s@<>(),;:"\\[\]\p{C}]+@(?:[\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u;
export const email = requiredText(254).pipe(
  z.string().refine((value) => EMAIL.test(value), saying('validation:email')),
);

const isInOurEra = (value) => value >= '1970' && value < '2200';
export const date = z.iso.date().refine(isInOurEra);
export const month = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/)
  .refine(isInOurEra);
export const timeOfDay = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/** An ISO 8601 instant, read as milliseconds. */
export const instant = z.iso.datetime({ offset: true }).refine(isInOurEra).transform(Date.parse);

function readTypedNumber(value) {
  if (typeof value !== 'string' || !/^\s*-?\d*[.,]?\d+\s*$/.test(value)) return value;
  return Number(value.replace(',', '.'));
}

/** A small number, or the text of one from a keyboard with a decimal point or comma. */
export const typedNumber = (schema) => z.preprocess(readTypedNumber, schema);

export const year = typedNumber(z.int().min(1970).max(2199));

export const page = {
  limit: typedNumber(z.int().min(1).max(200)).default(50),
  cursor: z.string().max(2000).optional(),
};
export const pageQuery = z.object(page);
