import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { StartupProblem } from '../config/startupProblem.js';
import { createConnectionGroup } from './connectionGroup.js';
import { createListener } from './listener.js';
import { DatabaseUnavailable } from './unavailable.js';
import { startWatchdog } from './watchdog.js';

const CLOSE_WITHIN_MS = 1000;

// The database itself ends the sessions of a process that has frozen or vanished, and so frees its
// locks. These suit a command such as the import, which encodes photos inside its transaction.
const SESSION_LIMITS = `
  set idle_in_transaction_session_timeout = '5min';
  set idle_session_timeout = '1min';
  set tcp_user_timeout = '30s'`;

const INSTANCE = `
  select pg_postmaster_start_time() || ' ' || oid as instance
  from pg_database where datname = current_database()`;

// A server's transactions are short. Without the second limit, those that a frozen process has
// queued for one lock would each take it and stall in turn.
const BRIEF_BEGIN = `
  begin;
  set local idle_in_transaction_session_timeout = '10s';
  set local lock_timeout = '15s'`;

// Connection failures, exhausted resources, shutdowns, an idle transaction, and read-only.
const OUTAGE_CODES = /^(08|53|57P|25P03|25006)/;
const LOCK_TIMEOUT = '55P03';

export async function connectToPostgres(connectionString, log) {
  const connections = createConnectionGroup(connectionString);
  const broken = new WeakSet();
  let watchdog;
  let generation = 0;
  let knownInstance = null;

  // When the address moves to another cluster, the connections to the old one may live on.
  async function onConnect(client) {
    await client.query(SESSION_LIMITS);
    const [{ instance }] = (await client.query(INSTANCE)).rows;
    knownInstance ??= instance;
    if (instance === knownInstance) return;
    const error = new Error('Another database has taken its address.');
    watchdog?.startOver(error);
    throw error;
  }

  const pool = new pg.Pool({
    ...connections.config,
    Client: connections.Client,
    onConnect,
  });
  // Without these, a connection that the database drops would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => broken.add(client)));
  await pool.query('select 1').catch((error) => {
    throw new StartupProblem(`Could not connect to the database: ${error.message || error.code}`);
  });
  const listener = createListener(() => new connections.Client(connections.config), log);

  function unavailable(error) {
    if (!connections.isCut()) log.warn({ error }, 'a database connection failed');
    return new DatabaseUnavailable(error);
  }

  async function withClient(work) {
    if (connections.isCut()) throw new DatabaseUnavailable();
    const client = await pool.connect().catch((error) => {
      throw unavailable(error);
    });
    try {
      return await work(client);
    } catch (error) {
      if (error.code === LOCK_TIMEOUT) {
        log.warn({ error }, 'gave up waiting for a lock');
        throw new DatabaseUnavailable(error);
      }
      if (OUTAGE_CODES.test(error.code)) broken.add(client);
      throw broken.has(client) ? unavailable(error) : error;
    } finally {
      client.release(broken.has(client));
    }
  }

  function watch() {
    watchdog = startWatchdog(connectionString, {
      onLost(error) {
        log.error({ error }, 'lost the database');
        connections.cut();
      },
      onBack() {
        log.info('the database is back');
        generation += 1;
        knownInstance = null;
        connections.restore();
      },
    });
  }

  async function close() {
    watchdog?.stop();
    const ended = Promise.all([listener.close(), pool.end()]);
    await Promise.race([ended, sleep(CLOSE_WITHIN_MS, null, { ref: false })]);
    connections.cut();
  }

  return {
    isEmbedded: false,
    briefBegin: BRIEF_BEGIN,
    withClient,
    listen: listener.listen,
    watch,
    generation: () => generation,
    close,
  };
}
