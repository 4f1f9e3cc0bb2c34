import { STATUS_CODES } from 'node:http';
import { MINUTE } from '@punchline/rules/time';
import { WebSocketServer } from 'ws';
import { actorFor } from '../accounts/sessions.js';

const MAX_FRAME_BYTES = 1024;
const MAX_FRAMES_A_MINUTE = 60;
const GOING_AWAY = 1001;
const PONG = JSON.stringify({ event: 'pong', refId: null, notification: null });

const tokenOf = (request) =>
  request.headers['sec-websocket-protocol']?.match(/^bearer,\s*(\S+)$/)?.[1];

const refuse = (connection, status) =>
  connection.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`, () =>
    connection.destroy(),
  );

/** Drops a socket that has died or that floods the server. */
function watch(socket) {
  let answered = true;
  let frames = 0;
  const everyMinute = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    frames = 0;
    socket.ping();
  }, MINUTE);
  socket.on('pong', () => (answered = true));
  // Phones cannot see protocol pings, so they send a message of their own to test the line.
  socket.on('message', () =>
    ++frames > MAX_FRAMES_A_MINUTE ? socket.terminate() : socket.send(PONG),
  );
  socket.on('error', () => socket.terminate());
  socket.on('close', () => clearInterval(everyMinute));
}

/** Serves `/live`. The token comes as a subprotocol, which keeps it out of addresses and logs. */
export function serveLive(httpServer, context) {
  const sockets = new WebSocketServer({
    noServer: true,
    path: '/live',
    maxPayload: MAX_FRAME_BYTES,
    closeTimeout: 2000,
    handleProtocols: () => 'bearer',
  });

  httpServer.on('upgrade', (request, connection, head) => {
    connection.on('error', () => connection.destroy());
    let actor;
    try {
      actor = actorFor(context, tokenOf(request));
    } catch {
      return refuse(connection, 503);
    }
    if (!actor) return refuse(connection, 401);
    sockets.handleUpgrade(request, connection, head, (socket) => {
      watch(socket);
      context.live.add(actor, socket);
    });
  });

  return {
    close() {
      sockets.close();
      for (const socket of sockets.clients) socket.close(GOING_AWAY);
    },
  };
}
