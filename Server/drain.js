const FINISH_WITHIN_MS = 20_000;
const SWEEP_MS = 100;

/**
 * Returns a function that stops `server` taking connections, and resolves once the requests in
 * flight are answered or have had their time. `close` alone would wait on every open connection.
 */
export function prepareToDrain(server, log) {
  const sockets = new Set();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  function closeIdle() {
    server.closeIdleConnections();
    // Node counts a connection that has yet to send its first request as busy.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  function cutOff() {
    log.warn({ requests: sockets.size }, 'cut off unfinished requests');
    for (const socket of sockets) socket.destroy();
  }

  return async function drain() {
    server.prependListener('request', (_request, response) => {
      response.setHeader('Connection', 'close');
    });
    const sweep = setInterval(closeIdle, SWEEP_MS);
    const deadline = setTimeout(cutOff, FINISH_WITHIN_MS);
    await new Promise((resolve) => server.close(resolve));
    clearInterval(sweep);
    clearTimeout(deadline);
  };
}
