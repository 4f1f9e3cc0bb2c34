import { FIGURE_EVENTS, useFigures } from './attendanceReports.js';
import { useDownload } from './useDownload.js';
import { useWrite } from './useWrite.js';

const LOCKS = ['organisation.changed'];

export const useMonthClose = (month) =>
  useFigures('/reports/month-close', {
    params: { month },
    live: [...FIGURE_EVENTS, 'leave.requested'],
  });

export const useLockMonth = (options) =>
  useWrite({ request: (api, lock) => api.post('/month-locks', lock), changes: LOCKS, ...options });

export const useReopenMonth = (month, options) =>
  useWrite({
    request: (api, body) => api.post(`/month-locks/${month}/reopen`, body),
    changes: LOCKS,
    ...options,
  });

export const usePayroll = ({ from, to }) =>
  useFigures('/reports/payroll', { params: { from, to } });

export const usePayrollDownload = () => useDownload('/reports/payroll');
