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
