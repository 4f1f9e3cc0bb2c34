import LeadFormScreen from './LeadFormScreen.js';
import LeadListScreen from './LeadListScreen.js';
import LeadScreen from './LeadScreen.js';
import UnsentLeadsScreen from './UnsentLeadsScreen.js';

export const leadRoutes = [
  { name: 'Lead', path: 'leads/:id', getComponent: () => LeadScreen },
  { name: 'LeadForm', path: 'lead-form/:id?', getComponent: () => LeadFormScreen },
  { name: 'LeadList', path: 'lead-list', getComponent: () => LeadListScreen },
  { name: 'UnsentLeads', path: 'unsent-leads', getComponent: () => UnsentLeadsScreen },
];
