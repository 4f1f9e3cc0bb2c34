import { loadCalendar } from '../calendar/calendar.js';
import { sql } from '../db/sql.js';

/** Call before an organisation's allowance changes, so that past years keep the old one. */
export function keepEarlierAllowances({ db, clock }, orgId) {
  const { date } = loadCalendar(db, orgId, clock()).wallClock(clock());
  sql(
    db,
    `INSERT OR IGNORE INTO earlierAllowances (orgId, throughYear, days)
     SELECT id, ?, annualLeaveDays FROM organisations WHERE id = ?`,
  ).run(Number(date.slice(0, 4)) - 1, orgId);
}
