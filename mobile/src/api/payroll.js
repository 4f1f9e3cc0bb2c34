import { addMonths, monthOf } from '@punchline/rules/time';
import { useToday } from '../hooks/useToday.js';
import { FIGURE_EVENTS, useFigures } from './attendanceReports.js';
import { useResource } from './reads.js';
import { useDownload } from './useDownload.js';
import { useWrite } from './useWrite.js';

const LOCKS = ['organisation.changed'];

export const useMonthClose = (month) =>
  useFigures('/reports/month-close', {
    params: { month },
    live: [...FIGURE_EVENTS, 'leave.requested'],
  });

/** Last month, if it is the next to lock. A business that does not lock its months never has one. */
export function useMonthToLock(enabled) {
  const lastMonth = addMonths(monthOf(useToday()), -1);
  const { data } = useResource('/month-locks', { params: { limit: 1 }, live: LOCKS, enabled });
  return data?.items[0]?.month === addMonths(lastMonth, -1) ? lastMonth : null;
}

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
