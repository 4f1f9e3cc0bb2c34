import { IMPORT_LIMITS } from '@punchline/rules/schemas/imports';
import { ApiError, ruleBroken } from '../../http/errors.js';
import { meaningOf } from '../columns/headings.js';
import { filledTexts, hasContact, isFilled, textOf } from './cells.js';
import { footerOf, isRemark } from './footers.js';
import { headingScore, highest, knownHeadingRow } from './headingRow.js';
import { MARGIN_ROWS, tooLarge } from './limits.js';
import { readText } from './readText.js';
import { readWorkbook } from './readWorkbook.js';

const ZIP_SIGNATURE = '504b0304';

async function readSheets(bytes) {
  try {
    const isWorkbook = bytes.toString('hex', 0, 4) === ZIP_SIGNATURE;
    return isWorkbook ? await readWorkbook(bytes) : [{ name: '', ...readText(bytes) }];
  } catch (error) {
    throw error instanceof ApiError ? error : ruleBroken('imports:errors.unreadable');
  }
}

function sheetScore({ rows }) {
  const row = knownHeadingRow(rows);
  return row ? headingScore(row) : 0;
}

/** Headings in words that we do not know: the first row of several cells, unless it is a lead. */
function unknownHeadingRow(rows, hasHeadings) {
  const row = rows.slice(0, MARGIN_ROWS).find((other) => filledTexts(other).length > 1);
  return (hasHeadings ?? (row && !hasContact(row))) ? (row ?? rows[0]) : undefined;
}

/** A row of a numbered list that nobody has filled in yet. */
function isUnused(row, headingRow) {
  const [first, ...others] = row.cells;
  return (
    headingRow &&
    /^\d{1,5}$/.test(textOf(first)) &&
    !isFilled({ cells: others }) &&
    !meaningOf(textOf(headingRow.cells[0]))
  );
}

function leadRows(rows, headingRow) {
  const below = rows.slice(rows.indexOf(headingRow) + 1);
  const footer = footerOf(below);
  const repeatsHeadings = ({ cells }) =>
    headingRow?.cells.every((heading, index) => textOf(heading) === textOf(cells[index]));
  return below.filter((row) => !footer.includes(row) && !isRemark(row) && !repeatsHeadings(row));
}

/** Finds the leads in a file: its `headings`, their `rows`, and the `skipped` rows around them. */
export async function readTable(bytes, mapping) {
  if (bytes.length === 0) throw ruleBroken('imports:errors.empty');
  const sheets = (await readSheets(bytes)).filter(({ rows }) => rows.length > 0);
  const sheet = sheets.find(({ name }) => name === mapping.sheet) ?? highest(sheets, sheetScore);
  if (!sheet) throw ruleBroken('imports:errors.empty');

  const known = knownHeadingRow(sheet.rows);
  const headingRow = known ?? unknownHeadingRow(sheet.rows, mapping.hasHeadings);
  const used = sheet.rows.filter((row) => !isUnused(row, known));
  const rows = leadRows(used, headingRow);
  const width =
    headingRow?.cells.length ?? rows.reduce((most, row) => Math.max(most, row.cells.length), 0);
  if (rows.length === 0 && sheets.length === 1) throw ruleBroken('imports:errors.empty');
  if (rows.length > IMPORT_LIMITS.rows) throw tooLarge('too_many_rows');
  if (width > IMPORT_LIMITS.columns) throw tooLarge('too_many_columns');

  const kept = new Set([headingRow, ...rows]);
  return {
    sheets: sheets.map(({ name }) => name),
    sheet: sheet.name,
    wordToCheck: sheet.wordToCheck,
    hasHeadings: Boolean(headingRow),
    headingsKnown: Boolean(known),
    headings: Array.from({ length: width }, (_, index) => textOf(headingRow?.cells[index])),
    rows,
    skipped: used.filter((row) => !kept.has(row)),
  };
}
