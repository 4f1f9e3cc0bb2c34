import { sql } from '../db/sql.js';

/** Asking again for a mail that still waits replaces it. */
export const insertMail = (db, mail) =>
  sql(
    db,
    `INSERT OR REPLACE INTO mailQueue (kind, recipient, params, queuedAt)
     VALUES (@kind, @recipient, @params, @queuedAt)`,
  ).run(mail);

export const mailAfter = (db, seq) =>
  sql(db, 'SELECT * FROM mailQueue WHERE seq > ? ORDER BY seq LIMIT 1').get(seq);

export const deleteMail = (db, seq) => sql(db, 'DELETE FROM mailQueue WHERE seq = ?').run(seq);

export const deleteMailTo = (db, recipient) =>
  sql(db, 'DELETE FROM mailQueue WHERE recipient = ?').run(recipient);
