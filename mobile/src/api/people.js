import { useResource, useWholeList } from './reads.js';
import { useWrite } from './useWrite.js';

const PEOPLE = ['people.changed'];
const CHECKLIST = ['checklist.changed'];

const usePeopleWrite = (request, options) => useWrite({ request, changes: PEOPLE, ...options });

/** Everyone in the signed-in person's scope, deactivated people included. */
export const usePeople = () => useWholeList('/users', { live: PEOPLE });

export const usePerson = (id) => useResource(`/users/${id}`, { live: [...PEOPLE, 'lead.updated'] });

export const useUpdatePerson = (options) =>
  usePeopleWrite((api, { id, ...changes }) => api.patch(`/users/${id}`, changes), options);

export const useTeams = () => useWholeList('/teams', { live: PEOPLE });

export const useTeam = (id) => useResource(`/teams/${id}`, { live: PEOPLE });

/** Changes the team with this `id`, or adds one when there is none. */
export const useSaveTeam = (id, options) =>
  usePeopleWrite(
    (api, team) => (id ? api.patch(`/teams/${id}`, team) : api.post('/teams', team)),
    options,
  );

export const useDeleteTeam = (options) =>
  usePeopleWrite((api, id) => api.delete(`/teams/${id}`), options);

export const useChecklist = () =>
  useResource('/checklist', { live: [...CHECKLIST, 'invite.changed', 'lead.updated'] });

export const useTickChecklist = () =>
  useWrite({ request: (api, steps) => api.patch('/checklist', steps), changes: CHECKLIST });
