import { LANGUAGES } from '@punchline/rules/languages';
import en from '@punchline/rules/locales/en.json';
import es from '@punchline/rules/locales/es.json';
import hi from '@punchline/rules/locales/hi.json';
import accounts from './accounts/index.js';
import clock from './clock/index.js';
import common from './common/index.js';
import leads from './leads/index.js';
import notifications from './notifications/index.js';
import people from './people/index.js';
import reports from './reports/index.js';

const namespaces = {
  validation: { en, es, hi },
  accounts,
  clock,
  common,
  leads,
  notifications,
  people,
  reports,
};

const messagesIn = (language) =>
  Object.fromEntries(
    Object.entries(namespaces).map(([name, messages]) => [name, messages[language]]),
  );

export const resources = Object.fromEntries(
  LANGUAGES.map((language) => [language, messagesIn(language)]),
);
