import { randomUUID } from 'node:crypto';
import { MINUTE } from '@punchline/rules/time';

export function planClock({ everyone, people, workdays, today, at, instantOf, random }) {
  for (const date of workdays) {
    for (const person of everyone) {
      // The test logins start today clocked out, so that there is a button to try.
      const staysOut =
        date === today ? [people.maya, people.priya].includes(person) : random.chance(0.03);
      if (staysOut) continue;
      const arrival = random.chance(0.1) ? random.between(12, 40) : random.between(-20, 8);
      const tap = (type) => () =>
        person.post('/clock-events', { type, source: 'online', clientId: randomUUID() });
      at(instantOf(date, '09:00') + arrival * MINUTE, tap('in'));
      at(instantOf(date, '17:00') + random.between(-10, 50) * MINUTE, tap('out'));
    }
  }
}
