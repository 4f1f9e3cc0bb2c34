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

const contactKeysOf = (lead) => ({
  nameKey: fold(lead.name),
  phoneKey: lead.phone ? digitsOf(lead.phone).slice(-PHONE_ENDING) : null,
  emailKey: lead.email ? lead.email.toLowerCase() : null,
});

/** What a lead is looked up by. */
export const keysOf = (lead) => ({ searchText: searchTextOf(lead), ...contactKeysOf(lead) });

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
  UNION ALL
  SELECT * FROM leads INDEXED BY leadsByPhone
    WHERE phoneKey = @phoneKey AND (emailKey = @emailKey) IS NOT TRUE AND ${condition}
  ORDER BY seq DESC`;

const IN_REACH = `deleted = 0 AND orgId = @orgId
  AND (@ownerIds IS NULL OR ownerId IN (SELECT value FROM json_each(@ownerIds)))`;

const valuesFor = (orgId, lead, { ownerIds } = {}) => ({
  ...contactKeysOf(lead),
  orgId,
  ownerIds: ownerIds && JSON.stringify(ownerIds),
});

/** The stored rows with this lead's name and its email or phone, newest first. */
export const sameLeads = (db, orgId, lead, reach) =>
  sql(db, withContact(`nameKey = @nameKey AND ${IN_REACH}`))
    .all(valuesFor(orgId, lead, reach))
    .filter((row) => sharesContact(db, row, lead));

/**
 * The newest of `sameLeads`. A lead with no email or phone is the same as another with neither,
 * when their names and companies match. `reach.ownerIds` limits the search.
 */
export function findSameLead(db, orgId, lead, reach) {
  if (lead.phone || lead.email) return sameLeads(db, orgId, lead, reach)[0];
  return sql(
    db,
    `SELECT * FROM leads INDEXED BY leadsWithoutContact
     WHERE searchText = ? AND phoneKey IS NULL AND emailKey IS NULL AND ${IN_REACH}
     ORDER BY seq DESC`,
  ).get(searchTextOf(lead), valuesFor(orgId, lead, reach));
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
