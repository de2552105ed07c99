import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { StartupProblem } from '../config/startupProblem.js';

const RECONNECT_MS = 1000;
const CONNECT_WITHIN_MS = 10_000;
const PROBE_AFTER_IDLE_MS = 10_000;

function createListener(connectionString, log) {
  let client;
  let isClosed = false;

  async function listen(channel, handlers) {
    client = new pg.Client({
      connectionString,
      connectionTimeoutMillis: CONNECT_WITHIN_MS,
      // A listener never writes, so only a probe finds it cut off. The system's own waits two hours.
      keepAlive: true,
      keepAliveInitialDelayMillis: PROBE_AFTER_IDLE_MS,
    });
    client.on('error', (error) => log.warn({ error }, 'lost the database listener'));
    client.on('notification', (message) => handlers.onMessage(message.payload));
    await client.connect();
    // During a failover a standby takes the connection and then refuses to listen.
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

export async function connectToPostgres(connectionString, log) {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: CONNECT_WITHIN_MS });
  // Without these, a connection that the database drops would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => {
    client.on('error', (error) => log.warn({ error }, 'lost a database connection'));
  });
  await pool.query('select 1').catch((error) => {
    throw new StartupProblem(`Could not connect to the database: ${error.message || error.code}`);
  });
  const listener = createListener(connectionString, log);

  return {
    isEmbedded: false,
    async withClient(work) {
      const client = await pool.connect();
      try {
        return await work(client);
      } finally {
        client.release();
      }
    },
    listen: listener.listen,
    async close() {
      await listener.close();
      await pool.end();
    },
  };
}
