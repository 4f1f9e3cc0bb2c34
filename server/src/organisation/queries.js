import { groupRows } from '../db/groupRows.js';
import { sql } from '../db/sql.js';

export const hasOrganisations = (db) =>
  Boolean(sql(db, 'SELECT 1 FROM organisations LIMIT 1').get());

export function findOrganisation(db, id) {
  const row = sql(db, 'SELECT * FROM organisations WHERE id = ?').get(id);
  return { ...row, supervisorsApproveCorrections: Boolean(row.supervisorsApproveCorrections) };
}

export const insertOrganisation = (db, organisation) =>
  sql(
    db,
    `INSERT INTO organisations
       (id, name, timeZone, workStart, lateGraceMin, annualLeaveDays, currency, country, createdAt)
     VALUES (@id, @name, @timeZone, @workStart, @lateGraceMin, @annualLeaveDays, @currency,
       @country, @createdAt)`,
  ).run(organisation);

export const storeOrganisation = (db, organisation) =>
  sql(
    db,
    `UPDATE organisations SET name = @name, timeZone = @timeZone, workStart = @workStart,
       lateGraceMin = @lateGraceMin, annualLeaveDays = @annualLeaveDays, currency = @currency,
       country = @country, supervisorsApproveCorrections = @supervisorsApproveCorrections,
       dailyOvertimeHours = @dailyOvertimeHours, weeklyOvertimeHours = @weeklyOvertimeHours,
       weekStartsOn = @weekStartsOn
     WHERE id = @id`,
  ).run({
    ...organisation,
    supervisorsApproveCorrections: Number(organisation.supervisorsApproveCorrections),
  });

/** A timeline for each time rule that has ever changed, by the rule's name. */
export const timeRuleHistory = (db, orgId) =>
  groupRows(
    sql(
      db,
      'SELECT name, fromDate, value FROM timeRuleHistory WHERE orgId = ? ORDER BY name, fromDate',
    ).all(orgId),
    'name',
  );

export function storeTimeRule(db, change) {
  sql(db, "INSERT OR IGNORE INTO timeRuleHistory VALUES (@orgId, @name, '', @earlier)").run(change);
  sql(
    db,
    'DELETE FROM timeRuleHistory WHERE orgId = @orgId AND name = @name AND fromDate >= @fromDate',
  ).run(change);
  sql(db, 'INSERT INTO timeRuleHistory VALUES (@orgId, @name, @fromDate, @value)').run(change);
}
