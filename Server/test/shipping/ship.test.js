import assert from 'node:assert/strict';
import { after, beforeEach, describe, test } from 'node:test';
import { startWorld } from '../../../testing/server.js';
import { ADDRESS } from '../../../testing/world.js';
import {
  checkIn,
  closetOf,
  conflict,
  idsOf,
  itemsOutOf,
  moveTo,
  noticesOf,
  reread,
  setStock,
  shipReasonOf,
  startReturn,
  statesOf,
  stockOf,
} from './helpers.js';

const START = '2030-04-01T12:00:00Z';
const RENEWAL = '2030-05-01T12:00:00Z';
const SLOTS = { four: 4, seven: 7, unlimited: 7 };

const world = await startWorld();
const { ops } = world;
after(world.stop);
beforeEach(() => world.setClock(START));

const plenty = await world.items(8, { sizes: [{ size: 'M', stock: 1000 }] });
const want = (her, count) => world.fillCloset(her, plenty.slice(0, count));

async function shipCloset(her) {
  const items = (await closetOf(her)).filter((entry) => entry.available);
  const seen = items.map(({ itemId, size }) => ({ itemId, size }));
  return (await her.post('/shipments', { items: seen })).shipment;
}

async function boxOf(her, count, status) {
  await want(her, count);
  return world.advance(await shipCloset(her), status);
}

/** The closet and Ship itself must give the same reason, and nothing may ship. */
async function assertBlocked(her, reason) {
  const before = await her.get('/closet');
  assert.deepEqual([before.ship.enabled, before.ship.reason], [false, reason]);
  await assert.rejects(shipCloset(her), conflict(reason));
  assert.deepEqual(await her.get('/closet'), before);
}

describe('the reasons that disable Ship', () => {
  test('no_plan', async () => {
    const her = await world.member({ plan: null });
    await want(her, 4);
    await assertBlocked(her, 'no_plan');
  });

  for (const [plan, slots] of Object.entries(SLOTS)) {
    test(`${plan}: billing when past_due, canceled or paused`, async () => {
      const members = [];
      while (members.length < 3) members.push(await world.member({ plan }));
      await members[0].put('/payment-method', { testCard: 'declines' });
      await members[1].delete('/subscription');
      await members[2].post('/subscription/pause');
      await world.clock(RENEWAL);
      for (const her of members) await assertBlocked(her, 'billing');
    });

    test(`${plan}: too_few, too_many, items_out and return_pending`, async () => {
      const her = await world.member({ plan });
      await want(her, plan === 'unlimited' ? 0 : slots - 1);
      await assertBlocked(her, 'too_few');
      await want(her, slots + 1);
      await assertBlocked(her, 'too_many');
      await her.delete(`/closet/${plenty[slots].id}`);
      const queued = await shipCloset(her);
      await assertBlocked(her, 'items_out');
      await startReturn(her, await world.advance(queued, 'delivered'));
      await assertBlocked(her, 'return_pending');
    });
  }

  for (const plan of ['four', 'seven']) {
    test(`${plan}: one box a period, announced once when the next can ship`, async () => {
      const her = await world.member({ plan });
      const box = await boxOf(her, SLOTS[plan], 'delivered');
      await world.sendBack(her, box, idsOf(box.items.slice(1)));
      await assertBlocked(her, 'items_out');
      await world.sendBack(her, box);
      await want(her, SLOTS[plan]);
      await assertBlocked(her, 'monthly_limit');
      assert.match((await her.get('/closet')).ship.message, /May 1\b/);
      assert.deepEqual(await noticesOf(her, 'box_ready'), []);

      await world.clock(RENEWAL);
      assert.equal((await shipCloset(her)).status, 'queued');
      assert.equal((await noticesOf(her, 'box_ready')).length, 1);
    });
  }

  test('an unused month does not roll over', async () => {
    const her = await world.member();
    await world.clock(RENEWAL);
    await world.sendBack(her, await boxOf(her, 4, 'delivered'));
    await assertBlocked(her, 'monthly_limit');
  });

  test('pieces out hold the box after a downgrade', async () => {
    const her = await world.member({ plan: 'seven' });
    const box = await boxOf(her, 7, 'delivered');
    await her.patch('/subscription', { planId: 'four' });
    await world.clock(RENEWAL);
    await want(her, 4);
    await assertBlocked(her, 'items_out');
    await world.sendBack(her, box);
    assert.equal(await shipReasonOf(her), null);
  });

  test('Unlimited swaps after each received return, up to her free slots', async () => {
    const her = await world.member({ plan: 'unlimited' });
    const box = await boxOf(her, 5, 'delivered');
    await assertBlocked(her, 'items_out');
    await checkIn(ops, await startReturn(her, box, [plenty[0].id]));
    await want(her, 4);
    await assertBlocked(her, 'too_many');
    await her.delete(`/closet/${plenty[3].id}`);
    const second = await shipCloset(her);
    assert.equal(await itemsOutOf(her), 7);
    await assertBlocked(her, 'items_out');

    await her.post(`/shipments/${second.id}/cancel`);
    assert.equal(await shipReasonOf(her), null, 'a canceled box is not her last shipment');
  });
});

describe('Ship', () => {
  test('takes the available entries off the shelf, with a copy of her address', async () => {
    const her = await world.member({ address: null });
    const waitedFor = await world.item({ sizes: [{ size: 'M', stock: 0 }] });
    const [, ...pieces] = await world.fillCloset(her, [waitedFor, ...(await world.items(4))]);
    assert.equal(await shipReasonOf(her), null);
    await assert.rejects(shipCloset(her), { status: 422, code: 'no_address' });

    await her.patch('/members/me', { shippingAddress: ADDRESS });
    const box = await shipCloset(her);
    await her.patch('/members/me', { shippingAddress: { ...ADDRESS, city: 'Salem' } });
    assert.deepEqual((await reread(her, box)).address, ADDRESS);
    assert.deepEqual(idsOf(box.items), idsOf(pieces));
    assert.deepEqual(await stockOf(her, pieces), [4, 4, 4, 4]);
    assert.deepEqual(idsOf(await closetOf(her)), [waitedFor.id]);
    assert.equal(await itemsOutOf(her), 4);
  });

  test('ships nothing when a piece sold out meanwhile, and says which', async () => {
    const her = await world.member();
    const items = await world.items(4);
    const pieces = await world.fillCloset(her, items);
    await setStock(ops, items[2], 'M', 0);
    const refusal = await her.post('/shipments', { items: pieces }).catch((error) => error);
    assert.deepEqual([refusal.code, refusal.body.unavailable], ['closet_changed', [pieces[2]]]);
    assert.deepEqual(await stockOf(her, pieces), [5, 5, 0, 5]);
    assert.deepEqual((await her.get('/shipments')).shipments, []);
  });

  test('ships nothing but what she saw', async () => {
    const her = await world.member({ plan: 'unlimited' });
    const [first, second] = await want(her, 2);
    const stranger = { itemId: plenty[2].id, size: 'M' };
    for (const items of [[], [first], [first, stranger], [first, { ...second, size: 'L' }]]) {
      await assert.rejects(her.post('/shipments', { items }), conflict('closet_changed'));
    }
    await assert.rejects(her.post('/shipments', { items: [first, first] }), { status: 422 });
  });

  test('the same key makes one shipment, at once or later; another body is a 422', async () => {
    const her = await world.member();
    const pieces = await want(her, 4);
    const ship = (items) => her.post('/shipments', { items }, { key: 'tap' });
    const [first, twin] = await Promise.all([ship(pieces), ship(pieces)]);
    assert.deepEqual(twin, first);
    await her.post(`/shipments/${first.shipment.id}/cancel`);
    assert.deepEqual(await ship(pieces), first);
    await assert.rejects(ship(pieces.slice(1)), { status: 422 });
    assert.equal((await her.get('/shipments')).shipments.length, 1);
  });

  test('a refusal is a first reply too', async () => {
    const her = await world.member({ address: null });
    const items = await want(her, 4);
    const ship = (key) => her.post('/shipments', { items }, { key });
    await assert.rejects(ship('first'), { code: 'no_address' });
    await her.patch('/members/me', { shippingAddress: ADDRESS });
    await assert.rejects(ship('first'), { code: 'no_address' });
    assert.equal((await ship('second')).shipment.status, 'queued');
  });
});

describe('a box that never arrives', () => {
  test('canceling brings back the stock, the entries and the month’s shipment, once', async () => {
    const her = await world.member();
    const box = await world.box(her, { status: 'queued' });
    await her.post(`/shipments/${box.id}/cancel`);
    const { shipment } = await her.post(`/shipments/${box.id}/cancel`);
    assert.deepEqual([shipment.status, ...statesOf(shipment)], Array(5).fill('canceled'));
    assert.deepEqual(await stockOf(her, box.items), [5, 5, 5, 5]);
    assert.deepEqual(idsOf(await closetOf(her)), idsOf(box.items));

    await world.sendBack(her, await world.advance(await shipCloset(her), 'delivered'));
    await assertBlocked(her, 'monthly_limit');
  });

  test('a lost box is written off at no charge, and the month’s shipment comes back', async () => {
    const her = await world.member();
    const box = await world.box(her, { status: 'shipped' });
    const { shipment } = await moveTo(ops, box, 'lost');
    assert.deepEqual(statesOf(shipment), Array(4).fill('written_off'));
    assert.deepEqual(await stockOf(her, box.items), [4, 4, 4, 4]);
    assert.equal((await her.get('/charges')).charges.length, 1);
    await want(her, 4);
    assert.equal(await shipReasonOf(her), null);
  });

  const renewals = {
    'after the renewal': () => world.clock(RENEWAL),
    'before the renewal job has reached her': () => world.setClock(RENEWAL),
  };
  for (const [from, to] of Object.entries({ packing: 'canceled', shipped: 'lost' })) {
    for (const [when, endPeriod] of Object.entries(renewals)) {
      test(`${to} ${when}, it is one extra shipment`, async () => {
        const her = await world.member();
        const box = await boxOf(her, 4, from);
        await endPeriod();
        await moveTo(ops, box, to);
        await world.sendBack(her, await boxOf(her, 4, 'delivered'));
        await world.sendBack(her, await boxOf(her, 4, 'delivered'));
        await assertBlocked(her, 'monthly_limit');
      });
    }
  }
});
