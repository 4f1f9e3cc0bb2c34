import { sql } from '../db/sql.js';

const ACCOUNTS = `
  SELECT accounts.*, users.id AS userId, users.active
  FROM accounts JOIN users ON users.authId = accounts.id`;

export const findAccount = (db, email) => sql(db, `${ACCOUNTS} WHERE email = ?`).get(email);

export const accountOf = (db, userId) => sql(db, `${ACCOUNTS} WHERE users.id = ?`).get(userId);

export const insertAccount = (db, { id, email, passwordHash, clientId = null }) =>
  sql(db, 'INSERT INTO accounts (id, email, passwordHash, clientId) VALUES (?, ?, ?, ?)').run(
    id,
    email,
    passwordHash,
    clientId,
  );

export const savePasswordHash = (db, id, passwordHash) =>
  sql(db, 'UPDATE accounts SET passwordHash = ? WHERE id = ?').run(passwordHash, id);

export const saveEmail = (db, id, email) =>
  sql(db, 'UPDATE accounts SET email = ?, verifiedAt = NULL WHERE id = ?').run(email, id);

export const markVerified = (db, id, now) =>
  sql(db, 'UPDATE accounts SET verifiedAt = ? WHERE id = ?').run(now, id);

export const deleteAccountRow = (db, id) => sql(db, 'DELETE FROM accounts WHERE id = ?').run(id);

export const saveCode = (db, code) =>
  sql(
    db,
    `INSERT OR REPLACE INTO accountCodes (accountId, purpose, codeHash, triesLeft, expiresAt)
     VALUES (@accountId, @purpose, @codeHash, @triesLeft, @expiresAt)`,
  ).run(code);

/** Uses up one try of a live code and gives its hash. */
export const takeTry = (db, query) =>
  sql(
    db,
    `UPDATE accountCodes SET triesLeft = triesLeft - 1
     WHERE accountId = (SELECT id FROM accounts WHERE email = @email)
       AND purpose = @purpose AND triesLeft > 0 AND expiresAt > @now
     RETURNING codeHash`,
  )
    .pluck()
    .get(query);

/** False when the code was already used or replaced. */
export const takeCode = (db, accountId, codeHash) =>
  sql(db, 'DELETE FROM accountCodes WHERE accountId = ? AND codeHash = ?').run(accountId, codeHash)
    .changes > 0;

export const deleteCodesOf = (db, accountId) =>
  sql(db, 'DELETE FROM accountCodes WHERE accountId = ?').run(accountId);

export const deleteCodesExpiredBy = (db, instant) =>
  sql(db, 'DELETE FROM accountCodes WHERE expiresAt <= ?').run(instant);
