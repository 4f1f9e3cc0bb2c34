import { MINUTES_IN_DAY, toTimeOfDay } from '@punchline/rules/attendance/shifts';
import { TIME_RULES } from '@punchline/rules/attendance/timeRules';
import { DAY, MINUTE, addDays, weekdayOf } from '@punchline/rules/time';
import { instantOf } from '@punchline/rules/zone';
import { valueOn } from './timelines.js';
import { offsetsAround } from './zones.js';

// Covers any offset, and a night shift that runs into the next date.
const CLOCK_CHANGE_REACH = 3 * DAY;

/** Gives the instant at which the zone's clocks show a number of minutes past a date's midnight. */
function wallTimesOf(timeZone, date) {
  const utcMidnight = Date.parse(date);
  const offsets = offsetsAround(timeZone, utcMidnight);
  const offset = offsets.findLast(({ from }) => from < utcMidnight + CLOCK_CHANGE_REACH);
  if (offset.from < utcMidnight - CLOCK_CHANGE_REACH)
    return (minutes) => utcMidnight + (minutes - offset.minutes) * MINUTE;
  return (minutes) =>
    instantOf(offsets, addDays(date, Math.floor(minutes / MINUTES_IN_DAY)), toTimeOfDay(minutes));
}

/** What a date is for the whole organisation: its time rules, weekday and wall times. */
export function describeDate(organisation, history, date) {
  const rules = {};
  for (const name of TIME_RULES) rules[name] = valueOn(history.get(name), date, organisation[name]);
  return { date, rules, weekday: weekdayOf(date), instantAt: wallTimesOf(rules.timeZone, date) };
}
