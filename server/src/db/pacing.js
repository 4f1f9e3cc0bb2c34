// A long job shares the database and the main thread with clock-ins, so it works in short turns.
import { setTimeout } from 'node:timers/promises';

const PAUSE_MS = 1;

/** Lets waiting requests through. Throws once the server is stopping. */
export const pause = (context) => setTimeout(PAUSE_MS, null, { signal: context.stopping });

/** Makes a function that runs a server's jobs one after another, so that they never add up. */
export function createQueue() {
  const lastJobs = new WeakMap();
  return function inTurn(context, job) {
    const result = Promise.allSettled([lastJobs.get(context)])
      .then(() => pause(context))
      .then(job);
    lastJobs.set(context, result);
    return result;
  };
}
