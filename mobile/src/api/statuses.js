import { MANY_LEADS_MS } from './leadWrites.js';
import { useWholeList } from './reads.js';
import { useWrite } from './useWrite.js';

const STATUSES = ['status.changed'];

export const useStatuses = () => useWholeList('/statuses', { live: STATUSES, keep: true });

/** Changes the status `id`, or makes one without it. */
export const useSaveStatus = (id, options) =>
  useWrite({
    request: (api, values) =>
      id ? api.patch(`/statuses/${id}`, values) : api.post('/statuses', values),
    changes: STATUSES,
    ...options,
  });

/** `mutate({ moveTo })` first moves the status's leads. */
export const useDeleteStatus = (id, options) =>
  useWrite({
    request: (api, params) =>
      api.delete(`/statuses/${id}`, { params, timeout: params && MANY_LEADS_MS }),
    changes: [...STATUSES, 'lead.updated'],
    ...options,
  });
