import { monthOf } from '@punchline/rules/time';

const endOf = (period) => period.untilAt ?? Infinity;

function expectedSince(person, date) {
  const locked = person.lockedExpectations.find(({ month }) => month === monthOf(date));
  return (locked ? locked.since : person.expectedSince) ?? Infinity;
}

function narrowDay(day, person) {
  const isInactive = (from, until) =>
    person.inactivePeriods.some((period) => period.fromAt < from && endOf(period) > until);
  const hasLeft = isInactive(day.startsAt, day.endsAt);
  const employed = person.joinedAt < day.endsAt && !hasLeft;
  const isOnStaff =
    person.joinedAt <= day.workStartsAt && !isInactive(day.endsAt, day.workStartsAt);
  const isScheduled = day.isScheduled && isOnStaff;
  const isExpected =
    day.isExpected && isOnStaff && expectedSince(person, day.date) <= day.workStartsAt;
  return employed && isOnStaff && isExpected === day.isExpected
    ? day
    : { ...day, employed, hasLeft, isScheduled, isExpected };
}

function isExpectedThroughout(days, person) {
  const { startsAt } = days[0];
  return (
    person.lockedExpectations.length === 0 &&
    (person.expectedSince ?? Infinity) <= startsAt &&
    person.inactivePeriods.every((period) => endOf(period) <= startsAt)
  );
}

/** Allows for when a person joined, was deactivated or was excused. Most share `days` unchanged. */
export const narrowToEmployment = (days, person) =>
  isExpectedThroughout(days, person) ? days : days.map((day) => narrowDay(day, person));
