import { backUpIfDue } from './backups/service.js';
import { createServer } from './createServer.js';
import { claimDatabase } from './db/claim.js';
import { openDatabase } from './db/open.js';
import { freeReserve, keepReserve } from './db/reserve.js';
import { clearOldRecords, startHourlyWork } from './housekeeping.js';
import { createMailer } from './mail/mailer.js';
import { createWorkerRunner } from './reports/runners.js';

/** Runs the server on its real parts: a database file, the system clock, SMTP and a worker. */
export async function startServer(settings, clock = Date.now) {
  const releaseDatabase = claimDatabase(settings.databasePath);
  freeReserve(settings);
  const db = await openDatabase(settings);
  const mailer = createMailer(settings);
  const reports = createWorkerRunner(settings.databasePath);
  const server = createServer({ db, clock, mailer, reports, settings });
  const url = await server.listen();
  const hourlyWork = startHourlyWork(server.context, [backUpIfDue, clearOldRecords, keepReserve]);
  return {
    url,
    context: server.context,
    async stop() {
      await server.close();
      await hourlyWork;
      await reports.close();
      db.close();
      releaseDatabase();
    },
  };
}
