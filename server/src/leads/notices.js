import { groupRows } from '../db/groupRows.js';
import { publish } from '../notifications/publish.js';
import { viewersOf } from '../scope.js';

/** One notice, however many leads it is about. For several, it opens the person's own list. */
export function noticeTo(userId, name, leads, params) {
  const [{ id: refId, name: lead }] = leads;
  const notice = { to: [userId], kind: 'lead', refId };
  if (leads.length === 1)
    return { ...notice, key: `leads:notices.${name}`, params: { ...params, lead } };
  const open = { screen: 'LeadList', params: { ownerId: userId } };
  return {
    ...notice,
    key: `leads:notices.${name}Many`,
    params: { ...params, total: leads.length, open },
  };
}

const noticesToOwners = (name, leads, params) =>
  [...groupRows(leads, 'ownerId')].map(([ownerId, group]) =>
    noticeTo(ownerId, name, group, params),
  );

export const statusNotices = (leads, status) =>
  noticesToOwners('moved', leads, { status: status.name });

/** The `leads` are as they were before they went to `owner`. */
export const ownerNotices = (leads, owner) => [
  ...noticesToOwners('handedOn', leads, { owner: owner.name }),
  noticeTo(owner.id, 'assigned', leads),
];

/** Sends one frame to everyone who sees these leads' owners, and the notices to their readers. */
export function announce(context, actor, leads, notices = []) {
  if (leads.length === 0) return;
  const owners = new Set(leads.map((lead) => lead.ownerId));
  const isOneLead = leads.every(({ id }) => id === leads[0].id);
  publish(context, {
    event: 'lead.updated',
    refId: isOneLead ? leads[0].id : null,
    actorId: actor.id,
    viewers: [...owners].flatMap((ownerId) => viewersOf(context.db, ownerId)),
    notices: notices.map((notice) => ({
      ...notice,
      params: { ...notice.params, actor: actor.name },
    })),
  });
}
