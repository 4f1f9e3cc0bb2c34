import { markKnownLeads, scanFile } from './scan.js';

const CHUNK_ROWS = 200;
const MOST_SHOWN = { new: 3, duplicate: 20, invalid: 20 };

const sampleOf = ({ lead: { name, company, phone, email, value } }) => ({
  name,
  company,
  phone,
  email,
  value,
});
const refusalOf = ({ line, name, causes }) => ({ line, name, causes });

/** What importing the file would do. It stores nothing. */
export async function buildPreview(context, importer, bytes, mapping) {
  const counts = { new: 0, duplicate: 0, invalid: 0 };
  const shown = { new: [], duplicate: [], invalid: [] };
  const job = { bytes, mapping, chunkRows: CHUNK_ROWS };
  const layout = await scanFile(context, importer, job, (rows) => {
    for (const row of markKnownLeads(context.db, importer, rows)) {
      if (counts[row.verdict]++ < MOST_SHOWN[row.verdict]) shown[row.verdict].push(row);
    }
  });
  return {
    ...layout,
    counts: { new: counts.new, duplicates: counts.duplicate, invalid: counts.invalid },
    rows: {
      new: shown.new.map(sampleOf),
      duplicates: shown.duplicate.map(refusalOf),
      invalid: shown.invalid.map(refusalOf),
    },
  };
}
