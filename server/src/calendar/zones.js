import { DAY, MINUTE } from '@punchline/rules/time';
import { instantOf } from '@punchline/rules/zone';
import { IANAZone } from 'luxon';

const YEARS_BEHIND = 8;
const YEARS_AHEAD = 3;
const WEEK = 7 * DAY;
const knownOffsets = new Map();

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

/** The same for a timeline of zones. Each takes over when the day before its date has ended. */
export function offsetsThrough([first, ...later], instant) {
  let offsets = offsetsAround(first.value, instant);
  for (const { fromDate, value } of later) {
    const movedAt = instantOf(offsets, fromDate, '00:00');
    const next = offsetsAround(value, instant);
    const { minutes } = next.findLast(({ from }) => from <= movedAt) ?? next[0];
    offsets = [
      ...offsets.filter(({ from }) => from < movedAt),
      { from: movedAt, minutes },
      ...next.filter(({ from }) => from > movedAt),
    ];
  }
  return offsets;
}
