import { ApiError } from '../http/errors.js';
import { insertMail } from './queries.js';

const listeners = new WeakMap();

export const onMailQueued = (context, listener) => listeners.set(context, listener);

export function requireMail({ mailer }) {
  if (!mailer) throw new ApiError(503, 'accounts:errors.no_mail');
}

/** Stores what is wanted and returns at once. `params` must hold no secret. */
export function queueMail(context, kind, recipient, params) {
  const queuedAt = context.clock();
  insertMail(context.db, { kind, recipient, params: JSON.stringify(params), queuedAt });
  context.afterCommit(() => listeners.get(context)?.());
}
