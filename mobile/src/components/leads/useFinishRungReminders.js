import { isOverdue } from '@punchline/rules/reminders';
import { leadCalls } from '../../api/leadWrites.js';
import { useReminders } from '../../api/reminders.js';
import { useStatuses } from '../../api/statuses.js';

/**
 * Gives a function from a lead's update to the calls to make: one that wins or loses the lead also
 * finishes the person's overdue reminders on it. They are picked at the tap, so one that falls due
 * while the change waits in the outbox stays open.
 */
export function useFinishRungReminders() {
  const { data: statuses = [] } = useStatuses();
  const { data: reminders = [] } = useReminders();
  const isOpen = (statusId) => statuses.some(({ id, kind }) => id === statusId && kind === 'open');

  return (update) => {
    const { lead, body } = update;
    if (!isOpen(lead.statusId) || isOpen(body.statusId ?? lead.statusId)) return [update];
    const rung = reminders.filter((one) => one.leadId === lead.id && isOverdue(one, Date.now()));
    return [update, ...rung.map((reminder) => leadCalls.finishReminder(lead, reminder))];
  };
}
