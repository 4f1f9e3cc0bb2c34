import { addDays } from '@punchline/rules/time';
import { z } from 'zod';
import { peopleInScope } from '../scope.js';
import { loadCalendar } from './calendar.js';
import { effectiveDate, todayIn } from './changes.js';
import { watchDays } from './comparison.js';
import previewReport from './previewReport.js';

const UNDO = Symbol('undo');

/** What `read()` would give after `change(context)`, which is then undone. */
function readAsIf(context, change, read) {
  let result;
  try {
    context.transaction(() => {
      change({ ...context, isPreview: true });
      result = read();
      throw UNDO;
    });
  } catch (error) {
    if (error !== UNDO) throw error;
  }
  return result;
}

function previewChange(context, actor, effectiveFrom, change) {
  const { db, clock } = context;
  const from = effectiveDate(context, actor.orgId, effectiveFrom);
  const to = todayIn(context, actor.orgId);
  const calendar = () => loadCalendar(db, actor.orgId, clock());
  const userIds = peopleInScope(db, actor);
  const changedIn = watchDays(calendar(), { userIds, from: addDays(from, -1), to });
  const changed = readAsIf(context, change, () => changedIn(calendar()));
  return context.runReport(previewReport, { from, to, changed });
}

/** Parts of a route that, given `?preview=true`, stores nothing and tells whose figures it would change. */
export const previewable = (handle) => ({
  query: z.object({ preview: z.stringbool().default(false) }),
  handle(call) {
    if (!call.query.preview) return handle(call);
    const change = (context) => handle({ ...call, context });
    return previewChange(call.context, call.actor, call.body.effectiveFrom, change);
  },
});
