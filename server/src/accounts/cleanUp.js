import { deleteInvitesExpiredBy } from '../invites/queries.js';
import { deleteCodesExpiredBy } from './queries.js';
import { deleteLapsedSessions } from './sessions.js';

/** Removes the codes, tokens and invites that can no longer be used. */
export const clearExpiredAccountData = (context) =>
  context.transaction(() => {
    const { db, clock } = context;
    deleteCodesExpiredBy(db, clock());
    deleteInvitesExpiredBy(db, clock());
    deleteLapsedSessions(context);
  });
