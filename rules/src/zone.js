// Phones cannot be trusted to know every time zone, so the server describes one as `offsets`:
// a list of `{ from, minutes }`, oldest first, where `from` is an instant in milliseconds.
import { DAY, MINUTE, toIso } from './time.js';

const offsetAt = (offsets, instant) =>
  (offsets.findLast(({ from }) => from <= instant) ?? offsets[0]).minutes * MINUTE;

/** What the zone's calendar and clock show at an instant. */
export function wallClock(offsets, instant) {
  const shifted = toIso(instant + offsetAt(offsets, instant));
  return { date: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}

/** A time that occurs twice means the first; one that a clock change skips moves on with it. */
export function instantOf(offsets, date, time) {
  const shown = Date.parse(`${date}T${time}:00Z`);
  const candidates = [shown - DAY, shown + DAY].map((near) => shown - offsetAt(offsets, near));
  return (
    candidates.find((instant) => instant + offsetAt(offsets, instant) === shown) ?? candidates[0]
  );
}
