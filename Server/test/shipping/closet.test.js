import assert from 'node:assert/strict';
import { after, beforeEach, describe, test } from 'node:test';
import { startWorld } from '../../../testing/server.js';
import { FIT_PROFILE } from '../../../testing/world.js';
import {
  closetOf,
  conflict,
  emptyCatalog,
  idsOf,
  NOT_FOUND,
  noticesOf,
  setStatus,
  setStock,
  stockOf,
} from './helpers.js';

const world = await startWorld();
const { ops } = world;
after(world.stop);

const inSizes = (...sizes) => ({ sizes: sizes.map((size) => ({ size, stock: 1 })) });

async function memberWithCloset(count, fields) {
  const her = await world.member();
  const items = await world.items(count, fields);
  return { her, items, pieces: await world.fillCloset(her, items) };
}

describe('closet edits', () => {
  test('adding an item again changes its size in place, and reserves nothing', async () => {
    const { her, items, pieces } = await memberWithCloset(2, inSizes('S', 'M'));
    const { entry } = await her.put(`/closet/${items[0].id}`, { size: ' medium ' });
    assert.deepEqual([entry.size, entry.position, entry.available], ['M', 0, true]);
    assert.deepEqual(idsOf(await closetOf(her)), idsOf(items));
    assert.deepEqual(await stockOf(her, pieces), [1, 1]);
  });

  test('ordering ignores unknown ids, and unnamed entries follow', async () => {
    const { her, items } = await memberWithCloset(4);
    const [first, second, third, fourth] = idsOf(items);
    const itemIds = [fourth, 'unknown', second, fourth];
    const { entries } = await her.post('/closet/order', { itemIds });
    assert.deepEqual(idsOf(entries), [fourth, second, first, third]);
    assert.deepEqual(
      entries.map((entry) => entry.position),
      [0, 1, 2, 3],
    );
  });

  test('a removal can be repeated, and undone to the same place', async () => {
    const { her, items } = await memberWithCloset(3);
    await her.delete(`/closet/${items[1].id}`);
    await her.delete(`/closet/${items[1].id}`);
    assert.deepEqual(idsOf(await closetOf(her)), [items[0].id, items[2].id]);
    await her.put(`/closet/${items[1].id}`, { size: 'M', position: 1 });
    assert.deepEqual(idsOf(await closetOf(her)), idsOf(items));
  });

  test('moving the extra entries to Favorites enables Ship', async () => {
    const { her, items } = await memberWithCloset(6);
    const extra = idsOf(items.slice(4));
    const { ship } = await her.post('/closet/to-favorites', { itemIds: extra });
    assert.equal(ship.enabled, true);
    assert.deepEqual(idsOf((await her.get('/favorites')).items).sort(), extra.sort());
  });

  test('an unknown item, a missing size, an incoming style and staff are refused', async () => {
    const her = await world.member();
    const [live, incoming] = [await world.item(), await world.item({ status: 'incoming' })];
    await assert.rejects(her.put(`/closet/${her.id}`, { size: 'M' }), NOT_FOUND);
    await assert.rejects(her.put('/closet/nonsense', { size: 'M' }), NOT_FOUND);
    for (const body of [{ size: 'XL' }, { size: 'huge' }, { size: null }, undefined]) {
      await assert.rejects(her.put(`/closet/${live.id}`, body), { status: 422 });
    }
    await assert.rejects(her.put(`/closet/${incoming.id}`, { size: 'M' }), { status: 409 });
    await assert.rejects(ops.put(`/closet/${live.id}`, { size: 'M' }), { status: 403 });
    assert.deepEqual(await closetOf(her), []);
  });

  test('the closet stops at 50, and a canceled box pushes the last ones to Favorites', async () => {
    const her = await world.member();
    const box = await world.box(her, { status: 'queued' });
    const [oneMore, ...items] = await world.items(51);
    await world.fillCloset(her, items);
    await assert.rejects(world.fillCloset(her, [oneMore]), conflict('closet_full'));

    await her.post(`/shipments/${box.id}/cancel`);
    assert.deepEqual(idsOf(await closetOf(her)), idsOf([...box.items, ...items.slice(0, 46)]));
    const favorites = (await her.get('/favorites')).items;
    assert.deepEqual(idsOf(favorites).sort(), idsOf(items.slice(46)).sort());
  });

  test('a replayed edit gets its first reply and does not undo later ones', async () => {
    const { her, items } = await memberWithCloset(2);
    const [first, second] = idsOf(items);
    const edits = [
      () => her.post('/closet/order', { itemIds: [second, first] }, { key: 'order' }),
      () => her.delete(`/closet/${second}`, undefined, { key: 'remove' }),
      () => her.put(`/closet/${second}`, { size: 'M', position: 0 }, { key: 'put' }),
      () => her.post('/closet/to-favorites', { itemIds: [first] }, { key: 'favorite' }),
    ];
    const firstReplies = [];
    for (const edit of edits) firstReplies.push(await edit());
    await her.put(`/closet/${first}`, { size: 'M', position: 0 });

    for (const [index, edit] of edits.entries()) {
      assert.deepEqual(await edit(), firstReplies[index]);
      assert.deepEqual(idsOf(await closetOf(her)), [first, second]);
    }
  });

  test('a key that was stored without its reply still gets an answer', async () => {
    const { her, items } = await memberWithCloset(1, inSizes('S', 'M'));
    const resize = () => her.put(`/closet/${items[0].id}`, { size: 'M' }, { key: 'cut-short' });
    await resize();
    await world.context.db.rows(`update idempotency_keys set reply = null where key = 'cut-short'`);
    assert.equal((await resize()).entry.size, 'M');

    await her.delete(`/closet/${items[0].id}`);
    await setStatus(ops, items[0], 'retired');
    await assert.rejects(resize(), { status: 409 });
  });

  test('a key belongs to one request of one member', async () => {
    const [her, other] = [await world.member(), await world.member()];
    const [first, second] = await world.items(2);
    const add = (member, item, key = 'a') =>
      member.put(`/closet/${item.id}`, { size: 'M' }, { key });
    await add(her, first);
    await assert.rejects(add(her, second), { status: 422 });
    await assert.rejects(add(her, second, 'k'.repeat(5000)), { status: 422 });
    await add(other, second);
    assert.deepEqual(idsOf(await closetOf(her)), [first.id]);
    assert.deepEqual(idsOf(await closetOf(other)), [second.id]);
  });
});

describe('availability', () => {
  test('a sold-out entry stays, is marked, stops counting, and she is told once', async () => {
    const { her, items } = await memberWithCloset(4, inSizes('M', 'L'));
    await setStock(ops, items[1], 'L', 0);
    assert.deepEqual(await noticesOf(her, 'closet_sold_out'), []);

    await setStock(ops, items[1], 'M', 0);
    const notices = await noticesOf(her, 'closet_sold_out');
    await setStock(ops, items[1], 'M', 0);
    assert.deepEqual(await noticesOf(her, 'closet_sold_out'), notices);
    assert.deepEqual(idsOf(notices.map((notice) => notice.data)), [items[1].id]);
    const { entries, ship } = await her.get('/closet');
    assert.deepEqual(
      entries.map((entry) => entry.available),
      [true, false, true, true],
    );
    assert.equal(ship.reason, 'too_few');
  });

  test('she may wait for a sold-out size; newer news replaces only unread news', async () => {
    const { her, items } = await memberWithCloset(1, { sizes: [{ size: 'M', stock: 0 }] });
    const kinds = async () => (await her.get('/notifications')).notifications.map((n) => n.kind);
    await setStock(ops, items[0], 'M', 2);
    await setStock(ops, items[0], 'M', 3);
    assert.deepEqual(await kinds(), ['closet_back_in_stock']);
    await setStock(ops, items[0], 'M', 0);
    assert.deepEqual(await kinds(), ['closet_sold_out']);
    await her.post('/notifications/read');
    await setStock(ops, items[0], 'M', 1);
    assert.deepEqual(await kinds(), ['closet_back_in_stock', 'closet_sold_out']);
  });

  test('her Ship tells others who wanted the last garment, but not her', async () => {
    const { her, items, pieces } = await memberWithCloset(4, inSizes('M'));
    const [waiting, quiet] = [await world.member(), await world.member()];
    await quiet.patch('/members/me', { notifPrefs: { shipments: false } });
    for (const member of [waiting, quiet]) await world.fillCloset(member, [items[0]]);
    await her.post('/shipments', { items: pieces });
    assert.equal((await noticesOf(waiting, 'closet_sold_out')).length, 1);
    assert.deepEqual(await noticesOf(her, 'closet_sold_out'), []);
    assert.deepEqual(await noticesOf(quiet, 'closet_sold_out'), []);
  });

  test('a retired style is unavailable, whatever its stock does next', async () => {
    const { her, items } = await memberWithCloset(1);
    await setStatus(ops, items[0], 'retired');
    await setStock(ops, items[0], 'M', 0);
    await setStock(ops, items[0], 'M', 4);
    assert.equal((await closetOf(her))[0].available, false);
    assert.equal((await noticesOf(her, 'closet_sold_out')).length, 1);
    assert.deepEqual(await noticesOf(her, 'closet_back_in_stock'), []);
  });
});

describe('suggestions', () => {
  beforeEach(() => emptyCatalog(world));

  test('Fill my box adds her best pieces in her size, up to the slots', async () => {
    const her = await world.member({ profile: { ...FIT_PROFILE, neverSend: ['red'] } });
    const styleTags = ['classic', 'minimal'];
    const [chosen, best] = await world.items(2, { styleTags });
    await world.item({ styleTags, ...inSizes('10') });
    await world.item({ styleTags, colors: ['red'] });
    const [, older, newer] = await world.items(3);
    const soldOut = await world.item({ sizes: [{ size: 'M', stock: 0 }] });
    await world.fillCloset(her, [chosen, soldOut]);

    const { entries, ship, addedItemIds } = await her.post('/closet/fill');
    assert.deepEqual(addedItemIds, idsOf([best, newer, older]));
    assert.deepEqual(idsOf(entries), idsOf([chosen, soldOut, best, newer, older]));
    assert.equal(ship.enabled, true);
    assert.deepEqual((await her.post('/closet/fill')).addedItemIds, []);
  });

  for (const [fitPref, size] of Object.entries({ fitted: '8', relaxed: '10' })) {
    test(`Fill my box takes size ${size} for a ${fitPref} M`, async () => {
      await world.item({ category: 'top', ...inSizes('6', '10', '8', '12') });
      const her = await world.member({ profile: { ...FIT_PROFILE, fitPref } });
      const { entries } = await her.post('/closet/fill');
      assert.deepEqual(
        entries.map((entry) => entry.size),
        [size],
      );
    });
  }

  test('on Unlimited it fills only her free slots, with nothing that she has out', async () => {
    const her = await world.member({ plan: 'unlimited' });
    const [, ...newest] = await world.items(3);
    await world.box(her, { count: 5 });
    assert.deepEqual((await her.post('/closet/fill')).addedItemIds, idsOf(newest).reverse());
  });

  test('Fill my box prefers new pieces to worn ones, and skips owned and turned-down ones', async () => {
    const her = await world.member({ plan: 'unlimited' });
    const [fresh, turnedDown] = await world.items(2);
    const box = await world.box(her, { count: 2 });
    const [bought, worn] = idsOf(box.items);
    await her.post('/purchases', { shipmentId: box.id, itemId: bought });
    await world.sendBack(her, box);

    const { addedItemIds } = await her.post('/closet/fill', { exceptItemIds: [turnedDown.id] });
    assert.deepEqual(addedItemIds, [fresh.id, worn]);
    const { pieces } = await her.get('/members/me/pieces');
    assert.deepEqual(pieces, [
      { itemId: bought, size: 'M', state: 'purchased', shipmentId: box.id },
    ]);
  });

  test('Fill my box needs a plan and sizes', async () => {
    const [noPlan, noSizes] = [
      await world.member({ plan: null }),
      await world.member({ profile: null }),
    ];
    await assert.rejects(noPlan.post('/closet/fill'), conflict('no_plan'));
    await assert.rejects(noSizes.post('/closet/fill'), conflict('no_profile'));
  });

  test('similar pieces share the category, are in her size, and lead with the same style', async () => {
    const her = await world.member({ profile: { ...FIT_PROFILE, neverSend: ['red'] } });
    const styleTags = ['boho'];
    const [wanted, alike] = await world.items(2, { styleTags });
    const otherStyle = await world.item();
    for (const misfit of [{ category: 'skirt' }, inSizes('XL'), { colors: ['red'] }]) {
      await world.item({ styleTags, ...misfit });
    }
    const { items } = await her.get(`/items/${wanted.id}/similar`);
    assert.deepEqual(idsOf(items), idsOf([alike, otherStyle]));
  });
});
