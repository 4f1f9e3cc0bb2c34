import { pause } from '../db/pacing.js';
import { announce } from '../leads/notices.js';
import { removeLeads } from '../leads/store.js';
import { publish } from '../notifications/publish.js';
import { removeNotificationGroup } from '../notifications/queries.js';
import { findUser } from '../users/queries.js';
import { importedByOwner, importedLeadsAfter } from './leadQueries.js';
import { announceImport, noticeGroupOf } from './notices.js';
import { addToCounts, findImport, setState } from './queries.js';

// Deleting from the search index is slow, and nobody is waiting on an undo.
const CHUNK_LEADS = 25;

/** Gives the `seq` to carry on after, or undefined at the end. */
const removeChunk = (context, id, seq) =>
  context.transaction(() => {
    const leads = importedLeadsAfter(context.db, id, seq, CHUNK_LEADS);
    const ids = leads.filter((lead) => lead.untouched).map((lead) => lead.id);
    removeLeads(context, ids);
    addToCounts(context.db, id, { removed: ids.length });
    return leads.at(-1)?.seq;
  });

/** Deletes an import's leads, except those that someone has worked on. */
export async function removeUntouchedLeads(context, id) {
  const { db } = context;
  const record = findImport(db, id);
  const owners = importedByOwner(db, id).map((owner) => ({ ...owner, id: null }));
  for (let seq = 0; seq !== undefined; await pause(context)) seq = removeChunk(context, id, seq);

  context.transaction(() => {
    setState(db, id, 'undone');
    removeNotificationGroup(db, noticeGroupOf(record));
    const viewers = owners.map(({ ownerId }) => ownerId);
    publish(context, { event: 'notification.changed', refId: id, viewers });
    announce(context, findUser(db, record.userId), owners);
    announceImport(context, record);
  });
}
