import assert from 'node:assert/strict';
import { test } from 'node:test';
import { audit } from '../access/audit.js';
import { looksOnScreen, postLook } from '../support/looks.js';
import { pushTokenCount } from '../support/records.js';
import { eventually, setStage } from '../support/stage.js';

const stage = setStage();

function expectTokens(member, count) {
  return eventually(() => pushTokenCount(stage, member), count);
}

async function deviceWithPushes(member) {
  const device = await stage.deviceOf(member);
  await device.tab('Account');
  await device.see('Notifications are off on this device.');
  await device.tap('Turn on notifications');
  await expectTokens(member, 1);
  return device;
}

test('a fit request is pushed to her size, opens its Look, and is under “My size”', async () => {
  const device = await deviceWithPushes(await stage.member());
  const postAs = async (dress, caption) => {
    const author = await stage.member({ profile: { sizes: { dress } } });
    await postLook(author, {
      caption,
      askFeedback: true,
    });
  };
  await postAs('16', 'Another size');
  await postAs('M', 'Too long?');

  await device.tap(/Someone in your size/);
  await device.see('Fit check · size M');
  await device.tap('Back');
  await device.control('button', 'Updates').waitFor();
  await device.tab('Feed');
  await device.tap('My size', 'radio');
  await device.see('Too long?');
  await eventually(() => looksOnScreen(device), ['Look by Sample Member. Too long?']);
});

test('without permission there is no banner, and Updates still fills and opens its subject', async () => {
  const member = await stage.member();
  const device = await stage.deviceOf(member);
  const box = await stage.box(member);
  await stage.ops.post('/staff/announcements', { kind: 'service', title: 'Hours', body: 'Open.' });
  await device.tap('Updates, 4 unread');
  assert.equal(await device.control('button', 'Dismiss notification').count(), 0);

  await device.tap(/Your box is on its way/);
  await device.control('heading', `Box #${box.seq}`).waitFor();
  await eventually(async () => (await member.get('/notifications')).unread, 1);
  await device.tap('Back');
  await eventually(() => device.text(/^New · /).count(), 1);
  await device.tap('Mark all read');
  await eventually(async () => (await member.get('/notifications')).unread, 0);
});

test('a toggle changed on one device changes on the other, and governs ops’ promotions', async () => {
  const member = await stage.member();
  const first = await deviceWithPushes(member);
  const second = await stage.deviceOf(member);
  await second.tab('Account');
  await second.tap('Offers', 'switch');
  await eventually(() => first.control('switch', 'Offers').isChecked(), true);

  const ops = await stage.opsDevice();
  await ops.tab('Members');
  await ops.tap('Send an update');
  await ops.field('Title').fill('Spring edit');
  await ops.field('Message').fill('Forty new dresses.');
  await Promise.all([first.see('Forty new dresses.'), ops.tap('Send to members')]);
});

test('a push still arrives while the socket is cut', async () => {
  const member = await stage.member();
  const device = await deviceWithPushes(member);
  await device.setNetwork({ isSocketDown: true });
  await stage.box(member, { status: 'packing' });
  await device.see('We’re packing your box');
  assert.deepEqual(await audit(device, 'The banner'), []);
});

test('a block takes a comment out of the open Updates while the socket is cut', async () => {
  const [author, writer] = [await stage.member(), await stage.member()];
  const look = await postLook(author);
  const device = await deviceWithPushes(author);
  await device.tap(/^Updates/);
  await device.setNetwork({ isSocketDown: true });
  await writer.post(`/looks/${look.id}/comments`, { text: 'Rude words' });
  await device.control('button', 'Dismiss notification').waitFor();
  await eventually(() => device.text('Rude words').count(), 2);
  await writer.put(`/blocks/${author.id}`);
  await eventually(() => device.text('Rude words').count(), 0);
});

test('the banner of a removed comment gives way at once to the next', async () => {
  const [author, writer] = [await stage.member(), await stage.member()];
  const path = `/looks/${(await postLook(author)).id}/comments`;
  const device = await deviceWithPushes(author);
  // A banner's own timer must not be what closes it.
  await device.page.evaluate(() => {
    const { setTimeout: start } = globalThis;
    globalThis.setTimeout = (run, ms, ...rest) => (ms >= 2000 ? 0 : start(run, ms, ...rest));
  });
  const { comment } = await writer.post(path, { text: 'Rude words' });
  await device.see('Rude words');
  await writer.post(path, { text: 'Kind words' });
  await stage.ops.delete(`${path}/${comment.id}`);
  await device.see('Kind words');
  assert.equal(await device.text('Rude words').count(), 0);
});

test('when another member signs in on her device, none of her pushes arrive', async () => {
  const [first, second] = [await stage.member(), await stage.member()];
  const device = await deviceWithPushes(first);
  await device.setNetwork({ isDown: true });
  await device.tap('Sign out');
  await device.control('button', 'Sign in').waitFor();
  await device.setNetwork({ isDown: false });
  await device.signIn(second);
  await expectTokens(second, 1);
  await expectTokens(first, 0);

  await stage.box(first, { status: 'packing' });
  await stage.ops.post('/staff/announcements', {
    kind: 'service',
    title: 'Holiday hours',
    body: 'Closed Monday.',
  });
  const banner = device.control('alert');
  assert.match(await banner.innerText(), /Holiday hours/);
  await device.control('button', 'Updates, 1 unread').waitFor();
});
