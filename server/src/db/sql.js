const statementsByDatabase = new WeakMap();

/** Prepares a statement once for each database. Values are always bound, never written into it. */
export function sql(db, text) {
  if (!statementsByDatabase.has(db)) statementsByDatabase.set(db, new Map());
  const statements = statementsByDatabase.get(db);
  if (!statements.has(text)) statements.set(text, db.prepare(text));
  return statements.get(text);
}
