import LeadFormScreen from './LeadFormScreen.js';

export const leadRoutes = [{ name: 'LeadForm', path: 'lead-form', component: LeadFormScreen }];
