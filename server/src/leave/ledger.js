import {
  balanceOf,
  countDays,
  overdrawnYear,
  sumDays,
  yearOf,
} from '@punchline/rules/leave/balance';
import { loadCalendar } from '../calendar/calendar.js';
import { findUser } from '../users/queries.js';
import {
  adjustmentsIn,
  organisationAllowanceIn,
  personalAllowanceIn,
  policyIn,
} from './balanceQueries.js';
import { bookedBetween, lastBookedYear } from './queries.js';

/**
 * An organisation's leave, counted against each person's working calendar. No count is stored, so
 * a new holiday or schedule recounts the leave that covers it.
 */
export function openLedger(db, orgId, now) {
  const calendar = loadCalendar(db, orgId, now);
  const isCharged = ({ userId, date }) => calendar.daysOf(userId, date, date)[0].isWorkday;
  const bookedWorkdays = (userIds, from, to) =>
    bookedBetween(db, userIds, from, to).filter(isCharged);

  const annualDays = (userId, year, status) =>
    countDays(
      bookedBetween(db, [userId], `${year}-01-01`, `${year}-12-31`).filter(
        (day) => day.type === 'annual' && day.status === status && isCharged(day),
      ),
    );

  const accountOf = (userId) => ({
    joinedOn: calendar.wallClock(Date.parse(findUser(db, userId).joinedAt)).date,
    termsIn: (year) => ({
      ...policyIn(db, orgId, year),
      yearlyDays: personalAllowanceIn(db, userId, year) ?? organisationAllowanceIn(db, orgId, year),
    }),
    adjustedIn: (year) => sumDays(adjustmentsIn(db, userId, year).map(({ days }) => days)),
    approvedIn: (year) => annualDays(userId, year, 'approved'),
  });

  return {
    thisYear: yearOf(calendar.wallClock(now).date),
    /** The pending and approved leave that falls on these people's working days. */
    bookedWorkdays,
    /** Those of a request's `dates` that it is charged for, as `{ date, portion }`. */
    chargesOf: ({ userId, halfDay }, dates) =>
      dates.map((date) => ({ userId, date, portion: halfDay ? 0.5 : 1 })).filter(isCharged),
    balanceOf: (userId, year) => ({
      ...balanceOf(accountOf(userId), year),
      pending: annualDays(userId, year, 'pending'),
    }),
    /** The year whose balance cannot cover a request's charges, or null. */
    overdrawnYear: ({ userId, type }, charges) =>
      type === 'annual' && charges.length > 0
        ? overdrawnYear(accountOf(userId), charges, lastBookedYear(db, userId))
        : null,
  };
}

export const ledgerFor = ({ db, clock }, { orgId }) => openLedger(db, orgId, clock());

/** The balance of each year that annual leave is charged to, with the days `requested` from it. */
export function balancesCharged(ledger, { userId, type }, charges) {
  const years = type === 'annual' ? new Set(charges.map(({ date }) => yearOf(date))) : [];
  return [...years].map((year) => ({
    ...ledger.balanceOf(userId, year),
    requested: countDays(charges, year),
  }));
}
