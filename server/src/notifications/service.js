import { orNotFound } from '../http/errors.js';
import { NEWEST, positionOf, toPage } from '../http/paging.js';
import { presentNotification } from './present.js';
import { publish } from './publish.js';
import { countUnread, notificationsBefore, setAllRead, setRead } from './queries.js';

export function listNotifications({ db }, actor, { unread, limit, cursor }, t) {
  const position = positionOf(cursor, [NEWEST, NEWEST]);
  const rows = notificationsBefore(db, { userId: actor.id, unread }, position, limit + 1);
  return {
    ...toPage(rows, {
      limit,
      keyOf: (row) => [row.at, row.seq],
      present: (row) => presentNotification(row, t),
    }),
    unreadCount: countUnread(db, actor.id),
  };
}

export const markNotification = (context, actor, id, { read }, t) =>
  context.transaction(() => {
    const row = orNotFound(setRead(context.db, actor.id, id, read));
    publish(context, { event: 'notification.changed', refId: id, viewers: [actor.id] });
    return presentNotification(row, t);
  });

export const markAllRead = (context, actor) =>
  context.transaction(() => {
    setAllRead(context.db, actor.id);
    publish(context, { event: 'notification.changed', refId: actor.id, viewers: [actor.id] });
  });
