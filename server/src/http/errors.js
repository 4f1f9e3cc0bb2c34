import { translatorOf } from '../i18n.js';

/**
 * A refusal that the caller can read. The last part of `key`, the message's name, is the error's
 * code. `field` puts the message beside that field, and `details` join the error's body.
 */
export class ApiError extends Error {
  constructor(status, key, { params, field, details } = {}) {
    super(key);
    Object.assign(this, { status, key, params, field, details });
  }

  toBody(t) {
    const message = t(this.key, this.params);
    const fields = this.field && { [this.field]: message };
    return { error: { code: this.key.split('.').at(-1), message, fields, ...this.details } };
  }
}

export const signedOut = () => new ApiError(401, 'common:errors.signed_out');
export const forbidden = () => new ApiError(403, 'common:errors.forbidden');
export const notFound = () => new ApiError(404, 'common:errors.not_found');
export const tooOften = () => new ApiError(429, 'common:errors.too_often');
export const conflict = (key, options) => new ApiError(409, key, options);
export const ruleBroken = (key, options) => new ApiError(422, key, options);

export function orNotFound(record) {
  if (!record) throw notFound();
  return record;
}

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.status === 413) return new ApiError(413, 'common:errors.too_large');
  if (error.status < 500) return new ApiError(400, 'common:errors.unreadable');
  if (/^SQLITE_(FULL|IOERR|BUSY|READONLY|CANTOPEN)/.test(error.code)) {
    return new ApiError(503, 'common:errors.no_storage');
  }
  return new ApiError(500, 'common:errors.unexpected');
}

export const answerError = (log) => (error, request, response, next) => {
  if (response.headersSent) return next(error);
  const refusal = toApiError(error);
  if (refusal !== error && refusal.status >= 500)
    log.error({ stack: error.stack }, 'request failed');
  response.status(refusal.status).json(refusal.toBody(translatorOf(request)));
};
