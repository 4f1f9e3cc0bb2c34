import { fold } from '@punchline/rules/text';
import { addDays, toIso, weekdayOf } from '@punchline/rules/time';
import { enquire } from '../testing/enquiries.js';

const ENQUIRIES = [
  [-19, '10:20', 'Nora Whitfield', 'We have a bay window, about 3 m across. Can you do shutters?'],
  [-12, '21:05', 'Tomás Ibarra', 'Price for vertical blinds in two offices, please.'],
  [-6, '14:45', 'Ruth Adeyemi', 'Looking for blackout blinds for a nursery.'],
  [-3, '11:10', 'Kabir Sethi', 'Do you repair motorised awnings?'],
  [-2, '15:30', 'Ruth Adeyemi', 'We would like the landing window done too.'],
  [-1, '12:25', 'Signe Dahl', 'Opening a café next month. Five windows, facing south.'],
];

export async function planWebForms({ server, admin, teams, people, today, at, instantOf }) {
  const form = await admin.post('/lead-forms', {
    name: 'Get a free quote',
    teamId: teams.sales.id,
  });
  await admin.post('/lead-forms', { name: 'Met us at the trade fair?', active: false });

  for (const [daysAgo, time, name, notes] of ENQUIRIES) {
    const email = `${fold(name).replace(' ', '.')}@example.com`;
    at(instantOf(addDays(today, daysAgo), time), () =>
      enquire(server, form, { name, email, notes }),
    );
  }

  // These fall in the leave that Priya is waiting to hear about, so its reviewer sees the handover.
  const firstDayAway = addDays(today, 18 - weekdayOf(today));
  at(instantOf(addDays(today, -1), '16:00'), async () => {
    const { items } = await people.priya.get('/leads?kind=open&limit=2');
    for (const [index, { id: leadId }] of items.entries()) {
      const dueAt = toIso(instantOf(addDays(firstDayAway, index), '11:00'));
      await people.priya.post('/reminders', { leadId, dueAt, note: 'Ask for a decision' });
    }
  });
}
