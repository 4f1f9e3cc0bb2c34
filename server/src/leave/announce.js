import { publish } from '../notifications/publish.js';
import { audienceOf } from './reviewers.js';

/** What the messages of notices and the audit log say about some days of a request. Never a reason. */
export const wordsFor = ({ type, start, end }) => ({
  type: `leave:types.${type}`,
  start,
  end,
  ...(start === end && { context: 'day' }),
});

/** Names the reviewers' notices of a request. */
export const noticeGroupOf = ({ id }) => `leave ${id}`;

/** Tells the requester what `actor` did, or the reviewers if the actor is the requester. */
export function announce(context, actor, request, { event, notice, dates }) {
  const { reviewers, viewers } = audienceOf(context.db, request);
  const byRequester = actor.id === request.userId;
  publish(context, {
    event,
    refId: request.id,
    actorId: actor.id,
    viewers,
    notices: [
      {
        to: byRequester ? reviewers : [request.userId],
        kind: 'leave',
        key: `leave:notices.${notice}`,
        params: { ...wordsFor({ ...request, ...dates }), name: actor.name },
        // A withdrawal takes the place of the request in the reviewers' lists.
        groupKey: byRequester ? noticeGroupOf(request) : null,
      },
    ],
  });
}
