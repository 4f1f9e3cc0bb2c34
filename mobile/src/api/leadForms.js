import { useResource, useWholeList } from './reads.js';
import { useWrite } from './useWrite.js';

const changes = ['leadForm.changed'];
const live = [...changes, 'people.changed'];

export const useWebForms = () => useWholeList('/lead-forms', { live });

export const useWebForm = (id) => useResource(`/lead-forms/${encodeURIComponent(id)}`, { live });

export const useSaveWebForm = (id, options) =>
  useWrite({
    request: (api, fields) =>
      id ? api.patch(`/lead-forms/${id}`, fields) : api.post('/lead-forms', fields),
    changes,
    ...options,
  });

export const useDeleteWebForm = (options) =>
  useWrite({ request: (api, id) => api.delete(`/lead-forms/${id}`), changes, ...options });
