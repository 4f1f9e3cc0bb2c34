import { sql } from '../db/sql.js';

const COLUMNS = `id orgId name company phone email source valueMilli statusId ownerId notes closedAt
  lostReason firstContactAt createdBy clientId importId createdAt updatedAt searchText nameKey
  phoneKey emailKey`.split(/\s+/);

// One statement for all rows: each statement copies every index page it touches, to be able to undo.
const INSERT = `INSERT INTO leads (${COLUMNS})
  SELECT ${COLUMNS.map((_, place) => `value ->> ${place}`)} FROM jsonb_each(?)`;

/** Stores the rows in order, and gives them with their `seq`. */
export function insertLeads(db, rows) {
  const values = rows.map((row) => COLUMNS.map((column) => row[column]));
  const firstSeq = sql(db, INSERT).run(JSON.stringify(values)).lastInsertRowid - rows.length + 1;
  return rows.map((row, place) => ({ ...row, seq: firstSeq + place }));
}
