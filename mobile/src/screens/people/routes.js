import { ADMINS } from '@punchline/rules/schemas/people';
import InviteScreen from './InviteScreen.js';
import TeamsScreen from './TeamsScreen.js';

export const peopleRoutes = [
  {
    name: 'Teams',
    path: 'teams',
    component: TeamsScreen,
    roles: ADMINS,
    menu: { section: 'people', icon: 'git-network-outline', label: 'people:teams.title' },
  },
  {
    name: 'Invite',
    path: 'invite',
    component: InviteScreen,
    roles: ADMINS,
    menu: { section: 'people', icon: 'person-add-outline', label: 'people:invite.title' },
  },
];
