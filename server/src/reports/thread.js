import { Worker } from 'node:worker_threads';
import { ApiError } from '../http/errors.js';

const WORKER = new URL('./worker.js', import.meta.url);
// Left alone, each worker's space for short-lived objects grows to 48 MB.
const resourceLimits = { maxYoungGenerationSizeMb: 8, maxOldGenerationSizeMb: 1024 };

/** A worker with a read-only connection. It starts with a job, and ends after `idleMs` without one. */
export function createReportThread(databasePath, idleMs) {
  let running = null;
  let lastJobId = 0;
  let idleTimer;

  async function stop() {
    clearTimeout(idleTimer);
    const ending = running?.worker.terminate();
    running = null;
    await ending;
  }

  function start() {
    const jobs = new Map();
    let crash = new Error('The report worker stopped');
    const worker = new Worker(WORKER, { workerData: { databasePath }, resourceLimits })
      .on('message', ({ jobId, result, refusal, error }) => {
        const { resolve, reject } = jobs.get(jobId);
        jobs.delete(jobId);
        if (jobs.size === 0) idleTimer = setTimeout(stop, idleMs).unref();
        if (refusal) reject(new ApiError(refusal.status, refusal.key, refusal));
        else if (error) reject(error);
        else resolve(result);
      })
      .on('error', (error) => (crash = error))
      .on('exit', () => {
        if (running?.worker === worker) running = null;
        for (const { reject } of jobs.values()) reject(crash);
      });
    return { worker, jobs };
  }

  const run = (job) =>
    new Promise((resolve, reject) => {
      clearTimeout(idleTimer);
      running ??= start();
      running.worker.postMessage({ ...job, jobId: ++lastJobId });
      running.jobs.set(lastJobId, { resolve, reject });
    });

  return { run, stop };
}
