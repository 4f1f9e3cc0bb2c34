import DeleteAccountScreen from './DeleteAccountScreen.js';
import LanguageScreen from './LanguageScreen.js';
import ProfileScreen from './ProfileScreen.js';

export const profileRoutes = [
  { name: 'Profile', path: 'account', getComponent: () => ProfileScreen },
  {
    name: 'Language',
    path: 'language',
    getComponent: () => LanguageScreen,
    menu: { section: 'general', icon: 'language-outline', label: 'accounts:language.title' },
  },
  { name: 'DeleteAccount', path: 'account/delete', getComponent: () => DeleteAccountScreen },
];
