import { isPlaceholder, looksLikeEmail, looksLikePhone, textOf } from '../file/cells.js';
import { callingCodeIn } from '../values/callingCodes.js';
import { contactsIn } from '../values/contacts.js';
import { looksLikeDate } from '../values/dates.js';
import { meaningOf } from './headings.js';

const SAMPLE_SIZE = 30;
const LAST_RANK = 9;
const NAMING_FIELDS = ['name', 'firstName', 'lastName', 'company', 'subject'];
const REPEATABLE_FIELDS = ['lastName', 'phone', 'countryCode', 'email', 'notes', 'extra', 'skip'];
// Between two equally likely columns for one of these, the user decides.
const WEIGHTY_FIELDS = ['name', 'value'];

function samplesOf(rows, index) {
  const samples = [];
  for (const { cells } of rows) {
    const text = textOf(cells[index]);
    if (text && samples.push(text) === SAMPLE_SIZE) break;
  }
  return samples;
}

function mostly(samples, test) {
  const real = samples.filter((text) => !isPlaceholder(text));
  return real.filter(test).length > real.length / 2;
}

function contactFieldOf(samples) {
  if (mostly(samples, looksLikeEmail)) return 'email';
  return mostly(samples, (text) => looksLikePhone(text) || looksLikeEmail(text)) ? 'phone' : null;
}

function guessField(meaning, samples, { headingsKnown }) {
  if (!headingsKnown) return contactFieldOf(samples) ?? 'extra';
  if (meaning?.loose) {
    const contacts = samples.flatMap((text) => contactsIn(text, meaning.field));
    return contacts.some((contact) => contact.isValid) ? meaning.field : 'extra';
  }
  // "Contact" heads names in one file and phones in the next.
  if (meaning?.field === 'name' && meaning.rank > 1) return contactFieldOf(samples) ?? 'name';
  // "Country code" also heads the US and GB of an address.
  if (meaning?.field === 'countryCode' && !mostly(samples, callingCodeIn))
    return contactFieldOf(samples) ?? 'extra';
  if (meaning?.field.endsWith('At') && !mostly(samples, looksLikeDate)) return 'extra';
  return meaning?.field ?? 'extra';
}

export const columnsFor = (columns, field) =>
  columns.filter((column) => column.field === field).sort((a, b) => a.rank - b.rank);

/** Leaves each field with its likeliest column. The others go to the notes. */
function settleRivals(columns) {
  return columns.map((column) => {
    const [best] = columnsFor(columns, column.field);
    if (column === best || REPEATABLE_FIELDS.includes(column.field)) return column;
    const isTied = column.rank === best.rank && `${column.samples}` !== `${best.samples}`;
    return isTied && WEIGHTY_FIELDS.includes(column.field) ? column : { ...column, field: 'extra' };
  });
}

/** Beside a column for one half of the name, "Name" is the other half, unless it holds both. */
function settleHalfNames(columns, rows) {
  const [[name], [first], [last]] = ['name', 'firstName', 'lastName'].map((field) =>
    columnsFor(columns, field),
  );
  const half = last ?? first;
  if (!name || !half) return columns;
  const pairs = rows
    .slice(0, 10 * SAMPLE_SIZE)
    .map(({ cells }) => [textOf(cells[name.index]), textOf(cells[half.index])])
    .filter((pair) => pair.every(Boolean));
  if (pairs.filter(([whole, part]) => whole.includes(part)).length >= pairs.length * 0.8)
    return columns;
  const otherHalf = last ? 'firstName' : 'lastName';
  const field = first && last ? 'extra' : otherHalf;
  return columns.map((column) => (column === name ? { ...column, field } : column));
}

/** The columns that hold anything, each with its guessed `field` or the one in `chosen`. */
export function mapColumns(table, chosen = {}) {
  const guessed = table.headings.flatMap((heading, index) => {
    const samples = samplesOf(table.rows, index);
    const meaning = meaningOf(heading);
    const field = guessField(meaning, samples, table);
    const column = { index, heading, samples, field, rank: meaning?.rank ?? LAST_RANK };
    return samples.length > 0 ? [column] : [];
  });
  const isTaken = (field) =>
    !REPEATABLE_FIELDS.includes(field) && guessed.some(({ index }) => chosen[index] === field);
  return settleHalfNames(settleRivals(guessed), table.rows).map((column) => ({
    ...column,
    field: chosen[column.index] ?? (isTaken(column.field) ? 'extra' : column.field),
  }));
}

/** Asks which column holds a field, when several claim it or nothing names the leads. */
export function columnQuestions(columns) {
  const ask = (field, among) => ({
    kind: 'column',
    field,
    columns: among.map(({ index }) => index),
    answer: null,
  });
  if (!columns.some(({ field }) => NAMING_FIELDS.includes(field))) return [ask('name', columns)];
  return [...new Set(columns.map(({ field }) => field))]
    .filter((field) => !REPEATABLE_FIELDS.includes(field) && columnsFor(columns, field).length > 1)
    .map((field) => ask(field, columnsFor(columns, field)));
}
