// The follow-ups that fall due while someone is on leave.
import { addDays, toIso } from '@punchline/rules/time';
import { openRemindersDue } from '../reminders/queries.js';
import { peopleInScope } from '../scope.js';
import { fullLeaveDays } from './approved.js';

const MOST_LISTED = 5;
const DAYS_A_LOOK = 31;
const MOST_LOOKS = 36;

/** The first working day after the leave that other leave does not fill, or null. */
export function returnDateOf(db, calendar, { userId, end }) {
  for (let look = 0; look < MOST_LOOKS; look++) {
    const [from, to] = [1, DAYS_A_LOOK].map((days) => addDays(end, look * DAYS_A_LOOK + days));
    const away = fullLeaveDays(db, [userId], from, to).map(({ date }) => date);
    const day = calendar
      .daysOf(userId, from, to)
      .find(({ date, isWorkday }) => isWorkday && !away.includes(date));
    if (day) return day.date;
  }
  return null;
}

/** Those on leads that `viewer` may see, each with its working `date`. None once the leave is over. */
export function followUpsDuring({ db, clock }, calendar, viewer, { userId, start, end }) {
  const days = calendar.daysOf(userId, start, end);
  const { endsAt } = days.at(-1);
  const due = endsAt > clock() ? openRemindersDue(db, userId, days[0].startsAt, endsAt) : [];
  if (due.length === 0) return [];
  const owners = new Set(peopleInScope(db, viewer));
  return due
    .filter(({ ownerId }) => owners.has(ownerId))
    .map((reminder) => ({
      ...reminder,
      date: days.find((day) => reminder.dueAt < day.endsAt).date,
    }));
}

/** A manager's follow-up may be on someone else's lead, which is not theirs to hand over. */
export const ownLeadIds = (followUps, userId) => [
  ...new Set(followUps.filter(({ ownerId }) => ownerId === userId).map(({ leadId }) => leadId)),
];

export function describeFollowUps(context, calendar, viewer, request) {
  const followUps = followUpsDuring(context, calendar, viewer, request);
  return {
    count: followUps.length,
    leadCount: ownLeadIds(followUps, request.userId).length,
    returnDate: followUps.length > 0 ? returnDateOf(context.db, calendar, request) : null,
    items: followUps.slice(0, MOST_LISTED).map(({ id, leadId, leadName, note, dueAt }) => ({
      id,
      leadId,
      leadName,
      note,
      dueAt: toIso(dueAt),
    })),
  };
}
