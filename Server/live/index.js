import { Mutex } from 'async-mutex';
import { WebSocketServer } from 'ws';
import { Connections } from './connections.js';
import { handleMessage, SIGNED_OUT } from './conversation.js';
import { deliver } from './delivery.js';
import { CHANNEL } from './events.js';

const HEARTBEAT_MS = 25_000;
const SIGN_IN_WITHIN_MS = 10_000;
const UNANSWERED_LIMIT = 100;

function converse(context, connections, socket) {
  const connection = {
    member: null,
    topics: new Set(),
    send: (message) => socket.send(JSON.stringify(message)),
    close: (code) => socket.close(code),
  };
  const inOrder = new Mutex();
  let unanswered = 0;
  const signInDeadline = setTimeout(() => {
    if (!connection.member) socket.close(SIGNED_OUT);
  }, SIGN_IN_WITHIN_MS);

  socket.on('message', async (data) => {
    if (unanswered >= UNANSWERED_LIMIT) return socket.terminate();
    unanswered += 1;
    try {
      await inOrder.runExclusive(() => handleMessage(context, connections, connection, data));
    } catch (error) {
      context.log.error({ error }, 'a live message failed');
      socket.terminate();
    }
    unanswered -= 1;
  });
  socket.on('error', () => socket.terminate());
  socket.on('close', () => {
    clearTimeout(signInDeadline);
    inOrder.runExclusive(() => connections.leaveAll(connection));
  });
}

function startHeartbeat(sockets) {
  const silent = new WeakSet();
  sockets.on('connection', (socket) => socket.on('pong', () => silent.delete(socket)));
  return setInterval(() => {
    for (const socket of sockets.clients) {
      if (silent.has(socket)) socket.terminate();
      silent.add(socket);
      socket.ping();
    }
  }, HEARTBEAT_MS);
}

/** The WebSocket at /live. Events reach every process through PostgreSQL's NOTIFY. */
export async function openLive(context, server) {
  const sockets = new WebSocketServer({ noServer: true, path: '/live', maxPayload: 4096 });
  const connections = new Connections();
  server.on('upgrade', (request, stream, head) => {
    sockets.handleUpgrade(request, stream, head, (socket) => sockets.emit('connection', socket));
  });
  sockets.on('connection', (socket) => converse(context, connections, socket));
  const heartbeat = startHeartbeat(sockets);

  // A client that may have missed an event is dropped: it reconnects and catches up.
  const dropAll = () => sockets.clients.forEach((socket) => socket.terminate());
  const inOrder = new Mutex();
  await context.db.listen(CHANNEL, {
    onGap: dropAll,
    onMessage: (payload) =>
      inOrder
        .runExclusive(() => deliver(context, connections, JSON.parse(payload)))
        .catch((error) => {
          context.log.error({ error }, 'a live event failed');
          dropAll();
        }),
  });

  return {
    close() {
      clearInterval(heartbeat);
      sockets.close();
      dropAll();
    },
  };
}
