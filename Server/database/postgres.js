import net from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { StartupProblem } from '../config/startupProblem.js';
import { createListener } from './listener.js';
import { DatabaseUnavailable } from './unavailable.js';
import { startWatchdog } from './watchdog.js';

const CONNECT_WITHIN_MS = 10_000;
const KEEP_ALIVE_AFTER_MS = 10_000;
const CLOSE_WITHIN_MS = 1000;

// The database itself ends the sessions of a process that has frozen or vanished, and so frees its
// locks. These suit a command such as the import, which encodes photos inside its transaction.
const SESSION_LIMITS = `
  set idle_in_transaction_session_timeout = '5min';
  set idle_session_timeout = '1min';
  set tcp_user_timeout = '30s'`;

// Connection failures, exhausted resources, shutdowns, a session ended for idling, and read-only.
const OUTAGE_CODES = /^(08|53|57P|25P03|25006)/;

/** Connections that can all be cut at once, after which new ones fail until `restore`. */
function createLine(connectionString) {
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

export async function connectToPostgres(connectionString, log) {
  const line = createLine(connectionString);
  const broken = new WeakSet();
  const pool = new pg.Pool({
    ...line.config,
    Client: line.Client,
    onConnect: (client) => client.query(SESSION_LIMITS),
  });
  // Without these, a connection that the database drops would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => broken.add(client)));
  await pool.query('select 1').catch((error) => {
    throw new StartupProblem(`Could not connect to the database: ${error.message || error.code}`);
  });
  const listener = createListener(() => new line.Client(line.config), log);
  let watchdog;
  let era = 0;

  function unavailable(error) {
    if (!line.isCut()) log.warn({ error }, 'a database connection failed');
    return new DatabaseUnavailable(error);
  }

  async function withClient(work) {
    if (line.isCut()) throw new DatabaseUnavailable();
    const client = await pool.connect().catch((error) => {
      throw unavailable(error);
    });
    try {
      return await work(client);
    } catch (error) {
      if (OUTAGE_CODES.test(error.code)) broken.add(client);
      throw broken.has(client) ? unavailable(error) : error;
    } finally {
      client.release(broken.has(client));
    }
  }

  function watch() {
    watchdog = startWatchdog(
      { connectionString },
      {
        onLost(error) {
          log.error({ error }, 'lost the database');
          line.cut();
        },
        onBack() {
          log.info('the database is back');
          era += 1;
          line.restore();
        },
      },
    );
  }

  async function close() {
    watchdog?.stop();
    const ended = Promise.all([listener.close(), pool.end()]);
    await Promise.race([ended, sleep(CLOSE_WITHIN_MS, null, { ref: false })]);
    line.cut();
  }

  return {
    isEmbedded: false,
    briefBegin: `begin; set local idle_in_transaction_session_timeout = '10s'`,
    withClient,
    listen: listener.listen,
    watch,
    era: () => era,
    close,
  };
}
