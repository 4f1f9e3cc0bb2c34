import { DAY, MINUTE } from '@punchline/rules/time';
import { IANAZone } from 'luxon';
import { ruleBroken } from '../http/errors.js';

const YEARS_BEHIND = 8;
const YEARS_AHEAD = 3;
const WEEK = 7 * DAY;
const knownOffsets = new Map();

export function requireTimeZone(timeZone, field) {
  if (!IANAZone.isValidZone(timeZone))
    throw ruleBroken('common:errors.unknown_time_zone', { field });
}

function findChange(zone, before, after) {
  if (after - before <= MINUTE) return after;
  const middle = before + Math.floor((after - before) / 2 / MINUTE) * MINUTE;
  return zone.offset(middle) === zone.offset(before)
    ? findChange(zone, middle, after)
    : findChange(zone, before, middle);
}

function listOffsets(zone, from, to) {
  const offsets = [{ from, minutes: zone.offset(from) }];
  for (let at = from + WEEK; at < to; at += WEEK) {
    const minutes = zone.offset(at);
    if (minutes !== offsets.at(-1).minutes)
      offsets.push({ from: findChange(zone, at - WEEK, at), minutes });
  }
  return offsets;
}

/** A zone's offsets in the years around an instant, as `wallClock` and `instantOf` take them. */
export function offsetsAround(timeZone, instant) {
  const year = new Date(instant).getUTCFullYear();
  const key = `${timeZone} ${year}`;
  if (!knownOffsets.has(key)) {
    const [from, to] = [Date.UTC(year - YEARS_BEHIND), Date.UTC(year + YEARS_AHEAD + 1)];
    knownOffsets.set(key, listOffsets(IANAZone.create(timeZone), from, to));
  }
  return knownOffsets.get(key);
}
