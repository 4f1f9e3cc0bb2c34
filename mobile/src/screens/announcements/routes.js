import { ADMINS } from '@punchline/rules/roles';
import AnnouncementFormScreen from './AnnouncementFormScreen.js';
import AnnouncementScreen from './AnnouncementScreen.js';
import AnnouncementsScreen from './AnnouncementsScreen.js';

export const announcementRoutes = [
  {
    name: 'Announcements',
    path: 'announcements',
    getComponent: () => AnnouncementsScreen,
    menu: { section: 'general', icon: 'megaphone-outline', label: 'announcements:title' },
  },
  { name: 'Announcement', path: 'announcements/:id', getComponent: () => AnnouncementScreen },
  {
    name: 'AnnouncementForm',
    path: 'announcement-form',
    getComponent: () => AnnouncementFormScreen,
    roles: ADMINS,
  },
];
