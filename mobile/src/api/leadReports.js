import { useResource } from './reads.js';
import { useDownload } from './useDownload.js';

const SALES = ['lead.updated', 'status.changed', 'people.changed', 'organisation.changed'];
const WORK = [...SALES, 'reminder.changed', 'attendance.changed', 'leave.reviewed'];

export const useLeadReport = (params) => useResource('/reports/leads', { params, live: SALES });

export const useScorecard = (params, options) =>
  useResource('/reports/scorecard', { params, live: WORK, ...options });

export const useScorecardDownload = () => useDownload('/reports/scorecard');
