import { newLeadSchema } from '@punchline/rules/schemas/leads';
import { plainText } from '../file/cells.js';

const LONGEST_CELL = 1000;
const BETWEEN_VALUES =
  /:::|[;,|\n]| (?:or|o|y|and|&) |(?<=(?:\d\D{0,2}){7})\/|(?<=\d{9}) (?=\+?\d{9})|(?<=\d) (?=\+)|(?<=@\S+) (?=\S+@)/;
const PHONE_PREFIX = /^(?:'|(?:p|tel):)/i;
const PHONE_LABEL = /^\p{L}+[.:] ?| ?\(\p{L}+\)$| (?:mobile|cell|home|work|office)$/giu;
const EXTENSION = / ?(?:x|ext\.?|extension|#) ?\d{1,6}$/i;
const NO_CONTACT =
  /^(?:0+|no|(?:no|sin) (?:e-?mail|mail|phone|mobile|number|tiene|correo|tel[eé]fono)|not (?:available|given|known|provided)|नहीं)$/i;

/** What a spreadsheet makes of a long number. Its last digits are gone. */
export const isRounded = (text) => /^\d(?:[.,]\d+)?e\+?\d+$/i.test(text);

function emailIn(part) {
  const typed = part.replace(/^mailto:/i, '').replaceAll('’', "'");
  const value = /<([^<>]+)>$/.exec(typed)?.[1] ?? typed;
  return { field: 'email', value, isWhole: value === typed };
}

function phoneIn(part) {
  const typed = part
    .replace(PHONE_PREFIX, '')
    .replace(/^\(\+/, '+(')
    .replace(/^(\d+)\.0+$/, '$1')
    .replaceAll('/', ' ')
    .trim();
  const value = typed.replace(PHONE_LABEL, '').replace(EXTENSION, '');
  return { field: 'phone', value, isWhole: value === typed };
}

/**
 * The phones and emails in a cell of a `field` column, as `{ field, value, isValid, isWhole }`.
 * One is not whole when something, such as an extension, had to be left off.
 */
export function contactsIn(text, field) {
  const plain = plainText(text);
  if (NO_CONTACT.test(plain)) return [];
  const isOneValue = isRounded(plain) || plain.length > LONGEST_CELL;
  const parts = (isOneValue ? [plain] : plain.split(BETWEEN_VALUES))
    .map((part) => part.trim())
    .filter(Boolean);
  // "zoe,hart@example.com" is one mistyped address, not a word and an address.
  const isMistyped = parts.length > 1 && /^[^@\s]*\p{L}[^@\s]*[,;|][^\s<]*@/u.test(plain);
  return (isMistyped ? [plain] : parts).map((part) => {
    const isEmail = part.includes('@') || (field === 'email' && /\p{L}/u.test(part));
    const contact = isEmail ? emailIn(part) : phoneIn(part);
    const { data } = newLeadSchema.shape[contact.field].safeParse(contact.value);
    return { ...contact, isValid: Boolean(data) };
  });
}
