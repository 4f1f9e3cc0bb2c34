import { LONGEST_WAIT } from '@punchline/rules/attendance/taps';
import { SECOND, toIso } from '@punchline/rules/time';
import { v4 as uuid } from 'uuid';
import { findPosition } from './findPosition.js';

export const CLOCK_LANE = 'clock';

const WAIT_FOR_LOCATION = 5 * SECOND;

/** Stores a tap as queued, then tries it once as online. Gives its refusal, if that try met one. */
export async function tapClock({ outbox, location, clock = Date.now }, type) {
  const tappedAt = clock();
  const { id } = await outbox.add(
    {
      lane: CLOCK_LANE,
      method: 'POST',
      path: '/clock-events',
      body: { type, clientId: uuid(), source: 'queued', at: toIso(tappedAt) },
      changes: ['attendance.changed'],
    },
    {
      complete: () => findPosition(location, WAIT_FOR_LOCATION),
      rewrite(body) {
        const waitedMs = Math.max(clock() - tappedAt, 0);
        return waitedMs <= LONGEST_WAIT ? { ...body, source: 'online', waitedMs } : body;
      },
    },
  );
  await outbox.drainLane(CLOCK_LANE);

  const refusal = outbox.find(id)?.error;
  // Another phone got there first, so there is nothing to keep.
  if (refusal?.code === `already_${type}`) await outbox.discard(id);
  return refusal;
}
