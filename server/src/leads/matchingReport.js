import { filteredLeads } from './list.js';

/** What "Select all" took: every lead that matches, but for those unticked. */
export default {
  url: import.meta.url,
  read(db, { actor, filters, exceptIds }, now) {
    const spared = new Set(exceptIds);
    return filteredLeads(db, actor, { ...filters, now }, 'id, ownerId, statusId').filter(
      ({ id }) => !spared.has(id),
    );
  },
};
