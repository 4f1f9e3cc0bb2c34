import { readingsOf } from '@punchline/rules/leadSearch';
import parsePhoneNumber from 'libphonenumber-js';
import { sql } from '../db/sql.js';

// A trigram index finds nothing shorter than three characters. So the text is also stored with a
// gap around each character, where "|a|" finds one letter and "a|b" finds two.
const GAP = '\u0001';

const withGaps = (text) => ['', ...text, ''].join(GAP);

function trigramsOf(term) {
  const letters = [...term];
  if (letters.length === 1) return [withGaps(term)];
  if (letters.length === 2) return [letters.join(GAP)];
  return letters.slice(2).map((_, start) => letters.slice(start, start + 3).join(''));
}

const quoted = (trigram) => `"${trigram.replaceAll('"', '""')}"`;

/** Adds or renews leads, `{ seq, searchText }`, in one statement. */
export const indexLeads = (db, leads) =>
  sql(
    db,
    'INSERT OR REPLACE INTO leadSearch (rowid, text) SELECT value ->> 0, value ->> 1 FROM json_each(?)',
  ).run(
    JSON.stringify(leads.map((lead) => [lead.seq, lead.searchText + withGaps(lead.searchText)])),
  );

/** A search's `readings`, and the `match` that asks the index for candidates. Null for no search. */
export function parseSearch(typed) {
  // A whole number with its country code also finds that number saved without one.
  const number = typed.includes('+') && parsePhoneNumber(typed, { extract: false });
  const readings = number && number.isPossible() ? [[number.nationalNumber]] : readingsOf(typed);
  if (readings.length === 0) return null;
  const match = readings
    .map((terms) => `(${[...new Set(terms.flatMap(trigramsOf))].map(quoted).join(' ')})`)
    .join(' OR ');
  return { readings, match };
}

export const hasFewerCandidatesThan = (db, { match }, count) =>
  !sql(db, 'SELECT 1 FROM leadSearch WHERE leadSearch MATCH ? LIMIT 1 OFFSET +?').get(match, count);

export const unindexLeads = (db, seqs) =>
  sql(db, 'DELETE FROM leadSearch WHERE rowid IN (SELECT value FROM json_each(?))').run(
    JSON.stringify(seqs),
  );
