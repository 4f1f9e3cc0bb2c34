const OWN = 'orgId = @orgId';
const within = (column, table) => `${column} IN (SELECT id FROM ${table} WHERE ${OWN})`;
const OF_ITS_PEOPLE = within('userId', 'users');

/**
 * What an organisation's download holds: which rows of each table, and the columns kept `secret`.
 * The reasons for leave appear in no export, and the audit log repeats some of them.
 */
export const ORGANISATION_TABLES = {
  accounts: { rows: `id IN (SELECT authId FROM users WHERE ${OWN})`, secret: ['passwordHash'] },
  announcements: { rows: OWN },
  attentionSettings: { rows: OWN },
  auditEntries: { rows: OWN, secret: ['reason'] },
  clockCorrections: { rows: OF_ITS_PEOPLE },
  clockEvents: { rows: OF_ITS_PEOPLE },
  correctionRequests: { rows: OF_ITS_PEOPLE },
  earlierAllowances: { rows: OWN },
  holidays: { rows: OWN },
  inactivePeriods: { rows: OF_ITS_PEOPLE },
  invites: { rows: OWN, secret: ['code'] },
  leadActivities: { rows: within('leadId', 'leads') },
  leadForms: { rows: OWN },
  leadImports: { rows: OWN },
  leads: { rows: OWN, secret: ['searchText', 'nameKey', 'phoneKey', 'emailKey'] },
  leaveAdjustments: { rows: OF_ITS_PEOPLE },
  leavePolicies: { rows: OWN },
  leaveRequests: { rows: OWN, secret: ['reason', 'reviewNote'] },
  leaveRevocations: { rows: within('requestId', 'leaveRequests'), secret: ['reason'] },
  monthLocks: { rows: OWN },
  organisations: { rows: 'id = @orgId' },
  personalAllowances: { rows: OF_ITS_PEOPLE },
  reminders: { rows: OF_ITS_PEOPLE },
  scheduleAssignments: {
    rows: `holderId = @orgId OR ${within('holderId', 'teams')} OR ${within('holderId', 'users')}`,
  },
  scheduleVersions: { rows: within('scheduleId', 'schedules') },
  schedules: { rows: OWN },
  statuses: { rows: OWN },
  teamHistory: { rows: OF_ITS_PEOPLE },
  teams: { rows: OWN },
  timeRuleHistory: { rows: OWN },
  users: { rows: OWN },
  workplaces: { rows: OWN },
};
