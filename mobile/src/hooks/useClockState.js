import { clockStateAt } from '@punchline/rules/attendance/clockState';
import { useClock } from '../api/clock.js';
import { CLOCK_LANE } from '../outbox/clockTap.js';
import { useOutbox } from '../store/OutboxContext.js';
import { useNow } from './useNow.js';

function stateWith(clock, entries, phoneNow) {
  const now = phoneNow + clock.skew;
  const isStored = ({ body }) => clock.events.some((event) => event.clientId === body.clientId);
  const unsent = entries
    .filter((entry) => entry.state === 'pending' && !isStored(entry))
    .map((entry) => ({ type: entry.body.type, at: Date.parse(entry.body.at) + clock.skew, entry }));
  return { now, ...clockStateAt({ ...clock, events: [...clock.events, ...unsent] }, now) };
}

/**
 * The clock's query, whose `data` is the state right now, renewed at an interval. Taps still in the
 * outbox count in it, and carry their `entry`.
 */
export function useClockState(interval) {
  const { data, error, isFetched } = useClock();
  const { entries } = useOutbox(CLOCK_LANE);
  const phoneNow = useNow(interval);
  return { error, isFetched, data: data && stateWith(data, entries, phoneNow) };
}
