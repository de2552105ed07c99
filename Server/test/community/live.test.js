import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { describe, test } from 'node:test';
import { onPostgres, startWorld } from '../../../testing/server.js';
import { openLive } from '../../live/index.js';
import { notify } from '../../services/notifications/notify.js';
import { eventsSent, listenAs, openSocket } from './sockets.js';
import { comment, hideLook, postLook, startQuietWorld, until, updatesOf } from './support.js';

const world = await startQuietWorld({ logLevel: 'error' });

const SIGNED_OUT = 4401;

const tell = (her, title) => notify(world.context, [her.id], { kind: 'service', title, body: '' });
const setPushToken = (her, pushToken) => her.put('/members/me/push-token', { pushToken });
const watch = (server, her, look) => listenAs(server, her, [`look:${look.id}`]);

async function heardBy(listener) {
  await eventsSent(world);
  return listener.drain();
}

async function pushesTo(listener) {
  return (await heardBy(listener)).map((message) => message.notification.title);
}

async function deviceOf(her, pushToken = randomUUID(), server = world) {
  await setPushToken(her, pushToken);
  return listenAs(server, her);
}

describe('signing in', () => {
  test('is answered with ready, and a later bad message leaves the socket usable', async () => {
    const listener = await openSocket(world);
    const { token } = await world.member();
    assert.deepEqual(await listener.ask({ type: 'auth', token }), { type: 'ready' });
    for (const message of [null, 'hello', { type: 'subscribe' }, { type: 'auth', token }]) {
      assert.equal((await listener.ask(message)).type, 'error');
    }
    assert.deepEqual(await listener.ask({ type: 'ping' }), { type: 'pong' });
  });

  test('must come first and have a good token', async () => {
    const subscribing = { type: 'subscribe', topic: `thread:${world.ops.id}` };
    for (const first of [{ type: 'auth', token: 'wrong' }, { type: 'auth' }, subscribing]) {
      const listener = await openSocket(world);
      assert.equal((await listener.ask(first)).type, 'error');
      assert.equal(await listener.closed, SIGNED_OUT);
    }
  });
});

test('each topic is checked for the member who asks', async () => {
  const [author, her, blocked] = [await world.member(), await world.member(), await world.member()];
  const [look, hidden] = [await postLook(author), await postLook(author)];
  await hideLook(world, hidden);
  await author.put(`/blocks/${blocked.id}`);
  const stylist = await world.staff('stylist');

  const cases = [
    [her, `look:${look.id}`, null],
    [her, `thread:${her.id}`, null],
    [stylist, `thread:${her.id}`, null],
    [her, `thread:${author.id}`, 'forbidden'],
    [stylist, `member:${her.id}`, 'forbidden'],
    [her, `pushes:${author.id}`, 'invalid'],
    [her, `look:${hidden.id}`, 'not_found'],
    [her, `look:${randomUUID()}`, 'not_found'],
    [her, 'look:1', 'not_found'],
    [blocked, `look:${look.id}`, 'not_found'],
    [await world.member({ plan: null }), `look:${look.id}`, 'no_plan'],
  ];
  for (const [asker, topic, code] of cases) {
    const answer = await (await listenAs(world, asker)).subscribe(topic);
    if (code) assert.deepEqual([answer.type, answer.code], ['error', code], topic);
    else assert.deepEqual(answer, { type: 'subscribed', topic });
  }
});

describe('a comment', () => {
  test('reaches those on its Look once, as its deletion does', async () => {
    const [author, her] = [await world.member(), await world.member()];
    const [look, otherLook] = [await postLook(author), await postLook(author)];
    const [watching, left] = [await watch(world, her, look), await watch(world, her, look)];
    const elsewhere = await watch(world, her, otherLook);
    await watching.subscribe(`look:${look.id}`);
    await left.ask({ type: 'unsubscribe', topic: `look:${look.id}` });

    const posted = await comment(author, look);
    assert.deepEqual(await heardBy(watching), [{ type: 'comment', comment: posted }]);
    await author.delete(`/looks/${look.id}/comments/${posted.id}`);
    assert.deepEqual(await heardBy(watching), [
      { type: 'comment_deleted', lookId: look.id, commentId: posted.id },
    ]);
    assert.deepEqual([await heardBy(left), await heardBy(elsewhere)], [[], []]);
  });

  test('stops reaching a member who was blocked after she subscribed', async () => {
    const [author, commenter] = [await world.member(), await world.member()];
    const look = await postLook(author);
    for (const blocker of [author, commenter]) {
      const her = await world.member();
      const listener = await watch(world, her, look);
      await blocker.put(`/blocks/${her.id}`);
      await comment(commenter, look);
      assert.deepEqual(await heardBy(listener), []);
    }
  });
});

describe('a push', () => {
  test('goes to each of her devices that has a token, and Updates fills regardless', async () => {
    const her = await world.member();
    const phone = await deviceOf(her);
    const tablet = await deviceOf(await world.anotherDevice(her));
    const denied = await deviceOf(await world.anotherDevice(her), null);
    const anotherMembers = await deviceOf(await world.member());

    await tell(her, 'Hello');
    const [notification] = await updatesOf(her, 'service');
    assert.deepEqual(await heardBy(phone), [{ type: 'push', notification }]);
    assert.deepEqual(await pushesTo(tablet), ['Hello']);
    assert.deepEqual([await pushesTo(denied), await pushesTo(anotherMembers)], [[], []]);

    await setPushToken(her, null);
    await tell(her, 'Again');
    assert.deepEqual([await pushesTo(phone), await pushesTo(tablet)], [[], ['Again']]);
  });

  test('ends at sign-out, which closes that device’s socket and no other', async () => {
    const her = await world.member();
    const phone = await deviceOf(her);
    const tablet = await deviceOf(await world.anotherDevice(her));
    await her.post('/auth/logout');
    assert.equal(await phone.closed, SIGNED_OUT);

    const signedInAgain = await listenAs(world, await world.anotherDevice(her));
    await tell(her, 'Hello');
    assert.deepEqual([await pushesTo(signedInAgain), await pushesTo(tablet)], [[], ['Hello']]);
  });

  test('follows the member who signed in last on a shared device', async () => {
    const [first, second] = [await world.member(), await world.member()];
    const firstSocket = await deviceOf(first, 'shared phone');
    const secondSocket = await deviceOf(second, 'shared phone');
    await tell(first, 'For the first');
    await tell(second, 'For the second');
    assert.deepEqual(await pushesTo(firstSocket), []);
    assert.deepEqual(await pushesTo(secondSocket), ['For the second']);
  });
});

test('her other devices hear when her toggles or her unread count change', async () => {
  const [her, commenter] = [await world.member(), await world.member()];
  const look = await postLook(her);
  await eventsSent(world);
  const tablet = await listenAs(world, await world.anotherDevice(her), [`member:${her.id}`]);
  const subjectsHeard = async () => (await heardBy(tablet)).map((message) => message.subject);

  await her.patch('/members/me', { notifPrefs: { promos: true } });
  assert.deepEqual(await subjectsHeard(), ['member']);
  const { id } = await comment(commenter, look);
  assert.deepEqual(await subjectsHeard(), ['updates']);
  await commenter.delete(`/looks/${look.id}/comments/${id}`);
  assert.deepEqual(await subjectsHeard(), ['updates']);
  await her.post('/notifications/read');
  assert.deepEqual(await subjectsHeard(), ['updates']);
});

describe('with timers under control', () => {
  /** A /live of its own, opened after `timer` is mocked. It needs no events. */
  async function liveWithMocked(t, timer) {
    t.mock.timers.enable({ apis: [timer] });
    const server = http.createServer();
    const db = { ...world.context.db, listen: async () => {} };
    const live = await openLive({ ...world.context, db }, server);
    await once(server.listen(0, '127.0.0.1'), 'listening');
    t.after(() => {
      live.close();
      server.close();
    });
    return { url: `http://127.0.0.1:${server.address().port}` };
  }

  test('a socket that stops answering heartbeats is dropped', async (t) => {
    const server = await liveWithMocked(t, 'setInterval');
    const alive = await listenAs(server, world.ops);
    const silent = await openSocket(server, { autoPong: false });
    await silent.ask({ type: 'auth', token: world.ops.token });

    t.mock.timers.tick(30_000);
    await once(alive.socket, 'ping');
    await alive.drain();
    t.mock.timers.tick(30_000);
    await silent.closed;
    assert.deepEqual(await alive.ask({ type: 'ping' }), { type: 'pong' });
  });

  test('a socket that never signs in is closed', async (t) => {
    const idle = await openSocket(await liveWithMocked(t, 'setTimeout'));
    t.mock.timers.tick(10_000);
    assert.equal(await idle.closed, SIGNED_OUT);
  });
});

test('comments, pushes and sign-outs cross from one server to another', onPostgres, async (t) => {
  const other = await startWorld({ databaseUrl: world.databaseUrl });
  t.after(() => other.stop());
  const her = await world.member();
  const look = await postLook(her);
  const listener = await deviceOf(her, randomUUID(), other);
  await listener.subscribe(`look:${look.id}`);

  const posted = await comment(await world.member(), look);
  assert.deepEqual(await listener.next(), { type: 'comment', comment: posted });
  assert.equal((await listener.next()).notification.kind, 'look_comment');
  await her.post('/auth/logout');
  assert.equal(await listener.closed, SIGNED_OUT);
});

test('a lost database listener drops the sockets, and then comes back', onPostgres, async () => {
  const her = await world.member();
  const look = await postLook(her);
  const before = await watch(world, her, look);
  const LISTENERS = `pg_stat_activity where datname = current_database() and query = 'listen live'`;
  await world.context.db.rows(`select pg_terminate_backend(pid) from ${LISTENERS}`);
  assert.notEqual(await before.closed, SIGNED_OUT);

  // Like the app, she reconnects for as long as the server drops her.
  async function hearsNewComment() {
    const listener = await openSocket(world);
    const exchange = async () => {
      await listener.ask({ type: 'auth', token: her.token });
      await listener.subscribe(`look:${look.id}`);
      await comment(her, look);
      return (await listener.next()).type === 'comment';
    };
    return Promise.race([exchange(), listener.closed.then(() => false)]);
  }
  await until(hearsNewComment);
  assert.equal((await world.context.db.rows(`select pid from ${LISTENERS}`)).length, 1);
});
