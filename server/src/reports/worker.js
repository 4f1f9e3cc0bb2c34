import { parentPort, workerData } from 'node:worker_threads';
import Database from 'better-sqlite3';
import { ApiError } from '../http/errors.js';
import { buildReport } from './buildReport.js';

const db = new Database(workerData.databasePath, { readonly: true });
// Every write empties a reader's page cache, so a large one would only take up memory.
db.pragma('cache_size = -2000');

parentPort.on('message', async ({ jobId, url, ...job }) => {
  try {
    const { default: report } = await import(url);
    parentPort.postMessage({ jobId, result: await buildReport(db, report, job) });
  } catch (error) {
    if (error instanceof ApiError) return parentPort.postMessage({ jobId, refusal: { ...error } });
    // SQLite's errors lose their message between threads unless they travel as plain ones.
    parentPort.postMessage({ jobId, error: new Error(error.stack) });
  }
});
