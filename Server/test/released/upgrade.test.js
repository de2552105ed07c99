/* The tests run in order on one shop: they look at it first, and then carry on with its work. */
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { apiClient } from '../../../testing/client.js';
import { PASSWORD } from '../../../testing/world.js';
import { audit } from '../../services/audit/audit.js';
import { checkIn, clean, closetOf, noticesOf, startReturn, statesOf } from '../shipping/helpers.js';
import { readTables, startReleasedShop } from './shop.js';

/** The tables and columns whose released values need not survive as they were. */
const MAY_CHANGE = [
  // A job sends these as soon as the server starts.
  'broadcasts',
  // Its rows are in `mailed_codes` now. A test below uses one.
  'password_resets',
  // Any write stamps these again.
  'items.changed_xid',
  'item_sizes.changed_xid',
];

const RESET_CODE = '29927710';

const world = await startReleasedShop();
await world.context.jobs.stop();
after(world.stop);

async function resume(name) {
  const client = apiClient(world.url, `session-of-${name}`);
  return { ...client, ...(await client.get('/members/me')).member };
}

const NAMES = 'ada bea cara dina eve fay gia hana iris jo kim lea mia noor olive sasha'.split(' ');
const people = {};
for (const name of NAMES) people[name] = await resume(name);
const { ada, bea, cara, dina, eve, fay, gia, hana, iris, jo, kim, lea, mia, noor } = people;
const { olive: ops, sasha: stylist } = people;

const { items: catalog } = await ops.get('/staff/items?limit=100');
const itemNamed = (name) => catalog.find((item) => item.name === name);
const namesOf = (items) => items.map((item) => item.name);
const latestBoxOf = async (member) => (await member.get('/shipments')).shipments[0];
const subscriptionOf = async (member) => (await member.get('/subscription')).subscription;
const auditProblems = async () => Object.values(await audit(world.context)).flat();

/** Later releases may add fields. */
function assertHas(actual, expected) {
  const fields = Object.keys(expected).map((field) => [field, actual[field]]);
  assert.deepEqual(Object.fromEntries(fields), expected);
}

async function chargesOf(member) {
  const { charges } = await ops.get(`/staff/members/${member.id}/charges`);
  return charges.map(({ kind, amount, status }) => `${kind} ${amount} ${status}`).reverse();
}

async function assertPhotosOpen(viewer, urls, count) {
  assert.equal(urls.length, count);
  for (const url of urls) {
    const { status } = await viewer.http.get(`${url.replace('/api', '')}?w=160`);
    assert.equal(status, 200);
  }
}

test('migrating keeps every value of every row', async () => {
  const tables = await world.context.db.withClient(readTables);
  for (const [table, rows] of Object.entries(world.releasedTables)) {
    if (MAY_CHANGE.includes(table)) continue;
    for (const row of rows) {
      const columns = Object.keys(row).filter((name) => !MAY_CHANGE.includes(`${table}.${name}`));
      const isSame = (now) => columns.every((name) => isDeepStrictEqual(now[name], row[name]));
      assert.ok(tables[table]?.some(isSame), `${table} lost or changed ${JSON.stringify(row)}`);
    }
  }
});

test('the audit finds only the payment that was cut off', async () => {
  const [pending] = (await eve.get('/charges')).charges;
  assert.equal(pending.status, 'pending');
  // The audit reads the real clock, by which that was long ago.
  const others = (await auditProblems()).filter((problem) => !problem.includes(pending.id));
  assert.deepEqual(others, []);
});

test('passwords, profiles, the push token and a mailed reset code still hold', async () => {
  for (const [{ email }, role] of [
    [ada, 'member'],
    [ops, 'ops'],
    [stylist, 'stylist'],
  ]) {
    const { member } = await world.visitor.post('/auth/login', { email, password: PASSWORD });
    assert.equal(member.role, role);
  }
  assertHas(ada, {
    waistCm: 72,
    units: 'in',
    neverSend: ['orange'],
    pushToken: 'ExponentPushToken[sample-phone-of-ada]',
  });
  assert.equal(ada.notifPrefs.promos, true);
  assert.equal(ada.shippingAddress.name, 'Ada Example');
  await assertPhotosOpen(ada, [ada.avatarUrl], 1);

  const reset = { email: noor.email, code: RESET_CODE, password: 'another sample password' };
  assert.equal((await world.visitor.post('/auth/reset-password', reset)).member.id, noor.id);
});

test('its emails count as confirmed, and its ops accounts are managers', async () => {
  assert.ok(Object.values(people).every(({ emailConfirmed }) => emailConfirmed));
  const { staff } = await ops.get('/staff/team');
  const recordOf = (person) => staff.find(({ id }) => id === person.id);
  assertHas(recordOf(ops), { manager: true, active: true });
  assertHas(recordOf(stylist), { manager: false, active: true });
});

test('the catalog is whole, with what a member kept of it', async () => {
  assert.equal(catalog.length, 11);
  assert.ok(catalog.every((item) => !item.isSample));
  assert.equal(itemNamed('Cotton Tee').status, 'retired');
  assertHas(itemNamed('Wool Coat').sizes[0], { size: 'M', stock: 5 });
  await assertPhotosOpen(world.visitor, itemNamed('Wrap Dress').photoUrls, 1);

  assert.equal((await ada.get('/items/for-you')).items.length, 9);
  assert.equal((await closetOf(ada)).length, 7);
  assert.deepEqual(namesOf((await ada.get('/favorites')).items), ['Poplin Shirt']);
  assert.equal((await ada.get('/search-history')).searches[0].query, 'silk');
  const [rating] = (await ada.get('/preview-ratings')).ratings;
  assertHas(rating, { itemId: itemNamed('Spring Dress').id, stars: 5, wouldRent: true });
});

test('every subscription and charge is as it was', async () => {
  for (const [member, expected] of [
    [ada, { status: 'active', planId: 'seven' }],
    [cara, { planId: 'unlimited', pendingPlanId: 'four' }],
    [dina, { status: 'active', pendingStatus: 'canceled' }],
    [fay, { status: 'active', pendingStatus: 'paused' }],
    [hana, { extraShipments: 1, boxesOwed: 1 }],
    [iris, { extraShipments: 1, boxesOwed: 1 }],
    [jo, { status: 'past_due', itemsOut: 1 }],
    [kim, { status: 'paused' }],
    [lea, { status: 'canceled', itemsOut: 1 }],
    [mia, { status: 'trialing' }],
  ]) {
    assertHas(await subscriptionOf(member), expected);
  }
  assert.deepEqual(await chargesOf(ada), [
    'subscription 7900 paid',
    'purchase 19900 paid',
    'renewal 7900 paid',
    'proration 3355 paid',
  ]);
  assert.equal((await chargesOf(jo)).at(-1), 'purchase 19900 failed');
});

test('every box is found with its pieces and returns, a deleted member’s too', async () => {
  const { shipments } = await ops.get('/staff/shipments?queue=all');
  const lines = shipments.map((box) => {
    const returns = box.returns.map(({ status }) => `; return ${status}`).join('');
    return `${box.memberName} ${box.status}: ${statesOf(box).join(' ')}${returns}`;
  });
  assert.deepEqual(lines.sort(), [
    'Ada cleaned: purchased returned returned returned; return cleaned',
    'Bea queued: out out out out',
    'Cara packing: out',
    'Deleted member cleaned: returned; return cleaned',
    'Dina shipped: out',
    'Eve delivered: out out',
    'Fay return_started: out; return started',
    'Gia return_received: returned kept written_off; return received',
    'Hana lost: written_off written_off written_off written_off',
    'Iris canceled: canceled canceled canceled canceled',
    'Jo delivered: out',
    'Lea delivered: out',
  ]);
  const { counts } = await ops.get('/staff/counts');
  assertHas(counts, { queued: 1, packing: 1, shipped: 1, returning: 1, cleaning: 1, kept: 1 });
  const { members: overdue } = await ops.get('/staff/members?overdue=true');
  assert.deepEqual(overdue.map(({ displayName }) => displayName).sort(), ['Jo', 'Lea']);
  const [damage] = (await ops.get(`/staff/items/${itemNamed('Wool Coat').id}/damage`)).flags;
  assertHas(damage, { condition: 'major_damage', retired: true });
  assert.deepEqual(namesOf((await ops.get('/staff/items?q=OOL+coa')).items), ['Wool Coat']);
});

test('Looks, reviews, blocks, chats and picks are found', async () => {
  const [look, ...others] = (await bea.get('/looks')).looks;
  assert.deepEqual(others, []);
  assertHas(look, { caption: 'Out to dinner', likeCount: 2, commentCount: 2, isLiked: true });
  await assertPhotosOpen(bea, look.photoUrls, 2);
  async function commentsSeenBy(member) {
    return (await member.get(`/looks/${look.id}/comments`)).comments.map(({ text }) => text);
  }
  assert.deepEqual(await commentsSeenBy(bea), ['Looks great', 'Très chic ✨']);
  assert.deepEqual(await commentsSeenBy(dina), ['Looks great']);
  assert.equal((await noticesOf(bea, 'fit_feedback')).length, 1);

  const [review] = (await bea.get(`/items/${itemNamed('Slip Dress').id}/reviews`)).reviews;
  assertHas(review, { fit: 'small', stars: 4, text: 'Snug at the hip' });
  await assertPhotosOpen(bea, review.photoUrls, 1);

  const { messages } = await ada.get(`/chat/${ada.id}/messages`);
  assertHas(messages[1], { senderId: stylist.id, text: 'Try this one.' });
  assert.deepEqual(namesOf((await ada.get('/picks')).items), ['Velvet Jumpsuit']);
  assert.equal((await stylist.get('/stylist/chats')).unanswered, 1);
});

test('a request that is repeated after the upgrade gets its first reply', async () => {
  const box = await latestBoxOf(bea);
  const items = box.items.map(({ itemId, size }) => ({ itemId, size }));
  const { shipment } = await bea.post('/shipments', { items }, { key: 'bea-ships' });
  assert.equal(shipment.id, box.id);

  const { id: shipmentId, items: pieces } = await latestBoxOf(ada);
  const [{ itemId, purchaseId }] = pieces;
  const { purchase } = await ada.post('/purchases', { shipmentId, itemId }, { key: 'ada-buys' });
  assert.equal(purchase.id, purchaseId);
});

test('the jobs finish the cut-off payment and the announcement, once', async () => {
  await world.clock('2026-03-16T13:00:00Z');
  assert.deepEqual(await chargesOf(eve), ['subscription 14900 paid', 'purchase 19900 paid']);
  const box = await latestBoxOf(eve);
  assert.deepEqual(statesOf(box), ['out', 'purchased']);
  const again = { shipmentId: box.id, itemId: box.items[1].itemId };
  const { purchase } = await eve.post('/purchases', again, { key: 'eve-buys' });
  assert.equal(purchase.id, box.items[1].purchaseId);

  const notices = await noticesOf(kim, 'service');
  assert.equal(notices.filter(({ title }) => title === 'Closed on Friday').length, 1);
  assert.deepEqual(await auditProblems(), []);
});

test('staff finish every open box, return, report and chat', async () => {
  const move = async (member, body) =>
    ops.patch(`/staff/shipments/${(await latestBoxOf(member)).id}`, body);
  await move(bea, { status: 'packing' });
  for (const member of [bea, cara]) await move(member, { status: 'shipped', trackingCode: 'NEW' });
  for (const member of [bea, cara, dina]) await move(member, { status: 'delivered' });

  await clean(ops, await checkIn(ops, (await latestBoxOf(fay)).returns[0]));
  await clean(ops, (await latestBoxOf(gia)).returns[0]);
  for (const member of [bea, cara, dina, eve, gia, jo, lea]) {
    await clean(ops, await checkIn(ops, await startReturn(member, await latestBoxOf(member))));
    assert.equal((await subscriptionOf(member)).itemsOut, 0);
  }
  const { counts } = await ops.get('/staff/counts');
  assertHas(counts, { queued: 0, packing: 0, shipped: 0, returning: 0, cleaning: 0, kept: 0 });
  assert.equal(counts.overdue, 0);

  const [reported] = (await ops.get('/staff/looks')).looks;
  assertHas(reported, { caption: 'Reported three times', reportCount: 3 });
  await ops.patch(`/staff/looks/${reported.id}`, { status: 'visible' });
  assert.equal((await ada.get('/looks')).looks.length, 2);
  await stylist.post(`/chat/${bea.id}/messages`, { text: 'A little.' });
  assert.equal((await stylist.get('/stylist/chats')).unanswered, 0);
});

test('a box that was owed ships on top of the month’s own', async () => {
  const wanted = ['Wrap Dress', 'Slip Dress', 'Silk Blouse', 'Wool Coat'].map(itemNamed);
  for (const member of [hana, iris]) {
    for (let boxes = 0; boxes < 2; boxes += 1) {
      const items = await world.fillCloset(member, wanted);
      const { shipment } = await member.post('/shipments', { items });
      await clean(ops, await world.sendBack(member, await world.advance(shipment, 'delivered')));
    }
    await world.fillCloset(member, wanted);
    assert.equal((await member.get('/closet')).ship.reason, 'monthly_limit');
  }
});

test('lapsed members come back, pending changes apply at renewal, and the audit passes', async () => {
  await jo.put('/payment-method', { testCard: 'approves' });
  await jo.post('/subscription/pay');
  await kim.post('/subscription/resume');
  await world.clock('2026-04-17T12:00:00Z');

  for (const [member, status, lastCharge] of [
    [ada, 'active', 'renewal 11900 paid'],
    [cara, 'active', 'renewal 7900 paid'],
    [dina, 'canceled', 'subscription 14900 paid'],
    [fay, 'paused', 'subscription 14900 paid'],
    [jo, 'active', 'renewal 14900 paid'],
    [kim, 'active', 'renewal 7900 paid'],
    [mia, 'active', 'renewal 7900 paid'],
  ]) {
    assert.equal((await subscriptionOf(member)).status, status, member.displayName);
    assert.equal((await chargesOf(member)).at(-1), lastCharge, member.displayName);
  }
  assert.deepEqual(await auditProblems(), []);
});
