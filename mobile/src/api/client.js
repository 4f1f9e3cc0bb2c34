import { create } from 'axios';

const TIMEOUT_MS = 10_000;

export function createClient({ serverUrl, token, language, onSignedOut }) {
  const client = create({
    baseURL: serverUrl,
    timeout: TIMEOUT_MS,
    headers: { 'Accept-Language': language, ...(token && { Authorization: `Bearer ${token}` }) },
  });
  client.interceptors.response.use(null, (error) => {
    if (token && error.response?.status === 401) onSignedOut();
    throw error;
  });
  return client;
}

/** The server's `{ code, message, fields? }`, or undefined when it gave no answer of its own. */
export const refusalOf = (error) => error?.response?.data?.error;

/** Whether the same call may yet succeed: no answer, a fault on the server, or too many calls. */
export const isTemporary = (error) =>
  !refusalOf(error) || error.response.status >= 500 || error.response.status === 429;

export const describeFailure = (error, t) =>
  refusalOf(error)?.message ?? t('common:failure.unreachable');
