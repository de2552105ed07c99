import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { PASSWORD } from '../../../testing/world.js';
import { listenAs } from '../community/sockets.js';
import { openSite, via } from './shop.js';

const MESSAGE_TOO_BIG = 1009;

const site = await openSite();
after(site.close);

let shop;
let direct;
let proxied;

before(async () => {
  shop = await site.openShop();
  const behindProxy = { TRUSTED_PROXIES: '1' };
  [direct, ...proxied] = await Promise.all([{}, behindProxy, behindProxy].map(shop.startServer));
});

/** Sends `count` requests at once, each by `send(server, index)`, to two processes in turn. */
async function countLetThrough(count, send) {
  const replies = await Promise.all(
    Array.from({ length: count }, (_, index) => send(proxied[index % 2], index)),
  );
  assert.ok(replies.every(({ status }) => status !== 500));
  return replies.filter(({ status }) => status !== 429).length;
}

/** An empty sign-up, which counts against the address that the header gives, if it is trusted. */
function signUpFrom(server, forwardedFor) {
  const headers = { 'X-Forwarded-For': forwardedFor, Forwarded: `for="${forwardedFor}"` };
  return server.visitor.http.post('/auth/signup', {}, { headers });
}

test('with no proxy, a forwarding header is ignored', async () => {
  const send = (_server, index) => signUpFrom(direct, `198.51.100.${index}`);
  assert.equal(await countLetThrough(70, send), 60);
});

const DISGUISES = {
  'addresses put before the proxy’s own entry': (index) => `198.51.100.${index}, 203.0.113.1`,
  'another address in the same /64': (index) => `2001:db8:0:1:${index}::${index}`,
  'another port': (index) => `203.0.113.2:${5000 + index}`,
  'another port, in IPv6': (index) => `[2001:db8:0:2::1]:${5000 + index}`,
  'IPv4 written as IPv6': (index) => (index % 3 ? '203.0.113.3' : '::ffff:203.0.113.3'),
};

for (const [disguise, forwardedFor] of Object.entries(DISGUISES)) {
  test(`behind a proxy, the limit by address is not dodged by ${disguise}`, async () => {
    const send = (server, index) => signUpFrom(server, forwardedFor(index));
    assert.equal(await countLetThrough(70, send), 60);
  });
}

test('a neighbor’s address, or the next /64, has its own count', async () => {
  for (const address of ['203.0.113.4', '::ffff:203.0.113.5', '2001:db8:0:3::1']) {
    assert.equal((await signUpFrom(proxied[0], address)).status, 422);
  }
});

function postFromMany(path, body) {
  return (server, index) =>
    server.visitor.http.post(path, body, { headers: { 'X-Forwarded-For': `192.0.2.${index}` } });
}

test('failed sign-ins for an email count across processes and addresses', async () => {
  const { email } = await shop.world.member();
  const guess = postFromMany('/auth/login', { email, password: 'a wrong guess' });
  assert.equal(await countLetThrough(20, guess), 15);
  const rightly = postFromMany('/auth/login', { email, password: PASSWORD });
  assert.equal(await countLetThrough(2, rightly), 0);
});

test('an email that is no text is refused, not a fault', async () => {
  const { status } = await postFromMany('/auth/login', { email: { toString: 1 } })(proxied[0], 99);
  assert.equal(status, 422);
});

for (const [path, limit] of [
  ['/auth/reset-code', 5],
  ['/auth/reset-password', 10],
]) {
  test(`POST ${path} counts to ${limit} for an email, across processes and addresses`, async () => {
    const send = postFromMany(path, { email: 'forgetful@example.com' });
    assert.equal(await countLetThrough(limit + 5, send), limit);
  });
}

const BY_MEMBER = [
  ['post', '/media', 100],
  ['post', '/looks', 60],
  ['put', '/members/me/password', 10],
  ['post', '/chat/:threadId/messages', 300],
];

for (const [method, path, limit] of BY_MEMBER) {
  test(`${path} counts to ${limit} for a member, across processes`, async () => {
    const her = await shop.world.member();
    const send = (server) => via(server, her).http[method](path.replace(':threadId', her.id), {});
    assert.equal(await countLetThrough(limit + 5, send), limit);
  });
}

test('the stored counts hold no email or address, and go once they expire', async () => {
  const keys = await shop.sql('select key from rate_limits');
  assert.ok(keys.length > 0);
  for (const { key } of keys) assert.match(key, /^[a-zA-Z]+:[\w-]{43}$/);

  await shop.sql('update rate_limits set expire = 1');
  await shop.world.clock();
  assert.deepEqual(await shop.sql('select key from rate_limits'), []);
});

test('the limit on all changes counts without the database', async () => {
  const her = via(direct, await shop.world.member());
  const item = await shop.world.item();
  const letGo = await shop.holdLock('lock table rate_limits');
  await her.put(`/closet/${item.id}`, { size: 'M' });
  assert.equal(await countLetThrough(610, () => her.http.post('/no-such-route')), 599);
  await letGo();
});

test('a body over 100 kB is refused', async () => {
  const her = via(direct, await shop.world.member());
  const padded = (length) => her.http.patch('/members/me', { displayName: 'x'.repeat(length) });
  assert.equal((await padded(100_000)).status, 422);
  assert.equal((await padded(103_000)).status, 413);
});

test('a socket is closed for a message over 4 kB, or for over 600 in a minute', async () => {
  const her = await shop.world.member();
  const wordy = await listenAs(direct, her);
  wordy.socket.send('x'.repeat(4097));
  assert.equal(await wordy.closed, MESSAGE_TOO_BIG);

  const chatty = await listenAs(direct, her);
  for (let sent = 1; sent < 600; sent += 1) await chatty.ask({ type: 'ping' });
  chatty.socket.send('{"type":"ping"}');
  await chatty.closed;
});
