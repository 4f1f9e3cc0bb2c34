import { recordAudit } from '../audit/record.js';
import { publish } from '../notifications/publish.js';
import { activeUserIds } from '../users/queries.js';
import { quietDaysOf, storeQuietDays } from './queries.js';

export const changeQuietDays = (context, actor, { quietDays }) =>
  context.transaction(() => {
    const { db } = context;
    const { orgId } = actor;
    const params = { from: quietDaysOf(db, orgId), to: quietDays };
    if (params.from !== params.to) {
      storeQuietDays(db, orgId, quietDays);
      recordAudit(context, actor, { area: 'setting', key: 'attention:audit.quietDays', params });
      publish(context, {
        event: 'attention.changed',
        refId: orgId,
        viewers: activeUserIds(db, orgId),
      });
    }
    return { quietDays };
  });
