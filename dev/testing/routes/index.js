import { accountExamples } from './accounts.js';
import { clockExamples } from './clock.js';
import { followUpExamples } from './followUps.js';
import { importExamples } from './imports.js';
import { leadExamples } from './leads.js';
import { leaveExamples } from './leave.js';
import { noticeExamples } from './notices.js';
import { organisationExamples } from './organisation.js';
import { payrollExamples } from './payroll.js';
import { peopleExamples } from './people.js';
import { routingExamples } from './routing.js';

/** At least one valid call for every route. The server's proofs and the benchmark all run these. */
export const examples = [
  ...accountExamples,
  ...peopleExamples,
  ...organisationExamples,
  ...leadExamples,
  ...followUpExamples,
  ...routingExamples,
  ...importExamples,
  ...clockExamples,
  ...leaveExamples,
  ...payrollExamples,
  ...noticeExamples,
];

export const reads = examples.filter(({ method }) => method === 'GET');
export const writes = examples.filter(({ method }) => method !== 'GET');
