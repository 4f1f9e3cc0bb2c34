import http from 'node:http';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { createContext } from './context.js';
import { answerError, notFound } from './http/errors.js';
import { drain, listen } from './http/listener.js';
import { logRequests } from './http/requestLog.js';
import { mountRoutes } from './http/router.js';
import { resumeImports } from './imports/resume.js';
import { serveLive } from './live/endpoint.js';
import { startMailQueue } from './mail/queue.js';
import { routes } from './routes.js';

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

  // Outlasting a client's idle connection spares it a call that fails as the line closes.
  const httpServer = http.createServer({ keepAliveTimeout: 75_000 }, app);
  const liveEndpoint = serveLive(httpServer, context);

  return {
    context,
    async listen() {
      const url = await listen(httpServer, settings);
      startMailQueue(context);
      resumeImports(context);
      return url;
    },
    async close(timeToFinish) {
      context.stop();
      liveEndpoint.close();
      await drain(httpServer, timeToFinish);
    },
  };
}
