import { clockEventSchema } from '@punchline/rules/schemas/clock';
import { createdOnce } from '../http/replies.js';
import { readClock, recordClockEvent } from './service.js';

export const clockRoutes = [
  { method: 'GET', path: '/clock', handle: ({ context, actor }) => readClock(context, actor) },
  {
    method: 'POST',
    path: '/clock-events',
    body: clockEventSchema,
    handle: ({ context, actor, body }) => createdOnce(recordClockEvent(context, actor, body)),
  },
];
