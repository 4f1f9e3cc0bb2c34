import { usePagedList, useResource } from './reads.js';
import { useWrite } from './useWrite.js';

const INVITES = ['invite.changed'];

const useInviteWrite = (request, options) => useWrite({ request, changes: INVITES, ...options });

export const useOpenInvites = () =>
  usePagedList('/invites', { params: { state: 'open' }, live: [...INVITES, 'people.changed'] });

export const useInvite = (id) => useResource(`/invites/${id}`, { live: ['people.changed'] });

export const useCreateInvite = (options) =>
  useInviteWrite((api, invite) => api.post('/invites', invite), options);

export const useMailInvite = (id, options) =>
  useInviteWrite((api, recipient) => api.post(`/invites/${id}/mail`, recipient), options);

export const useRevokeInvite = (options) =>
  useInviteWrite((api, id) => api.delete(`/invites/${id}`), options);
