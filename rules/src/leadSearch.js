// One rule for the server's search and for the phone's search of its saved leads.
import { fold } from './text.js';

const MOST_WORDS = 8;
const LOOKS_LIKE_A_PHONE = /^[+\s.()\p{Pd}]*\d[\d\s.()\p{Pd}]*$/u;

const plain = (text) => fold(text.replace(/\p{Cc}/gu, ' '));

export const digitsOf = (phone) => phone.replace(/\D/g, '');

export const searchTextOf = ({ name, company, phone }) =>
  [plain(name), plain(company ?? ''), digitsOf(phone ?? '')].join(' ').trim();

/** The ways to read a search. A lead matches when its text holds every term of one reading. */
export function readingsOf(search) {
  const typed = plain(search);
  if (!typed) return [];
  const words = [...new Set(typed.split(' '))].slice(0, MOST_WORDS);
  if (!LOOKS_LIKE_A_PHONE.test(typed)) return [words];
  // The zeros that start a whole number are left out when it is saved with its country code.
  const digits = digitsOf(typed).replace(/^0{1,2}(?=\d{8})/, '');
  return /^\d+$/.test(typed) ? [[digits]] : [[digits], [typed]];
}

export function matchesSearch(lead, readings) {
  const text = readings.length > 0 ? searchTextOf(lead) : null;
  return text === null || readings.some((terms) => terms.every((term) => text.includes(term)));
}
