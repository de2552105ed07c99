import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { startWorld } from '../../../testing/server.js';
import { ADDRESS } from '../../../testing/world.js';
import {
  allPages,
  checkIn,
  conflict,
  idsOf,
  moveTo,
  NOT_FOUND,
  noticesOf,
  reread,
  setStatus,
  setStock,
  startReturn,
} from './helpers.js';

const world = await startWorld();
const { ops } = world;
after(world.stop);

async function memberWithBox(status, name) {
  const her = await world.member({ plan: 'unlimited', name });
  return { her, box: await world.box(her, { count: 2, status }) };
}

const stepsOf = (shipment) => shipment.events.map((event) => event.step);

describe('delivery', () => {
  const NEXT_STEPS = {
    queued: ['packing', 'canceled'],
    packing: ['shipped', 'canceled'],
    shipped: ['delivered', 'lost'],
    delivered: [],
  };
  const STATUSES = [...Object.keys(NEXT_STEPS), 'canceled', 'lost', 'return_started', 'cleaned'];

  for (const [status, allowed] of Object.entries(NEXT_STEPS)) {
    test(`from ${status}, a repeat or a step out of order changes nothing`, async () => {
      const { her, box } = await memberWithBox(status);
      const seen = async () => [await reread(ops, box), await her.get('/notifications')];
      const before = await seen();
      await moveTo(ops, box, status);
      for (const wrong of STATUSES.filter((other) => ![status, ...allowed].includes(other))) {
        await assert.rejects(moveTo(ops, box, wrong, 'OTHER'), { status: 409 }, wrong);
      }
      if (status !== 'queued') {
        await assert.rejects(her.post(`/shipments/${box.id}/cancel`), { status: 409 });
      }
      if (status !== 'delivered') await assert.rejects(startReturn(her, box), { status: 409 });
      assert.deepEqual(await seen(), before);
    });
  }

  test('each step has its time and author, and she is told of those that ops took', async (t) => {
    const [morning, evening] = ['2020-03-02T09:00:00.000Z', '2020-03-02T18:00:00.000Z'];
    t.after(() => world.setClock(null));
    world.setClock(morning);
    const { her, box } = await memberWithBox('packing', 'Ada');
    await assert.rejects(her.post(`/shipments/${box.id}/confirm-delivery`), { status: 409 });
    await assert.rejects(moveTo(ops, box, 'shipped'), { status: 422 });
    await assert.rejects(moveTo(ops, box, 'shipped', '  '), { status: 422 });
    await moveTo(ops, box, 'shipped', '1Z 999');
    world.setClock(evening);
    const { shipment } = await her.post(`/shipments/${box.id}/confirm-delivery`);

    const { events } = await reread(ops, box);
    assert.deepEqual(
      events.map(({ step, actorName }) => `${step} ${actorName}`),
      ['queued Ada', 'packing Sample ops', 'shipped Sample ops', 'delivered Ada'],
    );
    assert.deepEqual([shipment.shippedAt, events[2].createdAt], [morning, morning]);
    assert.deepEqual([shipment.deliveredAt, events[3].createdAt], [evening, evening]);
    assert.ok(shipment.events.every((event) => !('actorName' in event)));
    assert.equal((await noticesOf(her, 'shipment_status')).length, 2);
  });

  test('a corrected tracking code is recorded, also when it comes with a step', async () => {
    const { her, box } = await memberWithBox('shipped');
    await moveTo(ops, box, 'shipped', 'SECOND');
    assert.match((await noticesOf(her, 'shipment_status'))[0].body, /SECOND/);
    const { shipment } = await moveTo(ops, box, 'delivered', 'THIRD');
    assert.equal(shipment.trackingCode, 'THIRD');
    assert.equal(stepsOf(shipment).filter((step) => step === 'tracking_corrected').length, 2);
  });

  test('a code from a label printed while packing can be corrected, and ships the box', async () => {
    const { box } = await memberWithBox('queued');
    await moveTo(ops, box, 'packing', 'LABEL');
    await moveTo(ops, box, 'packing', 'REPRINT');
    assert.equal((await moveTo(ops, box, 'shipped')).shipment.trackingCode, 'REPRINT');
  });

  test('another member’s shipment is a 404, and staff routes are for ops only', async () => {
    const { her, box } = await memberWithBox('delivered');
    const [itemId, returnedId] = idsOf(box.items);
    const { purchase } = await her.post('/purchases', { shipmentId: box.id, itemId });
    const started = await startReturn(her, box, [returnedId]);
    const other = await world.member();
    const attempts = [
      ['get', `/shipments/${box.id}`],
      ['get', '/shipments/nonsense'],
      ['post', `/shipments/${box.id}/cancel`],
      ['post', `/shipments/${box.id}/confirm-delivery`],
      ['post', `/shipments/${box.id}/returns`],
      ['delete', `/returns/${started.id}`],
      ['get', `/purchases/${purchase.id}`],
      ['post', '/purchases', { shipmentId: box.id, itemId }],
    ];
    for (const [method, path, body] of attempts) {
      await assert.rejects(other[method](path, body), NOT_FOUND, path);
    }
    assert.deepEqual((await other.get('/shipments')).shipments, []);
    for (const outsider of [her, await world.staff('stylist')]) {
      await assert.rejects(moveTo(outsider, box, 'delivered'), { status: 403 });
      await assert.rejects(checkIn(outsider, started), { status: 403 });
    }
  });
});

describe('work queues', () => {
  const found = async (query) =>
    idsOf(await allPages(ops, `/staff/shipments?limit=2&${query}`, 'shipments'));

  test('a queue runs oldest first, and is searched by member, code or number', async () => {
    const boxes = [];
    for (const name of ['Zoë Queue', 'Bea Queue', 'Cy Queue']) {
      boxes.push((await memberWithBox('shipped', name)).box);
    }
    await moveTo(ops, boxes[1], 'shipped', '9400 Ab 77');
    const search = (text) => found(`queue=shipped&q=${encodeURIComponent(text)}`);
    assert.deepEqual(await search('queue'), idsOf(boxes));
    assert.deepEqual(await search('ZOE'), [boxes[0].id]);
    assert.deepEqual(await search('00aB77'), [boxes[1].id]);
    assert.deepEqual(await search(`#${boxes[2].seq}`), [boxes[2].id]);
    for (const odd of ['%', '_', `'"\\`, '👗']) assert.deepEqual(await search(odd), []);
    assert.deepEqual(await found('queue=queued&q=queue'), []);
    await assert.rejects(found('queue=nonsense'), { status: 422 });
  });

  test('a return waits from when it was started, however old its box is', async () => {
    const older = await memberWithBox('delivered', 'Older Returner');
    const newer = await memberWithBox('delivered', 'Newer Returner');
    for (const { her, box } of [newer, older]) await startReturn(her, box);
    assert.deepEqual(await found('queue=returning&q=returner'), [newer.box.id, older.box.id]);
  });

  test('a box is in every queue that has work for it, and the tiles count them', async () => {
    const { her, box } = await memberWithBox('delivered', 'Three Queues');
    const [missingId, laterId] = idsOf(box.items);
    const first = await startReturn(her, box, [missingId]);
    await checkIn(ops, first, { [missingId]: { condition: 'missing' } });
    await startReturn(her, box, [laterId]);
    for (const queue of ['returning', 'cleaning', 'kept']) {
      assert.deepEqual(await found(`queue=${queue}&q=three`), [box.id]);
    }
    const { counts } = await ops.get('/staff/counts');
    for (const queue of ['queued', 'packing', 'shipped', 'returning', 'cleaning', 'kept']) {
      assert.equal(counts[queue], (await found(`queue=${queue}`)).length, queue);
    }
  });
});

describe('the packing slip', () => {
  async function slipOf(box) {
    const path = `/staff/shipments/${box.id}/packing-slip`;
    const { status, headers, data } = await ops.http.get(path);
    assert.deepEqual([status, headers['content-type']], [200, 'application/pdf']);
    return data;
  }

  test('seven long names and an accented address fit on one page', async () => {
    const address = { ...ADDRESS, name: 'Zoë Łukasiewicz-Nguyễn', line2: 'Bâtiment É' };
    const her = await world.member({ plan: 'seven', address });
    const name = 'Hand-Embroidered Silk Wrap Gown '.repeat(4).slice(0, 120);
    const brand = 'Maison Éléonore de Château '.repeat(3).slice(0, 80);
    const items = await world.items(7, { name, brand, colors: ['midnight blue', 'champagne'] });
    const { shipment } = await her.post('/shipments', {
      items: await world.fillCloset(her, items),
    });
    const pdf = await slipOf(await world.advance(shipment, 'shipped'));
    assert.equal(pdf.match(/\/Type \/Page\b/g).length, 1);
  });

  test('still prints once the address has gone with her account', async () => {
    const { box } = await memberWithBox('delivered');
    await world.context.db.rows('update shipments set address = null where id = $1', [box.id]);
    assert.match(await slipOf(box), /^%PDF.*%%EOF/s);
  });
});

describe('stock', () => {
  test('every change is a ledger row with who, why and when', async () => {
    const { her, box } = await memberWithBox('queued', 'Ada');
    const { item } = box.items[0];
    await her.post(`/shipments/${box.id}/cancel`);
    await setStock(ops, item, 'medium', 2);
    await setStock(ops, item, 'M', 2);
    const rows = await allPages(ops, `/staff/items/${item.id}/ledger?limit=3`, 'entries');
    assert.deepEqual(
      rows.map((row) => [row.reason, row.change, row.stockAfter, row.actorName, row.shipmentId]),
      [
        ['count', -3, 2, 'Sample ops', null],
        ['canceled', 1, 5, 'Ada', box.id],
        ['shipped', -1, 4, 'Ada', box.id],
        ['count', 5, 5, 'Sample ops', null],
      ],
    );
    assert.ok(rows.every((row) => Date.parse(row.createdAt) > 0));
  });

  test('a count from an old screen, or an impossible one, changes nothing', async () => {
    const item = await world.item();
    const count = (body) => ops.put(`/staff/items/${item.id}/stock`, body);
    for (const size of ['M', 'L']) {
      await assert.rejects(count({ size, stock: 9, expectedStock: 4 }), conflict('stock_changed'));
    }
    for (const stock of [-1, 1.5, '3', 1e12]) {
      await assert.rejects(count({ size: 'M', stock }), { status: 422 });
    }
    assert.deepEqual((await count({ size: 'S', stock: 2, expectedStock: 0 })).item.sizes, [
      { size: 'S', stock: 2 },
      { size: 'M', stock: 5 },
    ]);
  });

  test('a style only moves forward, and an edit leaves its other fields alone', async () => {
    const item = await world.item({ status: 'incoming', name: 'Crêpe Inventory Dress' });
    await setStatus(ops, item, 'live');
    await assert.rejects(setStatus(ops, item, 'incoming'), { status: 409 });
    const { item: retired } = await setStatus(ops, item, 'retired');
    await assert.rejects(setStatus(ops, item, 'live'), { status: 409 });
    assert.deepEqual(retired, { ...item, status: 'retired', liveOrder: retired.liveOrder });

    const { items, counts } = await ops.get('/staff/items?q=inventory+crepe&status=retired');
    assert.deepEqual([idsOf(items), counts], [[item.id], { incoming: 0, live: 0, retired: 1 }]);
  });

  test('every route of a style that does not exist is a 404', async () => {
    const nothing = { id: ops.id };
    for (const part of ['', '/ledger', '/damage']) {
      await assert.rejects(ops.get(`/staff/items/${nothing.id}${part}`), NOT_FOUND, part);
    }
    await assert.rejects(setStock(ops, nothing, 'M', 1), NOT_FOUND);
    await assert.rejects(setStatus(ops, nothing, 'live'), NOT_FOUND);
  });
});
