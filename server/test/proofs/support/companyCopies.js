import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { createClock } from '@punchline/dev/server/clock.js';
import { MONDAY_BEFORE_WORK } from '@punchline/dev/server/memoryServer.js';
import { reads } from '@punchline/dev/testing/routes/index.js';
import { castCompany, createScene } from '@punchline/dev/testing/routes/scene.js';
import { temporaryFolder } from '@punchline/dev/testing/serverProcess.js';
import { serverFor } from '@punchline/dev/testing/serverTest.js';
import { startServer } from '../../../src/startServer.js';
import { siteFor } from '../../operations/support.js';

/**
 * Sets up a company with what every read needs. `copyFor(test)` starts a server on a copy of it, so
 * that what one test stores cannot stand in the way of the next.
 */
export async function prepareCompany(test, postbox) {
  const { environment } = postbox;
  const folder = temporaryFolder();
  const clock = createClock(MONDAY_BEFORE_WORK);
  // Reads go through the real report worker, where a refusal has a thread to cross.
  const original = await startServer(
    siteFor(test, { ...environment, LOG_LEVEL: 'error', PORT: '0' }).settings,
    clock,
  );
  test.after(original.stop);
  const { db } = original.context;
  const [cast] = await castCompany(original, 'Harbour');
  const scene = createScene({ url: original.url, clock, postbox }, cast);
  const readCalls = new Map();
  for (const read of reads) readCalls.set(read, await read.prepare(scene));

  async function copyFor(subtest) {
    const DATABASE_PATH = path.join(folder, `${randomUUID()}.db`);
    writeFileSync(DATABASE_PATH, db.serialize());
    const server = await serverFor(subtest, { environment: { ...environment, DATABASE_PATH } });
    server.db.pragma('synchronous = OFF');
    server.db.pragma('journal_mode = MEMORY');
    return { db: server.db, scene: createScene({ ...server, postbox }, cast) };
  }

  return { db, scene, readCalls, copyFor };
}
