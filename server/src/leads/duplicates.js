import { digitsOf, searchTextOf } from '@punchline/rules/leadSearch';
import { fold } from '@punchline/rules/text';
import parsePhoneNumber from 'libphonenumber-js';
import { sql } from '../db/sql.js';
import { pageOfAll } from '../http/paging.js';
import { findOrganisation } from '../organisation/queries.js';
import { peopleInScope } from '../scope.js';
import { presentLeads } from './present.js';

// However a number is written, and whatever the organisation's country becomes, it ends the same.
const PHONE_ENDING = 6;

/** What a lead is looked up by. */
export const keysOf = (lead) => ({
  searchText: searchTextOf(lead),
  nameKey: fold(lead.name),
  phoneKey: lead.phone ? digitsOf(lead.phone).slice(-PHONE_ENDING) : null,
  emailKey: lead.email ? lead.email.toLowerCase() : null,
});

function isSamePhone(db, orgId, one, other) {
  if (digitsOf(one) === digitsOf(other)) return true;
  const { country } = findOrganisation(db, orgId);
  const [number, otherNumber] = [one, other].map((phone) => parsePhoneNumber(phone, country));
  return Boolean(number && otherNumber?.isEqual(number));
}

const sharesContact = (db, row, { phone, email }) =>
  (email && row.emailKey === email.toLowerCase()) || isSamePhone(db, row.orgId, row.phone, phone);

const withContact = (condition) => `
  SELECT * FROM leads INDEXED BY leadsByEmail WHERE emailKey = @emailKey AND ${condition}
  UNION
  SELECT * FROM leads INDEXED BY leadsByPhone WHERE phoneKey = @phoneKey AND ${condition}
  ORDER BY seq DESC`;

const IN_REACH = `deleted = 0 AND orgId = @orgId
  AND (@ownerIds IS NULL OR ownerId IN (SELECT value FROM json_each(@ownerIds)))`;

/**
 * The newest stored row with this lead's name and its email or phone. A lead with neither is the
 * same as another with neither, when their names and companies match. `ownerIds` limits the search.
 */
export function findSameLead(db, orgId, lead, { ownerIds } = {}) {
  const values = { ...keysOf(lead), orgId, ownerIds: ownerIds && JSON.stringify(ownerIds) };
  if (!lead.phone && !lead.email) {
    return sql(
      db,
      `SELECT * FROM leads INDEXED BY leadsWithoutContact
       WHERE searchText = @searchText AND phoneKey IS NULL AND emailKey IS NULL AND ${IN_REACH}
       ORDER BY seq DESC`,
    ).get(values);
  }
  return sql(db, withContact(`nameKey = @nameKey AND ${IN_REACH}`))
    .all(values)
    .find((row) => sharesContact(db, row, lead));
}

/** The leads in the actor's scope that have this email or this phone, whatever their names. */
export function possibleDuplicates({ db }, actor, { phone, email, exceptId, ...paging }) {
  const ownerIds = JSON.stringify(peopleInScope(db, actor));
  const seqs = sql(db, withContact(IN_REACH))
    .all({ ...keysOf({ name: '', phone, email }), orgId: actor.orgId, ownerIds })
    .filter((row) => !(exceptId && [row.id, row.clientId].includes(exceptId)))
    .filter((row) => sharesContact(db, row, { phone, email }))
    .map((row) => row.seq);
  const { items, nextCursor } = pageOfAll(seqs, paging);
  return { items: presentLeads(db, items), nextCursor };
}
