import { MINUTE } from '@punchline/rules/time';
import { validate } from '@punchline/rules/validate';
import express from 'express';
import { rateLimit } from 'express-rate-limit';
import { actorFor } from '../accounts/sessions.js';
import { languageOf, translatorOf } from '../i18n.js';
import { forbidden, ruleBroken, signedOut, tooOften } from './errors.js';

const readJson = express.json({
  limit: '1mb',
  // Skipping a body for its label would answer a change with 200 and save nothing.
  type: () => true,
  // Half an emoji would not come back from SQLite as it went in.
  reviver: (key, value) => (typeof value === 'string' ? value.toWellFormed() : value),
});

function parse(schema, input, t) {
  if (!schema) return undefined;
  const { data, fields } = validate(schema, input ?? {}, t);
  if (fields) throw ruleBroken('common:errors.invalid_fields', { details: { fields } });
  return data;
}

const admit = (context, route) => (request, response, next) => {
  const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
  request.actor = actorFor(context, token);
  if (!request.actor) throw signedOut();
  if (route.roles && !route.roles.includes(request.actor.role)) throw forbidden();
  next();
};

const answer = (context, route) => async (request, response) => {
  const language = languageOf(request);
  const t = translatorOf(request, language);
  const result = await route.handle({
    context,
    request,
    language,
    t,
    actor: request.actor,
    params: request.params,
    query: route.query && parse(route.query, request.query, t),
    body: parse(route.body, request.body, t),
  });
  response.setHeader('Cache-Control', 'no-store');
  if (typeof result === 'function') await result(response);
  else if (result === undefined) response.status(204).end();
  else response.json(result);
};

/**
 * A route is `{ method, path, handle }`. It needs a signed-in person unless it is `public`, and
 * may name the `roles` allowed, `query` and `body` schemas, and `middleware(context)`, a list that
 * runs before the body is read as JSON.
 */
export function mountRoutes(app, context, routes) {
  const limitPerPerson = rateLimit({
    windowMs: MINUTE,
    limit: context.settings.rateLimitPerMinute,
    keyGenerator: (request) => request.actor.id,
    legacyHeaders: false,
    handler: (request, response, next) => next(tooOften()),
  });
  for (const route of routes) {
    app[route.method.toLowerCase()](
      route.path,
      route.public ? [] : [admit(context, route), limitPerPerson],
      route.middleware?.(context) ?? [],
      route.body ? [readJson] : [],
      answer(context, route),
    );
  }
}
