import { pause } from '../db/pacing.js';
import { sql } from '../db/sql.js';

const PART_BYTES = 256 * 1024;

export async function storeFile(context, importId, bytes) {
  const insert = sql(
    context.db,
    'INSERT INTO leadImportParts (importId, part, bytes) VALUES (?, ?, ?)',
  );
  for (let part = 0; part * PART_BYTES < bytes.length; part++) {
    insert.run(importId, part, bytes.subarray(part * PART_BYTES, (part + 1) * PART_BYTES));
    await pause(context);
  }
}

export async function loadFile(context, importId) {
  const read = sql(context.db, 'SELECT bytes FROM leadImportParts WHERE importId = ? AND part = ?');
  const parts = [];
  for (let row; (row = read.get(importId, parts.length)); await pause(context))
    parts.push(row.bytes);
  return Buffer.concat(parts);
}

/** Removes the files of imports that have ended or were abandoned. */
export async function sweepFiles(context) {
  const removePart = sql(
    context.db,
    `DELETE FROM leadImportParts WHERE rowid = (
       SELECT rowid FROM leadImportParts
       WHERE importId NOT IN (SELECT importId FROM leadImportDrafts) LIMIT 1
     )`,
  );
  while (removePart.run().changes > 0) await pause(context);
}
