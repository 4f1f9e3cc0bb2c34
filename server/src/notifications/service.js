import { orNotFound } from '../http/errors.js';
import { NEWEST, positionOf, toPage } from '../http/paging.js';
import { presentNotification } from './present.js';
import { publish } from './publish.js';
import { countUnread, notificationsBefore, setRead } from './queries.js';

export function listNotifications({ db }, actor, { limit, cursor }, t) {
  const rows = notificationsBefore(db, actor.id, positionOf(cursor, [NEWEST, NEWEST]), limit + 1);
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
