import { fromMilli } from '@punchline/rules/money';
import { toIso } from '@punchline/rules/time';
import { Zip, ZipDeflate } from 'fflate';
import { toCsv } from '../reports/spreadsheet.js';
import { ORGANISATION_TABLES } from './organisationTables.js';

const INTERNAL_COLUMNS = ['seq', 'clientId'];
const ROWS_AT_A_TIME = 2000;

function describeColumn(name) {
  if (name === 'valueMilli') return { heading: 'value', show: fromMilli };
  return { heading: name, show: /^at$|At$/.test(name) ? toIso : (value) => value };
}

// A year of clock events is too much text to hold at once, so it is compressed as it is read.
function writeTable(db, file, table, orgId) {
  const { rows, secret = [] } = ORGANISATION_TABLES[table];
  const names = db
    .pragma(`table_info(${table})`)
    .map(({ name }) => name)
    .filter((name) => ![...INTERNAL_COLUMNS, ...secret].includes(name));
  const columns = names.map(describeColumn);
  const select = db.prepare(
    `SELECT ${names.map((name) => `"${name}"`)} FROM ${table} WHERE ${rows}`,
  );

  file.push(Buffer.from(toCsv([columns.map(({ heading }) => heading)])));
  const waiting = [];
  const flush = (isLast) =>
    file.push(Buffer.from(toCsv(waiting.splice(0), { bom: false })), isLast);
  for (const row of select.raw().iterate({ orgId })) {
    waiting.push(row.map((value, index) => columns[index].show(value)));
    if (waiting.length === ROWS_AT_A_TIME) flush(false);
  }
  flush(true);
}

function read(db, { orgId }) {
  const parts = [];
  const zip = new Zip((error, part) => {
    if (error) throw error;
    parts.push(part);
  });
  for (const table of Object.keys(ORGANISATION_TABLES)) {
    const file = new ZipDeflate(`${table}.csv`, { level: 1 });
    zip.add(file);
    writeTable(db, file, table, orgId);
  }
  zip.end();
  return parts;
}

export default { url: import.meta.url, read, render: (parts) => Buffer.concat(parts) };
