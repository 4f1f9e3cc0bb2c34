import { toIso } from '@punchline/rules/time';
import { sql } from '../db/sql.js';

const LOCKS = `SELECT month AS id, month, lockedBy, name AS lockedByName, lockedAt, clientId
  FROM monthLocks JOIN users ON users.id = lockedBy WHERE monthLocks.orgId = ?`;

const toLock = (row) => row && { ...row, lockedAt: toIso(row.lockedAt) };

export const findLock = (db, orgId, month) =>
  toLock(sql(db, `${LOCKS} AND month = ?`).get(orgId, month));

export const findLocks = (db, orgId) =>
  sql(db, `${LOCKS} ORDER BY month DESC`).all(orgId).map(toLock);

export const insertLock = (db, lock) =>
  sql(
    db,
    `INSERT INTO monthLocks (orgId, month, lockedBy, lockedAt, clientId)
     VALUES (@orgId, @month, @lockedBy, @lockedAt, @clientId)`,
  ).run(lock);

export const deleteLock = (db, orgId, month) =>
  sql(db, 'DELETE FROM monthLocks WHERE orgId = ? AND month = ?').run(orgId, month);

/** Oldest first. */
export const lockedMonths = (db, orgId) =>
  sql(db, 'SELECT month FROM monthLocks WHERE orgId = ? ORDER BY month').pluck().all(orgId);

/** Undecided requests that touch a range of days. */
export const countPendingRequests = (db, range) =>
  sql(
    db,
    `SELECT
       (SELECT count(*) FROM leaveRequests
        WHERE orgId = @orgId AND status = 'pending' AND start <= @to AND end >= @from) AS pendingLeave,
       (SELECT count(*) FROM correctionRequests JOIN users ON users.id = userId
        WHERE orgId = @orgId AND status = 'pending' AND date BETWEEN @from AND @to) AS pendingCorrections`,
  ).get(range);
