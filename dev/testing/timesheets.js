import { randomUUID } from 'node:crypto';
import { toIso } from '@punchline/rules/time';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';

/** Moves the server's clock to each instant, and there clocks the person in and out by turns. */
export async function workAt(clock, person, ...instants) {
  for (const [index, instant] of instants.entries()) {
    clock.set(instant);
    // A queued tap keeps its own time, so a running clock adds no milliseconds.
    await person.post('/clock-events', {
      type: index % 2 ? 'out' : 'in',
      at: toIso(instant),
      source: 'queued',
      clientId: randomUUID(),
    });
  }
}

/** A CSV file's rows, with numbers as numbers and empty cells as null. */
export const csvRows = (bytes) =>
  Papa.parse(bytes.toString(), { delimiter: ',', dynamicTyping: true, skipEmptyLines: true }).data;

/** The rows of each sheet of a workbook, by the sheet's name. */
export const workbookRows = async (bytes) =>
  Object.fromEntries((await readWorkbook(bytes)).map(({ sheet, data }) => [sheet, data]));

/** Rows as records whose keys are the header's words. */
export const toRecords = ([header, ...rows]) =>
  rows.map((row) => Object.fromEntries(header.map((name, column) => [name, row[column]])));
