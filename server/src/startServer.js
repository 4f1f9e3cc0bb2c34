import { createServer } from './createServer.js';
import { openDatabase } from './db/open.js';
import { createMailer } from './mail/mailer.js';
import { createWorkerRunner } from './reports/runners.js';

/** Runs the server on its real parts: a database file, the system clock, SMTP and a worker. */
export async function startServer(settings) {
  const db = await openDatabase(settings);
  const mailer = createMailer(settings);
  const reports = createWorkerRunner(settings.databasePath);
  const server = createServer({ db, clock: Date.now, mailer, reports, settings });
  return {
    url: await server.listen(),
    context: server.context,
    async stop() {
      await server.close();
      await reports.close();
      db.close();
    },
  };
}
