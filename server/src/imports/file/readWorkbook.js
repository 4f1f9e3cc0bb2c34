import { finished } from 'node:stream/promises';
import { IMPORT_LIMITS, MEGABYTE } from '@punchline/rules/schemas/imports';
import readSheets from 'read-excel-file/universal';
import yauzl from 'yauzl';
import { isFilled } from './cells.js';
import { tooLarge } from './limits.js';

async function requireModestSize(bytes) {
  const archive = await yauzl.fromBufferPromise(bytes);
  let room = IMPORT_LIMITS.unpackedMegabytes * MEGABYTE;
  for await (const entry of archive.eachEntry()) {
    room -= entry.uncompressedSize;
    if (room < 0) throw tooLarge('unpacks_too_large');
    // The stream fails as soon as an entry outgrows the size that it states.
    await finished((await archive.openReadStreamPromise(entry)).resume());
  }
}

/** Each sheet of an xlsx file as `{ name, rows }`, without its empty rows. */
export async function readWorkbook(bytes) {
  await requireModestSize(bytes);
  return (await readSheets(bytes)).map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((cells, index) => ({ line: index + 1, cells })).filter(isFilled),
  }));
}
