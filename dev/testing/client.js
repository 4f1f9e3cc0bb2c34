import { once } from 'node:events';
import WebSocket from 'ws';

async function listen(url, token) {
  const socket = new WebSocket(`${url.replace(/^http/, 'ws')}/live`, ['bearer', token]);
  const received = [];
  socket.on('message', (data) => received.push(JSON.parse(data)));
  await once(socket, 'open');
  return {
    socket,
    /** Every frame sent since the last call. A ping's answer follows them all, so none is missed. */
    async frames() {
      socket.ping();
      await once(socket, 'pong');
      return received.splice(0);
    },
  };
}

/**
 * Calls a server over HTTP. `send` gives `{ status, body, headers }` whatever the answer, while
 * `get`, `post`, `patch` and `delete` give the body and throw on a refusal.
 */
export function createApiClient(url, token) {
  async function send(method, path, body, headers) {
    const isFile = Buffer.isBuffer(body);
    const response = await fetch(url + path, {
      method,
      body: isFile ? body : JSON.stringify(body),
      headers: {
        'Content-Type': isFile ? 'application/octet-stream' : 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes) : bytes,
    };
  }

  const expectingSuccess = (method) => async (path, body, headers) => {
    const answer = await send(method, path, body, headers);
    if (answer.status >= 400)
      throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  };

  return {
    send,
    get: expectingSuccess('GET'),
    post: expectingSuccess('POST'),
    patch: expectingSuccess('PATCH'),
    delete: expectingSuccess('DELETE'),
    listen: () => listen(url, token),
  };
}
