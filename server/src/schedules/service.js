import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { scheduleSchema } from '@punchline/rules/schemas/schedules';
import { validate } from '@punchline/rules/validate';
import { effectiveDate, reshapingDays, todayIn } from '../calendar/changes.js';
import { valuesFrom } from '../calendar/timelines.js';
import { orNotFound, ruleBroken } from '../http/errors.js';
import { assignSchedule } from './assignments.js';
import { auditHours, auditSchedule } from './audit.js';
import {
  findSchedule,
  findScheduleByClientId,
  holdersOf,
  insertSchedule,
  renameSchedule,
  retireSchedule,
  schedulesOf,
  storeVersion,
  versionsOf,
} from './queries.js';

const MOST_SCHEDULES = 200;

export const readSchedule = (context, actor, id) => ({
  ...orNotFound(findSchedule(context.db, actor.orgId, id)),
  holders: holdersOf(context.db, id, todayIn(context, actor.orgId)),
});

export const createSchedule = (context, actor, { name, forEveryone, clientId = null, ...hours }) =>
  context.transaction(() => {
    const { db } = context;
    const { orgId } = actor;
    const repeated = findScheduleByClientId(db, orgId, clientId);
    if (repeated) return { record: repeated, isNew: false };
    if (schedulesOf(db, orgId).length >= MOST_SCHEDULES)
      throw ruleBroken('schedules:errors.too_many_schedules', {
        params: { limit: MOST_SCHEDULES },
      });

    const id = randomUUID();
    insertSchedule(db, { id, orgId, name, clientId });
    storeVersion(db, id, '', hours);
    auditSchedule(context, actor, 'created', { name, start: hours.start, end: hours.end });
    if (forEveryone) assignSchedule(context, actor, { scheduleId: id });
    return { record: findSchedule(db, orgId, id), isNew: true };
  });

export function updateSchedule(context, actor, id, changes, t) {
  const { db } = context;
  const { orgId } = actor;
  const stored = orNotFound(findSchedule(db, orgId, id));
  const { data, fields } = validate(scheduleSchema, { ...stored, ...changes }, t);
  if (fields) throw ruleBroken('common:errors.invalid_fields', { details: { fields } });

  const { name, effectiveFrom, ...hours } = data;
  const from = effectiveDate(context, orgId, effectiveFrom);
  const earlier = valuesFrom(versionsOf(db, id), from).find(
    (version) => !isDeepStrictEqual(version, hours),
  );
  reshapingDays(context, { orgId, from }, () => {
    if (name !== stored.name) {
      renameSchedule(db, id, name);
      auditSchedule(context, actor, 'renamed', { from: stored.name, to: name });
    }
    if (earlier) {
      storeVersion(db, id, from, hours);
      auditHours(context, actor, { name, date: from, from: earlier, to: hours });
    }
  });
  return readSchedule(context, actor, id);
}

export function deleteSchedule(context, actor, id) {
  const { orgId } = actor;
  const { name } = orNotFound(findSchedule(context.db, orgId, id));
  const from = todayIn(context, orgId);
  reshapingDays(context, { orgId, from }, () => {
    retireSchedule(context.db, id, from);
    auditSchedule(context, actor, 'deleted', { name });
  });
}
