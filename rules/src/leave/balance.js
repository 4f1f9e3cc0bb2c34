// A person's `account` is `{ joinedOn, termsIn, adjustedIn, approvedIn }`. Each function takes a
// year, and `termsIn` gives `{ yearlyDays, carryOverCap, prorateFirstYear }`.
import { daysBetween, monthOf, monthRange } from '../time.js';

const MONTHS = 12;

export const yearOf = (date) => Number(date.slice(0, 4));

/** Adds up `{ date, portion }` rows, or only those of one year. */
export const countDays = (dates, year) =>
  dates
    .filter(({ date }) => !year || yearOf(date) === year)
    .reduce((total, { portion }) => total + portion, 0);

/** Days have two decimals, so they are added as whole hundredths. */
export const sumDays = (amounts) =>
  amounts.reduce((total, days) => total + Math.round(days * 100), 0) / 100;

/** A twelfth for each month from the first day on, to the nearest half day. */
function firstYearDays(yearlyDays, joinedOn) {
  if (joinedOn.endsWith('-01-01')) return yearlyDays;
  const { from, to } = monthRange(monthOf(joinedOn));
  const restOfMonth = (daysBetween(joinedOn, to) + 1) / (daysBetween(from, to) + 1);
  const months = MONTHS - Number(joinedOn.slice(5, 7)) + restOfMonth;
  return Math.min(yearlyDays, Math.round((2 * yearlyDays * months) / MONTHS) / 2);
}

function carriedInto(account, year, cap, previous) {
  if (!cap || year <= yearOf(account.joinedOn)) return 0;
  const { remaining } = previous ?? balanceOf(account, year - 1);
  return Math.min(cap, Math.max(0, remaining));
}

/** `previous`, the balance of the year before, is worked out if it is needed and not given. */
export function balanceOf(account, year, previous) {
  const { yearlyDays, carryOverCap, prorateFirstYear } = account.termsIn(year);
  const firstYear = yearOf(account.joinedOn);
  const isProrated = prorateFirstYear && year === firstYear;
  const earned = isProrated ? firstYearDays(yearlyDays, account.joinedOn) : yearlyDays;
  const carriedOver = carriedInto(account, year, carryOverCap, previous);
  const adjusted = account.adjustedIn(year);
  const allowance = sumDays([earned, carriedOver, adjusted]);
  const approved = account.approvedIn(year);
  const remaining = sumDays([allowance, -approved]);
  return {
    year,
    firstYear,
    yearlyDays,
    earned,
    carriedOver,
    adjusted,
    allowance,
    approved,
    remaining,
  };
}

/**
 * The first year that approving `dates` would overdraw. That may be a later one, up to
 * `lastBookedYear`, which has already spent the days that it would have been carried.
 */
export function overdrawnYear(account, dates, lastBookedYear) {
  const charged = {
    ...account,
    approvedIn: (year) => account.approvedIn(year) + countDays(dates, year),
  };
  const lastYear = Math.max(yearOf(dates.at(-1).date), lastBookedYear);
  let before, after;
  for (let year = yearOf(dates[0].date); year <= lastYear; year++) {
    before = balanceOf(account, year, before);
    after = balanceOf(charged, year, after);
    if (after.remaining < Math.min(0, before.remaining)) return year;
  }
  return null;
}
