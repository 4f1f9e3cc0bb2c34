import { toIso } from '@punchline/rules/time';
import { sql } from '../db/sql.js';

export const organisationAllowanceIn = (db, orgId, year) =>
  sql(
    db,
    `SELECT coalesce(
       (SELECT days FROM earlierAllowances WHERE orgId = id AND throughYear >= ? ORDER BY throughYear),
       annualLeaveDays)
     FROM organisations WHERE id = ?`,
  )
    .pluck()
    .get(year, orgId);

export const keepAllowanceThrough = (db, orgId, year) =>
  sql(
    db,
    `INSERT OR IGNORE INTO earlierAllowances (orgId, throughYear, days)
     SELECT id, ?, annualLeaveDays FROM organisations WHERE id = ?`,
  ).run(year, orgId);

export const personalAllowanceIn = (db, userId, year) =>
  sql(
    db,
    'SELECT days FROM personalAllowances WHERE userId = ? AND fromYear <= ? ORDER BY fromYear DESC',
  )
    .pluck()
    .get(userId, year) ?? null;

export function storePersonalAllowance(db, allowance) {
  sql(db, 'DELETE FROM personalAllowances WHERE userId = @userId AND fromYear >= @fromYear').run(
    allowance,
  );
  sql(
    db,
    'INSERT INTO personalAllowances (userId, fromYear, days) VALUES (@userId, @fromYear, @days)',
  ).run(allowance);
}

export function policyIn(db, orgId, year) {
  const {
    fromYear = 0,
    carryOverCap = 0,
    prorateFirstYear,
  } = sql(
    db,
    'SELECT * FROM leavePolicies WHERE orgId = ? AND fromYear <= ? ORDER BY fromYear DESC',
  ).get(orgId, year) ?? {};
  return { fromYear, carryOverCap, prorateFirstYear: Boolean(prorateFirstYear) };
}

export function storePolicy(db, orgId, { fromYear, carryOverCap, prorateFirstYear }) {
  sql(db, 'DELETE FROM leavePolicies WHERE orgId = ? AND fromYear >= ?').run(orgId, fromYear);
  sql(
    db,
    'INSERT INTO leavePolicies (orgId, fromYear, carryOverCap, prorateFirstYear) VALUES (?, ?, ?, ?)',
  ).run(orgId, fromYear, carryOverCap, Number(prorateFirstYear));
}

const ADJUSTMENTS = `
  SELECT adjustment.id, userId, year, days, reason, at, actorId, name AS actorName
  FROM leaveAdjustments adjustment JOIN users ON users.id = actorId
  WHERE userId = ?`;

const toAdjustment = (row) => row && { ...row, at: toIso(row.at) };

export const adjustmentsIn = (db, userId, year) =>
  sql(db, `${ADJUSTMENTS} AND year = ? ORDER BY seq`).all(userId, year).map(toAdjustment);

export const findAdjustmentByClientId = (db, userId, clientId) =>
  toAdjustment(sql(db, `${ADJUSTMENTS} AND clientId = ?`).get(userId, clientId));

export const insertAdjustment = (db, adjustment) =>
  sql(
    db,
    `INSERT INTO leaveAdjustments (id, userId, clientId, year, days, reason, actorId, at)
     VALUES (@id, @userId, @clientId, @year, @days, @reason, @actorId, @at)`,
  ).run({ clientId: null, ...adjustment });
