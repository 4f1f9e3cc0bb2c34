import { toIso } from '@punchline/rules/time';
import { NEWEST, positionOf, toPage } from '../http/paging.js';
import { storedText } from '../storedText.js';
import { requireLead } from './access.js';
import { activitiesBefore, addActivity, findActivity, findActivityOf } from './activities.js';
import { announce, noticeTo } from './notices.js';

function describeValue(field, value, t) {
  if (value === null || value === '') return t('leads:timeline.empty');
  if (field === 'source') return t(`leads:sources.${value}`);
  return field === 'value' ? t('leads:timeline.amount', { value }) : value;
}

function describeChange({ field, ...values }, t) {
  const shown = Object.values(values).map((value) => describeValue(field, value, t));
  return `${t(`leads:fields.${field}`)}: ${shown.join(' → ')}`;
}

function presentActivity({ id, leadId, userId, userName, type, textKey, params, at }, t) {
  const { changes = [], text: note, outcome = null, ...values } = JSON.parse(params);
  const text = [
    textKey && storedText(t, textKey, values),
    note,
    ...changes.map((one) => describeChange(one, t)),
  ]
    .filter(Boolean)
    .join('\n');
  return { id, leadId, userId, userName, type, text, changes, outcome, at: toIso(at) };
}

export function listActivities({ db }, actor, leadId, { limit, cursor }, t) {
  const { id } = requireLead(db, actor, leadId);
  return toPage(activitiesBefore(db, id, positionOf(cursor, [NEWEST, NEWEST]), limit + 1), {
    limit,
    keyOf: (row) => [row.at, row.seq],
    present: (row) => presentActivity(row, t),
  });
}

export const findNote = (db, { leadId, id }, t) =>
  presentActivity(findActivityOf(db, leadId, id), t);

/** A note with an `outcome` is the record of a call. */
export const addNote = (context, actor, leadId, { text, outcome }, t) =>
  context.transaction(() => {
    const lead = requireLead(context.db, actor, leadId);
    const seq = addActivity(context, {
      leadId: lead.id,
      userId: actor.id,
      type: 'note',
      key: outcome && `leads:timeline.calls.${outcome}`,
      params: { text, outcome },
      // A manager's "please call her" is not contact.
      isContact: Boolean(outcome) || actor.id === lead.ownerId,
    });
    announce(context, actor, [lead], [noticeTo(lead.ownerId, 'noted', [lead])]);
    return presentActivity(findActivity(context.db, seq), t);
  });
