import path from 'node:path';
import { runner as runMigrations } from 'node-pg-migrate';
import { StartupProblem } from '../config/startupProblem.js';
import { hasEmbeddedDatabase } from './location.js';
import { isLostRace } from './lostRace.js';
import { connectToPostgres } from './postgres.js';
import { queriesOn } from './queries.js';

const ATTEMPTS = 3;
const FIRST_MIGRATION = '001_members';

async function connect(settings, log) {
  const { databaseUrl, dataDir, needsExistingDatabase } = settings;
  if (databaseUrl) return connectToPostgres(databaseUrl, log);
  if (needsExistingDatabase && !hasEmbeddedDatabase(dataDir)) {
    throw new StartupProblem(`There is no database in ${dataDir}. Set DATABASE_URL or DATA_DIR.`);
  }
  const { openEmbedded } = await import('./embedded.js');
  return openEmbedded(settings);
}

async function hasOurSchema(client) {
  const { rows } = await client.query(`select to_regclass('migrations') as found`);
  if (!rows[0].found) return false;
  // Another program's table of that name may have other columns.
  const { rowCount } = await client.query(
    `select from migrations where to_jsonb(migrations) ->> 'name' = $1`,
    [FIRST_MIGRATION],
  );
  return rowCount > 0;
}

async function checkIsOurs(connection) {
  if (await connection.withClient(hasOurSchema)) return;
  await connection.close();
  throw new StartupProblem(
    'That database holds no Clothing Rental data. Check DATABASE_URL or DATA_DIR.',
  );
}

export function migrate(client) {
  const quiet = () => {};
  return runMigrations({
    dbClient: client,
    dir: path.resolve(import.meta.dirname, '../migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    logger: { info: quiet, warn: quiet, error: quiet },
  });
}

function explainMissingRights(error) {
  if (!error.message.includes('pg_trgm')) throw error;
  throw new StartupProblem(
    `The database needs an extension. As its owner, run: create extension pg_trgm (${error.message})`,
  );
}

async function inTransaction(client, begin, work) {
  const db = { ...queriesOn((query) => client.query(query)), transaction: (nested) => nested(db) };
  try {
    await client.query(begin);
    const result = await work(db);
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback');
    throw error;
  }
}

/**
 * Connects and migrates. `generation()` changes whenever the database has been away, since what
 * comes back may be an earlier or another one.
 * @param settings with `needsExistingDatabase`, it creates neither a database nor a first schema
 */
export async function openDatabase(settings, log) {
  const { briefBegin, watch, ...connection } = await connect(settings, log);
  if (settings.needsExistingDatabase) await checkIsOurs(connection);
  await connection.withClient(migrate).catch(explainMissingRights);
  watch();

  async function transaction(begin, work, attempt = 1) {
    try {
      return await connection.withClient((client) => inTransaction(client, begin, work));
    } catch (error) {
      if (!isLostRace(error) || attempt === ATTEMPTS) throw error;
      log.warn({ error }, 'retrying after losing a race');
      return transaction(begin, work, attempt + 1);
    }
  }

  const db = {
    ...connection,
    ...queriesOn((query) => connection.withClient((client) => client.query(query))),
    transaction: (work) => transaction('begin', work),
    /** The same, for a server: the database ends a transaction that stalls for some seconds. */
    withBriefTransactions: () => ({ ...db, transaction: (work) => transaction(briefBegin, work) }),
  };
  return db;
}
