import { sql } from '../db/sql.js';

// Whether an announcement is addressed to `reader`: a team's news is also its Supervisor's.
const IS_ADDRESSED = `(
  announcement.teamId IS NULL
  OR announcement.teamId = reader.teamId
  OR (team.supervisorId = reader.id AND reader.role <> 'employee')
)`;

const ANNOUNCEMENTS_AND_READERS = `
  announcements announcement
  LEFT JOIN teams team ON team.id = announcement.teamId
  JOIN users reader ON reader.orgId = announcement.orgId AND reader.active
    AND (reader.role = 'admin' OR ${IS_ADDRESSED})`;

const READABLE = `
  SELECT announcement.*, team.name AS teamName, author.name AS authorName
  FROM ${ANNOUNCEMENTS_AND_READERS} JOIN users author ON author.id = announcement.authorId
  WHERE reader.id = ?`;

export const announcementsBefore = (db, readerId, [seq], count) =>
  sql(db, `${READABLE} AND announcement.seq < ? ORDER BY announcement.seq DESC LIMIT ?`).all(
    readerId,
    seq,
    count,
  );

export const findAnnouncement = (db, readerId, id) =>
  sql(db, `${READABLE} AND announcement.id = ?`).get(readerId, id);

export const findAnnouncementByClientId = (db, authorId, clientId) =>
  sql(db, `${READABLE} AND announcement.authorId = reader.id AND announcement.clientId = ?`).get(
    authorId,
    clientId,
  );

/** Everyone who may read it, as `{ id, addressed }`. */
export const readersOf = (db, id) =>
  sql(
    db,
    `SELECT reader.id, ${IS_ADDRESSED} AS addressed FROM ${ANNOUNCEMENTS_AND_READERS}
     WHERE announcement.id = ?`,
  ).all(id);

export const insertAnnouncement = (db, announcement) =>
  sql(
    db,
    `INSERT INTO announcements (id, orgId, title, body, teamId, authorId, clientId, at)
     VALUES (@id, @orgId, @title, @body, @teamId, @authorId, @clientId, @at)`,
  ).run({ teamId: null, clientId: null, ...announcement });

export const removeAnnouncement = (db, id) =>
  sql(db, 'DELETE FROM announcements WHERE id = ?').run(id);
