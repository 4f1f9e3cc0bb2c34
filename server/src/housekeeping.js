import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, HOUR } from '@punchline/rules/time';
import { clearExpiredAccountData } from './accounts/cleanUp.js';
import { sql } from './db/sql.js';

const NOTIFICATION_LIFETIME = 90 * DAY;

export function clearOldRecords(context) {
  clearExpiredAccountData(context);
  sql(
    context.db,
    'DELETE FROM notifications WHERE userId IN (SELECT id FROM users) AND at < ?',
  ).run(context.clock() - NOTIFICATION_LIFETIME);
}

/** Runs each job now and then hourly. Settles once the server is stopping and no job is under way. */
export async function startHourlyWork(context, jobs) {
  const { stopping, log } = context;
  while (!stopping.aborted) {
    for (const job of jobs) {
      try {
        await job(context);
      } catch (error) {
        log.error({ job: job.name, stack: error.stack }, 'hourly work failed');
      }
    }
    await Promise.allSettled([sleep(HOUR, null, { signal: stopping })]);
  }
}
