import { once } from 'node:events';
import http from 'node:http';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { createContext } from './context.js';
import { answerError, notFound } from './http/errors.js';
import { logRequests } from './http/requestLog.js';
import { mountRoutes } from './http/router.js';
import { resumeImports } from './imports/resume.js';
import { serveLive } from './live/endpoint.js';
import { startMailQueue } from './mail/queue.js';
import { routes } from './routes.js';
import { StartupError } from './settings.js';

/**
 * Builds the whole server from the parts handed in: `db`, `clock`, `mailer`, `reports` and
 * `settings`. Any `middleware` runs ahead of every route.
 */
export function createServer({ middleware = [], ...parts }) {
  const context = createContext(parts);
  const { settings, log } = context;

  const app = express();
  app.set('trust proxy', settings.trustProxy);
  app.set('etag', false);
  app.use(logRequests(log), helmet());
  if (settings.allowedOrigins.length > 0) {
    app.use(
      cors({
        origin: settings.allowedOrigins,
        exposedHeaders: ['Content-Disposition'],
        maxAge: 3600,
      }),
    );
  }
  for (const handler of middleware) app.use(handler);
  mountRoutes(app, context, routes);
  app.use((request, response, next) => next(notFound()));
  app.use(answerError(log));

  const httpServer = http.createServer(app);
  const liveEndpoint = serveLive(httpServer, context);

  return {
    context,
    async listen() {
      const { host, port } = settings;
      await once(httpServer.listen(port, host), 'listening').catch((error) => {
        const cause = error.code === 'EADDRINUSE' ? 'another program is using it' : error.message;
        throw new StartupError(`Cannot listen on port ${port}: ${cause}. Set PORT to a free one.`);
      });
      startMailQueue(context);
      resumeImports(context);
      return `http://${host}:${httpServer.address().port}`;
    },
    async close() {
      context.stop();
      liveEndpoint.close();
      httpServer.close();
      httpServer.closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
