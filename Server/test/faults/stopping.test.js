import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import { after, describe, test } from 'node:test';
import { listenAs } from '../community/sockets.js';
import { assertBooksAreClean, eventually, LOCK_STOCK, openSite, readyToShip, via } from './shop.js';

const CUT_OFF = /cut off unfinished requests/;

const site = await openSite();
after(site.close);

async function connectTo(server, text) {
  const { port, hostname } = new URL(server.url);
  const socket = net.connect(port, hostname).on('error', () => {});
  await once(socket, 'connect');
  if (text) socket.write(text);
  return socket;
}

/** Starts her Ship on `server`, and holds it up inside its transaction until `letGo`. */
async function beginShipping(shop, server) {
  const { her, box } = await readyToShip(shop.world);
  const letGo = await shop.holdLock(LOCK_STOCK, [box.items[0].itemId]);
  const shipOn = (process) => via(process, her).post('/shipments', box, { key: 'tap' });
  const reply = shipOn(server).catch((error) => error);
  await shop.untilWaiting(1);
  return { her, reply, letGo, shipOn };
}

describe('a process that is told to stop, or stops dead', { concurrency: true }, () => {
  test('SIGTERM lets a request finish, and waits for no idle connection', async () => {
    const shop = await site.openShop();
    const server = await shop.startServer();
    const { her, reply, letGo } = await beginShipping(shop, server);
    await connectTo(server);
    const keptAlive = await connectTo(server, 'GET /api/plans HTTP/1.1\r\nHost: shop\r\n\r\n');
    await once(keptAlive, 'data');
    const listener = await listenAs(server, her);

    const stopped = server.stop('SIGTERM');
    await listener.closed;
    await eventually(() => assert.rejects(server.visitor.get('/health'), { code: 'ECONNREFUSED' }));
    await letGo();

    assert.equal((await reply).shipment.status, 'queued');
    const { status, stdout } = await stopped;
    assert.equal(status, 0);
    assert.doesNotMatch(stdout, CUT_OFF);
  });

  test('a request and a job that never end do not hold the exit', async () => {
    const shop = await site.openShop();
    // Both housekeeping and a sign-in need this table.
    await shop.holdLock('lock table rate_limits');
    const server = await shop.startServer();
    const reply = server.visitor.post('/auth/login', {}).catch((error) => error);
    await shop.untilWaiting(2);

    const { status, stdout } = await server.stop('SIGTERM');
    assert.equal(status, 0);
    assert.match(stdout, CUT_OFF);
    assert.equal((await reply).code, 'ECONNRESET');
  });

  test('a change that waits too long for a lock gets a 503, and can be sent again', async () => {
    const shop = await site.openShop();
    const { reply, letGo, shipOn } = await beginShipping(shop, shop.world);
    assert.equal((await reply).status, 503);
    await letGo();
    assert.equal((await shipOn(shop.world)).shipment.status, 'queued');
  });

  test('a process frozen in a transaction loses its locks, and carries on once thawed', async () => {
    const shop = await site.openShop();
    const server = await shop.startServer();
    const { her, reply, letGo, shipOn } = await beginShipping(shop, server);
    server.signal('SIGSTOP');
    await letGo();

    const { shipment } = await shipOn(shop.world);
    server.signal('SIGCONT');
    assert.equal((await reply).status, 503);
    assert.equal((await shipOn(server)).shipment.id, shipment.id);
    assert.equal((await her.get('/shipments')).shipments.length, 1);
    await assertBooksAreClean(shop.databaseUrl);
  });
});
