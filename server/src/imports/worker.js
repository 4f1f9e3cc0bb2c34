// Sends a chunk of rows, prepares the next and waits to be asked for it. The layout comes last.
import { on } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';
import { ApiError } from '../http/errors.js';
import { readImport } from './rows/readImport.js';

const { skip, chunkRows, ...job } = workerData;
const requests = on(parentPort, 'message');

async function send(message) {
  await requests.next();
  parentPort.postMessage(message);
}

try {
  const { rows, layout } = await readImport(job);
  const chunk = [];
  let position = 0;
  for (const row of rows) {
    if (position++ >= skip && chunk.push(row) === chunkRows) await send({ rows: chunk.splice(0) });
  }
  await send({ rows: chunk, layout: layout() });
} catch (error) {
  if (!(error instanceof ApiError)) throw error;
  await send({ refusal: { status: error.status, key: error.key, params: error.params } });
}
