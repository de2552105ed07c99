import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import { apiClient } from '../../testing/client.js';
import { upload } from '../../testing/photos.js';
import { startWorld } from '../../testing/server.js';
import { ADDRESS, PASSWORD } from '../../testing/world.js';

let world;

before(async () => {
  world = await startWorld();
});
after(() => world.stop());

const newEmail = () => `${randomUUID()}@example.com`;
const signIn = (email, password) => world.visitor.post('/auth/login', { email, password });

function signUp(fields) {
  const account = { email: newEmail(), password: PASSWORD, displayName: 'Ada' };
  return world.visitor.post('/auth/signup', { ...account, ...fields });
}

async function invalidFieldsOf(call) {
  const outcome = await call.catch((error) => error);
  assert.equal(outcome.status, 422);
  return outcome.fields;
}

describe('signing up, in and out', () => {
  test('her email works whatever its case or spaces, and no reply holds her password', async () => {
    const email = newEmail();
    const signedUp = await signUp({ email: ` ${email.toUpperCase()} ` });
    const signedIn = await signIn(email, PASSWORD);
    const { member } = await apiClient(world.url, signedIn.token).get('/members/me');
    assert.deepEqual([member.id, member.email], [signedUp.member.id, email]);
    assert.doesNotMatch(JSON.stringify([signedUp, signedIn, member]), /password/i);
  });

  test('two sign-ups at once with one email make one account', async () => {
    const email = newEmail();
    const outcomes = await Promise.allSettled([signUp({ email }), signUp({ email })]);
    const codes = outcomes.map(({ reason }) => reason?.code ?? 'created');
    assert.deepEqual(codes.sort(), ['created', 'email_taken']);
  });

  test('each invalid field is named', async () => {
    const fields = await invalidFieldsOf(
      signUp({ email: 'ada@', password: 'short', displayName: ' ' }),
    );
    assert.deepEqual(Object.keys(fields).sort(), ['displayName', 'email', 'password']);
  });

  test('a wrong password and an unknown email get the same reply', async () => {
    const { member } = await signUp();
    const wrong = await signIn(member.email, 'not her password').catch((error) => error);
    assert.equal(wrong.status, 401);
    await assert.rejects(signIn(newEmail(), PASSWORD), { status: 401, body: wrong.body });
  });

  test('every character of a long password counts', async () => {
    const start = 'é'.repeat(100);
    const { member } = await signUp({ password: `${start}1` });
    await assert.rejects(signIn(member.email, `${start}2`), { status: 401 });
    const fromAnotherKeyboard = `${start}1`.replace('é', 'e\u0301');
    assert.equal((await signIn(member.email, fromAnotherKeyboard)).member.id, member.id);
  });

  test('signing out ends that device’s session only', async () => {
    const phone = await world.member({ plan: null });
    const tablet = await world.anotherDevice(phone);
    assert.equal((await phone.post('/auth/logout')).token, null);
    await assert.rejects(phone.get('/members/me'), { status: 401, code: 'signed_out' });
    assert.equal((await tablet.get('/members/me')).member.id, phone.id);
  });

  test('nobody can give herself a role', async () => {
    const { token, member } = await signUp({ role: 'ops' });
    const her = apiClient(world.url, token);
    const changed = await her.patch('/members/me', { role: 'ops', id: world.ops.id });
    assert.deepEqual([changed.member.role, changed.member.id], ['member', member.id]);
    await assert.rejects(her.get('/staff/counts'), { status: 403 });
  });
});

describe('her profile', () => {
  let her;
  const change = async (changes) => (await her.patch('/members/me', changes)).member;

  before(async () => {
    her = await world.member({ plan: null });
  });

  test('measurements and sizes are read as people type them', async () => {
    const heights = { '5\'6"': 167.6, '5’6”': 167.6, '5 ft 6': 167.6, '167,5': 167.5, 168: 168 };
    for (const [typed, cm] of Object.entries(heights)) {
      assert.equal((await change({ heightCm: typed })).heightCm, cm, typed);
    }
    const sizes = { top: ' medium ', bottom: 'US 8', dress: 10 };
    const member = await change({ sizes, waistCm: '29.5 in', hipCm: '' });
    assert.deepEqual(member.sizes, { top: 'M', bottom: '8', dress: '10' });
    assert.deepEqual([member.waistCm, member.hipCm], [74.9, null]);
  });

  test('an impossible value is refused by its field, and nothing is saved', async () => {
    const saved = await her.get('/members/me');
    const fields = await invalidFieldsOf(
      change({
        displayName: 'Changed',
        waistCm: '−5',
        bustCm: 0,
        heightCm: 1680,
        sizes: { top: 'huge' },
      }),
    );
    assert.deepEqual(Object.keys(fields).sort(), ['bustCm', 'heightCm', 'sizes.top', 'waistCm']);
    assert.match(fields.waistCm, /positive/);
    assert.deepEqual(await her.get('/members/me'), saved);
  });

  test('a partial change leaves the other sizes and toggles', async () => {
    const earlier = await change({ notifPrefs: { feed: false } });
    const member = await change({ sizes: { top: 'L' }, notifPrefs: { promos: true } });
    assert.deepEqual(member.sizes, { ...earlier.sizes, top: 'L' });
    assert.deepEqual(member.notifPrefs, { ...earlier.notifPrefs, promos: true });
  });
});

describe('her avatar', () => {
  const statusOf = async (her, url) => (await her.http.get(url.replace('/api', ''))).status;
  const setAvatar = (her, avatarUrl) => her.patch('/members/me', { avatarUrl });

  test('is shown to anyone signed in, and is deleted when she replaces or removes it', async () => {
    const [her, other] = [await world.member(), await world.member({ plan: null })];
    const [first, second] = [await upload(her), await upload(her)];
    await setAvatar(her, first);
    await setAvatar(her, first);
    assert.deepEqual(
      [await statusOf(other, first), await statusOf(world.visitor, first)],
      [200, 401],
    );

    await setAvatar(her, second);
    assert.deepEqual([await statusOf(her, first), await statusOf(her, second)], [404, 200]);
    assert.equal((await setAvatar(her, null)).member.avatarUrl, null);
    assert.equal(await statusOf(her, second), 404);
  });

  test('must be her own upload, and a refusal keeps the one that she has', async () => {
    const her = await world.member();
    const avatarUrl = await upload(her);
    await setAvatar(her, avatarUrl);
    for (const url of [await upload(world.ops), 'https://example.com/me.jpg', '']) {
      assert.deepEqual(Object.keys(await invalidFieldsOf(setAvatar(her, url))), ['avatarUrl']);
    }
    assert.equal((await her.get('/members/me')).member.avatarUrl, avatarUrl);
    assert.equal(await statusOf(her, avatarUrl), 200);
  });
});

describe('bad input never gets a 500', () => {
  async function statusOf(body, type = 'application/json') {
    const options = { method: 'POST', body, headers: { 'Content-Type': type } };
    return (await fetch(`${world.url}/api/auth/signup`, options)).status;
  }

  test('a body that is malformed, huge, missing or of another type', async () => {
    assert.equal(await statusOf('{"email": '), 400);
    assert.equal(await statusOf('email=ada', 'text/plain'), 400);
    assert.equal(await statusOf(JSON.stringify({ email: 'a'.repeat(200_000) })), 413);
    assert.equal(await statusOf('[]'), 422);
    assert.equal(await statusOf(undefined), 422);
  });

  test('a wrong type, a NUL or half a character in any field', async () => {
    const her = await world.member({ plan: null });
    const values = ['a\0b', '\ud83d', 'a'.repeat(5000), 1e308, true, [['a']], { toString: 1 }];
    const profileFields = ['displayName', 'heightCm', 'fitPref', 'notifPrefs'];
    for (const value of values) {
      const profileChanges = [
        ...profileFields.map((field) => ({ [field]: value })),
        { sizes: { top: value } },
        { neverSend: [value] },
        { shippingAddress: { ...ADDRESS, line2: value } },
      ];
      const calls = [
        ...profileChanges.map((changes) => her.patch('/members/me', changes)),
        her.put('/members/me/push-token', { pushToken: value }),
        signUp({ displayName: value }),
        signUp({ email: value }),
        signIn(value, PASSWORD),
      ];
      for (const fields of await Promise.all(calls.map(invalidFieldsOf))) assert.ok(fields);
    }
  });
});
