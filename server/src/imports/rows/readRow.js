import { IMPORT_FIELDS } from '@punchline/rules/schemas/imports';
import { newLeadSchema } from '@punchline/rules/schemas/leads';
import { validate } from '@punchline/rules/validate';
import { columnsFor } from '../columns/mapColumns.js';
import { isFilled, textOf } from '../file/cells.js';
import { FIELD_READERS } from './fields.js';

const LONGEST_QUOTE = 60;

// Causes are stored, and put into words for whoever reads them.
const untranslated = (key, params) => ({ key, params });

function notesOf(own, kept) {
  const inOrder = [...new Map(kept.map((cell) => [cell.index, cell])).values()].sort(
    (a, b) => a.index - b.index,
  );
  return [
    ...own.map(({ text }) => text),
    ...inOrder.map(({ heading, text }) => (heading ? `${heading}: ${text}` : text)),
  ].join('\n');
}

/** Makes a function that gives a row's `{ lead }`, or its `name` and the `causes` for refusing it. */
export function createRowReader({ columns, width, ...reading }) {
  const byField = new Map(IMPORT_FIELDS.map((field) => [field, columnsFor(columns, field)]));

  return function readRow(cells) {
    // A separator inside an unquoted cell pushes every later cell into the wrong column.
    if (isFilled({ cells: cells.slice(width) }))
      return { causes: [{ key: 'imports:causes.extraCells' }] };

    const all = (field) =>
      byField
        .get(field)
        .map(({ index, heading }) => ({
          index,
          heading,
          raw: cells[index],
          text: textOf(cells[index]),
        }))
        .filter((cell) => cell.text);
    const kept = all('extra');
    const causes = {};
    const row = {
      all,
      first: (field) => all(field)[0],
      keep: (cell) => kept.push(cell),
      refuse(field, cell, key) {
        causes[field] = { key, quote: cell.text.slice(0, LONGEST_QUOTE) };
      },
    };

    const read = Object.assign({}, ...FIELD_READERS.map((reader) => reader(row, reading)));
    read.notes = notesOf(all('notes'), kept);
    const { data, fields } = validate(newLeadSchema, read, untranslated);
    const faults = Object.entries({ ...fields, ...causes });
    if (faults.length > 0)
      return { name: read.name, causes: faults.map(([field, cause]) => ({ field, ...cause })) };
    return { lead: { ...data, createdAt: read.createdAt, closedAt: read.closedAt } };
  };
}
