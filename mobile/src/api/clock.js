import { SECOND } from '@punchline/rules/time';
import { useSession } from '../store/SessionContext.js';
import { useResource } from './reads.js';

const CLOCK_KEY = ['/clock'];
const RETRY_UNTIL_KNOWN = 15 * SECOND;

export const ATTENDANCE_EVENTS = ['attendance.changed', 'leave.reviewed', 'organisation.changed'];

/** `skew` is the least by which the phone's clock must be behind the server's; 0 if it may be right. */
async function fetchClock(api) {
  const askedAt = Date.now();
  const { data } = await api.get('/clock');
  return { ...data, skew: data.now - Math.min(Math.max(data.now, askedAt), Date.now()) };
}

export function useClock() {
  const { api } = useSession();
  return useResource('/clock', {
    queryKey: CLOCK_KEY,
    queryFn: () => fetchClock(api),
    live: ATTENDANCE_EVENTS,
    keep: true,
    refetchInterval: ({ state }) => !state.data && RETRY_UNTIL_KNOWN,
  });
}

/** Puts a tap that has just left the outbox in the saved clock, in case the line then drops. */
export async function rememberEvent(queryClient, { clientId, type, at }) {
  await queryClient.cancelQueries({ queryKey: CLOCK_KEY });
  queryClient.setQueryData(CLOCK_KEY, (clock) =>
    !clock || clock.events.some((event) => event.clientId === clientId)
      ? clock
      : { ...clock, events: [...clock.events, { clientId, type, at: Date.parse(at) }] },
  );
}

export const useDay = (params) => useResource('/clock/day', { params, live: ATTENDANCE_EVENTS });
