import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { stockOf } from '../shipping/helpers.js';
import { assertLiveCrosses } from './liveCheck.js';
import { startMixedLoad } from './mixedLoad.js';
import { assertBooksAreClean, openSite, untilReady, via } from './shop.js';

const KILLS = 20;
const GARMENTS = 5000;

const site = await openSite();
after(site.close);

async function assertHasWhatSheWasTold({ her, shipmentIds, purchaseId }) {
  const { shipments } = await her.get('/shipments');
  assert.deepEqual(
    shipments.map(({ id, status }) => [id, status]),
    [
      [shipmentIds[0], 'queued'],
      [shipmentIds[1], 'cleaned'],
    ],
  );
  assert.equal((await her.get(`/purchases/${purchaseId}`)).purchase.status, 'paid');
  assert.equal((await her.get('/subscription')).subscription.planId, 'unlimited');
  const { charges } = await her.get('/charges');
  assert.deepEqual(
    charges.map(({ status, amount }) => `${status} ${amount}`),
    ['paid 3000', 'paid 4000', 'paid 19900', 'paid 7900'],
  );
}

test('nothing is lost or doubled while servers are killed and PostgreSQL restarts', async (t) => {
  const shop = await site.openShop();
  const { world } = shop;
  const items = await world.items(4, { sizes: [{ size: 'M', stock: GARMENTS }] });
  const servers = await Promise.all([shop.startServer(), shop.startServer()]);
  const load = startMixedLoad(world, servers, items, { members: 6 });
  t.after(load.stop);

  async function killServers(count) {
    for (let kill = 0; kill < count; kill += 1) {
      await sleep(100 + kill * 20);
      await servers[kill % 2].stop('SIGKILL');
      servers[kill % 2] = await shop.startServer();
    }
  }

  async function restartPostgres(mode) {
    await site.cluster.halt(mode);
    await site.cluster.start();
    await Promise.all([world, ...servers].map(untilReady));
  }

  await killServers(KILLS / 2);
  await restartPostgres('fast');
  await killServers(KILLS / 2);
  await restartPostgres('immediate');
  // With the load still running.
  await assertBooksAreClean(shop.databaseUrl);

  const { finished, sent, cutOff } = await load.stop();
  t.diagnostic(`${finished.length} memberships; ${cutOff} of ${sent} tries were cut off`);
  assert.ok(cutOff > 0, 'no fault met a request');
  for (const membership of finished) await assertHasWhatSheWasTold(membership);

  const pieces = items.map(({ id }) => ({ itemId: id, size: 'M' }));
  const left = GARMENTS - finished.length;
  for (const server of servers) {
    const stock = await stockOf(via(server, world.ops), pieces);
    assert.deepEqual(stock, [left, left, GARMENTS, GARMENTS]);
  }
  await assertLiveCrosses(world, servers[0], servers[1]);
  await assertLiveCrosses(world, servers[1], servers[0]);
  await assertBooksAreClean(shop.databaseUrl);
});
