import { useWholeList } from './reads.js';
import { useWrite } from './useWrite.js';

const PEOPLE = ['people.changed'];

/** Everyone in the signed-in person's scope, deactivated people included. */
export const usePeople = () => useWholeList('/users', { live: PEOPLE });

export const useTeams = () => useWholeList('/teams', { live: PEOPLE });

export const useCreateTeam = (options) =>
  useWrite({ request: (api, team) => api.post('/teams', team), changes: PEOPLE, ...options });

export const useCreateInvite = (options) =>
  useWrite({ request: (api, invite) => api.post('/invites', invite), changes: PEOPLE, ...options });
