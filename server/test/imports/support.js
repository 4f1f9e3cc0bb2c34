import { readFileSync } from 'node:fs';
import { importFile } from '@punchline/dev/testing/imports.js';
import { readTable } from '../../src/imports/file/readTable.js';
import { readImport } from '../../src/imports/rows/readImport.js';

export const fixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url), 'utf8');

export const countsOf = ({ created, duplicates, invalid }) => [created, duplicates, invalid];

export const importCounts = async (...how) => countsOf(await importFile(...how));

/** In the order that they were added. */
export const leadsOf = async (person) => (await person.get('/leads?limit=200')).items.reverse();

const SURROUNDINGS = {
  organisation: { timeZone: 'America/Chicago', country: 'US', currency: 'USD' },
  statuses: [
    { id: 'new', name: 'New', kind: 'open' },
    { id: 'contacted', name: 'Contacted', kind: 'open' },
    { id: 'won', name: 'Won', kind: 'won' },
    { id: 'lost', name: 'Lost', kind: 'lost' },
  ],
  people: [
    { id: 'eve', name: 'Eve Evans', email: 'eve@example.com' },
    { id: 'sam', name: 'Sam Super', email: 'sam@example.com' },
  ],
  userId: 'importer',
  now: Date.parse('2027-03-01T08:00:00Z'),
};
const USUAL = { source: 'other', notes: '', statusId: 'new', ownerId: 'importer' };

const withoutUsualValues = (lead) =>
  Object.fromEntries(
    Object.entries(lead)
      .filter(([field, value]) => value != null && value !== USUAL[field])
      .map(([field, value]) => [field, field.endsWith('At') ? new Date(value).toJSON() : value]),
  );

/** Reads a file with no server. Its `leads` hold only the fields that the file set. */
export async function read(content, mapping = {}) {
  const table = await readTable(Buffer.from(content), mapping);
  const reading = readImport(table, { ...SURROUNDINGS, mapping });
  const rows = [...reading.rows];
  return {
    ...reading.layout(),
    leads: rows.filter((row) => row.lead).map((row) => withoutUsualValues(row.lead)),
    refused: rows.filter((row) => row.causes).map(({ line, causes }) => `${line} ${causes[0].key}`),
  };
}
