import { ADMINS, MANAGERS } from '@punchline/rules/roles';
import AlreadySignedInScreen from './AlreadySignedInScreen.js';
import InviteScreen from './InviteScreen.js';
import PeopleScreen from './PeopleScreen.js';
import PersonScreen from './PersonScreen.js';
import TeamScreen from './TeamScreen.js';
import TeamsScreen from './TeamsScreen.js';

export const peopleRoutes = [
  {
    name: 'People',
    path: 'people',
    getComponent: () => PeopleScreen,
    roles: MANAGERS,
    menu: { section: 'people', icon: 'id-card-outline', label: 'people:list.title' },
  },
  { name: 'Person', path: 'people/:id', getComponent: () => PersonScreen, roles: MANAGERS },
  {
    name: 'Teams',
    path: 'teams',
    getComponent: () => TeamsScreen,
    roles: ADMINS,
    menu: { section: 'people', icon: 'people-outline', label: 'people:teams.title' },
  },
  { name: 'Team', path: 'teams/:id', getComponent: () => TeamScreen, roles: ADMINS },
  {
    name: 'Invite',
    path: 'invite',
    getComponent: () => InviteScreen,
    roles: ADMINS,
    menu: { section: 'people', icon: 'person-add-outline', label: 'people:invite.title' },
  },
  { name: 'AlreadySignedIn', path: 'join', getComponent: () => AlreadySignedInScreen },
];
