import { LANGUAGES } from '@punchline/rules/languages';
import en from '@punchline/rules/locales/en.json';
import es from '@punchline/rules/locales/es.json';
import hi from '@punchline/rules/locales/hi.json';
import accounts from './accounts/index.js';
import announcements from './announcements/index.js';
import attendance from './attendance/index.js';
import attention from './attention/index.js';
import audit from './audit/index.js';
import backups from './backups/index.js';
import clock from './clock/index.js';
import common from './common/index.js';
import corrections from './corrections/index.js';
import imports from './imports/index.js';
import leadForms from './leadForms/index.js';
import leadReports from './leadReports/index.js';
import leads from './leads/index.js';
import leave from './leave/index.js';
import notifications from './notifications/index.js';
import organisation from './organisation/index.js';
import outbox from './outbox/index.js';
import payroll from './payroll/index.js';
import people from './people/index.js';
import reminders from './reminders/index.js';
import reports from './reports/index.js';
import schedules from './schedules/index.js';
import statuses from './statuses/index.js';

const namespaces = {
  validation: { en, es, hi },
  accounts,
  announcements,
  attendance,
  attention,
  audit,
  backups,
  clock,
  common,
  corrections,
  imports,
  leadForms,
  leadReports,
  leads,
  leave,
  notifications,
  organisation,
  outbox,
  payroll,
  people,
  reminders,
  reports,
  schedules,
  statuses,
};

const messagesIn = (language) =>
  Object.fromEntries(
    Object.entries(namespaces).map(([name, messages]) => [name, messages[language]]),
  );

export const resources = Object.fromEntries(
  LANGUAGES.map((language) => [language, messagesIn(language)]),
);
