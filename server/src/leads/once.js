import { sql } from '../db/sql.js';

/**
 * Runs `write` unless this person has already sent this `clientId` for this `action`. A repeat gets
 * the first answer, so it neither undoes later changes nor shows a lead that has left their scope.
 */
export const once = (context, actor, { action, clientId }, write) =>
  context.transaction(() => {
    if (!clientId) return { record: write(), isNew: true };
    const { db } = context;
    const key = [actor.id, clientId, action];
    const answer = sql(
      db,
      'SELECT answer FROM leadWrites WHERE userId = ? AND clientId = ? AND action = ?',
    )
      .pluck()
      .get(key);
    if (answer) return { record: JSON.parse(answer), isNew: false };

    const record = write();
    sql(db, 'INSERT INTO leadWrites (userId, clientId, action, answer) VALUES (?, ?, ?, ?)').run(
      key,
      JSON.stringify(record),
    );
    return { record, isNew: true };
  });
