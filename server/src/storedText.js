/**
 * A stored key and its parameters, in the reader's words. The parameters are kept apart from
 * i18next's own options, where a position's `lng` would be read as a language.
 */
export const storedText = (t, key, params = {}) =>
  t(key, { replace: params, count: params.count, context: params.context });
