import { ATTENTION_REASONS } from '@punchline/rules/leads';
import { sql } from '../db/sql.js';
import { listLeads } from '../leads/list.js';
import { attentionValues, reasonColumns } from './conditions.js';

const REASONS_OF_LEAD = `SELECT ${reasonColumns((condition) => `(${condition})`)} FROM leads WHERE id = @id`;

// Filling a page may take a look at every open lead, so this list runs as a report.
export default {
  url: import.meta.url,
  read(db, { actor, query }, now) {
    const { items, nextCursor } = listLeads({ db }, actor, { ...query, now });
    const values = attentionValues(db, actor, now);
    function withReasons(lead) {
      const holds = sql(db, REASONS_OF_LEAD).get({ ...values, id: lead.id });
      return { ...lead, attention: ATTENTION_REASONS.filter((reason) => holds[reason]) };
    }
    return { items: items.map(withReasons), nextCursor };
  },
};
