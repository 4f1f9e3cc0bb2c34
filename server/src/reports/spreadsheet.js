// A sheet is `{ name, rows }`. Its first row is the header, and a cell is text, a number or null.
// `rows` may be a generator, so that a long CSV's rows are never all held at once.
import { stringify } from 'csv-stringify/sync';
import { ruleBroken } from '../http/errors.js';

const ROWS_AT_A_TIME = 500;
const WIDEST_COLUMN = 40;
// A workbook is built whole, in memory.
const MOST_SHEET_ROWS = 200_000;

export const toCsv = (rows, { bom = true } = {}) =>
  stringify(rows, {
    bom,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
  });

/** The bytes of a CSV, a few rows at a time. */
export function* csvParts(rows) {
  const waiting = [];
  let parts = 0;
  const nextPart = () => Buffer.from(toCsv(waiting.splice(0), { bom: parts++ === 0 }));
  for (const row of rows) if (waiting.push(row) === ROWS_AT_A_TIME) yield nextPart();
  yield nextPart();
}

const columnsOf = (rows) =>
  rows[0].map((_, column) => ({
    width: Math.min(
      WIDEST_COLUMN,
      2 + Math.max(...rows.slice(0, 100).map((row) => String(row[column] ?? '').length)),
    ),
  }));

function toWorksheet(sheet) {
  const rows = [];
  for (const row of sheet.rows) {
    if (rows.length > MOST_SHEET_ROWS)
      throw ruleBroken('common:errors.too_many_rows', { params: { limit: MOST_SHEET_ROWS } });
    rows.push(row);
  }
  return {
    sheet: sheet.name,
    data: rows.with(
      0,
      rows[0].map((value) => ({ value, fontWeight: 'bold' })),
    ),
    columns: columnsOf(rows),
    stickyRowsCount: 1,
  };
}

const FORMATS = {
  csv: {
    read: ([first]) => [...csvParts(first.rows)],
    render: (parts) => Buffer.concat(parts),
  },
  xlsx: {
    read: (sheets) => sheets.map(toWorksheet),
    async render(worksheets) {
      const { default: writeWorkbook } = await import('write-excel-file/node');
      return writeWorkbook(worksheets).toBuffer();
    },
  },
};

const formatOf = ({ format = 'csv' }) => FORMATS[format];

/**
 * A report that makes a file, in the query's `format`, of `sheetsOf(db, query, now)`. A CSV holds
 * the first sheet alone. In both formats, text never becomes a formula.
 */
export const spreadsheetReport = (url, sheetsOf) => ({
  url,
  read: (db, query, now) => formatOf(query).read(sheetsOf(db, query, now)),
  render: (content, query) => formatOf(query).render(content),
});
