import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { startWorld } from '../../../testing/server.js';
import {
  checkIn,
  clean,
  conflict,
  idsOf,
  itemsOutOf,
  NOT_FOUND,
  noticesOf,
  reread,
  setStatus,
  shipReasonOf,
  startReturn,
  statesOf,
  stockOf,
} from './helpers.js';

const PRICE = 19900;

const world = await startWorld();
const { ops } = world;
after(world.stop);

async function memberWithBox({ plan = 'four', ...box } = {}) {
  const her = await world.member({ plan });
  const shipment = await world.box(her, box);
  const buy = (itemId, extra, options) =>
    her.post('/purchases', { shipmentId: shipment.id, itemId, ...extra }, options);
  return { her, box: shipment, ids: idsOf(shipment.items), buy };
}

async function purchaseChargesOf(her) {
  const { charges } = await her.get('/charges');
  const purchases = charges.filter((charge) => charge.kind === 'purchase');
  return purchases.map(({ status, amount }) => [status, amount]);
}

describe('returns', () => {
  test('receiving frees her slots, and only cleaning restocks, once', async () => {
    const { her, box, ids } = await memberWithBox();
    const progress = async () => [
      (await reread(her, box)).status,
      await itemsOutOf(her),
      await stockOf(her, box.items),
    ];
    const started = await startReturn(her, box);
    assert.deepEqual([started.status, started.itemIds], ['started', ids]);
    await assert.rejects(clean(ops, started), { status: 409 });
    assert.deepEqual(await progress(), ['return_started', 4, [4, 4, 4, 4]]);

    await checkIn(ops, started);
    await checkIn(ops, started, { [ids[0]]: { condition: 'missing' } });
    assert.deepEqual(await progress(), ['return_received', 0, [4, 4, 4, 4]]);

    await clean(ops, started);
    await clean(ops, started);
    await assert.rejects(checkIn(ops, started), { status: 409 });
    await assert.rejects(startReturn(her, box), { status: 409 });
    assert.deepEqual(await progress(), ['cleaned', 0, [5, 5, 5, 5]]);
    assert.deepEqual(idsOf((await her.get('/shipments?current=false')).shipments), [box.id]);
  });

  test('pieces left at home stay out, and the status follows the latest return', async () => {
    const { her, box, ids } = await memberWithBox();
    const first = await startReturn(her, box, ids.slice(0, 2));
    await assert.rejects(startReturn(her, box, [ids[2]]), conflict('return_pending'));
    await checkIn(ops, first);
    assert.deepEqual(statesOf(await reread(her, box)), ['returned', 'returned', 'out', 'out']);
    assert.deepEqual(idsOf((await her.get('/shipments?current=true')).shipments), [box.id]);

    await assert.rejects(startReturn(her, box, ids.slice(1)), { status: 409 });
    await assert.rejects(startReturn(her, box, []), { status: 422 });
    assert.deepEqual((await startReturn(her, box)).itemIds, ids.slice(2));
    await clean(ops, first);
    assert.equal((await reread(her, box)).status, 'return_started');
    assert.deepEqual(await stockOf(her, box.items), [5, 5, 4, 4]);
  });

  test('a return lists its pieces in the order of the box', async () => {
    const { her, box, ids } = await memberWithBox();
    const received = await checkIn(ops, await startReturn(her, box, ids.toReversed()));
    assert.deepEqual([received.itemIds, idsOf(received.items)], [ids, ids]);
  });

  test('she can take a return back until it is received', async () => {
    const { her, box, ids } = await memberWithBox();
    const takeBack = (started) => her.delete(`/returns/${started.id}`);
    const mistaken = await startReturn(her, box);
    assert.equal((await takeBack(mistaken)).shipment.status, 'delivered');
    assert.equal(await shipReasonOf(her), 'items_out');
    await assert.rejects(checkIn(ops, mistaken), NOT_FOUND);

    const received = await world.sendBack(her, box, [ids[0]]);
    await assert.rejects(takeBack(received), { status: 409 });
    assert.equal((await takeBack(await startReturn(her, box))).shipment.status, 'return_received');
  });

  test('past_due never blocks a return', async () => {
    const { her, box } = await memberWithBox();
    await her.put('/payment-method', { testCard: 'declines' });
    await world.clock((await her.get('/subscription')).subscription.currentPeriodEnd);

    assert.equal(await shipReasonOf(her), 'billing');
    assert.equal((await startReturn(her, box)).status, 'started');
  });
});

describe('check-in', () => {
  test('needs one known condition for each piece in the return', async () => {
    const { her, box, ids } = await memberWithBox();
    const started = await startReturn(her, box, ids.slice(0, 2));
    const attempts = [
      [{ ...started, itemIds: ids.slice(0, 1) }],
      [{ ...started, itemIds: ids.slice(1, 3) }],
      [{ ...started, itemIds: [ids[0], ids[0]] }],
      [started, { [ids[0]]: { condition: 'fine' } }],
      [started, { [ids[0]]: { condition: 'missing', retire: true } }],
    ];
    for (const attempt of attempts) await assert.rejects(checkIn(ops, ...attempt), { status: 422 });
    assert.equal((await reread(her, box)).status, 'return_started');
  });

  test('damage is flagged and never charged; ops retires a garment or its style', async () => {
    const { her, box, ids } = await memberWithBox();
    const received = await checkIn(ops, await startReturn(her, box), {
      [ids[1]]: { condition: 'minor_damage' },
      [ids[2]]: { condition: 'major_damage', retire: true },
      [ids[3]]: { condition: 'major_damage', retire: true, retireStyle: true },
    });
    await clean(ops, received);
    assert.deepEqual(await stockOf(her, box.items), [5, 5, 4, 4]);
    assert.deepEqual(
      (await reread(her, box)).items.map(({ item }) => item.status),
      ['live', 'live', 'live', 'retired'],
    );
    assert.equal((await her.get('/charges')).charges.length, 1);

    const flagsOf = async (itemId) => {
      const { flags } = await ops.get(`/staff/items/${itemId}/damage`);
      return flags.map(({ condition, retired, size }) => [condition, retired, size]);
    };
    assert.deepEqual(await flagsOf(ids[0]), []);
    assert.deepEqual(await flagsOf(ids[1]), [['minor_damage', false, 'M']]);
    assert.deepEqual(await flagsOf(ids[2]), [['major_damage', true, 'M']]);
  });

  test('a style retired while it is out still comes home', async () => {
    const { her, box, ids } = await memberWithBox();
    await setStatus(ops, { id: ids[0] }, 'retired');
    await clean(ops, await world.sendBack(her, box));
    assert.equal(await itemsOutOf(her), 0);
    assert.deepEqual(await stockOf(her, box.items), [5, 5, 5, 5]);
  });

  test('a missing piece counts as out until she sends it or ops settles it', async () => {
    const { her, box, ids, buy } = await memberWithBox();
    const settle = (itemId, state) =>
      ops.patch(`/staff/shipments/${box.id}/items/${itemId}`, { state });
    const [arrivedId, sentId, foundId, goneId] = ids;
    const missing = Object.fromEntries(ids.slice(1).map((id) => [id, { condition: 'missing' }]));
    await clean(ops, await checkIn(ops, await startReturn(her, box), missing));
    assert.deepEqual(statesOf(await reread(her, box)), ['returned', 'kept', 'kept', 'kept']);
    assert.equal(await itemsOutOf(her), 3);
    await assert.rejects(buy(foundId), { status: 409 });
    await assert.rejects(settle(arrivedId, 'written_off'), { status: 409 });

    const later = await startReturn(her, box, [sentId]);
    await assert.rejects(settle(sentId, 'written_off'), { status: 409 });
    await clean(ops, await checkIn(ops, later));
    await settle(foundId, 'out');
    const { shipment } = await settle(goneId, 'written_off');
    assert.deepEqual(statesOf(shipment), ['returned', 'returned', 'out', 'written_off']);
    assert.deepEqual(await stockOf(her, box.items), [5, 5, 4, 4]);
    assert.equal((await buy(foundId)).purchase.status, 'paid');
  });
});

describe('purchases', () => {
  test('a bought piece frees its slot, never restocks and gives no second box', async () => {
    const { her, box, ids, buy } = await memberWithBox();
    const { purchase } = await buy(ids[0], { price: PRICE });
    assert.deepEqual([purchase.status, purchase.price], ['paid', PRICE]);
    assert.deepEqual((await her.get(`/purchases/${purchase.id}`)).purchase, purchase);
    assert.deepEqual(statesOf(await reread(her, box)), ['purchased', 'out', 'out', 'out']);
    assert.equal(await itemsOutOf(her), 3);
    await assert.rejects(buy(ids[0]), { status: 409 });
    await assert.rejects(startReturn(her, box, [ids[0]]), { status: 409 });

    await clean(ops, await world.sendBack(her, box));
    assert.deepEqual(await stockOf(her, box.items), [4, 5, 5, 5]);
    assert.equal(await shipReasonOf(her), 'monthly_limit');
    assert.deepEqual(await purchaseChargesOf(her), [['paid', PRICE]]);
  });

  test('on Unlimited, buying her last piece readies the next box', async () => {
    const { her, ids, buy } = await memberWithBox({ plan: 'unlimited', count: 2 });
    await buy(ids[0]);
    assert.equal(await shipReasonOf(her), 'items_out');
    await buy(ids[1]);
    assert.equal(await shipReasonOf(her), 'too_few');
    assert.equal((await noticesOf(her, 'box_ready')).length, 1);
  });

  test('only a delivered piece outside a return can be bought, at today’s price', async () => {
    const { her, box, ids, buy } = await memberWithBox({ status: 'shipped' });
    await assert.rejects(buy(ids[0]), { status: 409 });
    await her.post(`/shipments/${box.id}/confirm-delivery`);
    await startReturn(her, box, [ids[0]]);
    await assert.rejects(buy(ids[0]), { status: 409 });
    await assert.rejects(buy((await world.item()).id), NOT_FOUND);

    await ops.patch(`/staff/items/${ids[1]}`, { purchasePrice: 25000 });
    await assert.rejects(buy(ids[1], { price: PRICE }), conflict('price_changed'));
    await buy(ids[1]);
    assert.deepEqual(await purchaseChargesOf(her), [['paid', 25000]]);
  });

  for (const [testCard, code] of Object.entries({ declines: 'declined', times_out: 'timeout' })) {
    test(`a card that ${testCard} changes nothing, and she can try again`, async () => {
      const { her, box, ids, buy } = await memberWithBox();
      const before = await reread(her, box);
      await her.put('/payment-method', { testCard });
      await assert.rejects(buy(ids[0], {}, { key: 'first' }), { status: 402, code });
      await her.put('/payment-method', { testCard: 'approves' });
      await assert.rejects(buy(ids[0], {}, { key: 'first' }), { status: 402, code });
      assert.deepEqual(await reread(her, box), before);
      assert.equal((await buy(ids[0], {}, { key: 'second' })).purchase.status, 'paid');
    });
  }

  test('the same key charges once, also when both arrive at once', async () => {
    const { her, ids, buy } = await memberWithBox();
    const pay = (itemId) => buy(itemId, {}, { key: 'pay' });
    const [first, twin] = await Promise.all([pay(ids[0]), pay(ids[0])]);
    assert.deepEqual([twin, await pay(ids[0])], [first, first]);
    await assert.rejects(pay(ids[1]), { status: 422 });
    assert.deepEqual(await purchaseChargesOf(her), [['paid', PRICE]]);
  });

  test('a payment in flight holds off that piece’s return and her other payments', async (t) => {
    const { her, box, ids, buy } = await memberWithBox();
    const { gateway } = world.context;
    const charge = gateway.charge;
    const refusals = [];
    const keepCode = (error) => refusals.push(error.code);
    t.mock.method(gateway, 'charge', async (payment) => {
      await startReturn(her, box).catch(keepCode);
      await buy(ids[1]).catch(keepCode);
      await startReturn(her, box, [ids[2]]).catch(keepCode);
      return charge(payment);
    });
    assert.equal((await buy(ids[0])).purchase.status, 'paid');
    assert.deepEqual(refusals, ['payment_pending', 'payment_pending']);
  });
});
