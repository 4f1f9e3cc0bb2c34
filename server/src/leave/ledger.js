import {
  balanceOf,
  countDays,
  overdrawnYear,
  sumDays,
  yearOf,
} from '@punchline/rules/leave/balance';
import { daysBetween } from '@punchline/rules/time';
import { loadCalendar } from '../calendar/calendar.js';
import { findUser } from '../users/queries.js';
import {
  adjustmentsIn,
  organisationAllowanceIn,
  personalAllowanceIn,
  policyIn,
} from './balanceQueries.js';
import { bookedBetween, lastBookedYear } from './queries.js';

const isCharged = (day) => day.isWorkday && !day.hasLeft;

/**
 * An organisation's leave, counted against each person's working calendar. No count is stored, so
 * a new holiday or schedule recounts the leave that covers it.
 */
export function openLedger(db, orgId, now) {
  const calendar = loadCalendar(db, orgId, now);

  /** Keeps the `{ userId, date }` rows, which come in order of date, that fall on working days. */
  function onWorkdays(rows) {
    if (rows.length === 0) return rows;
    const from = rows[0].date;
    const userIds = [...new Set(rows.map(({ userId }) => userId))];
    const lists = calendar.daysOfMany(userIds, from, rows.at(-1).date);
    const daysOf = new Map(userIds.map((userId, index) => [userId, lists[index]]));
    return rows.filter(({ userId, date }) =>
      isCharged(daysOf.get(userId)[daysBetween(from, date)]),
    );
  }

  // Counted request by request, which spares working out the months between them.
  function annualDays(userId, year, status) {
    const booked = bookedBetween(db, [userId], `${year}-01-01`, `${year}-12-31`).filter(
      (day) => day.type === 'annual' && day.status === status,
    );
    const requestIds = [...new Set(booked.map(({ requestId }) => requestId))];
    return countDays(
      requestIds.flatMap((id) => onWorkdays(booked.filter(({ requestId }) => requestId === id))),
    );
  }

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
    calendar,
    thisYear: yearOf(calendar.today()),
    /** The pending and approved leave that falls on these people's working days. */
    bookedWorkdays: (userIds, from, to) => onWorkdays(bookedBetween(db, userIds, from, to)),
    /** Those of a request's `dates` that it is charged for, as `{ date, portion }`. */
    chargesOf: ({ userId, halfDay }, dates) =>
      onWorkdays(dates.map((date) => ({ userId, date, portion: halfDay ? 0.5 : 1 }))),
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
