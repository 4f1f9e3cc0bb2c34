import { sql } from '../db/sql.js';
import { NEWEST, positionOf, toPage } from '../http/paging.js';
import { leadQuery } from './filters.js';
import { presentLeads } from './present.js';

const newestFirst = (order) => order.map((column) => `${column} DESC`).join(', ');

/** The sort keys of a page of leads. Each ends with the lead's `seq`. */
export function keysOfPage(db, actor, filters, count, cursor) {
  const { from, where, order, start, values } = leadQuery(db, actor, filters);
  const position = positionOf(
    cursor,
    order.map(() => start ?? NEWEST),
  );
  return sql(
    db,
    `SELECT ${order} FROM ${from} WHERE (${order}) < (${order.map(() => '?')}) AND ${where}
     ORDER BY ${newestFirst(order)} LIMIT +?`,
  )
    .raw()
    .all(...position, count, values);
}

export const leadsAt = (db, keys) =>
  presentLeads(
    db,
    keys.map((key) => key.at(-1)),
  );

export function listLeads({ db }, actor, { limit, cursor, ...filters }) {
  const keys = keysOfPage(db, actor, filters, limit + 1, cursor);
  const { items, nextCursor } = toPage(keys, { limit, keyOf: (key) => key });
  return { items: leadsAt(db, items), nextCursor };
}

/** Yields these `columns` of every lead in scope that matches, oldest first. */
export function filteredLeads(db, actor, filters, columns) {
  const { from, where, order, values } = leadQuery(db, actor, filters);
  return sql(db, `SELECT ${columns} FROM ${from} WHERE ${where} ORDER BY ${order}`).iterate(values);
}
