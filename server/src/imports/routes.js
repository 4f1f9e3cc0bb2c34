import { ADMINS, MANAGERS } from '@punchline/rules/roles';
import { pageQuery } from '@punchline/rules/schemas/fields';
import {
  IMPORT_LIMITS,
  MEGABYTE,
  mappingSchema,
  uploadQuery,
} from '@punchline/rules/schemas/imports';
import express from 'express';
import { conflict } from '../http/errors.js';
import { created, download } from '../http/replies.js';
import { changeMapping, commitImport, startImport } from './drafts.js';
import { tooLarge } from './file/limits.js';
import { presentImport } from './present.js';
import refusedReport from './refusedReport.js';
import { listImports, requireImport, undoImport } from './service.js';

const readBytes = [
  express.raw({ type: () => true, limit: IMPORT_LIMITS.megabytes * MEGABYTE }),
  (error, request, response, next) => next(error.status === 413 ? tooLarge('too_large') : error),
];

const answerWith =
  (action) =>
  async ({ context, actor, params, body, t }) =>
    presentImport(context.db, await action(context, actor, params.id, body), t);

export const importRoutes = [
  {
    method: 'GET',
    path: '/lead-imports',
    roles: MANAGERS,
    query: pageQuery,
    handle: ({ context, actor, query, t }) => listImports(context, actor, query, t),
  },
  {
    method: 'POST',
    path: '/lead-imports',
    roles: MANAGERS,
    query: uploadQuery,
    middleware: () => readBytes,
    async handle({ context, actor, query, request, t }) {
      const bytes = request.body ?? Buffer.alloc(0);
      const record = await startImport(context, actor, query.filename, bytes);
      return created(presentImport(context.db, record, t));
    },
  },
  { method: 'GET', path: '/lead-imports/:id', roles: MANAGERS, handle: answerWith(requireImport) },
  {
    method: 'PATCH',
    path: '/lead-imports/:id',
    roles: MANAGERS,
    body: mappingSchema,
    handle: answerWith(changeMapping),
  },
  {
    method: 'POST',
    path: '/lead-imports/:id/commit',
    roles: MANAGERS,
    body: mappingSchema,
    handle: answerWith(commitImport),
  },
  { method: 'POST', path: '/lead-imports/:id/undo', roles: ADMINS, handle: answerWith(undoImport) },
  {
    method: 'GET',
    path: '/lead-imports/:id/refused',
    roles: MANAGERS,
    async handle({ context, actor, params, language }) {
      const { id, state } = requireImport(context, actor, params.id);
      if (state === 'preview') throw conflict('imports:errors.not_finished');
      return download('refused-rows.csv', await context.runReport(refusedReport, { id, language }));
    },
  },
];
