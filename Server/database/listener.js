import { setTimeout as sleep } from 'node:timers/promises';

const RECONNECT_MS = 500;

/**
 * A connection that hears a NOTIFY channel, and comes back by itself.
 * It calls `handlers.onGap` whenever a message may have been missed.
 */
export function createListener(newClient, log) {
  let client;
  let isClosed = false;

  async function listen(channel, handlers) {
    client = newClient();
    client.on('error', (error) => log.warn({ error }, 'lost the database listener'));
    client.on('notification', (message) => handlers.onMessage(message.payload));
    await client.connect();
    await client.query(`listen ${channel}`).catch(async (error) => {
      await client.end();
      throw error;
    });
    client.once('end', () => listenAgain(channel, handlers));
  }

  async function listenAgain(channel, handlers) {
    while (!isClosed) {
      handlers.onGap();
      try {
        await listen(channel, handlers);
        return handlers.onGap();
      } catch {
        await sleep(RECONNECT_MS);
      }
    }
  }

  async function close() {
    isClosed = true;
    await client?.end();
  }

  return { listen, close };
}
