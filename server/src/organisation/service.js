import { randomUUID } from 'node:crypto';
import { toIso } from '@punchline/rules/time';
import { offsetsAround, requireTimeZone } from '../calendar/zones.js';
import { addDefaultStatuses } from '../statuses/service.js';
import { findOrganisation, insertOrganisation } from './queries.js';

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
    utcOffsets: offsetsAround(organisation.timeZone, clock()),
  };
}
