import { sql } from '../db/sql.js';

export const findStaff = (db, ids) =>
  sql(
    db,
    'SELECT key, name, staffNumber, teamId FROM json_each(?) CROSS JOIN users ON users.id = value',
  )
    .raw()
    .all(JSON.stringify(ids))
    .map(([place, name, staffNumber, teamId]) => ({
      userId: ids[place],
      name,
      staffNumber,
      teamId,
    }));
