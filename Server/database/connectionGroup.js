import net from 'node:net';
import pg from 'pg';

const CONNECT_WITHIN_MS = 10_000;
const KEEP_ALIVE_AFTER_MS = 10_000;

/** Connections that can all be cut at once, after which new ones fail until `restore`. */
export function createConnectionGroup(connectionString) {
  const sockets = new Set();
  let isCut = false;

  function openSocket() {
    const socket = new net.Socket();
    sockets.add(socket);
    return socket.once('close', () => sockets.delete(socket));
  }

  class Client extends pg.Client {
    connect(callback) {
      const connecting = super.connect(callback);
      if (isCut) this.connection.stream.destroy();
      return connecting;
    }
  }

  return {
    Client,
    config: {
      connectionString,
      connectionTimeoutMillis: CONNECT_WITHIN_MS,
      stream: openSocket,
      // Finds a single connection that a firewall has dropped. The system's own waits two hours.
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_AFTER_MS,
    },
    isCut: () => isCut,
    cut() {
      isCut = true;
      for (const socket of sockets) socket.destroy();
    },
    restore() {
      isCut = false;
    },
  };
}
