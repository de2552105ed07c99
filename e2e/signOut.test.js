import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiClient } from '../testing/client.js';
import { eventually, setStage } from './support/stage.js';

const stage = setStage();

const storedToken = ({ page }) => page.evaluate(() => localStorage.getItem('sessionToken'));

test('a sign-out offline ends the session and its push token when the connection returns', async () => {
  const device = await stage.deviceOf(await stage.member(), { path: '/account' });
  const token = await storedToken(device);
  const pushToken = 'sample-device';
  await apiClient(stage.url, token).put('/members/me/push-token', { pushToken });
  const sessionCount = async () =>
    (await stage.context.db.rows('select id from sessions where push_token = $1', [pushToken]))
      .length;

  await device.setNetwork({ isDown: true });
  await device.tap('Sign out');
  await device.see('You are signed out.');
  await device.restart();
  await device.control('button', 'Create account').waitFor();
  assert.equal(await sessionCount(), 1);

  await device.setNetwork({ isDown: false });
  await eventually(sessionCount, 0);
  const isKept = (wanted) => JSON.stringify(localStorage).includes(wanted);
  await eventually(() => device.page.evaluate(isKept, token), false);
});

test('a tab that learns late of a sign-out leaves the next person’s session alone', async () => {
  const device = await stage.deviceOf(await stage.member(), { path: '/account' });
  const oldToken = await storedToken(device);
  const { token, ...member } = await stage.member();
  // What another tab stores as she signs in there.
  await device.page.evaluate(
    (entries) => {
      Object.assign(localStorage, entries);
    },
    { sessionToken: token, member: JSON.stringify(member) },
  );

  device.expectRefusal(401, '/');
  await apiClient(stage.url, oldToken).post('/auth/logout');
  await device.see('You have been signed out.');
  await device.restart();
  await device.see(member.email);
});
