// Attendance reads these periods, so that a switch flipped today leaves settled days as they were.
import { addMonths } from '@punchline/rules/time';
import { sql } from '../db/sql.js';
import { lockedMonths } from '../monthLocks/queries.js';

const EARLIEST_DAY = '1970-01-01';

export function recordActive({ db, clock }, { id, active }) {
  sql(
    db,
    active
      ? 'UPDATE inactivePeriods SET untilAt = @now WHERE userId = @id AND untilAt IS NULL'
      : 'INSERT INTO inactivePeriods (userId, fromAt) VALUES (@id, @now)',
  ).run({ id, now: clock() });
}

/** Reaches back over every month that is still open, and so clears the absences in them. */
export function startExemption(db, { id, orgId }, today) {
  const lastLocked = lockedMonths(db, orgId).at(-1);
  const fromDate = lastLocked ? `${addMonths(lastLocked, 1)}-01` : EARLIEST_DAY;
  sql(db, 'INSERT INTO exemptPeriods (userId, fromDate, madeOn) VALUES (?, ?, ?)').run(
    id,
    fromDate,
    today,
  );
}

/** Takes effect tomorrow, unless it undoes an exemption that was made today. */
export function endExemption(db, { id }, today) {
  sql(db, 'DELETE FROM exemptPeriods WHERE userId = ? AND madeOn = ?').run(id, today);
  sql(db, 'UPDATE exemptPeriods SET toDate = ? WHERE userId = ? AND toDate IS NULL').run(today, id);
}
