import { addDays, datesIn, toIso, weekdayOf } from '@punchline/rules/time';

const NOTES = [
  'Call about the quote',
  'Send fabric samples',
  'Book the measuring visit',
  'Ask if the landlord has agreed',
  'Confirm the fitting date',
  'Price the motorised option',
];
const TIMES = ['10:00', '11:30', '14:00', '15:30', '16:15'];

export function planReminders({ people, workdays, today, at, instantOf, random }) {
  async function planFollowUp(person, date) {
    const { items } = await person.get('/leads?kind=open&limit=8');
    const lead = random.pick(items.filter(({ nextReminderAt }) => !nextReminderAt));
    if (!lead) return;
    const dueAt = toIso(instantOf(date, random.pick(TIMES)));
    await person.post('/reminders', { leadId: lead.id, dueAt, note: random.pick(NOTES) });
  }

  async function finishMostDue(person, instant) {
    const { items } = await person.get('/reminders');
    for (const { id } of items.filter(({ dueAt }) => dueAt <= toIso(instant)))
      if (random.chance(0.85)) await person.patch(`/reminders/${id}`, { done: true });
  }

  const lastPlanned = addDays(today, -2);
  for (const date of workdays.filter((workday) => workday < lastPlanned).slice(-25)) {
    const nextWorkdays = datesIn(addDays(date, 1), addDays(date, 3)).filter(
      (day) => weekdayOf(day) <= 5,
    );
    const closing = instantOf(date, '16:45');
    for (const seller of [people.daniel, people.priya, people.lucas, people.hannah]) {
      at(closing, () => finishMostDue(seller, closing));
      if (random.chance(0.6)) at(closing, () => planFollowUp(seller, random.pick(nextWorkdays)));
    }
  }

  // Each sample login finds one overdue, one due today and one to come.
  for (const person of [people.priya, people.daniel, people.maya]) {
    for (const days of [0, -1, 2])
      at(instantOf(lastPlanned, '17:00'), () => planFollowUp(person, addDays(today, days)));
  }
}
