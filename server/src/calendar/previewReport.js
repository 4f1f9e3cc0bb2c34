import { isDeepStrictEqual } from 'node:util';
import { figuresOf } from '../attendance/figures.js';
import { findUsers } from '../users/queries.js';
import { attendanceBeforeAndAfter } from './comparison.js';

const SHOWN = [
  'present',
  'late',
  'lateMinutes',
  'absent',
  'leave',
  'holidays',
  'hours',
  'overtimeHours',
  'unresolved',
];

/** Both lists begin on the eve of the change, which counts only if a new turnover took a tap from it. */
function changedFigures(timesheets) {
  const isEveAlike = isDeepStrictEqual(...timesheets.map(([eve]) => figuresOf([eve])));
  const [before, after] = timesheets.map((days) => figuresOf(isEveAlike ? days.slice(1) : days));
  return SHOWN.filter((figure) => before[figure] !== after[figure]).map((figure) => ({
    figure,
    before: before[figure],
    after: after[figure],
  }));
}

/** `changed` comes from `watchDays`. */
function read(db, { from, to, changed }, now) {
  const byId = new Map(changed.map((person) => [person.userId, person]));
  const people = findUsers(db, [...byId.keys()]).map(({ id, name }) => ({
    userId: id,
    name,
    changes: changedFigures(attendanceBeforeAndAfter(db, byId.get(id), now)),
  }));
  return { from, to, people: people.filter(({ changes }) => changes.length > 0) };
}

export default { url: import.meta.url, read };
