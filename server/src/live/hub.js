/** The open sockets, by person. */
export function createLiveHub() {
  const connectionsByUser = new Map();
  const connectionsOf = (userId) => connectionsByUser.get(userId) ?? [];

  return {
    add(actor, socket) {
      const connection = { socket, tokenHash: actor.tokenHash };
      connectionsByUser.set(actor.id, [...connectionsOf(actor.id), connection]);
      socket.on('close', () => {
        const others = connectionsOf(actor.id).filter((other) => other !== connection);
        if (others.length > 0) connectionsByUser.set(actor.id, others);
        else connectionsByUser.delete(actor.id);
      });
    },

    isConnected: (userId) => connectionsByUser.has(userId),

    send(userId, frame) {
      for (const { socket } of connectionsOf(userId)) socket.send(JSON.stringify(frame));
    },

    /** Closes a person's sockets, or those whose session `hasEnded(tokenHash)`. */
    disconnect(userId, hasEnded = () => true) {
      for (const { socket, tokenHash } of connectionsOf(userId)) {
        if (hasEnded(tokenHash)) socket.close(4401);
      }
    },
  };
}
