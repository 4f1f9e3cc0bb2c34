import { once } from 'node:events';
import { SECOND } from '@punchline/rules/time';
import { StartupError } from '../settings.js';

export async function listen(httpServer, { host, port }) {
  await once(httpServer.listen({ host, port, backlog: 2048 }), 'listening').catch((error) => {
    const cause = error.code === 'EADDRINUSE' ? 'another program is using it' : error.message;
    throw new StartupError(`Cannot listen on ${host} port ${port}: ${cause}. Check HOST and PORT.`);
  });
  return `http://${host}:${httpServer.address().port}`;
}

/** Takes no new connections, and lets the requests under way finish. */
export async function drain(httpServer, timeToFinish = 15 * SECOND) {
  const sweep = setInterval(() => httpServer.closeIdleConnections(), 20);
  const deadline = setTimeout(() => httpServer.closeAllConnections(), timeToFinish);
  await once(httpServer.close(), 'close');
  clearInterval(sweep);
  clearTimeout(deadline);
}
