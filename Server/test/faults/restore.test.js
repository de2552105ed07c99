import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import path from 'node:path';
import { after, describe, test } from 'node:test';
import { promisify } from 'node:util';
import { upload } from '../../../testing/photos.js';
import { findPostgres } from '../../../testing/postgres.js';
import { forYou } from '../catalog/helpers.js';
import { scratchFolder } from '../catalogImport/fixtures.js';
import { idsOf, setStatus, setStock, stockOf } from '../shipping/helpers.js';
import { startRelay } from './relay.js';
import { assertBooksAreClean, eventually, openSite, readyToShip, via } from './shop.js';

const oldSite = await openSite();
const newSite = await openSite({ password: new URL(oldSite.cluster.url).password });
const folder = scratchFolder();
after(async () => {
  await Promise.all([oldSite.close(), newSite.close()]);
  folder.remove();
});

// So that the old cluster's stamps lie far ahead of the new one's transactions.
await oldSite
  .inspect(oldSite.cluster.url)
  .sql('do $$ begin for i in 1..20000 loop perform pg_current_xact_id(); commit; end loop; end $$');

const run = (program, ...args) => promisify(execFile)(path.join(findPostgres(), program), args);

/** A shop with some history, and a backup of it, made as docs/operations.md says. */
async function backedUpShop() {
  const shop = await oldSite.openShop();
  const { world } = shop;
  await world.box(await world.member());
  const { her, box } = await readyToShip(world);
  const photoUrl = await upload(her);
  const name = new URL(shop.databaseUrl).pathname.slice(1);
  const file = path.join(folder.path, `${name}.dump`);
  await run('pg_dump', '--format=custom', `--file=${file}`, shop.databaseUrl);

  const restoreInto = (databaseUrl, ...options) =>
    run('pg_restore', '--no-owner', ...options, `--dbname=${databaseUrl}`, file);

  async function restoreIntoNewCluster() {
    await newSite.inspect(newSite.cluster.url).sql(`create database ${name}`);
    const restored = newSite.inspect(new URL(`/${name}`, newSite.cluster.url).href);
    await restoreInto(restored.databaseUrl, '--single-transaction');
    return restored;
  }

  return {
    ...shop,
    her,
    box,
    photoUrl,
    page: await forYou(her),
    restoreInto,
    restoreIntoNewCluster,
  };
}

/** Makes changes that the backup lacks, and sees that `server` has them in memory. */
async function moveOnFromBackup({ world, her, box }, server) {
  const added = await world.item();
  await her.post('/shipments', box);
  assert.ok(idsOf(await forYou(via(server, her))).includes(added.id));
  assert.deepEqual(await stockOf(via(server, her), box.items), [4, 4, 4, 4]);
}

async function assertCarriesOn(shop, server, restored) {
  const [her, ops] = [via(server, shop.her), via(server, shop.world.ops)];
  await eventually(async () => assert.deepEqual(await forYou(her), shop.page));
  assert.deepEqual(await stockOf(her, shop.box.items), [5, 5, 5, 5]);
  assert.equal((await her.http.get(shop.photoUrl.replace('/api', ''))).status, 200);

  await her.post('/shipments', shop.box);
  assert.deepEqual(await stockOf(her, shop.box.items), [4, 4, 4, 4]);
  const [first, second, ...rest] = shop.page;
  await setStatus(ops, first, 'retired');
  await setStock(ops, second, 'M', 0);
  assert.deepEqual(idsOf(await forYou(her)), idsOf(rest));

  // A stamp still ahead would have its row fetched again when the cluster's count reached it.
  const ahead = await restored.sql(
    `select from (select changed_xid from items union all select changed_xid from item_sizes) stamps
     where changed_xid > pg_current_xact_id()`,
  );
  assert.equal(ahead.length, 0);
  await assertBooksAreClean(restored.databaseUrl);
}

test('a backup restored into a new cluster carries on', async () => {
  const shop = await backedUpShop();
  const restored = await shop.restoreIntoNewCluster();
  await assertCarriesOn(shop, await restored.startServer(), restored);
});

describe('a running server follows its address to a restored cluster', () => {
  async function prepareSwap(t) {
    const shop = await backedUpShop();
    const relay = await startRelay(t, shop.databaseUrl);
    const server = await shop.startServer({ DATABASE_URL: relay.url });
    await moveOnFromBackup(shop, server);
    return { shop, relay, server, restored: await shop.restoreIntoNewCluster() };
  }

  test('when the old one has vanished', async (t) => {
    const { shop, relay, server, restored } = await prepareSwap(t);
    relay.goSilent();
    relay.reopen(restored.databaseUrl);
    await assertCarriesOn(shop, server, restored);
  });

  test('when the old one still answers on the connections that it has', async (t) => {
    const { shop, relay, server, restored } = await prepareSwap(t);
    relay.reopen(restored.databaseUrl);
    // These tie up the open connections, so that the server has to make a new one.
    await shop.holdLock('lock table charges');
    await Promise.all(Array.from({ length: 30 }, () => via(server, shop.her).http.get('/charges')));
    await assertCarriesOn(shop, server, restored);
  });
});

test('a running server follows a restore into its own database', async () => {
  const shop = await backedUpShop();
  const server = await shop.startServer();
  await moveOnFromBackup(shop, server);

  // It can lose a deadlock to one of the server's jobs, and then it has changed nothing.
  await eventually(
    () => shop.restoreInto(shop.databaseUrl, '--clean', '--single-transaction'),
    (error) => /deadlock/.test(error.stderr),
  );
  await assertCarriesOn(shop, server, shop);
});
