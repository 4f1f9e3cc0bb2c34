import path from 'node:path';
import { spawnServer, temporaryFolder } from '@punchline/dev/testing/serverProcess.js';
import { readSettings } from '../../src/settings.js';

/** An empty place for a production server, whose processes end with the test. */
export function siteFor(test, overrides) {
  const folder = temporaryFolder();
  const environment = {
    DATABASE_PATH: path.join(folder, 'punchline.db'),
    RATE_LIMIT_PER_MINUTE: '1000000',
    ...overrides,
  };
  async function start() {
    const server = await spawnServer(environment);
    test.after(() => server.stop('SIGKILL'));
    return server;
  }
  return { folder, environment, settings: readSettings(environment), start };
}

export async function readAll(client, route, cursor = '') {
  const { items, nextCursor } = await client.get(`${route}?limit=200&cursor=${cursor}`);
  return nextCursor ? [...items, ...(await readAll(client, route, nextCursor))] : items;
}
