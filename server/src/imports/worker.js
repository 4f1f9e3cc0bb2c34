// For each job, it sends a chunk of rows, prepares the next and waits to be asked for it. The layout
// comes last.
import { on } from 'node:events';
import { parentPort } from 'node:worker_threads';
import { ApiError } from '../http/errors.js';
import { readTable } from './file/readTable.js';
import { readImport } from './rows/readImport.js';

const requests = on(parentPort, 'message');
let last = null;

async function send(message) {
  await requests.next();
  parentPort.postMessage(message);
}

/** Most changes to a mapping leave the table as it was, so the file is not parsed again. */
async function tableOf(bytes, { sheet, hasHeadings }) {
  const isSame =
    last &&
    [last.sheet, last.table.sheet].includes(sheet) &&
    last.hasHeadings === hasHeadings &&
    Buffer.compare(last.bytes, bytes) === 0;
  if (!isSame) {
    // Two large tables might not fit in memory together.
    last = null;
    const table = await readTable(Buffer.from(bytes), { sheet, hasHeadings });
    last = { bytes, sheet, hasHeadings, table };
  }
  return last.table;
}

async function sendRows({ bytes, skip = 0, chunkRows, ...job }) {
  const { rows, layout } = readImport(await tableOf(bytes, job.mapping), job);
  const chunk = [];
  let position = 0;
  for (const row of rows) {
    if (position++ >= skip && chunk.push(row) === chunkRows) await send({ rows: chunk.splice(0) });
  }
  await send({ rows: chunk, layout: layout() });
}

for await (const [job] of requests) {
  await sendRows(job).catch((error) => {
    if (!(error instanceof ApiError)) throw error;
    return send({ refusal: { status: error.status, key: error.key, params: error.params } });
  });
}
