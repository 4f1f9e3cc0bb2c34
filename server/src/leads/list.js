import { hash } from 'node:crypto';
import { sql } from '../db/sql.js';
import { NEWEST, positionOf, toPage } from '../http/paging.js';
import { leadQuery } from './filters.js';
import { presentLeads } from './present.js';

// About half of what the phone gives to saved data.
const OFFLINE_CHARACTERS = 330_000;
const OFFLINE_LEADS = 1000;

const newestFirst = (order) => order.map((column) => `${column} DESC`).join(', ');

/** The sort keys of a page of leads. Each ends with the lead's `seq`. */
function keysOfPage(db, actor, filters, count, cursor) {
  const { from, where, order, values } = leadQuery(db, actor, filters);
  const position = positionOf(
    cursor,
    order.map(() => NEWEST),
  );
  return sql(
    db,
    `SELECT ${order} FROM ${from} WHERE (${order}) < (${order.map(() => '?')}) AND ${where}
     ORDER BY ${newestFirst(order)} LIMIT +?`,
  )
    .raw()
    .all(...position, count, values);
}

const leadsAt = (db, keys) =>
  presentLeads(
    db,
    keys.map((key) => key.at(-1)),
  );

export function listLeads({ db }, actor, { limit, cursor, ...filters }) {
  const keys = keysOfPage(db, actor, filters, limit + 1, cursor);
  const { items, nextCursor } = toPage(keys, { limit, keyOf: (key) => key });
  return { items: leadsAt(db, items), nextCursor };
}

/** The stored row of every lead in scope that matches, in the list's order. */
export function filteredLeads(db, actor, filters, columns = 'leads.*') {
  const { from, where, order, values } = leadQuery(db, actor, filters);
  return sql(
    db,
    `SELECT ${columns} FROM ${from} WHERE ${where} ORDER BY ${newestFirst(order)}`,
  ).all(values);
}

function withinBudget(leads) {
  let room = OFFLINE_CHARACTERS;
  return leads
    .map(({ orgId, ownerId, ownerName, deleted, updatedAt, firstContactAt, ...lead }) =>
      Object.fromEntries(Object.entries(lead).filter(([, value]) => value !== null)),
    )
    .filter((lead) => (room -= JSON.stringify(lead).length) >= 0);
}

/** The copy of a person's own leads that their phone keeps. Open leads get the room first. */
export function ownLeads({ db }, actor, knownVersion) {
  const keys = ['open', 'won', 'lost'].flatMap((kind) =>
    keysOfPage(db, actor, { ownerId: actor.id, kind }, OFFLINE_LEADS + 1),
  );
  const items = withinBudget(leadsAt(db, keys.slice(0, OFFLINE_LEADS)));
  const copy = { items, complete: items.length === keys.length };
  const version = hash('sha256', JSON.stringify(copy), 'base64url');
  return version === knownVersion ? { version } : { ...copy, version };
}
