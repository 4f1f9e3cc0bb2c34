import { randomUUID } from 'node:crypto';
import { TIME_RULES } from '@punchline/rules/attendance/timeRules';
import { toIso } from '@punchline/rules/time';
import { loadCalendar } from '../calendar/calendar.js';
import { effectiveDate, reshapingDays } from '../calendar/changes.js';
import { valuesFrom } from '../calendar/timelines.js';
import { keepEarlierAllowances } from '../leave/allowances.js';
import { addDefaultStatuses } from '../statuses/service.js';
import { auditSetting } from './audit.js';
import {
  findOrganisation,
  insertOrganisation,
  storeOrganisation,
  storeTimeRule,
  timeRuleHistory,
} from './queries.js';
import { requireTimeZone } from './regions.js';

export function createOrganisation(context, fields, language) {
  requireTimeZone(fields.timeZone, 'organisation.timeZone');
  const id = randomUUID();
  insertOrganisation(context.db, { ...fields, id, createdAt: context.clock() });
  addDefaultStatuses(context, id, language);
  return id;
}

export function readOrganisation({ db, clock }, orgId) {
  const organisation = findOrganisation(db, orgId);
  return {
    ...organisation,
    createdAt: toIso(organisation.createdAt),
    utcOffsets: loadCalendar(db, orgId, clock()).offsets,
  };
}

/** Each setting that would differ. A time rule is compared on every day from `fromDate` on. */
function listChanges(db, organisation, fields, fromDate) {
  const history = timeRuleHistory(db, organisation.id);
  return Object.entries(fields).flatMap(([name, value]) => {
    const held = valuesFrom(history.get(name), fromDate, organisation[name]);
    const earlier = held.find((other) => other !== value);
    if (earlier === undefined) return [];
    return { name, earlier, value, fromDate: TIME_RULES.includes(name) ? fromDate : null };
  });
}

export function updateOrganisation(context, actor, { effectiveFrom, ...fields }) {
  const { db } = context;
  const { orgId } = actor;
  const from = effectiveDate(context, orgId, effectiveFrom);
  const organisation = findOrganisation(db, orgId);
  const changes = listChanges(db, organisation, fields, from);

  function store() {
    for (const change of changes) {
      if (change.name === 'timeZone') requireTimeZone(change.value, 'timeZone');
      if (change.name === 'annualLeaveDays') keepEarlierAllowances(context, orgId);
      if (change.fromDate) storeTimeRule(db, { ...change, orgId });
      auditSetting(context, actor, change);
    }
    storeOrganisation(db, { ...organisation, ...fields });
  }

  if (changes.length) reshapingDays(context, { orgId, from }, store);
  return readOrganisation(context, orgId);
}
