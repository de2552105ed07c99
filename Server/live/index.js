import { randomUUID } from 'node:crypto';
import { Mutex } from 'async-mutex';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { WebSocketServer } from 'ws';
import { CHANNEL } from '../database/events.js';
import { DatabaseUnavailable } from '../database/unavailable.js';
import { Connections } from './connections.js';
import { handleMessage, SIGNED_OUT } from './conversation.js';
import { deliver } from './delivery.js';

const HEARTBEAT_MS = 25_000;
const SIGN_IN_WITHIN_MS = 10_000;
const UNANSWERED_LIMIT = 100;
const MESSAGE_BYTES_LIMIT = 4096;
const UNREAD_BYTES_LIMIT = 1024 * 1024;
const MESSAGE_ALLOWANCE = { points: 600, duration: 60 };

function logFailure({ log }, error, message) {
  if (!(error instanceof DatabaseUnavailable)) log.error({ error }, message);
}

function converse(context, connections, limiter, socket) {
  const socketId = randomUUID();
  const connection = {
    member: null,
    topics: new Set(),
    send(message) {
      if (socket.bufferedAmount > UNREAD_BYTES_LIMIT) socket.terminate();
      else socket.send(JSON.stringify(message));
    },
    close: (code) => socket.close(code),
  };
  const inOrder = new Mutex();
  let unanswered = 0;
  const signInDeadline = setTimeout(() => {
    if (!connection.member) socket.close(SIGNED_OUT);
  }, SIGN_IN_WITHIN_MS);

  socket.on('message', async (data) => {
    if (unanswered >= UNANSWERED_LIMIT) return socket.terminate();
    if (context.settings.limitsRates) limiter.consume(socketId).catch(() => socket.terminate());
    unanswered += 1;
    try {
      await inOrder.runExclusive(() => handleMessage(context, connections, connection, data));
    } catch (error) {
      logFailure(context, error, 'a live message failed');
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
  const sockets = new WebSocketServer({
    noServer: true,
    path: '/live',
    maxPayload: MESSAGE_BYTES_LIMIT,
  });
  const connections = new Connections();
  const limiter = new RateLimiterMemory(MESSAGE_ALLOWANCE);
  server.on('upgrade', (request, stream, head) => {
    sockets.handleUpgrade(request, stream, head, (socket) => sockets.emit('connection', socket));
  });
  sockets.on('connection', (socket) => converse(context, connections, limiter, socket));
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
          logFailure(context, error, 'a live event failed');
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
