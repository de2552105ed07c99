import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach, describe, mock, test } from 'node:test';
import { onPostgres, startWorld } from '../../../testing/server.js';
import {
  checkIn,
  clean,
  idsOf,
  moveTo,
  reread,
  setStock,
  startReturn,
  stockOf,
} from './helpers.js';

const ROUNDS = 8;

const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

/** For each call, in order: 'ok' or the code of its refusal. */
async function outcomesOf(calls) {
  const settled = await Promise.allSettled(calls);
  return settled.map(({ status, reason }) => (status === 'fulfilled' ? 'ok' : reason.code));
}

const ship = (her, items, options) => her.post('/shipments', { items }, options);

describe('races', onPostgres, () => {
  let world;
  let warnings;

  before(async () => {
    world = await startWorld();
    warnings = mock.method(world.context.log, 'warn');
  });
  after(() => world.stop());

  // The server retries a deadlock, so only its warning shows that there was one.
  beforeEach(() => warnings.mock.resetCalls());
  afterEach(() => assert.equal(warnings.mock.callCount(), 0, 'a transaction deadlocked'));

  const unlimitedMember = () => world.member({ plan: 'unlimited' });

  test('of 50 members who ship the last garment at once, exactly one gets it', async () => {
    const item = await world.item({ sizes: [{ size: 'M', stock: 1 }] });
    const members = await times(50, unlimitedMember);
    const [pieces] = await Promise.all(members.map((her) => world.fillCloset(her, [item])));
    const outcomes = await outcomesOf(members.map((her) => ship(her, pieces)));
    assert.deepEqual(outcomes.sort(), [...Array(49).fill('closet_changed'), 'ok']);
    assert.deepEqual(await stockOf(world.ops, pieces), [0]);
  });

  test('a double tap on each of two devices makes one shipment', async () => {
    await times(ROUNDS, async () => {
      const her = await world.member();
      const tablet = await world.anotherDevice(her);
      const pieces = await world.fillCloset(her, await world.items(4));
      const [tap, twin, ...onTablet] = await outcomesOf([
        ...[her, her].map((device) => ship(device, pieces, { key: 'tap' })),
        ...[tablet, tablet].map((device) => ship(device, pieces)),
      ]);
      assert.equal(twin, tap);
      assert.deepEqual([tap, ...onTablet].sort(), ['items_out', 'items_out', 'ok']);
      assert.equal((await her.get('/shipments')).shipments.length, 1);
      assert.deepEqual(await stockOf(her, pieces), [4, 4, 4, 4]);
    });
  });

  test('twins get one reply, also when the reason for refusing goes away meanwhile', async () => {
    for (let round = 0; round < ROUNDS * 2; round += 1) {
      const her = await unlimitedMember();
      const item = await world.item({ sizes: [{ size: 'M', stock: 0 }] });
      const pieces = await world.fillCloset(her, [item]);
      const restocking = setStock(world.ops, item, 'M', 1);
      const taps = Array.from({ length: 8 }, () => ship(her, pieces, { key: 'tap' }));
      assert.equal(new Set(await outcomesOf(taps)).size, 1);
      await restocking;
    }
  });

  test('boxes sharing garments in opposite orders ship, cancel and come back', async () => {
    const count = 12;
    const items = await world.items(7, { sizes: [{ size: 'M', stock: count }] });
    const members = await times(count, unlimitedMember);
    const wanted = await times(count, (index) =>
      world.fillCloset(members[index], index % 2 ? items : items.toReversed()),
    );
    const shipAll = () => times(count, (index) => ship(members[index], wanted[index]));

    const canceled = await shipAll();
    assert.deepEqual(await stockOf(world.ops, wanted[0]), Array(7).fill(0));
    await times(count, (index) => moveTo(world.ops, canceled[index].shipment, 'canceled'));

    const worn = await shipAll();
    const retiring = Object.fromEntries(items.map(({ id }) => [id, { retireStyle: true }]));
    await times(count, async (index) => {
      const box = await world.advance(worn[index].shipment, 'delivered');
      const started = await startReturn(members[index], box);
      await clean(world.ops, await checkIn(world.ops, started, retiring));
    });
    assert.deepEqual(await stockOf(world.ops, wanted[0]), Array(7).fill(count));
  });

  test('buying and returning the same piece at once ends in one of the two', async () => {
    await times(ROUNDS, async (round) => {
      const her = await unlimitedMember();
      const box = await world.box(her, { count: 1 });
      const [itemId] = idsOf(box.items);
      const calls = [
        () => her.post('/purchases', { shipmentId: box.id, itemId }),
        () => startReturn(her, box, [itemId]),
      ];
      const outcomes = await outcomesOf((round % 2 ? calls : calls.reverse()).map((go) => go()));
      assert.equal(outcomes.filter((outcome) => outcome === 'ok').length, 1);

      const { items, returns } = await reread(her, box);
      const { charges } = await her.get('/charges');
      const ending = [items[0].state, returns.length, charges[0].kind];
      const isBought = returns.length === 0;
      assert.deepEqual(
        ending,
        isBought ? ['purchased', 0, 'purchase'] : ['out', 1, 'subscription'],
      );
    });
  });

  test('a cancellation or a cleaning sent twice at once restocks once', async () => {
    const [canceling, returning] = await times(2, () => world.member());
    const queued = await world.box(canceling, { status: 'queued' });
    const delivered = await world.box(returning);
    const received = await world.sendBack(returning, delivered);
    await times(4, () => canceling.post(`/shipments/${queued.id}/cancel`));
    await times(4, () => clean(world.ops, received));
    const pieces = [...queued.items, ...delivered.items];
    assert.deepEqual(await stockOf(world.ops, pieces), Array(8).fill(5));
  });

  test('twins of closet edits that also race each other get one reply each', async () => {
    const her = await world.member();
    const items = await world.items(6);
    await Promise.all(
      items.map(async ({ id }) => {
        const edit = () => her.put(`/closet/${id}`, { size: 'M', position: 0 }, { key: id });
        const [first, ...twins] = await times(4, edit);
        for (const twin of twins) assert.deepEqual(twin, first);
      }),
    );
    const { entries } = await her.get('/closet');
    assert.deepEqual(idsOf(entries).sort(), idsOf(items).sort());
  });

  test('a closet edit racing Ship never brings a shipped piece back', async () => {
    for (let round = 0; round < ROUNDS; round += 1) {
      const her = await unlimitedMember();
      const pieces = await world.fillCloset(her, await world.items(1));
      const soldOut = await world.item({ sizes: [{ size: 'M', stock: 0 }] });
      const edit = (index) => her.put(`/closet/${soldOut.id}`, { size: 'M' }, { key: `${index}` });
      await Promise.all([ship(her, pieces), times(4, edit)]);
      assert.deepEqual(idsOf((await her.get('/closet')).entries), [soldOut.id]);
    }
  });

  test('closet edits sent at once are all kept', async () => {
    const her = await world.member();
    const items = await world.items(12);
    await Promise.all(items.map((item) => world.fillCloset(her, [item])));
    assert.deepEqual(idsOf((await her.get('/closet')).entries).sort(), idsOf(items).sort());
  });
});
