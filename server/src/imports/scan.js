import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { ApiError } from '../http/errors.js';
import { findSameLead } from '../leads/duplicates.js';
import { findOrganisation } from '../organisation/queries.js';
import { peopleInScope, seesEveryone } from '../scope.js';
import { statusesOf } from '../statuses/queries.js';
import { findUsers } from '../users/queries.js';
import { tooLarge } from './file/limits.js';
import { wasImportedAs } from './leadQueries.js';
import { pause } from './pacing.js';

const CHUNK_ROWS = 100;
const WORKER = new URL('./worker.js', import.meta.url);
const WORKER_LIMITS = { maxOldGenerationSizeMb: 1024 };
const ALREADY_A_LEAD = { verdict: 'duplicate', causes: [{ key: 'imports:causes.known' }] };

function startWorker({ db, clock }, importer, job) {
  const workerData = {
    ...job,
    chunkRows: CHUNK_ROWS,
    userId: importer.id,
    now: clock(),
    organisation: findOrganisation(db, importer.orgId),
    statuses: statusesOf(db, importer.orgId),
    people: findUsers(db, peopleInScope(db, importer)).filter((person) => person.active),
  };
  return new Worker(WORKER, { workerData, resourceLimits: WORKER_LIMITS });
}

/**
 * Reads a file in a thread of its own, handing `onRows` a chunk at a time with a pause after each.
 * The first `skip` rows are left out. Gives the file's layout.
 */
export async function scanFile(context, importer, { bytes, mapping, skip = 0 }, onRows) {
  const worker = startWorker(context, importer, { bytes, mapping, skip });
  const crash = new AbortController();
  worker.on('error', (error) => crash.abort(error));
  try {
    for (;;) {
      crash.signal.throwIfAborted();
      worker.postMessage('next');
      const [{ rows, layout, refusal }] = await once(worker, 'message', {
        signal: context.stopping,
      });
      if (refusal) throw new ApiError(refusal.status, refusal.key, refusal);
      onRows(rows);
      await pause(context);
      if (layout) return layout;
    }
  } catch (error) {
    throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? tooLarge('unpacks_too_large') : error;
  } finally {
    worker.terminate();
  }
}

/** Marks the rows that are leads already. A lead outside the importer's scope is never noticed. */
export function markKnownLeads(db, importer, rows) {
  const ownerIds = seesEveryone(importer) ? undefined : peopleInScope(db, importer);
  const isKnown = ({ lead, searchText }) =>
    wasImportedAs(db, importer.orgId, { searchText, email: lead.email }, ownerIds) ||
    findSameLead(db, importer.orgId, lead, { ownerIds });
  return rows.map((row) => (row.lead && isKnown(row) ? { ...row, ...ALREADY_A_LEAD } : row));
}
