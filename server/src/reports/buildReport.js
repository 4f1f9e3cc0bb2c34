/**
 * A report is a module's default export: `{ url: import.meta.url, read(db, query, now) }`, with an
 * optional `render(result, query)` that makes a file of it. `read` sees one moment of the database.
 */
export async function buildReport(db, report, { query, now, asJson }) {
  const result = db.transaction(() => report.read(db, query, now))();
  if (asJson) return JSON.stringify(result);
  return report.render ? report.render(result, query) : result;
}
