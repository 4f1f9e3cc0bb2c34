import { MINUTE, SECOND } from '@punchline/rules/time';
import { buildReport } from './buildReport.js';
import { createReportThread } from './thread.js';

export const createInlineRunner = (db) => ({
  run: (report, job) => buildReport(db, report, job),
});

/**
 * Runs reports in other threads, so that they never hold up a clock-in. A file can take seconds and
 * much memory, so files have a thread of their own, which soon gives that memory back.
 */
export function createWorkerRunner(databasePath) {
  const forScreens = createReportThread(databasePath, 30 * MINUTE);
  const forFiles = createReportThread(databasePath, 10 * SECOND);
  return {
    run: (report, job) => (report.render ? forFiles : forScreens).run({ ...job, url: report.url }),
    close: () => Promise.all([forScreens.stop(), forFiles.stop()]),
  };
}
