import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE, SECOND, addDays, toIso } from '@punchline/rules/time';

const SHOWROOM = { name: 'Showroom', lat: 50.8225, lng: -0.1372, radius: 150 };
const WORKSHOP = { name: 'Workshop', lat: 50.8352, lng: -0.2061, radius: 200 };
const CUSTOMER = { lat: 50.8609, lng: -0.0801 };

/** Gives functions that book one person's taps, near a place. */
function tapsFor({ at, random }, person) {
  const near = (degrees) => degrees + random.between(-40, 40) / 100_000;
  const send = (place, fields) => {
    const position = {
      lat: near(place.lat),
      lng: near(place.lng),
      accuracy: random.between(6, 30),
    };
    return () => person.post('/clock-events', { clientId: randomUUID(), ...position, ...fields });
  };
  return {
    online: (type, instant, place) => at(instant, send(place, { type, source: 'online' })),
    queued: (type, instant, place) =>
      at(instant + HOUR, send(place, { type, source: 'queued', at: toIso(instant) })),
  };
}

/** Omar's last forgotten clock-out waits for the Admin, and Lucas has asked for his to be added. */
function forgetClockOut({ admin, people, workdays, at, instantOf, random }, person, date) {
  const nextMorning = instantOf(addDays(date, 1), '08:30');
  const missing = { type: 'out', at: toIso(instantOf(date, '17:15')) };
  if (person === people.omar && date === workdays.at(-4)) return true;
  if (person === people.lucas && date === workdays.at(-3)) {
    const reason = 'My phone went flat during the last visit.';
    at(nextMorning, () => person.post('/correction-requests', { ...missing, reason }));
    return true;
  }
  if (date > workdays.at(-5) || !random.chance(0.015)) return false;
  const correction = { ...missing, userId: person.id, reason: 'Forgot to clock out' };
  at(nextMorning, () => admin.post('/clock-corrections', correction));
  return true;
}

function planDay(plan, person, date) {
  const { teams, instantOf, random } = plan;
  const around = (time, earliest, latest) =>
    instantOf(date, time) +
    random.between(earliest, latest) * MINUTE +
    random.between(0, 59) * SECOND;
  const { online, queued } = tapsFor(plan, person);
  const isFitter = person.user.teamId === teams.fitting.id;
  const base = isFitter ? WORKSHOP : SHOWROOM;

  const arrival = random.chance(0.1) ? around('09:00', 12, 40) : around('09:00', -20, 8);
  if (isFitter && random.chance(0.15)) queued('in', arrival, CUSTOMER);
  else online('in', arrival, base);
  if (random.chance(0.2)) {
    online('out', around('12:30', 0, 15), base);
    online('in', around('13:15', 0, 15), base);
  }
  if (!forgetClockOut(plan, person, date)) online('out', around('17:00', -10, 50), base);
}

export async function planClock(plan) {
  const { admin, everyone, people, workdays, daysOff, today, random } = plan;
  for (const workplace of [SHOWROOM, WORKSHOP]) await admin.post('/workplaces', workplace);
  for (const date of workdays) {
    for (const person of everyone) {
      // The test logins start today clocked out, so that there is a button to try.
      const staysOut =
        date === today ? [people.maya, people.priya].includes(person) : random.chance(0.015);
      if (!staysOut && !daysOff.has(`${person.id} ${date}`)) planDay(plan, person, date);
    }
  }
}
