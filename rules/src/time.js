// Days are 'YYYY-MM-DD', months 'YYYY-MM' and times of day 'HH:mm'. None of them has a zone.

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toIso = (instant) => (instant == null ? null : new Date(instant).toISOString());

export const addDays = (date, count) => toIso(Date.parse(date) + count * DAY).slice(0, 10);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;

/** 1 is Monday and 7 is Sunday. */
export const weekdayOf = (date) => new Date(date).getUTCDay() || 7;

/** Both ends are included. */
export const datesIn = (from, to) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));

export const monthOf = (date) => date.slice(0, 7);

export function addMonths(month, count) {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + count);
  return monthOf(first.toISOString());
}

export const monthRange = (month) => ({
  from: `${month}-01`,
  to: addDays(`${addMonths(month, 1)}-01`, -1),
});

export const toHours = (duration) => Math.round(duration / (HOUR / 100)) / 100;
