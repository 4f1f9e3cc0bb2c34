import pino from 'pino';
import { createSharedCommits } from './db/sharedCommits.js';
import { createTransactions } from './db/transactions.js';
import { createLiveHub } from './live/hub.js';

/** What every service is handed first. Background work ends when `stopping` is aborted. */
export function createContext({ db, clock, mailer, reports, settings }) {
  const shutdown = new AbortController();
  const { transaction, afterCommit } = createTransactions(db);
  return {
    db,
    clock,
    mailer,
    settings,
    log: pino({ level: settings.logLevel, base: null }),
    live: createLiveHub(),
    runReport: (report, query, options) => reports.run(report, { query, now: clock(), ...options }),
    stopping: shutdown.signal,
    stop: () => shutdown.abort(),
    transaction,
    sharedTransaction: createSharedCommits(db, transaction),
    afterCommit,
  };
}
