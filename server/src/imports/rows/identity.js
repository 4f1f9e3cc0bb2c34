import { hash } from 'node:crypto';
import { digitsOf } from '@punchline/rules/leadSearch';
import { fold } from '@punchline/rules/text';
import parsePhoneNumber from 'libphonenumber-js';

/** Tells a row from every other, whatever happens to its lead later. */
export function fingerprintOf({ name, company, phone, email }) {
  const contact = phone || email ? [digitsOf(phone ?? ''), email] : [company];
  return hash('sha256', fold(JSON.stringify([name, ...contact])), 'base64url').slice(0, 16);
}

function marksOf({ company, phone, email }, country) {
  if (!phone && !email) return [`at ${fold(company ?? '')}`];
  const phones = phone ? [digitsOf(phone), parsePhoneNumber(phone, country)?.number] : [];
  return [...phones, email?.toLowerCase()].filter(Boolean);
}

/** Makes a function that gives the line on which the file first had the same lead, if any. */
export function createRepeatFinder(country) {
  const lines = new Map();
  return function earlierLineOf(lead, line) {
    const name = fold(lead.name);
    const keys = marksOf(lead, country).map((mark) => `${name}\n${mark}`);
    const earlier = keys.map((key) => lines.get(key)).find(Boolean);
    for (const key of keys) lines.set(key, earlier ?? line);
    return earlier;
  };
}
