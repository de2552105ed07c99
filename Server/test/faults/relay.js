import { once } from 'node:events';
import net from 'node:net';

/** Stands on loopback between a server and its database, as the network does. */
export async function startRelay(t, databaseUrl) {
  let target = new URL(databaseUrl);
  let isSilent = false;
  const sockets = new Set();

  function keep(socket) {
    sockets.add(socket);
    return socket.on('error', () => {});
  }

  const relay = net.createServer((caller) => {
    keep(caller);
    if (isSilent) return;
    const database = keep(net.connect(target.port, target.hostname));
    caller.pipe(database).pipe(caller);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  t.after(() => {
    relay.close();
    for (const socket of sockets) socket.destroy();
  });

  const url = new URL(databaseUrl);
  url.port = relay.address().port;
  return {
    url: url.href,
    /** Passes nothing more on the open connections, ever, and tells neither end. */
    goSilent() {
      isSilent = true;
      for (const socket of sockets) socket.unpipe();
    },
    /** Lets new connections through again, to the cluster of `toUrl`. */
    reopen(toUrl = databaseUrl) {
      target = new URL(toUrl);
      isSilent = false;
    },
  };
}
