import { sql } from '../db/sql.js';

/** The first steps of a new organisation, each true once taken. */
export function readChecklist(db, orgId) {
  const steps = sql(
    db,
    `SELECT
       EXISTS (SELECT 1 FROM invites WHERE orgId = @orgId)
         OR (SELECT count(*) FROM users WHERE orgId = @orgId) > 1 AS invited,
       EXISTS (SELECT 1 FROM leads WHERE orgId = @orgId AND deleted = 0) AS addedLead,
       EXISTS (SELECT 1 FROM checklists WHERE orgId = @orgId AND checkedHours)
         OR EXISTS (SELECT 1 FROM timeRuleHistory WHERE orgId = @orgId)
         OR EXISTS (SELECT 1 FROM schedules WHERE orgId = @orgId) AS checkedHours,
       EXISTS (SELECT 1 FROM checklists WHERE orgId = @orgId AND dismissed) AS dismissed`,
  ).get({ orgId });
  return Object.fromEntries(Object.entries(steps).map(([step, taken]) => [step, Boolean(taken)]));
}

export function tickChecklist(db, orgId, { checkedHours = false, dismissed = false }) {
  sql(
    db,
    `INSERT INTO checklists (orgId, checkedHours, dismissed) VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET
       checkedHours = checkedHours OR excluded.checkedHours,
       dismissed = dismissed OR excluded.dismissed`,
  ).run(orgId, Number(checkedHours), Number(dismissed));
  return readChecklist(db, orgId);
}
