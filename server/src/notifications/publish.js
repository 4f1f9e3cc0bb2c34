import { randomUUID } from 'node:crypto';
import { translatorFor } from '../i18n.js';
import { presentNotification } from './present.js';
import { activeRecipients, storeNotification } from './queries.js';

function storeNotice({ db, clock }, { refId, actorId }, notice) {
  const shared = {
    kind: notice.kind,
    refId: notice.refId ?? refId,
    textKey: notice.key,
    params: JSON.stringify(notice.params ?? {}),
    groupKey: notice.groupKey ?? null,
    at: clock(),
  };
  const others = notice.to.filter((userId) => userId !== actorId);
  // Worded once for each language, and only when someone is there to hear it.
  const wordings = {};
  const wordedIn = (language) =>
    (wordings[language] ??= presentNotification(shared, translatorFor(language)));
  return activeRecipients(db, others).map(({ id: userId, language }) => {
    const id = storeNotification(db, randomUUID(), userId, shared);
    return [userId, () => ({ ...wordedIn(language), id, userId })];
  });
}

/**
 * The one way to tell people of a change; call it inside the change's transaction.
 * Each of `notices`, `{ to, kind, key, params?, groupKey?, refId? }`, is stored for its recipients
 * other than the actor. After the commit they get a frame with it, and `viewers` get one without.
 */
export function publish(context, change) {
  const { event, refId, viewers, notices = [] } = change;
  const stored = new Map(notices.flatMap((notice) => storeNotice(context, change, notice)));
  context.afterCommit(() => {
    for (const userId of new Set([...viewers, ...stored.keys()])) {
      if (!context.live.isConnected(userId)) continue;
      const notification = stored.get(userId)?.() ?? null;
      context.live.send(userId, { event, refId, notification });
    }
  });
}
