import { sql } from '../db/sql.js';

const REQUESTS = `
  SELECT request.*, person.name AS userName, person.teamId, reviewer.name AS reviewerName
  FROM leaveRequests request
  JOIN users person ON person.id = request.userId
  LEFT JOIN users reviewer ON reviewer.id = request.reviewerId`;

export const findRequest = (db, id) => sql(db, `${REQUESTS} WHERE request.id = ?`).get(id);

export const findRequestByClientId = (db, userId, clientId) =>
  sql(db, `${REQUESTS} WHERE userId = ? AND clientId = ?`).get(userId, clientId);

/** Latest start first. With `userIds`, only those people's requests and any named in `ids`. */
export function requestsBefore(db, { userIds, ids = [], ...filters }, [start, seq], count) {
  const whose = userIds
    ? `(userId IN (SELECT value FROM json_each(@userIds)) OR request.id IN (SELECT value FROM json_each(@ids)))`
    : 'request.orgId = @orgId';
  return sql(
    db,
    `${REQUESTS} WHERE ${whose} AND (start, seq) < (@start, @seq)
       AND (@status IS NULL OR status = @status)
       AND (@year IS NULL OR @year BETWEEN CAST(start AS INTEGER) AND CAST(end AS INTEGER))
     ORDER BY start DESC, seq DESC LIMIT @count`,
  ).all({
    ...filters,
    userIds: JSON.stringify(userIds),
    ids: JSON.stringify(ids),
    start,
    seq,
    count,
  });
}

export const pendingRequests = (db, orgId) =>
  sql(db, `${REQUESTS} WHERE request.orgId = ? AND status = 'pending' ORDER BY start, seq`).all(
    orgId,
  );

export const closedGuestRequestIds = (db, { id, orgId }) =>
  sql(
    db,
    `SELECT request.id FROM leaveRequests request, json_each(guestReviewerIds)
     WHERE orgId = ? AND guestReviewerIds IS NOT NULL AND value = ?`,
  )
    .pluck()
    .all(orgId, id);

export function insertRequest(db, request, dates) {
  const { lastInsertRowid } = sql(
    db,
    `INSERT INTO leaveRequests (id, orgId, userId, clientId, type, start, end, halfDay, reason,
       handover, recorded, createdAt)
     VALUES (@id, @orgId, @userId, @clientId, @type, @start, @end, @halfDay, @reason,
       @handover, @recorded, @createdAt)`,
  ).run({
    clientId: null,
    ...request,
    halfDay: Number(request.halfDay),
    recorded: request.recorded ? 1 : 0,
    reason: request.reason ?? '',
  });
  sql(
    db,
    'INSERT INTO leaveDates (userId, requestSeq, date) SELECT ?, ?, value FROM json_each(?)',
  ).run(request.userId, lastInsertRowid, JSON.stringify(dates));
}

export const closeRequest = (db, { guestReviewerIds, ...outcome }) =>
  sql(
    db,
    `UPDATE leaveRequests SET status = @status, reviewerId = @reviewerId, reviewNote = @reviewNote,
       guestReviewerIds = @guests, closedAt = @closedAt
     WHERE id = @id`,
  ).run({
    reviewerId: null,
    reviewNote: null,
    ...outcome,
    guests: guestReviewerIds.length ? JSON.stringify(guestReviewerIds) : null,
  });

export const storeHandover = (db, id, handover) =>
  sql(db, 'UPDATE leaveRequests SET handover = ? WHERE id = ?').run(handover, id);

/** Pending and approved dates, days off included. */
export const bookedBetween = (db, userIds, from, to) =>
  sql(
    db,
    `SELECT bookedLeave.*, name, teamId FROM bookedLeave JOIN users ON users.id = userId
     WHERE userId IN (SELECT value FROM json_each(?)) AND date BETWEEN ? AND ?
     ORDER BY date, name COLLATE NOCASE`,
  ).all(JSON.stringify(userIds), from, to);

export const lastBookedYear = (db, userId) =>
  sql(
    db,
    'SELECT CAST(date AS INTEGER) FROM bookedLeave WHERE userId = ? ORDER BY date DESC LIMIT 1',
  )
    .pluck()
    .get(userId) ?? 0;

export const unrevokedDates = (db, request) =>
  sql(
    db,
    `SELECT date FROM leaveDates
     WHERE userId = @userId AND date BETWEEN @start AND @end AND requestSeq = @seq AND NOT revoked
     ORDER BY date`,
  )
    .pluck()
    .all(request);

export const revocationsOf = (db, requestId) =>
  sql(
    db,
    `SELECT revocation.id, clientId, start, end, reason, at, actorId, name AS actorName
     FROM leaveRevocations revocation JOIN users ON users.id = actorId
     WHERE requestId = ? ORDER BY revocation.rowid`,
  ).all(requestId);

export function insertRevocation(db, request, revocation) {
  sql(
    db,
    `INSERT INTO leaveRevocations (id, requestId, clientId, actorId, start, end, reason, at)
     VALUES (@id, @requestId, @clientId, @actorId, @start, @end, @reason, @at)`,
  ).run({ ...revocation, requestId: request.id });
  sql(
    db,
    'UPDATE leaveDates SET revoked = 1 WHERE userId = ? AND date BETWEEN ? AND ? AND requestSeq = ?',
  ).run(request.userId, revocation.start, revocation.end, request.seq);
}

export const markWhollyRevoked = (db, id) =>
  sql(db, "UPDATE leaveRequests SET status = 'cancelled' WHERE id = ?").run(id);

export const activeSupervisorIds = (db, orgId) =>
  sql(db, "SELECT id FROM users WHERE orgId = ? AND role = 'supervisor' AND active")
    .pluck()
    .all(orgId);
