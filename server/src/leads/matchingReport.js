import { filteredLeads } from './list.js';

/** What "Select all" took, newest first: every lead that matches, but for those unticked. */
export default {
  url: import.meta.url,
  read(db, { actor, filters, exceptIds }, now) {
    const spared = new Set(exceptIds);
    const leads = filteredLeads(db, actor, { ...filters, now }, 'id, ownerId, statusId');
    return [...leads].filter(({ id }) => !spared.has(id)).reverse();
  },
};
