// A sheet is `{ name, rows }`. Its first row is the header, and a cell is text, a number or null.
import { stringify } from 'csv-stringify/sync';

const WIDEST_COLUMN = 40;

export const toCsv = (rows, { bom = true } = {}) =>
  stringify(rows, {
    bom,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
  });

const columnsOf = (rows) =>
  rows[0].map((_, column) => ({
    width: Math.min(
      WIDEST_COLUMN,
      2 + Math.max(...rows.slice(0, 100).map((row) => String(row[column] ?? '').length)),
    ),
  }));

async function toXlsx(sheets) {
  const { default: writeWorkbook } = await import('write-excel-file/node');
  const styled = sheets.map(({ name, rows }) => ({
    sheet: name,
    data: [rows[0].map((value) => ({ value, fontWeight: 'bold' })), ...rows.slice(1)],
    columns: columnsOf(rows),
    stickyRowsCount: 1,
  }));
  return writeWorkbook(styled).toBuffer();
}

/** The file's content. A CSV holds the first sheet alone. In both, text never becomes a formula. */
export const toSpreadsheet = (format, sheets) =>
  format === 'xlsx' ? toXlsx(sheets) : toCsv(sheets[0].rows);
