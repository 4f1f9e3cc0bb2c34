import { addActivity } from '../leads/activities.js';
import { sameLeads } from '../leads/duplicates.js';
import { changeOwner } from '../leads/moves.js';
import { announce, noticeTo } from '../leads/notices.js';
import { differences, storeLeads } from '../leads/store.js';
import { awayAmong } from '../routing/presence.js';
import { chooseOwner, recordRouting } from '../routing/service.js';
import { viewersOf } from '../scope.js';
import { statusesOf } from '../statuses/queries.js';
import { findUser } from '../users/queries.js';
import { countEnquiry } from './queries.js';
import { announceForm } from './service.js';

const visitorTo = ({ orgId }) => ({ id: null, orgId });

function addLead(context, form, enquiry, statusId) {
  const routing = chooseOwner(context, form);
  const ownerId = routing.owner.id;
  const leads = storeLeads(
    context,
    [{ ...enquiry, orgId: form.orgId, source: 'web', statusId, ownerId, createdBy: null }],
    { key: 'leadForms:timeline.received', params: { form: form.name } },
  );
  recordRouting(context, leads[0].id, routing);
  announce(context, visitorTo(form), leads, [noticeTo(ownerId, 'enquired', leads)]);
}

function addRepeat(context, form, { company, phone, email, notes }, lead) {
  const { db } = context;
  const visitor = visitorTo(form);
  // Anyone can type a customer's name, so new details are noted and never written over the lead's.
  const changes = differences(lead, { company, phone, email }).map(({ field, to }) => ({
    field,
    to,
  }));
  addActivity(context, {
    leadId: lead.id,
    userId: null,
    type: 'note',
    key: 'leadForms:timeline.repeated',
    params: { form: form.name, text: notes, changes },
  });

  let owner = findUser(db, lead.ownerId);
  if (!owner.active) {
    const routing = chooseOwner(context, form);
    owner = routing.owner;
    changeOwner(context, visitor, [lead], owner);
    recordRouting(context, lead.id, routing);
  }
  const notices = [noticeTo(owner.id, 'enquiredAgain', [lead])];
  if (awayAmong(context, form.orgId, [owner.id]).length > 0) {
    const to = viewersOf(db, owner.id).filter((id) => id !== owner.id);
    notices.push({ ...noticeTo(owner.id, 'enquiredWhileAway', [lead], { owner: owner.name }), to });
  }
  announce(context, visitor, [lead, { ...lead, ownerId: owner.id }], notices);
}

/** Makes a routed lead of a checked enquiry, or a note on the open lead that it repeats. */
export const receiveEnquiry = (context, form, enquiry) =>
  context.transaction(() => {
    const { db } = context;
    const openIds = statusesOf(db, form.orgId)
      .filter(({ kind }) => kind === 'open')
      .map(({ id }) => id);
    const earlier = sameLeads(db, form.orgId, enquiry).find(({ statusId }) =>
      openIds.includes(statusId),
    );
    if (earlier) addRepeat(context, form, enquiry, earlier);
    else addLead(context, form, enquiry, openIds[0]);
    countEnquiry(db, form.id);
    announceForm(context, form);
  });
