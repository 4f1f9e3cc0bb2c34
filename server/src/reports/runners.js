import { Worker } from 'node:worker_threads';
import { ApiError } from '../http/errors.js';
import { buildReport } from './buildReport.js';

export const createInlineRunner = (db) => ({
  run: (report, query, now) => buildReport(db, report, query, now),
});

/** Runs reports on a read-only connection in another thread, so they never hold up a clock-in. */
export function createWorkerRunner(databasePath) {
  const jobs = new Map();
  let lastJobId = 0;
  let worker = null;

  function startWorker() {
    let crash = new Error('The report worker stopped');
    return new Worker(new URL('./worker.js', import.meta.url), { workerData: { databasePath } })
      .on('message', ({ jobId, result, refusal, error }) => {
        const { resolve, reject } = jobs.get(jobId);
        jobs.delete(jobId);
        if (refusal) reject(new ApiError(refusal.status, refusal.key, refusal));
        else if (error) reject(error);
        else resolve(result);
      })
      .on('error', (error) => (crash = error))
      .on('exit', () => {
        worker = null;
        for (const { reject } of jobs.values()) reject(crash);
        jobs.clear();
      });
  }

  return {
    run: (report, query, now) =>
      new Promise((resolve, reject) => {
        const jobId = ++lastJobId;
        worker ??= startWorker();
        worker.postMessage({ jobId, url: report.url, query, now });
        jobs.set(jobId, { resolve, reject });
      }),
    close: async () => worker?.terminate(),
  };
}
