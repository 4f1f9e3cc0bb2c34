// Forked by a test, since the server cannot run inside Jest's React Native environment.
import { startMemoryServer } from '@punchline/dev/server/memoryServer.js';
import { SIGNED_OUT_LINKS, sampleWithLinks } from '../../../e2e/support/screens.js';

const server = await startMemoryServer();
const { admin, people, links } = await sampleWithLinks(server);

process.on('disconnect', () => process.exit());
process.send({
  url: server.url,
  now: server.clock(),
  people: [admin, ...Object.values(people)],
  links,
  signedOutLinks: SIGNED_OUT_LINKS,
});
