import { fromMilli } from '@punchline/rules/money';
import { toIso } from '@punchline/rules/time';
import { Zip, ZipDeflate } from 'fflate';
import { csvParts } from '../reports/spreadsheet.js';
import { ORGANISATION_TABLES } from './organisationTables.js';

const INTERNAL_COLUMNS = ['seq', 'clientId'];

function describeColumn(name) {
  if (name === 'valueMilli') return { heading: 'value', show: fromMilli };
  return { heading: name, show: /^at$|At$/.test(name) ? toIso : (value) => value };
}

function* rowsOf(db, table, orgId) {
  const { rows, secret = [] } = ORGANISATION_TABLES[table];
  const names = db
    .pragma(`table_info(${table})`)
    .map(({ name }) => name)
    .filter((name) => ![...INTERNAL_COLUMNS, ...secret].includes(name));
  const columns = names.map(describeColumn);
  const select = db.prepare(
    `SELECT ${names.map((name) => `"${name}"`)} FROM ${table} WHERE ${rows}`,
  );

  yield columns.map(({ heading }) => heading);
  for (const row of select.raw().iterate({ orgId }))
    yield row.map((value, index) => columns[index].show(value));
}

// A year of clock events is too much text to hold at once, so it is compressed as it is read.
function read(db, { orgId }) {
  const parts = [];
  const zip = new Zip((error, part) => {
    if (error) throw error;
    parts.push(part);
  });
  for (const table of Object.keys(ORGANISATION_TABLES)) {
    const file = new ZipDeflate(`${table}.csv`, { level: 1 });
    zip.add(file);
    for (const part of csvParts(rowsOf(db, table, orgId))) file.push(part);
    file.push(new Uint8Array(), true);
  }
  zip.end();
  return parts;
}

export default { url: import.meta.url, read, render: (parts) => Buffer.concat(parts) };
