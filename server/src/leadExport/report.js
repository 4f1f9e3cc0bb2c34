import { LEAD_SOURCES } from '@punchline/rules/leads';
import { fromMilli, writeMoney } from '@punchline/rules/money';
import { toIso } from '@punchline/rules/time';
import { translatorFor } from '../i18n.js';
import { filteredLeads } from '../leads/list.js';
import { spreadsheetReport } from '../reports/spreadsheet.js';
import { peopleInScope } from '../scope.js';
import { statusesOf } from '../statuses/queries.js';
import { findUsers } from '../users/queries.js';

const STORED = `leads.name, company, phone, email, source, valueMilli, statusId, ownerId, notes,
  createdAt, closedAt, lostReason`;

const byId = (records, valueOf) => new Map(records.map((record) => [record.id, valueOf(record)]));

/** The importer takes one apostrophe off what looks like a formula, so a typed one gets another. */
const keepApostrophe = (cell) => (/^'+[=+\-@＝＋－＠]/.test(cell) ? `'${cell}` : cell);

/** How each column is filled. The importer knows every one of their headings. */
function columnsFor(db, actor, format, t) {
  const statuses = statusesOf(db, actor.orgId);
  const sources = new Map(LEAD_SOURCES.map((source) => [source, t(`leads:sources.${source}`)]));
  const statusNames = byId(statuses, (status) => status.name);
  const kinds = byId(statuses, (status) => t(`imports:kinds.${status.kind}`));
  const owners = byId(findUsers(db, peopleInScope(db, actor)), (person) => person.name);
  const amount = (value) => (format === 'csv' && value !== null ? writeMoney(value) : value);
  return {
    name: (lead) => lead.name,
    company: (lead) => lead.company,
    phone: (lead) => lead.phone,
    email: (lead) => lead.email,
    source: (lead) => sources.get(lead.source),
    value: (lead) => amount(fromMilli(lead.valueMilli)),
    status: (lead) => statusNames.get(lead.statusId),
    outcome: (lead) => kinds.get(lead.statusId),
    owner: (lead) => owners.get(lead.ownerId),
    notes: (lead) => lead.notes,
    createdAt: (lead) => toIso(lead.createdAt),
    closedAt: (lead) => toIso(lead.closedAt),
    lostReason: (lead) => lead.lostReason,
  };
}

// Leads come oldest first, so that importing the file rebuilds the list in the same order.
function* rowsOf(db, { actor, filters, format }, now, t) {
  const columns = columnsFor(db, actor, format, t);
  const cells = Object.values(columns);
  const written = format === 'csv' ? keepApostrophe : (cell) => cell;
  yield Object.keys(columns).map((field) => t(`imports:fields.${field}`));
  for (const lead of filteredLeads(db, actor, { ...filters, now }, STORED))
    yield cells.map((cellOf) => written(cellOf(lead)));
}

function sheetsOf(db, query, now) {
  const t = translatorFor(query.language);
  return [{ name: t('imports:sheetName'), rows: rowsOf(db, query, now, t) }];
}

export default spreadsheetReport(import.meta.url, sheetsOf);
