import { isDeepStrictEqual } from 'node:util';
import { totalDays } from '@punchline/rules/attendance/days';
import { MINUTE, addDays, toHours } from '@punchline/rules/time';
import { z } from 'zod';
import { peopleInScope } from '../scope.js';
import { findUsers } from '../users/queries.js';
import { attendanceOfMany } from './attendance.js';
import { loadCalendar } from './calendar.js';
import { effectiveDate, todayIn } from './changes.js';

const UNDO = Symbol('undo');

function figuresOf(days) {
  const total = totalDays(days);
  return {
    present: total.present,
    late: total.late,
    lateMinutes: Math.round(total.lateMs / MINUTE),
    absent: total.absent,
    leave: total.leave,
    holidays: total.holiday,
    hours: toHours(total.workedMs),
    overtime: toHours(total.overtimeMs),
    unresolved: total.unresolved,
  };
}

const summarise = (days) => ({
  eve: figuresOf(days.slice(0, 1)),
  withEve: figuresOf(days),
  withoutEve: figuresOf(days.slice(1)),
});

/** A new turnover can take a tap from the eve of a change. Only then is that day counted too. */
function compare(before, after) {
  const span = isDeepStrictEqual(before.eve, after.eve) ? 'withoutEve' : 'withEve';
  return Object.keys(before[span])
    .map((figure) => ({ figure, before: before[span][figure], after: after[span][figure] }))
    .filter((figure) => figure.before !== figure.after);
}

/** What `read()` would give after `change()`, which is then undone. */
function readAsIf(context, change, read) {
  let result;
  try {
    context.transaction(() => {
      change();
      result = read();
      throw UNDO;
    });
  } catch (error) {
    if (error !== UNDO) throw error;
  }
  return result;
}

function previewChange(context, actor, effectiveFrom, change) {
  const { db } = context;
  const now = context.clock();
  const from = effectiveDate(context, actor.orgId, effectiveFrom);
  const to = todayIn(context, actor.orgId);
  const userIds = peopleInScope(db, actor);
  const range = { userIds, from: addDays(from, -1), to, now, summarise };
  const read = () => attendanceOfMany(db, loadCalendar(db, actor.orgId, now), range);
  const [before, after] = [read(), readAsIf(context, change, read)];

  const people = findUsers(db, userIds).map(({ id, name }) => ({
    userId: id,
    name,
    changes: compare(before.get(id), after.get(id)),
  }));
  return { from, to, people: people.filter(({ changes }) => changes.length > 0) };
}

/** Parts of a route that, given `?preview=true`, stores nothing and tells whose figures it would change. */
export const previewable = (handle) => ({
  query: z.object({ preview: z.stringbool().default(false) }),
  handle: (call) =>
    call.query.preview
      ? previewChange(call.context, call.actor, call.body.effectiveFrom, () => handle(call))
      : handle(call),
});
