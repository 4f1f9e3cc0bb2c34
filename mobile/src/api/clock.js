import { useResource } from './reads.js';
import { useWrite } from './useWrite.js';

const ATTENDANCE = ['attendance.changed'];

export const useClock = () => useResource('/clock', { live: ATTENDANCE, keep: true });

export const useClockTap = () =>
  useWrite({ request: (api, tap) => api.post('/clock-events', tap), changes: ATTENDANCE });
