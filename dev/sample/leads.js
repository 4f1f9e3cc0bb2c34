import { LEAD_SOURCES } from '@punchline/rules/leads';
import { fold } from '@punchline/rules/text';
import { MINUTE } from '@punchline/rules/time';

const FIRST_NAMES = 'Amelia Ben Chloé Dev Elena Farid Gwen Hugo Inés Jonah Keiko'.split(' ');
const LAST_NAMES = 'Abbott Baptiste Costa Dalal Eriksen Fontaine Garza Hale Iqbal'.split(' ');
const TRADES = ['Dental', 'Bakery', 'Lettings', 'Architects', 'Guest House', 'Physio', 'Joinery'];
const WISHES = [
  'Roller blinds for six street-facing windows.',
  'Blackout blinds upstairs, fitted before the summer.',
  'Wants shutters to match the ones next door.',
  '',
];
const CALL_NOTES = [
  'Measuring up later this week.',
  'Asked for fabric samples by post.',
  'Has another quote and will compare.',
];
const LOST_REASONS = ['Price', 'Price', 'Went elsewhere', 'Bad timing', 'No reply'];

function newLead(index, random) {
  const firstName = FIRST_NAMES[index % FIRST_NAMES.length];
  const lastName = LAST_NAMES[index % LAST_NAMES.length];
  return {
    name: `${firstName} ${lastName}`,
    company: random.chance(0.8) ? `${lastName} ${random.pick(TRADES)}` : null,
    phone: `+1 202 555 0${100 + index}`,
    email: fold(`${firstName}.${lastName}@example.com`),
    source: random.pick(LEAD_SOURCES),
    value: random.between(6, 90) * 50,
    notes: random.pick(WISHES),
  };
}

export async function planLeads({ admin, people, workdays, at, instantOf, random }) {
  const sellers = [people.daniel, people.priya, people.lucas, people.hannah];
  const [, contacted, won, lost] = (await admin.get('/statuses')).items;

  workdays.forEach((_, index) => {
    const seller = random.pick(sellers);
    const details = newLead(index, random);
    let path;
    function after(days, call) {
      const date = workdays[index + days];
      if (date) at(instantOf(date, '10:00') + random.between(0, 360) * MINUTE, call);
    }

    after(0, async () => (path = `/leads/${(await seller.post('/leads', details)).id}`));
    if (random.chance(0.08)) return;
    if (random.chance(0.3)) after(1, () => seller.post(`${path}/calls`, { outcome: 'no_answer' }));
    after(2, async () => {
      await seller.post(`${path}/calls`, { outcome: 'answered', text: random.pick(CALL_NOTES) });
      await seller.patch(path, { statusId: contacted.id });
    });
    if (random.chance(0.2)) return;
    after(4, () => seller.post(`${path}/activities`, { text: 'Quote sent by email.' }));
    const ending = random.chance(0.6)
      ? { statusId: won.id }
      : { statusId: lost.id, lostReason: random.pick(LOST_REASONS) };
    after(random.between(5, 12), () => seller.patch(path, ending));
  });
}
