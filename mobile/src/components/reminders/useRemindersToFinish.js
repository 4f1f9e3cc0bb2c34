import { groupReminders } from '@punchline/rules/reminders';
import { useState } from 'react';
import { useReminders } from '../../api/reminders.js';
import { useSession } from '../../store/SessionContext.js';

/**
 * The person's reminders on a lead that a call may have dealt with, each with `isTicked` and
 * `setTicked`. Those that have already rung begin ticked.
 */
export function useRemindersToFinish(leadId) {
  const { utcOffsets } = useSession().organisation;
  const [calledAt] = useState(Date.now);
  const [ticks, setTicks] = useState({});
  const own = useReminders().data?.filter((reminder) => reminder.leadId === leadId) ?? [];
  const { overdue, laterToday } = groupReminders(own, utcOffsets, calledAt);
  return [...overdue, ...laterToday].map((reminder) => ({
    ...reminder,
    isTicked: ticks[reminder.id] ?? overdue.includes(reminder),
    setTicked: (isTicked) => setTicks({ ...ticks, [reminder.id]: isTicked }),
  }));
}
