import { sql } from '../db/sql.js';

const IMPORTS = `SELECT leadImports.*, users.name AS userName
  FROM leadImports JOIN users ON users.id = leadImports.userId`;

export const findImport = (db, id) => sql(db, `${IMPORTS} WHERE leadImports.id = ?`).get(id);

export const committedImports = (db, userIds, [seq], count) =>
  sql(
    db,
    `${IMPORTS} WHERE userId IN (SELECT value FROM json_each(?))
       AND state <> 'preview' AND leadImports.seq < ?
     ORDER BY leadImports.seq DESC LIMIT ?`,
  ).all(JSON.stringify(userIds), seq, count);

export const unfinishedImports = (db) =>
  sql(db, "SELECT * FROM leadImports WHERE state IN ('running', 'undoing') ORDER BY seq").all();

/** Previews made before an instant, and each person's beyond their newest `kept`. */
export const abandonedPreviews = (db, before, kept) =>
  sql(
    db,
    `SELECT id FROM (
       SELECT id, createdAt, row_number() OVER (PARTITION BY userId ORDER BY seq DESC) AS place
       FROM leadImports WHERE state = 'preview'
     ) WHERE createdAt < ? OR place > ?`,
  )
    .pluck()
    .all(before, kept);

export const insertImport = (db, record) =>
  sql(
    db,
    `INSERT INTO leadImports (id, orgId, userId, filename, total, createdAt)
     VALUES (@id, @orgId, @userId, @filename, 0, @createdAt)`,
  ).run(record);

export const removeImport = (db, id) => sql(db, 'DELETE FROM leadImports WHERE id = ?').run(id);

export const setState = (db, id, state) =>
  sql(db, 'UPDATE leadImports SET state = ? WHERE id = ?').run(state, id);

export const addToCounts = (db, id, { created = 0, duplicates = 0, invalid = 0, removed = 0 }) =>
  sql(
    db,
    `UPDATE leadImports SET created = created + ?, duplicates = duplicates + ?,
       invalid = invalid + ?, removed = removed + ?
     WHERE id = ?`,
  ).run(created, duplicates, invalid, removed, id);

export function saveDraft(db, id, { mapping, preview }) {
  const total = Object.values(preview.counts).reduce((sum, count) => sum + count);
  sql(db, 'UPDATE leadImports SET total = ? WHERE id = ?').run(total, id);
  sql(db, 'REPLACE INTO leadImportDrafts (importId, mapping, preview) VALUES (?, ?, ?)').run(
    id,
    JSON.stringify(mapping),
    JSON.stringify(preview),
  );
}

export function findDraft(db, id) {
  const row = sql(db, 'SELECT * FROM leadImportDrafts WHERE importId = ?').get(id);
  return row && { mapping: JSON.parse(row.mapping), preview: JSON.parse(row.preview) };
}

export const removeDraft = (db, id) =>
  sql(db, 'DELETE FROM leadImportDrafts WHERE importId = ?').run(id);

export const insertRefusal = (db, id, { line, cells, causes }) =>
  sql(db, 'INSERT INTO leadImportRefusals (importId, line, cells, causes) VALUES (?, ?, ?, ?)').run(
    id,
    line,
    JSON.stringify(cells),
    causes && JSON.stringify(causes),
  );

export const refusalsOf = (db, id) =>
  sql(db, 'SELECT * FROM leadImportRefusals WHERE importId = ? ORDER BY line')
    .all(id)
    .map((row) => ({ ...row, cells: JSON.parse(row.cells), causes: JSON.parse(row.causes) }));
