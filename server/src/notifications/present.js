import { toIso } from '@punchline/rules/time';
import { storedText } from '../storedText.js';

export function presentNotification({ id, userId, kind, refId, textKey, params, read, at }, t) {
  const values = JSON.parse(params);
  return {
    id,
    userId,
    kind,
    refId,
    text: storedText(t, textKey, values),
    params: values,
    read: Boolean(read),
    at: toIso(at),
  };
}
