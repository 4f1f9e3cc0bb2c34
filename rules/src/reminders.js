import { HOUR, MINUTE, addDays } from './time.js';
import { instantOf, wallClock } from './zone.js';

const MORNING = '09:00';

const morningIn = (days) => (offsets, now) =>
  instantOf(offsets, addDays(wallClock(offsets, now).date, days), MORNING);

/** Each gives an instant from the organisation's zone `offsets` and the time now. */
export const QUICK_TIMES = {
  inAnHour: (offsets, now) => now - (now % MINUTE) + HOUR,
  tomorrowMorning: morningIn(1),
  nextWeek: morningIn(7),
};

export const isOverdue = (reminder, now) => Date.parse(reminder.dueAt) <= now;

export function groupReminders(reminders, offsets, now) {
  const today = wallClock(offsets, now).date;
  const isToday = ({ dueAt }) => wallClock(offsets, Date.parse(dueAt)).date === today;
  const ahead = reminders.filter((reminder) => !isOverdue(reminder, now));
  return {
    overdue: reminders.filter((reminder) => isOverdue(reminder, now)),
    laterToday: ahead.filter(isToday),
    upcoming: ahead.filter((reminder) => !isToday(reminder)),
  };
}
