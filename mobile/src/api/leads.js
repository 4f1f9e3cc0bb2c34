import { usePagedList } from './reads.js';
import { useWrite } from './useWrite.js';

const LEADS = ['lead.updated'];

export const useLeads = () => usePagedList('/leads', { live: LEADS, keep: true });

export const useCreateLead = (options) =>
  useWrite({ request: (api, lead) => api.post('/leads', lead), changes: LEADS, ...options });
