import { useWholeList } from './reads.js';

export const useStatuses = () =>
  useWholeList('/statuses', { live: ['status.changed'], keep: true });
