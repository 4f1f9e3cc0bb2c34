import { addDays } from '@punchline/rules/time';
import { pairedDays } from '../clock/pairing.js';
import { noteUnresolved } from '../corrections/unresolved.js';
import { loadCalendar } from './calendar.js';
import { watchDays } from './comparison.js';
import { bareEventsBetween } from './packedEvents.js';
import { everyoneIn } from './queries.js';

// A move across the date line can carry an event this many days.
const REACH_DAYS = 2;

/** For each day whose end has moved, the stretch of time that it moved over. */
function movedEnds({ before, after }) {
  const moves = [];
  for (const [index, day] of after.entries()) {
    const was = before[index];
    if (was.endsAt === day.endsAt && was.outCountsUntil === day.outCountsUntil) continue;
    const ends = [was.endsAt, was.outCountsUntil, day.endsAt, day.outCountsUntil];
    moves.push({ date: day.date, from: Math.min(...ends), until: Math.max(...ends) });
  }
  return moves;
}

/** A move matters if it passes over an event, or if the day may still be running. */
function firstMoveThatMatters(db, person, now) {
  const moves = movedEnds(person);
  if (moves.length === 0) return undefined;
  const events = bareEventsBetween(db, person.userId, moves[0].from, now);
  let next = 0;
  return moves.find(({ from, until }) => {
    while (events[next]?.at < from) next += 1;
    return events[next]?.at < until || now < until;
  });
}

/** Runs a change to the calendar from a date on, and pairs afresh the days whose ends it moved. */
export function pairingMovedDays({ db, clock }, { orgId, userIds, from }, change) {
  const now = clock();
  const earlier = loadCalendar(db, orgId, now);
  const to = addDays(earlier.today(), REACH_DAYS);
  const range = { from: from < to ? from : to, to };
  const changedIn = watchDays(earlier, { userIds: userIds ?? everyoneIn(db, orgId), ...range });
  change();

  const calendar = loadCalendar(db, orgId, now);
  for (const person of changedIn(calendar)) {
    const move = firstMoveThatMatters(db, person, now);
    if (!move) continue;
    const first = addDays(move.date, -REACH_DAYS);
    noteUnresolved(db, person.userId, pairedDays(db, calendar, person.userId, first, to));
  }
}
