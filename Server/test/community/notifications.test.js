import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { notify } from '../../services/notifications/notify.js';
import { comment, postLook, startQuietWorld, updatesOf } from './support.js';

const world = await startQuietWorld();
const { ops } = world;

const TOGGLES = ['shipments', 'feed', 'stylist', 'promos'];
const APRIL_1 = '2027-04-01T00:00:00Z';
const MAY_1 = '2027-05-01T00:00:00Z';

const setStock = (item, stock) => ops.put(`/staff/items/${item.id}/stock`, { size: 'M', stock });

function joinInApril(options) {
  world.setClock(APRIL_1);
  return world.member(options);
}

async function inHerCloset(her, stock) {
  const item = await world.item({ sizes: [{ size: 'M', stock }] });
  await world.fillCloset(her, [item]);
  return item;
}

function stockChange(from, to) {
  return async (her) => {
    const item = await inHerCloset(her, from);
    await setStock(item, to);
    return { itemId: item.id };
  };
}

function announcement(kind) {
  return async () => {
    await ops.post('/staff/announcements', { kind, title: 'News', body: 'From the team' });
  };
}

const fromStylist = (kind) => (her) =>
  notify(world.context, [her.id], { kind, title: 'From your stylist', body: 'Hello' });

/** Each kind's toggle, and its cause, which resolves to the subject that a tap should open. */
const KINDS = {
  closet_sold_out: ['shipments', stockChange(1, 0)],
  closet_back_in_stock: ['shipments', stockChange(0, 1)],
  shipment_status: [
    'shipments',
    async (her) => ({ shipmentId: (await world.box(her, { status: 'packing' })).id }),
  ],
  box_ready: [
    'shipments',
    async (her) => {
      await world.sendBack(her, await world.box(her));
      world.setClock(MAY_1);
    },
  ],
  fit_feedback: [
    'feed',
    async () => ({ lookId: (await postLook(await world.member(), { askFeedback: true })).id }),
  ],
  look_comment: [
    'feed',
    async (her) => {
      const look = await postLook(her);
      await comment(her, look, 'Her own comment tells her nothing');
      await comment(await world.member(), look);
      return { lookId: look.id };
    },
  ],
  stylist_message: ['stylist', fromStylist('stylist_message')],
  stylist_pick: ['stylist', fromStylist('stylist_pick')],
  promo: ['promos', announcement('promo')],
  preview_live: [
    'promos',
    async (her) => {
      const [wanted, unwanted] = await world.items(2, { status: 'incoming' });
      for (const item of [wanted, unwanted]) {
        await her.put(`/preview-ratings/${item.id}`, { stars: 4, wouldRent: item === wanted });
        await ops.patch(`/staff/items/${item.id}`, { status: 'live' });
      }
      return { itemId: wanted.id };
    },
  ],
  billing: [null, () => world.setClock(MAY_1)],
  service: [null, announcement('service')],
};

test('promos start off and the other toggles on', async () => {
  const { notifPrefs } = await world.member({ plan: null });
  assert.deepEqual(notifPrefs, { shipments: true, feed: true, stylist: true, promos: false });
});

// Every other toggle is set the opposite way, so a kind that follows the wrong one fails.
for (const [kind, [ownToggle, cause]] of Object.entries(KINDS)) {
  for (const isOn of [true, false]) {
    const isSent = isOn || !ownToggle;
    const others = `${ownToggle ? 'the other' : 'all'} toggles ${isOn ? 'off' : 'on'}`;

    test(`${kind} is ${isSent ? 'sent once' : 'not created'} with ${others}`, async () => {
      const her = await joinInApril();
      const toggles = TOGGLES.map((toggle) => [toggle, toggle === ownToggle ? isOn : !isOn]);
      await her.patch('/members/me', { notifPrefs: Object.fromEntries(toggles) });

      const subject = await cause(her);
      await world.clock();
      const notices = await updatesOf(her, kind);
      assert.equal(notices.length, isSent ? 1 : 0);
      for (const { data } of notices) assert.deepEqual(data, { ...data, ...subject });
    });
  }
}

test('a notice goes only if its cause commits', async () => {
  const her = await world.member();
  const failing = world.context.db.transaction(async (db) => {
    await notify({ ...world.context, db }, [her.id], { kind: 'service', title: 'A', body: 'B' });
    throw new Error('the cause failed');
  });
  await assert.rejects(failing, /the cause failed/);
  assert.deepEqual(await updatesOf(her, 'service'), []);
});

describe('box_ready', () => {
  const readyCount = async (her) => (await updatesOf(her, 'box_ready')).length;

  test('waits for the last hold, whichever that is, and goes once', async () => {
    const her = await joinInApril();
    const shipment = await world.box(her);
    const [first, ...others] = shipment.items.map((piece) => piece.itemId);
    await world.clock(MAY_1);
    await world.sendBack(her, shipment, others);
    assert.equal(await readyCount(her), 0);

    const lastReturn = await world.sendBack(her, shipment, [first]);
    assert.equal(await readyCount(her), 1);
    await ops.post(`/staff/returns/${lastReturn.id}/clean`);
    await world.clock('2027-06-01T00:00:00Z');
    assert.equal(await readyCount(her), 1);
  });

  test('follows each swap on Unlimited, and an upgrade that lifts the monthly limit', async () => {
    const her = await joinInApril();
    await world.sendBack(her, await world.box(her));
    assert.equal(await readyCount(her), 0);
    await her.patch('/subscription', { planId: 'unlimited' });
    assert.equal(await readyCount(her), 1);
    await world.sendBack(her, await world.box(her, { count: 1 }));
    assert.equal(await readyCount(her), 2);
  });

  test('waits while she is past_due', async () => {
    const her = await joinInApril();
    await world.sendBack(her, await world.box(her));
    await her.put('/payment-method', { testCard: 'declines' });
    await world.clock(MAY_1);
    assert.equal(await readyCount(her), 0);
    await her.put('/payment-method', { testCard: 'approves' });
    await her.post('/subscription/pay');
    assert.equal(await readyCount(her), 1);
  });
});

describe('stock news', () => {
  const kindsOf = async (her) => (await her.get('/notifications')).notifications.map((n) => n.kind);

  test('goes once per change, and a newer one replaces only an unread older one', async () => {
    const her = await world.member();
    const item = await inHerCloset(her, 2);
    for (const stock of [1, 0, 0]) await setStock(item, stock);
    assert.deepEqual(await kindsOf(her), ['closet_sold_out']);
    for (const stock of [1, 3]) await setStock(item, stock);
    assert.deepEqual(await kindsOf(her), ['closet_back_in_stock']);

    await her.post('/notifications/read');
    await setStock(item, 0);
    assert.deepEqual(await kindsOf(her), ['closet_sold_out', 'closet_back_in_stock']);
  });

  test('of a Ship goes to the others who wanted the piece, never to her', async () => {
    const her = await world.member({ plan: 'unlimited' });
    const other = await world.member();
    const items = await world.fillCloset(her, [await inHerCloset(other, 1)]);
    await her.post('/shipments', { items });
    assert.deepEqual(await kindsOf(her), []);
    assert.deepEqual(await kindsOf(other), ['closet_sold_out']);
  });
});

describe('Updates', () => {
  const tell = (her, title) =>
    notify(world.context, [her.id], { kind: 'service', title, body: '' });
  const titlesOf = ({ notifications }) => notifications.map((notice) => notice.title);

  test('are paged newest first, and read one by one or up to the newest seen', async () => {
    const her = await world.member();
    for (const title of ['1', '2', '3']) await tell(her, title);
    const page = await her.get('/notifications?limit=2');
    const rest = await her.get(`/notifications?cursor=${page.nextCursor}`);
    assert.deepEqual([titlesOf(page), page.unread], [['3', '2'], 3]);
    assert.deepEqual([titlesOf(rest), rest.nextCursor], [['1'], null]);

    const [{ id }] = page.notifications;
    await assert.rejects(ops.post(`/notifications/${id}/read`), { status: 404 });
    assert.deepEqual(await her.post(`/notifications/${id}/read`), { unread: 2 });
    assert.deepEqual(await her.post(`/notifications/${id}/read`), { unread: 2 });
    await tell(her, '4');
    assert.deepEqual(await her.post('/notifications/read', { upToId: id }), { unread: 1 });
    assert.deepEqual(await her.post('/notifications/read'), { unread: 0 });
  });

  test('refuse ids and cursors that cannot exist', async () => {
    const tooLarge = '9'.repeat(30);
    await assert.rejects(ops.post(`/notifications/${tooLarge}/read`), { status: 404 });
    await assert.rejects(ops.post('/notifications/read', { upToId: tooLarge }), { status: 422 });
    await assert.rejects(ops.get('/notifications?cursor=soon'), { status: 422 });
  });
});

test('only ops announces, only a promo or service update, and a retry sends nothing', async () => {
  const her = await world.member({ plan: null });
  const news = { kind: 'service', title: 'Closed on Monday', body: 'Boxes ship on Tuesday.' };
  const announce = (sender, body, key) => sender.post('/staff/announcements', body, { key });
  await assert.rejects(announce(her, news), { status: 403 });
  await assert.rejects(announce(ops, { ...news, kind: 'billing' }), { status: 422 });
  await Promise.all([announce(ops, news, 'once'), announce(ops, news, 'once')]);
  await world.clock();
  assert.equal((await updatesOf(her, 'service')).length, 1);
  assert.deepEqual(await updatesOf(ops, 'service'), []);
});
