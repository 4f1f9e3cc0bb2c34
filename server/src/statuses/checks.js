import { fold } from '@punchline/rules/text';
import { ruleBroken } from '../http/errors.js';

const MOST_STATUSES = 100;

export function requireRoom(others) {
  if (others.length >= MOST_STATUSES)
    throw ruleBroken('statuses:errors.too_many_statuses', { params: { limit: MOST_STATUSES } });
}

export function requireFreeName(others, name) {
  if (others.some((other) => fold(other.name) === fold(name)))
    throw ruleBroken('statuses:errors.status_name_taken', { field: 'name' });
}

export function requireOpenStatus(statuses, refusal) {
  if (!statuses.some(({ kind }) => kind === 'open'))
    throw ruleBroken('statuses:errors.last_open_status', refusal);
}

/** A status with leads goes only when one of the `others` is named to take them. */
export function requireHomeForLeads(others, moveTo, leadCount) {
  if (moveTo && !others.some(({ id }) => id === moveTo))
    throw ruleBroken('statuses:errors.unknown_status', { field: 'moveTo' });
  if (!moveTo && leadCount > 0) {
    throw ruleBroken('statuses:errors.status_in_use', {
      params: { count: leadCount },
      details: { leadCount },
    });
  }
}
