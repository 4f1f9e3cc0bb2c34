import { EFFECTIVE_WITHIN_DAYS } from '@punchline/rules/schemas/schedules';
import { addDays } from '@punchline/rules/time';
import { ruleBroken } from '../http/errors.js';
import { keepingLockedCalendar } from '../monthLocks/guard.js';
import { publish } from '../notifications/publish.js';
import { activeUserIds } from '../users/queries.js';
import { loadCalendar } from './calendar.js';
import { pairingMovedDays } from './movedDays.js';

export const todayIn = ({ db, clock }, orgId) => loadCalendar(db, orgId, clock()).today();

/** The date that a change holds from: today, unless another was chosen. */
export function effectiveDate(context, orgId, chosen, { mayBeAhead = false } = {}) {
  const today = todayIn(context, orgId);
  if (!chosen) return today;
  const from = addDays(today, -EFFECTIVE_WITHIN_DAYS);
  const to = mayBeAhead ? addDays(today, EFFECTIVE_WITHIN_DAYS) : today;
  if (chosen < from || chosen > to) {
    throw ruleBroken('organisation:errors.effective_out_of_range', {
      field: 'effectiveFrom',
      params: { from, to },
    });
  }
  return chosen;
}

export const announceOrganisationChange = (context, orgId) =>
  publish(context, {
    event: 'organisation.changed',
    refId: orgId,
    viewers: activeUserIds(context.db, orgId),
  });

/** Runs a change that may move where days begin and end. `reach` is `{ orgId, userIds?, from }`. */
export const reshapingDays = (context, reach, change) =>
  keepingLockedCalendar(context, reach, () => {
    if (context.isPreview) change();
    else pairingMovedDays(context, reach, change);
    announceOrganisationChange(context, reach.orgId);
  });
