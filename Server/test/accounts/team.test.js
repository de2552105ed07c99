import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { apiClient } from '../../../testing/client.js';
import { listenAs } from '../community/sockets.js';
import { SIGNED_OUT, startWorldWithMail } from './support.js';

const shop = await startWorldWithMail();
const { world, signIn } = shop;
const { ops } = world;

const newPassword = (by, { id }) => by.post(`/staff/team/${id}/password`);

async function change(by, { id }, changes) {
  return (await by.patch(`/staff/team/${id}`, changes)).staffMember;
}

describe('deactivating', () => {
  test('ends her sessions and sockets at once, and keeps her messages', async () => {
    const [stylist, member] = [await world.staff('stylist'), await world.member()];
    await stylist.post(`/chat/${member.id}/messages`, { text: 'Try the navy one' });
    const listener = await listenAs(world, stylist);

    const { id, displayName, email } = stylist;
    const shown = { id, displayName, email, role: 'stylist', manager: false, active: false };
    assert.deepEqual(await change(ops, stylist, { active: false }), shown);
    assert.equal(await listener.closed, SIGNED_OUT);
    await assert.rejects(stylist.get('/stylist/chats'), { status: 401 });
    assert.deepEqual((await ops.get('/staff/team')).staff.at(-1), shown);
    const [message] = (await member.get(`/chat/${member.id}/messages`)).messages;
    assert.deepEqual([message.text, message.sender.displayName], ['Try the navy one', displayName]);
  });

  test('keeps her name on the boxes that she packed', async () => {
    const packer = await world.staff('ops');
    const box = await world.box(await world.member(), { status: 'queued' });
    await packer.patch(`/staff/shipments/${box.id}`, { status: 'packing' });
    await change(ops, packer, { active: false });
    const { shipment } = await ops.get(`/shipments/${box.id}`);
    assert.equal(shipment.events.at(-1).actorName, packer.displayName);
  });

  test('shuts out her password and her reset codes, until she is reactivated', async () => {
    const stylist = await world.staff('stylist');
    const { password } = await newPassword(ops, stylist);
    const earlierCode = await shop.mailedCode(stylist);
    await change(ops, stylist, { active: false });

    await assert.rejects(signIn(stylist, password), { status: 403, code: 'deactivated' });
    await assert.rejects(signIn(stylist, 'a guess'), { status: 401 });
    await shop.askForCode(stylist);
    assert.deepEqual(shop.mailbox.unreadBy(stylist.email), []);
    await assert.rejects(shop.reset(stylist, earlierCode), { code: 'wrong_code' });

    await change(ops, stylist, { active: true });
    await assert.rejects(shop.reset(stylist, earlierCode), { code: 'wrong_code' });
    assert.equal((await signIn(stylist, password)).member.id, stylist.id);
    const { events } = await ops.get(`/staff/members/${stylist.id}/events`);
    assert.deepEqual(
      events.map(({ action }) => action),
      ['reactivated', 'deactivated', 'password_replaced'],
    );
  });
});

test('a new password ends her sessions, and is not for one’s own account', async () => {
  const stylist = await world.staff('stylist');
  const { password } = await newPassword(ops, stylist);
  await assert.rejects(stylist.get('/members/me'), { status: 401 });
  const { token } = await signIn(stylist, password);
  assert.equal((await apiClient(world.url, token).get('/members/me')).member.id, stylist.id);
  await assert.rejects(newPassword(ops, ops), { code: 'own_account' });
});

describe('managers', () => {
  test('are the only ones to change staff', async () => {
    const [packer, stylist] = [await world.staff('ops'), await world.staff('stylist')];
    assert.equal((await change(ops, packer, { manager: false })).manager, false);

    const refusal = { status: 403, code: 'not_manager' };
    await assert.rejects(change(packer, packer, { manager: true }), refusal);
    await assert.rejects(change(packer, stylist, { active: false }), refusal);
    await assert.rejects(newPassword(packer, ops), refusal);
    assert.ok((await packer.get('/staff/team')).staff.some(({ id }) => id === stylist.id));
  });

  test('are ops accounts, and have no such hold on a member', async () => {
    const [stylist, member] = [await world.staff('stylist'), await world.member()];
    await assert.rejects(change(ops, stylist, { manager: true }), { status: 422 });
    await assert.rejects(change(ops, member, { active: false }), { status: 404 });
    await assert.rejects(newPassword(ops, member), { status: 404 });
  });

  test('never run out, also when two remove each other at once', async () => {
    const { staff } = await ops.get('/staff/team');
    for (const other of staff.filter(({ id, manager }) => manager && id !== ops.id)) {
      await change(ops, other, { manager: false });
    }
    await assert.rejects(change(ops, ops, { active: false }), { code: 'last_manager' });
    await assert.rejects(change(ops, ops, { manager: false }), { code: 'last_manager' });

    const rival = await world.staff('ops');
    const outcomes = await Promise.allSettled([
      change(ops, rival, { active: false }),
      change(rival, ops, { active: false }),
    ]);
    assert.deepEqual(outcomes.map(({ status }) => status).sort(), ['fulfilled', 'rejected']);
  });
});
