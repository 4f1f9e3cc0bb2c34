// Reads what our page, or a form on the business's own site, has posted.
import { enquirySchema } from '@punchline/rules/schemas/leadForms';
import express from 'express';
import { ApiError } from '../http/errors.js';

/** Only a bot fills this in. No browser's autofill and no real form has a field of this name. */
export const TRAP = 'leave_blank';
export const OWN_PAGE = '_page';

const LEAD_FIELDS = Object.keys(enquirySchema.shape);
const SITE_MACHINERY = /^_|captcha|turnstile|csrf|token$|nonce/i;
const LIMIT = '1mb';

export const readBody = [
  express.json({ limit: LIMIT }),
  express.raw({ type: ['urlencoded', 'multipart'], limit: LIMIT }),
];

function toText(value) {
  if (value instanceof Blob) return value.name;
  if (typeof value === 'string') return value.replaceAll('\r\n', '\n').trim();
  return value === null ? '' : JSON.stringify(value);
}

async function answersIn({ body = {}, headers }) {
  const entries = Buffer.isBuffer(body)
    ? await new Response(body, { headers: { 'Content-Type': headers['content-type'] } }).formData()
    : Object.entries(body);
  const answers = new Map();
  for (const [label, value] of entries) {
    const field = LEAD_FIELDS.find((known) => known === label.toLowerCase()) ?? label;
    const text = toText(value);
    if (text) answers.set(field, answers.has(field) ? `${answers.get(field)}, ${text}` : text);
  }
  return answers;
}

/** Gives the enquiry as `typed`. Answers that a lead has no field for join its notes. */
export async function readPosted(request) {
  const answers = await answersIn(request).catch(() => {
    throw new ApiError(400, 'common:errors.unreadable');
  });
  const {
    name,
    company,
    phone,
    email,
    notes,
    [TRAP]: trap,
    ...others
  } = Object.fromEntries(answers);
  const lines = Object.entries(others)
    .filter(([field]) => !SITE_MACHINERY.test(field))
    .map(([field, text]) => `${field}: ${text}`);
  return {
    typed: { name, company, phone, email, notes: [notes, ...lines].filter(Boolean).join('\n') },
    isBot: Boolean(trap),
    isFromOwnPage: answers.has(OWN_PAGE),
  };
}
