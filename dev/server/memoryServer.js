import { createServer } from '@punchline/server/createServer';
import { openDatabase } from '@punchline/server/db/open';
import { createMailer } from '@punchline/server/mail/mailer';
import { createInlineRunner } from '@punchline/server/reports/runners';
import { readSettings } from '@punchline/server/settings';
import { createClock } from './clock.js';
import { createFaults } from './faults.js';

export const MONDAY_BEFORE_WORK = '2027-03-01T08:00:00Z';

/** The real server on an in-memory database, with a clock to set and fault switches in front. */
export async function startMemoryServer({ now = MONDAY_BEFORE_WORK, running, environment } = {}) {
  const settings = readSettings({
    PORT: '0',
    DATABASE_PATH: ':memory:',
    SIGNUP: 'open',
    RATE_LIMIT_PER_MINUTE: '1000000',
    LOG_LEVEL: 'error',
    ...environment,
  });
  const db = await openDatabase(settings);
  const clock = createClock(now, { running });
  const faults = createFaults();
  const server = createServer({
    db,
    clock,
    settings,
    mailer: createMailer(settings),
    reports: createInlineRunner(db),
    middleware: [faults.middleware],
  });
  return {
    url: await server.listen(),
    context: server.context,
    db,
    clock,
    faults,
    stop: () => server.close(0),
  };
}
