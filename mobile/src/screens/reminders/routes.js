import RemindersScreen from './RemindersScreen.js';

export const reminderRoutes = [
  {
    name: 'Reminders',
    path: 'reminders',
    getComponent: () => RemindersScreen,
    menu: { section: 'leads', icon: 'alarm-outline', label: 'reminders:title' },
  },
];
