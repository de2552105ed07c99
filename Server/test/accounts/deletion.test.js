import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, describe, test } from 'node:test';
import { upload } from '../../../testing/photos.js';
import { ADDRESS, FIT_PROFILE, PASSWORD } from '../../../testing/world.js';
import { holdCharge } from '../billing/gatewayFaults.js';
import { APRIL_1, at, pastDueMember, subscriber } from '../billing/support.js';
import { listenAs } from '../community/sockets.js';
import { postLook, startQuietWorld, updatesOf } from '../community/support.js';
import { columnsHolding } from './traces.js';

const world = await startQuietWorld();
const { ops } = world;
const { db } = world.context;
const stylist = await world.staff('stylist');

const deleteAccount = (her) => her.delete('/account');
const mediaIdOf = (url) => url.split('/').at(-1);

/** Posts as the app does, with a key, so that the reply is kept for a retry. */
const post = (her, path, body) => her.post(path, body, { key: randomUUID() });

async function moneyTaken() {
  const paid = `select sum(amount)::int as cents from local_gateway_payments where outcome = 'paid'`;
  return (await db.one(paid)).cents;
}

describe('deletion waits', () => {
  test('until every piece is back or bought, and changes nothing meanwhile', async () => {
    const her = await world.member();
    const assertOut = (itemsOut) =>
      assert.rejects(deleteAccount(her), ({ code, body }) => {
        assert.deepEqual([code, body.itemsOut], ['items_out', itemsOut]);
        return true;
      });
    const box = await world.box(her, { status: 'queued' });
    await assertOut(4);
    await world.advance(box, 'delivered');
    await her.post('/purchases', { shipmentId: box.id, itemId: box.items[0].itemId });
    const sent = (await her.post(`/shipments/${box.id}/returns`, {})).return;
    await assertOut(3);

    const items = sent.itemIds.map((itemId, index) => ({
      itemId,
      condition: index ? 'good' : 'missing',
    }));
    await ops.post(`/staff/returns/${sent.id}/receive`, { items });
    await assertOut(1);
    assert.equal((await her.get('/subscription')).subscription.status, 'active');
    await world.sendBack(her, box, [sent.itemIds[0]]);
    assert.equal((await deleteAccount(her)).token, null);
  });

  test('until a payment has gone through', async (t) => {
    const her = await world.member({ plan: null });
    const held = holdCharge(t, world, her);
    const joining = her.post('/subscription', { planId: 'four' });
    const release = await held;
    await assert.rejects(deleteAccount(her), { code: 'payment_pending' });
    release();
    await joining;
    assert.equal((await deleteAccount(her)).token, null);
  });
});

describe('a member who used everything and then deleted her account', () => {
  // All that she types, and all that others type to her, holds this word.
  const MARK = 'Zyxwqa';
  const photos = [];
  const placesBefore = [];
  let her, friend, friendsLook, box, sentBack, listener, inbox;

  async function photo() {
    photos.push(await upload(her));
    return photos.at(-1);
  }

  const traces = () => columnsHolding(world, [MARK, her.email, her.id, ...photos.map(mediaIdOf)]);

  async function comment(who, look, text) {
    return (await post(who, `/looks/${look.id}/comments`, { text })).comment;
  }

  async function herLook() {
    const fields = { photoUrls: [await photo()], caption: `${MARK} caption`, askFeedback: true };
    const { look } = await post(her, '/looks', fields);
    await comment(her, look, `${MARK} adds a word`);
    await comment(friend, look, `Lovely, ${MARK}`);
    await world.clock();
    return look;
  }

  async function rentAndReview() {
    const pieces = await world.fillCloset(her, await world.items(4));
    box = await world.advance(
      (await post(her, '/shipments', { items: pieces })).shipment,
      'delivered',
    );
    await post(her, '/purchases', { shipmentId: box.id, itemId: pieces[3].itemId });
    sentBack = await world.sendBack(her, box);
    const review = { fit: 'small', sizeWorn: 'M', text: `${MARK} review`, stars: 1 };
    await post(her, `/items/${pieces[0].itemId}/reviews`, {
      ...review,
      photoUrls: [await photo()],
    });
    await world.fillCloset(her, [await world.item()]);
    await her.put(`/favorites/${pieces[0].itemId}`);
    await her.post('/search-history', { query: `${MARK} search`, filters: {} });
  }

  async function useTheFeed() {
    await herLook();
    await her.delete(`/looks/${(await herLook()).id}`);
    await ops.patch(`/staff/looks/${(await herLook()).id}`, { status: 'removed' });

    friendsLook = await postLook(friend);
    const withdrawn = await comment(her, friendsLook, `${MARK} takes this back`);
    await her.delete(`/looks/${friendsLook.id}/comments/${withdrawn.id}`);
    await comment(her, friendsLook, `${MARK} comment`);
    await comment(friend, friendsLook, 'Thank you');
    for (const who of [her, friend]) await who.put(`/looks/${friendsLook.id}/like`);
    await her.post(`/looks/${friendsLook.id}/reports`);

    const gone = await postLook(friend);
    await comment(her, gone, `${MARK} on a Look that goes`);
    await friend.delete(`/looks/${gone.id}`);
    const stranger = await world.member();
    await her.put(`/blocks/${stranger.id}`);
    await stranger.put(`/blocks/${her.id}`);
  }

  before(async () => {
    world.setClock(APRIL_1);
    friend = await world.member();
    her = await world.member({
      name: `${MARK} Name`,
      profile: { ...FIT_PROFILE, neverSend: [`${MARK} brand`] },
      address: { ...ADDRESS, name: `${MARK} Addressee`, line1: `1 ${MARK} Street` },
    });
    await her.patch('/members/me', { avatarUrl: await photo() });
    await her.put('/members/me/push-token', { pushToken: `${MARK} device` });
    await photo();
    await rentAndReview();
    await useTheFeed();
    await post(her, `/chat/${her.id}/messages`, { text: `${MARK} asks` });
    await post(stylist, `/chat/${her.id}/messages`, { text: `Hello ${MARK}` });
    await stylist.put(`/stylist/members/${her.id}/picks/${box.items[0].itemId}`);
    await friend.http.get(`${photos[0].replace('/api', '')}?w=160`);

    listener = await listenAs(world, await world.anotherDevice(her));
    inbox = await listenAs(world, stylist, ['inbox']);
    placesBefore.push(...(await traces()));
    await deleteAccount(her);
  });

  test('is in no column of any table', async () => {
    const expected = [
      'idempotency_keys.reply',
      'media_versions.media_id',
      'notifications.title',
      'shipments.address',
    ];
    assert.deepEqual(
      expected.filter((place) => !placesBefore.includes(place)),
      [],
    );
    assert.deepEqual(await traces(), []);
  });

  test('counts for nothing on other members’ Looks, or in the inbox', async () => {
    const { look } = await friend.get(`/looks/${friendsLook.id}`);
    assert.deepEqual([look.likeCount, look.commentCount], [1, 1]);
    const { recentActivity } = await db.one('select recent_activity from looks where id = $1', [
      look.id,
    ]);
    assert.equal(recentActivity, 2);
    assert.deepEqual(await updatesOf(friend, 'look_comment'), []);
    assert.deepEqual((await stylist.get('/stylist/chats')).chats, []);
    assert.deepEqual(await inbox.next(), { type: 'changed', subject: 'chats' });
  });

  test('has a dead token, socket and password', async () => {
    await assert.rejects(her.get('/members/me'), { status: 401 });
    assert.equal(await listener.closed, 4401);
    await assert.rejects(world.anotherDevice(her), { status: 401 });
  });

  test('leaves a nameless box that ops can open, print and clean', async () => {
    const { shipment } = await ops.get(`/shipments/${box.id}`);
    assert.deepEqual([shipment.memberName, shipment.address], ['Deleted member', null]);
    assert.equal((await ops.http.get(`/staff/shipments/${box.id}/packing-slip`)).status, 200);
    await ops.post(`/staff/returns/${sentBack.id}/clean`);
    assert.equal((await ops.get(`/staff/items/${box.items[0].itemId}`)).item.sizes[0].stock, 5);

    const { charges } = await ops.get(`/staff/members/${shipment.memberId}/charges`);
    assert.deepEqual(
      charges.map(({ amount }) => amount),
      [19900, 7900],
    );
    assert.deepEqual((await ops.get('/staff/members?q=deleted')).members, []);
  });

  test('can sign up again with her email, and starts afresh', async () => {
    const account = { email: her.email, password: PASSWORD, displayName: 'Again' };
    await world.visitor.post('/auth/signup', account);
    const again = await world.anotherDevice(her);
    assert.deepEqual((await again.get('/shipments')).shipments, []);
    assert.deepEqual((await again.get('/charges')).charges, []);
  });
});

test('her stars leave an item’s rating', async () => {
  const item = await world.item({ status: 'incoming' });
  const [her, other] = [await world.member({ plan: 'unlimited' }), await world.member()];
  await her.put(`/preview-ratings/${item.id}`, { stars: 1, wouldRent: true });
  await other.put(`/preview-ratings/${item.id}`, { stars: 4, wouldRent: true });
  await ops.patch(`/staff/items/${item.id}`, { status: 'live' });
  const { shipment } = await her.post('/shipments', { items: await world.fillCloset(her, [item]) });
  await world.sendBack(her, await world.advance(shipment, 'delivered'));
  await her.post(`/items/${item.id}/reviews`, {
    fit: 'true',
    sizeWorn: 'M',
    text: 'Dull',
    stars: 1,
  });

  const rating = async () => (await other.get(`/items/${item.id}`)).item.avgRating;
  assert.equal(await rating(), 2);
  await deleteAccount(her);
  assert.equal(await rating(), 4);
  assert.deepEqual((await other.get(`/items/${item.id}/reviews`)).reviews, []);
});

test('she is never charged again, whatever her plan was about to do', async () => {
  await db.rows(`update subscriptions set status = 'canceled', pending_plan_id = null`);
  const { her: behind } = await pastDueMember(world);
  await behind.put('/payment-method', { testCard: 'approves' });
  const [renewing, downgrading, staying] = [
    await subscriber(world, 'four', at('2027-05-01')),
    await subscriber(world, 'seven', at('2027-05-01')),
    await subscriber(world, 'unlimited', at('2027-05-01')),
  ];
  await downgrading.patch('/subscription', { planId: 'four' });
  for (const her of [behind, renewing, downgrading]) await deleteAccount(her);

  const taken = await moneyTaken();
  for (const day of ['05-02', '05-09', '06-01', '07-01']) await world.clock(at(`2027-${day}`));
  assert.equal((await staying.get('/charges')).charges.length, 3);
  assert.equal((await moneyTaken()) - taken, 2 * 14900);
});

test('a reply that is still being written for her stylist is not kept', async (t) => {
  const her = await world.member();
  const { catalog } = world.context;
  const refresh = catalog.refresh.bind(catalog);
  // The message has been read for the reply by the time that the catalog is asked for its pieces.
  const deleteFirst = () => deleteAccount(her).then(refresh);
  t.mock.method(catalog, 'refresh', deleteFirst, { times: 1 });
  await post(stylist, `/chat/${her.id}/messages`, { text: 'Hello Qwzvyx' });
  assert.deepEqual(await columnsHolding(world, ['Qwzvyx', her.id]), []);
});

test('staff cannot delete their accounts', async () => {
  for (const staff of [ops, stylist]) await assert.rejects(deleteAccount(staff), { status: 403 });
});
