import { randomUUID } from 'node:crypto';
import { MANAGERS } from '@punchline/rules/roles';
import { pause } from '../db/pacing.js';
import { announce } from '../leads/notices.js';
import { storeLeads } from '../leads/store.js';
import { isInScope } from '../scope.js';
import { statusesOf } from '../statuses/queries.js';
import { findUser, findUsers } from '../users/queries.js';
import { importedByOwner } from './leadQueries.js';
import { announceImport, ownerNotices } from './notices.js';
import {
  addToCounts,
  findDraft,
  findImport,
  insertRefusal,
  removeDraft,
  setState,
} from './queries.js';
import { markKnownLeads, scanFile } from './scan.js';
import { loadFile } from './storedFile.js';

// A clock-in may have to wait for one chunk. Smaller ones would slow the import with their commits.
const CHUNK_ROWS = 80;
// Left to SQLite, a checkpoint runs on the end of a chunk and doubles that wait.
const CHUNKS_A_CHECKPOINT = 3;

/** Statuses and people can change while a long import runs. Their rows then take the defaults. */
function placeLeads(db, record, importer, leads) {
  const statuses = statusesOf(db, record.orgId);
  const firstOpen = statuses.find(({ kind }) => kind === 'open');
  const named = new Set(leads.map(({ ownerId }) => ownerId));
  const owners = findUsers(db, [...named]).filter(
    ({ id, active }) => active && isInScope(db, importer, id),
  );
  // Ids that start alike share index pages, which leaves far less to write for each chunk.
  const idPrefix = randomUUID().slice(0, 6);
  return leads.map(({ statusId, ownerId, ...lead }) => ({
    ...lead,
    id: idPrefix + randomUUID().slice(idPrefix.length),
    orgId: record.orgId,
    createdBy: importer.id,
    importId: record.id,
    statusId: statuses.some(({ id }) => id === statusId) ? statusId : firstOpen.id,
    ownerId: owners.some(({ id }) => id === ownerId) ? ownerId : importer.id,
  }));
}

const storeChunk = (context, record, chunk) =>
  context.transaction(() => {
    const { db } = context;
    const importer = findUser(db, record.userId);
    if (!importer.active || !MANAGERS.includes(importer.role))
      throw new Error('The importer may no longer import leads');

    const rows = markKnownLeads(db, importer, chunk);
    const [fresh, duplicates, invalid] = ['new', 'duplicate', 'invalid'].map((verdict) =>
      rows.filter((row) => row.verdict === verdict),
    );
    const leads = fresh.map((row) => row.lead);
    storeLeads(context, placeLeads(db, record, importer, leads), {
      key: 'imports:timeline.imported',
      params: { filename: record.filename },
    });
    for (const row of [...duplicates, ...invalid]) insertRefusal(db, record.id, row);
    addToCounts(db, record.id, {
      created: fresh.length,
      duplicates: duplicates.length,
      invalid: invalid.length,
    });
  });

const finish = (context, record, state) =>
  context.transaction(() => {
    const { db } = context;
    setState(db, record.id, state);
    removeDraft(db, record.id);
    const owners = importedByOwner(db, record.id).map((owner) => ({ ...owner, id: null }));
    announce(context, findUser(db, record.userId), owners, ownerNotices(record, owners));
    announceImport(context, record);
  });

/** Stores the rows that an import has not reached yet. A server that stops leaves it `running`. */
export async function storeRemainingRows(context, id) {
  const { db } = context;
  const record = findImport(db, id);
  try {
    const job = {
      bytes: await loadFile(context, id),
      mapping: findDraft(db, id).mapping,
      chunkRows: CHUNK_ROWS,
      skip: record.created + record.duplicates + record.invalid,
    };
    let chunks = 0;
    await scanFile(context, findUser(db, record.userId), job, async (rows) => {
      storeChunk(context, record, rows);
      if (++chunks % CHUNKS_A_CHECKPOINT > 0) return;
      await pause(context);
      db.pragma('wal_checkpoint(PASSIVE)');
    });
    finish(context, record, 'done');
  } catch (error) {
    if (!context.stopping.aborted) finish(context, record, 'failed');
    throw error;
  }
}
