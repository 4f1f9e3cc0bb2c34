import { MINUTE } from '@punchline/rules/time';
import { useToday } from '../hooks/useToday.js';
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

/** For a call that may mean "today": the date in its key keeps yesterday's answer from showing. */
const useFiguresOfToday = (path, { params, keep }) =>
  useFigures(path, { params, keep, queryKey: [path, params ?? {}, useToday()] });

export const useTeamToday = () => useFiguresOfToday('/reports/attendance/today', { keep: true });

export const useAttendanceReport = (params) => useFiguresOfToday('/reports/attendance', { params });

export const useAttendanceDownload = () => useDownload('/reports/attendance');
