import { WebSocketServer } from 'ws';
import { actorFor } from '../accounts/sessions.js';

const MAX_FRAME_BYTES = 1024;
const PONG = JSON.stringify({ event: 'pong', refId: null, notification: null });

const tokenOf = (request) =>
  request.headers['sec-websocket-protocol']?.match(/^bearer,\s*(\S+)$/)?.[1];

/** Serves `/live`. The token comes as a subprotocol, which keeps it out of addresses and logs. */
export function serveLive(httpServer, context) {
  const sockets = new WebSocketServer({
    noServer: true,
    path: '/live',
    maxPayload: MAX_FRAME_BYTES,
    handleProtocols: () => 'bearer',
  });

  httpServer.on('upgrade', (request, connection, head) => {
    connection.on('error', () => connection.destroy());
    const actor = actorFor(context, tokenOf(request));
    if (!actor) return connection.end('HTTP/1.1 401 Unauthorized\r\nConnection: close\r\n\r\n');
    sockets.handleUpgrade(request, connection, head, (socket) => {
      socket.on('error', () => socket.terminate());
      // Phones cannot see protocol pings, so they send a message of their own to test the line.
      socket.on('message', () => socket.send(PONG));
      context.live.add(actor, socket);
    });
  });

  return {
    close() {
      for (const socket of sockets.clients) socket.terminate();
    },
  };
}
