/** Stands in for `/live`: hand `openSocket` to the app, then `accept`, `emit` to or `drop` its socket. */
export function createFakeLive() {
  const sockets = [];
  return {
    sockets,
    openSocket(url, protocols) {
      const socket = { url, protocols, sent: [], closed: false };
      socket.send = (message) => socket.sent.push(message);
      socket.close = () => (socket.closed = true);
      sockets.push(socket);
      return socket;
    },
    accept: () => sockets.at(-1).onopen(),
    drop: () => sockets.at(-1).onclose(),
    emit: (event, refId, notification = null) =>
      sockets.at(-1).onmessage({ data: JSON.stringify({ event, refId, notification }) }),
  };
}
