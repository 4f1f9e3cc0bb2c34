import { DAY, MINUTE, SECOND } from '../time.js';

export const DOUBLE_TAP = 5 * SECOND;

/** A tap that leaves the phone later than this is queued, not online. */
export const LONGEST_WAIT = 6 * SECOND;

export const OPPOSITE_TYPE = { in: 'out', out: 'in' };

/** Why the time that a phone gave its tap cannot be taken on trust, or null. */
export function doubtAbout(at, now) {
  if (at - now > 5 * MINUTE) return 'future_time';
  return now - at > 7 * DAY ? 'too_old' : null;
}
