import { toIso } from '@punchline/rules/time';

export const presentEvent = (event, { date, review }) => ({
  id: event.id,
  userId: event.userId,
  type: event.type,
  at: toIso(event.at),
  lat: event.lat,
  lng: event.lng,
  accuracy: event.accuracy,
  workplace: event.workplace,
  metresAway: event.metresAway,
  clientId: event.clientId,
  source: event.source,
  receivedAt: toIso(event.receivedAt),
  voided: Boolean(event.voided),
  date,
  review,
});

/** The shift of a calendar `day` and the sessions worked on it, which a correction starts from. */
export function presentTimes({ date, workStartsAt, workEndsAt }, { sessions }) {
  const present = (event) => event && presentEvent(event, { date, review: null });
  return {
    workStartsAt: toIso(workStartsAt),
    workEndsAt: toIso(workEndsAt),
    sessions: sessions.map((pair) => ({ in: present(pair.in), out: present(pair.out) })),
  };
}
