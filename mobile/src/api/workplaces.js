import { useWholeList } from './reads.js';
import { useWrite } from './useWrite.js';

const WORKPLACES = ['workplace.changed'];

export const useWorkplaces = () => useWholeList('/workplaces', { live: WORKPLACES });

export const useSaveWorkplace = (id, options) =>
  useWrite({
    request: (api, fields) =>
      id ? api.patch(`/workplaces/${id}`, fields) : api.post('/workplaces', fields),
    changes: WORKPLACES,
    ...options,
  });

export const useDeleteWorkplace = (options) =>
  useWrite({
    request: (api, id) => api.delete(`/workplaces/${id}`),
    changes: WORKPLACES,
    ...options,
  });
