import { MINUTE } from '@punchline/rules/time';
import { useResource } from './reads.js';

// People become absent as time passes, which no frame announces.
export const useTeamToday = () =>
  useResource('/reports/attendance', {
    live: ['attendance.changed', 'people.changed'],
    refetchInterval: MINUTE,
  });
