// Each reader gives some of a lead's fields. `row.all(field)` and `row.first(field)` give filled
// cells, `row.keep(cell)` copies one to the notes, and `row.refuse(field, cell, key)` fails the row.
import { isPlaceholder } from '../file/cells.js';
import { readAmount, rounded } from '../values/amounts.js';
import { callingCodeIn, withCallingCode } from '../values/callingCodes.js';
import { contactsIn, isRounded } from '../values/contacts.js';
import { readDate } from '../values/dates.js';
import { kindOf, sourceOf } from '../values/words.js';

// Narrower than a placeholder, since Nan and Nil are people.
const NO_NAME = /^(?:\p{P}+|#?n\/a)$/iu;

const oneLine = (cell) => cell?.text.replace(/[\r\n\t\u00a0]+/g, ' ');
const meaningful = (row, field) => row.all(field).filter((cell) => !isPlaceholder(cell.text));

function readNames(row, { isOwnExport }) {
  const named = (field) => row.all(field).filter(({ text }) => isOwnExport || !NO_NAME.test(text));
  const parts = ['firstName', 'middleName', 'lastName'].flatMap(named);
  const company = oneLine(named('company')[0]);
  const name = oneLine(named('name')[0]) || parts.map(oneLine).join(' ') || company;
  const subject = row.first('subject');
  if (name && subject) row.keep(subject);
  return { name: name ?? oneLine(subject), company };
}

/** Of several codes, a phone takes the nearest before it. One that is not used goes to the notes. */
function wholePhone(row, { value, cell }) {
  const codes = meaningful(row, 'countryCode');
  const own = codes.findLast(({ index }) => index < cell.index) ?? codes[0];
  const whole = own && withCallingCode(value, callingCodeIn(own.text));
  codes.filter((code) => code !== own || !whole).forEach(row.keep);
  return whole ?? value;
}

/** The first valid phone and email become the lead's. A cell that holds more goes to the notes. */
function readContacts(row) {
  const found = ['phone', 'email'].flatMap((column) =>
    meaningful(row, column).flatMap((cell) =>
      contactsIn(cell.text, column).map((contact) => ({ ...contact, cell })),
    ),
  );
  const [phone, email] = ['phone', 'email'].map((field) => {
    const candidates = found.filter((contact) => contact.field === field);
    return candidates.find((contact) => contact.isValid) ?? candidates[0];
  });
  for (const contact of found) {
    const { field, value, cell, isWhole, isValid } = contact;
    const isChosen = contact === phone || contact === email;
    if (isChosen && !isValid)
      row.refuse(field, cell, isRounded(value) ? 'imports:causes.rounded' : `validation:${field}`);
    else if (!isWhole || (value !== phone?.value && value !== email?.value)) row.keep(cell);
  }
  if (!phone) meaningful(row, 'countryCode').forEach(row.keep);
  return { phone: phone && wholePhone(row, phone), email: email?.value };
}

function readSource(row) {
  const [cell] = meaningful(row, 'source');
  const source = cell && sourceOf(cell.text);
  if (cell && !source) row.keep(cell);
  return { source };
}

function readValue(row, { decimalMark, currencySigns }) {
  const [cell] = meaningful(row, 'value');
  if (!cell) return {};
  if (typeof cell.raw === 'number') return { value: rounded(cell.raw) };
  const { value, sign, problem } = readAmount(cell.text, decimalMark);
  if (problem === 'invalid') row.refuse('value', cell, 'leads:validation.invalid');
  // Nothing is converted, so an amount in another currency is also kept as it was written.
  if (sign && !currencySigns.includes(sign)) row.keep(cell);
  return { value };
}

function readOwner(row, { owners, ownerId, isOwnExport }) {
  const [cell] = meaningful(row, 'owner');
  if (!cell) return { ownerId };
  const { id, isFallback } = owners.match(cell.text, ownerId);
  if (isFallback && !isOwnExport) row.keep(cell);
  return { ownerId: id };
}

function statusOf(row, { statuses, statusNames, isOwnExport }) {
  const [cell] = meaningful(row, 'status');
  const kind = kindOf((row.first('outcome') ?? cell)?.text ?? '');
  const firstOf = (wanted) => statuses.find((status) => status.kind === wanted);
  const fallback = firstOf(kind) ?? firstOf('open');
  if (!cell) return fallback;
  const { id, isFallback } = statusNames.match(cell.text, fallback.id);
  if (isFallback && fallback.kind !== kind && !isOwnExport) row.keep(cell);
  return statuses.find((status) => status.id === id);
}

/** A date still to come, such as an expected close, goes to the notes. */
function pastDate(row, field, { dateOrder, timeZone, now }) {
  const [cell] = meaningful(row, field);
  if (!cell) return null;
  const instant = readDate(cell.text, dateOrder, timeZone);
  if (instant === null) row.refuse(field, cell, 'imports:causes.date');
  if (instant <= now) return instant;
  row.keep(cell);
  return null;
}

function readProgress(row, reading) {
  const { id: statusId, kind } = statusOf(row, reading);
  if (kind === 'open') meaningful(row, 'closedAt').forEach(row.keep);
  if (kind !== 'lost') meaningful(row, 'lostReason').forEach(row.keep);
  const closedAt = kind === 'open' ? null : pastDate(row, 'closedAt', reading);
  return {
    statusId,
    closedAt,
    createdAt: pastDate(row, 'createdAt', reading) ?? closedAt,
    lostReason: kind === 'lost' ? oneLine(row.first('lostReason')) : null,
  };
}

export const FIELD_READERS = [
  readNames,
  readContacts,
  readSource,
  readValue,
  readOwner,
  readProgress,
];
