import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { runner as runMigrations } from 'node-pg-migrate';
import { createDatabase } from '../../../testing/postgres.js';
import { startWorld } from '../../../testing/server.js';
import { PASSWORD } from '../../../testing/world.js';
import { forYou } from '../catalog/helpers.js';
import { statesOf } from '../shipping/helpers.js';
import { assertBooksAreClean, openSite, via } from './shop.js';

const RELEASED_MIGRATIONS = 7;
const WRITTEN_AT = '2026-03-16T12:00:00Z';
// Fit requests lose their author's name, and stamps belong to a cluster.
const MAY_CHANGE = ['notifications.body', 'items.changed_xid', 'item_sizes.changed_xid'];

const site = await openSite();
after(site.close);

async function releasedDatabase() {
  const database = site.inspect(await createDatabase(site.cluster.url));
  await runMigrations({
    databaseUrl: database.databaseUrl,
    dir: path.resolve(import.meta.dirname, '../../migrations'),
    direction: 'up',
    count: RELEASED_MIGRATIONS,
    migrationsTable: 'migrations',
    log() {},
  });
  const rows = readFileSync(new URL('firstRelease.sql', import.meta.url), 'utf8');
  // The rows already hold what their triggers did.
  await database.sql(`set session_replication_role = replica; ${rows}`);
  return database;
}

/** Returns a function that reads every row of the tables, in the columns that they have now. */
async function readerOfTables({ sql }) {
  const tables = await sql(
    `select table_name as name, string_agg(quote_ident(column_name), ', ') as columns
     from information_schema.columns
     where table_schema = 'public' and table_name <> 'migrations'
       and table_name || '.' || column_name <> all($1)
     group by table_name`,
    [MAY_CHANGE],
  );
  return async () => {
    const lines = [];
    for (const { name, columns } of tables) {
      const rows = await sql(`select row(${columns})::text as line from ${name}`);
      lines.push(...rows.map(({ line }) => `${name} ${line}`));
    }
    return lines.sort();
  };
}

test('a database of the first release opens whole, and carries on', async (t) => {
  const database = await releasedDatabase();
  const { databaseUrl } = database;
  const readTables = await readerOfTables(database);
  const released = await readTables();

  // The audit migrates, and runs no job that would change a row.
  await assertBooksAreClean(databaseUrl);
  assert.deepEqual(await readTables(), released);

  const world = await startWorld({ databaseUrl, now: WRITTEN_AT });
  t.after(world.stop);
  const ada = via(world, { token: 'a-sample-token' });
  const { subscription } = await ada.get('/subscription');
  assert.deepEqual([subscription.planId, subscription.itemsOut], ['seven', 1]);
  const [box] = (await ada.get('/shipments')).shipments;
  assert.deepEqual(statesOf(box), ['purchased', 'returned', 'returned', 'out']);
  assert.equal((await ada.get('/closet')).entries[0].item.name, 'Sample Piece 3');
  assert.equal((await forYou(ada)).length, 4);
  const [look] = (await ada.get('/looks')).looks;
  assert.deepEqual([look.caption, look.commentCount], ['Out to dinner', 1]);
  assert.equal((await ada.http.get(look.photoUrls[0].replace('/api', ''))).status, 200);

  const bea = await world.visitor.post('/auth/login', {
    email: 'bea@example.com',
    password: PASSWORD,
  });
  await via(world, bea).post(`/looks/${look.id}/comments`, { text: 'Still lovely' });
  await world.sendBack(ada, box);
  await world.clock('2026-04-01T12:00:00Z');
  const { charges } = await ada.get('/charges');
  assert.deepEqual(
    charges.map(({ kind, amount }) => `${kind} ${amount}`),
    ['renewal 11900', 'proration 2065', 'purchase 19900', 'subscription 7900'],
  );
  await assertBooksAreClean(databaseUrl);
});
