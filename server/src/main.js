import { runCommand } from './commands/runCommand.js';
import { startServer } from './startServer.js';

await runCommand(async (settings) => {
  const server = await startServer(settings);
  await new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, resolve);
    console.log(`Punchline is listening on ${server.url}`);
  });
  await server.stop();
});
