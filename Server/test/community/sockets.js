import { on, once } from 'node:events';
import WebSocket from 'ws';

/** A socket on the /live of `server`, not yet signed in. */
export async function openSocket(server, options) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/live`, options);
  const messages = on(socket, 'message');
  const closed = new Promise((resolve) => socket.once('close', resolve));
  await once(socket, 'open');

  const next = async () => JSON.parse((await messages.next()).value[0]);

  function ask(message) {
    socket.send(JSON.stringify(message));
    return next();
  }

  /** All that the server has sent so far: a ping's answer marks the end. */
  async function drain() {
    const received = [];
    let message = await ask({ type: 'ping' });
    while (message.type !== 'pong') {
      received.push(message);
      message = await next();
    }
    return received;
  }

  const subscribe = (topic) => ask({ type: 'subscribe', topic });
  return { socket, closed, next, ask, drain, subscribe };
}

export async function listenAs(server, { token }, topics = []) {
  const listener = await openSocket(server);
  await listener.ask({ type: 'auth', token });
  for (const topic of topics) await listener.subscribe(topic);
  return listener;
}

/**
 * Resolves once this server has sent out every event so far, so that a test can show what did not
 * arrive. Events go out in order, so it is enough to wait for a later one.
 */
export async function eventsSent(world) {
  const witness = await listenAs(world, world.ops, [`member:${world.ops.id}`]);
  await world.ops.post('/notifications/read');
  await witness.next();
  witness.socket.close();
}
