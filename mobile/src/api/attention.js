import { ATTENTION_EVENTS } from './leads.js';
import { useResource } from './reads.js';
import { useWrite } from './useWrite.js';

export const useAttention = () => useResource('/lead-attention', { live: ATTENTION_EVENTS });

export const useChangeQuietDays = (options) =>
  useWrite({
    request: (api, body) => api.patch('/lead-attention', body),
    changes: ['attention.changed'],
    ...options,
  });
