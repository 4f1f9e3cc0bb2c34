import { monthRange } from '@punchline/rules/time';
import { activeUserIds } from '../users/queries.js';

/** The instant at which the month's last day has ended for everyone, night shifts included. */
export function monthEndsAt(db, calendar, { orgId, month }) {
  const { to } = monthRange(month);
  const lastDays = calendar.daysOfMany(activeUserIds(db, orgId), to, to).flat();
  return Math.max(...lastDays.map((day) => day.endsAt));
}
