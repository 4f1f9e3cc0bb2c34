import { ADMINS } from '@punchline/rules/roles';
import AuditLogScreen from './AuditLogScreen.js';

export const auditRoutes = [
  {
    name: 'AuditLog',
    path: 'audit-log',
    getComponent: () => AuditLogScreen,
    roles: ADMINS,
    menu: { section: 'organisation', icon: 'document-text-outline', label: 'audit:title' },
  },
];
