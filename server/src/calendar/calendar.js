import { MINUTES_IN_DAY } from '@punchline/rules/attendance/shifts';
import { addDays, datesIn, toIso, weekdayOf } from '@punchline/rules/time';
import { wallClock } from '@punchline/rules/zone';
import { holidayNamesBetween } from '../holidays/queries.js';
import { findOrganisation, timeRuleHistory } from '../organisation/queries.js';
import { versionsOf } from '../schedules/queries.js';
import { describeDate } from './dates.js';
import { narrowToEmployment } from './employment.js';
import { remembering } from './remembering.js';
import { loadRosteredPeople, rosterKey } from './rosters.js';
import { valueOn, valuesFrom } from './timelines.js';
import { DATES_BEFORE, toShift, usualShift, workingDays } from './workingDays.js';
import { offsetsThrough } from './zones.js';

/** The dates whose day could hold an instant, whatever the zone and the turnover. */
function datesNear(instant) {
  const utcDate = toIso(instant).slice(0, 10);
  return [addDays(utcDate, -2), addDays(utcDate, 1)];
}

/**
 * An organisation's days: when each begins and ends, and who is expected at work on it. It
 * remembers what it has read, so load a new one after a write. People share its days: never alter
 * one.
 */
export function loadCalendar(db, orgId, now) {
  const organisation = findOrganisation(db, orgId);
  const history = timeRuleHistory(db, orgId);
  const zones = history.get('timeZone') ?? [{ fromDate: '', value: organisation.timeZone }];
  const offsets = offsetsThrough(zones, now);
  const people = new Map();

  const describe = remembering((date) => describeDate(organisation, history, date));
  const usualShiftAt = remembering(usualShift);
  const shiftsOf = remembering((scheduleId) =>
    versionsOf(db, scheduleId).map(({ fromDate, value }) => ({ fromDate, value: toShift(value) })),
  );

  function shiftOn(roster, { date, rules }) {
    const scheduleId = valueOn(roster, date);
    return scheduleId ? valueOn(shiftsOf(scheduleId), date) : usualShiftAt(rules.workStart);
  }

  function daysOfMany(userIds, from, to) {
    const unread = userIds.filter((userId) => !people.has(userId));
    if (unread.length)
      for (const person of loadRosteredPeople(db, orgId, unread)) people.set(person.id, person);

    const [first, last] = [addDays(from, -DATES_BEFORE), addDays(to, 1)];
    const dates = datesIn(first, last).map((date) => describe(date));
    const holidays = holidayNamesBetween(db, orgId, from, to);
    const sharedDays = remembering((key, roster) => {
      const shifts = dates.map((date) => shiftOn(roster, date));
      return workingDays(dates, shifts, holidays);
    });
    return userIds.map((userId) => {
      const person = people.get(userId);
      const days = sharedDays(rosterKey(person.roster, first, last), person.roster);
      return narrowToEmployment(days, person);
    });
  }

  const daysOf = (userId, from, to) => daysOfMany([userId], from, to)[0];
  const endOf = (date) => describe(date).instantAt(MINUTES_IN_DAY);

  function overtimeCountsFrom(date) {
    const ruleValues = (name) => valuesFrom(history.get(name), date, organisation[name]);
    if (ruleValues('weeklyOvertimeHours').every((hours) => hours === null)) return date;
    const daysIn = ruleValues('weekStartsOn').map((first) => (weekdayOf(date) - first + 7) % 7);
    return addDays(date, -Math.max(...daysIn));
  }

  return {
    /** The organisation's offsets from UTC, through each zone that it has been in. */
    offsets,
    /** `{ date, time }` on the organisation's wall at an instant. */
    wallClock: (instant) => wallClock(offsets, instant),
    /** The instant of a date's midnight. */
    startOf: (date) => endOf(addDays(date, -1)),
    /** The organisation's date. Unlike the wall's, it never goes back on a move to the west. */
    today: () => datesIn(...datesNear(now)).find((date) => now < endOf(date)),
    /** The person's working day that an instant belongs to. */
    dateOf: (userId, instant) =>
      daysOf(userId, ...datesNear(instant)).find((day) => instant < day.endsAt).date,
    /** The person's days, both ends included. */
    daysOf,
    /** A list of days for each person, in the order given. */
    daysOfMany,
    /** The earliest date whose hours bear on overtime from a date on. */
    overtimeCountsFrom,
  };
}
