import { clockDayQuery, clockEventSchema, clockEventsQuery } from '@punchline/rules/schemas/clock';
import { createdOnce } from '../http/replies.js';
import { listEvents, readClock, readDay } from './reads.js';
import { recordClockEvent } from './service.js';

export const clockRoutes = [
  { method: 'GET', path: '/clock', handle: ({ context, actor }) => readClock(context, actor) },
  {
    method: 'GET',
    path: '/clock/day',
    query: clockDayQuery,
    handle: ({ context, actor, query }) => readDay(context, actor, query),
  },
  {
    method: 'GET',
    path: '/clock-events',
    query: clockEventsQuery,
    handle: ({ context, actor, query }) => listEvents(context, actor, query),
  },
  {
    method: 'POST',
    path: '/clock-events',
    body: clockEventSchema,
    handle: ({ context, actor, body }) => recordClockEvent(context, actor, body).then(createdOnce),
  },
];
