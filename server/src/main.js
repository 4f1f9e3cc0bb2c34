import dotenv from 'dotenv';
import { StartupError, readSettings } from './settings.js';
import { startServer } from './startServer.js';

dotenv.config({ quiet: true });

try {
  const server = await startServer(readSettings(process.env));
  server.context.log.info(`Punchline is listening on ${server.url}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, server.stop);
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
