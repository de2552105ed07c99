import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { after, before, describe, test } from 'node:test';
import { PG_MIGRATE_LOCK_ID } from 'node-pg-migrate';
import { DAY_MS } from '@clothing-rental/rules/billing/periods';
import { createDatabase } from '../../../testing/postgres.js';
import { stockOf } from '../shipping/helpers.js';
import { assertLiveCrosses } from './liveCheck.js';
import { assertBooksAreClean, eventually, LOCK_STOCK, openSite, readyToShip, via } from './shop.js';

const site = await openSite();
after(site.close);

const times = (count, make) => Promise.all(Array.from({ length: count }, make));

test('two processes that start at once on an empty database migrate it once', async () => {
  const database = site.inspect(await createDatabase(site.cluster.url));
  const letBothGo = await database.holdLock('select pg_advisory_lock($1)', [PG_MIGRATE_LOCK_ID]);
  const starting = times(2, () => database.startServer());
  await database.untilWaiting(2);
  await letBothGo();

  for (const server of await starting) {
    assert.equal((await server.visitor.get('/plans')).plans.length, 3);
  }
  const applied = await database.sql(`select name as file from migrations order by id`);
  assert.deepEqual(
    applied.map(({ file }) => file),
    readdirSync(new URL('../../migrations', import.meta.url))
      .map((file) => file.replace(/\.\w+$/, ''))
      .sort(),
  );
});

test('two processes that run the jobs at once renew, remind and announce once', async () => {
  const shop = await site.openShop();
  const { world } = shop;
  world.setClock(Date.now() - 40 * DAY_MS);
  const renewing = await times(20, () => world.member());
  world.setClock(Date.now() - 27.5 * DAY_MS);
  const pausing = await world.member();
  await world.box(pausing);
  await pausing.post('/subscription/pause');
  await shop.sql(
    `update subscriptions set current_period_end = now() + interval '1 day' where member_id = $1`,
    [pausing.id],
  );
  const notice = { kind: 'service', title: 'We have moved', body: 'Returns have a new address.' };
  await shop.sql('insert into broadcasts (notice) values ($1)', [notice]);

  // Each job stops at its first notice, until both processes are in all three.
  const letAllGo = await shop.holdLock('lock table notifications in share mode');
  const servers = await times(2, () => shop.startServer());
  await shop.untilWaiting(6);
  await letAllGo();

  const told = async (title) => {
    const rows = await shop.sql('select member_id from notifications where title like $1', [title]);
    return rows.map((row) => row.member_id).sort();
  };
  const idsOf = (members) => members.map(({ id }) => id).sort();
  async function assertEachIsDoneOnce() {
    assert.deepEqual(await told('%has renewed'), idsOf(renewing));
    assert.deepEqual(await told('%start your pause'), [pausing.id]);
    assert.deepEqual(await told(notice.title), idsOf([...renewing, pausing]));
    const renewals = await shop.sql(`select member_id as id from charges where kind = 'renewal'`);
    assert.deepEqual(idsOf(renewals), idsOf(renewing));
  }
  await eventually(assertEachIsDoneOnce);
  await Promise.all(servers.map((server) => server.stop()));
  await assertEachIsDoneOnce();
});

describe('two processes on one database', () => {
  let shop;
  let world;
  let servers;

  before(async () => {
    shop = await site.openShop();
    world = shop.world;
    servers = await times(2, () => shop.startServer());
  });

  /** Sends one request to both processes at once, with one key. Resolves to their one reply. */
  async function sendToBoth(her, method, path, body) {
    const options = { key: `${method} ${path}` };
    const letBothGo = await shop.holdLock('select from members where id = $1 for update', [her.id]);
    const replies = servers.map((server) => via(server, her)[method](path, body, options));
    await shop.untilWaiting(2);
    await letBothGo();
    const [first, second] = await Promise.all(replies);
    assert.deepEqual(first, second);
    return first;
  }

  test('of 12 members who ship the last garment on both, exactly one gets it', async () => {
    const item = await world.item({ sizes: [{ size: 'M', stock: 1 }] });
    const members = await times(12, () => world.member({ plan: 'unlimited' }));
    const [items] = await Promise.all(members.map((her) => world.fillCloset(her, [item])));
    const letAllGo = await shop.holdLock(LOCK_STOCK, [item.id]);
    const outcomes = members.map((her, index) =>
      via(servers[index % 2], her)
        .post('/shipments', { items })
        .then(
          () => 'shipped',
          (error) => error.code,
        ),
    );
    await shop.untilWaiting(12);
    await letAllGo();

    const expected = [...Array(11).fill('closet_changed'), 'shipped'];
    assert.deepEqual((await Promise.all(outcomes)).sort(), expected);
    for (const server of servers) {
      assert.deepEqual(await stockOf(via(server, world.ops), items), [0]);
    }
  });

  test('a key sent to both ships, buys and upgrades once', async () => {
    const { her, box } = await readyToShip(world);
    const { shipment } = await sendToBoth(her, 'post', '/shipments', box);
    await world.advance(shipment, 'delivered');
    const piece = { shipmentId: shipment.id, itemId: box.items[0].itemId };
    await sendToBoth(her, 'post', '/purchases', piece);
    await sendToBoth(her, 'patch', '/subscription', { planId: 'seven' });

    assert.equal((await her.get('/shipments')).shipments.length, 1);
    assert.deepEqual(await stockOf(her, box.items), [4, 4, 4, 4]);
    const { charges } = await her.get('/charges');
    assert.deepEqual(
      charges.map(({ status, amount }) => `${status} ${amount}`),
      ['paid 4000', 'paid 19900', 'paid 7900'],
    );
  });

  const deleteSlowly = (her) => shop.holdLock('delete from members where id = $1', [her.id]);

  test('a change that meets her account’s deletion is refused, and is no fault', async () => {
    const [her, item] = await Promise.all([world.member({ plan: null }), world.item()]);
    const finishDeleting = await deleteSlowly(her);
    const reply = via(servers[0], her).http.put(`/favorites/${item.id}`);
    await shop.untilWaiting(1);
    await finishDeleting();
    assert.ok([404, 409].includes((await reply).status));
  });

  test('an announcement that meets a deletion still reaches the others', async () => {
    const [leaving, staying] = await times(2, () => world.member({ plan: null }));
    const finishDeleting = await deleteSlowly(leaving);
    const notice = { kind: 'service', title: 'We have moved', body: 'See the new address.' };
    await world.ops.post('/staff/announcements', notice);
    await shop.untilWaiting(1);
    await finishDeleting();
    await world.clock();
    assert.equal((await staying.get('/notifications')).notifications.length, 1);
  });

  test('a comment and its push cross between them, both ways', async () => {
    await assertLiveCrosses(world, servers[0], servers[1]);
    await assertLiveCrosses(world, servers[1], servers[0]);
  });

  test('the books are clean afterwards', () => assertBooksAreClean(shop.databaseUrl));
});
