import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { pg_trgm } from '@electric-sql/pglite/contrib/pg_trgm';
import { createPgConfig } from '@electric-sql/pglite/node-postgres';
import { runner as runMigrations } from 'node-pg-migrate';
import pg from 'pg';
import { createDatabase } from '../../../testing/postgres.js';
import { startWorld } from '../../../testing/server.js';
import { scratchFolder } from '../catalogImport/fixtures.js';

const RELEASED_MIGRATIONS = 13;
const WRITTEN_AT = '2026-03-16T12:00:00Z';

// These follow the database's own clock and transaction ids, which a test cannot set.
const AS_IF_JUST_WRITTEN = `
  update sessions set expires_at = now() + interval '90 days';
  update idempotency_keys set created_at = now();
  update media set created_at = now();
  update items set changed_xid = pg_current_xact_id();
  update item_sizes set changed_xid = pg_current_xact_id();`;

/** An empty database where the release kept it, with the `settings` that name it. */
export async function emptyDatabase(dataDir) {
  if (process.env.TEST_DATABASE_URL) {
    const databaseUrl = await createDatabase(process.env.TEST_DATABASE_URL);
    return { settings: { databaseUrl }, client: new pg.Client(databaseUrl) };
  }
  const pglite = await PGlite.create(path.join(dataDir, 'database'), { extensions: { pg_trgm } });
  return { settings: { dataDir }, client: new pg.Client(createPgConfig(pglite)), pglite };
}

export async function loadRelease(client) {
  await runMigrations({
    dbClient: client,
    dir: path.resolve(import.meta.dirname, '../../migrations'),
    direction: 'up',
    count: RELEASED_MIGRATIONS,
    migrationsTable: 'migrations',
    log() {},
  });
  // The rows already hold what their triggers did.
  await client.query('set session_replication_role = replica');
  await client.query(readFileSync(new URL('database.sql', import.meta.url), 'utf8'));
  await client.query(AS_IF_JUST_WRITTEN);
}

/** Every row, by its table's name. */
export async function readTables(client) {
  const tables = await client.query(`select tablename from pg_tables where schemaname = 'public'`);
  const rowsByTable = {};
  for (const { tablename } of tables.rows) {
    const { rows } = await client.query(`select to_jsonb(stored) as row from ${tablename} stored`);
    rowsByTable[tablename] = rows.map(({ row }) => row);
  }
  return rowsByTable;
}

/**
 * Starts today's server on the released database, at the moment of its last write.
 * @returns its world, and the `releasedTables` as they were before it migrated them
 */
export async function startReleasedShop() {
  const folder = scratchFolder();
  const { settings, client, pglite } = await emptyDatabase(folder.path);
  await client.connect();
  await loadRelease(client);
  const releasedTables = await readTables(client);
  await client.end();
  await pglite?.close();

  const world = await startWorld({ ...settings, now: WRITTEN_AT });
  return { ...world, releasedTables, stop: () => world.stop().finally(folder.remove) };
}
