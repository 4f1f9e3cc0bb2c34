import { sql } from '../db/sql.js';

const CHOSEN = 'id IN (SELECT value FROM json_each(@ids))';
const withIds = (ids, values) => ({ ...values, ids: JSON.stringify(ids) });

/** Its maker may name a lead by its `clientId`, since a phone that is offline knows no other id. */
export const findLead = (db, id, askerId) =>
  sql(
    db,
    `SELECT * FROM leads WHERE id = @id AND deleted = 0
     UNION ALL
     SELECT * FROM leads WHERE createdBy = @askerId AND clientId = @id AND deleted = 0`,
  ).get({ id, askerId });

export const findLeads = (db, ids) =>
  sql(db, `SELECT id, name, ownerId, statusId FROM leads WHERE ${CHOSEN} AND deleted = 0`).all(
    withIds(ids),
  );

export const updateDetails = (db, row) =>
  sql(
    db,
    `UPDATE leads SET name = @name, company = @company, phone = @phone, email = @email,
       source = @source, valueMilli = @valueMilli, notes = @notes, lostReason = @lostReason,
       searchText = @searchText, nameKey = @nameKey, phoneKey = @phoneKey, emailKey = @emailKey
     WHERE seq = @seq`,
  ).run(row);

/** The leads share one earlier status. While the kind stays the same, so does the closing. */
export const updateStatus = (db, ids, { statusId, sameKind, closedAt, lostReason }) =>
  sql(
    db,
    `UPDATE leads SET statusId = @statusId,
       closedAt = iif(@sameKind, closedAt, @closedAt),
       lostReason = coalesce(@lostReason, iif(@sameKind, lostReason, NULL))
     WHERE ${CHOSEN}`,
  ).run(withIds(ids, { statusId, sameKind: Number(sameKind), closedAt, lostReason }));

export const updateOwner = (db, ids, ownerId) =>
  sql(db, `UPDATE leads SET ownerId = @ownerId WHERE ${CHOSEN}`).run(withIds(ids, { ownerId }));

export const touchLeads = (db, ids, at) =>
  sql(db, `UPDATE leads SET updatedAt = @at WHERE ${CHOSEN}`).run(withIds(ids, { at }));

export const markContacted = (db, ids, at) =>
  sql(
    db,
    `UPDATE leads SET firstContactAt = min(@at, coalesce(firstContactAt, @at)) WHERE ${CHOSEN}`,
  ).run(withIds(ids, { at }));

export const markDeleted = (db, ids, at) =>
  sql(db, `UPDATE leads SET deleted = 1, updatedAt = @at WHERE ${CHOSEN} RETURNING seq`)
    .pluck()
    .all(withIds(ids, { at }));

export const withOpenReminders = (db, ids) =>
  sql(
    db,
    `SELECT DISTINCT leadId FROM reminders
     WHERE leadId IN (SELECT value FROM json_each(@ids)) AND done = 0`,
  )
    .pluck()
    .all(withIds(ids));
