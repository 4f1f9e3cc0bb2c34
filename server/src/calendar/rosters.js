import { assignmentsOf } from '../schedules/queries.js';
import { calendarPeople } from './queries.js';
import { valueOn } from './timelines.js';

/** Joins a person's own assignments, their teams' and the organisation's into one timeline. */
function rosterOf(person, orgId, assignments) {
  const assigned = (holderId, date) => valueOn(assignments.get(holderId), date);
  const dates = new Set(person.teams.map(({ fromDate }) => fromDate));
  for (const holderId of [person.id, orgId, ...person.teams.map(({ value }) => value)])
    for (const { fromDate } of assignments.get(holderId) ?? []) dates.add(fromDate);
  return [...dates].sort().map((fromDate) => ({
    fromDate,
    value:
      assigned(person.id, fromDate) ??
      assigned(valueOn(person.teams, fromDate), fromDate) ??
      assigned(orgId, fromDate),
  }));
}

/** Each person's employment, with their `roster`: a timeline of the ids of their schedules. */
export function loadRosteredPeople(db, orgId, userIds) {
  const people = calendarPeople(db, userIds);
  const teamIds = new Set();
  for (const { teams } of people) for (const { value } of teams) teamIds.add(value);
  const assignments = assignmentsOf(db, [orgId, ...teamIds, ...userIds]);
  for (const person of people) person.roster = rosterOf(person, orgId, assignments);
  return people;
}

/** Equal for any two rosters that name the same schedules on the same dates of a range. */
export function rosterKey(roster, from, to) {
  let current = valueOn(roster, from);
  let key = String(current);
  for (const { fromDate, value } of roster) {
    if (fromDate <= from || fromDate > to || value === current) continue;
    current = value;
    key += ` ${fromDate} ${value}`;
  }
  return key;
}
