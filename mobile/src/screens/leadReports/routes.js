import { MANAGERS } from '@punchline/rules/roles';
import ScorecardScreen from './ScorecardScreen.js';

export const leadReportRoutes = [
  {
    name: 'Scorecard',
    path: 'scorecard',
    getComponent: () => ScorecardScreen,
    roles: MANAGERS,
    menu: { section: 'people', icon: 'ribbon-outline', label: 'leadReports:scorecard.title' },
  },
];
