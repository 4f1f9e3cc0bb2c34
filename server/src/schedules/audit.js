import { isDeepStrictEqual } from 'node:util';
import { recordAudit } from '../audit/record.js';

const PARTS = {
  workdays: ['workdays'],
  times: ['start', 'end'],
  turnover: ['turnover'],
  break: ['breakMin', 'breakAfterHours'],
};

export const auditSchedule = (context, actor, message, params, userId) =>
  recordAudit(context, actor, {
    area: 'setting',
    key: `schedules:audit.${message}`,
    params,
    userId,
  });

const inWords = (hours) => ({
  ...hours,
  turnover: hours.turnover ?? '00:00',
  workdays: hours.workdays.map((weekday) => `organisation:weekdays.${weekday}`),
});

/** One entry for each part of a schedule's hours that changed. */
export function auditHours(context, actor, { from, to, ...params }) {
  for (const [part, fields] of Object.entries(PARTS)) {
    if (fields.every((field) => isDeepStrictEqual(from[field], to[field]))) continue;
    auditSchedule(context, actor, part, { ...params, from: inWords(from), to: inWords(to) });
  }
}
