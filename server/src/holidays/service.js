import { randomUUID } from 'node:crypto';
import { announceOrganisationChange } from '../calendar/changes.js';
import { orNotFound, ruleBroken } from '../http/errors.js';
import { keepingLockedCalendar } from '../monthLocks/guard.js';
import { auditSchedule } from '../schedules/audit.js';
import {
  findHoliday,
  findHolidayByClientId,
  findHolidayOn,
  holidaysBetween,
  insertHoliday,
  removeHoliday,
  storeHoliday,
} from './queries.js';

export const listHolidays = (db, orgId, year) =>
  holidaysBetween(db, orgId, `${year ?? '0000'}-01-01`, `${year ?? '9999'}-12-31`);

export const readHoliday = ({ db }, actor, id) => orNotFound(findHoliday(db, actor.orgId, id));

function changeHolidays(context, { orgId }, dates, change) {
  const sorted = dates.toSorted();
  return keepingLockedCalendar(context, { orgId, from: sorted[0], to: sorted.at(-1) }, () => {
    announceOrganisationChange(context, orgId);
    return change();
  });
}

function requireFreeDate(db, orgId, date) {
  const taken = findHolidayOn(db, orgId, date);
  if (taken)
    throw ruleBroken('schedules:errors.holiday_exists', {
      field: 'date',
      params: { name: taken.name },
    });
}

function addHoliday(context, actor, { date, name, clientId = null }) {
  const holiday = { id: randomUUID(), orgId: actor.orgId, date, name };
  insertHoliday(context.db, { ...holiday, clientId });
  auditSchedule(context, actor, 'holidayAdded', { date, name });
  return holiday;
}

export function createHoliday(context, actor, fields) {
  const repeated = findHolidayByClientId(context.db, actor.orgId, fields.clientId);
  if (repeated) return { record: repeated, isNew: false };
  requireFreeDate(context.db, actor.orgId, fields.date);
  const add = () => addHoliday(context, actor, fields);
  return { record: changeHolidays(context, actor, [fields.date], add), isNew: true };
}

/** Adds all or none. A date that already has a holiday keeps it, so a repeat changes nothing. */
export function createHolidays(context, actor, holidays) {
  const dates = holidays.map(({ date }) => date);
  return changeHolidays(context, actor, dates, () =>
    holidays.map(
      (holiday) =>
        findHolidayOn(context.db, actor.orgId, holiday.date) ?? addHoliday(context, actor, holiday),
    ),
  );
}

export function updateHoliday(context, actor, id, changes) {
  const from = readHoliday(context, actor, id);
  const to = { ...from, ...changes };
  if (to.date === from.date && to.name === from.name) return from;
  if (to.date !== from.date) requireFreeDate(context.db, actor.orgId, to.date);
  changeHolidays(context, actor, [from.date, to.date], () => {
    storeHoliday(context.db, to);
    auditSchedule(context, actor, 'holidayChanged', { from, to });
  });
  return to;
}

export function deleteHoliday(context, actor, id) {
  const { date, name } = readHoliday(context, actor, id);
  changeHolidays(context, actor, [date], () => {
    removeHoliday(context.db, id);
    auditSchedule(context, actor, 'holidayRemoved', { date, name });
  });
}
