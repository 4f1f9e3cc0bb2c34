import { sql } from '../db/sql.js';

export const findAccount = (db, email) =>
  sql(
    db,
    `SELECT accounts.*, users.id AS userId, users.active
     FROM accounts JOIN users ON users.authId = accounts.id WHERE email = ?`,
  ).get(email);

export const insertAccount = (db, account) =>
  sql(db, 'INSERT INTO accounts (id, email, passwordHash) VALUES (@id, @email, @passwordHash)').run(
    account,
  );
