import { once } from 'node:events';
import { pause } from '../db/pacing.js';
import { ApiError } from '../http/errors.js';
import { findSameLead } from '../leads/duplicates.js';
import { findOrganisation } from '../organisation/queries.js';
import { peopleInScope, seesEveryone } from '../scope.js';
import { statusesOf } from '../statuses/queries.js';
import { findUsers } from '../users/queries.js';
import { tooLarge } from './file/limits.js';
import { wasImportedAs } from './leadQueries.js';
import { withReaderThread } from './readerThread.js';

const ALREADY_A_LEAD = { verdict: 'duplicate', causes: [{ key: 'imports:causes.known' }] };

const surroundingsOf = ({ db, clock }, importer) => ({
  userId: importer.id,
  now: clock(),
  organisation: findOrganisation(db, importer.orgId),
  statuses: statusesOf(db, importer.orgId),
  people: findUsers(db, peopleInScope(db, importer)).filter((person) => person.active),
});

/**
 * Reads a file in another thread, handing `onRows` a chunk at a time with a pause after each. The
 * `job` is `{ bytes, mapping, chunkRows }`, and how many rows to `skip`. Gives the file's layout.
 */
export const scanFile = (context, importer, job, onRows) =>
  withReaderThread(async ({ worker, crashed }) => {
    worker.postMessage({ ...job, ...surroundingsOf(context, importer) });
    for (;;) {
      crashed.throwIfAborted();
      worker.postMessage('next');
      const [{ rows, layout, refusal }] = await once(worker, 'message', {
        signal: context.stopping,
      });
      if (refusal) throw new ApiError(refusal.status, refusal.key, refusal);
      await onRows(rows);
      await pause(context);
      if (layout) return layout;
    }
  }).catch((error) => {
    throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? tooLarge('unpacks_too_large') : error;
  });

/** Marks the rows that are leads already. A lead outside the importer's scope is never noticed. */
export function markKnownLeads(db, importer, rows) {
  const ownerIds = seesEveryone(importer) ? undefined : peopleInScope(db, importer);
  const isKnown = ({ lead, searchText }) =>
    wasImportedAs(db, importer.orgId, { searchText, email: lead.email }, ownerIds) ||
    findSameLead(db, importer.orgId, lead, { ownerIds });
  const mark = (row) => (row.lead && isKnown(row) ? { ...row, ...ALREADY_A_LEAD } : row);
  // Outside a transaction, each lookup would take and release a file lock of its own.
  return db.transaction(() => rows.map(mark))();
}
