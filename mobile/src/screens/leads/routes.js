import LeadFormScreen from './LeadFormScreen.js';
import LeadListScreen from './LeadListScreen.js';
import LeadScreen from './LeadScreen.js';
import UnsentLeadsScreen from './UnsentLeadsScreen.js';

export const leadRoutes = [
  { name: 'Lead', path: 'leads/:id', component: LeadScreen },
  { name: 'LeadForm', path: 'lead-form/:id?', component: LeadFormScreen },
  { name: 'LeadList', path: 'lead-list', component: LeadListScreen },
  { name: 'UnsentLeads', path: 'unsent-leads', component: UnsentLeadsScreen },
];
