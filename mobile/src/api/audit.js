import { FIGURE_EVENTS } from './attendanceReports.js';
import { usePagedList } from './reads.js';

export const useAuditLog = (params) =>
  usePagedList('/audit-log', { params, live: FIGURE_EVENTS, staleTime: 0 });
