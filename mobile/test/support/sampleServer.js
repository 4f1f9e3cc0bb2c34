// Forked by a test, since the server cannot run inside Jest's React Native environment.
import { startMemoryServer } from '@punchline/dev/server/memoryServer.js';
import { SIGNED_OUT_LINKS, tourOfSample } from '../../../e2e/support/screens.js';

const server = await startMemoryServer();
const { people, links } = await tourOfSample(server, 'admin');

process.on('disconnect', () => process.exit());
process.send({
  url: server.url,
  now: server.clock(),
  people: Object.values(people),
  links,
  signedOutLinks: SIGNED_OUT_LINKS,
});
