import { sql } from '../db/sql.js';
import { leadQuery } from '../leads/filters.js';
import { CONDITIONS, reasonColumns } from './conditions.js';
import { quietDaysOf } from './queries.js';

const countOf = (condition) => `count(*) FILTER (WHERE ${condition})`;

export default {
  url: import.meta.url,
  read(db, { actor }, now) {
    const { from, where, values } = leadQuery(db, actor, { attention: 'everyOpenLead', now });
    const { total, ...reasons } = sql(
      db,
      `SELECT ${countOf(CONDITIONS.any)} AS total, ${reasonColumns(countOf)}
       FROM ${from} WHERE ${where}`,
    ).get(values);
    return { total, reasons, quietDays: quietDaysOf(db, actor.orgId) };
  },
};
