import { MINUTE } from '@punchline/rules/time';
import { useResource } from './reads.js';
import { useDownload } from './useDownload.js';

export const FIGURE_EVENTS = [
  'attendance.changed',
  'leave.reviewed',
  'people.changed',
  'organisation.changed',
];

/** People become absent as time passes, which no frame announces. */
export const useFigures = (path, options) =>
  useResource(path, { live: FIGURE_EVENTS, refetchInterval: MINUTE, ...options });

/** Without `userId` it is the signed-in person's month, which is saved for use offline. */
export const useMonthAttendance = ({ month, userId }) =>
  useFigures('/attendance', { params: { month, userId }, keep: !userId });

export const useTeamToday = () => useFigures('/reports/attendance/today', { keep: true });

export const useAttendanceReport = (params) => useFigures('/reports/attendance', { params });

export const useAttendanceDownload = () => useDownload('/reports/attendance');
