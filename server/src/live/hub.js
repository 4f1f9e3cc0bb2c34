const MAX_SOCKETS_PER_PERSON = 10;
const MAX_UNSENT_BYTES = 256 * 1024;
const SIGNED_OUT = 4401;

/** The open sockets, by person. */
export function createLiveHub() {
  const connectionsByUser = new Map();
  const connectionsOf = (userId) => connectionsByUser.get(userId) ?? [];

  return {
    add(actor, socket) {
      const connection = { socket, tokenHash: actor.tokenHash };
      const connections = [...connectionsOf(actor.id), connection];
      // The oldest is the likeliest to be a line that died unnoticed.
      if (connections.length > MAX_SOCKETS_PER_PERSON) connections.shift().socket.terminate();
      connectionsByUser.set(actor.id, connections);
      socket.on('close', () => {
        const others = connectionsOf(actor.id).filter((other) => other !== connection);
        if (others.length > 0) connectionsByUser.set(actor.id, others);
        else connectionsByUser.delete(actor.id);
      });
    },

    isConnected: (userId) => connectionsByUser.has(userId),

    /** A socket that has stopped reading is dropped. Its phone refetches when it reconnects. */
    send(userId, frame) {
      for (const { socket } of connectionsOf(userId)) {
        if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
        else socket.send(JSON.stringify(frame));
      }
    },

    /** Closes a person's sockets, or those whose session `hasEnded(tokenHash)`. */
    disconnect(userId, hasEnded = () => true) {
      for (const { socket, tokenHash } of connectionsOf(userId)) {
        if (hasEnded(tokenHash)) socket.close(SIGNED_OUT);
      }
    },
  };
}
