import { toIso } from '@punchline/rules/time';

export function presentNotification({ id, userId, kind, refId, textKey, params, read, at }, t) {
  const values = JSON.parse(params);
  return {
    id,
    userId,
    kind,
    refId,
    text: t(textKey, values),
    params: values,
    read: Boolean(read),
    at: toIso(at),
  };
}
