import { startMemoryServer } from '../server/memoryServer.js';
import { createApiClient } from './client.js';
import { staffCompany } from './company.js';

/** A server that lasts for one node:test `test`, with a `guest` client that has no token. */
export async function serverFor(test, options) {
  const server = await startMemoryServer(options);
  test.after(server.stop);
  return { ...server, guest: createApiClient(server.url) };
}

/** The same, with a staffed company on it. */
export async function companyFor(test, options) {
  const server = await serverFor(test, options);
  return { ...server, ...(await staffCompany(server, options)) };
}
