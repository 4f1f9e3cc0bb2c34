import { sql } from '../db/sql.js';
import { leadQuery } from './filters.js';

// Unlike a page, a count visits every match, so it runs as a report.
export default {
  url: import.meta.url,
  read(db, { actor, filters }, now) {
    const { from, where, values } = leadQuery(db, actor, { ...filters, now });
    return sql(db, `SELECT count(*) AS count FROM ${from} WHERE ${where}`).get(values);
  },
};
