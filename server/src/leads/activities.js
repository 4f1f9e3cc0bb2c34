import { sql } from '../db/sql.js';
import { markContacted, touchLeads } from './queries.js';

const WITH_NAMES = `SELECT leadActivities.*, users.name AS userName
  FROM leadActivities LEFT JOIN users ON users.id = leadActivities.userId`;

/** Gives the `seq` of the last entry. */
export const insertActivities = (db, leadIds, { userId, type, key, params = {}, at }) =>
  sql(
    db,
    `INSERT INTO leadActivities (leadId, userId, type, textKey, params, at)
     SELECT value, ?, ?, ?, ?, ? FROM json_each(?)`,
  ).run(userId, type, key, JSON.stringify(params), at, JSON.stringify(leadIds)).lastInsertRowid;

/** Puts one entry, the message `key` with its `params`, on each lead's timeline. */
export function addActivities({ db, clock }, leadIds, activity) {
  const at = clock();
  touchLeads(db, leadIds, at);
  if (activity.isContact || activity.type === 'reminder_done') markContacted(db, leadIds, at);
  return insertActivities(db, leadIds, { ...activity, at });
}

export const addActivity = (context, { leadId, ...activity }) =>
  addActivities(context, [leadId], activity);

export const findActivity = (db, seq) =>
  sql(db, `${WITH_NAMES} WHERE leadActivities.seq = ?`).get(seq);

export const findActivityOf = (db, leadId, id) =>
  sql(db, `${WITH_NAMES} WHERE leadId = ? AND leadActivities.id = ?`).get(leadId, id);

export const activitiesBefore = (db, leadId, [at, seq], count) =>
  sql(
    db,
    `${WITH_NAMES} WHERE leadId = ? AND (at, leadActivities.seq) < (?, ?)
     ORDER BY at DESC, leadActivities.seq DESC LIMIT ?`,
  ).all(leadId, at, seq, count);

export const moveActivities = (db, fromLeadId, toLeadId) =>
  sql(db, 'UPDATE leadActivities SET leadId = ? WHERE leadId = ?').run(toLeadId, fromLeadId);
