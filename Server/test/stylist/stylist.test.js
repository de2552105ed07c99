import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { FIT_PROFILE } from '../../../testing/world.js';
import { ODD_TEXT } from '../community/oddText.js';
import { eventsSent, listenAs } from '../community/sockets.js';
import { startQuietWorld, updatesOf } from '../community/support.js';

const world = await startQuietWorld();
const { ops } = world;
const [stylist, colleague] = [await world.staff('stylist'), await world.staff('stylist')];

const chatOf = (her) => `/chat/${her.id}/messages`;
const textsOf = ({ messages }) => messages.map((message) => message.text);
const idsOf = (rows) => rows.map((row) => row.id);
const pickPath = (her, item) => `/stylist/members/${her.id}/picks/${item.id}`;
const picksOf = async (her) => idsOf((await her.get('/picks')).items);

async function send(sender, her, text, { key, ...fields } = {}) {
  return (await sender.post(chatOf(her), { text, ...fields }, { key })).message;
}

describe('a chat', () => {
  test('is live for her and the stylists, and an answer brings pieces and a notice', async () => {
    const her = await world.member({ name: ODD_TEXT });
    const item = await world.item();
    const hers = await listenAs(world, her, [`thread:${her.id}`]);
    const theirs = await listenAs(world, stylist, ['inbox', `thread:${her.id}`]);

    const question = await send(her, her, ODD_TEXT);
    assert.deepEqual([question.text, question.sender.displayName], [ODD_TEXT, ODD_TEXT]);
    assert.deepEqual(await theirs.next(), { type: 'changed', subject: 'chats' });
    assert.deepEqual(await theirs.next(), { type: 'message', message: question });
    assert.deepEqual(await updatesOf(her, 'stylist_message'), []);

    const answer = await send(stylist, her, '', { suggestedItemIds: [item.id] });
    await eventsSent(world);
    assert.deepEqual(
      (await hers.drain()).map(({ message }) => message),
      [question, answer],
    );
    assert.equal(answer.suggestedItems[0].name, item.name);
    const notices = await updatesOf(her, 'stylist_message');
    assert.deepEqual(
      notices.map(({ body }) => body),
      ['1 piece for you to look at.'],
    );
  });

  test('arrives in the order in which it is stored, also in a burst', async () => {
    const her = await world.member();
    const listener = await listenAs(world, her, [`thread:${her.id}`]);
    const senders = [her, stylist, colleague].flatMap((sender) => Array(4).fill(sender));
    await Promise.all(senders.map((sender, index) => send(sender, her, `Message ${index}`)));
    await eventsSent(world);
    const heard = (await listener.drain()).map(({ message }) => message.text);
    assert.equal(heard.length, senders.length);
    assert.deepEqual(heard, textsOf(await her.get(chatOf(her))));
  });

  test('is paged back from the latest, undisturbed by a new message', async () => {
    const her = await world.member();
    for (const text of 'abcde') await send(her, her, text);
    const latest = await her.get(`${chatOf(her)}?limit=3`);
    await send(stylist, her, 'f');
    const earlier = await her.get(`${chatOf(her)}?limit=3&cursor=${latest.nextCursor}`);
    assert.deepEqual([textsOf(earlier), textsOf(latest)], [[...'ab'], [...'cde']]);
    assert.equal(earlier.nextCursor, null);
  });

  test('takes a retried message once', async () => {
    const her = await world.member();
    const retry = () => send(stylist, her, 'Hello', { key: 'one message' });
    const replies = [...(await Promise.all([retry(), retry()])), await retry()];
    assert.equal(new Set(idsOf(replies)).size, 1);
    assert.deepEqual(textsOf(await her.get(chatOf(her))), ['Hello']);
    assert.equal((await updatesOf(her, 'stylist_message')).length, 1);
  });

  test('refuses an empty or long message, and pieces that she cannot rent', async () => {
    const her = await world.member();
    const [live, incoming] = [await world.item(), await world.item({ status: 'incoming' })];
    const refused = [
      [her, ' ', []],
      [her, '👗'.repeat(2001), []],
      [her, 'Look', [live.id]],
      [stylist, 'Look', [live.id, incoming.id]],
      [stylist, 'Look', [her.id]],
    ];
    for (const [sender, text, suggestedItemIds] of refused) {
      await assert.rejects(send(sender, her, text, { suggestedItemIds }), { status: 422 });
    }
    await send(stylist, her, '👗'.repeat(2000));
    assert.equal((await her.get(chatOf(her))).messages.length, 1);
  });

  test('is closed to other members and to ops, also on /live', async () => {
    const [her, other] = [await world.member(), await world.member()];
    for (const [outsider, status] of [
      [other, 404],
      [ops, 403],
    ]) {
      await assert.rejects(outsider.get(chatOf(her)), { status });
      await assert.rejects(send(outsider, her, 'Hello'), { status });
      await assert.rejects(outsider.get('/stylist/chats'), { status: 403 });
      await assert.rejects(outsider.get(`/stylist/members/${her.id}`), { status: 403 });
      const listener = await listenAs(world, outsider);
      for (const topic of ['inbox', `thread:${her.id}`]) {
        assert.equal((await listener.subscribe(topic)).type, 'error');
      }
    }
    await assert.rejects(send(stylist, ops, 'Hello'), { status: 404 });
  });
});

test('the inbox has the longest waiting first, and then the latest answered', async () => {
  await world.context.db.rows('delete from chat_threads');
  const members = {};
  for (const name of 'abcd') members[name] = await world.member({ name });
  const { a, b, c, d } = members;
  for (const her of [a, b, c, d]) await send(her, her, 'Hello');
  await send(stylist, c, 'Welcome');
  await send(colleague, a, 'Welcome');
  await send(b, b, 'Anyone there?');

  async function inbox() {
    const names = [];
    let page = { nextCursor: '' };
    while (page.nextCursor !== null) {
      page = await stylist.get(
        `/stylist/chats?limit=1${page.nextCursor && `&cursor=${page.nextCursor}`}`,
      );
      names.push(page.chats[0].member.displayName);
    }
    return [names.join(''), page.unanswered];
  }
  assert.deepEqual(await inbox(), ['bdac', 2]);
  await send(c, c, 'One more thing');
  await send(stylist, b, 'Sorry for the wait');
  assert.deepEqual(await inbox(), ['dcba', 2]);
});

test('a stylist sees her fit profile and closet, but not her email, address or payments', async () => {
  const her = await world.member({ profile: { ...FIT_PROFILE, neverSend: ['red'] } });
  const item = await world.item();
  await world.fillCloset(her, [item]);
  const seen = await stylist.get(`/stylist/members/${her.id}`);
  assert.deepEqual([seen.member.sizes, seen.member.neverSend], [FIT_PROFILE.sizes, ['red']]);
  assert.deepEqual(
    seen.entries.map((entry) => entry.itemId),
    [item.id],
  );
  assert.doesNotMatch(JSON.stringify(seen), /@example|Sample Street|testCard/);
});

test('a stylist cannot change stock, shipments or billing', async () => {
  const her = await world.member();
  const box = await world.box(her, { status: 'queued' });
  const attempts = [
    () => stylist.patch(`/staff/items/${box.items[0].itemId}`, { status: 'retired' }),
    () => stylist.patch(`/staff/shipments/${box.id}`, { status: 'packing' }),
    () => stylist.get(`/staff/members/${her.id}/charges`),
    () => stylist.post('/subscription', { planId: 'four' }),
  ];
  for (const attempt of attempts) await assert.rejects(attempt, { status: 403 });
});

describe('a pick', () => {
  test('joins her row and notifies her once, and goes with its notice', async () => {
    const [her, other] = [await world.member(), await world.member()];
    const [first, second] = await world.items(2);
    const ranking = await her.get('/items/for-you');
    await Promise.all([stylist, colleague].map((picker) => picker.put(pickPath(her, first))));
    await stylist.put(pickPath(her, second));
    assert.deepEqual([await picksOf(her), await picksOf(other)], [[second.id, first.id], []]);
    assert.equal((await updatesOf(her, 'stylist_pick')).length, 2);
    assert.deepEqual((await her.get('/items/for-you')).items, ranking.items);

    await colleague.delete(pickPath(her, second));
    assert.deepEqual(await picksOf(her), [first.id]);
    const notices = await updatesOf(her, 'stylist_pick');
    assert.deepEqual(
      notices.map(({ data }) => data.itemId),
      [first.id],
    );
  });

  test('must be in stock and off her never-send list, now and later', async () => {
    const her = await world.member({ profile: { ...FIT_PROFILE, neverSend: ['Red'] } });
    const pick = async (fields) => {
      const item = await world.item(fields);
      await stylist.put(pickPath(her, item));
      return item;
    };
    await assert.rejects(pick({ colors: ['red'] }), { code: 'never_send' });
    await assert.rejects(pick({ status: 'incoming' }), { code: 'unavailable' });
    await assert.rejects(pick({ sizes: [{ size: 'M', stock: 0 }] }), { code: 'unavailable' });

    const [kept, retired] = [await pick(), await pick(), await pick({ colors: ['green'] })];
    await ops.patch(`/staff/items/${retired.id}`, { status: 'retired' });
    await her.patch('/members/me/never-send', { entry: 'green', listed: true });
    assert.deepEqual(await picksOf(her), [kept.id]);
  });

  test('pushes the oldest out of a row of 20', async () => {
    const her = await world.member();
    const items = await world.items(21);
    for (const item of items) await stylist.put(pickPath(her, item));
    assert.deepEqual(await picksOf(her), idsOf(items.slice(1)).reverse());
  });

  test('is a stylist’s to make or take back', async () => {
    const [her, item] = [await world.member(), await world.item()];
    for (const outsider of [her, ops]) {
      await assert.rejects(outsider.put(pickPath(her, item)), { status: 403 });
      await assert.rejects(outsider.delete(pickPath(her, item)), { status: 403 });
    }
  });
});

test('with her stylist toggle off, messages and picks arrive without a notice', async () => {
  const [her, item] = [await world.member(), await world.item()];
  await her.patch('/members/me', { notifPrefs: { stylist: false } });
  await send(stylist, her, 'Hello');
  await stylist.put(pickPath(her, item));
  assert.deepEqual(
    [textsOf(await her.get(chatOf(her))), await picksOf(her)],
    [['Hello'], [item.id]],
  );
  const { notifications } = await her.get('/notifications');
  assert.deepEqual(
    notifications.filter(({ kind }) => kind.startsWith('stylist')),
    [],
  );
});
