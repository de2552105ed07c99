import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { apiClient } from '../../../testing/client.js';
import { createDatabase, startPostgres } from '../../../testing/postgres.js';
import { startWorld } from '../../../testing/server.js';
import { runScript, startProcess } from '../startupProcesses.js';

// Only ends a test that would otherwise wait for ever.
const GIVE_UP_MS = 120_000;

/** Repeats `attempt` until it resolves, and then resolves as it did. */
export async function eventually(attempt, isWorthRetrying = () => true) {
  const deadline = Date.now() + GIVE_UP_MS;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (!isWorthRetrying(error) || Date.now() > deadline) throw error;
      await sleep(50);
    }
  }
}

export const untilReady = (server) => eventually(() => server.visitor.get('/health'));

/** Her record and her client, calling `server`. */
export const via = (server, her) => ({ ...her, ...apiClient(server.url, her.token) });

async function runSql(databaseUrl, text, values) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

export async function assertBooksAreClean(databaseUrl) {
  const audit = await runScript('scripts/audit.js', { DATABASE_URL: databaseUrl });
  assert.equal(audit.status, 0, audit.stdout + audit.stderr);
}

/** A cluster of its own, with databases and server processes on demand. `close` ends them all. */
export async function openSite(clusterOptions) {
  const cluster = await startPostgres(clusterOptions);
  const cleanUps = [cluster.stop];

  /** Ways to look into this database, to hold it up, and to start the real server on it. */
  function inspect(databaseUrl) {
    const sql = (text, values) => runSql(databaseUrl, text, values);

    async function startServer(settings) {
      const server = await startProcess({ DATABASE_URL: databaseUrl, ...settings });
      cleanUps.push(() => server.stop('SIGKILL'));
      return server;
    }

    /** Takes the locks of this statement. Resolves to a function that commits it, and so frees them. */
    async function holdLock(text, values) {
      const client = new pg.Client(databaseUrl);
      await client.connect();
      client.on('error', () => {});
      cleanUps.push(() => client.end());
      await client.query('begin');
      await client.query(text, values);
      // After an outage there is nothing left to commit.
      return () =>
        client
          .query('commit')
          .catch(() => {})
          .then(() => client.end());
    }

    const untilWaiting = (count) =>
      eventually(async () => {
        const waiting = await sql(
          `select from pg_stat_activity
           where datname = current_database() and wait_event_type = 'Lock'`,
        );
        assert.ok(waiting.length >= count, `${waiting.length} of ${count} wait for a lock`);
      });

    return { databaseUrl, sql, startServer, holdLock, untilWaiting };
  }

  /** A new database, with a `world` in this process that sets things up and runs no jobs. */
  async function openShop() {
    const databaseUrl = await createDatabase(cluster.url);
    const world = await startWorld({ databaseUrl, logLevel: 'silent' });
    cleanUps.push(world.stop);
    await world.context.jobs.stop();
    return { ...inspect(databaseUrl), world };
  }

  async function close() {
    while (cleanUps.length > 0) await cleanUps.pop()();
  }

  return { cluster, inspect, openShop, close };
}

/** A member with a full closet, and the `box` that her Ship sends. */
export async function readyToShip(world) {
  const her = await world.member();
  return { her, box: { items: await world.fillCloset(her, await world.items(4)) } };
}

export const LOCK_STOCK = 'select from item_sizes where item_id = $1 for update';
