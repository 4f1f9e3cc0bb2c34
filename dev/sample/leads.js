import { LEAD_SOURCES } from '@punchline/rules/schemas/leads';
import { MINUTE } from '@punchline/rules/time';

const FIRST_NAMES = [
  'Amelia',
  'Ben',
  'Chloé',
  'Dev',
  'Elena',
  'Farid',
  'Gwen',
  'Hugo',
  'Inés',
  'Jonah',
  'Keiko',
];
const LAST_NAMES = [
  'Abbott',
  'Baptiste',
  'Costa',
  'Dalal',
  'Eriksen',
  'Fontaine',
  'Garza',
  'Hale',
  'Iqbal',
];
const TRADES = ['Dental', 'Bakery', 'Lettings', 'Architects', 'Guest House', 'Physio', 'Joinery'];

export function planLeads({ people, workdays, at, instantOf, random }) {
  const sellers = [people.daniel, people.priya, people.lucas, people.hannah];
  workdays.forEach((date, index) => {
    const lastName = LAST_NAMES[index % LAST_NAMES.length];
    at(instantOf(date, '10:00') + random.between(0, 360) * MINUTE, () =>
      random.pick(sellers).post('/leads', {
        name: `${FIRST_NAMES[index % FIRST_NAMES.length]} ${lastName}`,
        company: `${lastName} ${random.pick(TRADES)}`,
        phone: `+1 202 555 0${100 + index}`,
        source: random.pick(LEAD_SOURCES),
        value: random.between(6, 90) * 50,
      }),
    );
  });
}
