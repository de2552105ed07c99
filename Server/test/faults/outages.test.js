import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSWORD } from '../../../testing/world.js';
import { listenAs } from '../community/sockets.js';
import { assertLiveCrosses } from './liveCheck.js';
import { startRelay } from './relay.js';
import { assertBooksAreClean, LOCK_STOCK, openSite, readyToShip, untilReady, via } from './shop.js';

// More than the pool holds, so that some are caught waiting for a connection.
const REQUESTS = 60;

async function openShop(t) {
  const site = await openSite();
  t.after(site.close);
  return { ...(await site.openShop()), cluster: site.cluster };
}

function assertUnavailable({ status, data, headers }) {
  assert.deepEqual([status, data.code, headers['retry-after']], [503, 'unavailable', '2']);
  assert.match(data.message, /try again in a moment/);
}

/** Has `outage.begin` catch a Ship inside its transaction, and checks all up to the recovery. */
async function assertRidesOut(shop, server, outage) {
  const { world } = shop;
  const { her: member, box } = await readyToShip(world);
  const her = via(server, member);
  const listener = await listenAs(server, her);
  const letGo = await shop.holdLock(LOCK_STOCK, [box.items[0].itemId]);
  const caught = her.http.post('/shipments', box, { headers: { 'Idempotency-Key': 'tap' } });
  await shop.untilWaiting(1);

  await outage.begin();
  const reads = Array.from({ length: REQUESTS }, () => her.http.get('/closet'));
  const signIn = server.visitor.http.post('/auth/login', { email: her.email, password: PASSWORD });
  (await Promise.all([caught, signIn, ...reads])).forEach(assertUnavailable);
  const health = await server.visitor.http.get('/health');
  assert.deepEqual([health.status, health.data.status], [503, 'database_down']);
  await listener.closed;

  await outage.end();
  await letGo();
  await Promise.all([server, world].map(untilReady));
  assert.equal((await her.post('/shipments', box, { key: 'tap' })).shipment.status, 'queued');
  assert.equal((await her.get('/shipments')).shipments.length, 1);
  await assertLiveCrosses(world, world, server);
  await assertBooksAreClean(shop.databaseUrl);

  const { status, stdout } = await server.stop();
  assert.equal(status, 0);
  assert.match(stdout, /lost the database".*the database is back/s);
  assert.doesNotMatch(stdout, /a (request|job) failed/);
}

test('with the database stopped, requests get a 503 until it is back', async (t) => {
  const shop = await openShop(t);
  await assertRidesOut(shop, await shop.startServer(), {
    begin: () => shop.cluster.halt('immediate'),
    end: shop.cluster.start,
  });
});

test('with the database silent, requests get a 503 until it is back', async (t) => {
  const shop = await openShop(t);
  const relay = await startRelay(t, shop.databaseUrl);
  await assertRidesOut(shop, await shop.startServer({ DATABASE_URL: relay.url }), {
    begin: relay.goSilent,
    end: relay.reopen,
  });
});

test('SIGTERM ends a process whose database is silent', async (t) => {
  const shop = await openShop(t);
  const relay = await startRelay(t, shop.databaseUrl);
  const server = await shop.startServer({ DATABASE_URL: relay.url });
  relay.goSilent();
  assert.equal((await server.stop('SIGTERM')).status, 0);
});
